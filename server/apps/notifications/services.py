from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from apps.accounts.models import User
from apps.notifications.models import AlertSettings, Notification, NotificationKind
from apps.notifications.push import get_push_service

LINK_PREFIX = "niyam://"


@dataclass(frozen=True, kw_only=True)
class NotificationDraft:
    user_id: UUID
    # Identifies the event among the user's notifications, such as `signal:<id>`.
    deduplication_key: str
    kind: NotificationKind
    title: str
    body: str
    # The path under `niyam://` that the notification opens, such as `alerts/<id>`.
    link_path: str
    is_paper: bool = False
    has_email_fallback: bool = True


def create_notifications(drafts: Iterable[NotificationDraft]) -> list[Notification]:
    """Store and push the drafts whose key is new for their user, in two queries, and return those notifications."""
    notifications = [build_notification(draft) for draft in drafts]
    Notification.objects.bulk_create(notifications, ignore_conflicts=True)
    candidates = Notification.objects.filter(id__in=[notification.id for notification in notifications])
    created_ids = set(candidates.values_list("id", flat=True))
    created_notifications = [notification for notification in notifications if notification.id in created_ids]
    get_push_service().send_notifications(created_notifications)
    return created_notifications


def create_notification(draft: NotificationDraft) -> Notification | None:
    """Return None if the user already has a notification with the draft's `deduplication_key`."""
    return next(iter(create_notifications([draft])), None)


def build_notification(draft: NotificationDraft) -> Notification:
    return Notification(
        user_id=draft.user_id,
        deduplication_key=draft.deduplication_key,
        kind=draft.kind,
        title=draft.title,
        body=draft.body,
        link=LINK_PREFIX + draft.link_path,
        is_paper=draft.is_paper,
        fallback_due_at=timezone.now() + settings.EMAIL_FALLBACK_DELAY if draft.has_email_fallback else None,
    )


def acknowledge_notifications(*, user_id: UUID, notification_ids: list[UUID], device_token: str) -> None:
    Notification.objects.filter(user_id=user_id, id__in=notification_ids, acknowledged_at=None).update(
        acknowledged_at=timezone.now(), acknowledged_by=device_token, fallback_due_at=None
    )


def mark_notification_read(*, user: User, notification_id: UUID) -> None:
    notification = get_object_or_404(user.notifications, id=notification_id)
    mark_read(Notification.objects.filter(id=notification.id))


def mark_link_read(*, user: User, link_path: str) -> None:
    mark_read(user.notifications.filter(link=LINK_PREFIX + link_path))


def mark_inbox_read(*, user: User, until: datetime) -> None:
    mark_read(user.notifications.filter(created_at__lte=until))


def mark_read(notifications: QuerySet[Notification]) -> None:
    notifications.filter(read_at=None).update(read_at=timezone.now(), fallback_due_at=None)


def update_alert_settings(*, user: User, is_email_fallback_enabled: bool) -> AlertSettings:
    alert_settings, _ = AlertSettings.objects.update_or_create(
        user=user, defaults={"is_email_fallback_enabled": is_email_fallback_enabled}
    )
    return alert_settings
