from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.notifications.models import AlertSettings, Notification


def select_notifications(user: User) -> QuerySet[Notification]:
    return user.notifications.all()


def get_inbox_summary(user: User) -> dict[str, int]:
    return {"unread_count": user.notifications.filter(read_at=None).count()}


def get_missed_notifications(user_id: UUID) -> list[Notification]:
    """Return, oldest first, those of the user's newest notifications that were neither acknowledged nor read.

    The limit applies before that filter, so that successive connections do not page through a backlog.
    """
    newest_notifications = Notification.objects.filter(
        user_id=user_id, created_at__gt=timezone.now() - settings.NOTIFICATION_DELIVERY_TIMEOUT
    ).order_by("-created_at")[: settings.MAX_MISSED_NOTIFICATION_COUNT]
    return [
        notification
        for notification in reversed(newest_notifications)
        if notification.acknowledged_at is None and not notification.is_read
    ]


def get_alert_settings(user: User) -> AlertSettings:
    return AlertSettings.objects.filter(user=user).first() or AlertSettings(user=user)
