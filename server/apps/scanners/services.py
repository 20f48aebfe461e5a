"""What a user does with scanners. `fields` is the validated data of `SaveScannerSerializer`."""

import time
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction
from rest_framework.exceptions import ValidationError

from apps.accounts.models import User
from apps.accounts.services import lock_user
from apps.common.websocket import send_user_message
from apps.plans.services import require_active_plan
from apps.scanners.errors import ScannerLimitError
from apps.scanners.messages import ScannerUpdatedMessage
from apps.scanners.models import SavedList, Scanner, ScannerState, ScanRun
from apps.scanners.runs import create_run
from apps.scanners.schedule import build_schedule
from apps.scanners.selectors import get_saved_list, lock_scanner
from apps.scanners.universes import UniverseCategory, list_universe_options
from engine.ist import to_datetime


@transaction.atomic
def define_scanner(user: User, fields: Mapping[str, Any], scanner_id: UUID | None = None) -> Scanner:
    """Create a scanner, or replace the definition of the one with `scanner_id`. A live scanner stays live."""
    require_active_plan(user)
    saved_list = validate_universe(user, **fields["universe"])
    scanner = lock_scanner(user, scanner_id) if scanner_id else Scanner(user=user)
    scanner.name = fields["name"]
    scanner.universe_kind = fields["universe"]["kind"]
    scanner.universe_value = fields["universe"]["value"]
    scanner.saved_list = saved_list
    scanner.conditions = fields["conditions"]
    scanner.timeframe = fields["timeframe"]
    save_scanner(scanner)
    return scanner


def validate_universe(user: User, *, kind: str, value: str) -> SavedList | None:
    """Check that `user` can choose this universe. If it is a saved list, lock and return it."""
    for option in list_universe_options(user):
        if (option.kind, option.value) == (kind, value):
            is_saved_list = option.category is UniverseCategory.SAVED_LIST
            return get_saved_list(user, UUID(value), lock=True) if is_saved_list else None
    raise ValidationError({"universe": "We could not find this sector or basket. Choose another."})


@transaction.atomic
def delete_scanner(user: User, scanner_id: UUID) -> None:
    scanner = lock_scanner(user, scanner_id)
    announce_update(scanner)
    scanner.delete()


@transaction.atomic
def run_scanner(user: User, scanner_id: UUID) -> ScanRun:
    scanner = lock_scanner(user, scanner_id)
    announce_update(scanner)
    return create_run(scanner)


@transaction.atomic
def start_live(user: User, scanner_id: UUID, *, live_interval_min: int, notifies_only_new: bool) -> None:
    require_active_plan(user)
    scanner = lock_scanner(user, scanner_id)
    lock_user(user)
    max_count = settings.MAX_LIVE_SCANNERS_PER_USER
    if user.scanners.filter(state=ScannerState.LIVE).exclude(id=scanner_id).count() >= max_count:
        raise ScannerLimitError(f"At most {max_count} scanners can be live at once. Stop one first.")
    scanner.live_interval_min, scanner.notifies_only_new = live_interval_min, notifies_only_new
    save_scanner(scanner)


@transaction.atomic
def stop_live(user: User, scanner_id: UUID) -> None:
    scanner = lock_scanner(user, scanner_id)
    scanner.live_interval_min = None
    save_scanner(scanner)


def save_scanner(scanner: Scanner, next_run_timestamp: float | None = None) -> None:
    """Derive `state` and `next_run_at` from `live_interval_min`, and save. The next run defaults to the schedule's."""
    if scanner.live_interval_min is None:
        scanner.state, scanner.next_run_at = ScannerState.IDLE, None
    else:
        next_run_timestamp = next_run_timestamp or get_next_run_timestamp(scanner)
        scanner.state, scanner.next_run_at = ScannerState.LIVE, to_datetime(next_run_timestamp)
    scanner.save()
    announce_update(scanner)


def get_next_run_timestamp(scanner: Scanner) -> float:
    """Keep a run that is due and has not been made, so that an edit just after a candle's close does not drop it."""
    if scanner.next_run_at and scanner.next_run_at.timestamp() <= time.time():
        return scanner.next_run_at.timestamp()
    return build_schedule(scanner).get_next_timestamp(time.time())


def announce_update(scanner: Scanner) -> None:
    send_user_message(scanner.user_id, ScannerUpdatedMessage({"scanner_id": scanner.id}))
