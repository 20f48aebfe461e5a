"""Builds 1m candles from ticks, and tracks the minutes for which it has not seen every tick."""

import threading
from collections import defaultdict
from dataclasses import dataclass
from typing import NamedTuple

from engine.calendar import TradingCalendar
from engine.candles import Candle
from engine.ist import to_date
from integrations.market_data import Tick

MINUTE_SECONDS = 60


class ClosedMinute(NamedTuple):
    close_timestamp: int
    candle_by_key: dict[str, Candle]
    # The instruments whose history has no gap, whether or not they traded in this minute.
    complete_keys: set[str]


class Gap(NamedTuple):
    """The instrument's candles before `end_timestamp` may be missing."""

    key: str
    end_timestamp: int


@dataclass(slots=True)
class _InstrumentState:
    last_tick: Tick
    first_whole_minute: int
    counted_volume: int
    has_gap: bool = True


def floor_to_minute(timestamp: float) -> int:
    return int(timestamp // MINUTE_SECONDS) * MINUTE_SECONDS


class CandleAggregator:
    """Safe to use from several threads."""

    def __init__(self, now: float) -> None:
        self.closed_until = floor_to_minute(now)
        self._lock = threading.Lock()
        self._states: dict[str, _InstrumentState] = {}
        self._candles_by_minute: dict[int, dict[str, Candle]] = defaultdict(dict)

    def add_tick(self, tick: Tick, calendar: TradingCalendar, now: float) -> None:
        with self._lock:
            state = self._states.get(tick.key)
            if state is None:
                # The first tick is a past trade, and the start of the current minute has been missed.
                next_minute = floor_to_minute(now) + MINUTE_SECONDS
                self._states[tick.key] = _InstrumentState(tick, next_minute, tick.cumulative_volume)
            elif tick != state.last_tick and tick.timestamp >= state.last_tick.timestamp:
                self._add_trade(state, tick, calendar)

    def close_minute(self, close_timestamp: int) -> ClosedMinute:
        with self._lock:
            self.closed_until = close_timestamp
            candle_by_key = self._candles_by_minute.pop(close_timestamp - MINUTE_SECONDS, {})
            complete_keys = {key for key, state in self._states.items() if not state.has_gap}
            return ClosedMinute(close_timestamp, candle_by_key, complete_keys)

    def reset(self) -> None:
        """Discard the open candles after ticks were lost. Each instrument's next tick opens a gap."""
        with self._lock:
            self._states.clear()
            self._candles_by_minute.clear()

    def list_ended_gaps(self, timestamp: float) -> list[Gap]:
        with self._lock:
            return [
                Gap(key, state.first_whole_minute)
                for key, state in self._states.items()
                if state.has_gap and state.first_whole_minute <= timestamp
            ]

    def resolve_gap(self, gap: Gap) -> bool:
        """Record that `gap` has been backfilled. Return False if a newer gap has replaced it."""
        with self._lock:
            state = self._states.get(gap.key)
            if state is None or state.first_whole_minute != gap.end_timestamp:
                return False
            state.has_gap = False
            return True

    def _add_trade(self, state: _InstrumentState, tick: Tick, calendar: TradingCalendar) -> None:
        if to_date(tick.timestamp) != to_date(state.last_tick.timestamp):
            state.counted_volume = 0
        state.last_tick = tick
        # The volume of a pre-open trade, or of one that arrives after its candle closed, goes to the next candle.
        minute = floor_to_minute(tick.timestamp)
        if not calendar.is_open(tick.timestamp) or state.first_whole_minute <= minute < self.closed_until:
            return

        volume = max(tick.cumulative_volume - state.counted_volume, 0)
        state.counted_volume += volume
        if minute >= state.first_whole_minute:
            candles, price = self._candles_by_minute[minute], tick.price
            candle = candles.get(tick.key) or Candle(minute, price, price, price, price, 0)
            high, low = max(candle.high, price), min(candle.low, price)
            candles[tick.key] = Candle(minute, candle.open, high, low, price, candle.volume + volume)
