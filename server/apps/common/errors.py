from rest_framework import status
from rest_framework.exceptions import APIException


class ApplicationError(APIException):
    """A refusal that the app shows to the user.

    Each app declares its subclasses in `errors.py`, with a stable `default_code` that the app routes on and a
    `default_detail` in the trader's words. The codes are published as an enum in the OpenAPI file.
    """

    status_code: int = status.HTTP_409_CONFLICT
