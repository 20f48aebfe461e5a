from datetime import date, time, timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.common.tests.concurrency import run_concurrently
from apps.market.candles.writing import store_candles
from apps.market.models import MarketIndex
from apps.market.tests.builders import build_daily_candles, create_dynamic_contract, create_future, set_quote
from apps.scanners.models import ScanRun
from apps.scanners.services import run_scanner
from apps.scanners.tests.builders import (
    MONDAY,
    announce_candles,
    build_scanner_data,
    create_list_universe,
    create_scanner,
    create_stock,
    expire_plan,
    get_instant,
    get_used_quota,
    list_matched_symbols,
    move_clock,
    request_scan,
    set_used_quota,
    store_closes,
)
from apps.strategies.tests.builders import build_condition, build_group
from engine.timeframes import Timeframe

ABOVE_SMA_20 = build_group(build_condition(comparator=">", right={"key": "sma", "params": {"period": 20}}))


def get_skipped_symbols(run_json):
    return {group["reason"]: group["symbols"] for group in run_json["skipped"]}


def test_match_has_its_prices_and_operand_values(user, api_client):
    set_quote(create_stock("M&M"), 102, previous_close=96)
    create_stock("SBIN", [99] * 60)

    run = request_scan(api_client, create_scanner(user)).json()

    assert run["operands"] == [{"name": "Close", "is_pattern": False}]
    assert run["matches"] == [
        {
            "symbol": "M&M",
            "name": "M&M Ltd.",
            "price_decimals": 2,
            "last_price": 102,
            "day_change_pct": 6.25,
            "candle_timestamp": get_instant("10:00").timestamp(),
            "closes": [101] * 10,
            "values": [101],
            "is_new": False,
        }
    ]


def test_forming_candle_is_not_evaluated(user):
    create_stock(closes=[99] * 50 + [105] * 2)

    assert run_scanner(user, create_scanner(user).id).matches == []


def test_candle_is_not_evaluated_before_the_feed_can_store_its_last_minute(user, time_machine):
    create_stock()
    move_clock(time_machine, "10:10:00")

    assert run_scanner(user, create_scanner(user).id).candle_timestamp == get_instant("10:00").timestamp()


def test_candle_during_which_the_feed_stopped_is_not_evaluated(user, time_machine):
    create_stock(closes=[99] * 50 + [105] * 2)
    time_machine.shift(timedelta(minutes=5))

    run = run_scanner(user, create_scanner(user).id)

    assert (run.matches, run.candle_timestamp, run.is_delayed) == ([], get_instant("10:00").timestamp(), True)


@pytest.mark.parametrize(
    ("minute_count", "gap_time", "scan_time", "expected_time"),
    [(52, "10:07", "10:10:05", "10:00"), (372, "15:27", "15:30:05", "15:20")],
    ids=["feed has reconnected", "market has closed"],
)
def test_candle_with_a_feed_gap_is_not_evaluated(user, time_machine, minute_count, gap_time, scan_time, expected_time):
    announce_candles(gap_time, create_stock(closes=[99] * (minute_count - 2) + [105] * 2))
    move_clock(time_machine, scan_time)

    run = run_scanner(user, create_scanner(user).id)

    assert (run.matches, run.candle_timestamp, run.is_delayed) == ([], get_instant(expected_time).timestamp(), True)


def test_instrument_that_awaits_its_backfill_is_skipped(user):
    announce_candles("10:07", create_stock("SBIN"))
    announce_candles("10:02", create_stock("PNB", [101] * 47))

    run = run_scanner(user, create_scanner(user).id)

    assert (run.skipped_symbols, run.is_delayed) == ({"no_latest_candle": ["PNB"]}, False)


def test_gap_of_an_earlier_day_does_not_hide_synced_candles(user, time_machine):
    announce_candles("10:07", create_stock())
    move_clock(time_machine, "08:00", MONDAY + timedelta(days=1))

    run = run_scanner(user, create_scanner(user).id)

    assert (run.candle_timestamp, run.is_delayed) == (get_instant("15:25").timestamp(), False)


@pytest.mark.parametrize(("days_later", "is_delayed"), [(0, False), (1, True)])
def test_scan_after_the_close_reports_whether_its_candle_is_outdated(user, time_machine, days_later, is_delayed):
    create_stock()
    move_clock(time_machine, "20:00", MONDAY + timedelta(days_later))

    run = run_scanner(user, create_scanner(user, timeframe="1h").id)

    assert (run.candle_timestamp, run.is_delayed) == (get_instant("15:15").timestamp(), is_delayed)


def test_instruments_without_data_are_counted_as_skipped(user, api_client):
    for index in range(10):
        create_stock(f"STOCK{index}", [101] * 60 if index < 7 else [])

    run = request_scan(api_client, create_scanner(user)).json()

    assert (run["scanned_count"], run["skipped_count"]) == (7, 3)
    assert get_skipped_symbols(run) == {"no_candles": ["STOCK7", "STOCK8", "STOCK9"]}


