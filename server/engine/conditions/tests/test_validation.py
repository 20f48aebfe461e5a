from math import inf, nan

import pytest

from engine.conditions import ConditionError, build_operand, parse_group, parse_operand, serialize_group, validate_group
from engine.conditions.tests.builders import build_condition_json, build_group_json, build_operand_json
from engine.timeframes import Timeframe

OBV = {"key": "obv"}


def find_error_path(*conditions, timeframe="5m"):
    try:
        validate_group(parse_group(build_group_json(*conditions)), Timeframe(timeframe))
    except ConditionError as error:
        return error.dotted_path
    return None


@pytest.mark.parametrize(
    ("operand", "expected_path"),
    [
        ({"key": "unknown"}, "key"),
        ({"key": ["sma"]}, "key"),
        ({"key": "sma", "ofset": 1}, "ofset"),
        ({"key": "sma", "params": [20]}, "params"),
        (build_operand_json("sma", length=20), "params.length"),
        *(
            (build_operand_json("sma", period=period), "params.period")
            for period in (0, 501, 2.5, "20", True, nan, 10**400)
        ),
        (build_operand_json("macd", output="upper"), "output"),
        (build_operand_json("close", offset=-1), "offset"),
        (build_operand_json("close", offset=501), "offset"),
        (build_operand_json("close", scale_factor=0), "scale_factor"),
        (build_operand_json("close", timeframe="2m"), "timeframe"),
        (build_operand_json("close", timeframe="1m"), "timeframe"),
        (build_operand_json("atr", source={"key": "close"}), "source"),
        (build_operand_json("sma", source=build_operand_json("rsi", source={"key": "open"})), "source.source"),
        (
            build_operand_json("sma", timeframe="1h", source=build_operand_json("rsi", timeframe="5m")),
            "source.timeframe",
        ),
        (build_operand_json("opening_range", minutes=7), "params.minutes"),
        (build_operand_json("opening_range", timeframe="1D"), "timeframe"),
    ],
)
def test_invalid_operand_is_refused_at_its_field(operand, expected_path):
    assert find_error_path(build_condition_json(operand)) == f"conditions.0.left.{expected_path}"


@pytest.mark.parametrize(
    ("condition", "expected_path"),
    [
        ("close > 10", "conditions.0"),
        (build_condition_json(left=10), "conditions.0.left"),
        (build_condition_json(comparator="=="), "conditions.0.comparator"),
        *((build_condition_json(right=right), "conditions.0.right") for right in (None, inf, [10], True)),
        (build_group_json(build_condition_json(right="unknown")), "conditions.0.conditions.0.right.key"),
        (build_group_json(logic="XOR"), "conditions.0.logic"),
    ],
)
def test_invalid_condition_is_refused_at_its_field(condition, expected_path):
    assert find_error_path(condition) == expected_path


def test_operand_timeframe_must_be_a_multiple():
    condition = build_condition_json(build_operand_json("close", timeframe="15m"))

    assert find_error_path(condition, timeframe="10m") == "conditions.0.left.timeframe"


def test_groups_nest_one_level_deep():
    assert find_error_path(build_group_json(build_group_json(build_condition_json()))) == "conditions.0.conditions.0"


def test_condition_limit_counts_nested_conditions():
    nested = build_group_json(*[build_condition_json()] * 10)

    assert find_error_path(nested, nested) is None
    assert find_error_path(nested, nested, build_condition_json()) == "conditions"


@pytest.mark.parametrize("right", [build_operand_json("obv", offset=5), build_operand_json("ema", source=OBV)])
def test_cumulative_indicator_is_accepted_against_itself(right):
    assert find_error_path(build_condition_json(OBV, ">", right)) is None


@pytest.mark.parametrize(
    ("left", "right"),
    [
        (OBV, 0),
        (OBV, "price_volume_trend"),
        (OBV, "sma"),
        (OBV, build_operand_json("obv", timeframe="1h")),
        (OBV, build_operand_json("obv", offset=1, scale_factor=2)),
        (OBV, build_operand_json("roc", source=OBV)),
        (build_operand_json("sma", source=OBV), 0),
    ],
)
def test_cumulative_indicator_is_refused_against_another_level(left, right):
    assert find_error_path(build_condition_json(left, ">", right)) == "conditions.0.left"


def test_cumulative_indicator_is_refused_on_the_right_side():
    assert find_error_path(build_condition_json("close", ">", OBV)) == "conditions.0.right"


def test_explicit_defaults_equal_omitted_ones():
    explicit = build_operand_json("rsi", period=14.0, output="value", offset=0, source={"key": "close"})

    assert parse_operand(explicit) == build_operand("rsi")


def test_serialization_inverts_parsing():
    source = build_operand_json("previous_day", output="high")
    operand = build_operand_json("sma", period=5, offset=2, source=source, scale_factor=1.5, timeframe="1h")
    data = build_group_json(build_condition_json(), build_group_json(build_condition_json("open", "<", operand)))

    assert serialize_group(parse_group(data)) == data
