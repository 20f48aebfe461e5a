"""The JSON format of conditions. The fields declare its OpenAPI schema; the engine's parser validates it."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers
from rest_framework.settings import api_settings

from apps.common.choices import get_enum_choices
from apps.conditions.schema import NumberOrObjectField
from engine.conditions import (
    Comparator,
    ConditionError,
    ConditionGroup,
    Logic,
    describe_group,
    parse_condition,
    parse_group,
    parse_operand,
    prefix_error_path,
    validate_group,
)
from engine.conditions.parsing import MAX_CONDITION_COUNT, OFFSET, SCALE_FACTOR
from engine.conditions.sentences import list_group_lines
from engine.timeframes import Timeframe


@contextmanager
def report_condition_errors(*path: str | int) -> Iterator[None]:
    """Convert a `ConditionError` raised in the block to a field error below `path`."""
    try:
        with prefix_error_path(*path):
            yield
    except ConditionError as error:
        field_path = error.dotted_path or api_settings.NON_FIELD_ERRORS_KEY
        raise serializers.ValidationError({field_path: [error.message]}) from error


def validate_group_field(field_name: str, group_json: object, timeframe: str) -> ConditionGroup:
    """Check the group in `field_name` against `timeframe`, from the `validate` method of the parent serializer."""
    with report_condition_errors(field_name):
        group = parse_group(group_json)
        validate_group(group, Timeframe(timeframe))
    return group


class ParsedJsonSerializer(serializers.Serializer):
    """Accepts the JSON that `parse` accepts, and passes it through unchanged in both directions."""

    parse: Callable[[object], object]

    def to_internal_value(self, data: Any) -> Any:
        with report_condition_errors():
            self.parse(data)
        return data

    def to_representation(self, instance: Any) -> Any:
        return instance


class SourceOperandSerializer(serializers.Serializer):
    """An operand that is the input series of another."""

    key = serializers.CharField(help_text="An indicator's key in `GET /indicators`.")
    params = serializers.DictField(child=serializers.FloatField(), required=False)
    output = serializers.CharField(required=False)
    offset = serializers.IntegerField(min_value=int(OFFSET.minimum), max_value=int(OFFSET.maximum), required=False)
    scale_factor = serializers.FloatField(
        min_value=SCALE_FACTOR.minimum, max_value=SCALE_FACTOR.maximum, required=False
    )
    timeframe = serializers.ChoiceField(get_enum_choices(Timeframe), required=False)


class OperandSerializer(ParsedJsonSerializer, SourceOperandSerializer):
    """One output of an indicator. An absent field has the catalogue's default."""

    parse = staticmethod(parse_operand)

    source = SourceOperandSerializer(required=False)  # type: ignore[assignment]  # Shadows `Field.source` in the stubs.


class ConditionSerializer(ParsedJsonSerializer):
    """A comparison of an operand with another operand or a number."""

    parse = staticmethod(parse_condition)

    left = OperandSerializer()
    comparator = serializers.ChoiceField(get_enum_choices(Comparator))
    right = NumberOrObjectField(OperandSerializer)


class NestedConditionGroupSerializer(serializers.Serializer):
    """A group inside a group."""

    logic = serializers.ChoiceField(get_enum_choices(Logic))
    conditions = serializers.ListField(child=ConditionSerializer(), max_length=MAX_CONDITION_COUNT)


class ConditionGroupSerializer(ParsedJsonSerializer):
    """Conditions and nested groups joined by `logic`. A group without conditions is never true."""

    parse = staticmethod(parse_group)

    logic = serializers.ChoiceField(get_enum_choices(Logic))
    conditions = serializers.ListField(
        child=PolymorphicProxySerializer(
            component_name="ConditionGroupItem",
            serializers=[ConditionSerializer, NestedConditionGroupSerializer],
            resource_type_field_name=None,
        ),
        max_length=MAX_CONDITION_COUNT,
    )


class GroupDescriptionSerializer(serializers.Serializer):
    """A group in a trader's words: as one sentence, and as one line for each condition or nested group."""

    logic = serializers.ChoiceField(get_enum_choices(Logic))
    sentence = serializers.CharField()
    lines = serializers.ListField(child=serializers.CharField())

    def to_representation(self, instance: object) -> dict[str, Any]:
        group = parse_group(instance)
        return {"logic": group.logic.value, "sentence": describe_group(group), "lines": list_group_lines(group)}


class ConditionResultSerializer(serializers.Serializer):
    """One condition on one candle. An undefined value is null, as is the `right_label` of a pattern."""

    sentence = serializers.CharField()
    left_label = serializers.CharField()
    left_value = serializers.FloatField(allow_null=True)
    right_label = serializers.CharField(allow_null=True)
    right_value = serializers.FloatField(allow_null=True)
    is_met = serializers.BooleanField()


class DraftConditionSerializer(serializers.Serializer):
    timeframe = serializers.ChoiceField(get_enum_choices(Timeframe))
    condition = ConditionSerializer()


class ConditionDescriptionSerializer(serializers.Serializer):
    """The three parts of a condition's sentence."""

    left = serializers.CharField()
    comparator = serializers.CharField()
    right = serializers.CharField(
        allow_null=True, help_text="Null if the sentence has no right side, as for a pattern."
    )
    error = serializers.CharField(allow_null=True, help_text="Why the condition cannot be saved on this time frame.")
    warning = serializers.CharField(allow_null=True, help_text="A probable mistake that does not prevent saving.")
