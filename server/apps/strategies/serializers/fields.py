"""Fields whose error messages name the setting and its limits, in the Builder's words."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.market.serializers import SymbolListField
from apps.strategies.models import MAX_INSTRUMENT_COUNT

MIN_PCT = 0.1
TIME_FORMAT = "%H:%M"


def build_number_messages(message: str) -> dict[str, Any]:
    """Return `error_messages` that give `message` for every way in which a number can be invalid."""
    field_messages = dict.fromkeys(["required", "null", "invalid", "max_string_length", "overflow"], message)
    # Django's validators apply %-formatting to their messages.
    return field_messages | dict.fromkeys(["min_value", "max_value"], message.replace("%", "%%"))


class PercentField(serializers.FloatField):
    def __init__(self, name: str, max_value: float, **kwargs: Any) -> None:
        messages = build_number_messages(f"{name} must be from {MIN_PCT}% to {max_value}%.")
        super().__init__(min_value=MIN_PCT, max_value=max_value, error_messages=messages, **kwargs)


class CountField(serializers.IntegerField):
    def __init__(self, name: str, max_value: int, **kwargs: Any) -> None:
        messages = build_number_messages(f"{name} must be a whole number from 1 to {max_value}.")
        super().__init__(min_value=1, max_value=max_value, error_messages=messages, **kwargs)


# OpenAPI's `time` format requires seconds and an offset.
@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"})
class TimeOfDayField(serializers.TimeField):
    """An IST time of day as "HH:MM"."""

    default_error_messages = {"invalid": "Enter a time such as 09:30."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format=TIME_FORMAT, input_formats=[TIME_FORMAT], **kwargs)


class OptionalTimeField(TimeOfDayField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_null=True, **kwargs)


class StrategyInstrumentsField(SymbolListField):
    default_error_messages = {"max_length": "A strategy can hold at most {max_length} instruments."}

    def __init__(self) -> None:
        super().__init__(max_length=MAX_INSTRUMENT_COUNT)