def test_scan_without_any_data_is_an_error_that_costs_no_quota(user, api_client):
    for index in range(10):
        create_stock(f"STOCK{index}", [])

    error = request_scan(api_client, create_scanner(user)).json()

    assert (error["code"], error["message"]) == ("scan_failed", "Nothing in Banks could be scanned: no prices (10).")
    assert (ScanRun.objects.count(), get_used_quota(user)) == (0, 0)


def test_instrument_is_not_matched_on_an_older_candle(user, api_client):
    create_stock("SBIN")
    create_stock("HALTED", [101] * 10)

    run = request_scan(api_client, create_scanner(user)).json()

    assert list_matched_symbols(run) == ["SBIN"]
    assert get_skipped_symbols(run) == {"no_latest_candle": ["HALTED"]}


def test_instrument_with_a_short_history_is_skipped(user, api_client):
    store_closes(create_stock("SBIN"), [90] * 375, day=date(2024, 5, 31))
    create_stock("NEWLISTING")

    run = request_scan(api_client, create_scanner(user, conditions=ABOVE_SMA_20)).json()

    assert get_skipped_symbols(run) == {"insufficient_history": ["NEWLISTING"]}


def test_saved_list_names_its_expired_and_unresolvable_members(user, api_client):
    members = [create_stock(), create_future("GOLDM", date(2024, 5, 3)), create_dynamic_contract("GOLDM")]
    universe = create_list_universe(user, [instrument.symbol for instrument in members])

    run = request_scan(api_client, create_scanner(user, universe=universe)).json()

    assert get_skipped_symbols(run) == {"not_listed": ["GOLDM24MAYFUT"], "no_contract": ["GOLDM-FUT"]}


def test_index_universe_holds_only_its_members(user, api_client):
    MarketIndex.objects.create(name="Nifty 50").members.add(create_stock("SBIN"))
    create_stock("PNB")
    scanner = create_scanner(user, universe={"kind": "basket", "value": "Nifty 50"})

    assert list_matched_symbols(request_scan(api_client, scanner).json()) == ["SBIN"]


def test_dynamic_contract_resolves_at_scan_time(user, time_machine):
    create_dynamic_contract("CRUDEOILM")
    for expiry, price in [(date(2024, 6, 5), 6000), (date(2024, 7, 19), 6100)]:
        store_closes(create_future("CRUDEOILM", expiry), [price] * 120, start_time=time(9))
    scanner = create_scanner(user, universe={"kind": "basket", "value": "commodity_fut"})

    [match_before_roll] = run_scanner(user, scanner.id).matches
    move_clock(time_machine, "08:00", date(2024, 6, 4))
    [match_after_roll] = run_scanner(user, scanner.id).matches

    assert (match_before_roll["symbol"], match_before_roll["values"]) == ("CRUDEOILM-FUT", [6000])
    assert (match_after_roll["symbol"], match_after_roll["values"]) == ("CRUDEOILM-FUT", [6100])


def test_daily_scan_during_a_session_uses_the_previous_day(user):
    friday = date(2024, 5, 31)
    store_candles(create_stock(), Timeframe.DAY_1, build_daily_candles(friday, [105]))

    run = run_scanner(user, create_scanner(user, timeframe="1D").id)

    assert (run.candle_timestamp, run.is_delayed) == (get_instant("00:00", friday).timestamp(), False)


def test_changed_conditions_mark_no_match_as_new(user, api_client):
    create_stock(closes=[95] * 60)
    scanner = create_scanner(user)
    request_scan(api_client, scanner)
    conditions = build_group(build_condition(comparator=">", right=90))
    api_client.put(f"/scanners/{scanner.id}", build_scanner_data(conditions=conditions))

    run = request_scan(api_client, scanner).json()

    assert (run["match_count"], run["new_match_count"]) == (1, 0)


def test_scan_beyond_the_daily_quota_is_refused(user, api_client):
    create_stock()
    scanner = create_scanner(user)
    set_used_quota(user, 49)

    responses = [request_scan(api_client, scanner) for _ in range(2)]

    assert [response.json().get("code") for response in responses] == [None, "quota_exceeded"]
    assert scanner.runs.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_scanners_cannot_exceed_the_quota(user):
    create_stock()
    scanners = [create_scanner(user) for _ in range(3)]
    set_used_quota(user, 49)

    run_concurrently(lambda: run_scanner(user, scanners.pop().id), thread_count=3)

    assert (ScanRun.objects.count(), get_used_quota(user)) == (1, 50)


def test_expired_plan_blocks_scanning_but_not_the_order_book(user, api_client):
    create_stock()
    scanner = create_scanner(user)
    expire_plan(user)

    assert request_scan(api_client, scanner).json()["code"] == "plan_expired"
    assert api_client.post("/scanners", build_scanner_data()).json()["code"] == "plan_expired"
    assert api_client.get("/orders").status_code == 200


def test_query_count_does_not_grow_with_the_universe(user):
    def count_queries():
        with CaptureQueriesContext(connection) as queries:
            run_scanner(user, scanner.id)
        return len(queries)

    create_stock()
    scanner = create_scanner(user)
    set_used_quota(user, 0)
    initial_count = count_queries()
    for index in range(5):
        create_stock(f"STOCK{index}")

    assert count_queries() == initial_count
