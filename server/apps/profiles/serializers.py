from rest_framework import serializers

from apps.accounts.models import DISPLAY_NAME_MAX_LENGTH


class DisplayNameSerializer(serializers.Serializer):
    display_name = serializers.CharField(
        max_length=DISPLAY_NAME_MAX_LENGTH, error_messages={"blank": "Enter your name."}
    )


class QuotaUsageSerializer(serializers.Serializer):
    used_count = serializers.IntegerField()
    limit = serializers.IntegerField(allow_null=True, help_text="Null if the plan has no limit.")


class UsageSerializer(serializers.Serializer):
    backtests = QuotaUsageSerializer()
    scans = QuotaUsageSerializer()
    deployments = QuotaUsageSerializer()
