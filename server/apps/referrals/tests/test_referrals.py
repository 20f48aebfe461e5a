from datetime import timedelta

import pytest
from django.db import transaction
from django.utils import timezone

from apps.accounts.models import Plan
from apps.accounts.tests.builders import create_user
from apps.common.tests.concurrency import run_concurrently
from apps.plans.services import get_plan_status
from apps.referrals.selectors import get_referral_summary
from apps.referrals.services import enter_referral_code, record_broker_identity


@pytest.fixture
def referrer(other_user):
    return other_user


@pytest.fixture
def post_code(api_client):
    return lambda code: api_client.post("/referrals", {"code": code}).data


@transaction.atomic
def link_identity(user, broker_user_id="AB1234"):
    record_broker_identity(user, broker="zerodha", broker_user_id=broker_user_id)


def complete_referral(referrer, broker_user_id="AB1234"):
    referee = create_user()
    enter_referral_code(referee, referrer.referral_code)
    link_identity(referee, broker_user_id)
    return referee


def get_remaining_day_count(user):
    user.refresh_from_db()
    return get_plan_status(user).remaining_day_count


def get_counts(user):
    summary = get_referral_summary(user)
    return {"pending": summary.pending_count, "rewarded": summary.rewarded_count}


def test_a_code_is_pending_until_a_broker_is_linked(post_code, referrer):
    summary = post_code(f" {referrer.referral_code.lower()} ")

    assert (summary["entered_code_status"], summary["can_enter_code"]) == ("pending", False)
    assert get_counts(referrer) == {"pending": 1, "rewarded": 0}
    assert get_remaining_day_count(referrer) == 7


def test_linking_a_broker_adds_seven_days_to_the_referrers_trial(referrer):
    complete_referral(referrer)

    assert get_counts(referrer) == {"pending": 0, "rewarded": 1}
    assert get_remaining_day_count(referrer) == 14


def test_a_code_entered_after_linking_is_rewarded_at_once(post_code, user, referrer):
    link_identity(user)

    assert post_code(referrer.referral_code)["entered_code_status"] == "rewarded"


def test_further_links_of_the_referee_earn_nothing(referrer):
    referee = complete_referral(referrer)

    link_identity(referee)
    link_identity(referee, "CD5678")

    assert get_remaining_day_count(referrer) == 14


@pytest.mark.django_db
def test_the_reward_restarts_a_trial_that_has_ended():
    referrer = create_user(trial_ends_at=timezone.now() - timedelta(days=30))

    complete_referral(referrer)

    assert get_remaining_day_count(referrer) == 7


@pytest.mark.django_db
def test_the_reward_extends_a_paid_plan():
    referrer = create_user(plan=Plan.PAID, paid_until=timezone.now() + timedelta(days=30))

    complete_referral(referrer)

    assert get_remaining_day_count(referrer) == 37


@pytest.mark.django_db
def test_the_reward_does_not_give_an_unlimited_plan_an_end():
    referrer = create_user(plan=Plan.PAID)

    complete_referral(referrer)

    assert get_remaining_day_count(referrer) is None


def test_the_users_own_code_is_rejected(post_code, user):
    assert post_code(user.referral_code)["code"] == "self_referral"


def test_the_code_of_an_account_with_the_same_broker_identity_is_rejected(post_code, user, referrer):
    link_identity(referrer)
    link_identity(user)

    assert post_code(referrer.referral_code)["code"] == "self_referral"


def test_linking_the_referrers_identity_rejects_the_referral_permanently(referrer):
    link_identity(referrer)

    referee = complete_referral(referrer)
    link_identity(referee, "CD5678")

    assert get_counts(referrer) == {"pending": 0, "rewarded": 0}
    assert get_remaining_day_count(referrer) == 7


@pytest.mark.parametrize("is_referee_deleted", [False, True])
def test_the_reward_is_revoked_when_the_referrer_links_the_referees_identity(referrer, is_referee_deleted):
    complete_referral(referrer, "CD5678")
    referee = complete_referral(referrer, "AB1234")
    if is_referee_deleted:
        referee.delete()

    link_identity(referrer, "AB1234")
    link_identity(referrer, "AB1234")

    assert get_counts(referrer) == {"pending": 0, "rewarded": 1}
    assert get_remaining_day_count(referrer) == 14


def test_a_recreated_account_earns_no_second_reward_for_its_identity(referrer):
    complete_referral(referrer).delete()

    complete_referral(referrer)

    assert get_counts(referrer) == {"pending": 0, "rewarded": 1}
    assert get_remaining_day_count(referrer) == 14


def test_a_second_code_is_refused(post_code, referrer):
    post_code(create_user().referral_code)

    assert post_code(referrer.referral_code)["code"] == "referral_unavailable"


def test_an_account_older_than_the_entry_period_is_refused(post_code, referrer, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=8))

    assert post_code(referrer.referral_code)["code"] == "referral_unavailable"


def test_two_users_cannot_refer_each_other(post_code, user, other_user):
    enter_referral_code(other_user, user.referral_code)

    assert post_code(other_user.referral_code)["code"] == "referral_unavailable"


@pytest.mark.parametrize(
    ("code", "expected_error_code"),
    [("00000000", "referral_code_unknown"), ("", "validation_error"), ("A" * 5000, "validation_error")],
    ids=["unknown", "empty", "too_long"],
)
def test_an_invalid_code_is_refused(post_code, code, expected_error_code):
    assert post_code(code)["code"] == expected_error_code


@pytest.mark.django_db(transaction=True)
def test_concurrent_entries_earn_one_reward(user, referrer):
    link_identity(user)

    run_concurrently(lambda: enter_referral_code(user, referrer.referral_code), thread_count=4)

    assert get_remaining_day_count(referrer) == 14
