"""Emails the notifications that no device acknowledged. `fallback_due_at` is the queue, so it survives Redis."""

import logging
from smtplib import SMTPRecipientsRefused

from django.conf import settings
from django.core.mail import EmailMessage, get_connection
from django.core.mail.backends.base import BaseEmailBackend
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone

from apps.notifications.models import Notification
from apps.notifications.push import get_push_service
from apps.notifications.selectors import get_alert_settings

logger = logging.getLogger(__name__)


def send_due_emails() -> None:
    """Send each user one email for all their due notifications, over one SMTP connection."""
    connection = get_connection()
    try:
        for _ in range(settings.EMAIL_FALLBACK_BATCH_SIZE):
            notifications = claim_due_notifications()
            if not notifications:
                return
            deliver_notifications(notifications, connection)
    except OSError:
        logger.exception("The SMTP server did not accept an alert email; it is retried when its claim expires")
    finally:
        connection.close()


@transaction.atomic
def claim_due_notifications() -> list[Notification]:
    """Return one user's due notifications, postponed so that no other worker takes them unless this one fails."""
    now = timezone.now()
    due_notifications = Notification.objects.select_for_update(skip_locked=True).filter(fallback_due_at__lte=now)
    oldest_notification = due_notifications.order_by("fallback_due_at").first()
    if oldest_notification is None:
        return []
    notifications = list(due_notifications.filter(user_id=oldest_notification.user_id).order_by("created_at"))
    update_notifications(notifications, fallback_due_at=now + settings.EMAIL_FALLBACK_RETRY_DELAY)
    return notifications


def deliver_notifications(notifications: list[Notification], connection: BaseEmailBackend) -> None:
    user = notifications[0].user
    oldest_time = timezone.now() - settings.NOTIFICATION_DELIVERY_TIMEOUT
    recent_notifications = [notification for notification in notifications if notification.created_at > oldest_time]
    # The first push is lost if its process ends between the commit and the send.
    get_push_service().send_notifications(recent_notifications)
    if recent_notifications and user.email and user.is_active and get_alert_settings(user).is_email_fallback_enabled:
        send_email(user.email, recent_notifications, connection)
    update_notifications(notifications, fallback_due_at=None)


def send_email(address: str, notifications: list[Notification], connection: BaseEmailBackend) -> None:
    body = render_to_string("notifications/alerts.txt", {"notifications": notifications})
    connection.open()
    try:
        connection.send_messages([EmailMessage(format_subject(notifications), body, to=[address])])
    except SMTPRecipientsRefused:
        logger.warning("The SMTP server refused the address of user_id=%s", notifications[0].user_id)
    else:
        update_notifications(notifications, emailed_at=timezone.now(), fallback_due_at=None)


def format_subject(notifications: list[Notification]) -> str:
    # A title can contain a name that the user typed, and a header cannot contain a line break.
    title = " ".join(notifications[0].title.split())
    return title if len(notifications) == 1 else f"{title}, and {len(notifications) - 1} more"


def update_notifications(notifications: list[Notification], **fields: object) -> None:
    Notification.objects.filter(id__in=[notification.id for notification in notifications]).update(**fields)
