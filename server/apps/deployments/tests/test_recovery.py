from datetime import time
from threading import Barrier
from unittest.mock import Mock

import pytest
from django.db import OperationalError, connection
from kombu.exceptions import OperationalError as BrokerConnectionError

from apps.common.redis import get_redis_client
from apps.common.tests.concurrency import run_concurrently
from apps.deployments.bots import runner
from apps.deployments.models import Bot, RiskLimits, Signal
from apps.deployments.tasks import check_prices, run_bots, sync_positions
from apps.deployments.tests.builders import MONDAY, TUESDAY, Market, build_close_group, create_deployment, list_signals
from apps.market.tests.builders import create_instruments, set_quote
from apps.notifications.tasks import send_fallback_emails
from apps.orders.tasks import reconcile_orders


@pytest.fixture
def lose_queued_tasks(monkeypatch):
    monkeypatch.setattr(run_bots, "delay", Mock())
    monkeypatch.setattr("apps.deployments.tasks.TIME_SLICE_SECONDS", 60)


def close_first_candles(time_machine, instruments, close):
    for instrument in instruments:
        market = Market(time_machine, instrument)
        market.move_to(MONDAY, time(10))
        market.close_candle(close)


def test_repeated_announcement_and_task_create_nothing_twice(user, market):
    create_deployment(user)
    market.close_candle(200)

    market.announce_candles()
    run_bots()

    assert Signal.objects.count() == user.orders.count() == user.notifications.count() == 1


def test_lost_tasks_are_made_up_candle_by_candle(user, market, lose_queued_tasks):
    create_deployment(user, exit=build_close_group(">", 101))
    market.close_candles(100, 101, 102, 99)

    run_bots()

    assert list_signals() == [("entry_condition", 101), ("exit_condition", 102)]


def test_open_that_no_worker_saw_is_made_up_from_the_first_candle(user, market):
    create_deployment(user, timeframe="1h", holding_mode="overnight")
    market.close_session(101)
    market.move_to(TUESDAY, time(9, 15))
    market.close_candle(103, open=102, low=102)

    check_prices()

    assert list_signals() == [("entry_condition", 102)]


def test_candle_checked_after_the_alert_window_raises_no_entry(user, market, lose_queued_tasks):
    create_deployment(user)
    market.close_candles(101, 99, 99, 99, 99, 99)

    run_bots()

    assert (list_signals(), Bot.objects.get().skip_reason) == ([], "late")


def test_late_task_raises_no_entry_for_a_close_at_which_a_position_was_held(user, market, lose_queued_tasks):
    create_deployment(user)
    market.close_candle(200)
    run_bots()
    market.close_candle(200)
    market.publish_tick(195)

    run_bots()

    assert list_signals() == [("entry_condition", 200), ("stop_loss", 195)]


def test_worker_that_dies_before_its_commit_loses_and_doubles_nothing(
    transactional_db, user, market, lose_queued_tasks, monkeypatch
):
    create_deployment(user)
    market.close_candle(200)

    def drop_connection(*_):
        assert Signal.objects.count() == 1
        connection.cursor().execute("SELECT pg_terminate_backend(pg_backend_pid())")

    with monkeypatch.context() as patch:
        patch.setattr(runner, "schedule_cursor", drop_connection)
        with pytest.raises(OperationalError):
            run_bots()
    assert not Signal.objects.exists()
    run_bots()

    assert Signal.objects.count() == user.orders.count() == user.notifications.count() == 1


def test_redis_outage_at_a_candle_close_loses_no_signal(transactional_db, user, market, monkeypatch):
    create_deployment(user)

    def refuse_connection():
        raise BrokerConnectionError

    monkeypatch.setattr(run_bots, "delay", refuse_connection)
    market.close_candle(200)
    get_redis_client().flushdb()

    run_bots()
    set_quote(market.instrument, 200)
    run_bots()

    assert list_signals() == [("entry_condition", 200)]


