from datetime import time
from math import nan

import pytest

from engine.candles import Candles
from engine.conditions import Comparator, ConditionResult, build_operand, parse_group
from engine.conditions.tests.builders import (
    FIRST_MONDAY,
    build_candles,
    build_condition_json,
    build_evaluator,
    build_group_json,
    build_operand_json,
    build_random_candles,
    compute_values,
)
from engine.ist import to_timestamp


def evaluate_closes(closes, *conditions, logic="AND"):
    group = parse_group(build_group_json(*conditions, logic=logic))
    return build_evaluator(build_candles(closes)).evaluate_group(group).astype(int).tolist()


@pytest.mark.parametrize(
    ("comparator", "expected"),
    [
        (">", [1, 0, 0, 1, 1, 0, 0]),
        ("<", [0, 1, 0, 0, 0, 0, 1]),
        (">=", [1, 0, 1, 1, 1, 1, 0]),
        ("<=", [0, 1, 1, 0, 0, 1, 1]),
        ("crosses_above", [0, 0, 0, 1, 0, 0, 0]),
        ("crosses_below", [0, 1, 0, 0, 0, 0, 1]),
    ],
)
def test_comparator(comparator, expected):
    assert evaluate_closes([11, 9, 10, 11, 12, 10, 9], build_condition_json("close", comparator, 10)) == expected


def test_values_within_the_tolerance_are_equal():
    assert evaluate_closes([0.1 + 0.2, 0.3 + 1e-9], build_condition_json("close", ">", 0.3)) == [0, 1]


@pytest.mark.parametrize("comparator", Comparator)
def test_undefined_operand_makes_the_condition_false(comparator):
    assert evaluate_closes([9, 11, 9], build_condition_json("close", comparator, "sma")) == [0, 0, 0]


@pytest.mark.parametrize("comparator", ["crosses_above", "crosses_below"])
def test_becoming_defined_is_not_a_crossing(comparator):
    assert evaluate_closes([nan, nan, 12, 13], build_condition_json("close", comparator, 10)) == [0, 0, 0, 0]


@pytest.mark.parametrize("logic", ["AND", "OR"])
def test_empty_group_is_never_true(logic):
    assert evaluate_closes([11, 12], logic=logic) == [0, 0]


def test_nested_group_is_evaluated_first():
    outside = build_group_json(build_condition_json("close", "<", 2), build_condition_json("close", ">", 2), logic="OR")

    assert evaluate_closes([1, 2, 3, 4], outside, build_condition_json("close", "<", 4)) == [1, 0, 1, 0]


@pytest.mark.parametrize("comparator", Comparator)
@pytest.mark.parametrize("logic", ["AND", "OR"])
def test_one_candle_agrees_with_the_whole_series(comparator, logic):
    evaluator = build_evaluator(build_random_candles(200, "5m", seed=1), "5m")
    nested = build_group_json(build_condition_json("rsi", ">", 50))
    group = parse_group(build_group_json(build_condition_json("close", comparator, "open"), nested, logic=logic))

    assert [evaluator.is_group_met(group, index) for index in range(200)] == evaluator.evaluate_group(group).tolist()


def test_group_is_not_met_without_candles():
    assert not build_evaluator(build_candles([])).is_group_met(parse_group(build_group_json(build_condition_json())))


def test_explanation_gives_both_values_of_each_condition():
    group = parse_group(build_group_json(build_condition_json(), build_condition_json("close", "<", "sma")))

    assert build_evaluator(build_candles([9, 11])).explain_group(group) == [
        ConditionResult("Close is above 10", "Close", 11, "10", 10, is_met=True),
        ConditionResult("Close is below SMA(20)", "Close", 11, "SMA(20)", None, is_met=False),
    ]


def test_equal_operands_are_computed_once():
    evaluator = build_evaluator(build_candles([1, 2, 3]))

    assert evaluator.compute_operand(build_operand("rsi")) is evaluator.compute_operand(build_operand("rsi", period=14))


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({"offset": 1}, [None, 1, 2]), ({"offset": 5}, [None, None, None]), ({"scale_factor": 2}, [2, 4, 6])],
)
def test_operand_field_transforms_the_values(fields, expected):
    assert compute_values(build_evaluator(build_candles([1, 2, 3])), "close", **fields) == expected


def test_source_replaces_the_input_series():
    evaluator = build_evaluator(build_candles([1, 2, 5, 10]))

    assert compute_values(evaluator, "sma", period=2, source=build_operand_json("momentum", period=1)) == [
        None,
        None,
        2,
        4,
    ]


def test_longer_candle_is_first_visible_on_the_candle_that_completes_it():
    evaluator = build_evaluator(build_candles([1, 2, 3, 4, 5, 6, 7], "5m"), "5m")

    assert compute_values(evaluator, "close", timeframe="15m") == [None, None, 3, 3, 3, 6, 6]


def test_offset_counts_candles_of_the_operand_timeframe():
    evaluator = build_evaluator(build_candles([1, 2, 3, 4, 5, 6], "5m"), "5m")

    assert compute_values(evaluator, "close", timeframe="10m", offset=1) == [None, None, None, 2, 2, 4]


def test_longer_candle_is_visible_after_a_missing_last_candle():
    evaluator = build_evaluator(build_candles([1, 2, 3, 4], "5m")[[0, 1, 3]], "5m")

    assert compute_values(evaluator, "close", timeframe="15m") == [None, None, 2]


def test_last_candle_of_the_session_completes_a_short_hour():
    evaluator = build_evaluator(build_candles(range(1, 26), "15m"), "15m")

    assert compute_values(evaluator, "close", timeframe="1h")[-3:] == [20, 24, 25]


def test_supplied_daily_candle_is_visible_from_the_session_close():
    evaluator = build_evaluator(build_candles([10] * 8, "1h"), "1h", daily_candles=build_candles([11, 12]))

    assert compute_values(evaluator, "close", timeframe="1D") == [None] * 6 + [11, 11]


def test_unscheduled_evening_session_does_not_see_its_own_daily_candle():
    candles = Candles.from_rows((to_timestamp(FIRST_MONDAY, time(18, minute)), 1, 1, 1, 1, 1) for minute in (15, 20))

    assert compute_values(build_evaluator(candles, "5m"), "close", timeframe="1D") == [None, None]
