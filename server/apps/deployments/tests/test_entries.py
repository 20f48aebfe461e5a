from datetime import time

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.deployments.models import Bot, Signal
from apps.deployments.tests.builders import MONDAY, TUESDAY, build_close_group, create_deployment, list_signals
from apps.market.candles.writing import store_candles
from apps.market.tests.builders import build_daily_candles
from apps.strategies.tests.builders import build_group
from engine.timeframes import Timeframe

DAILY_CLOSE_GROUP = build_group({"left": {"key": "close", "timeframe": "1D"}, "comparator": ">", "right": 100})


def test_paper_signal_opens_a_position_without_a_broker_call(user, market, broker_sandbox):
    broker_sandbox.link_account(user)
    create_deployment(user)

    market.close_candles(100, 101)

    position = user.paper_positions.get()
    assert (position.quantity, position.entry_price) == (10, 101)
    assert Signal.objects.get().acted
    assert broker_sandbox.requests == []


def test_signal_has_the_operand_values(api_client, user, market):
    create_deployment(user)
    market.close_candle(101)

    [condition] = api_client.get(f"/signals/{Signal.objects.get().id}").data["conditions"]

    assert (condition["left_value"], condition["right_value"], condition["is_met"]) == (101, 100, True)


def test_signal_sends_a_notification_that_opens_it(trader, market):
    create_deployment(trader.user, "live")

    market.close_candle(1500)

    notification = trader.user.notifications.get()
    assert notification.title == "Buy 10 RELIANCE at ₹1,500.00"
    assert notification.body == "Entry conditions met in EMA cross. Close is above 100"
    assert notification.link == f"niyam://alerts/{Signal.objects.get().id}"


def test_reading_a_signal_marks_only_its_notification_as_read(api_client, user, market):
    deployment, _ = create_deployment(user), create_deployment(user)
    market.close_candle(200)
    signal = deployment.signals.get()

    api_client.post(f"/signals/{signal.id}/read")

    assert user.notifications.exclude(read_at=None).get().link == f"niyam://alerts/{signal.id}"


def test_longer_time_frame_is_checked_only_at_its_close(user, market):
    create_deployment(user, timeframe="5m")

    market.close_candles(101, 102, 103, 104, 105)

    assert list_signals() == [("entry_condition", 105)]


def test_ignored_alert_repeats_only_after_the_group_was_false(trader, market):
    create_deployment(trader.user, "live")

    market.close_candles(101, 102, 103, 99, 104)

    assert list_signals() == [("entry_condition", 101), ("entry_condition", 104)]


def test_candle_of_an_exit_condition_raises_no_entry(user, market):
    create_deployment(user, exit=build_close_group(">", 101))

    market.close_candles(101, 102, 103)

    assert list_signals() == [("entry_condition", 101), ("exit_condition", 102), ("entry_condition", 103)]


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"entry_start_time": time(11)}, "outside_entry_hours"),
        ({"square_off_time": time(10, 1)}, "outside_entry_hours"),
        ({"sizing": "capital_pct", "sizing_value": 1, "capital": 1000}, "zero_quantity"),
    ],
)
def test_strategy_rule_skips_the_entry(user, market, fields, expected_reason):
    create_deployment(user, **fields)

    market.close_candle(101)

    assert (list_signals(), Bot.objects.get().skip_reason) == ([], expected_reason)


def test_max_trades_per_day_skips_a_further_entry(user, market):
    create_deployment(user, max_trades_per_day=1)

    market.close_candles(200, 210)

    assert (user.paper_positions.count(), Bot.objects.get().skip_reason) == (1, "max_trades")


@pytest.mark.parametrize(("holding_mode", "expected"), [("overnight", [("entry_condition", 97)]), ("intraday", [])])
def test_last_candle_signals_at_the_next_first_price_only_if_overnight(user, market, holding_mode, expected):
    create_deployment(user, holding_mode=holding_mode)
    market.close_session(101)

    market.open_session(TUESDAY, 97)
    market.publish_tick(98)

    assert list_signals() == expected


@pytest.mark.parametrize("fields", [{"timeframe": "1D"}, {"entry": DAILY_CLOSE_GROUP}])
def test_last_candle_is_evaluated_with_the_official_close(user, market, fields):
    create_deployment(user, holding_mode="overnight", **fields)
    market.close_session(99)
    store_candles(market.instrument, Timeframe.DAY_1, build_daily_candles(MONDAY, [101]))

    market.open_session(TUESDAY, 102)

    assert list_signals() == [("entry_condition", 102)]


def test_older_daily_candle_never_replaces_a_missing_one(user, market):
    store_candles(market.instrument, Timeframe.DAY_1, build_daily_candles(MONDAY, [101, 99])[:1])
    create_deployment(user, holding_mode="overnight", entry=DAILY_CLOSE_GROUP)
    market.close_session(99)

    market.open_session(TUESDAY, 99)

    assert (list_signals(), Bot.objects.get().skip_reason) == ([], "no_daily_candle")


def test_daily_strategy_deployed_in_the_evening_enters_at_the_next_open(user, market):
    market.move_to(MONDAY, time(20))
    store_candles(market.instrument, Timeframe.DAY_1, build_daily_candles(MONDAY, [101]))
    create_deployment(user, timeframe="1D", holding_mode="overnight")

    market.open_session(TUESDAY, 102)

    assert list_signals() == [("entry_condition", 102)]


def test_deployment_during_a_session_ignores_the_previous_close(user, market):
    store_candles(market.instrument, Timeframe.DAY_1, build_daily_candles(MONDAY, [101]))
    market.move_to(TUESDAY, time(9, 15))
    market.store_candle(102)
    create_deployment(user, timeframe="1D", holding_mode="overnight")

    market.close_candle(102)
    market.publish_tick(102)

    assert list_signals() == []


@pytest.mark.parametrize("close", [99, 101])
def test_query_count_of_a_candle_does_not_grow_with_the_deployments(user, other_user, market, close):
    def count_queries():
        with CaptureQueriesContext(connection) as queries:
            market.close_candle(close)
        return len(queries)

    create_deployment(user)
    single_count = count_queries()
    for _ in range(5):
        create_deployment(other_user)

    assert count_queries() == single_count
