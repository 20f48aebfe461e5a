from functools import cached_property

import numpy as np

from engine.arrays import FloatArray, IntArray
from engine.calendar import TradingCalendar
from engine.candles import Candles
from engine.indicators.series import select_values
from engine.ist import to_day_numbers
from engine.sessions import SessionIndex, compute_end_timestamps, index_sessions
from engine.timeframes import Timeframe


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
    def sessions(self) -> SessionIndex:
        return index_sessions(self.timestamp, self.calendar)

    @cached_property
    def end_timestamps(self) -> IntArray:
        return compute_end_timestamps(self.timestamp, self.timeframe, self.sessions)

    def select_previous_day(self, daily_values: FloatArray) -> FloatArray:
        """Return, for each candle, the element of `daily_values` for the last 1D candle before that candle's date.

        The 1D candle of the same date is never read, so the result is the same before and after it is published.
        """
        session_days = to_day_numbers(self.timestamp[self.sessions.start_indexes])
        indexes = np.searchsorted(to_day_numbers(self.daily_candles.timestamp), session_days) - 1
        return self.sessions.repeat_per_candle(select_values(daily_values, indexes))
