from typing import Any

from rest_framework import serializers

from apps.conditions.serializers import ConditionGroupSerializer, GroupDescriptionSerializer
from apps.strategies.models import DEFINITION_FIELD_NAMES, MAX_NAME_LENGTH, BuilderMode, Strategy
from apps.strategies.serializers.fields import OptionalTimeField, StrategyInstrumentsField
from apps.strategies.serializers.rules import StrategyRulesSerializer
from apps.strategies.validation import validate_basic_mode, validate_runnable
from engine.rules import parse_strategy_rules


class SaveStrategySerializer(StrategyRulesSerializer):
    name = serializers.CharField(
        max_length=MAX_NAME_LENGTH,
        error_messages={
            "blank": "Give the strategy a name.",
            "max_length": "The name can have at most {max_length} characters.",
        },
    )
    mode = serializers.ChoiceField(BuilderMode.choices)
    instruments = StrategyInstrumentsField()
    is_draft = serializers.BooleanField(default=False, help_text="A draft may be incomplete, and cannot run.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs = super().validate(attrs)
        rules = parse_strategy_rules(attrs)
        if attrs["mode"] == BuilderMode.BASIC:
            validate_basic_mode(rules)
        if not attrs["is_draft"]:
            validate_runnable(rules, attrs["instruments"])
        return attrs | {"instruments": [instrument.symbol for instrument in attrs["instruments"]]}


class StrategyDefinitionSerializer(serializers.ModelSerializer):
    """A strategy in the JSON format: its rules with its name, mode and instruments."""

    entry = ConditionGroupSerializer(read_only=True)
    exit = ConditionGroupSerializer(read_only=True)
    entry_start_time = OptionalTimeField(read_only=True)
    entry_end_time = OptionalTimeField(read_only=True)
    square_off_time = OptionalTimeField(read_only=True)

    class Meta:
        model = Strategy
        fields = read_only_fields = DEFINITION_FIELD_NAMES


class DescribedDefinitionSerializer(StrategyDefinitionSerializer):
    """A definition with the sentences of its conditions. It also reads a snapshot."""

    entry_description = GroupDescriptionSerializer(source="entry", read_only=True)
    exit_description = GroupDescriptionSerializer(source="exit", read_only=True)

    class Meta:
        model = Strategy
        fields = read_only_fields = [*DEFINITION_FIELD_NAMES, "entry_description", "exit_description"]


class StrategySerializer(DescribedDefinitionSerializer):
    """A user's strategy."""

    source_template_id = serializers.CharField(read_only=True, allow_null=True)

    class Meta:
        model = Strategy
        fields = read_only_fields = [
            "id",
            *DescribedDefinitionSerializer.Meta.fields,
            "source_template_id",
            "is_draft",
            "updated_at",
        ]
