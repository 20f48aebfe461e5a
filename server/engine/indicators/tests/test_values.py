from math import nan

import numpy as np
import pytest

from engine.conditions import build_operand
from engine.conditions.tests.builders import build_candles, build_evaluator, build_random_candles, compute_values
from engine.indicators import CANDLE_FIELD_KEYS, CATEGORIES, INDICATORS
from engine.indicators.tests.reference_values import compute_expected_values

CANDLES = build_random_candles(8000, "15m", seed=1)
# The reference seeds its recursive averages differently, so only the values after the warm-up are compared.
COMPARED_COUNT = 1000
NUMERIC_KEYS = [key for key, indicator in INDICATORS.items() if not indicator.is_pattern]


@pytest.fixture(scope="module")
def expected_by_key():
    return compute_expected_values(CANDLES)


def test_catalogue_has_at_least_100_indicators():
    assert len(set(NUMERIC_KEYS) - CANDLE_FIELD_KEYS) >= 100


def test_keys_are_unique():
    assert sum(len(category.indicators) for category in CATEGORIES) == len(INDICATORS)


@pytest.mark.parametrize("key", NUMERIC_KEYS)
def test_matches_an_independent_calculation(key, expected_by_key):
    evaluator = build_evaluator(CANDLES, "15m")
    expected = expected_by_key[key]
    expected_outputs = expected if isinstance(expected, tuple) else (expected,)

    for output, expected_values in zip(INDICATORS[key].outputs, expected_outputs, strict=True):
        values = evaluator.compute_operand(build_operand(key, output.key))[-COMPARED_COUNT:]
        assert np.isfinite(values).mean() > 0.9
        np.testing.assert_allclose(
            values, expected_values.tail(COMPARED_COUNT), rtol=1e-7, atol=1e-7, err_msg=output.key
        )


@pytest.mark.parametrize(
    ("key", "expected"),
    [("ema", [None, 11, 15]), ("rma", [None, 11, 14]), ("atr", [None, 1, 3]), ("rsi", [None, None, 100])],
)
def test_recursive_average_is_seeded_with_a_simple_average(key, expected):
    assert compute_values(build_evaluator(build_candles([10, 12, 17])), key, period=2) == pytest.approx(expected)


def test_average_skips_a_missing_value():
    evaluator = build_evaluator(build_candles([10, 11, nan, 12, 13, 14]))

    assert compute_values(evaluator, "sma", period=3) == [None, None, None, 11, 12, 13]


def test_rsi_keeps_its_state_across_a_missing_value():
    evaluator = build_evaluator(build_candles([10, 11, 10, nan, 20, 21]))

    assert compute_values(evaluator, "rsi", period=2) == [None, None, 50, None, None, 75]


def test_rsi_of_constant_prices_is_undefined():
    assert set(compute_values(build_evaluator(build_candles([101.35] * 50)), "rsi")) == {None}


@pytest.mark.parametrize("key", ["mfi", "stochastic", "williams_r", "cci", "cmo", "z_score", "bollinger_percent_b"])
def test_ratio_is_undefined_once_prices_stop_moving(key):
    evaluator = build_evaluator(build_candles([*CANDLES.close[:200], *[201.35] * 30]))

    assert compute_values(evaluator, key)[-1] is None


def test_average_of_zeros_is_exactly_zero():
    evaluator = build_evaluator(build_candles([*CANDLES.close[:200], *range(190, 170, -1)]))

    assert compute_values(evaluator, "stochastic_rsi", output="d")[-1] == 0


def test_opening_range_is_undefined_until_it_ends():
    evaluator = build_evaluator(build_candles([10, 12, 11, 20], "5m"), "5m")

    assert compute_values(evaluator, "opening_range", minutes=15) == [None, None, 12, 12]


def test_opening_range_is_undefined_if_its_candles_are_missing():
    evaluator = build_evaluator(build_candles([10, 12, 11, 20], "5m")[3:], "5m")

    assert compute_values(evaluator, "opening_range", minutes=15) == [None]


@pytest.mark.parametrize("daily_closes", [[11], [11, 99]], ids=["live", "backtest"])
def test_previous_day_reads_the_official_candle_before_today(daily_closes):
    evaluator = build_evaluator(build_candles([10] * 14, "1h"), "1h", daily_candles=build_candles(daily_closes))

    assert compute_values(evaluator, "previous_day", output="close") == [None] * 7 + [11] * 7


def test_52_week_high_is_undefined_with_less_history():
    assert compute_values(build_evaluator(build_candles([10] * 200)), "week_52")[-1] is None
