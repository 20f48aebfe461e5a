from collections.abc import Iterable, Iterator

from engine.conditions.model import Operand
from engine.ist import SECONDS_PER_DAY
from engine.timeframes import Timeframe

# The evaluated candle, the previous one for a crossing, and a longer time frame's candle that is still incomplete.
MIN_CANDLE_COUNT = 3


def get_warm_up_counts(operands: Iterable[Operand], timeframe: Timeframe) -> dict[Timeframe, int]:
    """Return how many candles of each time frame must be loaded, up to the first candle that is evaluated."""
    counts = {timeframe: MIN_CANDLE_COUNT}
    for operand in operands:
        for required_timeframe, count in list_requirements(operand, timeframe, MIN_CANDLE_COUNT):
            counts[required_timeframe] = max(count, counts.get(required_timeframe, 0))
    return counts


def list_requirements(operand: Operand, timeframe: Timeframe, value_count: int) -> Iterator[tuple[Timeframe, int]]:
    """Yield the candle counts that the last `value_count` values of `operand` depend on."""
    indicator = operand.indicator
    own_timeframe = operand.timeframe or timeframe
    candle_count = value_count + operand.offset + indicator.warm_up(**dict(operand.params))
    if indicator.daily_warm_up:
        # In the worst case, each candle belongs to a different session.
        yield Timeframe.DAY_1, candle_count + indicator.daily_warm_up
    if indicator.needs_session:
        candle_count += SECONDS_PER_DAY // own_timeframe.seconds
    yield own_timeframe, candle_count
    if operand.source:
        yield from list_requirements(operand.source, own_timeframe, candle_count)
