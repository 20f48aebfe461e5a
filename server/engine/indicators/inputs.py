from functools import cached_property
from typing import NamedTuple

import numpy as np

from engine.arrays import FloatArray
from engine.calendar import TradingCalendar
from engine.candles import Candles
from engine.indicators.series import select_values, shift_values
from engine.ist import to_day_numbers
from engine.sessions import SessionIndex, compute_end_timestamps, index_sessions
from engine.timeframes import Timeframe


class Prices(NamedTuple):
    open: FloatArray
    high: FloatArray
    low: FloatArray
    close: FloatArray


class Inputs:
    """The series that an indicator is computed from. All but `daily_candles` have one element per candle."""

    def __init__(
        self,
        *,
        candles: Candles,
        source: FloatArray,
        daily_candles: Candles,
        timeframe: Timeframe,
        calendar: TradingCalendar,
    ) -> None:
        self.timestamp = candles.timestamp
        self.open = candles.open
        self.high = candles.high
        self.low = candles.low
        self.close = candles.close
        self.volume = candles.volume
        self.source = source
        self.daily_candles = daily_candles
        self.timeframe = timeframe
        self.calendar = calendar

    @cached_property
    def median_price(self) -> FloatArray:
        return (self.high + self.low) / 2

    @cached_property
    def typical_price(self) -> FloatArray:
        return (self.high + self.low + self.close) / 3

    @cached_property
    def range(self) -> FloatArray:
        return self.high - self.low

    @cached_property
    def strict_true_range(self) -> FloatArray:
        """The range extended to the previous close. It is undefined on the first candle."""
        previous_close = shift_values(self.close)
        return np.maximum(self.high, previous_close) - np.minimum(self.low, previous_close)

    @cached_property
    def true_range(self) -> FloatArray:
        """`strict_true_range`, with the plain range on the first candle."""
        return np.fmax(self.strict_true_range, self.range)

    @cached_property
    def sessions(self) -> SessionIndex:
        return index_sessions(self.timestamp, self.calendar)

    @cached_property
    def elapsed_minutes(self) -> FloatArray:
        """The time from the session's open to each candle's close."""
        end_timestamps = compute_end_timestamps(self.timestamp, self.timeframe, self.sessions)
        return (end_timestamps - self.sessions.repeat_per_candle(self.sessions.open_timestamps)) / 60

    @cached_property
    def session_open(self) -> FloatArray:
        return self.sessions.repeat_per_candle(self.open[self.sessions.start_indexes])

    @cached_property
    def previous_day(self) -> Prices:
        daily = self.daily_candles
        return Prices(*map(self.select_previous_day, (daily.open, daily.high, daily.low, daily.close)))

    def accumulate_per_session(self, operation: np.ufunc, values: FloatArray) -> FloatArray:
        """Return the running result of `operation` over `values`, restarted at each session."""
        result = np.empty(len(values))
        for start, end in zip(self.sessions.start_indexes.tolist(), self.sessions.end_indexes.tolist(), strict=True):
            operation.accumulate(values[start:end], out=result[start:end])
        return result

    def select_previous_day(self, daily_values: FloatArray) -> FloatArray:
        """Return, for each candle, the element of `daily_values` for the last 1D candle before that candle's date.

        The 1D candle of the same date is never read, so the result is the same before and after it is published.
        """
        session_days = to_day_numbers(self.timestamp[self.sessions.start_indexes])
        indexes = np.searchsorted(to_day_numbers(self.daily_candles.timestamp), session_days) - 1
        return self.sessions.repeat_per_candle(select_values(daily_values, indexes))
