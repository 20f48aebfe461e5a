"""drf-spectacular postprocessing hooks for the parts of the API that no view declares."""

from typing import Any

from django.utils.module_loading import autodiscover_modules
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from rest_framework.views import APIView

from apps.common.errors import ApplicationError
from apps.common.exception_handler import CODE_AND_MESSAGE_BY_STATUS, VALIDATION_ERROR_CODE
from apps.common.websocket import ClientMessage, ServerMessage

JsonObject = dict[str, Any]


def add_error_responses(result: JsonObject, **_: Any) -> JsonObject:
    """Declare `ApiError` as the 4XX and 5XX response of every operation."""
    autodiscover_modules("errors")
    codes = {
        VALIDATION_ERROR_CODE,
        *(code for code, _message in CODE_AND_MESSAGE_BY_STATUS.values()),
        *(error_class.default_code for error_class in find_subclasses(ApplicationError)),
    }
    result["components"].setdefault("schemas", {})["ApiError"] = {
        "type": "object",
        "required": ["code", "message", "field_errors"],
        "properties": {
            "code": {"type": "string", "enum": sorted(codes)},
            "message": {"type": "string"},
            "field_errors": {
                "type": "object",
                "description": "The first message for each invalid field, by dotted path.",
                "additionalProperties": {"type": "string"},
            },
        },
    }
    result["components"]["responses"] = {
        "Error": {
            "description": "The request was refused or failed.",
            "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}},
        }
    }
    for operations in result["paths"].values():
        for operation in operations.values():
            for status_range in ("4XX", "5XX"):
                operation["responses"][status_range] = {"$ref": "#/components/responses/Error"}
    return result


def add_websocket_messages(result: JsonObject, generator: SchemaGenerator, **_: Any) -> JsonObject:
    """Declare every WebSocket message, and the union of the messages in each direction."""
    autodiscover_modules("messages")
    inspector = AutoSchema()
    inspector.registry = generator.registry
    inspector.view = APIView(request=None)
    schemas = result["components"]["schemas"]
    for base_class in (ClientMessage, ServerMessage):
        schemas[base_class.__name__] = {
            "oneOf": [
                inspector.resolve_serializer(message_class, "response").ref
                for message_class in sorted(find_subclasses(base_class), key=lambda subclass: subclass.__name__)
            ]
        }
    schemas |= generator.registry.build({}).get("schemas", {})
    result["components"]["schemas"] = dict(sorted(schemas.items()))
    return result


def find_subclasses(base_class: type[Any]) -> list[Any]:
    return [
        descendant for subclass in base_class.__subclasses__() for descendant in (subclass, *find_subclasses(subclass))
    ]
