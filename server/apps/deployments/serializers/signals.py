from rest_framework import serializers

from apps.common.choices import get_enum_choices
from apps.conditions.serializers import ConditionResultSerializer, OperandSerializer
from apps.deployments.choices import SignalStatus
from apps.deployments.models import Signal
from apps.deployments.serializers.positions import DeploymentPositionSerializer
from apps.market.serializers import InstrumentSerializer
from apps.orders.serializers.orders import OrderSerializer
from engine.markets import HoldingMode
from engine.timeframes import Timeframe


class SignalSerializer(serializers.ModelSerializer):
    deployment_id = serializers.UUIDField(read_only=True)
    bot_id = serializers.IntegerField(read_only=True)
    strategy_name = serializers.CharField(source="deployment.snapshot.name")
    timeframe = serializers.ChoiceField(get_enum_choices(Timeframe), source="deployment.snapshot.timeframe")
    product = serializers.ChoiceField(get_enum_choices(HoldingMode), source="deployment.snapshot.holding_mode")
    is_paper = serializers.BooleanField(source="deployment.is_paper")
    symbol = serializers.CharField(source="instrument.symbol")
    instrument = InstrumentSerializer(read_only=True)
    reason_label = serializers.CharField(source="get_reason_display")
    status = serializers.ChoiceField(SignalStatus.choices)

    class Meta:
        model = Signal
        fields = read_only_fields = [
            "id",
            "deployment_id",
            "bot_id",
            "strategy_name",
            "timeframe",
            "product",
            "is_paper",
            "symbol",
            "instrument",
            "kind",
            "reason",
            "reason_label",
            "side",
            "price",
            "quantity",
            "candle_timestamp",
            "triggered_at",
            "expires_at",
            "status",
            "acted",
        ]


class SignalDetailSerializer(serializers.Serializer):
    signal = SignalSerializer()
    conditions = ConditionResultSerializer(many=True, source="signal.conditions")
    order = OrderSerializer(allow_null=True, source="signal.order", help_text="The latest order, or the paper fill.")
    position = DeploymentPositionSerializer(allow_null=True)
    stop_price = serializers.FloatField(help_text="The position's, or the one that a fill at the signal price gives.")
    target_price = serializers.FloatField()
    operands = OperandSerializer(many=True, help_text="The strategy's indicators, for the chart.")