def test_feed_that_stays_stale_blocks_the_entry(user, market, time_machine, lose_queued_tasks):
    create_deployment(user)
    market.close_candle(200)
    time_machine.shift(61)

    run_bots()

    assert (list_signals(), Bot.objects.get().skip_reason) == ([], "stale_feed")


def test_backfilled_candles_raise_the_missed_exit_but_no_entry(user, market):
    create_deployment(user)
    market.close_candles(200, 200)
    for close in [199, 195, *[200] * 8]:
        market.store_candle(close)
    set_quote(market.instrument, 200)

    market.announce_candles(is_backfill=True)
    market.close_candle(201)

    assert list_signals() == [("entry_condition", 200), ("stop_loss", 195), ("entry_condition", 201)]


def test_concurrent_workers_fill_one_signal_once(transactional_db, user, market, lose_queued_tasks):
    create_deployment(user, quantity=5)
    market.close_candle(200)

    assert run_concurrently(run_bots, 4) == [None] * 4
    assert (user.orders.count(), user.paper_positions.get().quantity) == (1, 5)


def test_concurrent_price_checks_exit_once(transactional_db, user, market):
    create_deployment(user)
    market.close_candle(200)
    set_quote(market.instrument, 190)

    assert run_concurrently(check_prices, 4) == [None] * 4
    assert user.orders.count() == Signal.objects.count() == 2


def test_concurrent_workers_share_the_limit_on_open_positions(
    transactional_db, user, time_machine, lose_queued_tasks, monkeypatch
):
    monkeypatch.setattr(runner, "BATCH_SIZE", 1)
    instruments = create_instruments(8)
    RiskLimits.objects.create(user=user, type="paper", max_open_positions=3)
    create_deployment(user, instruments=[instrument.symbol for instrument in instruments])
    close_first_candles(time_machine, instruments, 200)

    assert run_concurrently(run_bots, 4) == [None] * 4
    assert user.paper_positions.count() == 3


def test_workers_that_claim_several_time_frames_do_not_deadlock(
    transactional_db, user, other_user, market, lose_queued_tasks, monkeypatch
):
    market.move_to(MONDAY, time(10, 14))
    # In the order of claiming, so that the two batches have their users in opposite orders.
    for timeframe, owner in {"15m": user, "1m": other_user, "3m": other_user, "5m": user}.items():
        create_deployment(owner, timeframe=timeframe)
    market.close_candle(200)
    barrier, run_cursors = Barrier(2, timeout=30), runner.run_cursors

    def run_cursors_and_wait(*arguments):
        run_cursors(*arguments)
        if arguments[0][0].timeframe in ("15m", "3m"):
            barrier.wait()

    monkeypatch.setattr(runner, "BATCH_SIZE", 2)
    monkeypatch.setattr(runner, "run_cursors", run_cursors_and_wait)

    assert run_concurrently(run_bots, 2) == [None] * 2
    assert Signal.objects.count() == 4


def test_error_in_one_instrument_delays_only_that_instrument(user, time_machine, lose_queued_tasks, monkeypatch):
    failing_instrument, other_instrument = instruments = create_instruments(2)
    create_deployment(user, instruments=[instrument.symbol for instrument in instruments])
    close_first_candles(time_machine, instruments, 200)

    def fail_for_one_instrument(_, run):
        if run.contract == failing_instrument:
            raise ValueError("injected fault")
        return True

    with monkeypatch.context() as patch:
        patch.setattr(runner, "has_work", fail_for_one_instrument)
        run_bots()
    assert Signal.objects.get().instrument == other_instrument

    Market(time_machine, failing_instrument).close_candle(201)
    run_bots()
    assert Signal.objects.get(instrument=failing_instrument).price == 200


@pytest.mark.parametrize("task", [reconcile_orders, sync_positions, send_fallback_emails], ids=lambda task: task.name)
def test_task_that_waits_for_a_broker_or_smtp_is_not_on_the_queue_of_the_bots(task):
    def get_queue_name(routed_task):
        return routed_task.app.amqp.router.route({}, routed_task.name)["queue"].name

    assert get_queue_name(task) not in (get_queue_name(run_bots), get_queue_name(check_prices))
