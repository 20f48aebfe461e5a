from datetime import timedelta

import pytest

from apps.accounts.models import Plan


@pytest.mark.parametrize(
    ("remaining_time", "expected_state", "expected_day_count"),
    [(timedelta(days=6, hours=1), "trial", 7), (timedelta(minutes=1), "trial", 1), (timedelta(days=-3), "expired", 0)],
)
def test_a_trial_counts_down_to_its_expiry(
    api_client, user, time_machine, remaining_time, expected_state, expected_day_count
):
    time_machine.move_to(user.trial_ends_at - remaining_time)

    plan = api_client.get("/plan").data

    assert (plan["state"], plan["remaining_day_count"]) == (expected_state, expected_day_count)


@pytest.mark.parametrize("granted_plan", [Plan.PAID, Plan.EXPIRED])
def test_a_plan_set_by_an_operator_does_not_report_the_trials_end(api_client, user, granted_plan):
    user.plan = granted_plan

    plan = api_client.get("/plan").data

    assert (plan["state"], plan["ends_at"], plan["remaining_day_count"]) == (granted_plan, None, None)
