from dataclasses import dataclass

from engine.markets import Exchange, HoldingMode
from integrations.broker import HostedPage
from integrations.broker_fields import build_order_fields, parse_identifier, parse_profile
from integrations.broker_types import (
    BrokerHolding,
    BrokerOrder,
    BrokerPosition,
    BrokerProfile,
    FundsBySegment,
    OrderRequest,
)
from integrations.kite.parsing import parse_funds, parse_holdings, parse_orders, parse_positions
from integrations.kite.transport import KiteTransport


@dataclass(frozen=True, kw_only=True)
class KiteClient:
    """`BrokerClient` for Zerodha's Kite Connect v3."""

    transport: KiteTransport
    web_url: str

    def get_profile(self) -> BrokerProfile:
        return self.transport.send("GET", "/user/profile", parse_data=parse_profile)

    def get_funds(self) -> FundsBySegment:
        return self.transport.send("GET", "/user/margins", parse_data=parse_funds)

    def list_orders(self) -> list[BrokerOrder]:
        return self.transport.send("GET", "/orders", parse_data=parse_orders)

    def list_positions(self) -> list[BrokerPosition]:
        return self.transport.send("GET", "/portfolio/positions", parse_data=parse_positions)

    def list_holdings(self) -> list[BrokerHolding]:
        return self.transport.send("GET", "/portfolio/holdings", parse_data=parse_holdings)

    def place_order(self, request: OrderRequest) -> str:
        form = {
            **build_order_fields(request),
            "exchange": request.instrument.exchange,
            "tradingsymbol": request.instrument.trading_symbol,
            "product": _get_product_code(request),
        }
        return self.transport.send(
            "POST",
            "/orders/regular",
            form=form,
            parse_data=lambda data: parse_identifier(data["order_id"]),
            is_order_write=True,
        )

    def cancel_order(self, order_id: str) -> None:
        self.transport.send("DELETE", f"/orders/regular/{order_id}", parse_data=bool, is_order_write=True)

    def start_holdings_authorisation(self) -> HostedPage:
        request_id = self.transport.send(
            "POST", "/portfolio/holdings/authorise", parse_data=lambda data: parse_identifier(data["request_id"])
        )
        url = f"{self.web_url}/connect/portfolio/authorise/holdings/{self.transport.api_key}/{request_id}"
        return HostedPage(url=url, redirect_url=f"{url}/finish")

    def log_out(self) -> None:
        params = {"api_key": self.transport.api_key, "access_token": self.transport.access_token}
        self.transport.send("DELETE", "/session/token", params=params, parse_data=bool)


def _get_product_code(request: OrderRequest) -> str:
    if request.product == HoldingMode.INTRADAY:
        return "MIS"
    return "CNC" if request.instrument.exchange == Exchange.NSE else "NRML"
