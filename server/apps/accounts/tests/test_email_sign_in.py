from datetime import timedelta
from smtplib import SMTPException
from unittest.mock import patch

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from apps.accounts.models import EmailCode, User
from apps.accounts.tests.builders import EMAIL, create_user, get_wrong_code, receive_code, request_code
from apps.common.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


def verify_code(code, email=EMAIL):
    return APIClient().post("/auth/email/verify", {"email": email, "code": code})


def test_first_sign_in_creates_the_account():
    response = verify_code(receive_code())

    assert response.data["is_new_user"] is True
    assert User.objects.get().email == EMAIL


def test_case_and_surrounding_spaces_are_ignored():
    user = create_user(email=EMAIL)

    response = verify_code(receive_code(" Asha@Example.COM "), email="ASHA@example.com ")

    assert response.data["user"]["id"] == str(user.id)


def test_known_and_unknown_addresses_get_the_same_response():
    create_user(email=EMAIL)

    known, unknown = request_code(EMAIL), request_code("ravi@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_code_is_stored_only_as_a_hash():
    code = receive_code()

    assert code not in EmailCode.objects.values_list().get()


def test_code_works_once():
    code = receive_code()
    verify_code(code)

    assert verify_code(code).data["code"] == "code_expired"


@pytest.mark.parametrize(("age", "expected_status"), [(timedelta(seconds=590), 200), (timedelta(minutes=10), 400)])
def test_code_lasts_ten_minutes(time_machine, age, expected_status):
    code = receive_code()
    time_machine.move_to(timezone.now() + age)

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(wrong_attempt_count, expected_status):
    code = receive_code()
    for _ in range(wrong_attempt_count):
        verify_code(get_wrong_code(code))

    assert verify_code(code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_get_five_attempts_in_total():
    wrong_code = get_wrong_code(receive_code())

    responses = run_concurrently(lambda: verify_code(wrong_code), thread_count=8)

    assert [response.data["code"] for response in responses].count("code_incorrect") == 5


def test_code_does_not_work_for_another_address():
    assert verify_code(receive_code(), email="ravi@example.com").status_code == 400


def test_requests_are_throttled_per_address():
    statuses = [request_code(EMAIL.upper(), REMOTE_ADDR=f"127.0.0.{index}").status_code for index in range(1, 7)]

    assert statuses == [204] * 5 + [429]


def test_requests_are_throttled_per_client(settings):
    settings.EMAIL_CODE_CLIENT_RATE = "2/hour"

    statuses = [request_code(f"trader{index}@example.com").status_code for index in range(3)]

    assert statuses == [204, 204, 429]


def test_invalid_address_names_the_field():
    assert list(request_code("asha@").data["field_errors"]) == ["email"]


def test_smtp_failure_is_reported():
    with patch("apps.accounts.email_codes.send_mail", side_effect=SMTPException):
        assert request_code().data["code"] == "email_unavailable"


def test_disabled_account_cannot_sign_in():
    create_user(email=EMAIL, is_active=False)

    assert verify_code(receive_code()).data["code"] == "account_disabled"
