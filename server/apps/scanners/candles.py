"""Chooses the one candle on which all instruments of an exchange are tested."""

import time
from collections.abc import Collection, Mapping
from dataclasses import dataclass

from apps.market.candles.reading import CandlesByTimeframe, load_latest_candles
from apps.market.candles.recent import get_last_close_timestamp
from apps.market.feed.announcements import get_complete_until
from apps.market.models import Instrument
from apps.market.quotes import QuoteState, get_market_states
from apps.scanners.schedule import list_close_timestamps
from engine.calendar import TradingCalendar
from engine.ist import to_date, to_timestamp
from engine.sessions import get_candle_period
from engine.timeframes import Timeframe

# The time that the feed has to store a candle's last minute. Until then the previous candle is the latest.
CANDLE_STORAGE_DELAY_SECONDS = 2


@dataclass(frozen=True, slots=True)
class ScanCandles:
    histories: dict[str, CandlesByTimeframe]
    candle_timestamp: int
    # The contracts whose history ends with that candle and has no gap before its close.
    current_symbols: set[str]
    is_delayed: bool


def load_scan_candles(
    contracts: Collection[Instrument],
    candle_counts: Mapping[Timeframe, int],
    timeframe: Timeframe,
    calendar: TradingCalendar,
) -> ScanCandles:
    now = time.time() - CANDLE_STORAGE_DELAY_SECONDS
    is_feed_stale = get_market_states({calendar.exchange: calendar})[calendar.exchange] is QuoteState.STALE
    # A 1D candle is the exchange's own, so it does not depend on the feed.
    complete_until_by_id = get_complete_until(contracts) if timeframe.is_intraday else {}

    # A candle during which the feed stopped lacks some minutes, so it must not count as closed until the backfill.
    as_of = now
    if complete_until_by_id:
        as_of = min(now, max(complete_until_by_id.values()))
    elif is_feed_stale:
        as_of = min(now, get_last_close_timestamp(contracts) or now)

    histories = load_latest_candles(contracts, candle_counts, as_of=as_of)
    last_timestamps = {
        symbol: history[timeframe].timestamp.item(-1) for symbol, history in histories.items() if history[timeframe]
    }
    if not last_timestamps:
        return ScanCandles(histories, candle_timestamp=0, current_symbols=set(), is_delayed=False)

    candle_timestamp = max(last_timestamps.values())
    if complete_until_by_id:
        # An announced candle is the latest even if none of `contracts` traded during it.
        candle_timestamp = max(candle_timestamp, get_expected_candle_timestamp(calendar, timeframe, as_of))
    _, close_timestamp = get_candle_period(candle_timestamp, timeframe, calendar)
    current_symbols = {
        contract.symbol
        for contract in contracts
        if last_timestamps.get(contract.symbol) == candle_timestamp
        and complete_until_by_id.get(contract.id, as_of) >= min(close_timestamp, as_of)
    }
    is_delayed = is_feed_stale or candle_timestamp < get_expected_candle_timestamp(calendar, timeframe, now)
    return ScanCandles(histories, candle_timestamp, current_symbols, is_delayed)


def get_expected_candle_timestamp(calendar: TradingCalendar, timeframe: Timeframe, now: float) -> int:
    """Return the start of the latest candle that should be stored at `now`. Today's 1D candle may arrive late."""
    today = to_date(now)
    previous_day = calendar.add_trading_days(today, -1)
    if not timeframe.is_intraday:
        return to_timestamp(previous_day)
    return max(
        session.open_timestamp + index * timeframe.seconds
        for session in filter(None, map(calendar.get_session, (previous_day, today)))
        for index, close_timestamp in enumerate(list_close_timestamps(session, timeframe.seconds))
        if close_timestamp <= now
    )
