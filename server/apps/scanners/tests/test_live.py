from datetime import date, datetime, time
from unittest.mock import patch

import pytest

from apps.common.tests.concurrency import run_concurrently
from apps.market.tests.builders import create_calendar_day, create_dynamic_contract, create_future
from apps.notifications.email_fallback import send_due_emails
from apps.notifications.models import Notification
from apps.scanners.models import ScannerState
from apps.scanners.schedule import build_schedule
from apps.scanners.services import start_live
from apps.scanners.tasks import queue_due_scanners, run_live_scanner
from apps.scanners.tests.builders import (
    MONDAY,
    announce_candles,
    create_list_universe,
    create_scanner,
    create_stock,
    expire_plan,
    get_instant,
    get_used_quota,
    move_clock,
    set_used_quota,
    store_closes,
)
from engine.ist import IST, to_datetime

TUESDAY = date(2024, 6, 4)


@pytest.fixture
def run_beat(time_machine):
    def run_at(*minute_texts, day=MONDAY):
        for minute_text in minute_texts:
            move_clock(time_machine, f"{minute_text}:05", day)
            queue_due_scanners()

    return run_at


def create_live_scanner(user, interval_minutes=15, *, notifies_only_new=False, **fields):
    scanner = create_scanner(user, **fields)
    start_live(user, scanner.id, live_interval_min=interval_minutes, notifies_only_new=notifies_only_new)
    scanner.refresh_from_db()
    return scanner


def list_run_times(scanner):
    return [f"{run.scheduled_at.astimezone(IST):%H:%M}" for run in scanner.runs.order_by("scheduled_at")]


def list_notification_values(field_name):
    return list(Notification.objects.order_by("created_at").values_list(field_name, flat=True))


def get_forecasts(api_client, scanner):
    intervals = api_client.get(f"/scanners/{scanner.id}/live-forecast").json()["intervals"]
    return {interval["live_interval_min"]: interval for interval in intervals}


def test_two_intervals_give_two_runs_and_two_notifications(user, api_client, run_beat):
    create_stock()
    scanner = create_scanner(user)
    api_client.put(f"/scanners/{scanner.id}/live", {"live_interval_min": 15})

    run_beat(*(f"10:{minute:02}" for minute in range(7, 38)))

    assert list_run_times(scanner) == ["10:15", "10:30"]
    assert list_notification_values("link") == [
        f"niyam://scanners/{scanner.id}/{run.id}" for run in scanner.runs.order_by("scheduled_at")
    ]
    assert get_used_quota(user) == 2


def test_notification_marks_new_matches(user, run_beat):
    create_stock("SBIN")
    create_stock("PNB", [99] * 60 + [101] * 60)
    create_live_scanner(user)

    run_beat("10:15", "10:30")

    assert list_notification_values("title") == ["Above 100: 1 match, 1 new", "Above 100: 2 matches, 1 new"]
    assert list_notification_values("body")[-1] == "New: PNB. Still matching: SBIN."


def test_only_runs_with_a_new_match_are_emailed(user, run_beat, time_machine, mailoutbox):
    create_stock(closes=[99] * 60 + [101] * 60)
    create_live_scanner(user)
    run_beat("10:15", "10:30", "10:45")

    move_clock(time_machine, "10:46")
    send_due_emails()

    assert [email.subject for email in mailoutbox] == ["Above 100: 1 match, 1 new"]


def test_only_new_matches_stores_every_run_but_notifies_of_changes_only(user, run_beat):
    create_stock("SBIN")
    create_stock("PNB", [99] * 75 + [101] * 60)
    scanner = create_live_scanner(user, notifies_only_new=True)

    run_beat("10:15", "10:30", "10:45")

    assert scanner.runs.count() == 3
    assert list_notification_values("body") == ["New: SBIN.", "New: PNB."]


@pytest.mark.django_db(transaction=True)
def test_repeated_and_concurrent_tasks_create_one_run(user, time_machine):
    create_stock()
    scanner = create_live_scanner(user)
    move_clock(time_machine, "10:15:05")

    results = run_concurrently(lambda: run_live_scanner(str(scanner.id)), thread_count=3)
    run_live_scanner(str(scanner.id))

    assert results == [None] * 3
    assert (scanner.runs.count(), Notification.objects.count(), get_used_quota(user)) == (1, 1, 1)


@pytest.mark.parametrize(("restart_time", "expected"), [("12:05", ["12:00"]), ("15:30", ["15:30"]), ("15:40", [])])
def test_beat_restart_makes_at_most_the_latest_run(user, run_beat, restart_time, expected):
    create_stock()
    scanner = create_live_scanner(user)

    run_beat(restart_time, restart_time)

    assert list_run_times(scanner) == expected


def test_next_run_skips_the_night_and_holidays(user, time_machine):
    create_stock()
    create_calendar_day(TUESDAY)
    move_clock(time_machine, "15:31")

    assert create_live_scanner(user, 30).next_run_at == get_instant("09:45", date(2024, 6, 5))


def test_mixed_list_follows_nse_while_it_is_open(user):
    universe = create_list_universe(user, [create_stock().symbol, create_dynamic_contract().symbol])
    schedule = build_schedule(create_live_scanner(user, 60, universe=universe))

    run_times = [f"{to_datetime(timestamp):%H:%M}" for timestamp in schedule.list_run_timestamps(MONDAY)]

    assert run_times[:9] == ["10:15", "11:15", "12:15", "13:15", "14:15", "15:15", "15:30", "16:00", "17:00"]


def test_stopped_scanner_does_not_run(user, api_client, run_beat):
    create_stock()
    scanner = create_live_scanner(user)

    response = api_client.delete(f"/scanners/{scanner.id}/live")
    run_beat("10:15")

    assert (response.json()["state"], scanner.runs.count()) == ("idle", 0)


