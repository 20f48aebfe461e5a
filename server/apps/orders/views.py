from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.requests import get_request_user
from apps.brokers.requests import BROKER_TOKEN_PARAMETER, get_presented_token
from apps.common.validation import validate_input
from apps.orders.cancellation import cancel_order
from apps.orders.models import Order
from apps.orders.paper import exit_paper_position
from apps.orders.paper_portfolio import get_paper_portfolio
from apps.orders.placement import place_order
from apps.orders.portfolio import read_portfolios
from apps.orders.preview import preview_order, read_funds
from apps.orders.selectors import get_order, get_order_book_summary, get_paper_position, select_todays_orders
from apps.orders.serializers.orders import (
    FundsSerializer,
    OrderBookSummarySerializer,
    OrderPreviewSerializer,
    OrderSerializer,
)
from apps.orders.serializers.portfolio import BrokerPortfolioSerializer, PaperExitSerializer, PaperPortfolioSerializer
from apps.orders.serializers.requests import (
    FundsQuerySerializer,
    OrderBookQuerySerializer,
    OrderDraftSerializer,
    OrderPreviewInputSerializer,
)


@extend_schema(methods=["GET"], parameters=[OrderBookQuerySerializer])
class OrderListView(ListAPIView):
    """Today's orders, newest first."""

    queryset = Order.objects.none()
    serializer_class = OrderSerializer

    def get_queryset(self) -> QuerySet[Order]:
        query = validate_input(OrderBookQuerySerializer, self.request.query_params)
        return select_todays_orders(get_request_user(self.request), query["group"])

    @extend_schema(request=OrderDraftSerializer, responses={201: OrderSerializer}, parameters=[BROKER_TOKEN_PARAMETER])
    def post(self, request: Request) -> Response:
        """Place an order. A repeated `idempotency_key` returns the first order and sends nothing."""
        draft = validate_input(OrderDraftSerializer, request.data)
        order = place_order(user=get_request_user(request), draft=draft, access_token=get_presented_token(request))
        return Response(OrderSerializer(order).data, status.HTTP_201_CREATED)


class OrderDetailView(APIView):
    @extend_schema(responses=OrderSerializer)
    def get(self, request: Request, order_id: UUID) -> Response:
        return Response(OrderSerializer(get_order(get_request_user(request), order_id)).data)


class OrderCancellationView(APIView):
    @extend_schema(request=None, responses=OrderSerializer, parameters=[BROKER_TOKEN_PARAMETER])
    def post(self, request: Request, order_id: UUID) -> Response:
        order = cancel_order(get_order(get_request_user(request), order_id), access_token=get_presented_token(request))
        return Response(OrderSerializer(order).data)


class OrderBookSummaryView(APIView):
    @extend_schema(responses=OrderBookSummarySerializer)
    def get(self, request: Request) -> Response:
        return Response(OrderBookSummarySerializer(get_order_book_summary(get_request_user(request))).data)


class OrderPreviewView(APIView):
    @extend_schema(request=OrderPreviewInputSerializer, responses=OrderPreviewSerializer)
    def post(self, request: Request) -> Response:
        terms = validate_input(OrderPreviewInputSerializer, request.data)
        return Response(OrderPreviewSerializer(preview_order(user=get_request_user(request), **terms)).data)


class FundsView(APIView):
    @extend_schema(parameters=[FundsQuerySerializer], responses=FundsSerializer)
    def get(self, request: Request) -> Response:
        query = validate_input(FundsQuerySerializer, request.query_params)
        return Response(FundsSerializer(read_funds(user=get_request_user(request), **query)).data)


class PortfolioView(APIView):
    @extend_schema(responses=BrokerPortfolioSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(BrokerPortfolioSerializer(read_portfolios(get_request_user(request)), many=True).data)


class PaperPortfolioView(APIView):
    @extend_schema(responses=PaperPortfolioSerializer)
    def get(self, request: Request) -> Response:
        return Response(PaperPortfolioSerializer(get_paper_portfolio(get_request_user(request))).data)


class PaperExitView(APIView):
    @extend_schema(request=None, responses=PaperExitSerializer)
    def post(self, request: Request, position_id: UUID) -> Response:
        position = exit_paper_position(get_paper_position(get_request_user(request), position_id))
        return Response(PaperExitSerializer(position).data)
