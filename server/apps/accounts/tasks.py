from celery import shared_task
from django.conf import settings
from django.utils import timezone

from apps.accounts.models import DeviceSession, EmailCode


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    EmailCode.objects.filter(expires_at__lte=now).delete()
    DeviceSession.objects.filter(refreshed_at__lte=now - settings.DEVICE_SESSION_LIFETIME).delete()
