from unittest.mock import patch

import pytest
from django.db import transaction

from apps.common.tests.concurrency import run_concurrently
from apps.orders.models import Order
from apps.orders.tests.builders import reconcile_order

KEY = "idempotency-key-1"
LATE_OUTCOMES = ["read_timeout", "gateway_timeout", "timed_out_message"]


def crash_during_placement(trader, function_name):
    with patch(f"apps.orders.placement.{function_name}", side_effect=SystemError), pytest.raises(SystemError):
        trader.post_order(idempotency_key=KEY)
    return Order.objects.get()


def test_double_tap_places_one_broker_order(trader):
    first_order = trader.place_order(idempotency_key=KEY)
    second_order = trader.place_order(idempotency_key=KEY)

    assert second_order == first_order
    assert len(trader.broker_orders) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_duplicates_place_one_broker_order(trader):
    orders = run_concurrently(lambda: trader.place_order(idempotency_key=KEY), 6)

    assert set(orders) == {Order.objects.get()}
    assert len(trader.broker_orders) == 1


@pytest.mark.parametrize("outcome", LATE_OUTCOMES)
def test_unknown_outcome_is_reconciled_by_tag_and_never_resent(trader, outcome):
    trader.linked.script(outcomes=[outcome])
    order = trader.place_order(idempotency_key=KEY)
    assert reconcile_order(order).is_outcome_unknown
    assert trader.post_order(idempotency_key=KEY).data["is_outcome_unknown"]

    trader.linked.script(release_orders=True)
    reconcile_order(order)

    assert (order.status, order.filled_quantity, order.is_outcome_unknown) == ("complete", 10, False)
    assert [broker_order.order_id for broker_order in trader.broker_orders] == [order.broker_order_id]


def test_new_draft_is_refused_until_an_unknown_outcome_is_resolved(trader):
    trader.linked.script(outcomes=["gateway_timeout"])
    order = trader.place_order()

    assert trader.post_order(idempotency_key=KEY).data["code"] == "order_unconfirmed"
    assert len(trader.broker_orders) == 1

    trader.linked.script(release_orders=True)
    reconcile_order(order)
    assert trader.place_order(idempotency_key=KEY).status == "complete"


def test_crash_before_the_response_is_recorded_leaves_one_broker_order(trader):
    order = crash_during_placement(trader, "record_receipt")

    assert trader.place_order(idempotency_key=KEY) == order
    assert reconcile_order(order).status == "complete"
    assert len(trader.broker_orders) == 1


def test_retry_sends_an_order_that_a_crash_left_unsent(trader):
    order = crash_during_placement(trader, "claim_order")

    assert trader.place_order(idempotency_key=KEY) == order
    assert len(trader.broker_orders) == 1


def test_retry_does_not_send_an_order_that_was_marked_as_sent(trader):
    crash_during_placement(trader, "submit_request")

    assert trader.place_order(idempotency_key=KEY).is_outcome_unknown
    assert trader.broker_orders == []


def test_retry_after_the_send_timeout_sends_nothing(trader, time_machine, settings):
    crash_during_placement(trader, "claim_order")
    time_machine.shift(settings.ORDER_SEND_TIMEOUT_SECONDS + 1)
    trader.set_price(500)

    assert trader.place_order(idempotency_key=KEY).status == "rejected"
    assert trader.broker_orders == []


def test_reconciliation_rejects_an_unsent_order_instead_of_sending_it(trader, time_machine, settings):
    order = crash_during_placement(trader, "claim_order")
    time_machine.shift(settings.ORDER_SEND_TIMEOUT_SECONDS + 1)

    assert reconcile_order(order).status == "rejected"
    assert trader.broker_orders == []


def test_retry_returns_the_order_after_the_market_has_closed_and_the_token_has_expired(trader, time_machine):
    order = trader.place_order(idempotency_key=KEY)
    time_machine.shift(8 * 3600)
    trader.linked.script(expire_token=True)

    assert trader.place_order(idempotency_key=KEY) == order


def test_key_with_different_terms_is_refused(trader):
    trader.place_order(idempotency_key=KEY)

    assert trader.post_order(idempotency_key=KEY, quantity=11).data["code"] == "order_already_submitted"
    assert len(trader.broker_orders) == 1


def test_key_of_a_refused_order_can_be_used_again(trader):
    trader.linked.script(refusal="rate_limited")
    assert trader.post_order(idempotency_key=KEY).data["code"] == "broker_unavailable"
    trader.linked.script(refusal=None)

    assert trader.place_order(idempotency_key=KEY).status == "complete"
    assert len(trader.broker_orders) == 1


def test_order_is_not_sent_inside_a_transaction(trader):
    with pytest.raises(RuntimeError, match="durable"), transaction.atomic():
        trader.post_order()

    assert trader.broker_orders == []
