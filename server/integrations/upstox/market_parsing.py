"""Converts Upstox's instrument master, calendar and candle payloads."""

from datetime import date, datetime
from decimal import Decimal

from engine.calendar import Session
from engine.candles import Candles
from engine.ist import to_date
from engine.markets import Exchange, Segment
from integrations.http import JsonObject
from integrations.market_data import Listing, ScheduledDay

PAISE_PER_RUPEE = 100
TRADE_FOR_TRADE_SERIES = "BE"
SEGMENT_BY_ROW_TYPE = {
    ("NSE_EQ", "EQ"): Segment.EQUITY,
    ("NSE_EQ", TRADE_FOR_TRADE_SERIES): Segment.EQUITY,
    ("NCD_FO", "FUT"): Segment.CURRENCY_FUTURE,
    ("MCX_FO", "FUT"): Segment.COMMODITY_FUTURE,
}
# The currency segment also lists interest-rate futures, and cross pairs whose P&L is not in rupees.
RUPEE_PAIRS = {"EURINR", "GBPINR", "JPYINR", "USDINR"}


def parse_listings(rows: list[JsonObject]) -> list[Listing]:
    """Return the supported instruments. One without a multiplier is left out, because it cannot be sized."""
    listings = []
    for row in rows:
        segment = SEGMENT_BY_ROW_TYPE.get((row["segment"], row.get("instrument_type", "")))
        if segment is None or not row.get("qty_multiplier") or not row.get("tick_size"):
            continue
        if segment is not Segment.CURRENCY_FUTURE or row["asset_symbol"] in RUPEE_PAIRS:
            listings.append(_parse_listing(row, segment))
    return listings


def _parse_listing(row: JsonObject, segment: Segment) -> Listing:
    is_future = segment is not Segment.EQUITY
    return Listing(
        key=row["instrument_key"],
        trading_symbol=row["trading_symbol"],
        exchange_token=row["exchange_token"],
        name=row["name"],
        segment=segment,
        lot_size=row["lot_size"],
        tick_size=Decimal(str(row["tick_size"])) / PAISE_PER_RUPEE,
        contract_multiplier=int(row["qty_multiplier"]),
        freeze_quantity=int(row.get("freeze_quantity", 0)) or None,
        isin="" if is_future else row["isin"],
        is_trade_for_trade=row["instrument_type"] == TRADE_FOR_TRADE_SERIES,
        root=row["asset_symbol"] if is_future else "",
        expiry=to_date(row["expiry"] / 1000) if is_future else None,
        is_weekly=row.get("weekly", False),
    )


def parse_holidays(rows: list[JsonObject]) -> list[ScheduledDay]:
    scheduled_days = []
    for row in rows:
        day = date.fromisoformat(row["date"])
        for exchange in Exchange:
            session = _find_session(row["open_exchanges"], exchange)
            if session or exchange in row["closed_exchanges"]:
                scheduled_days.append(ScheduledDay(exchange, day, session, row["description"]))
    return scheduled_days


def parse_sessions(day: date, timings: list[JsonObject]) -> list[ScheduledDay]:
    sessions = {exchange: _find_session(timings, exchange) for exchange in Exchange}
    return [ScheduledDay(exchange, day, session) for exchange, session in sessions.items() if session]


def _find_session(timings: list[JsonObject], exchange: Exchange) -> Session | None:
    periods = [timing for timing in timings if timing["exchange"] == exchange]
    if not periods:
        return None
    return Session(
        min(period["start_time"] for period in periods) // 1000, max(period["end_time"] for period in periods) // 1000
    )


def parse_candles(data: JsonObject) -> Candles:
    """Return the candles oldest first. Rows are [time, open, high, low, close, volume, open interest], in any order."""
    values_by_timestamp = {datetime.fromisoformat(row[0]).timestamp(): row[1:6] for row in data["candles"]}
    candles = Candles.from_rows((timestamp, *values) for timestamp, values in sorted(values_by_timestamp.items()))
    return candles[candles.low > 0]
