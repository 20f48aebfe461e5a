import pytest

from engine.conditions import ConditionGroup, parse_condition
from engine.conditions.tests.builders import (
    build_condition_json,
    build_evaluator,
    build_operand_json,
    build_random_candles,
)
from engine.conditions.warnings import BOUNDS_BY_COMPARATOR, find_warning

BOUNDS = [(comparator.value, *bound) for comparator, bounds in BOUNDS_BY_COMPARATOR.items() for bound in sorted(bounds)]


def test_identical_sides_have_a_warning():
    condition = parse_condition(build_condition_json("ema", "crosses_above", build_operand_json("ema", period=20)))

    assert find_warning(condition).startswith("Both sides are the same.")


@pytest.mark.parametrize(("comparator", "key", "output"), BOUNDS)
def test_breakout_that_is_never_true_has_a_warning(comparator, key, output):
    condition = parse_condition(build_condition_json("close", comparator, build_operand_json(key, output=output)))
    evaluator = build_evaluator(build_random_candles(2_000, "5m", seed=1), "5m")

    assert find_warning(condition).startswith("This is never true")
    assert not evaluator.evaluate_group(ConditionGroup(conditions=(condition,))).any()


@pytest.mark.parametrize(
    "fields", [{"offset": 1}, {"timeframe": "1D"}, {"scale_factor": 0.99}, {"source": {"key": "open"}}]
)
def test_possible_breakout_has_no_warning(fields):
    condition = parse_condition(build_condition_json("close", ">", build_operand_json("highest", **fields)))

    assert find_warning(condition) is None
