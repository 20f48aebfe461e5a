import pytest

from apps.brokers.events import link_deleting
from apps.orders.errors import WorkingOrdersError
from apps.orders.tests.builders import create_paper_position


def list_order_ids(api_client, **query):
    return [order["id"] for order in api_client.get("/orders", query).data["results"]]


def test_order_book_has_only_the_orders_of_today(trader, api_client, time_machine):
    trader.place_order()
    time_machine.shift(24 * 3600)
    trader.set_price(500)
    order = trader.place_order()

    assert list_order_ids(api_client) == [str(order.id)]


def test_order_book_filters_by_group(trader, api_client, user):
    trader.place_order()
    open_order = trader.place_open_order()
    position = create_paper_position(user, trader.instrument)

    assert list_order_ids(api_client, group="working") == [str(open_order.id)]
    assert list_order_ids(api_client, group="paper") == [str(position.entry_order_id)]


def test_summary_totals_live_and_paper_orders_apart(trader, api_client, user):
    trader.place_order()
    trader.place_open_order()
    create_paper_position(user, trader.instrument, quantity=3, price=100)

    assert api_client.get("/orders/summary").data == {
        "working_count": 1,
        "live": {"order_count": 2, "traded_value": 5000},
        "paper": {"order_count": 1, "traded_value": 300},
    }


def test_order_book_takes_one_query(create_trader, api_client, django_assert_num_queries):
    trader = create_trader()
    for _ in range(3):
        trader.place_order()

    with django_assert_num_queries(1):
        api_client.get("/orders")


def test_another_user_can_neither_read_nor_cancel_an_order(create_trader, api_client, other_user):
    trader = create_trader()
    order = trader.place_open_order()
    api_client.force_authenticate(other_user)

    assert list_order_ids(api_client) == []
    assert api_client.get(f"/orders/{order.id}").status_code == 404
    assert trader.post_cancellation(order).status_code == 404


def test_cancellation_reaches_the_broker(trader):
    assert trader.post_cancellation(trader.place_open_order()).data["status"] == "cancelled"
    assert trader.broker_orders[0].status == "cancelled"


def test_repeated_cancellation_succeeds(trader):
    order = trader.place_open_order()
    trader.post_cancellation(order)

    assert trader.post_cancellation(order).data["status"] == "cancelled"


def test_cancelled_order_keeps_its_partial_fill(trader):
    trader.linked.script(outcomes=["partial_fill"])

    order = trader.post_cancellation(trader.place_order()).data

    assert (order["status"], order["filled_quantity"]) == ("cancelled", 5)


def test_fill_that_precedes_the_cancellation_is_reported(trader):
    trader.linked.script(outcomes=["fills_before_cancel"])
    order = trader.place_order()

    assert trader.post_cancellation(order).data["code"] == "order_not_cancellable"
    order.refresh_from_db()
    assert order.status == "complete"


def test_cancellation_needs_the_token_of_the_phone(trader, api_client):
    order = trader.place_open_order()

    assert api_client.post(f"/orders/{order.id}/cancel").data["code"] == "broker_token_expired"
    assert trader.broker_orders[0].status == "open"


def test_link_with_a_working_order_cannot_be_deleted(trader):
    trader.place_open_order()

    with pytest.raises(WorkingOrdersError):
        link_deleting.send(None, link=trader.linked.link)
