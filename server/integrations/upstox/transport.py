"""Upstox's headers, envelope, error codes and rate limits, shared by its order and market-data clients."""

from collections.abc import Callable
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Any

import httpx

from integrations.error_messages import classify_message
from integrations.errors import (
    AccessDeniedError,
    DenialReason,
    IntegrationError,
    RateLimitedError,
    RequestRejectedError,
    TemporaryError,
    TokenExpiredError,
    UnknownOutcomeError,
)
from integrations.http import JsonObject, Result, send_request
from integrations.rate_limiter import RateLimiter

ORDER_WRITE_LIMITS = "10/second; 500/minute; 2000/30 minutes"
DEFAULT_LIMITS = "50/second; 500/minute; 2000/30 minutes"

ERROR_CLASS_BY_CODE: dict[str, type[IntegrationError]] = {
    "UDAPI10005": RateLimitedError,
    "UDAPI100050": TokenExpiredError,
    "UDAPI100057": RequestRejectedError,  # Invalid login code.
    "UDAPI100072": TemporaryError,  # Funds requested outside service hours.
    "UDAPI100500": UnknownOutcomeError,  # Internal error.
}
DENIAL_REASON_BY_CODE = {
    "UDAPI1154": DenialReason.IP_NOT_REGISTERED,
    "UDAPI1161": DenialReason.SEGMENT_DISABLED,
    "UDAPI100049": DenialReason.APP_NOT_APPROVED,
    "UDAPI100058": DenialReason.SEGMENT_DISABLED,
    "UDAPI100069": DenialReason.APP_NOT_APPROVED,  # Invalid client id or secret.
    "UDAPI100070": DenialReason.APP_NOT_APPROVED,  # Unregistered redirect URL.
}


def classify_error(status_code: int, body: JsonObject) -> IntegrationError:
    error = body["errors"][0]
    # The camelCase key is documented as deprecated, but some live responses contain no other.
    code = error.get("error_code") or error.get("errorCode")
    message = error["message"]
    if code in DENIAL_REASON_BY_CODE:
        return AccessDeniedError(DENIAL_REASON_BY_CODE[code], message)
    if code in ERROR_CLASS_BY_CODE:
        return ERROR_CLASS_BY_CODE[code](message)
    if status_code == HTTPStatus.UNAUTHORIZED:
        return TokenExpiredError(message)
    return classify_message(message)


@dataclass(frozen=True, kw_only=True)
class UpstoxTransport:
    http_client: httpx.Client
    rate_limiter: RateLimiter
    # Upstox counts calls per account and endpoint.
    account_id: str
    access_token: str = field(repr=False)

    def send(
        self,
        method: str,
        url: str,
        *,
        endpoint: str,
        parse_data: Callable[[Any], Result],
        params: dict[str, str] | None = None,
        json: JsonObject | None = None,
        is_order_write: bool = False,
    ) -> Result:
        """Return `parse_data` of the envelope's `data`. `endpoint` names the rate limit counter."""
        limits = ORDER_WRITE_LIMITS if is_order_write else DEFAULT_LIMITS
        self.rate_limiter.acquire(f"upstox:{self.account_id}:{endpoint}", limits)
        headers = {"Accept": "application/json", "Authorization": f"Bearer {self.access_token}"}
        return send_request(
            self.http_client,
            self.http_client.build_request(method, url, params=params, json=json, headers=headers),
            parse_body=lambda body: parse_data(body["data"]),
            classify_error=classify_error,
            is_order_write=is_order_write,
        )
