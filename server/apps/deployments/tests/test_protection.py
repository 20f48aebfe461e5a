"""A live position never loses its stop-loss order or its monitoring without a warning."""

import pytest

from apps.deployments.lifecycle import stop_deployment
from apps.deployments.models import Position, Signal
from apps.deployments.tasks import run_housekeeping, schedule_position_syncs
from apps.deployments.tests.builders import list_warnings, post_execution, post_position_exit, post_stop_loss
from apps.orders.tasks import schedule_reconciliation

UNPROTECTED_TITLE = "RELIANCE is unprotected: its stop-loss order was cancelled"
UNMONITORED_TITLE = "Your RELIANCE entry filled, but gets no exit alerts"


@pytest.fixture
def missing_entry_signal(trader, raise_entry_alert, time_machine, settings):
    """A signal whose order was rejected as absent, and which the broker fills on `release_orders`."""
    signal = raise_entry_alert()
    trader.linked.script(outcomes=["gateway_timeout"])
    post_execution(trader, signal)
    schedule_reconciliation()
    time_machine.shift(settings.ORDER_ABSENCE_TIMEOUT_SECONDS)
    schedule_reconciliation()
    return signal


def test_rejected_exit_warns_and_opens_the_alert_that_replaces_the_stop(trader, open_live_position):
    position = open_live_position()
    post_stop_loss(trader, position)
    trader.linked.script(outcomes=["rejected_in_response"])

    post_position_exit(trader, position)

    warning = trader.user.notifications.get(kind="warning")
    assert (warning.title, warning.link) == (UNPROTECTED_TITLE, f"niyam://alerts/{Signal.objects.get().id}")
    assert post_stop_loss(trader, position).data["status"] == "open"


@pytest.mark.parametrize(("quantity", "expected_count"), [(4, 1), (6, 1), (10, 0)])
def test_exit_from_portfolio_warns_if_it_leaves_a_part_unprotected(
    trader, open_live_position, quantity, expected_count
):
    post_stop_loss(trader, open_live_position())

    trader.post_exit(quantity=quantity)

    assert list_warnings(trader.user) == [UNPROTECTED_TITLE] * expected_count


def test_exit_that_cancels_the_stop_of_another_deployment_warns(trader, open_live_position):
    position, other_position = open_live_position(), open_live_position()
    post_stop_loss(trader, other_position)
    trader.add_position(-5)

    post_position_exit(trader, position)

    assert list_warnings(trader.user) == [UNPROTECTED_TITLE]


def test_entry_that_fills_after_its_deployment_stopped_is_reported(trader, raise_entry_alert):
    signal = raise_entry_alert()
    post_execution(trader, signal, order_type="limit", limit_price=495)
    stop_deployment(trader.user, signal.deployment_id)

    trader.set_price(494)
    schedule_reconciliation()

    assert list_warnings(trader.user) == [UNMONITORED_TITLE]


def test_position_of_a_stopped_deployment_is_marked_as_unmonitored(trader, open_live_position):
    stop_deployment(trader.user, open_live_position().deployment_id)

    assert trader.api_client.get(f"/signals/{Signal.objects.get().id}").data["position"]["is_monitored"] is False


def test_missing_entry_that_appears_later_opens_its_position(trader, missing_entry_signal):
    trader.linked.script(release_orders=True)

    schedule_reconciliation()

    assert Position.objects.get().open_quantity == 10


def test_missing_entry_that_appears_beside_a_newer_position_is_reported(trader, market, missing_entry_signal):
    market.close_candles(99, 500)
    post_execution(trader, Signal.objects.latest("triggered_at"))
    trader.linked.script(release_orders=True)

    schedule_reconciliation()

    assert (Position.objects.get().open_quantity, trader.get_position_quantity()) == (10, 20)
    assert UNMONITORED_TITLE in list_warnings(trader.user)


@pytest.mark.parametrize("order_fields", [{}, {"order_type": "limit", "limit_price": 495}], ids=["filled", "working"])
def test_broker_session_that_ends_under_an_entry_is_reported_once(trader, raise_entry_alert, order_fields):
    post_execution(trader, raise_entry_alert(), **order_fields)
    trader.linked.script(expire_token=True)

    for task in (schedule_reconciliation, schedule_position_syncs, run_housekeeping, run_housekeeping):
        task()

    assert list_warnings(trader.user) == ["Log in to Zerodha now"]
