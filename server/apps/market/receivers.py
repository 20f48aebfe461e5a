from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver
from django.utils import timezone

from apps.market.candles.tasks import rebuild_session_candles
from apps.market.events import candles_closed
from apps.market.feed.announcements import record_announcement
from apps.market.models import CalendarDay


@receiver(candles_closed)
def record_closed_candles(instrument_ids: list[int], close_timestamp: int, **_: Any) -> None:
    record_announcement(instrument_ids, close_timestamp)


@receiver([post_save, post_delete], sender=CalendarDay)
def queue_candle_rebuild(instance: CalendarDay, **_: Any) -> None:
    """Anchor a past day's derived candles at its new open. Today's are resampled on every read."""
    if instance.date < timezone.localdate():
        transaction.on_commit(lambda: rebuild_session_candles.delay(instance.exchange, instance.date.isoformat()))
