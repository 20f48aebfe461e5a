"""The queue of pending rows. It lives in PostgreSQL, so it survives the loss of Redis or of a worker.

Workers take the lowest `queue_rank`. A user's new rows are ranked from the head of the queue, or after that user's own
pending rows. Users therefore alternate row by row, however many backtests each has queued.
"""

from collections.abc import Sequence
from datetime import timedelta

from django.db import transaction
from django.db.models import Max, Min, QuerySet
from django.utils import timezone

from apps.backtests.models import Backtest, BacktestRow, BacktestStatus, RowStatus

# A row whose worker has not finished it by then is claimed again.
LEASE_DURATION = timedelta(seconds=30)


def select_pending_rows() -> QuerySet[BacktestRow]:
    return BacktestRow.objects.filter(status=RowStatus.PENDING)


def select_claimable_rows() -> QuerySet[BacktestRow]:
    return select_pending_rows().exclude(leased_until__gt=timezone.now())


def enqueue_rows(backtest: Backtest, symbols: Sequence[str]) -> None:
    own_rows = select_pending_rows().filter(backtest__user_id=backtest.user_id)
    previous_rank = (
        own_rows.aggregate(rank=Max("queue_rank"))["rank"]
        or select_pending_rows().aggregate(rank=Min("queue_rank", default=0))["rank"]
    )
    BacktestRow.objects.bulk_create(
        BacktestRow(backtest=backtest, symbol=symbol, queue_rank=rank)
        for rank, symbol in enumerate(symbols, start=previous_rank + 1)
    )


@transaction.atomic
def claim_next_row() -> BacktestRow | None:
    rows = select_claimable_rows().select_for_update(skip_locked=True, of=["self"]).select_related("backtest")
    row = rows.order_by("queue_rank").first()
    if row is None:
        return None
    row.attempt_count += 1
    row.leased_until = timezone.now() + LEASE_DURATION
    row.save(update_fields=["attempt_count", "leased_until"])
    if row.backtest.status == BacktestStatus.QUEUED:
        queued_backtest = Backtest.objects.filter(id=row.backtest_id, status=BacktestStatus.QUEUED)
        queued_backtest.update(status=BacktestStatus.RUNNING, started_at=timezone.now())
    return row
