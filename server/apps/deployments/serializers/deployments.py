from rest_framework import serializers

from apps.common.choices import get_enum_choices
from apps.conditions.serializers import ConditionResultSerializer, OperandSerializer
from apps.deployments.choices import BotStatus, DeploymentState, DeploymentType, SkipReason, Validity
from apps.deployments.serializers.positions import DeploymentPositionSerializer, PositionSummarySerializer
from apps.market.serializers import InstrumentSerializer
from apps.strategies.serializers.strategies import DescribedDefinitionSerializer
from engine.markets import Side
from engine.timeframes import Timeframe


class DeploySerializer(serializers.Serializer):
    strategy_id = serializers.UUIDField()
    type = serializers.ChoiceField(DeploymentType.choices, source="deployment_type")
    validity = serializers.ChoiceField(Validity.choices)


class DeploymentFilterSerializer(serializers.Serializer):
    strategy_id = serializers.UUIDField(required=False)
    state = serializers.ChoiceField(DeploymentState.choices, required=False)
    is_monitoring = serializers.BooleanField(allow_null=True, default=None)


class DeploymentSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="deployment.id")
    strategy_id = serializers.UUIDField(source="deployment.strategy_id", allow_null=True)
    strategy_name = serializers.CharField(source="deployment.snapshot.name")
    timeframe = serializers.ChoiceField(get_enum_choices(Timeframe), source="deployment.snapshot.timeframe")
    side = serializers.ChoiceField(get_enum_choices(Side), source="deployment.snapshot.side")
    symbols = serializers.ListField(child=serializers.CharField(), source="deployment.snapshot.instruments")
    type = serializers.ChoiceField(DeploymentType.choices, source="deployment.type")
    state = serializers.ChoiceField(DeploymentState.choices, source="deployment.state")
    validity = serializers.ChoiceField(Validity.choices, source="deployment.validity")
    deployed_at = serializers.DateTimeField(source="deployment.created_at")
    expires_at = serializers.DateTimeField(source="deployment.expires_at")
    stopped_at = serializers.DateTimeField(source="deployment.stopped_at", allow_null=True)
    trade_count = serializers.IntegerField(help_text="Closed positions.")
    realised_pnl = serializers.FloatField(help_text="Of the closed positions, net of charges.")
    pnl = serializers.FloatField(help_text="`realised_pnl` plus the `pnl` of each open position.")
    open_positions = PositionSummarySerializer(many=True, help_text="Empty once the deployment is stopped.")


class BotSerializer(serializers.Serializer):
    """One instrument of a deployment."""

    id = serializers.IntegerField(source="bot.id")
    symbol = serializers.CharField(source="bot.instrument.symbol")
    instrument = InstrumentSerializer(source="contract", help_text="The current contract, if `symbol` is dynamic.")
    status = serializers.ChoiceField(BotStatus.choices)
    status_message = serializers.CharField()
    signal_id = serializers.UUIDField(allow_null=True, help_text="The alert that is waiting or being executed.")
    position = DeploymentPositionSerializer(allow_null=True)
    skip_reason = serializers.ChoiceField(
        ["", *SkipReason.values], source="bot.skip_reason", help_text="Of the last entry skipped since the last alert."
    )
    skip_message = serializers.CharField(source="bot.get_skip_reason_display", allow_blank=True)
    skipped_candle_timestamp = serializers.IntegerField(source="bot.skipped_candle_timestamp", allow_null=True)


class DeploymentDetailSerializer(serializers.Serializer):
    deployment = DeploymentSerializer(source="report")
    snapshot = DescribedDefinitionSerializer(source="report.deployment.snapshot")
    is_strategy_changed = serializers.BooleanField(help_text="The strategy was edited after this deployment.")
    bots = BotSerializer(many=True)


class GroupResultSerializer(serializers.Serializer):
    sentence = serializers.CharField()
    is_met = serializers.BooleanField()
    conditions = ConditionResultSerializer(many=True)


class BotExplanationSerializer(serializers.Serializer):
    bot = BotSerializer(source="report")
    timeframe = serializers.ChoiceField(get_enum_choices(Timeframe))
    answer = serializers.CharField(help_text='One or two sentences that answer "Why no alert?".')
    candle_timestamp = serializers.IntegerField(allow_null=True, help_text="The start of the last checked candle.")
    entry = GroupResultSerializer(allow_null=True, help_text="Null if there is no candle.")
    exit = GroupResultSerializer(allow_null=True, help_text="Null if there is no candle or no exit condition.")
    operands = OperandSerializer(many=True, help_text="The strategy's indicators, for the chart.")


class DeploymentSummarySerializer(serializers.Serializer):
    active_count = serializers.IntegerField()
    max_active_count = serializers.IntegerField()
    monitoring_count = serializers.IntegerField(help_text="Deployments that can still raise an alert.")


class ValidityOptionSerializer(serializers.Serializer):
    validity = serializers.ChoiceField(Validity.choices)
    expires_at = serializers.DateTimeField()


class ResolvedContractSerializer(serializers.Serializer):
    symbol = serializers.CharField()
    contract = InstrumentSerializer(allow_null=True)


class DeploymentOptionsSerializer(DeploymentSummarySerializer):
    validities = ValidityOptionSerializer(many=True)
    dynamic_contracts = ResolvedContractSerializer(many=True)
