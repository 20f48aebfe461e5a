from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.requests import get_request_user
from apps.accounts.serializers import EmailCodeSerializer, UserSerializer
from apps.accounts.services import add_email, rename_user
from apps.common.validation import validate_input
from apps.profiles.deletion import delete_account
from apps.profiles.selectors import get_usage
from apps.profiles.serializers import DisplayNameSerializer, UsageSerializer


class ProfileView(APIView):
    @extend_schema(request=DisplayNameSerializer, responses=UserSerializer)
    def put(self, request: Request) -> Response:
        """Change the user's name."""
        user = get_request_user(request)
        rename_user(user, **validate_input(DisplayNameSerializer, request.data))
        return Response(UserSerializer(user).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the account and its data. It is refused while a live order is pending or open."""
        delete_account(get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileEmailView(APIView):
    @extend_schema(request=EmailCodeSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        """Add an email address to an account that has none, with a code from `/auth/email/request`."""
        user = get_request_user(request)
        add_email(user, **validate_input(EmailCodeSerializer, request.data))
        return Response(UserSerializer(user).data)


class UsageView(APIView):
    @extend_schema(responses=UsageSerializer)
    def get(self, request: Request) -> Response:
        """Return today's backtests and scans, and the active deployments, each with its limit."""
        return Response(UsageSerializer(get_usage(get_request_user(request))).data)
