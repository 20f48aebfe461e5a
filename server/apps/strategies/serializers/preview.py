from rest_framework import serializers

from apps.common.choices import get_enum_choices
from apps.market.serializers import InstrumentSerializer
from apps.strategies.serializers.fields import StrategyInstrumentsField, TimeOfDayField
from apps.strategies.serializers.rules import PositionRulesSerializer
from engine.markets import Exchange


class PreviewStrategySerializer(PositionRulesSerializer):
    instruments = StrategyInstrumentsField()


class QuantityPreviewSerializer(serializers.Serializer):
    """The position that would open at the last price. The figures are null if the instrument has no price."""

    instrument = InstrumentSerializer()
    last_price = serializers.FloatField(allow_null=True)
    quantity = serializers.IntegerField(allow_null=True, help_text="Shares, or lots of a future.")
    position_value = serializers.FloatField(allow_null=True)


class SquareOffPreviewSerializer(serializers.Serializer):
    exchange = serializers.ChoiceField(get_enum_choices(Exchange))
    time = TimeOfDayField()


class StrategyPreviewSerializer(serializers.Serializer):
    quantities = QuantityPreviewSerializer(many=True)
    zero_quantity_warning = serializers.CharField(allow_null=True)
    square_offs = SquareOffPreviewSerializer(many=True, help_text="Empty for an overnight strategy.")
