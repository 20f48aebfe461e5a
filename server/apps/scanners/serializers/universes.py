from rest_framework import serializers

from apps.common.choices import get_enum_choices
from apps.market.models import Instrument
from apps.market.serializers import SymbolListField
from apps.scanners.models import MAX_LIST_SYMBOL_COUNT, MAX_NAME_LENGTH, SavedList, UniverseKind
from apps.scanners.pasted_symbols import MAX_TEXT_LENGTH
from apps.scanners.universes import UniverseCategory


class NameField(serializers.CharField):
    def __init__(self, subject: str) -> None:
        super().__init__(
            max_length=MAX_NAME_LENGTH,
            error_messages={
                "blank": f"Give the {subject} a name.",
                "max_length": "The name can have at most {max_length} characters.",
            },
        )


class UniverseSerializer(serializers.Serializer):
    """One of the options of `GET /universes`."""

    kind = serializers.ChoiceField(UniverseKind.choices)
    value = serializers.CharField(max_length=100)


class UniverseOptionSerializer(UniverseSerializer):
    """A sector or a basket that the user can scan."""

    category = serializers.ChoiceField(get_enum_choices(UniverseCategory))
    name = serializers.CharField()
    member_count = serializers.IntegerField()


class SaveListSerializer(serializers.Serializer):
    name = NameField("list")
    symbols = SymbolListField(
        allow_empty=False,
        max_length=MAX_LIST_SYMBOL_COUNT,
        error_messages={
            "empty": "Add at least one instrument.",
            "max_length": "A list can hold at most {max_length} instruments.",
        },
    )

    def validate_symbols(self, instruments: list[Instrument]) -> list[str]:
        return [instrument.symbol for instrument in instruments]


class SavedListSerializer(serializers.ModelSerializer):
    class Meta:
        model = SavedList
        fields = read_only_fields = ["id", "name", "symbols"]


class PastedTextSerializer(serializers.Serializer):
    text = serializers.CharField(
        max_length=MAX_TEXT_LENGTH,
        trim_whitespace=False,
        error_messages={
            "blank": "Paste or type some symbols.",
            "max_length": "This text is too long. Paste only the column of symbols.",
        },
    )


class PastedSymbolsSerializer(serializers.Serializer):
    symbols = serializers.ListField(child=serializers.CharField())
    unknown_entries = serializers.ListField(child=serializers.CharField())
