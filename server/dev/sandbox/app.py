"""A local stand-in for the market data source and the brokers, on one simulated market."""

from starlette.applications import Starlette
from starlette.routing import Mount

from dev.sandbox.market.control import MarketControl
from dev.sandbox.market.faults import MarketFaults
from dev.sandbox.market.simulation import SimulatedMarket
from dev.sandbox.market.upstox_api import UpstoxMarketApi
from dev.sandbox.upstox_envelope import UpstoxError, render_error


def create_app(market: SimulatedMarket) -> Starlette:
    faults = MarketFaults()
    return Starlette(
        routes=[
            Mount("/market/upstox", routes=UpstoxMarketApi(market, faults).get_routes()),
            Mount("/market/control", routes=MarketControl(market, faults).get_routes()),
        ],
        exception_handlers={UpstoxError: render_error},
    )
