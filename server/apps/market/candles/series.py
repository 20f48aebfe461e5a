"""Operations on ascending candle series."""

import numpy as np

from engine.calendar import TradingCalendar
from engine.candles import Candles, concatenate_candles
from engine.ist import to_day_numbers
from engine.sessions import compute_end_timestamps, index_sessions
from engine.timeframes import Timeframe

NO_CANDLES = Candles.from_rows([])


def merge_candles(stored: Candles, incoming: Candles) -> Candles:
    """Return the union of two series. `incoming` wins where both have a timestamp."""
    if len(stored) == 0 or len(incoming) == 0:
        return incoming if len(stored) == 0 else stored
    if stored.timestamp[-1] < incoming.timestamp[0]:
        return concatenate_candles([stored, incoming])
    return sort_unique_candles(concatenate_candles([incoming, stored]))


def sort_unique_candles(candles: Candles) -> Candles:
    """Sort `candles`, keeping the first of those that share a timestamp."""
    return candles[np.unique(candles.timestamp, return_index=True)[1]]


def replace_days(stored: Candles, incoming: Candles) -> Candles:
    """Return `stored` with each day that occurs in `incoming` replaced as a whole."""
    is_replaced = np.isin(to_day_numbers(stored.timestamp), to_day_numbers(incoming.timestamp))
    return merge_candles(stored[~is_replaced], incoming)


def count_closed_candles(candles: Candles, timeframe: Timeframe, calendar: TradingCalendar, as_of: float) -> int:
    """Return how many of the leading `candles` had closed at `as_of`."""
    # Only the candles that started less than one nominal duration ago depend on their session's close.
    elapsed_count, started_count = candles.timestamp.searchsorted([int(as_of) - timeframe.seconds, int(as_of)], "right")
    timestamps = candles.timestamp[elapsed_count:started_count]
    if len(timestamps) == 0:
        return int(elapsed_count)
    end_timestamps = compute_end_timestamps(timestamps, timeframe, index_sessions(timestamps, calendar))
    return int(elapsed_count + np.count_nonzero(end_timestamps <= as_of))
