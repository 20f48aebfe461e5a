from rest_framework import serializers

from apps.backtests.models import BacktestStatus, FailureReason, RowStatus
from apps.backtests.serializers.reports import (
    BacktestBreakdownSerializer,
    BacktestSummarySerializer,
    BacktestTradeSerializer,
    CurvePointSerializer,
    PnlPointSerializer,
)
from apps.common.choices import get_enum_choices
from apps.conditions.serializers import OperandSerializer
from apps.orders.serializers.orders import OrderChargesSerializer
from apps.strategies.serializers.fields import build_number_messages
from apps.strategies.serializers.strategies import DescribedDefinitionSerializer
from engine.backtest.trades import DEFAULT_SLIPPAGE_PCT
from engine.markets import Broker, Segment, Side
from engine.timeframes import Timeframe

MAX_SLIPPAGE_PCT = 5


class BacktestStartSerializer(serializers.Serializer):
    strategy_id = serializers.UUIDField()
    start_date = serializers.DateField()
    end_date = serializers.DateField(help_text="Inclusive.")
    slippage_pct = serializers.FloatField(
        min_value=0,
        max_value=MAX_SLIPPAGE_PCT,
        default=DEFAULT_SLIPPAGE_PCT,
        error_messages=build_number_messages(f"Slippage must be from 0% to {MAX_SLIPPAGE_PCT}%."),
    )


class BacktestFilterSerializer(serializers.Serializer):
    strategy_id = serializers.UUIDField(required=False)


class TradeCursorSerializer(serializers.Serializer):
    cursor = serializers.RegexField(r"^[0-9]{1,9}$", default="0")


class BacktestOptionsSerializer(serializers.Serializer):
    strategy_name = serializers.CharField()
    timeframe = serializers.ChoiceField(get_enum_choices(Timeframe))
    instrument_count = serializers.IntegerField()
    max_range_years = serializers.IntegerField()
    first_candle_date = serializers.DateField(allow_null=True)
    last_candle_date = serializers.DateField(allow_null=True)
    default_slippage_pct = serializers.FloatField()
    broker = serializers.ChoiceField(get_enum_choices(Broker))
    remaining_count = serializers.IntegerField(allow_null=True, help_text="Today's quota; null if there is no limit.")


class BacktestSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    strategy_id = serializers.UUIDField()
    strategy_name = serializers.CharField(source="snapshot.name")
    timeframe = serializers.ChoiceField(get_enum_choices(Timeframe), source="snapshot.timeframe")
    side = serializers.ChoiceField(get_enum_choices(Side), source="snapshot.side")
    start_date = serializers.DateField()
    end_date = serializers.DateField()
    slippage_pct = serializers.FloatField()
    broker = serializers.ChoiceField(get_enum_choices(Broker))
    status = serializers.ChoiceField(BacktestStatus.choices)
    failure_reason = serializers.ChoiceField(["", *FailureReason.values])
    failure_message = serializers.CharField(source="get_failure_reason_display", allow_blank=True)
    created_at = serializers.DateTimeField()
    started_at = serializers.DateTimeField(allow_null=True)
    finished_at = serializers.DateTimeField(allow_null=True)
    summary = BacktestSummarySerializer(allow_null=True)


class BacktestRowSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    symbol = serializers.CharField()
    status = serializers.ChoiceField(RowStatus.choices)
    skip_message = serializers.CharField(source="get_skip_reason_display", allow_blank=True)
    summary = BacktestSummarySerializer(allow_null=True)


class BacktestDetailSerializer(BacktestSerializer):
    snapshot = DescribedDefinitionSerializer(help_text="The strategy as it was tested.")
    breakdown = BacktestBreakdownSerializer(allow_null=True)
    pnl_curve = PnlPointSerializer(many=True)
    results = BacktestRowSerializer(many=True, source="rows")


class InstrumentReportSerializer(serializers.Serializer):
    backtest = BacktestSerializer(source="row.backtest")
    symbol = serializers.CharField(source="row.symbol")
    segment = serializers.ChoiceField(get_enum_choices(Segment), source="row.segment")
    summary = BacktestSummarySerializer(source="row.summary")
    breakdown = BacktestBreakdownSerializer(source="row.breakdown")
    equity = CurvePointSerializer(many=True)
    drawdown = CurvePointSerializer(many=True, help_text="The change from the previous peak, in percent: 0 or less.")


class BacktestTradePageSerializer(serializers.Serializer):
    results = BacktestTradeSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class TradeReportSerializer(serializers.Serializer):
    backtest = BacktestSerializer(source="row.backtest")
    symbol = serializers.CharField(help_text="For a dynamic contract, the contract that was traded.")
    segment = serializers.ChoiceField(get_enum_choices(Segment), source="row.segment")
    trade = BacktestTradeSerializer()
    trade_count = serializers.IntegerField(source="row.summary.trade_count")
    charges = OrderChargesSerializer()
    operands = OperandSerializer(many=True, help_text="The strategy's indicators, for the chart.")
