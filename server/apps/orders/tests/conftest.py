from datetime import datetime

import pytest

from apps.orders.tests.builders import Trader
from engine.ist import IST
from engine.markets import Broker

MONDAY_MORNING = datetime(2027, 1, 11, 10, 0, tzinfo=IST)


@pytest.fixture(autouse=True)
def freeze_clock(time_machine, settings):
    time_machine.move_to(MONDAY_MORNING, tick=False)
    settings.STOP_CANCELLATION_POLL_INTERVAL_SECONDS = 0


@pytest.fixture
def create_trader(user, api_client, broker_sandbox):
    def create(root="M&M", broker=Broker.ZERODHA, price=500):
        linked = broker_sandbox.link_account(user, broker)
        trader = Trader(user, api_client, broker_sandbox, linked, broker_sandbox.create_instrument(root))
        trader.set_price(price)
        return trader

    return create


@pytest.fixture(params=list(Broker))
def trader(request, create_trader):
    return create_trader(broker=request.param)


@pytest.fixture
def record_events():
    """Return a function that collects the keyword arguments of each send of a Django signal."""
    connections = []

    def record(signal):
        events = []

        def append_event(**arguments):
            events.append(arguments)

        signal.connect(append_event)
        connections.append((signal, append_event))
        return events

    yield record
    for signal, receiver in connections:
        signal.disconnect(receiver)
