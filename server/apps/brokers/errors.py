from rest_framework import status

from apps.common.errors import ApplicationError


class BrokerNotLinkedError(ApplicationError):
    default_code = "broker_not_linked"
    default_detail = "Link your broker account to trade."


class BrokerTokenExpiredError(ApplicationError):
    default_code = "broker_token_expired"
    default_detail = "Your broker session has ended. Log in to your broker again."


class BrokerRejectedError(ApplicationError):
    default_code = "broker_rejected"
    default_detail = "Your broker refused this request."


class BrokerIpNotRegisteredError(ApplicationError):
    default_code = "broker_ip_not_registered"
    default_detail = (
        "Your broker accepts orders only from a registered IP address, and Niyam’s is not registered. "
        "Logging in again will not help. Use your broker’s app for now."
    )


class BrokerSegmentDisabledError(ApplicationError):
    default_code = "broker_segment_disabled"
    default_detail = (
        "Your broker does not accept orders from Niyam in this segment. "
        "Check that the segment is active on your account, or use your broker’s app."
    )


class BrokerAppNotApprovedError(ApplicationError):
    default_code = "broker_app_not_approved"
    default_detail = (
        "Your broker has not approved Niyam for your account. "
        "Logging in again will not help. Use your broker’s app for now."
    )


class BrokerInstrumentUnavailableError(ApplicationError):
    default_code = "broker_instrument_unavailable"
    default_detail = "This instrument is not available at your broker."


class HoldingsNotAuthorisedError(ApplicationError):
    default_code = "holdings_authorisation_required"
    default_detail = "Authorise the sale of these shares with your CDSL TPIN, then place the order again."


class HoldingsAuthorisationUnavailableError(ApplicationError):
    default_code = "holdings_authorisation_unavailable"
    default_detail = "Authorise this sale with your CDSL TPIN in your broker’s app, then place the order again here."


class BrokerUnavailableError(ApplicationError):
    status_code = status.HTTP_424_FAILED_DEPENDENCY
    default_code = "broker_unavailable"
    default_detail = "Your broker is not responding. Try again in a moment."


class BrokerLoginFailedError(ApplicationError):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "broker_login_failed"
    default_detail = "This broker login is no longer valid. Log in again."


class BrokerAccountInUseError(ApplicationError):
    default_code = "broker_account_in_use"
    default_detail = (
        "This broker account is linked to another Niyam account. To use that account, sign out and sign in with "
        "this broker."
    )


class BrokerAccountMismatchError(ApplicationError):
    default_code = "broker_account_mismatch"
    default_detail = "You have linked a different account at this broker."


class LastSignInMethodError(ApplicationError):
    default_code = "last_sign_in_method"
    default_detail = "This broker is your only way to sign in. Add an email address in Profile before you unlink it."
