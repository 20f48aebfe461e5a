"""Kite Connect's headers, envelope, error types and rate limits."""

from collections.abc import Callable
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Any

import httpx

from integrations.error_messages import classify_message
from integrations.errors import (
    AccessDeniedError,
    DenialReason,
    HoldingsAuthorisationRequiredError,
    IntegrationError,
    RequestRejectedError,
    TokenExpiredError,
    UnknownOutcomeError,
)
from integrations.http import JsonObject, Result, send_request
from integrations.rate_limiter import RateLimiter

VERSION_HEADERS = {"X-Kite-Version": "3"}
ORDER_WRITE_LIMITS = "10/second; 400/minute; 5000/day"
DEFAULT_LIMITS = "10/second"

# Kite lost contact with its order management system, or could not parse that system's reply.
INTERNAL_ERROR_TYPES = ("NetworkException", "DataException")


def classify_error(status_code: int, body: JsonObject) -> IntegrationError:
    error_type, message = body["error_type"], body["message"]
    # An unregistered IP address is also HTTP 403, so only `error_type` identifies expiry.
    if error_type == "TokenException":
        return TokenExpiredError(message)
    if error_type in INTERNAL_ERROR_TYPES:
        return UnknownOutcomeError(message)
    if status_code == HTTPStatus.PRECONDITION_REQUIRED:
        return HoldingsAuthorisationRequiredError(message)
    error = classify_message(message)
    if error_type == "PermissionException" and isinstance(error, RequestRejectedError):
        return AccessDeniedError(DenialReason.APP_NOT_APPROVED, message)
    return error


@dataclass(frozen=True, kw_only=True)
class KiteTransport:
    http_client: httpx.Client
    rate_limiter: RateLimiter
    api_url: str
    api_key: str
    account_id: str
    access_token: str = field(repr=False)

    def send(
        self,
        method: str,
        path: str,
        *,
        parse_data: Callable[[Any], Result],
        params: dict[str, str] | None = None,
        form: JsonObject | None = None,
        is_order_write: bool = False,
    ) -> Result:
        """Return `parse_data` of the envelope's `data`."""
        counter, limits = ("orders", ORDER_WRITE_LIMITS) if is_order_write else ("default", DEFAULT_LIMITS)
        self.rate_limiter.acquire(f"kite:{self.account_id}:{counter}", limits)
        headers = {**VERSION_HEADERS, "Authorization": f"token {self.api_key}:{self.access_token}"}
        return send_request(
            self.http_client,
            self.http_client.build_request(method, self.api_url + path, params=params, data=form, headers=headers),
            parse_body=lambda body: parse_data(body["data"]),
            classify_error=classify_error,
            is_order_write=is_order_write,
        )
