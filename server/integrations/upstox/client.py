from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from integrations.broker_fields import build_order_fields, parse_identifier, parse_profile
from integrations.broker_types import (
    BrokerHolding,
    BrokerOrder,
    BrokerPosition,
    BrokerProfile,
    FundsBySegment,
    OrderRequest,
)
from integrations.http import Result
from integrations.upstox.parsing import CODE_BY_PRODUCT, parse_funds, parse_holdings, parse_orders, parse_positions
from integrations.upstox.transport import UpstoxTransport


@dataclass(frozen=True, kw_only=True)
class UpstoxClient:
    """`BrokerClient` for Upstox."""

    transport: UpstoxTransport
    api_url: str
    order_api_url: str

    def get_profile(self) -> BrokerProfile:
        return self._fetch_data("/v2/user/profile", parse_profile)

    def get_funds(self) -> FundsBySegment:
        return self._fetch_data("/v2/user/get-funds-and-margin", parse_funds)

    def list_orders(self) -> list[BrokerOrder]:
        return self._fetch_data("/v2/order/retrieve-all", parse_orders)

    def list_positions(self) -> list[BrokerPosition]:
        return self._fetch_data("/v2/portfolio/short-term-positions", parse_positions)

    def list_holdings(self) -> list[BrokerHolding]:
        positions = self.list_positions()
        return self._fetch_data("/v2/portfolio/long-term-holdings", lambda rows: parse_holdings(rows, positions))

    def place_order(self, request: OrderRequest) -> str:
        body = {
            # Upstox requires these three fields even where they do not apply.
            "price": 0,
            "trigger_price": 0,
            "disclosed_quantity": 0,
            **build_order_fields(request),
            "instrument_token": request.instrument.token,
            "product": CODE_BY_PRODUCT[request.product],
            "is_amo": False,
            "slice": False,
        }
        return self.transport.send(
            "POST",
            f"{self.order_api_url}/v3/order/place",
            endpoint="orders",
            json=body,
            parse_data=lambda data: parse_identifier(data["order_ids"][0]),
            is_order_write=True,
        )

    def cancel_order(self, order_id: str) -> None:
        url = f"{self.order_api_url}/v3/order/cancel"
        params = {"order_id": order_id}
        self.transport.send("DELETE", url, endpoint="orders", params=params, parse_data=bool, is_order_write=True)

    def start_holdings_authorisation(self) -> None:
        """Upstox's API has no authorisation page. Its users authorise sales in Upstox's own app."""

    def log_out(self) -> None:
        self.transport.send("DELETE", f"{self.api_url}/v2/logout", endpoint="logout", parse_data=bool)

    def _fetch_data(self, path: str, parse_data: Callable[[Any], Result]) -> Result:
        return self.transport.send("GET", self.api_url + path, endpoint=path, parse_data=parse_data)
