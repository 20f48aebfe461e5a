"""The notifications of live scanners."""

from django.utils import timezone

from apps.notifications.models import NotificationKind
from apps.notifications.services import NotificationDraft, create_notification
from apps.scanners.models import Scanner, ScanRun

MAX_NAMED_SYMBOL_COUNT = 5


def notify_run(scanner: Scanner, run: ScanRun) -> None:
    new_symbols = [match["symbol"] for match in run.matches if match["is_new"]]
    other_symbols = [match["symbol"] for match in run.matches if not match["is_new"]]
    if not scanner.notifies_only_new:
        summary = format_match_count(run.match_count) + (f", {len(new_symbols)} new" if new_symbols else "")
        lines = [describe_symbols("New", new_symbols), describe_symbols("Still matching", other_symbols)]
    elif new_symbols:
        summary, lines = format_match_count(len(new_symbols), "new match"), [describe_symbols("New", new_symbols)]
    else:
        return
    draft = NotificationDraft(
        user_id=scanner.user_id,
        deduplication_key=f"scan:{run.id}",
        kind=NotificationKind.SCAN,
        title=f"{scanner.name}: {summary}",
        body=" ".join(filter(None, lines)) or f"{run.scanned_count} scanned, {run.skipped_count} skipped.",
        link_path=f"scanners/{scanner.id}/{run.id}",
        has_email_fallback=bool(new_symbols),
    )
    create_notification(draft)


def notify_quota_exhausted(scanner: Scanner) -> None:
    body = "You have used all of today's scans. Your live scanners resume by themselves in the next session."
    send_daily_warning(scanner, "scan-quota", "Live scanners are paused for today", body)


def notify_plan_expired(scanner: Scanner) -> None:
    send_daily_warning(scanner, "scan-plan", "Your live scanners have stopped", "Your plan has expired.")


def notify_failure(scanner: Scanner, reason: str) -> None:
    body = f"{reason} Niyam keeps trying, and failed scans do not count toward your daily limit."
    send_daily_warning(scanner, f"scan-failure:{scanner.id}", f"{scanner.name} could not run", body)


def send_daily_warning(scanner: Scanner, key: str, title: str, body: str) -> None:
    """Send at most one notification for each user, `key` and IST date."""
    draft = NotificationDraft(
        user_id=scanner.user_id,
        deduplication_key=f"{key}:{timezone.localdate()}",
        kind=NotificationKind.WARNING,
        title=title,
        body=body,
        link_path=f"scanners/{scanner.id}",
    )
    create_notification(draft)


def format_match_count(count: int, noun: str = "match") -> str:
    return f"1 {noun}" if count == 1 else f"{count or 'no'} {noun}es"


def describe_symbols(label: str, symbols: list[str]) -> str:
    unnamed_count = len(symbols) - MAX_NAMED_SYMBOL_COUNT
    names = ", ".join(symbols[:MAX_NAMED_SYMBOL_COUNT]) + (f" and {unnamed_count} more" if unnamed_count > 0 else "")
    return f"{label}: {names}." if symbols else ""
