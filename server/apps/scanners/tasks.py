from datetime import timedelta

from celery import shared_task
from django.conf import settings
from django.db.models import Exists, OuterRef
from django.utils import timezone

from apps.scanners.live import run_due_scanner, select_due_scanners
from apps.scanners.models import ScanRun

# A scanner that is still due is queued again, so a backlog of older messages is useless.
MESSAGE_EXPIRY_SECONDS = 30


@shared_task
def queue_due_scanners() -> None:
    for scanner_id in select_due_scanners().order_by("next_run_at").values_list("id", flat=True):
        run_live_scanner.apply_async((str(scanner_id),), expires=MESSAGE_EXPIRY_SECONDS)


@shared_task(soft_time_limit=60, time_limit=90)
def run_live_scanner(scanner_id: str) -> None:
    run_due_scanner(scanner_id)


@shared_task
def delete_old_runs() -> None:
    """Delete the runs that are older than `SCAN_RUN_RETENTION_DAY_COUNT`, except each scanner's latest."""
    later_runs = ScanRun.objects.filter(scanner=OuterRef("scanner"), created_at__gt=OuterRef("created_at"))
    cutoff = timezone.now() - timedelta(days=settings.SCAN_RUN_RETENTION_DAY_COUNT)
    ScanRun.objects.filter(Exists(later_runs), created_at__lt=cutoff).delete()
