"""Finishes rows and backtests. Every transition locks rows before their backtest, as a cascading delete does."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.backtests.messages import BacktestProgressMessage
from apps.backtests.models import UNFINISHED_STATUSES, Backtest, BacktestRow, BacktestStatus, FailureReason, RowStatus
from apps.backtests.reports import JsonObject, build_combined_report, build_pnl_curve
from apps.backtests.storage import delete_result
from apps.backtests.work_queue import select_pending_rows
from apps.common.websocket import send_user_message
from apps.plans.models import Quota
from apps.plans.services import refund_quota


@transaction.atomic
def complete_row(row: BacktestRow, outcome: JsonObject) -> None:
    """Save the fields in `outcome`, unless another attempt already has, and finish the backtest after its last row."""
    if select_pending_rows().filter(id=row.id).update(**outcome) == 0:
        if not BacktestRow.objects.filter(id=row.id).exists():
            delete_result(row.id)
        return

    backtest = Backtest.objects.select_for_update(no_key=True).get(id=row.backtest_id)
    if not select_pending_rows().filter(backtest=backtest).exists():
        finish_backtest(backtest)
    send_progress(backtest, row.symbol)


@transaction.atomic
def fail_backtest(backtest_id: UUID, reason: FailureReason) -> None:
    """Cancel the remaining work and refund the quota. A finished backtest is left unchanged."""
    select_pending_rows().filter(backtest_id=backtest_id).delete()
    unfinished_backtests = Backtest.objects.select_for_update(no_key=True).filter(status__in=UNFINISHED_STATUSES)
    if backtest := unfinished_backtests.filter(id=backtest_id).first():
        record_failure(backtest, reason)
        send_progress(backtest, symbol=None)


def finish_backtest(backtest: Backtest) -> None:
    rows = list(backtest.rows.filter(status=RowStatus.DONE).order_by("queue_rank"))
    if not rows:
        record_failure(backtest, FailureReason.NO_DATA)
        return
    backtest.summary, backtest.breakdown = build_combined_report(rows)
    backtest.pnl_curve = build_pnl_curve(rows, backtest.summary["capital"])
    backtest.status = BacktestStatus.DONE
    backtest.finished_at = timezone.now()
    backtest.save(update_fields=["summary", "breakdown", "pnl_curve", "status", "finished_at"])


def record_failure(backtest: Backtest, reason: FailureReason) -> None:
    backtest.status = BacktestStatus.FAILED
    backtest.failure_reason = reason
    backtest.finished_at = timezone.now()
    backtest.save(update_fields=["status", "failure_reason", "finished_at"])
    refund_quota(backtest.user_id, Quota.BACKTESTS, backtest.charged_date)


def send_progress(backtest: Backtest, symbol: str | None) -> None:
    progress = {"backtest_id": backtest.id, "status": backtest.status, "symbol": symbol}
    send_user_message(backtest.user_id, BacktestProgressMessage(progress))
