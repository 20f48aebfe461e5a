import hashlib
from dataclasses import dataclass
from datetime import datetime, time
from typing import ClassVar
from urllib.parse import urlencode

import httpx

from integrations.broker import AppCredentials, HostedPage
from integrations.broker_fields import parse_session
from integrations.broker_types import BrokerSession
from integrations.http import send_request
from integrations.kite.client import KiteClient
from integrations.kite.transport import VERSION_HEADERS, KiteTransport, classify_error
from integrations.rate_limiter import RateLimiter

TOKEN_EXPIRY_TIME = time(6, 0)


@dataclass(frozen=True, kw_only=True)
class KiteGateway:
    """`BrokerGateway` for Zerodha's Kite Connect v3."""

    code_parameter: ClassVar[str] = "request_token"

    http_client: httpx.Client
    rate_limiter: RateLimiter
    credentials: AppCredentials
    api_url: str
    web_url: str

    def build_login_page(self, state: str) -> HostedPage:
        # Kite has no `state` parameter. It appends `redirect_params` to the redirect's query string.
        query = urlencode({"v": 3, "api_key": self.credentials.api_key, "redirect_params": urlencode({"state": state})})
        return HostedPage(url=f"{self.web_url}/connect/login?{query}", redirect_url=self.credentials.redirect_url)

    def exchange_code(self, code: str, now: datetime) -> BrokerSession:
        api_key = self.credentials.api_key
        checksum = hashlib.sha256(f"{api_key}{code}{self.credentials.api_secret}".encode()).hexdigest()
        form = {"api_key": api_key, "request_token": code, "checksum": checksum}
        return send_request(
            self.http_client,
            self.http_client.build_request("POST", f"{self.api_url}/session/token", data=form, headers=VERSION_HEADERS),
            parse_body=lambda body: parse_session(body["data"], now=now, expiry_time=TOKEN_EXPIRY_TIME),
            classify_error=classify_error,
        )

    def create_client(self, *, account_id: str, access_token: str) -> KiteClient:
        transport = KiteTransport(
            http_client=self.http_client,
            rate_limiter=self.rate_limiter,
            api_url=self.api_url,
            api_key=self.credentials.api_key,
            account_id=account_id,
            access_token=access_token,
        )
        return KiteClient(transport=transport, web_url=self.web_url)
