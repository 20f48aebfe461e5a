from dataclasses import dataclass
from pathlib import Path

from django.db import transaction

from apps.market.errors import CandleDataError
from apps.market.importing.tables import find_empty_rows, read_table, refuse_invalid_cells
from apps.market.models import SYMBOL_PATTERN, Instrument, MarketIndex

FIELD_BY_COLUMN = {"company name": "name", "industry": "sector", "symbol": "symbol", "isin code": "isin"}
PATTERN_BY_COLUMN = {
    "company name": r"[^\x00-\x1f]{1,200}",
    "industry": r"[^\x00-\x1f]{0,100}",
    "symbol": SYMBOL_PATTERN,
    "isin code": r"(?:[A-Z0-9]{12})?",
}


@dataclass(frozen=True, slots=True)
class IndexImport:
    member_count: int
    created_count: int


@transaction.atomic
def import_index(path: Path, index_name: str) -> IndexImport:
    """Replace the members of an index with the rows of an NSE constituent file."""
    results = [upsert_equity(**fields) for fields in read_constituents(path)]
    market_index, _ = MarketIndex.objects.get_or_create(name__iexact=index_name, defaults={"name": index_name})
    market_index.members.set(instrument for instrument, _ in results)
    return IndexImport(member_count=len(results), created_count=sum(is_created for _, is_created in results))


def read_constituents(path: Path) -> list[dict[str, str]]:
    # Otherwise a non-breaking space would split one sector into two.
    table = read_table(path, FIELD_BY_COLUMN).map(lambda cell: " ".join(cell.split()))
    table = table.loc[~find_empty_rows(table), list(FIELD_BY_COLUMN)].drop_duplicates()
    if table.empty:
        raise CandleDataError("no constituents")
    for column in ("symbol", "isin code"):
        table[column] = cells = table[column].str.upper()
        refuse_invalid_cells(cells, cells.duplicated() & (cells != ""), "occurs twice with different values")
    for column, pattern in PATTERN_BY_COLUMN.items():
        refuse_invalid_cells(table[column], ~table[column].str.fullmatch(pattern), "is not valid")
    return [dict(zip(FIELD_BY_COLUMN.values(), row, strict=True)) for row in table.itertuples(index=False)]


def upsert_equity(*, symbol: str, name: str, sector: str, isin: str) -> tuple[Instrument, bool]:
    """Return the equity and whether it was created. The ISIN is matched first, because symbols are renamed."""
    instrument = (
        Instrument.objects.filter(isin=isin).exclude(isin="").first()
        or Instrument.objects.filter(symbol=symbol).first()
        or Instrument(symbol=symbol)
    )
    if instrument.is_future:
        raise CandleDataError(f"symbol {symbol} belongs to a future")
    is_created = instrument.id is None
    instrument.name = name
    instrument.sector = sector or instrument.sector
    instrument.isin = instrument.isin or isin
    instrument.save()
    return instrument, is_created
