"""Finds the instruments in text that a trader typed, or copied from a spreadsheet, a chat or another app."""

import csv
import re
import unicodedata
from dataclasses import dataclass

from apps.market.models import MAX_SYMBOL_LENGTH
from apps.market.selectors import select_listed_instruments
from engine.markets import EXCHANGE_BY_SEGMENT, Segment

MAX_TEXT_LENGTH = 100_000
MAX_HEADER_LINE_COUNT = 20
TABLE_DELIMITERS = "\t,;|"
SYMBOL_HEADER = re.compile(r"((NSE|STOCK|TRADING)[ _]?)?(SYMBOL|TICKER|SCRIP|INSTRUMENT)S?|NSE[ _]?CODE")
INVISIBLE_CHARACTERS = re.compile(r"[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]")
DASHES = re.compile(r"[\u2010-\u2015\u2212]")
LIST_MARKERS = re.compile(r"^ *\d+[.)] *(?=[A-Z])", re.MULTILINE)
EXCHANGE_PREFIXES = re.compile(r"\b(NSE|BSE|CDS|MCX) ?: ?")
SEPARATORS = re.compile(r"[\s,;|]+")
# Drops the quotes, brackets, bullets and full stops around an entry.
ENTRY_CORE = re.compile(r"[^\W_](.*[^\W_])?")
VENDOR_SUFFIX = re.compile(r"(\.NS|-EQ|-BE)$")


@dataclass(frozen=True, slots=True)
class PastedSymbols:
    symbols: list[str]
    unknown_entries: list[str]


def parse_pasted_symbols(text: str) -> PastedSymbols:
    """Return the distinct listed symbols in `text`, and every other entry, both in their original order."""
    symbols_by_spelling = load_spellings()
    symbols_by_entry = {
        entry: symbols_by_spelling.get(entry) or symbols_by_spelling.get(VENDOR_SUFFIX.sub("", entry))
        for entry in split_entries(text)
    }
    return PastedSymbols(
        symbols=list(dict.fromkeys(filter(None, symbols_by_entry.values()))),
        unknown_entries=[entry[:MAX_SYMBOL_LENGTH] for entry, symbol in symbols_by_entry.items() if not symbol],
    )


def load_spellings() -> dict[str, str]:
    """Map each accepted spelling, with and without its exchange, to a symbol. A symbol outranks another's alias."""
    exact_spellings, aliases = {}, {}
    rows = select_listed_instruments().values_list("symbol", "segment", "root", "is_dynamic")
    for symbol, segment, root, is_dynamic in rows:
        # CRUDEOIL means its dynamic contract. TradingView writes M&M as M_M, and BAJAJ-AUTO as BAJAJ_AUTO.
        alias = root if is_dynamic else re.sub("[&-]", "_", symbol)
        for prefix in ("", f"{EXCHANGE_BY_SEGMENT[Segment(segment)]}:"):
            exact_spellings[prefix + symbol] = aliases[prefix + alias] = symbol
    return aliases | exact_spellings


def split_entries(text: str) -> list[str]:
    lines = [line.strip(" ") for line in normalize_text(text).splitlines() if line.strip()]
    cells = read_symbol_column(lines) or read_spreadsheet_cells(lines) or SEPARATORS.split(" ".join(lines))
    return [match[0] for cell in cells if (match := ENTRY_CORE.search(cell))]


def normalize_text(text: str) -> str:
    text = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFKC", text)).upper()
    return EXCHANGE_PREFIXES.sub(r"\1:", LIST_MARKERS.sub("", DASHES.sub("-", text)))


def read_symbol_column(lines: list[str]) -> list[str]:
    """Return the cells below a header such as "Symbol", or none if `lines` hold no valid table with such a header."""
    for line_index in range(min(len(lines), MAX_HEADER_LINE_COUNT)):
        try:
            header, *rows = parse_table(lines[line_index:])
        except csv.Error:
            continue
        for column_index, cell in enumerate(header):
            if not SYMBOL_HEADER.fullmatch(cell.strip()):
                continue
            if len(header) == 1:
                return SEPARATORS.split(" ".join(lines[:line_index] + lines[line_index + 1 :]))
            return [row[column_index] if column_index < len(row) else " ".join(row) for row in rows]
    return []


def parse_table(lines: list[str]) -> list[list[str]]:
    """The delimiter is the first line's, or the second's if a quoted header cell contains a line break."""
    delimiter = max(TABLE_DELIMITERS, key=lambda candidate: [line.count(candidate) for line in lines[:2]])
    return list(csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True))


def read_spreadsheet_cells(lines: list[str]) -> list[str]:
    """Return the whole cells of a tab-separated table, so that the name "Oil India" does not select the symbol OIL."""
    is_table = len(lines) > 1 and all("\t" in line for line in lines)
    return [cell for line in lines for cell in line.split("\t")] if is_table else []
