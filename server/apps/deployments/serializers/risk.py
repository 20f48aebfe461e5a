from rest_framework import serializers

from apps.strategies.serializers.fields import CountField, build_number_messages

MAX_AMOUNT = 10_000_000_000


class AmountField(serializers.FloatField):
    def __init__(self, name: str) -> None:
        messages = build_number_messages(f"{name} must be from ₹1 to ₹1,000 crore.")
        super().__init__(min_value=1, max_value=MAX_AMOUNT, allow_null=True, error_messages=messages)


class RiskLimitsSerializer(serializers.Serializer):
    """Null means no limit."""

    is_paused = serializers.BooleanField(help_text="Pause all.")
    max_open_positions = CountField("Maximum open positions", 1000, allow_null=True)
    max_order_value = AmountField("The maximum order value")
    daily_loss_limit = AmountField("The daily loss limit")


class RiskStatusSerializer(serializers.Serializer):
    limits = RiskLimitsSerializer()
    open_position_count = serializers.IntegerField(help_text="Includes working entry orders.")
    daily_pnl = serializers.FloatField(help_text="Positions closed today, plus the open positions' total if a loss.")
    block_message = serializers.CharField(allow_null=True, help_text="The limit that blocks every entry now.")


class RiskOverviewSerializer(serializers.Serializer):
    live = RiskStatusSerializer()
    paper = RiskStatusSerializer()
