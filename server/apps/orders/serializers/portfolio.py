from rest_framework import serializers

from apps.common.choices import get_enum_choices
from apps.market.serializers import InstrumentSerializer
from engine.markets import Broker, HoldingMode


class ValuationSerializer(serializers.Serializer):
    quantity = serializers.IntegerField(help_text="Shares or lots. Negative when short, and 0 when closed today.")
    average_price = serializers.FloatField()
    last_price = serializers.FloatField()
    pnl = serializers.FloatField(help_text="At `last_price`. It changes by `quantity * multiplier` per rupee.")


class PositionSerializer(ValuationSerializer):
    symbol = serializers.CharField()
    exchange = serializers.CharField()
    instrument = InstrumentSerializer(allow_null=True)
    product = serializers.ChoiceField(get_enum_choices(HoldingMode), allow_null=True)
    multiplier = serializers.FloatField()
    exit_quantity = serializers.IntegerField(help_text="0 if it cannot be exited through Niyam.")


class BrokerPortfolioSerializer(serializers.Serializer):
    broker = serializers.ChoiceField(get_enum_choices(Broker))
    positions = PositionSerializer(many=True)
    holdings = PositionSerializer(many=True)
    error_message = serializers.CharField(allow_null=True, help_text="Set if the broker could not be read.")
    is_link_expired = serializers.BooleanField()


class PaperPositionSerializer(ValuationSerializer):
    id = serializers.UUIDField()
    symbol = serializers.CharField(source="instrument.symbol")
    instrument = InstrumentSerializer()
    product = serializers.ChoiceField(get_enum_choices(HoldingMode))
    multiplier = serializers.FloatField(source="instrument.contract_multiplier")
    charges = serializers.FloatField(help_text="Of both sides. `pnl` is net of them.")
    opened_at = serializers.DateTimeField()


class PaperPortfolioSerializer(serializers.Serializer):
    positions = PaperPositionSerializer(many=True)
    realised_pnl_today = serializers.FloatField()
    realised_pnl_total = serializers.FloatField()


class PaperExitSerializer(serializers.Serializer):
    exit_price = serializers.FloatField()
    charges = serializers.FloatField()
    pnl = serializers.FloatField(source="realised_pnl")
