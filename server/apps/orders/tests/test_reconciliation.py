from apps.orders.events import order_updated
from apps.orders.reconciliation import LAPSED_MESSAGE
from apps.orders.tests.builders import reconcile_order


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


def test_order_that_stays_absent_for_the_timeout_is_rejected(trader, time_machine, settings):
    trader.linked.script(outcomes=["lost"])
    order = reconcile_order(trader.place_order())

    time_machine.shift(settings.ORDER_ABSENCE_TIMEOUT_SECONDS - 1)
    assert reconcile_order(order).is_outcome_unknown
    time_machine.shift(1)
    assert reconcile_order(order).status == "rejected"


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
