"""Deployments and the user's own trades share one position at the broker."""

from apps.deployments.models import Position
from apps.deployments.tests.builders import create_deployment, post_execution, post_position_exit, post_stop_loss
from apps.orders.models import Order


def list_open_quantities(*positions):
    return [Position.objects.get(id=position.id).open_quantity for position in positions]


def test_exit_by_hand_closes_only_its_own_position(trader, open_live_position):
    older_position, newer_position = open_live_position(), open_live_position()
    stop_id = post_stop_loss(trader, older_position).data["id"]

    post_position_exit(trader, newer_position)

    assert list_open_quantities(older_position, newer_position) == [10, 0]
    assert Order.objects.get(id=stop_id).status == "open"


def test_repeated_exit_by_hand_leaves_the_users_own_shares(trader, open_live_position):
    position = open_live_position()
    trader.add_position(30)

    responses = [post_position_exit(trader, position) for _ in range(2)]

    assert (responses[1].data.get("code"), trader.get_position_quantity()) == ("position_closed", 30)


def test_side_of_an_exit_by_hand_cannot_be_changed(trader, open_live_position):
    assert list(post_position_exit(trader, open_live_position(), side="buy").data["field_errors"]) == ["side"]


def test_paper_position_cannot_be_exited_at_the_broker(trader, market):
    create_deployment(trader.user)
    market.close_candle(500)

    assert post_position_exit(trader, Position.objects.get()).data["code"] == "paper_only"


def test_exit_from_portfolio_closes_the_position_of_that_quantity(trader, open_live_position):
    older_position, newer_position = open_live_position(), open_live_position(quantity=4)

    trader.post_exit(quantity=4)

    assert list_open_quantities(older_position, newer_position) == [10, 0]


def test_entry_against_the_position_of_another_deployment_is_refused(trader, open_live_position, raise_entry_alert):
    open_live_position()

    response = post_execution(trader, raise_entry_alert(side="sell"))

    assert (response.data.get("code"), trader.get_position_quantity()) == ("entry_blocked", 10)


def test_entry_against_the_working_entry_of_another_deployment_is_refused(trader, raise_entry_alert):
    post_execution(trader, raise_entry_alert(), order_type="limit", limit_price=495)

    assert post_execution(trader, raise_entry_alert(side="sell")).data.get("code") == "entry_blocked"


def test_opposite_entry_in_another_product_is_allowed(trader, open_live_position, raise_entry_alert):
    open_live_position(holding_mode="overnight")

    assert post_execution(trader, raise_entry_alert(side="sell")).data["status"] == "complete"
