from rest_framework import status

from apps.common.errors import ApplicationError


class UnknownReferralCodeError(ApplicationError):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "referral_code_unknown"
    default_detail = "Nobody has this code. Check it with your friend."


class SelfReferralError(ApplicationError):
    default_code = "self_referral"
    default_detail = "You cannot refer yourself. Enter a friend's code."


class ReferralUnavailableError(ApplicationError):
    default_code = "referral_unavailable"
    default_detail = "Referral codes are for traders who are new to Niyam, and work once."
