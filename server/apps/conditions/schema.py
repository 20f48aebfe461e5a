from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction
from rest_framework import serializers


class NumberOrObjectField(serializers.JSONField):
    """Declares a value that is either a number or an object in the format of `serializer_class`."""

    def __init__(self, serializer_class: type[serializers.Serializer]) -> None:
        super().__init__()
        self.serializer_class = serializer_class


class NumberOrObjectFieldExtension(OpenApiSerializerFieldExtension):
    target_class = NumberOrObjectField

    def map_serializer_field(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        component = auto_schema.resolve_serializer(self.target.serializer_class, direction)
        return {"oneOf": [component.ref, {"type": "number", "format": "double"}]}
