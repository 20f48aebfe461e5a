from datetime import time

import pytest
from rest_framework.exceptions import ValidationError

from apps.common.exception_handler import flatten_errors
from apps.strategies.serializers.rules import parse_rules
from apps.strategies.tests.builders import build_condition, build_group, build_rules_data
from engine.markets import HoldingMode, Side


def get_errors(**overrides):
    with pytest.raises(ValidationError) as raised:
        parse_rules(build_rules_data(**overrides))
    return dict(flatten_errors(raised.value.detail))


def test_omitted_fields_get_the_defaults_of_the_basic_builder():
    entry = build_group(build_condition())

    rules = parse_rules({"timeframe": "5m", "entry": entry, "stop_loss_pct": 1, "target_pct": 2, "quantity": 1})

    assert (rules.side, rules.holding_mode, rules.capital) == (Side.BUY, HoldingMode.INTRADAY, 100_000)
    assert rules.exit.conditions == ()


def test_daily_strategy_is_overnight():
    assert parse_rules(build_rules_data(timeframe="1D", holding_mode="intraday")).holding_mode is HoldingMode.OVERNIGHT


def test_time_is_parsed_from_hours_and_minutes():
    assert parse_rules(build_rules_data(square_off_time="14:30")).square_off_time == time(14, 30)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("stop_loss_pct", 0.1), ("stop_loss_pct", 50), ("target_pct", 0.1), ("target_pct", 100)],
)
def test_value_at_a_limit_is_accepted(field_name, value):
    assert getattr(parse_rules(build_rules_data(**{field_name: value})), field_name) == value


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("stop_loss_pct", 0.09),
        ("stop_loss_pct", 50.01),
        ("stop_loss_pct", "NaN"),
        ("target_pct", 0.09),
        ("target_pct", 100.01),
        ("target_pct", None),
        ("trailing_stop_pct", 0),
        ("sizing_value", 101),
        ("quantity", 0),
        ("quantity", 1.5),
        ("quantity", None),
        ("quantity", 10**30),
        ("capital", 0),
        ("capital", 1e11),
        ("max_trades_per_day", 0),
        ("timeframe", "2m"),
        ("side", "long"),
        ("square_off_time", "25:00"),
    ],
)
def test_invalid_value_is_refused_on_its_field(field_name, value):
    assert list(get_errors(**{field_name: value})) == [field_name]


def test_range_error_names_the_setting_and_its_limits():
    assert get_errors(stop_loss_pct=60) == {"stop_loss_pct": "Stop-loss must be from 0.1% to 50%."}


@pytest.mark.parametrize("sizing", ["capital_pct", "risk_pct"])
def test_percentage_sizing_requires_its_value(sizing):
    assert list(get_errors(sizing=sizing)) == ["sizing_value"]


@pytest.mark.parametrize("entry", [build_group(), build_group(build_group())])
def test_entry_without_a_condition_is_refused(entry):
    assert get_errors(entry=entry) == {"entry": "Add at least one entry condition."}


def test_reversed_entry_window_is_refused():
    assert list(get_errors(entry_start_time="11:00", entry_end_time="10:00")) == ["entry_end_time"]


@pytest.mark.parametrize(
    ("item", "expected_path"),
    [
        (build_condition(left={"key": "astrology"}), "left.key"),
        (build_condition(right={"key": "ema", "params": {"period": 501}}), "right.params.period"),
        (build_condition(left={"key": "close", "timeframe": "1m"}), "left.timeframe"),
        (build_group(build_group(build_condition())), "conditions.0"),
    ],
)
@pytest.mark.parametrize("group_name", ["entry", "exit"])
def test_condition_error_points_at_its_row(group_name, item, expected_path):
    errors = get_errors(**{group_name: build_group(build_condition(), item)})

    assert list(errors) == [f"{group_name}.conditions.1.{expected_path}"]
