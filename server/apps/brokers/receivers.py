from typing import Any

from django.db import transaction
from django.dispatch import receiver

from apps.brokers.tasks import sync_kite_instruments
from apps.market.events import instruments_synced


@receiver(instruments_synced)
def queue_kite_sync(**_: Any) -> None:
    transaction.on_commit(sync_kite_instruments.delay)
