from decimal import Decimal
from typing import Any

from rest_framework import serializers

from apps.common.choices import get_enum_choices
from apps.market.serializers import SymbolField
from apps.orders.drafts import OrderDraft
from apps.orders.models import OrderSource
from apps.orders.selectors import OrderGroup
from engine.markets import Broker, HoldingMode, Segment, Side
from engine.sizing import SizingMode, SizingRules, create_sizing_rules
from integrations.broker_types import OrderType

MAX_QUANTITY = 10_000_000
MAX_CAPITAL = Decimal(10_000_000_000)


class OrderTermsSerializer(serializers.Serializer):
    broker = serializers.ChoiceField(get_enum_choices(Broker))
    symbol = SymbolField(source="instrument")
    side = serializers.ChoiceField(get_enum_choices(Side))
    product = serializers.ChoiceField(get_enum_choices(HoldingMode))
    quantity = serializers.IntegerField(min_value=1, max_value=MAX_QUANTITY, help_text="Shares, or lots of a future.")
    limit_price = serializers.DecimalField(
        max_digits=12, decimal_places=4, min_value=Decimal("0.0001"), required=False, allow_null=True
    )
    is_exit = serializers.BooleanField(default=False, help_text="An exit is reduced to the position at the broker.")


class OrderDraftSerializer(OrderTermsSerializer):
    """Its `validated_data` is an `OrderDraft`."""

    idempotency_key = serializers.RegexField(r"^[A-Za-z0-9_-]+$", min_length=8, max_length=64)
    order_type = serializers.ChoiceField([OrderType.MARKET.value, OrderType.LIMIT.value])
    # The type is ignored because DRF's metaclass moves this declaration away from `Field.source`.
    source = serializers.ChoiceField(  # type: ignore[assignment]
        [OrderSource.MANUAL.value, OrderSource.SCAN.value], default=OrderSource.MANUAL.value
    )
    has_currency_exposure = serializers.BooleanField(default=False)

    def validate(self, attrs: dict[str, Any]) -> OrderDraft:
        draft = OrderDraft(**attrs)
        if draft.order_type == OrderType.LIMIT and draft.limit_price is None:
            raise serializers.ValidationError({"limit_price": "Enter a limit price."})
        if draft.order_type == OrderType.MARKET and draft.limit_price is not None:
            raise serializers.ValidationError({"limit_price": "A market order has no limit price."})
        return draft


class OrderSizingSerializer(serializers.Serializer):
    mode = serializers.ChoiceField([SizingMode.CAPITAL_PCT.value, SizingMode.RISK_PCT.value])
    capital = serializers.DecimalField(None, None, min_value=Decimal(1), max_value=MAX_CAPITAL)
    sizing_value = serializers.DecimalField(None, None, min_value=Decimal("0.01"), max_value=Decimal(100))
    stop_loss_pct = serializers.DecimalField(None, None, min_value=Decimal("0.1"), max_value=Decimal(50))

    def validate(self, attrs: dict[str, Any]) -> SizingRules:
        mode = SizingMode(attrs.pop("mode"))
        return create_sizing_rules(mode=mode, quantity=0, **{name: float(value) for name, value in attrs.items()})


class OrderPreviewInputSerializer(OrderTermsSerializer):
    quantity = serializers.IntegerField(min_value=1, max_value=MAX_QUANTITY, required=False)
    sizing = OrderSizingSerializer(required=False)


class OrderBookQuerySerializer(serializers.Serializer):
    group = serializers.ChoiceField(get_enum_choices(OrderGroup), default=OrderGroup.ALL.value)


class FundsQuerySerializer(serializers.Serializer):
    broker = serializers.ChoiceField(get_enum_choices(Broker))
    segment = serializers.ChoiceField(get_enum_choices(Segment))
