import time

from celery import shared_task
from django.conf import settings
from django.utils import timezone

from apps.backtests.completion import fail_backtest
from apps.backtests.execution import process_row
from apps.backtests.models import UNFINISHED_STATUSES, Backtest, FailureReason
from apps.backtests.work_queue import claim_next_row, select_claimable_rows

# After this long the task queues itself again, so that other tasks run and a worker can shut down.
TIME_SLICE_SECONDS = 5


@shared_task(soft_time_limit=120, time_limit=150)
def process_pending_rows() -> None:
    """Work on the queue of all backtests. The task names none, because `work_queue` decides the order."""
    deadline = time.monotonic() + TIME_SLICE_SECONDS
    while row := claim_next_row():
        process_row(row)
        if time.monotonic() > deadline:
            process_pending_rows.delay()
            return


@shared_task
def recover_backtests() -> None:
    """Fail the backtests that timed out, and resume those whose worker or task message was lost."""
    overdue_backtests = Backtest.objects.filter(
        status__in=UNFINISHED_STATUSES, created_at__lt=timezone.now() - settings.BACKTEST_TIMEOUT
    )
    for backtest_id in overdue_backtests.values_list("id", flat=True):
        fail_backtest(backtest_id, FailureReason.TIMEOUT)
    if select_claimable_rows().exists():
        process_pending_rows.delay()
