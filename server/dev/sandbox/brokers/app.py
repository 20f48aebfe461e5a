from starlette.applications import Starlette
from starlette.routing import Mount, Route

from dev.sandbox.brokers.broker import SandboxBroker
from dev.sandbox.brokers.control import create_control_app
from dev.sandbox.brokers.kite import KiteSandbox
from dev.sandbox.brokers.pages import show_redirect_page
from dev.sandbox.brokers.upstox import UpstoxSandbox
from dev.sandbox.market.simulation import SimulatedMarket
from engine.markets import Broker


def create_brokers(market: SimulatedMarket) -> dict[Broker, SandboxBroker]:
    return {name: SandboxBroker(name, market) for name in Broker}


def create_broker_app(brokers: dict[Broker, SandboxBroker]) -> Starlette:
    """Serve each host of the two brokers under its own path."""
    kite, upstox = KiteSandbox(brokers[Broker.ZERODHA]), UpstoxSandbox(brokers[Broker.UPSTOX])
    return Starlette(
        routes=[
            Mount("/brokers/kite-web", kite.create_web_app()),
            Mount("/brokers/upstox", upstox.create_api_app()),
            Mount("/brokers/upstox-orders", upstox.create_order_app()),
            Mount("/brokers/control", create_control_app(brokers)),
            Route("/brokers/redirect", show_redirect_page),
            Mount("/", kite.create_api_app()),
        ]
    )
