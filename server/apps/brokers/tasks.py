from celery import shared_task
from django.utils import timezone

from apps.brokers.models import BrokerLink, LoginAttempt


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    LoginAttempt.objects.filter(expires_at__lte=now).delete()
    expired_links = BrokerLink.objects.filter(token_expires_at__lte=now).exclude(encrypted_access_token="")
    expired_links.update(encrypted_access_token="")
