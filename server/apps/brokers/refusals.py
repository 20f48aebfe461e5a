"""Converts the errors of a broker client to API errors."""

from collections.abc import Iterator
from contextlib import contextmanager

from apps.brokers.errors import (
    BrokerAppNotApprovedError,
    BrokerIpNotRegisteredError,
    BrokerRejectedError,
    BrokerSegmentDisabledError,
    BrokerTokenExpiredError,
    BrokerUnavailableError,
    HoldingsNotAuthorisedError,
)
from apps.brokers.models import BrokerLink, get_broker_name
from apps.common.errors import ApplicationError
from integrations.errors import (
    AccessDeniedError,
    DenialReason,
    HoldingsAuthorisationRequiredError,
    IntegrationError,
    RateLimitedError,
    RequestRejectedError,
    TokenExpiredError,
)

ERROR_CLASS_BY_DENIAL_REASON: dict[DenialReason, type[ApplicationError]] = {
    DenialReason.IP_NOT_REGISTERED: BrokerIpNotRegisteredError,
    DenialReason.SEGMENT_DISABLED: BrokerSegmentDisabledError,
    DenialReason.APP_NOT_APPROVED: BrokerAppNotApprovedError,
}


@contextmanager
def translate_broker_errors(link: BrokerLink) -> Iterator[None]:
    try:
        yield
    except IntegrationError as error:
        raise to_application_error(link, error) from error


def to_application_error(link: BrokerLink, error: IntegrationError) -> ApplicationError:
    """Return the API error for `error`. Token expiry also updates `link`, so the caller must not roll back."""
    if isinstance(error, TokenExpiredError):
        mark_link_expired(link)
    return build_application_error(link.broker, error)


def build_application_error(broker: str, error: IntegrationError) -> ApplicationError:
    name = get_broker_name(broker)
    match error:
        case TokenExpiredError():
            return build_expiry_error(broker)
        case AccessDeniedError():
            return ERROR_CLASS_BY_DENIAL_REASON[error.reason]()
        case HoldingsAuthorisationRequiredError():
            return HoldingsNotAuthorisedError()
        case RequestRejectedError():
            return BrokerRejectedError(str(error) or None)
        case RateLimitedError():
            return BrokerUnavailableError(f"Too many requests to {name}. Try again in a moment.")
        case _:
            return BrokerUnavailableError(f"{name} is not available right now. Try again in a moment.")


def build_expiry_error(broker: str) -> BrokerTokenExpiredError:
    return BrokerTokenExpiredError(f"Your {get_broker_name(broker)} session has ended. Log in again to continue.")


def mark_link_expired(link: BrokerLink) -> None:
    """Erase the token that `link` was loaded with. A token from a later login is kept."""
    if not link.encrypted_access_token:
        return
    unchanged_link = BrokerLink.objects.filter(id=link.id, encrypted_access_token=link.encrypted_access_token)
    unchanged_link.update(encrypted_access_token="")
    link.encrypted_access_token = ""
