"""Groups a candle series by trading session."""

from dataclasses import dataclass

import numpy as np

from engine.arrays import IntArray
from engine.calendar import TradingCalendar
from engine.ist import to_date, to_day_numbers, to_midnight_timestamps, to_timestamp
from engine.timeframes import Timeframe


@dataclass(frozen=True, slots=True, eq=False)
class SessionIndex:
    """One element per session that has candles. Its candles are `start_indexes[i]:end_indexes[i]`."""

    start_indexes: IntArray
    end_indexes: IntArray
    open_timestamps: IntArray
    close_timestamps: IntArray

    def repeat_per_candle(self, session_values: np.ndarray) -> np.ndarray:
        """Expand one value per session to one value per candle."""
        return np.repeat(session_values, self.end_indexes - self.start_indexes)


def index_sessions(timestamps: IntArray, calendar: TradingCalendar) -> SessionIndex:
    """Find the sessions of ascending candle `timestamps`."""
    if len(timestamps) == 0:
        return SessionIndex(timestamps, timestamps, timestamps, timestamps)
    first_day_number, last_day_number = to_day_numbers(timestamps[[0, -1]])
    day_numbers = np.arange(first_day_number, last_day_number + 2)
    boundaries = np.searchsorted(timestamps, to_midnight_timestamps(day_numbers))
    has_candles = boundaries[:-1] < boundaries[1:]
    days = day_numbers[:-1][has_candles].astype("datetime64[D]").tolist()
    sessions = [calendar.get_candle_session(day) for day in days]
    return SessionIndex(
        start_indexes=boundaries[:-1][has_candles],
        end_indexes=boundaries[1:][has_candles],
        open_timestamps=np.array([session.open_timestamp for session in sessions]),
        close_timestamps=np.array([session.close_timestamp for session in sessions]),
    )


def compute_end_timestamps(timestamps: IntArray, timeframe: Timeframe, sessions: SessionIndex) -> IntArray:
    """Return the time at which each candle closes: after its duration, or at its session's close if that is earlier.

    A candle that starts after the close, in a session that ran late without a calendar row, has its full duration.
    """
    close_timestamps = sessions.repeat_per_candle(sessions.close_timestamps)
    nominal_ends = timestamps + timeframe.seconds
    return np.where(timestamps < close_timestamps, np.minimum(nominal_ends, close_timestamps), nominal_ends)


def get_candle_period(timestamp: float, timeframe: Timeframe, calendar: TradingCalendar) -> tuple[int, int]:
    """Return the start and the end of the first scheduled candle that ends after `timestamp`."""
    open_timestamp, close_timestamp = calendar.get_next_session(timestamp)
    if not timeframe.is_intraday:
        return to_timestamp(to_date(open_timestamp)), close_timestamp
    elapsed_count = max(int(timestamp) - open_timestamp, 0) // timeframe.seconds
    start_timestamp = open_timestamp + elapsed_count * timeframe.seconds
    return start_timestamp, min(start_timestamp + timeframe.seconds, close_timestamp)
