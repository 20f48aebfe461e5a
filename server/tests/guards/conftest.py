from datetime import datetime, time

import pytest
from django.core.signals import request_finished, request_started
from django.db import close_old_connections

from apps.backtests.tests.builders import DAY, WINNING_CLOSES, store_closes
from apps.market.tests.builders import set_quote
from engine.ist import IST
from tests.guards.accounts import PRICE, SECTOR, SYMBOL, create_account


@pytest.fixture(autouse=True)
def keep_database_connection():
    """Keep the test's transaction open across requests, as Django's test client does."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def instrument(db, broker_sandbox, time_machine):
    time_machine.move_to(datetime.combine(DAY, time(9, 18), IST), tick=False)
    instrument = broker_sandbox.create_instrument(SYMBOL)
    instrument.sector = SECTOR
    instrument.save()
    store_closes(instrument, WINNING_CLOSES)
    broker_sandbox.set_price(SYMBOL, PRICE)
    set_quote(instrument, PRICE)
    return instrument


@pytest.fixture
def account(user, broker_sandbox, instrument):
    return create_account(user, broker_sandbox, instrument)


@pytest.fixture
def other_account(other_user, broker_sandbox, instrument):
    return create_account(other_user, broker_sandbox, instrument)
