from dataclasses import dataclass

from django.conf import settings

from apps.accounts.models import User
from apps.deployments.selectors import count_active_deployments
from apps.plans.models import Quota
from apps.plans.services import get_daily_limit, get_used_count


@dataclass(frozen=True)
class QuotaUsage:
    used_count: int
    limit: int | None


def get_usage(user: User) -> dict[str, QuotaUsage]:
    daily_usage = {
        quota.value: QuotaUsage(get_used_count(user, quota), get_daily_limit(user, quota)) for quota in Quota
    }
    return daily_usage | {"deployments": QuotaUsage(count_active_deployments(user.id), settings.MAX_ACTIVE_DEPLOYMENTS)}
