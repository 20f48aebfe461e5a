import json
import logging

from pythonjsonlogger.core import RESERVED_ATTRS
from pythonjsonlogger.json import JsonFormatter

from apps.operations.redaction import redact_secrets

# uvicorn attaches a coloured copy of its message, Celery the task's arguments, and Django the request.
OMITTED_ATTRIBUTES = ["color_message", "data", "request"]


class RedactingJsonFormatter(JsonFormatter):
    """Formats a record as one line of JSON."""

    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "message"],
            rename_fields={"levelname": "level", "name": "logger"},
            reserved_attrs=[*RESERVED_ATTRS, *OMITTED_ATTRIBUTES],
            timestamp=True,
        )

    def format(self, record: logging.LogRecord) -> str:
        # Serializing first converts tracebacks and attached objects to the strings that are redacted.
        return json.dumps(redact_secrets(json.loads(super().format(record))))
