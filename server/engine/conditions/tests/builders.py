from datetime import date

import numpy as np

from engine.calendar import TradingCalendar
from engine.candles import Candles
from engine.conditions import Evaluator, Operand, parse_operand
from engine.ist import to_timestamp
from engine.markets import Exchange
from engine.timeframes import Timeframe

CALENDAR = TradingCalendar(Exchange.NSE)
FIRST_MONDAY = date(2024, 1, 1)
TICK_SIZE = 0.05


def build_timestamps(candle_count, timeframe):
    timeframe = Timeframe(timeframe)
    timestamps, day = [], FIRST_MONDAY
    while len(timestamps) < candle_count:
        session = CALENDAR.get_session(day)
        timestamps += range(*session, timeframe.seconds) if timeframe.is_intraday else [to_timestamp(day)]
        day = CALENDAR.add_trading_days(day, 1)
    return np.array(timestamps[:candle_count], dtype=np.int64)


def build_candles(rows, timeframe="1D"):
    """Build consecutive candles with volume 100. A row is one price or (open, high, low, close)."""
    prices = [row if isinstance(row, tuple) else (row,) * 4 for row in rows]
    timestamps = build_timestamps(len(prices), timeframe)
    return Candles.from_rows((timestamp, *row, 100) for timestamp, row in zip(timestamps, prices, strict=True))


def build_random_candles(candle_count, timeframe, seed):
    """Build a random walk on a coarse tick grid, so that equal prices are common."""
    generator = np.random.default_rng(seed)
    steps = generator.normal(scale=[0.0003, 0.001, 0.001, 0.001], size=(candle_count, 4))
    paths = 200 * np.exp(np.cumsum(steps).reshape(steps.shape))
    paths = np.round(np.round(paths / TICK_SIZE) * TICK_SIZE, 2)
    return Candles(
        timestamp=build_timestamps(candle_count, timeframe),
        open=paths[:, 0].copy(),
        high=paths.max(axis=1),
        low=paths.min(axis=1),
        close=paths[:, -1].copy(),
        volume=generator.integers(1, 5000, candle_count).astype(float),
    )


def build_evaluator(candles, timeframe="1D", daily_candles=None):
    candles_by_timeframe = {Timeframe(timeframe): candles}
    if daily_candles is not None:
        candles_by_timeframe[Timeframe.DAY_1] = daily_candles
    return Evaluator(candles_by_timeframe, Timeframe(timeframe), CALENDAR)


def compute_values(evaluator, key, **settings):
    """Return an operand's values as a list, with None where undefined."""
    values = evaluator.compute_operand(parse_operand(build_operand_json(key, **settings)))
    return [None if np.isnan(value) else value for value in values.tolist()]


def build_operand_json(key, **settings):
    """Put each of `settings` in the operand field of that name, or else in `params`."""
    fields = {name: value for name, value in settings.items() if name in Operand._fields}
    params = {name: value for name, value in settings.items() if name not in fields}
    return {"key": key, **fields, **({"params": params} if params else {})}


def build_condition_json(left="close", comparator=">", right=10):
    """A side that is a string stands for the indicator with that key."""
    left, right = ({"key": side} if isinstance(side, str) else side for side in (left, right))
    return {"left": left, "comparator": comparator, "right": right}


def build_group_json(*conditions, logic="AND"):
    return {"logic": logic, "conditions": list(conditions)}
