from datetime import time

import pytest
from django.db import transaction

from apps.deployments.models import Position, Signal
from apps.deployments.tests.builders import MONDAY, Market, create_deployment, post_execution
from apps.orders.tests.builders import Trader
from engine.ist import to_timestamp


@pytest.fixture(autouse=True)
def freeze_clock(time_machine, settings):
    time_machine.move_to(to_timestamp(MONDAY, time(10)), tick=False)
    settings.BOT_PARALLELISM = 1
    settings.STOP_CANCELLATION_POLL_INTERVAL_SECONDS = 0


@pytest.fixture(autouse=True)
def run_commit_callbacks_at_once(request, monkeypatch):
    """A test that runs inside a transaction never commits."""
    if "transactional_db" not in request.fixturenames:
        monkeypatch.setattr(transaction, "on_commit", lambda callback, **_: callback())


@pytest.fixture
def market(db, time_machine, broker_sandbox):
    return Market(time_machine, broker_sandbox.create_instrument("RELIANCE"))


@pytest.fixture
def trader(user, api_client, broker_sandbox, market):
    return Trader(user, api_client, broker_sandbox, broker_sandbox.link_account(user), market.instrument)


@pytest.fixture
def raise_entry_alert(trader, market):
    """Return a function that deploys live and returns an entry signal for 10 shares at 500."""

    def raise_alert(**strategy_fields):
        deployment = create_deployment(trader.user, "live", **strategy_fields)
        market.close_candle(500)
        trader.set_price(500)
        return Signal.objects.get(deployment=deployment)

    return raise_alert


@pytest.fixture
def open_live_position(trader, raise_entry_alert):
    """Return a function that returns a live position of 10 shares at 500, with its stop at 490 and target at 520."""

    def open_position(**strategy_fields):
        signal = raise_entry_alert(**strategy_fields)
        response = post_execution(trader, signal)
        assert response.status_code == 201, response.data
        return Position.objects.get(deployment=signal.deployment)

    return open_position
