import pytest

from apps.accounts.models import Plan, User
from apps.accounts.tests.builders import EMAIL, get_wrong_code, receive_code
from apps.plans.models import Quota
from apps.plans.services import consume_quota


@pytest.fixture
def broker_user(user):
    user.email = None
    user.save()
    return user


@pytest.fixture
def post_email(api_client):
    return lambda email, code=None: (
        api_client.post("/profile/email", {"email": email, "code": code or receive_code(email)}).data
    )


def test_usage_reports_each_count_with_its_limit(api_client, user):
    consume_quota(user, Quota.SCANS)

    assert api_client.get("/profile/usage").json() == {
        "backtests": {"used_count": 0, "limit": 50},
        "scans": {"used_count": 1, "limit": 50},
        "deployments": {"used_count": 0, "limit": 5},
    }


def test_a_paid_plan_limits_only_deployments(api_client, user):
    user.plan = Plan.PAID

    assert [usage["limit"] for usage in api_client.get("/profile/usage").data.values()] == [None, None, 5]


def test_an_update_changes_only_the_name(api_client, user):
    api_client.put("/profile", {"display_name": " आशा ", "plan": "paid", "is_staff": True})

    user.refresh_from_db()
    assert (user.display_name, user.plan, user.is_staff) == ("आशा", "trial", False)


def test_a_blank_name_is_refused(api_client):
    assert api_client.put("/profile", {"display_name": " "}).data["field_errors"] == {
        "display_name": "Enter your name."
    }


def test_an_added_email_signs_in_to_the_same_account(post_email, anonymous_client, broker_user):
    post_email("Asha@Example.com")

    session = anonymous_client.post("/auth/email/verify", {"email": EMAIL, "code": receive_code(EMAIL)}).data

    assert session["user"]["id"] == str(broker_user.id)


def test_an_email_is_not_added_without_its_code(post_email, broker_user):
    assert post_email(EMAIL, get_wrong_code(receive_code(EMAIL)))["code"] == "code_incorrect"
    assert not User.objects.filter(email=EMAIL).exists()


def test_another_accounts_email_is_refused(post_email, broker_user, other_user):
    assert post_email(other_user.email)["code"] == "email_in_use"


def test_an_existing_email_is_not_replaced(post_email):
    assert post_email(EMAIL)["code"] == "email_already_set"
