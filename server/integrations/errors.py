"""Failures of a broker or market-data call, classed by what the caller should do next.

`str(error)` is the remote service's own message where it sent one. It never contains a credential.
"""

from enum import StrEnum


class IntegrationError(Exception):
    """Base class. Every subclass except `UnknownOutcomeError` guarantees that the request changed nothing."""


class TemporaryError(IntegrationError):
    """The service is unreachable or failing. The same request can be sent again later."""


class RateLimitedError(TemporaryError):
    """A rate limit is exhausted. The same request can be sent again after a delay."""


class UnknownOutcomeError(IntegrationError):
    """A write may have taken effect, or may still do so. Never resend it: read the order book instead."""


class TokenExpiredError(IntegrationError):
    """The access token is no longer valid. Its owner must log in again."""


class RequestRejectedError(IntegrationError):
    """The service refused this request and would refuse it again. Show its message."""


class HoldingsAuthorisationRequiredError(IntegrationError):
    """The user must authorise the sale of holdings at the depository, then submit a new order."""


class DenialReason(StrEnum):
    IP_NOT_REGISTERED = "ip_not_registered"
    SEGMENT_DISABLED = "segment_disabled"
    APP_NOT_APPROVED = "app_not_approved"


class AccessDeniedError(IntegrationError):
    """The token is valid but the call is not permitted. A new login does not help: explain `reason`."""

    def __init__(self, reason: DenialReason, message: str) -> None:
        super().__init__(message)
        self.reason = reason
