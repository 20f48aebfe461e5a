from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from apps.accounts.models import Plan
from apps.accounts.tests.builders import create_user
from apps.common.tests.concurrency import run_concurrently
from apps.plans.errors import PlanExpiredError, QuotaExceededError
from apps.plans.models import Quota, UsageCounter
from apps.plans.services import consume_quota, get_plan, get_used_count, refund_quota

pytestmark = pytest.mark.django_db

LAST_SECOND_OF_IST_DATE = datetime(2027, 1, 8, 18, 29, 59, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(LAST_SECOND_OF_IST_DATE, tick=False)


def set_usage(user, **counts):
    UsageCounter.objects.create(user=user, date=timezone.localdate(), **counts)


@pytest.mark.parametrize(
    ("age", "expected_plan"), [(timedelta(days=7, seconds=-1), Plan.TRIAL), (timedelta(days=7), Plan.EXPIRED)]
)
def test_trial_lasts_seven_days(user, time_machine, age, expected_plan):
    time_machine.shift(age)

    assert get_plan(user) == expected_plan


def test_paid_plan_outlasts_the_trial():
    assert get_plan(create_user(plan=Plan.PAID, trial_ends_at=timezone.now())) == Plan.PAID


def test_paid_plan_expires_at_its_end():
    assert get_plan(create_user(plan=Plan.PAID, paid_until=timezone.now())) == Plan.EXPIRED


def test_expired_plan_has_no_quota():
    with pytest.raises(PlanExpiredError):
        consume_quota(create_user(plan=Plan.EXPIRED), Quota.SCANS)


def test_use_past_the_limit_is_refused(user):
    set_usage(user, backtests=50)

    with pytest.raises(QuotaExceededError, match="all 50 backtests"):
        consume_quota(user, Quota.BACKTESTS)


def test_quotas_are_counted_separately(user):
    set_usage(user, backtests=50)

    consume_quota(user, Quota.SCANS)

    assert get_used_count(user, Quota.SCANS) == 1


def test_quota_resets_at_midnight_ist(user, time_machine):
    set_usage(user, backtests=50)
    time_machine.shift(1)

    consume_quota(user, Quota.BACKTESTS)

    assert get_used_count(user, Quota.BACKTESTS) == 1


def test_paid_plan_has_no_daily_limit():
    user = create_user(plan=Plan.PAID)
    set_usage(user, backtests=50)

    consume_quota(user, Quota.BACKTESTS)

    assert get_used_count(user, Quota.BACKTESTS) == 51


def test_refund_applies_to_the_charged_date(user, time_machine):
    charged_date = consume_quota(user, Quota.BACKTESTS)
    time_machine.shift(1)
    consume_quota(user, Quota.BACKTESTS)

    refund_quota(user.id, Quota.BACKTESTS, charged_date)

    assert [counter.backtests for counter in user.usage_counters.order_by("date")] == [0, 1]


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_cannot_exceed_the_limit(user):
    set_usage(user, backtests=48)

    results = run_concurrently(lambda: consume_quota(user, Quota.BACKTESTS), thread_count=6)

    assert sum(isinstance(result, QuotaExceededError) for result in results) == 4
