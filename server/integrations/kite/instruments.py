"""Kite's instrument master, a CSV file that is rebuilt every morning."""

import csv
from dataclasses import dataclass
from datetime import date

import httpx

from engine.markets import EXCHANGE_BY_SEGMENT, Segment
from integrations.broker_types import InstrumentReference
from integrations.errors import TemporaryError
from integrations.http import PARSE_ERRORS, download_text
from integrations.kite.parsing import parse_reference
from integrations.kite.transport import VERSION_HEADERS

KITE_SEGMENTS = {Segment.EQUITY: "NSE", Segment.CURRENCY_FUTURE: "CDS-FUT", Segment.COMMODITY_FUTURE: "MCX-FUT"}


@dataclass(frozen=True, kw_only=True)
class KiteInstrument:
    # An equity's NSE symbol, or a future's root.
    name: str
    expiry: date | None
    exchange_token: str
    reference: InstrumentReference


def fetch_instruments(http_client: httpx.Client, api_url: str, segment: Segment) -> list[KiteInstrument]:
    url = f"{api_url}/instruments/{EXCHANGE_BY_SEGMENT[segment]}"
    text = download_text(http_client, http_client.build_request("GET", url, headers=VERSION_HEADERS))
    try:
        rows = csv.DictReader(text.splitlines())
        return [_parse_row(row, segment) for row in rows if row["segment"] == KITE_SEGMENTS[segment]]
    except PARSE_ERRORS as error:
        raise TemporaryError(f"Kite's instrument master for segment {segment} is unparsable") from error


def _parse_row(row: dict[str, str], segment: Segment) -> KiteInstrument:
    reference = parse_reference(row)
    if segment is Segment.EQUITY:
        # Kite appends the series when NSE moves a share to trade-for-trade settlement.
        name, expiry = reference.trading_symbol.removesuffix("-BE").removesuffix("-BZ"), None
    else:
        name, expiry = row["name"], date.fromisoformat(row["expiry"])
    return KiteInstrument(name=name, expiry=expiry, exchange_token=row["exchange_token"], reference=reference)
