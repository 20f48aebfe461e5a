from rest_framework import serializers

from apps.backtests.models import BacktestStatus
from apps.common.websocket import MessageTypeField, ServerMessage


class BacktestProgressMessage(ServerMessage):
    type = MessageTypeField("backtest_progress")
    backtest_id = serializers.UUIDField()
    status = serializers.ChoiceField(BacktestStatus.choices)
    symbol = serializers.CharField(allow_null=True, help_text="The instrument that has just finished, if any.")
