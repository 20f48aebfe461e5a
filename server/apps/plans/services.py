"""The one place that decides what a user's plan allows."""

import math
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from django.conf import settings
from django.db.models import F
from django.db.models.functions import Greatest
from django.utils import timezone

from apps.accounts.models import Plan, User
from apps.plans.errors import PlanExpiredError, QuotaExceededError
from apps.plans.models import Quota, UsageCounter


@dataclass(frozen=True)
class PlanStatus:
    state: Plan
    trial_ends_at: datetime
    ends_at: datetime | None
    remaining_day_count: int | None


def get_plan_end(user: User) -> datetime | None:
    return user.paid_until if user.plan == Plan.PAID else user.trial_ends_at


def get_plan(user: User) -> Plan:
    """Return the plan in force now. Expiry is derived from the clock, so it does not wait for a scheduled task."""
    ends_at = get_plan_end(user)
    if ends_at is not None and ends_at <= timezone.now():
        return Plan.EXPIRED
    return Plan(user.plan)


def get_plan_status(user: User) -> PlanStatus:
    # A plan that an operator has set to expired has no recorded end.
    ends_at = None if user.plan == Plan.EXPIRED else get_plan_end(user)
    day_count = None if ends_at is None else max(0, math.ceil((ends_at - timezone.now()) / timedelta(days=1)))
    return PlanStatus(get_plan(user), user.trial_ends_at, ends_at, day_count)


def extend_plan(user_id: UUID, duration: timedelta) -> None:
    """Add `duration` to the plan's end, or to the current time if that end has passed."""
    users = User.objects.filter(id=user_id)
    now = timezone.now()
    users.filter(plan=Plan.TRIAL).update(trial_ends_at=Greatest("trial_ends_at", now) + duration)
    users.filter(plan=Plan.PAID, paid_until__isnull=False).update(paid_until=Greatest("paid_until", now) + duration)


def shorten_trial(user_id: UUID, duration: timedelta) -> None:
    User.objects.filter(id=user_id).update(trial_ends_at=F("trial_ends_at") - duration)


def require_active_plan(user: User) -> None:
    if get_plan(user) == Plan.EXPIRED:
        raise PlanExpiredError


def get_daily_limit(user: User, quota: Quota) -> int | None:
    """Return the number of uses allowed per IST date, or None if there is no limit."""
    plan = get_plan(user)
    return 0 if plan == Plan.EXPIRED else settings.DAILY_QUOTAS[plan][quota]


def get_used_count(user: User, quota: Quota) -> int:
    return user.usage_counters.filter(date=timezone.localdate()).values_list(quota.value, flat=True).first() or 0


def consume_quota(user: User, quota: Quota) -> date:
    """Count one use, or raise if the plan has expired or today's limit is reached.

    Returns the date that was charged, for `refund_quota`. The check and the increment are one UPDATE, so concurrent
    requests cannot exceed the limit.
    """
    require_active_plan(user)
    limit = get_daily_limit(user, quota)
    counter, _ = UsageCounter.objects.get_or_create(user=user, date=timezone.localdate())
    counters = UsageCounter.objects.filter(id=counter.id)
    if limit is not None:
        counters = counters.filter(**{f"{quota}__lt": limit})
    if counters.update(**{quota.value: F(quota.value) + 1}) == 0:
        raise QuotaExceededError(f"You have used all {limit} {quota} for today. The count resets at midnight IST.")
    return counter.date


def refund_quota(user_id: UUID, quota: Quota, charged_date: date) -> None:
    """Give back one use. Call it in the transaction that marks the work as failed, so that it happens once."""
    counters = UsageCounter.objects.filter(user_id=user_id, date=charged_date, **{f"{quota}__gt": 0})
    counters.update(**{quota.value: F(quota.value) - 1})
