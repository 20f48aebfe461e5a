import httpx
import pytest
from rest_framework.test import APIClient

from config.asgi import application

CHUNK = b" " * 1024


def post_refresh(client, address):
    return client.post("/auth/refresh", {"refresh_token": "invalid"}, REMOTE_ADDR=address)


async def post_body(content):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(application), base_url="http://testserver") as client:
        return await client.post("/auth/refresh", content=content, headers={"Content-Type": "application/json"})


async def test_endless_body_is_refused_while_it_arrives():
    async def generate_chunks():
        while True:
            yield CHUNK

    response = await post_body(generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


async def test_body_of_the_maximum_size_is_read(settings):
    response = await post_body(b"{}".ljust(settings.DATA_UPLOAD_MAX_MEMORY_SIZE))

    assert response.json()["code"] == "validation_error"


async def test_deeply_nested_body_is_a_bad_request():
    response = await post_body(b"[" * 100_000)

    assert response.json()["code"] == "bad_request"


def test_user_over_the_rate_is_told_when_to_retry(api_client, settings):
    settings.USER_REQUEST_RATE = "1/minute"
    api_client.get("/strategies")

    response = api_client.get("/strategies")

    assert response.data["code"] == "throttled"
    assert 0 < int(response["Retry-After"]) <= 60


def test_users_behind_one_address_have_separate_limits(api_client, other_user, settings):
    settings.USER_REQUEST_RATE = "1/minute"
    api_client.get("/strategies")
    api_client.force_authenticate(other_user)

    assert api_client.get("/strategies").status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status_code"),
    [
        ("203.0.113.1", "203.0.113.1", 429),
        ("203.0.113.1", "203.0.113.2", 401),
        ("::ffff:203.0.113.1", "::ffff:203.0.113.2", 401),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 401),
    ],
)
def test_anonymous_requests_are_counted_by_subscriber(settings, first_address, second_address, expected_status_code):
    settings.ANONYMOUS_REQUEST_RATE = "1/minute"
    post_refresh(APIClient(), first_address)

    assert post_refresh(APIClient(), second_address).status_code == expected_status_code


def test_admin_login_attempts_are_limited(client, db, settings):
    settings.ADMIN_LOGIN_RATE = "1/hour"
    credentials = {"username": "operator@example.com", "password": "incorrect"}

    status_codes = [client.post("/admin/login/", credentials).status_code for _ in range(2)]

    assert status_codes == [200, 429]
