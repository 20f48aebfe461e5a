import pytest
from django.utils import timezone

from apps.deployments.models import Bot
from apps.deployments.tests.builders import create_deployment, list_signals, post_execution

NO_LIMITS = {"is_paused": False, "max_open_positions": None, "max_order_value": None, "daily_loss_limit": None}


def put_limits(api_client, deployment_type="paper", **limits):
    return api_client.put(f"/risk-limits/{deployment_type}", NO_LIMITS | limits)


def test_there_are_no_limits_by_default(api_client):
    overview = api_client.get("/risk-limits").data

    assert overview["live"]["limits"] == overview["paper"]["limits"] == NO_LIMITS


@pytest.mark.parametrize("limits", [{"max_open_positions": 0}, {"max_order_value": -1}, {"daily_loss_limit": "NaN"}])
def test_invalid_limit_is_refused(api_client, limits):
    assert put_limits(api_client, **limits).data["field_errors"].keys() == limits.keys()


@pytest.mark.parametrize(
    ("limits", "expected_reason"),
    [
        ({"is_paused": True}, "all_paused"),
        ({"max_order_value": 1000}, "max_order_value"),
        ({"daily_loss_limit": 50}, "daily_loss_limit"),
    ],
)
def test_limit_blocks_entries_but_not_exits(api_client, user, market, limits, expected_reason):
    create_deployment(user)
    market.close_candle(200)
    put_limits(api_client, **limits)

    market.close_candles(195, 195)

    assert list_signals() == [("entry_condition", 200), ("stop_loss", 195)]
    assert Bot.objects.get().skip_reason == expected_reason


def test_expired_plan_blocks_entries_but_not_exits(user, market):
    create_deployment(user)
    market.close_candle(200)
    user.trial_ends_at = timezone.now()
    user.save()

    market.close_candle(195)

    assert (list_signals()[-1], Bot.objects.get().skip_reason) == (("stop_loss", 195), "plan_expired")


def test_max_open_positions_holds_within_one_candle(api_client, user, market):
    put_limits(api_client, max_open_positions=2)
    for _ in range(3):
        create_deployment(user)

    market.close_candle(200)

    assert user.paper_positions.count() == 2


def test_open_loss_counts_toward_the_daily_loss_limit(api_client, user, market):
    create_deployment(user)
    market.close_candles(200, 197)

    status = put_limits(api_client, daily_loss_limit=30).data["paper"]

    assert status["block_message"] == "Your daily loss limit is reached."


def test_live_limits_do_not_block_paper_entries(api_client, user, market):
    put_limits(api_client, "live", is_paused=True)
    create_deployment(user)

    market.close_candle(200)

    assert user.paper_positions.count() == 1


def test_execution_checks_the_confirmed_quantity_against_the_limits(api_client, trader, raise_entry_alert):
    put_limits(api_client, "live", max_order_value=5000)

    response = post_execution(trader, raise_entry_alert(), quantity=11)

    assert response.data["message"] == "The order is above your maximum order value."
    assert not trader.broker_orders
