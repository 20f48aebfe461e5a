"""The `market_sandbox` fixture: the sandbox on a loopback port, and the production source pointed at it."""

import socket
import threading
from datetime import datetime

import httpx
import pytest
import uvicorn

from apps.market.sync.instruments import store_listings
from apps.market.sync.sources import create_source, list_source_instruments
from dev.sandbox.app import create_app
from dev.sandbox.market.environment import get_market_data_variables
from dev.sandbox.market.simulation import SimulatedMarket
from engine.ist import IST

# A Wednesday with regular hours.
START_TIME = datetime(2027, 1, 13, 10, 0, tzinfo=IST)
TODAY = START_TIME.date()


class MarketSandbox:
    def __init__(self, market, http_client):
        self.market = market
        self.http_client = http_client
        self.source = create_source(max_wait_seconds=0)

    def set_faults(self, **faults):
        self.http_client.put("/market/control/faults", json=faults).raise_for_status()

    def store_instruments(self, *roots):
        """Store these equities or futures roots from the sandbox's master, and return their `SourceInstrument`s."""
        listings = [row for row in self.source.fetch_listings() if (row.root or row.trading_symbol) in roots]
        store_listings(listings, self.source.broker)
        return list_source_instruments(self.source)


@pytest.fixture
def market_sandbox(db, settings, time_machine):
    time_machine.move_to(START_TIME, tick=False)
    market = SimulatedMarket()
    server = uvicorn.Server(uvicorn.Config(create_app(market), log_config=None, access_log=False))
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    for name, value in get_market_data_variables(url).items():
        setattr(settings, name, value)

    thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
    thread.start()
    with httpx.Client(base_url=url) as http_client:
        yield MarketSandbox(market, http_client)
    server.should_exit = True
    thread.join()
