"""The `broker_sandbox` fixture, which serves the production broker clients from the sandbox, in process."""

import asyncio
import itertools
import threading
from dataclasses import dataclass

import httpx
import pytest
from starlette.routing import Mount, Router

from apps.brokers import clients
from apps.brokers.models import BrokerLink
from apps.brokers.requests import BROKER_TOKEN_HEADER
from apps.brokers.tests.builders import DISTANT_EXPIRY, create_link
from apps.market.models import BrokerInstrument, Instrument
from dev.sandbox.brokers.accounts import Account
from dev.sandbox.brokers.app import create_broker_app
from dev.sandbox.brokers.broker import SandboxBroker
from dev.sandbox.brokers.control import script_account
from dev.sandbox.brokers.environment import BROKER_SANDBOX_PATH
from dev.sandbox.brokers.kite_rows import format_identifiers
from dev.sandbox.brokers.matching import update_account
from dev.sandbox.market.simulation import SimulatedMarket
from engine.markets import EXCHANGE_BY_SEGMENT, Broker
from integrations.http import create_http_client

SEGMENT_BY_EXCHANGE = {exchange: segment for segment, exchange in EXCHANGE_BY_SEGMENT.items()}


class InProcessBroker(SandboxBroker):
    """Times out without waiting. Rate limits are off by default, because a frozen clock never reopens a window."""

    enforces_rate_limits = False

    async def stall_response(self):
        raise httpx.ReadTimeout("The sandbox withheld its response")

    def count_call(self, account, counter, limits):
        if self.enforces_rate_limits:
            super().count_call(account, counter, limits)


class DisabledRateLimiter:
    def acquire(self, key, limits):
        pass


@dataclass
class LinkedAccount:
    link: BrokerLink
    account: Account
    access_token: str
    sandbox_broker: SandboxBroker

    @property
    def headers(self):
        return {BROKER_TOKEN_HEADER: self.access_token}

    def script(self, **instructions):
        """Apply the instructions of `dev.sandbox.brokers.control.script_account`."""
        script_account(self.sandbox_broker, self.account, instructions)


class BrokerSandbox:
    def __init__(self):
        self.market = SimulatedMarket()
        self.brokers = {name: InProcessBroker(name, self.market) for name in Broker}
        self.requests = []
        self.http_client = create_http_client(httpx.MockTransport(self._handle_request))
        self._transport = httpx.ASGITransport(Router([Mount(BROKER_SANDBOX_PATH, create_broker_app(self.brokers))]))
        self._account_numbers = itertools.count(1)
        self._lock = threading.Lock()

    def link_account(self, user, broker=Broker.ZERODHA):
        """Link `user` to a new account. Its token survives time travel, and its late orders wait for a release."""
        sandbox_broker = self.brokers[broker]
        account = sandbox_broker.get_account(f"TEST{next(self._account_numbers):02}")
        access_token = sandbox_broker.issue_token(account)
        account.token_expires_at = DISTANT_EXPIRY.timestamp()
        account.late_order_delay_seconds = 86_400
        link = create_link(user, broker, access_token, broker_user_id=account.user_id)
        return LinkedAccount(link, account, access_token, sandbox_broker)

    def create_instrument(self, root="RELIANCE"):
        """Store an equity, or the latest contract of a futures root, with its identifiers at both brokers."""
        simulated = [instrument for instrument in self.market.list_instruments() if instrument.root == root][-1]
        instrument = Instrument.objects.create(
            symbol=simulated.symbol,
            name=simulated.name,
            isin=simulated.isin,
            segment=SEGMENT_BY_EXCHANGE[simulated.exchange],
            root=root if simulated.expiry else "",
            expiry=simulated.expiry,
            tick_size=simulated.tick_size,
            contract_multiplier=simulated.multiplier,
            freeze_quantity=simulated.freeze_quantity,
        )
        kite_token = format_identifiers(simulated)["instrument_token"]
        BrokerInstrument.objects.bulk_create(
            BrokerInstrument(instrument=instrument, broker=broker, token=token, trading_symbol=simulated.symbol)
            for broker, token in ((Broker.ZERODHA, kite_token), (Broker.UPSTOX, simulated.upstox_key))
        )
        return instrument

    def set_price(self, symbol, price):
        """Hold the price at which orders match, and match every open order against it."""
        self.market.script_prices(symbol, float(price))
        for broker in self.brokers.values():
            for account in broker.accounts.values():
                update_account(account, self.market)

    def submit_login(self, login_url, user_id):
        """Submit the login form and return the query parameters of the redirect."""
        response = self.http_client.post(login_url, data={"user_id": user_id})
        return dict(httpx.URL(response.headers["Location"]).params)

    def _handle_request(self, request):
        with self._lock:
            self.requests.append(request)
            return asyncio.run(self._call_app(request))

    async def _call_app(self, request):
        response = await self._transport.handle_async_request(request)
        return httpx.Response(response.status_code, headers=response.headers, content=await response.aread())


@pytest.fixture
def broker_sandbox(monkeypatch):
    sandbox = BrokerSandbox()
    monkeypatch.setattr(clients, "get_http_client", lambda: sandbox.http_client)
    monkeypatch.setattr(clients, "get_rate_limiter", lambda max_wait_seconds: DisabledRateLimiter())
    return sandbox
