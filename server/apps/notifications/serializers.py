from datetime import UTC

from django.conf import settings
from rest_framework import serializers

from apps.notifications.models import AlertSettings, Notification


class NotificationSerializer(serializers.ModelSerializer):
    is_read = serializers.BooleanField(read_only=True)

    class Meta:
        model = Notification
        fields = ["id", "created_at", "kind", "title", "body", "link", "is_paper", "is_read"]
        read_only_fields = fields


class InboxSummarySerializer(serializers.Serializer):
    unread_count = serializers.IntegerField()


class MarkAllReadSerializer(serializers.Serializer):
    # In a zone east of UTC, DRF overflows on a time without an offset in year 1.
    until = serializers.DateTimeField(
        default_timezone=UTC, help_text="`created_at` of the newest notification that the user has seen."
    )


class AlertSettingsSerializer(serializers.Serializer):
    is_email_fallback_enabled = serializers.BooleanField()
    email = serializers.EmailField(source="user.email", read_only=True, allow_null=True)
    email_fallback_delay_seconds = serializers.SerializerMethodField()

    def get_email_fallback_delay_seconds(self, alert_settings: AlertSettings) -> int:
        return settings.EMAIL_FALLBACK_DELAY.seconds
