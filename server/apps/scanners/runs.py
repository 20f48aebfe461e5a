"""Stores the result of a scan, and charges the quota for it."""

from datetime import datetime

from django.db import transaction

from apps.plans.models import Quota
from apps.plans.services import consume_quota
from apps.scanners.errors import ScanFailedError
from apps.scanners.models import Scanner, ScanRun
from apps.scanners.scanning import ScanResult, scan_universe
from apps.scanners.universes import get_universe_name


@transaction.atomic
def create_run(scanner: Scanner, scheduled_at: datetime | None = None) -> ScanRun:
    """Scan now. The caller holds the scanner's row lock. Any failure rolls the quota back with the transaction."""
    consume_quota(scanner.user, Quota.SCANS)
    result = scan_universe(scanner)
    if result.scanned_count == 0:
        raise ScanFailedError(describe_failure(scanner, result))
    if scheduled_at and result.is_delayed:
        raise ScanFailedError("The prices for the latest candle have not arrived.")

    new_symbols = find_new_symbols(scanner, result, is_live=scheduled_at is not None)
    return scanner.runs.create(
        **get_definition(scanner),
        scheduled_at=scheduled_at,
        candle_timestamp=result.candle_timestamp,
        is_delayed=result.is_delayed,
        scanned_count=result.scanned_count,
        skipped_count=sum(map(len, result.skipped_symbols.values())),
        match_count=len(result.matches),
        new_match_count=len(new_symbols),
        matches=[match | {"is_new": match["symbol"] in new_symbols} for match in result.matches],
        skipped_symbols=result.skipped_symbols,
    )


def get_definition(scanner: Scanner) -> dict[str, object]:
    return {
        "universe_name": get_universe_name(scanner),
        "conditions": scanner.conditions,
        "timeframe": scanner.timeframe,
    }


def find_new_symbols(scanner: Scanner, result: ScanResult, *, is_live: bool) -> set[str]:
    """Return the matches that the previous run of the same definition lacked.

    Without such a run, all matches of a live run are new, because the user has not seen them.
    """
    symbols = {match["symbol"] for match in result.matches}
    previous_run = scanner.runs.filter(**get_definition(scanner)).order_by("-created_at").first()
    if previous_run is None:
        return symbols if is_live else set()
    return symbols - {match["symbol"] for match in previous_run.matches}


def describe_failure(scanner: Scanner, result: ScanResult) -> str:
    universe_name = get_universe_name(scanner)
    if not result.skipped_symbols:
        return f"{universe_name} has no instruments. Edit the scanner and choose others."
    reasons = [f"{reason.label.lower()} ({len(symbols)})" for reason, symbols in result.skipped_symbols.items()]
    return f"Nothing in {universe_name} could be scanned: {', '.join(reasons)}."
