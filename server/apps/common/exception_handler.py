import logging
import math
from collections.abc import Iterator
from typing import Any

from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from apps.common.errors import OUTAGE_ERRORS, ApplicationError, ServiceUnavailableError

logger = logging.getLogger(__name__)

BAD_REQUEST = ("bad_request", "Niyam could not read this request.")
VALIDATION_ERROR_CODE = "validation_error"
CODE_AND_MESSAGE_BY_STATUS: dict[int, tuple[str, str]] = {
    status.HTTP_400_BAD_REQUEST: BAD_REQUEST,
    status.HTTP_401_UNAUTHORIZED: ("not_authenticated", "Sign in to continue."),
    status.HTTP_403_FORBIDDEN: ("permission_denied", "You do not have access to this."),
    status.HTTP_404_NOT_FOUND: ("not_found", "We could not find this. It may have been deleted."),
    status.HTTP_413_REQUEST_ENTITY_TOO_LARGE: ("request_too_large", "This request is too large."),
    status.HTTP_429_TOO_MANY_REQUESTS: ("throttled", "Too many requests."),
    status.HTTP_500_INTERNAL_SERVER_ERROR: ("server_error", "Something went wrong on our side. Try again."),
}


def build_status_error(status_code: int) -> dict[str, Any]:
    code, message = CODE_AND_MESSAGE_BY_STATUS[status_code]
    return {"code": code, "message": message, "field_errors": {}}


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Convert an exception to the API's one error shape: `{code, message, field_errors}`."""
    if isinstance(exception, OUTAGE_ERRORS):
        logger.warning("PostgreSQL or Redis is unavailable: %r", exception)
        exception = ServiceUnavailableError()
    response = exception_handler(exception, context)
    if response is None:
        return None

    code, message = CODE_AND_MESSAGE_BY_STATUS.get(response.status_code, BAD_REQUEST)
    field_errors: dict[str, str] = {}
    if isinstance(exception, ApplicationError):
        code, message = exception.default_code, str(exception.detail)
    elif isinstance(exception, exceptions.ValidationError):
        for path, field_message in flatten_errors(exception.detail):
            field_errors.setdefault(path, field_message)
        code, message = VALIDATION_ERROR_CODE, next(iter(field_errors.values()))
        field_errors.pop("", None)
    elif isinstance(exception, exceptions.Throttled) and "Retry-After" in response:
        message = f"{message} Try again in {math.ceil(int(response['Retry-After']) / 60)} min."

    response.data = {"code": code, "message": message, "field_errors": field_errors}
    return response


def flatten_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield each message of a nested DRF error with its dotted path, such as `entry.conditions.0.left`."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            yield from flatten_errors(value, path if key == api_settings.NON_FIELD_ERRORS_KEY else (*path, str(key)))
    elif isinstance(detail, list):
        for index, value in enumerate(detail):
            yield from flatten_errors(value, path if isinstance(value, str) else (*path, str(index)))
    else:
        yield ".".join(path), str(detail)
