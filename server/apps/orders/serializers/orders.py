from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.common.choices import get_enum_choices
from apps.market.serializers import InstrumentSerializer, QuoteSerializer
from apps.orders.models import Order
from engine.markets import Broker


class OrderSerializer(serializers.ModelSerializer):
    symbol = serializers.CharField(source="instrument.symbol", read_only=True)
    instrument = InstrumentSerializer(read_only=True)
    broker = serializers.SerializerMethodField()

    class Meta:
        model = Order
        fields = [
            "id",
            "created_at",
            "source",
            "is_paper",
            "is_exit",
            "broker",
            "broker_order_id",
            "symbol",
            "instrument",
            "side",
            "product",
            "order_type",
            "requested_quantity",
            "quantity",
            "limit_price",
            "trigger_price",
            "status",
            "status_message",
            "is_outcome_unknown",
            "is_cancellable",
            "filled_quantity",
            "average_price",
        ]
        read_only_fields = fields

    @extend_schema_field(serializers.ChoiceField(get_enum_choices(Broker), allow_null=True))
    def get_broker(self, order: Order) -> str | None:
        return order.broker or None


class OrderTotalsSerializer(serializers.Serializer):
    order_count = serializers.IntegerField()
    traded_value = serializers.FloatField()


class OrderBookSummarySerializer(serializers.Serializer):
    working_count = serializers.IntegerField()
    live = OrderTotalsSerializer()
    paper = OrderTotalsSerializer()


class OrderChargesSerializer(serializers.Serializer):
    brokerage = serializers.FloatField()
    transaction_tax = serializers.FloatField()
    exchange_fee = serializers.FloatField()
    sebi_fee = serializers.FloatField()
    stamp_duty = serializers.FloatField()
    gst = serializers.FloatField()
    depository_fee = serializers.FloatField()
    total = serializers.FloatField()


class OrderPreviewSerializer(serializers.Serializer):
    instrument = InstrumentSerializer(help_text="The current contract, if the requested symbol is dynamic.")
    quote = QuoteSerializer(allow_null=True)
    order_value = serializers.FloatField(allow_null=True)
    charges = OrderChargesSerializer(allow_null=True)
    suggested_quantity = serializers.IntegerField(allow_null=True)
    refusal_message = serializers.CharField(allow_null=True, help_text="Why no order can be placed now.")
    needs_currency_declaration = serializers.BooleanField()
    cancels_stop_loss = serializers.BooleanField()


class FundsSerializer(serializers.Serializer):
    available = serializers.FloatField()
    used = serializers.FloatField()
