from datetime import time

from celery import shared_task
from django.utils import timezone

from apps.brokers.instruments import sync_kite_mappings
from apps.brokers.models import BrokerLink, LoginAttempt
from apps.common.daily_tasks import run_once_daily
from integrations.errors import TemporaryError


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    LoginAttempt.objects.filter(expires_at__lte=now).delete()
    expired_links = BrokerLink.objects.filter(token_expires_at__lte=now).exclude(encrypted_access_token="")
    expired_links.update(encrypted_access_token="")


@shared_task(autoretry_for=(TemporaryError,), max_retries=12, retry_backoff=True)
def sync_kite_instruments() -> None:
    sync_kite_mappings()


# Kite refreshes its instrument master by 08:30, which is later than the market data source.
@shared_task
@run_once_daily(time(8, 35))
def refresh_kite_instruments() -> None:
    sync_kite_mappings()
