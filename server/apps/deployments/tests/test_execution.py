from datetime import time

import pytest

from apps.common.tests.concurrency import run_concurrently
from apps.deployments.models import Position, Signal
from apps.deployments.tasks import check_prices
from apps.deployments.tests.builders import MONDAY, create_deployment, list_signals, post_execution, post_stop_loss
from apps.orders.models import Order
from apps.orders.tasks import schedule_reconciliation


def raise_target_alert(trader, market):
    trader.set_price(520)
    market.publish_tick(520)
    return Signal.objects.get(kind="exit")


def test_levels_come_from_the_fill_price_and_quantity(trader, raise_entry_alert):
    signal = raise_entry_alert()
    trader.set_price(510)

    response = post_execution(trader, signal, quantity=4)

    detail = trader.api_client.get(f"/signals/{signal.id}").data
    assert (response.data["source"], detail["signal"]["status"]) == ("signal", "filled")
    assert detail["position"]["quantity"] == 4
    assert (detail["stop_price"], detail["target_price"]) == pytest.approx((499.8, 530.4))


def test_retry_with_the_same_key_returns_the_first_order(trader, raise_entry_alert):
    signal = raise_entry_alert()

    responses = [post_execution(trader, signal, idempotency_key="repeated-key") for _ in range(2)]

    assert responses[0].data["id"] == responses[1].data["id"]
    assert len(trader.broker_orders) == 1


def test_execution_whose_response_times_out_opens_one_position(trader, raise_entry_alert):
    signal = raise_entry_alert()
    trader.linked.script(outcomes=["read_timeout"])
    assert post_execution(trader, signal).data["is_outcome_unknown"]
    assert post_execution(trader, signal).data["code"] == "signal_already_executed"

    trader.linked.script(release_orders=True)
    schedule_reconciliation()

    assert (len(trader.broker_orders), Position.objects.get().quantity) == (1, 10)


def test_key_of_another_order_is_refused(trader, raise_entry_alert):
    signal = raise_entry_alert()
    trader.place_order(idempotency_key="repeated-key")

    assert post_execution(trader, signal, idempotency_key="repeated-key").data["code"] == "order_already_submitted"


def test_concurrent_executions_fill_a_signal_once(transactional_db, trader, raise_entry_alert):
    signal = raise_entry_alert()

    responses = run_concurrently(lambda: post_execution(trader, signal), 4)

    assert [response.data.get("code") for response in responses].count("signal_already_executed") == 3
    assert trader.get_position_quantity() == Position.objects.get().quantity == 10


def test_entry_alert_expires_after_five_minutes(trader, market, raise_entry_alert):
    signal = raise_entry_alert()
    market.move_to(MONDAY, time(10, 6, 1))
    trader.set_price(500)

    assert post_execution(trader, signal).data["code"] == "signal_expired"


def test_entry_alert_cannot_be_executed_after_the_square_off(trader, market, raise_entry_alert):
    signal = raise_entry_alert(square_off_time=time(10, 2))
    market.close_candle(500)

    assert post_execution(trader, signal).data["code"] == "signal_expired"


def test_partly_filled_entry_opens_a_smaller_position_and_is_not_executed_again(trader, raise_entry_alert):
    signal = raise_entry_alert()
    trader.linked.script(outcomes=["partial_fill"])
    post_execution(trader, signal)
    trader.post_cancellation(Order.objects.get())

    assert post_execution(trader, signal).data["code"] == "signal_already_executed"
    assert Position.objects.get().quantity == trader.get_position_quantity() == 5


def test_alert_can_be_executed_again_after_its_order_ended_unfilled(trader, raise_entry_alert):
    signal = raise_entry_alert()
    post_execution(trader, signal, order_type="limit", limit_price=495)
    trader.post_cancellation(Order.objects.get())

    assert post_execution(trader, signal).data["status"] == "complete"


def test_working_entry_order_blocks_new_entry_signals(trader, market, raise_entry_alert):
    post_execution(trader, raise_entry_alert(), order_type="limit", limit_price=495)

    market.close_candles(99, 500)

    assert Signal.objects.count() == 1


def test_older_alert_cannot_add_to_the_position_of_a_newer_one(trader, market, raise_entry_alert):
    older_signal = raise_entry_alert()
    market.close_candles(99, 500)
    post_execution(trader, Signal.objects.latest("triggered_at"))

    assert post_execution(trader, older_signal).data["code"] == "entry_blocked"


