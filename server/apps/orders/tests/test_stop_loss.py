from decimal import Decimal

import pytest

from apps.market.models import Instrument
from apps.orders.drafts import build_stop_loss_draft
from apps.orders.errors import ExitInProgressError, PositionClosedError, StopLossOpenError, StopPriceCrossedError
from apps.orders.models import Order
from apps.orders.tests.builders import reconcile_order


@pytest.mark.parametrize(
    ("entry_side", "stop_price", "tick_size", "expected_trigger", "expected_limit"),
    [
        ("buy", 512.35 * 0.98, "0.05", "502.10", "499.55"),
        ("sell", 512.35 * 1.02, "0.05", "522.60", "525.25"),
        ("buy", 489.99999999999994, "0.05", "490", "487.55"),
        ("buy", 88.33 * 0.999, "0.0025", "88.24", "87.7975"),
    ],
)
def test_stop_prices_are_on_ticks(entry_side, stop_price, tick_size, expected_trigger, expected_limit):
    instrument = Instrument(tick_size=Decimal(tick_size))
    entry_order = Order(instrument=instrument, side=entry_side, broker="zerodha", product="intraday", source="signal")

    draft = build_stop_loss_draft(entry_order, idempotency_key="key", quantity=1, stop_price=stop_price)

    assert (draft.trigger_price, draft.limit_price) == (Decimal(expected_trigger), Decimal(expected_limit))


def test_stop_stays_open_at_the_broker(create_trader):
    trader = create_trader("SBIN", price=512.35)
    entry_order = trader.place_order()

    stop = trader.place_stop_loss(entry_order, stop_price=entry_order.average_price * 0.98)

    assert (stop.status, stop.filled_quantity) == ("open", 0)
    assert (trader.broker_orders[-1].trigger_price, trader.broker_orders[-1].price) == (502.10, 499.55)


def test_stop_fills_when_the_price_reaches_its_trigger(trader):
    stop = trader.place_stop_loss(trader.place_order())

    trader.set_price(489)

    assert reconcile_order(stop).status == "complete"
    assert trader.get_position_quantity() == 0


def test_stop_that_the_price_has_crossed_is_refused(trader):
    entry_order = trader.place_order()
    trader.set_price(485)

    with pytest.raises(StopPriceCrossedError):
        trader.place_stop_loss(entry_order)


def test_entry_has_at_most_one_stop(trader):
    entry_order = trader.place_order()
    trader.place_stop_loss(entry_order)

    with pytest.raises(StopLossOpenError):
        trader.place_stop_loss(entry_order)


def test_stop_is_refused_while_an_exit_is_working(trader):
    entry_order = trader.place_order()
    trader.post_exit(order_type="limit", limit_price=520)

    with pytest.raises(ExitInProgressError):
        trader.place_stop_loss(entry_order)


def test_stop_for_a_position_closed_elsewhere_is_refused(trader):
    entry_order = trader.place_order()
    trader.add_position(-10)

    with pytest.raises(PositionClosedError):
        trader.place_stop_loss(entry_order)


def test_sale_that_would_leave_the_stop_without_a_position_is_refused(trader):
    trader.place_stop_loss(trader.place_order())

    assert trader.post_order(side="sell").data["code"] == "stop_loss_open"


def test_exit_cancels_the_stop_first(trader):
    trader.place_stop_loss(trader.place_order())

    trader.post_exit()

    assert [order.status for order in trader.broker_orders] == ["complete", "cancelled", "complete"]
    assert trader.get_position_quantity() == 0


def test_exit_sends_nothing_when_the_stop_fills_during_cancellation(trader):
    entry_order = trader.place_order()
    trader.linked.script(outcomes=["fills_before_cancel"])
    trader.place_stop_loss(entry_order)

    assert trader.post_exit().data["code"] == "position_closed"
    assert trader.get_position_quantity() == 0


def test_exit_is_refused_while_the_outcome_of_the_stop_is_unknown(trader):
    entry_order = trader.place_order()
    trader.linked.script(outcomes=["read_timeout"])
    trader.place_stop_loss(entry_order)

    assert trader.post_exit().data["code"] == "stop_loss_not_cancelled"
    assert trader.get_position_quantity() == 10


def test_exit_of_a_partly_stopped_entry_leaves_other_shares(trader):
    trader.add_position(100)
    entry_order = trader.place_order()
    trader.linked.script(outcomes=["partial_fill"])
    trader.place_stop_loss(entry_order)
    trader.set_price(489)

    assert trader.exit_entry(entry_order).quantity == 5
    assert trader.get_position_quantity() == 100


def test_exit_of_one_entry_keeps_the_stop_of_another(trader):
    entry_order = trader.place_order()
    other_stop = trader.place_stop_loss(trader.place_order(quantity=5))

    trader.exit_entry(entry_order)

    assert reconcile_order(other_stop).status == "open"
    assert trader.get_position_quantity() == 5


def test_exit_cancels_the_stop_of_another_entry_that_would_exceed_the_position(trader):
    entry_order = trader.place_order()
    other_stop = trader.place_stop_loss(trader.place_order(quantity=5))
    trader.add_position(-5)

    trader.exit_entry(entry_order)

    assert reconcile_order(other_stop).status == "cancelled"
    assert trader.get_position_quantity() == 0
