from rest_framework.request import Request

from apps.accounts.serializers import EmailAddressSerializer
from apps.common.throttling import FixedWindowThrottle
from apps.common.validation import validate_input


class EmailCodeClientThrottle(FixedWindowThrottle):
    rate_setting_name = "EMAIL_CODE_CLIENT_RATE"


class EmailCodeAddressThrottle(FixedWindowThrottle):
    rate_setting_name = "EMAIL_CODE_ADDRESS_RATE"

    def get_identity(self, request: Request) -> str:
        return validate_input(EmailAddressSerializer, request.data)["email"]
