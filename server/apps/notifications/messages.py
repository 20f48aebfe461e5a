from rest_framework import serializers

from apps.common.websocket import ClientMessage, MessageTypeField, ServerMessage
from apps.notifications.models import DEVICE_TOKEN_MAX_LENGTH
from apps.notifications.serializers import NotificationSerializer

MESSAGE_BATCH_SIZE = 100


class NotificationsMessage(ServerMessage):
    """Notifications to show, oldest first. One that is not acknowledged is sent again."""

    type = MessageTypeField("notifications")
    notifications = NotificationSerializer(many=True)


class AcknowledgeNotificationsMessage(ClientMessage):
    """The device has shown these notifications, so they need no email."""

    type = MessageTypeField("acknowledge_notifications")
    device_token = serializers.CharField(max_length=DEVICE_TOKEN_MAX_LENGTH)
    notification_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MESSAGE_BATCH_SIZE)
