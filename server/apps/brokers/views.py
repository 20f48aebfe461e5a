from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.requests import get_request_user
from apps.brokers.clients import get_trading_client
from apps.brokers.errors import HoldingsAuthorisationUnavailableError
from apps.brokers.logins import LoginGrant, complete_login, start_login
from apps.brokers.refusals import translate_broker_errors
from apps.brokers.requests import BROKER_TOKEN_PARAMETER, get_presented_token
from apps.brokers.selectors import get_link, list_partner_brokers
from apps.brokers.serializers import (
    BrokerChoiceSerializer,
    BrokerSignInSerializer,
    BrokerTokenSerializer,
    HostedPageSerializer,
    LoginGrantSerializer,
    PartnerBrokerSerializer,
    StartedLoginSerializer,
)
from apps.brokers.services import link_broker, sign_in_with_broker, unlink_broker
from apps.common.throttling import FixedWindowThrottle
from apps.common.validation import validate_input
from apps.common.views import PublicAPIView
from engine.markets import Broker

BROKER_PATH_PARAMETER = OpenApiParameter(
    "broker", location=OpenApiParameter.PATH, enum=[broker.value for broker in Broker]
)


def read_broker(data: object) -> str:
    return validate_input(BrokerChoiceSerializer, data)["broker"]


def read_grant(request: Request) -> LoginGrant:
    return LoginGrant(**validate_input(LoginGrantSerializer, request.data))


class BrokerLoginThrottle(FixedWindowThrottle):
    rate_setting_name = "BROKER_LOGIN_RATE"


class SignInStartView(PublicAPIView):
    throttle_classes = [BrokerLoginThrottle]

    @extend_schema(request=BrokerChoiceSerializer, responses=StartedLoginSerializer)
    def post(self, request: Request) -> Response:
        """Start a broker login that `POST /auth/broker` completes."""
        return Response(StartedLoginSerializer(start_login(read_broker(request.data), linking_user=None)).data)


class SignInView(PublicAPIView):
    @extend_schema(request=LoginGrantSerializer, responses=BrokerSignInSerializer)
    def post(self, request: Request) -> Response:
        """Sign in with the code from a broker's redirect."""
        broker, broker_session = complete_login(read_grant(request), linking_user=None)
        session = sign_in_with_broker(broker, broker_session)
        return Response(BrokerSignInSerializer({"session": session, "broker_token": broker_session.access_token}).data)


class BrokerListView(APIView):
    @extend_schema(responses=PartnerBrokerSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the partnered brokers, each with the user's link."""
        return Response(PartnerBrokerSerializer(list_partner_brokers(get_request_user(request)), many=True).data)


class LinkStartView(APIView):
    throttle_classes = [BrokerLoginThrottle]

    @extend_schema(request=BrokerChoiceSerializer, responses=StartedLoginSerializer)
    def post(self, request: Request) -> Response:
        """Start a broker login that `POST /broker-links` completes."""
        login = start_login(read_broker(request.data), linking_user=get_request_user(request))
        return Response(StartedLoginSerializer(login).data)


class LinkCreateView(APIView):
    @extend_schema(request=LoginGrantSerializer, responses=BrokerTokenSerializer)
    def post(self, request: Request) -> Response:
        """Link a broker account, or renew its token, with the code from the broker's redirect."""
        user = get_request_user(request)
        broker, broker_session = complete_login(read_grant(request), linking_user=user)
        link_broker(user, broker, broker_session)
        return Response(BrokerTokenSerializer({"broker_token": broker_session.access_token}).data)


class LinkDeleteView(APIView):
    @extend_schema(parameters=[BROKER_PATH_PARAMETER], responses={204: None})
    def delete(self, request: Request, **path_parameters: str) -> Response:
        """Unlink a broker account and revoke its token."""
        unlink_broker(get_request_user(request), read_broker(path_parameters))
        return Response(status=status.HTTP_204_NO_CONTENT)


class HoldingsAuthorisationView(APIView):
    @extend_schema(
        parameters=[BROKER_PATH_PARAMETER, BROKER_TOKEN_PARAMETER], request=None, responses=HostedPageSerializer
    )
    def post(self, request: Request, **path_parameters: str) -> Response:
        """Return the broker's page on which the user authorises today's sales of holdings."""
        link = get_link(get_request_user(request), read_broker(path_parameters))
        with translate_broker_errors(link):
            page = get_trading_client(link, get_presented_token(request)).start_holdings_authorisation()
        if page is None:
            raise HoldingsAuthorisationUnavailableError
        return Response(HostedPageSerializer(page).data)
