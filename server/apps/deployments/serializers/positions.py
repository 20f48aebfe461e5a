from rest_framework import serializers

from apps.common.choices import get_enum_choices
from apps.deployments.choices import SignalReason
from apps.market.serializers import InstrumentSerializer
from apps.orders.serializers.orders import OrderSerializer
from apps.orders.serializers.requests import OrderDraftSerializer
from engine.markets import Broker, HoldingMode, Side


class PositionSummarySerializer(serializers.Serializer):
    """What a deployment needs of a position: enough to name it and to follow its P&L."""

    id = serializers.UUIDField(source="position.id")
    instrument = InstrumentSerializer(source="position.instrument")
    side = serializers.ChoiceField(get_enum_choices(Side), source="position.side")
    broker = serializers.ChoiceField(get_enum_choices(Broker), allow_null=True, help_text="Null on paper.")
    product = serializers.ChoiceField(get_enum_choices(HoldingMode), source="position.entry_order.product")
    open_quantity = serializers.IntegerField(source="position.open_quantity")
    stop_order = OrderSerializer(allow_null=True, help_text="The working stop-loss order at the broker.")
    closed_at = serializers.DateTimeField(source="position.closed_at", allow_null=True)
    last_price = serializers.FloatField()
    pnl = serializers.FloatField(help_text="Net of charges, as if the open quantity closed at `last_price`.")


class DeploymentPositionSerializer(PositionSummarySerializer):
    """What one entry signal bought or sold."""

    deployment_id = serializers.UUIDField(source="position.deployment_id")
    bot_id = serializers.IntegerField(source="position.bot_id")
    is_paper = serializers.BooleanField(source="position.is_paper")
    paper_position_id = serializers.UUIDField(source="position.paper_position_id", allow_null=True)
    quantity = serializers.IntegerField(source="position.quantity")
    entry_price = serializers.FloatField(source="position.entry_price")
    opened_at = serializers.DateTimeField(source="position.created_at")

    stop_price = serializers.FloatField(source="position.stop_price")
    target_price = serializers.FloatField(source="position.target_price")
    has_stop_trailed = serializers.BooleanField(source="position.has_stop_trailed")
    deadline_timestamp = serializers.IntegerField(
        source="position.deadline_timestamp", allow_null=True, help_text="The square-off, roll or expiry time."
    )
    deadline_reason = serializers.ChoiceField(["", *SignalReason.values], source="position.deadline_reason")
    is_monitored = serializers.BooleanField(help_text="False once it is closed or its deployment is stopped.")

    exit_price = serializers.FloatField(source="position.exit_price", allow_null=True)
    exit_reason = serializers.ChoiceField(
        ["", *SignalReason.values], source="position.exit_reason", help_text="Blank if no alert closed it."
    )
    charges = serializers.FloatField(source="position.charges", help_text="Estimated, for the exited quantity.")


class StopLossInputSerializer(serializers.Serializer):
    idempotency_key = OrderDraftSerializer().fields["idempotency_key"]
