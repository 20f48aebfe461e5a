import threading
import time

import pytest

from apps.accounts.models import User
from apps.common.tests.concurrency import run_concurrently
from apps.profiles.deletion import delete_account
from apps.scanners.live import run_due_scanner
from apps.scanners.scanning import scan_universe
from apps.scanners.services import start_live
from apps.scanners.tests.builders import create_scanner, create_stock, move_clock

SCAN_DURATION_SECONDS = 1


@pytest.mark.django_db(transaction=True)
def test_deletion_waits_for_a_live_scan_in_progress(user, time_machine, monkeypatch):
    move_clock(time_machine, "10:07")
    create_stock()
    scanner = create_scanner(user)
    start_live(user, scanner.id, live_interval_min=15, notifies_only_new=False)
    move_clock(time_machine, "10:15:05")
    scan_started = threading.Event()

    def scan_slowly(scanner):
        scan_started.set()
        time.sleep(SCAN_DURATION_SECONDS)
        return scan_universe(scanner)

    def delete_during_scan():
        assert scan_started.wait(timeout=10)
        delete_account(user)

    monkeypatch.setattr("apps.scanners.runs.scan_universe", scan_slowly)
    functions = [delete_during_scan, lambda: run_due_scanner(scanner.id)]

    results = run_concurrently(lambda: functions.pop()(), thread_count=2)

    assert results == [None, None]
    assert not User.objects.exists()
