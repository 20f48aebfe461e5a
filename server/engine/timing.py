"""When a strategy may enter, and when it must square off. Timestamps are Unix seconds."""

from datetime import time
from typing import NamedTuple

from numba.extending import register_jitable

from engine.ist import IST_OFFSET_SECONDS, SECONDS_PER_DAY
from engine.markets import HoldingMode
from engine.timeframes import Timeframe

NO_LIMIT = 2**62


class TimingRules(NamedTuple):
    """A strategy's time rules. The entry window and `square_off_seconds` count seconds from midnight IST."""

    is_intraday: bool
    candle_seconds: int
    entry_start_seconds: int
    entry_end_seconds: int
    square_off_seconds: int
    cutoff_seconds: int
    max_entry_count: int


class SessionLimits(NamedTuple):
    """`TimingRules` applied to one session.

    `square_off_timestamp` is the end of the square-off candle, or NO_LIMIT for an overnight strategy.
    """

    midnight_timestamp: int
    open_timestamp: int
    square_off_timestamp: int


def create_timing_rules(
    *,
    timeframe: Timeframe,
    holding_mode: HoldingMode,
    cutoff_minutes: int,
    square_off_time: time | None = None,
    entry_start_time: time | None = None,
    entry_end_time: time | None = None,
    max_trades_per_day: int | None = None,
) -> TimingRules:
    """`cutoff_minutes` is how long before the session's close intraday positions must be closed."""
    return TimingRules(
        is_intraday=timeframe.is_intraday and holding_mode == HoldingMode.INTRADAY,
        candle_seconds=timeframe.seconds,
        entry_start_seconds=to_seconds_of_day(entry_start_time or time.min),
        entry_end_seconds=to_seconds_of_day(entry_end_time or time.max),
        square_off_seconds=to_seconds_of_day(square_off_time or time.max),
        cutoff_seconds=cutoff_minutes * 60,
        max_entry_count=max_trades_per_day or NO_LIMIT,
    )


def to_seconds_of_day(time_of_day: time) -> int:
    return time_of_day.hour * 3600 + time_of_day.minute * 60 + time_of_day.second


@register_jitable
def compute_session_limits(rules: TimingRules, open_timestamp: int, close_timestamp: int) -> SessionLimits:
    """The square-off candle is the last scheduled one that ends by both the square-off time and the cut-off."""
    midnight_timestamp = open_timestamp - (open_timestamp + IST_OFFSET_SECONDS) % SECONDS_PER_DAY
    if not rules.is_intraday:
        return SessionLimits(midnight_timestamp, open_timestamp, NO_LIMIT)
    deadline = min(midnight_timestamp + rules.square_off_seconds, close_timestamp - rules.cutoff_seconds)
    square_off_timestamp = deadline - (deadline - open_timestamp) % rules.candle_seconds
    return SessionLimits(midnight_timestamp, open_timestamp, square_off_timestamp)


@register_jitable
def is_entry_allowed(
    rules: TimingRules, limits: SessionLimits, fill_timestamp: int, is_first_candle: bool, entry_count: int
) -> bool:
    """Return whether a signal may fill. Both ends of the entry window are inclusive.

    `fill_timestamp` is the start of the candle after the signal. `is_first_candle` is true if that candle is the first
    of its session. `limits` and `entry_count`, the instrument's entries so far, are those of that session.
    """
    if entry_count >= rules.max_entry_count or fill_timestamp >= limits.square_off_timestamp:
        return False
    if rules.is_intraday and is_first_candle:
        return False
    # A 1D candle starts at midnight, but its first price is traded at the session's open.
    fill_seconds = max(fill_timestamp, limits.open_timestamp) - limits.midnight_timestamp
    return rules.entry_start_seconds <= fill_seconds <= rules.entry_end_seconds
