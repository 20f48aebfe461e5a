from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.conditions.serializers import ConditionGroupSerializer, GroupDescriptionSerializer
from apps.scanners.models import ScanRun, SkipReason
from engine.conditions import describe_operand, list_operands, parse_group


class ScanMatchSerializer(serializers.Serializer):
    """An instrument that met the conditions, with its prices at the time of the run."""

    symbol = serializers.CharField()
    name = serializers.CharField(help_text="For a dynamic contract, the name of the contract that it resolved to.")
    price_decimals = serializers.IntegerField()
    last_price = serializers.FloatField()
    day_change_pct = serializers.FloatField(allow_null=True)
    candle_timestamp = serializers.IntegerField()
    closes = serializers.ListField(child=serializers.FloatField())
    values = serializers.ListField(
        child=serializers.FloatField(allow_null=True), help_text="One for each of the run's `operands`."
    )
    is_new = serializers.BooleanField()

    def to_representation(self, instance: Any) -> Any:
        """Matches are stored in this format."""
        return instance


class ScanOperandSerializer(serializers.Serializer):
    name = serializers.CharField()
    is_pattern = serializers.BooleanField(help_text="A pattern's value is above 0 where it is formed.")


class SkippedGroupSerializer(serializers.Serializer):
    reason = serializers.ChoiceField(SkipReason.choices)
    message = serializers.CharField()
    symbols = serializers.ListField(child=serializers.CharField())


class ScanRunSummarySerializer(serializers.ModelSerializer):
    ran_at = serializers.DateTimeField(source="created_at", read_only=True)

    class Meta:
        model = ScanRun
        fields = read_only_fields = [
            "id",
            "ran_at",
            "scheduled_at",
            "universe_name",
            "timeframe",
            "candle_timestamp",
            "is_delayed",
            "scanned_count",
            "skipped_count",
            "match_count",
            "new_match_count",
        ]


class ScanRunSerializer(ScanRunSummarySerializer):
    scanner_id = serializers.UUIDField(read_only=True)
    conditions = ConditionGroupSerializer(read_only=True)
    description = GroupDescriptionSerializer(source="conditions", read_only=True)
    operands = serializers.SerializerMethodField()
    matches = ScanMatchSerializer(many=True, read_only=True)
    skipped = serializers.SerializerMethodField()

    class Meta:
        model = ScanRun
        fields = read_only_fields = [
            *ScanRunSummarySerializer.Meta.fields,
            "scanner_id",
            "conditions",
            "description",
            "operands",
            "matches",
            "skipped",
        ]

    @extend_schema_field(ScanOperandSerializer(many=True))
    def get_operands(self, run: ScanRun) -> list[dict[str, object]]:
        return [
            {"name": describe_operand(operand), "is_pattern": operand.indicator.is_pattern}
            for operand in list_operands(parse_group(run.conditions))
        ]

    @extend_schema_field(SkippedGroupSerializer(many=True))
    def get_skipped(self, run: ScanRun) -> list[dict[str, object]]:
        return [
            {"reason": reason.value, "message": reason.label, "symbols": run.skipped_symbols[reason]}
            for reason in SkipReason
            if reason in run.skipped_symbols
        ]
