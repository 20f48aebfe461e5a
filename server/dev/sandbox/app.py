"""A local stand-in for the market data source and the brokers, on one simulated market."""

from starlette.applications import Starlette
from starlette.routing import Mount

from dev.sandbox.brokers.app import create_broker_app, create_brokers
from dev.sandbox.brokers.broker import SandboxBroker
from dev.sandbox.brokers.environment import BROKER_SANDBOX_PATH
from dev.sandbox.market.control import MarketControl
from dev.sandbox.market.faults import MarketFaults
from dev.sandbox.market.simulation import SimulatedMarket
from dev.sandbox.market.upstox_api import UpstoxError, UpstoxMarketApi, build_error_response
from engine.markets import Broker


def create_app(market: SimulatedMarket, brokers: dict[Broker, SandboxBroker] | None = None) -> Starlette:
    faults = MarketFaults()
    return Starlette(
        routes=[
            Mount("/market/upstox", routes=UpstoxMarketApi(market, faults).get_routes()),
            Mount("/market/control", routes=MarketControl(market, faults).get_routes()),
            Mount(BROKER_SANDBOX_PATH, create_broker_app(brokers or create_brokers(market))),
        ],
        exception_handlers={UpstoxError: build_error_response},
    )
