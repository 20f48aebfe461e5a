from rest_framework import status

from apps.common.errors import ApplicationError


class PlanExpiredError(ApplicationError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "plan_expired"
    default_detail = "Your plan has expired. Orders, portfolio and exit alerts keep working."


class QuotaExceededError(ApplicationError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    default_code = "quota_exceeded"
    default_detail = "You have reached today's limit."
