from typing import Any

from rest_framework import serializers

from apps.common.choices import get_enum_choices
from apps.market.models import MAX_SYMBOL_LENGTH, Instrument
from apps.market.quotes import QuoteState
from apps.market.selectors import GroupKind
from engine.markets import Exchange, Segment


class InstrumentSerializer(serializers.ModelSerializer):
    exchange = serializers.ChoiceField(choices=get_enum_choices(Exchange), read_only=True)

    class Meta:
        model = Instrument
        fields = [
            "symbol",
            "name",
            "exchange",
            "segment",
            "sector",
            "expiry",
            "is_dynamic",
            "lot_size",
            "tick_size",
            "price_decimals",
            "contract_multiplier",
        ]
        read_only_fields = fields


class InstrumentSearchSerializer(serializers.Serializer):
    search = serializers.CharField(max_length=60, allow_blank=True, default="")
    segment = serializers.ChoiceField(choices=get_enum_choices(Segment), required=False)


class GroupNameSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(choices=get_enum_choices(GroupKind))
    name = serializers.CharField(max_length=100)


class InstrumentGroupSerializer(GroupNameSerializer):
    member_count = serializers.IntegerField()


class QuoteSerializer(serializers.Serializer):
    symbol = serializers.CharField()
    last_price = serializers.FloatField()
    previous_close = serializers.FloatField(allow_null=True)
    timestamp = serializers.FloatField(help_text="The time of the price, in Unix seconds.")
    state = serializers.ChoiceField(choices=get_enum_choices(QuoteState))


class SymbolField(serializers.CharField):
    """A symbol in the API, and an `Instrument` in `validated_data`."""

    def run_validation(self, data: Any = serializers.empty) -> Any:
        symbol = super().run_validation(data)
        return get_known_instruments([symbol])[0] if symbol else None


class SymbolListField(serializers.ListField):
    """Symbols in the API, and their distinct `Instrument`s, in the same order, in `validated_data`."""

    child = serializers.CharField(max_length=MAX_SYMBOL_LENGTH)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        symbols = super().run_validation(data)
        return symbols and get_known_instruments(symbols)


def get_known_instruments(symbols: list[str]) -> list[Instrument]:
    instruments = Instrument.objects.in_bulk(symbols, field_name="symbol")
    for symbol in symbols:
        if symbol not in instruments:
            raise serializers.ValidationError(f"We could not find {symbol[:MAX_SYMBOL_LENGTH]}.")
    return [instruments[symbol] for symbol in dict.fromkeys(symbols)]
