"""The interfaces that each broker implements. Every call can raise the errors of `integrations.errors`."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import ClassVar, Protocol

from integrations.broker_types import (
    BrokerHolding,
    BrokerOrder,
    BrokerPosition,
    BrokerProfile,
    BrokerSession,
    FundsBySegment,
    OrderRequest,
)


@dataclass(frozen=True, kw_only=True)
class AppCredentials:
    """The operator's registration in a broker's developer console."""

    api_key: str
    api_secret: str = field(repr=False)
    redirect_url: str


@dataclass(frozen=True, kw_only=True)
class HostedPage:
    """A broker's page for the web view. It ends by navigating to `redirect_url` with a query string."""

    url: str
    redirect_url: str


class BrokerReader(Protocol):
    def get_profile(self) -> BrokerProfile: ...

    def get_funds(self) -> FundsBySegment: ...

    def list_orders(self) -> list[BrokerOrder]:
        """Return today's orders. An order can appear more than a minute after its placement timed out."""

    def list_positions(self) -> list[BrokerPosition]: ...

    def list_holdings(self) -> list[BrokerHolding]: ...


class BrokerClient(BrokerReader, Protocol):
    def place_order(self, request: OrderRequest) -> str:
        """Send the order once and return the broker's order id, which is a receipt and not an acceptance."""

    def cancel_order(self, order_id: str) -> None:
        """Request cancellation. The order can still fill; only the order book has its final status."""

    def start_holdings_authorisation(self) -> HostedPage | None:
        """Return the page that authorises sales of holdings, or None if only the broker's own app offers it."""

    def log_out(self) -> None:
        """Invalidate the access token."""


class BrokerGateway(Protocol):
    """The operator's app at one broker. It logs users in and creates their clients."""

    # The query parameter of the login redirect that contains the single-use code.
    code_parameter: ClassVar[str]

    def build_login_page(self, state: str) -> HostedPage:
        """Return the login page, whose redirect echoes `state`."""

    def exchange_code(self, code: str, now: datetime) -> BrokerSession:
        """Exchange a login code for an access token. One attempt consumes `code`."""

    def create_client(self, *, account_id: str, access_token: str) -> BrokerClient: ...
