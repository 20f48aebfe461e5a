from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.common.choices import get_enum_choices
from engine.conditions import Comparator
from engine.indicators import CANDLE_FIELD_KEYS, Indicator, Parameter, Plot
from engine.timeframes import Timeframe


class LabelledSerializer(serializers.Serializer):
    label = serializers.CharField()  # type: ignore[assignment]  # Shadows `Field.label` in the stubs.


class IndicatorParameterSerializer(LabelledSerializer):
    name = serializers.CharField()
    type = serializers.SerializerMethodField()
    default = serializers.FloatField()
    minimum = serializers.FloatField()
    maximum = serializers.FloatField()

    @extend_schema_field(serializers.ChoiceField(["integer", "decimal"]))
    def get_type(self, parameter: Parameter) -> str:
        return "integer" if parameter.is_integer else "decimal"


class IndicatorOutputSerializer(LabelledSerializer):
    key = serializers.CharField()
    plot = serializers.ChoiceField(get_enum_choices(Plot))


class IndicatorSerializer(serializers.Serializer):
    key = serializers.CharField()
    name = serializers.CharField()
    short_name = serializers.CharField()
    description = serializers.CharField()
    params = IndicatorParameterSerializer(source="parameters", many=True)
    outputs = IndicatorOutputSerializer(many=True)
    default_source = serializers.CharField(allow_null=True, help_text="Null if the indicator takes no `source`.")
    levels = serializers.ListField(child=serializers.FloatField(), help_text="Commonly used thresholds.")
    is_overlay = serializers.BooleanField(help_text="Whether a chart draws it over the candles instead of in a pane.")
    is_pattern = serializers.BooleanField()
    is_cumulative = serializers.BooleanField()
    is_candle_field = serializers.SerializerMethodField()

    def get_is_candle_field(self, indicator: Indicator) -> bool:
        return indicator.key in CANDLE_FIELD_KEYS


class IndicatorCategorySerializer(serializers.Serializer):
    name = serializers.CharField()
    indicators = IndicatorSerializer(many=True)


class ComparatorOptionSerializer(LabelledSerializer):
    value = serializers.ChoiceField(get_enum_choices(Comparator))
    pattern_label = serializers.CharField(allow_null=True, help_text="The label when a pattern is compared with 0.")


class TimeframeOptionSerializer(serializers.Serializer):
    timeframe = serializers.ChoiceField(get_enum_choices(Timeframe))
    operand_timeframes = serializers.ListField(child=serializers.ChoiceField(get_enum_choices(Timeframe)))


class IndicatorCatalogueSerializer(serializers.Serializer):
    """Everything that the condition editor offers."""

    categories = IndicatorCategorySerializer(many=True)
    popular_keys = serializers.ListField(child=serializers.CharField())
    comparators = ComparatorOptionSerializer(many=True)
    timeframes = TimeframeOptionSerializer(many=True)
    offset = IndicatorParameterSerializer()
    scale_factor = IndicatorParameterSerializer()
    constant = IndicatorParameterSerializer()
    max_condition_count = serializers.IntegerField()
