"""The JSON format of a strategy's rules, and its limits. Validation needs no database."""

from typing import Any

from rest_framework import serializers

from apps.common.choices import get_enum_choices
from apps.common.validation import validate_input
from apps.conditions.serializers import ConditionGroupSerializer, validate_group_field
from apps.strategies.models import DEFAULT_CAPITAL, create_empty_exit_group
from apps.strategies.serializers.fields import CountField, OptionalTimeField, PercentField, build_number_messages
from engine.conditions import list_conditions
from engine.markets import HoldingMode, Side
from engine.rules import StrategyRules, parse_strategy_rules
from engine.sizing import SizingMode
from engine.timeframes import Timeframe


class PositionRulesSerializer(serializers.Serializer):
    """The rules that decide a position's quantity and square-off time."""

    timeframe = serializers.ChoiceField(get_enum_choices(Timeframe))
    holding_mode = serializers.ChoiceField(get_enum_choices(HoldingMode), default=HoldingMode.INTRADAY.value)
    square_off_time = OptionalTimeField(default=None)
    stop_loss_pct = PercentField("Stop-loss", 50)
    sizing = serializers.ChoiceField(get_enum_choices(SizingMode), default=SizingMode.FIXED_QUANTITY.value)
    sizing_value = PercentField("The share of capital", 100, allow_null=True, default=None)
    quantity = CountField("Quantity", 1_000_000, allow_null=True, default=None)
    capital = serializers.FloatField(
        min_value=1,
        max_value=10_000_000_000,
        default=DEFAULT_CAPITAL,
        error_messages=build_number_messages("Capital must be from ₹1 to ₹1,000 crore."),
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        size_field_name = "quantity" if attrs["sizing"] == SizingMode.FIXED_QUANTITY else "sizing_value"
        if attrs[size_field_name] is None:
            message = self.fields[size_field_name].error_messages["required"]
            raise serializers.ValidationError({size_field_name: message})
        if attrs["timeframe"] == Timeframe.DAY_1:
            attrs["holding_mode"] = HoldingMode.OVERNIGHT.value
        return attrs


class StrategyRulesSerializer(PositionRulesSerializer):
    side = serializers.ChoiceField(get_enum_choices(Side), default=Side.BUY.value)
    entry = ConditionGroupSerializer()
    exit = ConditionGroupSerializer(required=False)
    target_pct = PercentField("Target", 100)
    trailing_stop_pct = PercentField("Trailing stop", 50, allow_null=True, default=None)
    max_trades_per_day = CountField("Max trades a day", 1000, allow_null=True, default=None)
    entry_start_time = OptionalTimeField(default=None)
    entry_end_time = OptionalTimeField(default=None)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs = {"exit": create_empty_exit_group(), **super().validate(attrs)}
        entry = validate_group_field("entry", attrs["entry"], attrs["timeframe"])
        validate_group_field("exit", attrs["exit"], attrs["timeframe"])
        if not list_conditions(entry) and not attrs.get("is_draft"):
            raise serializers.ValidationError({"entry": "Add at least one entry condition."})

        start_time, end_time = attrs["entry_start_time"], attrs["entry_end_time"]
        if start_time and end_time and end_time < start_time:
            raise serializers.ValidationError({"entry_end_time": "The last entry cannot be before the first entry."})
        return attrs


def parse_rules(data: object) -> StrategyRules:
    """Validate the JSON format and convert it. Raises DRF's `ValidationError`."""
    return parse_strategy_rules(validate_input(StrategyRulesSerializer, data))
