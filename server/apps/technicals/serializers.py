import json
from typing import Any

from rest_framework import serializers

from apps.common.choices import get_enum_choices
from apps.conditions.serializers import report_condition_errors
from apps.market.serializers import InstrumentSerializer, QuoteSerializer, SymbolField
from engine.conditions import Operand, parse_operand
from engine.indicators.definition import Plot
from engine.markets import Segment
from engine.ratings import Rating, Vote
from engine.timeframes import Timeframe

# Both sides of every condition in a strategy's two groups.
MAX_OPERAND_COUNT = 80
MAX_INDICATORS_LENGTH = 20_000
MAX_TIMESTAMP = 2**32 - 1


class TechnicalsQuerySerializer(serializers.Serializer):
    symbol = SymbolField()
    tf = serializers.ChoiceField(get_enum_choices(Timeframe))

    def validate_tf(self, value: str) -> Timeframe:
        return Timeframe(value)


class ComponentSerializer(serializers.Serializer):
    """One indicator of the rating. Without enough history it has no vote."""

    name = serializers.CharField()
    value = serializers.FloatField(allow_null=True)
    vote = serializers.ChoiceField(get_enum_choices(Vote), allow_null=True)


class GroupRatingSerializer(serializers.Serializer):
    rating = serializers.ChoiceField(get_enum_choices(Rating), allow_null=True)
    buy_count = serializers.IntegerField()
    neutral_count = serializers.IntegerField()
    sell_count = serializers.IntegerField()
    components = ComponentSerializer(many=True)


class TechnicalSummarySerializer(serializers.Serializer):
    rating = serializers.ChoiceField(get_enum_choices(Rating), allow_null=True)
    score = serializers.FloatField(allow_null=True, min_value=-1, max_value=1)
    oscillators = GroupRatingSerializer()
    moving_averages = GroupRatingSerializer()


class TimeframeRatingSerializer(serializers.Serializer):
    timeframe = serializers.ChoiceField(get_enum_choices(Timeframe))
    rating = serializers.ChoiceField(get_enum_choices(Rating), source="summary.rating", allow_null=True)


class TechnicalsSerializer(serializers.Serializer):
    instrument = InstrumentSerializer()
    contract = InstrumentSerializer(help_text="What a dynamic contract resolves to; otherwise the instrument itself.")
    quote = QuoteSerializer(allow_null=True)
    as_of = serializers.FloatField(help_text="The server's time, in Unix seconds.")
    timeframe = serializers.ChoiceField(get_enum_choices(Timeframe), source="selected.timeframe")
    candle_timestamp = serializers.IntegerField(
        source="selected.candle_timestamp", allow_null=True, help_text="The start of the candle that was rated."
    )
    summary = TechnicalSummarySerializer(source="selected.summary")
    timeframes = TimeframeRatingSerializer(many=True)


class OverviewQuerySerializer(serializers.Serializer):
    segment = serializers.ChoiceField(get_enum_choices(Segment), default=Segment.EQUITY.value)


class OverviewRowSerializer(serializers.Serializer):
    instrument = InstrumentSerializer()
    quote = QuoteSerializer(allow_null=True)
    rating = serializers.ChoiceField(get_enum_choices(Rating), allow_null=True, help_text="On 1D candles.")
    score = serializers.FloatField(allow_null=True, min_value=-1, max_value=1)
    closes = serializers.ListField(child=serializers.FloatField(), help_text="The latest 1D closes, oldest first.")


class CandlesQuerySerializer(TechnicalsQuerySerializer):
    before = serializers.IntegerField(
        min_value=0, max_value=MAX_TIMESTAMP, required=False, help_text="The `next_before` of the previous page."
    )
    focus_start = serializers.IntegerField(
        min_value=0, max_value=MAX_TIMESTAMP, required=False, help_text="With `focus_end`, a period to load around."
    )
    focus_end = serializers.IntegerField(min_value=0, max_value=MAX_TIMESTAMP, required=False)
    indicators = serializers.CharField(
        max_length=MAX_INDICATORS_LENGTH, default="[]", help_text="A JSON array of `Operand` objects."
    )

    def validate_indicators(self, text: str) -> list[Operand]:
        try:
            items = json.loads(text)
        except (ValueError, RecursionError):
            items = None
        if not isinstance(items, list) or len(items) > MAX_OPERAND_COUNT:
            raise serializers.ValidationError(f"Give a JSON array of at most {MAX_OPERAND_COUNT} indicators.")
        return [parse_indicator(item, index) for index, item in enumerate(items)]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        focus = [attrs[name] for name in ("focus_start", "focus_end") if name in attrs]
        if len(focus) == 1 or focus != sorted(focus):
            raise serializers.ValidationError({"focus_end": "Give both focus_start and focus_end, in this order."})
        return attrs


def parse_indicator(item: object, index: int) -> Operand:
    with report_condition_errors(index):
        return parse_operand(item)


class CandleSerializer(serializers.Serializer):
    timestamp = serializers.IntegerField(help_text="The candle's start, in Unix seconds.")
    open = serializers.FloatField()
    high = serializers.FloatField()
    low = serializers.FloatField()
    close = serializers.FloatField()
    volume = serializers.IntegerField()


class IndicatorLineSerializer(serializers.Serializer):
    name = serializers.CharField()
    shape = serializers.ChoiceField([plot.value for plot in Plot if plot is not Plot.NONE])
    values = serializers.ListField(child=serializers.FloatField(allow_null=True), help_text="One for each candle.")


class IndicatorSeriesSerializer(serializers.Serializer):
    name = serializers.CharField()
    is_overlay = serializers.BooleanField()
    lines = IndicatorLineSerializer(many=True)
    error = serializers.CharField(allow_null=True, help_text="Why the indicator has no lines on this time frame.")


class CandlePageSerializer(serializers.Serializer):
    contract = InstrumentSerializer(help_text="Whose candles these are. Request older pages with its symbol.")
    as_of = serializers.FloatField(help_text="The server's time, in Unix seconds.")
    candles = CandleSerializer(many=True, help_text="Closed candles, oldest first.")
    forming_candle = CandleSerializer(allow_null=True, help_text="Only on the latest page.")
    indicators = IndicatorSeriesSerializer(many=True, help_text="One for each requested operand, with all its lines.")
    next_before = serializers.IntegerField(allow_null=True)
