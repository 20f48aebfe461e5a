import pytest

from apps.orders.events import order_updated
from apps.orders.reconciliation import LAPSED_MESSAGE
from apps.orders.tests.builders import reconcile_order


@pytest.fixture
def place_missing_order(trader, time_machine, settings):
    """Return a function that places an order which is rejected as absent, and appears on `release_orders`."""

    def place_order(**fields):
        trader.linked.script(outcomes=["gateway_timeout"])
        order = reconcile_order(trader.place_order(**fields))
        time_machine.shift(settings.ORDER_ABSENCE_TIMEOUT_SECONDS)
        trader.set_price(500)
        assert reconcile_order(order).status == "rejected"
        return order

    return place_order


def test_open_limit_order_completes_when_the_price_reaches_it(trader):
    order = trader.place_open_order()
    assert order.status == "open"

    trader.set_price(489)

    assert (reconcile_order(order).status, order.average_price) == ("complete", 490)


def test_stale_order_book_does_not_move_an_order_backwards(trader):
    trader.linked.script(outcomes=["partial_fill"])
    order = trader.place_order()
    trader.linked.script(is_next_order_book_stale=True)

    reconcile_order(order)

    assert (order.status, order.filled_quantity, order.average_price) == ("open", 5, 500)


def test_each_fill_is_announced_once(trader, record_events):
    trader.linked.script(outcomes=["partial_fill"])
    order = trader.place_order()
    events = record_events(order_updated)

    reconcile_order(order)
    trader.linked.script(release_orders=True)
    reconcile_order(order)
    reconcile_order(order)

    assert [(event["previous_filled_quantity"], event["order"].filled_quantity) for event in events] == [(5, 10)]


def test_absence_from_one_late_read_does_not_reject_an_order(trader, time_machine):
    trader.linked.script(outcomes=["lost"])
    order = trader.place_order()
    time_machine.shift(3600)

    assert reconcile_order(order).is_outcome_unknown


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, "pending"), (0, "rejected")])
def test_absent_order_is_rejected_at_the_timeout(trader, time_machine, settings, offset_seconds, expected_status):
    trader.linked.script(outcomes=["lost"])
    order = reconcile_order(trader.place_order())

    time_machine.shift(settings.ORDER_ABSENCE_TIMEOUT_SECONDS + offset_seconds)

    assert reconcile_order(order).status == expected_status


def test_order_that_appears_after_its_rejection_is_corrected_and_reported(trader, place_missing_order):
    order = place_missing_order()
    trader.linked.script(release_orders=True)

    reconcile_order(order)

    assert (order.status, order.filled_quantity) == ("complete", 10)
    assert trader.user.notifications.get(kind="warning").link == f"niyam://orders/{order.id}"


def test_open_order_that_appears_after_its_rejection_can_be_cancelled(trader, place_missing_order):
    order = place_missing_order(order_type="limit", limit_price=490)
    trader.linked.script(release_orders=True)

    assert trader.post_cancellation(reconcile_order(order)).data["status"] == "cancelled"


@pytest.fixture
def replaced_exit(trader, place_missing_order):
    """A missing exit that has appeared as open after another exit was placed."""
    trader.add_position(10)
    exit_fields = {"side": "sell", "is_exit": True, "order_type": "limit"}
    order = place_missing_order(limit_price=510, **exit_fields)
    trader.place_order(limit_price=520, **exit_fields)
    trader.linked.script(release_orders=True)
    return reconcile_order(order)


def test_exit_that_appears_beside_its_replacement_is_reported(trader, replaced_exit):
    assert trader.user.notifications.get(kind="warning").link == f"niyam://orders/{replaced_exit.id}"


def test_exit_that_appears_beside_its_replacement_is_polled_until_it_fills(trader, replaced_exit):
    trader.set_price(510)

    assert reconcile_order(replaced_exit).status == "complete"


def test_missing_order_of_an_earlier_day_is_not_polled(trader, place_missing_order, time_machine):
    order = place_missing_order()
    time_machine.shift(15 * 3600)
    trader.sandbox.requests.clear()

    reconcile_order(order)

    assert trader.sandbox.requests == []


def test_failed_reads_do_not_count_as_absence(trader, time_machine):
    trader.linked.script(outcomes=["read_timeout"])
    order = reconcile_order(trader.place_order())
    trader.linked.script(refusal="unavailable")
    time_machine.shift(3600)

    assert reconcile_order(order).is_outcome_unknown


def test_order_of_an_earlier_day_lapses(trader, time_machine):
    order = trader.place_open_order()
    time_machine.shift(24 * 3600)

    assert (reconcile_order(order).status, order.status_message) == ("cancelled", LAPSED_MESSAGE)


def test_account_without_working_orders_is_not_polled(trader):
    order = trader.place_order()
    trader.sandbox.requests.clear()

    reconcile_order(order)

    assert trader.sandbox.requests == []
