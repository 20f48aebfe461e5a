from datetime import time

import pytest
from django.utils import timezone

from apps.common.redis import get_redis_client
from apps.deployments.models import Position
from apps.deployments.tasks import run_housekeeping, schedule_position_syncs
from apps.deployments.tests.builders import MONDAY, TUESDAY, create_deployment, list_warnings, post_stop_loss
from apps.market.candles.writing import apply_split
from apps.orders.models import Order
from apps.orders.tasks import schedule_reconciliation
from engine.ist import to_timestamp


@pytest.fixture
def sync_twice(time_machine):
    def run_syncs():
        schedule_position_syncs()
        time_machine.shift(30)
        schedule_position_syncs()

    return run_syncs


def test_exit_from_portfolio_closes_the_position_at_its_fill_price(trader, open_live_position):
    open_live_position()
    trader.set_price(505)

    trader.post_exit()

    position = Position.objects.get()
    assert (position.open_quantity, position.exit_price) == (0, 505)
    assert not trader.user.notifications.filter(kind="info").exists()


def test_one_read_without_the_position_does_not_close_it(trader, open_live_position):
    open_live_position()
    trader.add_position(-10)

    schedule_position_syncs()

    assert Position.objects.get().open_quantity == 10


def test_two_reads_reduce_the_position_to_what_the_broker_holds(trader, open_live_position, sync_twice):
    open_live_position()
    trader.add_position(-4)

    sync_twice()

    assert Position.objects.get().open_quantity == 6
    assert trader.user.notifications.get(kind="info").title == "4 RELIANCE closed outside the deployment"


def test_shares_that_a_split_has_not_credited_yet_do_not_count_as_sold(market, open_live_position, sync_twice):
    open_live_position(holding_mode="overnight")
    apply_split(market.instrument, price_ratio=0.5, before_timestamp=to_timestamp(TUESDAY))

    sync_twice()

    assert Position.objects.get().open_quantity == 20


def test_stop_order_that_outlives_its_position_is_reported(trader, open_live_position, sync_twice):
    post_stop_loss(trader, open_live_position())
    trader.add_position(-10)

    sync_twice()

    assert list_warnings(trader.user) == ["Cancel your RELIANCE stop-loss order"]


def test_cancelled_stop_order_under_an_open_position_is_reported(trader, open_live_position):
    stop_id = post_stop_loss(trader, open_live_position()).data["id"]

    trader.post_cancellation(Order.objects.get(id=stop_id))

    assert list_warnings(trader.user) == ["RELIANCE is unprotected: its stop-loss order was cancelled"]


def test_stop_order_that_lapses_under_an_overnight_position_is_reported_once(trader, market, open_live_position):
    post_stop_loss(trader, open_live_position(holding_mode="overnight"))

    market.move_to(MONDAY, time(15, 30))
    run_housekeeping()
    assert list_warnings(trader.user) == ["RELIANCE is unprotected: its stop-loss order lapsed"]

    market.move_to(TUESDAY, time(0, 1))
    schedule_reconciliation()
    assert len(list_warnings(trader.user)) == 1


def test_stale_feed_warns_only_users_with_positions_and_only_once(user, other_user, market, time_machine):
    create_deployment(user)
    market.close_candle(200)
    create_deployment(other_user)

    for _ in range(2):
        time_machine.shift(70)
        run_housekeeping()

    assert (list_warnings(user), list_warnings(other_user)) == (["NSE prices are delayed"], [])


def test_restart_of_redis_alone_raises_no_stale_warning(user, market):
    create_deployment(user)
    market.close_candle(200)
    get_redis_client().flushdb()

    run_housekeeping()

    assert list_warnings(user) == []


@pytest.mark.parametrize(
    ("deployment_type", "is_link_expired", "time_of_day", "expected_count"),
    [
        ("live", True, time(8, 45), 1),
        ("live", True, time(8), 0),
        ("live", False, time(9), 0),
        ("paper", True, time(9), 0),
    ],
)
def test_relink_reminder_comes_once_before_the_open(
    trader, market, deployment_type, is_link_expired, time_of_day, expected_count
):
    create_deployment(trader.user, deployment_type)
    if is_link_expired:
        trader.user.broker_links.update(token_expires_at=timezone.now())
    market.move_to(TUESDAY, time_of_day)

    run_housekeeping()
    run_housekeeping()

    assert len(list_warnings(trader.user)) == expected_count
