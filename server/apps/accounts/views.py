from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.email_codes import send_email_code
from apps.accounts.serializers import (
    EmailAddressSerializer,
    EmailCodeSerializer,
    RefreshTokenSerializer,
    SessionSerializer,
)
from apps.accounts.services import sign_in_with_email
from apps.accounts.sessions import revoke_refresh_token, rotate_tokens
from apps.accounts.throttling import EmailCodeAddressThrottle, EmailCodeClientThrottle
from apps.common.validation import validate_input
from apps.common.views import PublicAPIView


class EmailCodeRequestView(PublicAPIView):
    throttle_classes = [EmailCodeClientThrottle, EmailCodeAddressThrottle]

    @extend_schema(request=EmailAddressSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Email a one-time code. The response does not reveal whether the address has an account."""
        send_email_code(validate_input(EmailAddressSerializer, request.data)["email"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class EmailCodeVerifyView(PublicAPIView):
    @extend_schema(request=EmailCodeSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Sign in with an emailed code."""
        tokens = sign_in_with_email(**validate_input(EmailCodeSerializer, request.data))
        return Response(SessionSerializer(tokens).data)


class TokenRefreshView(PublicAPIView):
    @extend_schema(request=RefreshTokenSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Exchange the refresh token for new access and refresh tokens."""
        tokens = rotate_tokens(validate_input(RefreshTokenSerializer, request.data)["refresh_token"])
        return Response(SessionSerializer(tokens).data)


class SignOutView(PublicAPIView):
    @extend_schema(request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke the session's tokens and close its WebSocket."""
        revoke_refresh_token(validate_input(RefreshTokenSerializer, request.data)["refresh_token"])
        return Response(status=status.HTTP_204_NO_CONTENT)
