"""Deletes data that has passed its retention period. Orders and signals are trading records, and are kept."""

from datetime import timedelta

from django.conf import settings
from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from apps.backtests.models import Backtest, BacktestStatus

BATCH_SIZE = 200


def delete_old_backtests() -> None:
    """Keep each strategy's last backtest and its last successful one. Deleting a backtest also deletes its files."""
    newer_backtests = Backtest.objects.filter(strategy=OuterRef("strategy"), created_at__gt=OuterRef("created_at"))
    has_newer_result = Exists(newer_backtests.filter(status=BacktestStatus.DONE))
    is_superseded_failure = Q(Exists(newer_backtests), status=BacktestStatus.FAILED)
    superseded_backtests = Backtest.objects.filter(has_newer_result | is_superseded_failure)
    cutoff = timezone.now() - timedelta(days=settings.BACKTEST_RETENTION_DAY_COUNT)
    old_backtests = superseded_backtests.filter(created_at__lt=cutoff)
    # In batches, because Django loads every row that a deletion cascades to.
    while backtest_ids := list(old_backtests.values_list("id", flat=True)[:BATCH_SIZE]):
        Backtest.objects.filter(id__in=backtest_ids).delete()