def test_exhausted_quota_notifies_once_and_resumes_the_next_day(user, run_beat):
    store_closes(create_stock(), [101] * 30, day=TUESDAY)
    scanner = create_live_scanner(user)
    create_live_scanner(user, 60)
    set_used_quota(user, 50)

    run_beat("10:15", "10:30", "11:15")
    assert list_notification_values("title") == ["Live scanners are paused for today"]

    run_beat("09:30", day=TUESDAY)
    assert list_run_times(scanner) == ["09:30"]


def test_run_without_the_latest_prices_costs_no_quota(user, run_beat):
    create_stock(closes=[101] * 50)
    scanner = create_live_scanner(user)

    run_beat("10:15")

    assert (scanner.runs.count(), get_used_quota(user)) == (0, 0)


def test_repeated_failures_warn_once(user, run_beat):
    create_stock(closes=[101] * 50)
    create_live_scanner(user)

    run_beat("10:15", "10:17", "10:19", "10:30", "10:32")

    assert list_notification_values("title") == ["Above 100 could not run"]


def test_failed_run_is_retried_when_the_prices_arrive(user, run_beat):
    instrument = create_stock(closes=[101] * 50)
    scanner = create_live_scanner(user)
    run_beat("10:15")

    store_closes(instrument, [101] * 10, start_time=time(10, 5))
    run_beat("10:17")

    assert list_run_times(scanner) == ["10:15"]


def test_run_waits_for_the_backfill_after_the_feed_reconnects(user, run_beat):
    instrument = create_stock(closes=[101] * 57)
    announce_candles("10:12", instrument)
    scanner = create_live_scanner(user)
    run_beat("10:15")

    store_closes(instrument, [99] * 4, start_time=time(10, 12))
    announce_candles("10:16", instrument)
    run_beat("10:17")

    assert list_run_times(scanner) == ["10:15"]
    assert list_notification_values("title") == ["Above 100: no matches"]


def test_untraded_contract_of_another_exchange_does_not_fail_the_run(user, run_beat):
    stock, future = create_stock(), create_future("GOLDM", date(2024, 7, 5))
    store_closes(future, [70_000] * 30, start_time=time(9))
    announce_candles("10:15", stock, future)
    scanner = create_live_scanner(user, universe=create_list_universe(user, [stock.symbol, future.symbol]))

    run_beat("10:15")

    assert scanner.runs.get().skipped_symbols == {"no_latest_candle": [future.symbol]}


def test_editing_the_list_keeps_a_run_that_is_due(user, api_client, time_machine, run_beat):
    scanner = create_live_scanner(user, universe=create_list_universe(user, [create_stock().symbol]))
    move_clock(time_machine, "10:15:01")

    api_client.put(f"/saved-lists/{scanner.saved_list_id}", {"name": "Renamed", "symbols": ["SBIN"]})
    run_beat("10:15")

    assert [run.universe_name for run in scanner.runs.all()] == ["Renamed"]


def test_crashed_run_is_not_retried_at_once(user, run_beat):
    create_stock()
    create_live_scanner(user)

    with patch("apps.scanners.runs.scan_universe", side_effect=RuntimeError) as scan_universe:
        run_beat("10:15", "10:15")

    assert (scan_universe.call_count, get_used_quota(user)) == (1, 0)


def test_plan_expiry_stops_the_scanner(user, run_beat):
    create_stock()
    scanner = create_live_scanner(user)
    expire_plan(user)

    run_beat("10:15", "10:30")

    scanner.refresh_from_db()
    assert scanner.state == ScannerState.IDLE
    assert list_notification_values("title") == ["Your live scanners have stopped"]


def test_disabled_account_has_no_live_runs(user, run_beat):
    create_stock()
    scanner = create_live_scanner(user)
    user.is_active = False
    user.save()

    run_beat("10:15")

    assert scanner.runs.count() == 0


def test_other_intervals_are_refused(user, api_client):
    create_stock()

    response = api_client.put(f"/scanners/{create_scanner(user).id}/live", {"live_interval_min": 1})

    assert response.json()["field_errors"] == {"live_interval_min": "Choose 5, 15, 30 or 60 minutes."}


def test_live_scanners_are_limited(user, api_client, settings):
    settings.MAX_LIVE_SCANNERS_PER_USER = 1
    create_stock()
    create_live_scanner(user)

    response = api_client.put(f"/scanners/{create_scanner(user).id}/live", {"live_interval_min": 5})

    assert response.json()["code"] == "scanner_limit_reached"


def test_forecast_names_the_first_run_beyond_the_quota(user, api_client, time_machine):
    create_stock()
    move_clock(time_machine, "08:00")

    forecasts = get_forecasts(api_client, create_scanner(user))

    assert forecasts[5]["session_run_count"] == 75
    assert datetime.fromisoformat(forecasts[5]["quota_ends_at"]) == get_instant("13:30")
    assert forecasts[15]["quota_ends_at"] is None


def test_forecast_counts_used_scans_and_other_live_scanners(user, api_client):
    create_stock()
    create_live_scanner(user)
    set_used_quota(user, 46)

    forecast = get_forecasts(api_client, create_scanner(user))[15]

    assert datetime.fromisoformat(forecast["quota_ends_at"]) == get_instant("10:45")


def test_forecast_looks_ahead_to_the_next_full_session(user, api_client, time_machine):
    create_stock()
    move_clock(time_machine, "15:00")

    forecast = get_forecasts(api_client, create_scanner(user))[5]

    assert datetime.fromisoformat(forecast["quota_ends_at"]) == get_instant("13:30", TUESDAY)
