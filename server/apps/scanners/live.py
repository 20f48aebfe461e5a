"""Runs live scanners. `Scanner.next_run_at`, under the row lock, makes each scheduled run happen at most once."""

import logging
import time
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from apps.plans.errors import PlanExpiredError, QuotaExceededError
from apps.scanners import notices
from apps.scanners.candles import CANDLE_STORAGE_DELAY_SECONDS
from apps.scanners.errors import ScanFailedError
from apps.scanners.models import Scanner
from apps.scanners.runs import create_run
from apps.scanners.schedule import build_schedule
from apps.scanners.services import save_scanner
from engine.ist import to_date, to_datetime, to_timestamp

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 60
MAX_DELAY_AFTER_CLOSE_SECONDS = 180


def select_due_scanners() -> QuerySet[Scanner]:
    cutoff = to_datetime(time.time() - CANDLE_STORAGE_DELAY_SECONDS)
    return Scanner.objects.filter(next_run_at__lte=cutoff, user__is_active=True)


@transaction.atomic
def run_due_scanner(scanner_id: UUID | str) -> None:
    """Make the scanner's latest due run, if any, and schedule the next. Earlier missed runs are not made up."""
    scanner = select_due_scanners().select_for_update(skip_locked=True, of=["self"]).filter(id=scanner_id).first()
    if scanner is None:
        return
    now = time.time() - CANDLE_STORAGE_DELAY_SECONDS
    schedule = build_schedule(scanner)
    due_timestamp = schedule.get_due_timestamp(now, MAX_DELAY_AFTER_CLOSE_SECONDS)
    next_timestamp: float = schedule.get_next_timestamp(now)
    if due_timestamp is None or scanner.runs.filter(scheduled_at=to_datetime(due_timestamp)).exists():
        save_scanner(scanner, next_timestamp)
        return

    try:
        notices.notify_run(scanner, create_run(scanner, to_datetime(due_timestamp)))
    except PlanExpiredError:
        scanner.live_interval_min = None
        notices.notify_plan_expired(scanner)
    except QuotaExceededError:
        next_timestamp = schedule.get_next_timestamp(to_timestamp(to_date(now) + timedelta(days=1)))
        notices.notify_quota_exhausted(scanner)
    except Exception as error:
        is_expected = isinstance(error, ScanFailedError)
        if not is_expected:
            logger.exception("The live run of scanner %s failed", scanner.id)
        next_timestamp = min(next_timestamp, now + RETRY_DELAY_SECONDS)
        if now >= due_timestamp + RETRY_DELAY_SECONDS:
            notices.notify_failure(scanner, str(error) if is_expected else "Something went wrong on our side.")
    save_scanner(scanner, next_timestamp)
