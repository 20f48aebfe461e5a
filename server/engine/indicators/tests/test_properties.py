"""Properties of every catalogue entry, on seeded random candles and parameters."""

import random
from dataclasses import replace

import numpy as np
import pytest

from engine.conditions import Evaluator, build_operand, get_warm_up_counts, parse_operand
from engine.conditions.tests.builders import (
    CALENDAR,
    build_candles,
    build_evaluator,
    build_operand_json,
    build_random_candles,
)
from engine.indicators import INDICATORS
from engine.resampling import resample_candles
from engine.timeframes import Timeframe

pytestmark = pytest.mark.filterwarnings("error::RuntimeWarning")

TIMEFRAME = Timeframe.MINUTE_15
CANDLES = build_random_candles(40_000, TIMEFRAME, seed=2)
HISTORY = {
    timeframe: resample_candles(CANDLES, timeframe, CALENDAR)
    for timeframe in (TIMEFRAME, Timeframe.HOUR_1, Timeframe.DAY_1)
}
# Indexes at the start, in the middle and at the end of a session.
LIVE_INDEXES = (38_000, 39_012, 39_999)


def list_variants(key):
    """Return an operand for each output with the default, minimum, maximum and random parameters."""
    indicator = INDICATORS[key]
    generator = random.Random(key)

    def draw_value(parameter):
        draw = generator.randint if parameter.is_integer else generator.uniform
        return draw(parameter.minimum, min(parameter.maximum, 100))

    values_by_name = {
        parameter.name: (parameter.default, parameter.minimum, parameter.maximum, draw_value(parameter))
        for parameter in indicator.parameters
    }
    return {
        build_operand(key, output.key, **{name: values[index] for name, values in values_by_name.items()})
        for index in range(4)
        for output in indicator.outputs
    }


def build_live_evaluator(operand, index):
    """Keep only the declared warm-up up to the candle at `index`, as a bot does."""
    candles_by_timeframe = {}
    for timeframe, count in get_warm_up_counts([operand], TIMEFRAME).items():
        end = np.searchsorted(HISTORY[timeframe].timestamp, CANDLES.timestamp[index], side="right")
        candles_by_timeframe[timeframe] = HISTORY[timeframe][:end][-count:]
    return Evaluator(candles_by_timeframe, TIMEFRAME, CALENDAR)


def assert_warm_up_is_enough(operands):
    evaluator = Evaluator(HISTORY, TIMEFRAME, CALENDAR)
    for operand in operands:
        for index in LIVE_INDEXES:
            values = build_live_evaluator(operand, index).compute_operand(operand)[-2:]
            expected = evaluator.compute_operand(operand)[index - 1 : index + 1]
            assert values == pytest.approx(expected, rel=1e-6, abs=1e-6, nan_ok=True), operand


@pytest.mark.parametrize("key", INDICATORS)
def test_removing_later_candles_changes_no_earlier_value(key):
    evaluator = build_evaluator(CANDLES[:8000], TIMEFRAME)
    for candle_count in (0, 1, 2, 30, random.Random(key).randint(7000, 7999)):
        truncated = build_evaluator(CANDLES[:candle_count], TIMEFRAME)
        for operand in (*list_variants(key), build_operand(key)._replace(timeframe=Timeframe.HOUR_1)):
            expected = evaluator.compute_operand(operand)[:candle_count]
            assert np.array_equal(truncated.compute_operand(operand), expected, equal_nan=True), operand


@pytest.mark.parametrize("key", [key for key, indicator in INDICATORS.items() if not indicator.is_cumulative])
def test_declared_warm_up_is_enough(key):
    assert_warm_up_is_enough(list_variants(key))


@pytest.mark.parametrize(
    "operand",
    [
        build_operand_json("ema", period=200, offset=500),
        build_operand_json("sma", period=100, source=build_operand_json("rsi", offset=50)),
        build_operand_json("rsi", timeframe="1D", offset=3),
        build_operand_json("ema", timeframe="1h", source=build_operand_json("sma", timeframe="1D")),
        build_operand_json("sma", period=200, source={"key": "gap_pct"}),
        build_operand_json("vwap", offset=300),
    ],
)
def test_warm_up_covers_offset_source_and_timeframe(operand):
    assert_warm_up_is_enough([parse_operand(operand)])


@pytest.mark.parametrize("key", [key for key, indicator in INDICATORS.items() if indicator.is_cumulative])
def test_cumulative_indicator_is_on_the_same_side_of_its_averages_in_any_history(key):
    total = build_operand(key)
    averages = [build_operand(entry.key)._replace(source=total) for entry in INDICATORS.values() if entry.is_average]
    evaluator = Evaluator(HISTORY, TIMEFRAME, CALENDAR)
    for average in averages:
        live = build_live_evaluator(average, len(CANDLES) - 1)
        expected = evaluator.get_value(total) > evaluator.get_value(average)
        assert (live.get_value(total) > live.get_value(average)) == expected, average


@pytest.mark.parametrize("key", INDICATORS)
def test_constant_prices_without_volume_give_no_infinite_value(key):
    candles = build_candles([*CANDLES.close[:100], *[201.35] * 200])
    evaluator = build_evaluator(replace(candles, volume=np.zeros(len(candles))))

    assert not any(np.isinf(evaluator.compute_operand(operand)).any() for operand in list_variants(key))


@pytest.mark.parametrize("key", [key for key, indicator in INDICATORS.items() if indicator.default_source])
def test_indicator_recovers_from_an_undefined_source_value(key):
    opens = CANDLES.open[:500].copy()
    opens[[0, 1, 250, 480]] = np.nan
    evaluator = build_evaluator(replace(CANDLES[:500], open=opens), TIMEFRAME)

    assert np.isfinite(evaluator.get_value(build_operand(key)._replace(source=build_operand("open"))))
