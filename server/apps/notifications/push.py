from collections import defaultdict
from collections.abc import Sequence
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from apps.common.websocket import send_user_messages
from apps.notifications.messages import MESSAGE_BATCH_SIZE, NotificationsMessage
from apps.notifications.models import Notification


class PushService(Protocol):
    def send_notifications(self, notifications: Sequence[Notification]) -> None:
        """Send each notification to its user's devices after the current transaction commits, best effort."""


class WebSocketPushService:
    def send_notifications(self, notifications: Sequence[Notification]) -> None:
        notifications_by_user_id: defaultdict[UUID, list[Notification]] = defaultdict(list)
        for notification in notifications:
            notifications_by_user_id[notification.user_id].append(notification)
        send_user_messages(
            (user_id, NotificationsMessage({"notifications": user_notifications[index : index + MESSAGE_BATCH_SIZE]}))
            for user_id, user_notifications in notifications_by_user_id.items()
            for index in range(0, len(user_notifications), MESSAGE_BATCH_SIZE)
        )


def get_push_service() -> PushService:
    return import_string(settings.PUSH_SERVICE)()