def test_side_of_an_alert_cannot_be_changed(trader, raise_entry_alert):
    assert list(post_execution(trader, raise_entry_alert(), side="sell").data["field_errors"]) == ["side"]


def test_paper_signal_never_reaches_the_broker(trader, market):
    create_deployment(trader.user)
    market.close_candle(500)

    assert post_execution(trader, Signal.objects.get()).data["code"] == "paper_only"
    assert post_stop_loss(trader, Position.objects.get()).data["code"] == "paper_only"


def test_exit_alert_closes_the_position_and_frees_the_bot(trader, market, open_live_position):
    position = open_live_position()

    post_execution(trader, raise_target_alert(trader, market))
    market.close_candle(521)

    position.refresh_from_db()
    assert (position.exit_reason, position.gross_pnl, trader.get_position_quantity()) == ("target", 200, 0)
    assert list_signals()[-1] == ("entry_condition", 521)


def test_exit_alert_lasts_while_the_position_is_open(trader, market, open_live_position):
    open_live_position()
    signal = raise_target_alert(trader, market)
    market.move_to(MONDAY, time(14))
    trader.set_price(510)

    responses = [post_execution(trader, signal, quantity=6) for _ in range(3)]

    assert [response.data.get("filled_quantity") for response in responses] == [6, 4, None]


def test_square_off_alert_can_be_executed_without_a_feed(trader, market, open_live_position):
    open_live_position()
    market.move_to(MONDAY, time(15, 5))
    check_prices()

    post_execution(trader, Signal.objects.get(kind="exit"))

    assert trader.get_position_quantity() == 0


def test_exit_leaves_the_users_own_shares(trader, market, open_live_position):
    open_live_position()
    trader.place_order(quantity=30)

    post_execution(trader, raise_target_alert(trader, market), quantity=40)

    assert trader.get_position_quantity() == 30


def test_exit_never_reverses_a_position_that_was_closed_elsewhere(trader, market, open_live_position):
    open_live_position()
    signal = raise_target_alert(trader, market)
    trader.add_position(-10)

    assert post_execution(trader, signal).data["code"] == "position_closed"
    assert trader.get_position_quantity() == 0


def test_stop_loss_order_rests_on_a_tick_below_the_stop(trader, raise_entry_alert):
    signal = raise_entry_alert()
    trader.set_price(512.3)
    post_execution(trader, signal)

    order = post_stop_loss(trader, Position.objects.get()).json()

    assert order["status"] == "open"
    assert order["limit_price"] < 502 <= order["trigger_price"] <= 502.054
    assert trader.api_client.get(f"/signals/{signal.id}").json()["position"]["stop_order"]["id"] == order["id"]


def test_stop_loss_retry_returns_the_first_order_after_the_stop_trailed(trader, market, open_live_position):
    position = open_live_position(trailing_stop_pct=1)
    first_response = post_stop_loss(trader, position, "repeated-key")
    market.close_candle(510)

    assert post_stop_loss(trader, position, "repeated-key").data["id"] == first_response.data["id"]


def test_filled_stop_loss_order_closes_the_position(trader, open_live_position):
    post_stop_loss(trader, open_live_position())

    trader.set_price(489)
    schedule_reconciliation()

    assert Position.objects.values_list("exit_reason", "gross_pnl").get() == ("stop_loss", -110)
    assert not trader.user.notifications.filter(kind="warning").exists()


def test_exit_sends_only_what_a_partly_filled_stop_left(trader, market, open_live_position):
    position = open_live_position()
    trader.add_position(30)
    trader.linked.script(outcomes=["partial_fill"])
    post_stop_loss(trader, position)
    trader.set_price(489)
    market.publish_tick(489)

    response = post_execution(trader, Signal.objects.get(kind="exit"))

    assert (response.data["filled_quantity"], trader.get_position_quantity()) == (5, 30)


def test_exit_cancels_the_stop_loss_order_without_a_warning(trader, market, open_live_position):
    stop_id = post_stop_loss(trader, open_live_position()).data["id"]

    post_execution(trader, raise_target_alert(trader, market))

    assert (Order.objects.get(id=stop_id).status, trader.get_position_quantity()) == ("cancelled", 0)
    assert not trader.user.notifications.filter(kind="warning").exists()
