from datetime import datetime
from typing import Any

from rest_framework import serializers

from apps.orders.serializers.orders import OrderChargesSerializer
from engine.backtest.metrics import MIN_RELIABLE_TRADE_COUNT
from engine.ist import to_datetime
from engine.levels import ExitReason

# Removes binary rounding noise without changing any price or amount.
MAX_DECIMALS = 8


class RoundedFloatField(serializers.FloatField):
    def to_representation(self, value: float) -> Any:
        return round(float(value), MAX_DECIMALS)


class TimestampField(serializers.DateTimeField):
    """Renders Unix seconds as an ISO 8601 time in IST."""

    def get_attribute(self, instance: Any) -> datetime:
        return to_datetime(instance[self.source])


class ExitReasonField(serializers.ChoiceField):
    def __init__(self) -> None:
        super().__init__(choices=[reason.key for reason in ExitReason])

    def to_representation(self, value: Any) -> str:
        return ExitReason(value).key


class TradeMetricsSerializer(serializers.Serializer):
    pnl = RoundedFloatField(help_text="Net of charges and slippage.")
    gross_pnl = RoundedFloatField()
    charges = RoundedFloatField()
    slippage = RoundedFloatField()
    trade_count = serializers.IntegerField()
    win_rate_pct = RoundedFloatField(allow_null=True)
    max_gain = RoundedFloatField(allow_null=True)
    max_loss = RoundedFloatField(allow_null=True)
    average_win = RoundedFloatField(allow_null=True)
    average_loss = RoundedFloatField(allow_null=True)
    profit_factor = RoundedFloatField(allow_null=True)
    longest_winning_streak = serializers.IntegerField()
    longest_losing_streak = serializers.IntegerField()
    has_too_few_trades = serializers.SerializerMethodField()

    def get_has_too_few_trades(self, metrics: dict[str, Any]) -> bool:
        return metrics["trade_count"] < MIN_RELIABLE_TRADE_COUNT


class BacktestSummarySerializer(TradeMetricsSerializer):
    capital = RoundedFloatField(help_text="Each tested instrument has the strategy's full capital.")
    return_pct = serializers.SerializerMethodField()
    max_drawdown_pct = RoundedFloatField(help_text="Over several instruments, that of the worst one.")
    buy_and_hold_pnl = RoundedFloatField()
    skipped_entry_count = serializers.IntegerField(help_text="Entries whose quantity was 0.")
    max_leverage = RoundedFloatField(help_text="The largest position's value, as a multiple of the strategy's capital.")
    warm_up_day_count = serializers.IntegerField(
        help_text="Days from the first candle until the entry indicators had values; the most of any instrument."
    )
    first_candle_time = TimestampField(source="start_timestamp")
    last_candle_time = TimestampField(source="end_timestamp")

    def get_return_pct(self, summary: dict[str, Any]) -> float:
        return round(100 * summary["pnl"] / summary["capital"], MAX_DECIMALS)


class ExitReasonTotalSerializer(serializers.Serializer):
    exit_reason = ExitReasonField()
    trade_count = serializers.IntegerField()
    pnl = RoundedFloatField()


class BacktestPeriodSerializer(serializers.Serializer):
    start_time = TimestampField(source="start_timestamp")
    end_time = TimestampField(source="end_timestamp")
    metrics = TradeMetricsSerializer()


class BacktestBreakdownSerializer(serializers.Serializer):
    charges = OrderChargesSerializer()
    exit_reasons = ExitReasonTotalSerializer(many=True)
    periods = BacktestPeriodSerializer(many=True, help_text="The first 70% and the last 30% of the covered time.")


class CurvePointSerializer(serializers.Serializer):
    timestamp = serializers.IntegerField(help_text="Unix seconds.")
    value = RoundedFloatField()


class PnlPointSerializer(CurvePointSerializer):
    drawdown_pct = RoundedFloatField(help_text="The fall of the combined equity from its previous peak.")


class BacktestTradeSerializer(serializers.Serializer):
    number = serializers.IntegerField(help_text="Counts an instrument's trades from 1.")
    entry_time = TimestampField(source="entry_timestamp")
    exit_time = TimestampField(source="exit_timestamp")
    entry_price = RoundedFloatField()
    exit_price = RoundedFloatField()
    stop_price = RoundedFloatField(help_text="The stop at the exit, after any trailing.")
    target_price = RoundedFloatField()
    quantity = serializers.IntegerField()
    exit_reason = ExitReasonField()
    gross_pnl = RoundedFloatField()
    charges = RoundedFloatField()
    slippage = RoundedFloatField()
    pnl = RoundedFloatField()
