import numpy as np

from engine.calendar import TradingCalendar
from engine.candles import Candles
from engine.ist import to_day_numbers, to_midnight_timestamps
from engine.sessions import index_sessions
from engine.timeframes import Timeframe


def resample_candles(candles: Candles, timeframe: Timeframe, calendar: TradingCalendar) -> Candles:
    """Aggregate `candles` into `timeframe`, which must be a multiple of their own, anchored at each session's open.

    A period without candles has no candle. The last candle is incomplete if `candles` ends inside its period.
    """
    if len(candles) == 0:
        return candles
    if timeframe.is_intraday:
        sessions = index_sessions(candles.timestamp, calendar)
        seconds_since_open = candles.timestamp - sessions.repeat_per_candle(sessions.open_timestamps)
        period_starts = candles.timestamp - seconds_since_open % timeframe.seconds
    else:
        period_starts = to_midnight_timestamps(to_day_numbers(candles.timestamp))

    last_indexes = np.append(np.flatnonzero(period_starts[1:] != period_starts[:-1]), len(candles) - 1)
    first_indexes = np.append(0, last_indexes[:-1] + 1)
    return Candles(
        timestamp=period_starts[first_indexes],
        open=candles.open[first_indexes],
        high=np.maximum.reduceat(candles.high, first_indexes),
        low=np.minimum.reduceat(candles.low, first_indexes),
        close=candles.close[last_indexes],
        volume=np.add.reduceat(candles.volume, first_indexes),
    )
