import pytest

from apps.market.tests.builders import create_dynamic_contract
from apps.orders.models import Order
from engine.markets import Broker


def test_market_order_fills_at_the_broker(trader):
    order = trader.post_order().data

    assert (order["symbol"], order["status"]) == ("M&M", "complete")
    assert (order["filled_quantity"], order["average_price"]) == (10, 500)
    assert trader.get_position_quantity() == 10


def test_expired_plan_does_not_block_orders(trader, user):
    user.plan = "expired"
    user.save()

    assert trader.place_order().status == "complete"


def test_dynamic_contract_is_ordered_as_lots_of_its_current_contract(create_trader):
    trader = create_trader("CRUDEOILM", price=6000)

    order = trader.place_order(symbol=create_dynamic_contract("CRUDEOILM").symbol, quantity=2)

    assert order.instrument == trader.instrument
    assert trader.get_position_quantity() == 2


@pytest.mark.parametrize("outcome", ["rejected_in_response", "rejected_in_order_book"])
def test_rejection_is_stored_with_a_message(trader, outcome):
    trader.linked.script(outcomes=[outcome])

    order = trader.place_order()

    assert order.status == "rejected"
    assert order.status_message


def test_rejection_shows_the_message_of_the_broker(trader):
    trader.linked.script(funds=100)

    assert "Insufficient funds" in trader.post_order().data["status_message"]


@pytest.mark.parametrize(("delay_seconds", "expected_code"), [(600, "price_stale"), (6 * 3600, "market_closed")])
def test_order_without_a_live_price_is_refused_and_not_queued(trader, time_machine, delay_seconds, expected_code):
    time_machine.shift(delay_seconds)

    assert trader.post_order().data["code"] == expected_code
    assert not Order.objects.exists()
    assert trader.sandbox.requests == []


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"order_type": "limit", "limit_price": 499.99}, "limit_price"),
        ({"order_type": "limit", "limit_price": 0}, "limit_price"),
        ({"order_type": "limit", "limit_price": "NaN"}, "limit_price"),
        ({"order_type": "limit"}, "limit_price"),
        ({"limit_price": 500}, "limit_price"),
        ({"order_type": "stop_loss"}, "order_type"),
        ({"quantity": 0}, "quantity"),
        ({"quantity": 1.5}, "quantity"),
        ({"symbol": "UNKNOWN"}, "symbol"),
        ({"source": "signal"}, "source"),
        ({"idempotency_key": ""}, "idempotency_key"),
    ],
)
def test_invalid_field_is_refused(create_trader, fields, invalid_field):
    trader = create_trader()

    assert list(trader.post_order(**fields).data["field_errors"]) == [invalid_field]
    assert trader.sandbox.requests == []


def test_quantity_above_the_freeze_limit_is_refused(create_trader):
    response = create_trader("CRUDEOILM", price=6000).post_order(quantity=1001)

    assert response.data["field_errors"] == {"quantity": "The exchange allows at most 1000 lots in one order."}


def test_currency_order_needs_the_exposure_declaration(create_trader):
    trader = create_trader("USDINR", price=88.33)

    assert trader.post_order(quantity=1).data["code"] == "currency_declaration_required"
    assert trader.place_order(quantity=1, has_currency_exposure=True).status == "complete"


def test_currency_exit_needs_no_declaration(create_trader):
    trader = create_trader("USDINR", price=88.33)
    trader.add_position(1)

    assert trader.post_exit(quantity=1).data["status"] == "complete"


def test_segment_that_is_disabled_in_settings_is_refused(create_trader):
    trader = create_trader("CRUDEOILM", broker=Broker.UPSTOX, price=6000)

    assert trader.post_order().data["code"] == "broker_segment_disabled"
    assert trader.sandbox.requests == []


def test_order_at_an_unlinked_broker_is_refused(create_trader):
    assert create_trader().post_order(broker="upstox").data["code"] == "broker_not_linked"


def test_order_without_the_token_of_the_phone_is_refused(trader, api_client):
    assert api_client.post("/orders", trader.build_body()).data["code"] == "broker_token_expired"
    assert trader.sandbox.requests == []


def test_expired_token_expires_the_link_and_leaves_the_order_book_empty(trader, api_client):
    trader.linked.script(expire_token=True)

    response = trader.post_order()

    trader.linked.link.refresh_from_db()
    assert (response.status_code, response.data["code"]) == (409, "broker_token_expired")
    assert not trader.linked.link.is_active
    assert api_client.get("/orders").data["results"] == []


@pytest.mark.parametrize("refusal", ["ip_not_registered", "app_not_approved", "segment_disabled"])
def test_access_denial_is_not_taken_for_expiry(trader, refusal):
    trader.linked.script(refusal=refusal)

    response = trader.post_order()

    trader.linked.link.refresh_from_db()
    assert response.data["code"] == f"broker_{refusal}"
    assert trader.linked.link.is_active


def test_sale_of_holdings_succeeds_with_the_same_key_after_authorisation(create_trader):
    trader = create_trader()
    trader.add_holding(10)
    trader.linked.script(requires_holdings_authorisation=True)
    fields = {"product": "overnight", "idempotency_key": "idempotency-key-1"}
    assert trader.post_exit(**fields).data["code"] == "holdings_authorisation_required"

    trader.linked.script(requires_holdings_authorisation=False)

    assert trader.post_exit(**fields).data["status"] == "complete"
