from rest_framework import serializers

from apps.accounts.models import Plan


class PlanSerializer(serializers.Serializer):
    state = serializers.ChoiceField(choices=Plan.choices)
    trial_ends_at = serializers.DateTimeField()
    ends_at = serializers.DateTimeField(
        allow_null=True, help_text="Null if the plan has no end, or an operator ended it."
    )
    remaining_day_count = serializers.IntegerField(allow_null=True, help_text="Days until `ends_at`, rounded up.")
