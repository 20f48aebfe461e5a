from celery import shared_task
from django.conf import settings
from django.core.cache import cache
from django.utils import timezone

from apps.notifications.email_fallback import send_due_emails
from apps.notifications.models import Notification

LOCK_KEY = "notifications:email-fallback"
LOCK_TIMEOUT_SECONDS = 30


@shared_task
def send_fallback_emails() -> None:
    # The lock keeps a slow SMTP server from occupying every worker. Correctness does not depend on it.
    if not cache.add(LOCK_KEY, True, LOCK_TIMEOUT_SECONDS):
        return
    try:
        send_due_emails()
    finally:
        cache.delete(LOCK_KEY)


@shared_task
def delete_old_notifications() -> None:
    Notification.objects.filter(created_at__lt=timezone.now() - settings.NOTIFICATION_RETENTION).delete()
