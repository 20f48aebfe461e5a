"""Deletes data that has passed its retention period. Orders and signals are trading records, and are kept."""

from datetime import timedelta

from django.conf import settings
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from apps.backtests.models import Backtest, BacktestStatus

BATCH_SIZE = 200


def delete_old_backtests() -> None:
    """Keep each strategy's last backtest and its last successful one. Deleting a backtest also deletes its files."""
    newer_backtests = Backtest.objects.filter(strategy=OuterRef("strategy"), created_at__gt=OuterRef("created_at"))
    has_newer_result = Exists(newer_backtests.filter(status=BacktestStatus.DONE))
    is_superseded_failure = Q(Exists(newer_backtests), status=BacktestStatus.FAILED)
    superseded_backtests = Backtest.objects.filter(has_newer_result | is_superseded_failure)
    delete_old_rows(superseded_backtests, settings.BACKTEST_RETENTION_DAY_COUNT)


def delete_old_rows(rows: QuerySet, retention_day_count: int) -> None:
    """Delete in batches, because Django loads every row that a deletion cascades to."""
    old_rows = rows.filter(created_at__lt=timezone.now() - timedelta(days=retention_day_count))
    while row_ids := list(old_rows.values_list("id", flat=True)[:BATCH_SIZE]):
        old_rows.filter(id__in=row_ids).delete()
