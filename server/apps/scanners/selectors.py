from functools import cache
from pathlib import Path
from typing import Any
from uuid import UUID

import yaml
from django.db.models import OuterRef, QuerySet, Subquery
from django.db.models.functions import JSONObject
from django.shortcuts import get_object_or_404

from apps.accounts.models import User
from apps.scanners.models import SavedList, Scanner, ScanRun

TEMPLATES_PATH = Path(__file__).parent / "ready_made_scans.yaml"


def select_scanners(user: User) -> QuerySet[Scanner]:
    """Select the user's scanners, each with a `last_run` in the format of `LastScanRunSerializer`, or None."""
    runs = ScanRun.objects.filter(scanner=OuterRef("id")).order_by("-created_at")
    summary = JSONObject(id="id", ran_at="created_at", match_count="match_count", new_match_count="new_match_count")
    return user.scanners.select_related("saved_list").annotate(last_run=Subquery(runs.values(json=summary)[:1]))


def get_scanner(user: User, scanner_id: UUID) -> Scanner:
    return get_object_or_404(select_scanners(user), id=scanner_id)


def lock_scanner(user: User, scanner_id: UUID) -> Scanner:
    return get_object_or_404(user.scanners.select_for_update(), id=scanner_id)


def get_run(user: User, run_id: UUID) -> ScanRun:
    return get_object_or_404(ScanRun, id=run_id, scanner__user=user)


def get_saved_list(user: User, list_id: UUID, *, lock: bool = False) -> SavedList:
    return get_object_or_404(user.saved_lists.select_for_update() if lock else user.saved_lists.all(), id=list_id)


@cache
def list_templates() -> list[dict[str, Any]]:
    return yaml.safe_load(TEMPLATES_PATH.read_bytes())
