from rest_framework import status

from apps.common.errors import ApplicationError


class IncorrectCodeError(ApplicationError):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "code_incorrect"
    default_detail = "That code is not right. Check the latest email and try again."


class ExpiredCodeError(ApplicationError):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "code_expired"
    default_detail = "This code no longer works. Ask for a new one."


class EmailUnavailableError(ApplicationError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "email_unavailable"
    default_detail = "We could not send the email. Check the address and try again."


class SessionEndedError(ApplicationError):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "not_authenticated"
    default_detail = "Your session has ended. Sign in again."


class AccountDisabledError(ApplicationError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "account_disabled"
    default_detail = "This account has been switched off."


class EmailInUseError(ApplicationError):
    default_code = "email_in_use"
    default_detail = "This email belongs to another Niyam account. Go back and use a different address."


class EmailAlreadySetError(ApplicationError):
    default_code = "email_already_set"
    default_detail = "Your account already has an email address."
