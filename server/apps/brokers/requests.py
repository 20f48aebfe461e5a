from drf_spectacular.utils import OpenApiParameter
from rest_framework.request import Request

BROKER_TOKEN_HEADER = "X-Broker-Token"
BROKER_TOKEN_PARAMETER = OpenApiParameter(
    BROKER_TOKEN_HEADER,
    location=OpenApiParameter.HEADER,
    description="The broker access token from the phone's keychain. Without it the error is `broker_token_expired`.",
)


def get_presented_token(request: Request) -> str:
    return request.headers.get(BROKER_TOKEN_HEADER, "")
