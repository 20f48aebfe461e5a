from decimal import Decimal

import pytest
from django.db import IntegrityError

from apps.brokers.clients import get_trading_client
from apps.brokers.instruments import get_instrument_reference
from apps.common.tests.concurrency import run_concurrently
from apps.orders.models import Order
from engine.markets import HoldingMode, Side
from integrations.broker_types import OrderRequest, OrderType


def place_external_sale(trader, quantity):
    request = OrderRequest(
        instrument=get_instrument_reference(trader.linked.link.broker, trader.instrument),
        side=Side.SELL,
        quantity=quantity,
        order_type=OrderType.LIMIT,
        limit_price=Decimal(520),
        product=HoldingMode.INTRADAY,
        tag="external",
    )
    get_trading_client(trader.linked.link, trader.linked.access_token).place_order(request)


@pytest.mark.parametrize(("position_quantity", "side"), [(6, "sell"), (-6, "buy")])
def test_exit_is_reduced_to_the_position_at_the_broker(trader, position_quantity, side):
    trader.add_position(position_quantity)

    order = trader.post_exit(side=side, quantity=10).data

    assert (order["requested_quantity"], order["quantity"]) == (10, 6)
    assert trader.get_position_quantity() == 0


def test_partial_exit_leaves_the_rest(trader):
    trader.add_position(10)

    trader.post_exit(quantity=4)

    assert trader.get_position_quantity() == 6


@pytest.mark.parametrize(("quantity", "product"), [(0, "intraday"), (-10, "intraday"), (10, "overnight")])
def test_exit_without_a_matching_position_sends_nothing(trader, quantity, product):
    trader.add_position(quantity, product)

    assert trader.post_exit().data["code"] == "position_closed"
    assert trader.broker_orders == []


def test_delivery_exit_counts_holdings_and_purchases_of_today(trader):
    trader.add_holding(10, exchange="BSE")
    trader.add_position(5, "overnight")

    assert trader.post_exit(product="overnight", quantity=100).data["filled_quantity"] == 15


def test_holdings_sold_today_are_not_sold_again(trader):
    trader.add_holding(10)
    trader.post_exit(product="overnight", quantity=4)

    assert trader.post_exit(product="overnight", quantity=10).data["filled_quantity"] == 6


def test_sale_of_holdings_is_not_exited_as_a_short(trader):
    trader.add_holding(10)
    trader.post_exit(product="overnight")

    assert trader.post_exit(product="overnight", side="buy").data["code"] == "position_closed"


@pytest.mark.parametrize("outcome", ["stays_open", "read_timeout"])
@pytest.mark.parametrize("is_exit", [True, False])
def test_working_exit_blocks_a_second_sale(trader, outcome, is_exit):
    trader.add_position(10)
    trader.linked.script(outcomes=[outcome])
    trader.post_exit()

    assert trader.post_order(side="sell", is_exit=is_exit).data["code"] == "exit_in_progress"
    assert len(trader.broker_orders) == 1


def test_database_refuses_a_second_working_exit(create_trader):
    trader = create_trader()
    trader.place_open_order()
    trader.place_open_order()

    with pytest.raises(IntegrityError, match="order_one_working_exit_per_position"):
        Order.objects.update(is_exit=True)


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("fields", [{}, {"idempotency_key": "idempotency-key-1"}])
def test_concurrent_exits_close_the_position_once(trader, fields):
    trader.add_position(10)

    responses = run_concurrently(lambda: trader.post_exit(**fields), 6)

    assert {response.status_code for response in responses} <= {201, 409}
    assert len(trader.broker_orders) == 1
    assert trader.get_position_quantity() == 0


def test_exit_leaves_the_quantity_of_an_order_placed_outside_niyam(trader):
    trader.add_position(10)
    place_external_sale(trader, 4)

    assert trader.post_exit().data["quantity"] == 6


def test_exit_is_refused_when_an_external_order_covers_the_position(trader):
    trader.add_position(10)
    place_external_sale(trader, 10)

    assert trader.post_exit().data["code"] == "exit_in_progress"


def test_exit_leaves_the_quantity_of_a_sale_with_an_unknown_outcome(trader):
    trader.add_position(10)
    trader.linked.script(outcomes=["read_timeout"])
    trader.place_order(side="sell", quantity=7)

    assert trader.post_exit().data["quantity"] == 3


def test_failed_position_read_does_not_block_the_next_exit(trader):
    trader.add_position(10)
    trader.linked.script(refusal="unavailable")
    assert trader.post_exit().data["code"] == "broker_unavailable"
    trader.linked.script(refusal=None)

    assert trader.post_exit().data["status"] == "complete"
