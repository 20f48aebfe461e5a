import kombu.exceptions
import redis
from django import db
from rest_framework import status
from rest_framework.exceptions import APIException

# Raised while PostgreSQL or Redis is unreachable. kombu wraps the Redis errors of queueing a Celery task.
OUTAGE_ERRORS = (
    db.InterfaceError,
    db.OperationalError,
    kombu.exceptions.OperationalError,
    redis.ConnectionError,
    redis.TimeoutError,
)


class ApplicationError(APIException):
    """A refusal that the app shows to the user.

    Each app declares its subclasses in `errors.py`, with a stable `default_code` that the app routes on and a
    `default_detail` in the trader's words. The codes are published as an enum in the OpenAPI file.
    """

    status_code: int = status.HTTP_409_CONFLICT


class ServiceUnavailableError(ApplicationError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"
    default_detail = "Niyam is unavailable for a moment. Try again shortly."
