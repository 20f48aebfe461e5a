from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.common.choices import get_enum_choices
from apps.conditions.serializers import ConditionGroupSerializer, GroupDescriptionSerializer, validate_group_field
from apps.scanners.models import LIVE_INTERVAL_MINUTES, Scanner, ScannerState
from apps.scanners.serializers.universes import NameField, UniverseSerializer
from apps.scanners.universes import get_universe_name
from apps.strategies.validation import validate_nested_groups
from engine.conditions import list_conditions
from engine.timeframes import Timeframe


class SaveScannerSerializer(serializers.Serializer):
    name = NameField("scanner")
    universe = UniverseSerializer()
    conditions = ConditionGroupSerializer()
    timeframe = serializers.ChoiceField(get_enum_choices(Timeframe))

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        group = validate_group_field("conditions", attrs["conditions"], attrs["timeframe"])
        if not list_conditions(group):
            raise serializers.ValidationError({"conditions": "Add at least one condition."})
        validate_nested_groups("conditions", group)
        return attrs


class ScannerFilterSerializer(serializers.Serializer):
    state = serializers.ChoiceField(ScannerState.choices, required=False)


class LastScanRunSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    ran_at = serializers.DateTimeField()
    match_count = serializers.IntegerField()
    new_match_count = serializers.IntegerField()


class ScannerSerializer(serializers.ModelSerializer):
    universe = serializers.SerializerMethodField()
    universe_name = serializers.SerializerMethodField()
    conditions = ConditionGroupSerializer(read_only=True)
    description = GroupDescriptionSerializer(source="conditions", read_only=True)
    live_interval_min = serializers.ChoiceField(LIVE_INTERVAL_MINUTES, read_only=True, allow_null=True)
    last_run = LastScanRunSerializer(read_only=True, allow_null=True)

    class Meta:
        model = Scanner
        fields = read_only_fields = [
            "id",
            "name",
            "universe",
            "universe_name",
            "conditions",
            "description",
            "timeframe",
            "state",
            "live_interval_min",
            "notifies_only_new",
            "next_run_at",
            "last_run",
        ]

    @extend_schema_field(UniverseSerializer)
    def get_universe(self, scanner: Scanner) -> dict[str, str]:
        return {"kind": scanner.universe_kind, "value": scanner.universe_value}

    def get_universe_name(self, scanner: Scanner) -> str:
        return get_universe_name(scanner)


class ScannerTemplateSerializer(serializers.Serializer):
    """A ready-made scan."""

    id = serializers.SlugField()
    category = serializers.CharField()
    name = serializers.CharField()
    summary = serializers.CharField()
    conditions = ConditionGroupSerializer()
    timeframe = serializers.ChoiceField(get_enum_choices(Timeframe))


class GoLiveSerializer(serializers.Serializer):
    live_interval_min = serializers.ChoiceField(
        LIVE_INTERVAL_MINUTES, error_messages={"invalid_choice": "Choose 5, 15, 30 or 60 minutes."}
    )
    notifies_only_new = serializers.BooleanField(default=False)


class IntervalForecastSerializer(serializers.Serializer):
    live_interval_min = serializers.ChoiceField(LIVE_INTERVAL_MINUTES)
    first_run_at = serializers.DateTimeField()
    session_run_count = serializers.IntegerField()
    quota_ends_at = serializers.DateTimeField(
        allow_null=True, help_text="The first live run that the quota would refuse within two sessions."
    )


class LiveForecastSerializer(serializers.Serializer):
    daily_limit = serializers.IntegerField(allow_null=True)
    used_count = serializers.IntegerField()
    other_live_count = serializers.IntegerField(help_text="The user's other live scanners, which share the quota.")
    intervals = IntervalForecastSerializer(many=True)
