from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.requests import get_request_user
from apps.backtests.models import Backtest
from apps.backtests.results import load_instrument_report, load_trade_page, load_trade_report
from apps.backtests.selectors import get_backtest, get_backtest_options, get_tested_row, list_backtests
from apps.backtests.serializers.backtests import (
    BacktestDetailSerializer,
    BacktestFilterSerializer,
    BacktestOptionsSerializer,
    BacktestSerializer,
    BacktestStartSerializer,
    BacktestTradePageSerializer,
    InstrumentReportSerializer,
    TradeCursorSerializer,
    TradeReportSerializer,
)
from apps.backtests.services import retry_backtest, start_backtest
from apps.common.validation import validate_input


@extend_schema_view(get=extend_schema(parameters=[BacktestFilterSerializer]))
class BacktestListView(ListAPIView):
    queryset = Backtest.objects.none()
    serializer_class = BacktestSerializer

    def get_queryset(self) -> QuerySet[Backtest]:
        filters = validate_input(BacktestFilterSerializer, self.request.query_params)
        return list_backtests(get_request_user(self.request), **filters)

    @extend_schema(request=BacktestStartSerializer, responses={201: BacktestDetailSerializer})
    def post(self, request: Request) -> Response:
        """Queue a backtest of the strategy as it is now. Progress arrives as `backtest_progress` messages."""
        parameters = validate_input(BacktestStartSerializer, request.data)
        backtest = start_backtest(user=get_request_user(request), **parameters)
        return Response(BacktestDetailSerializer(backtest).data, status=status.HTTP_201_CREATED)


class BacktestOptionsView(APIView):
    @extend_schema(responses=BacktestOptionsSerializer)
    def get(self, request: Request, strategy_id: UUID) -> Response:
        """The limits and defaults of a new backtest."""
        return Response(BacktestOptionsSerializer(get_backtest_options(get_request_user(request), strategy_id)).data)


class BacktestDetailView(APIView):
    @extend_schema(responses=BacktestDetailSerializer)
    def get(self, request: Request, backtest_id: UUID) -> Response:
        return Response(BacktestDetailSerializer(get_backtest(get_request_user(request), backtest_id)).data)


class BacktestRetryView(APIView):
    @extend_schema(request=None, responses={201: BacktestDetailSerializer})
    def post(self, request: Request, backtest_id: UUID) -> Response:
        """Queue a new backtest with the strategy copy and the settings of a failed one."""
        backtest = retry_backtest(get_request_user(request), backtest_id)
        return Response(BacktestDetailSerializer(backtest).data, status=status.HTTP_201_CREATED)


class InstrumentReportView(APIView):
    @extend_schema(responses=InstrumentReportSerializer)
    def get(self, request: Request, row_id: UUID) -> Response:
        """One instrument's result, with curves that are downsampled but keep their extremes."""
        row = get_tested_row(get_request_user(request), row_id)
        return Response(InstrumentReportSerializer(load_instrument_report(row)).data)


class TradeListView(APIView):
    @extend_schema(
        operation_id="backtest_rows_trades_list",
        parameters=[TradeCursorSerializer],
        responses=BacktestTradePageSerializer,
    )
    def get(self, request: Request, row_id: UUID) -> Response:
        """One instrument's trades, oldest first."""
        row = get_tested_row(get_request_user(request), row_id)
        start_index = int(validate_input(TradeCursorSerializer, request.query_params)["cursor"])
        return Response(BacktestTradePageSerializer(load_trade_page(row, start_index)).data)


class TradeReportView(APIView):
    @extend_schema(responses=TradeReportSerializer)
    def get(self, request: Request, row_id: UUID, number: int) -> Response:
        row = get_tested_row(get_request_user(request), row_id)
        return Response(TradeReportSerializer(load_trade_report(row, number)).data)
