from dataclasses import dataclass
from datetime import datetime, time
from typing import ClassVar
from urllib.parse import urlencode

import httpx

from integrations.broker import AppCredentials, HostedPage
from integrations.broker_fields import parse_session
from integrations.broker_types import BrokerSession
from integrations.http import send_request
from integrations.rate_limiter import RateLimiter
from integrations.upstox.client import UpstoxClient
from integrations.upstox.transport import UpstoxTransport, classify_error

TOKEN_EXPIRY_TIME = time(3, 30)


@dataclass(frozen=True, kw_only=True)
class UpstoxGateway:
    """`BrokerGateway` for Upstox."""

    code_parameter: ClassVar[str] = "code"

    http_client: httpx.Client
    rate_limiter: RateLimiter
    credentials: AppCredentials
    api_url: str
    order_api_url: str

    def build_login_page(self, state: str) -> HostedPage:
        query = urlencode({**self._get_client_fields(), "response_type": "code", "state": state})
        url = f"{self.api_url}/v2/login/authorization/dialog?{query}"
        return HostedPage(url=url, redirect_url=self.credentials.redirect_url)

    def exchange_code(self, code: str, now: datetime) -> BrokerSession:
        url = f"{self.api_url}/v2/login/authorization/token"
        form = {
            **self._get_client_fields(),
            "client_secret": self.credentials.api_secret,
            "code": code,
            "grant_type": "authorization_code",
        }
        return send_request(
            self.http_client,
            self.http_client.build_request("POST", url, data=form, headers={"Accept": "application/json"}),
            # This is the only response without an envelope.
            parse_body=lambda body: parse_session(body, now=now, expiry_time=TOKEN_EXPIRY_TIME),
            classify_error=classify_error,
        )

    def create_client(self, *, account_id: str, access_token: str) -> UpstoxClient:
        transport = UpstoxTransport(
            http_client=self.http_client,
            rate_limiter=self.rate_limiter,
            account_id=account_id,
            access_token=access_token,
        )
        return UpstoxClient(transport=transport, api_url=self.api_url, order_api_url=self.order_api_url)

    def _get_client_fields(self) -> dict[str, str]:
        return {"client_id": self.credentials.api_key, "redirect_uri": self.credentials.redirect_url}
