import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime

import pytest
from django.db import connection
from rest_framework.test import APIClient

from apps.accounts.models import User
from apps.accounts.tests.builders import create_user
from apps.brokers.clients import get_trading_client
from apps.brokers.errors import BrokerRejectedError
from apps.brokers.events import link_deleting
from apps.brokers.models import BrokerLink
from engine.markets import Broker

SIGN_IN_PATH = "/auth/broker"
LINK_PATH = "/broker-links"


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to("2027-01-06T10:00:00+05:30")


@pytest.fixture
def obtain_grant(broker_sandbox):
    def obtain_grant(client, path, broker=Broker.ZERODHA, user_id="AB1234"):
        login = client.post(f"{path}/start", {"broker": broker}).json()
        query = broker_sandbox.submit_login(login["page"]["url"], user_id)
        return {"state": query["state"], "verifier": login["verifier"], "code": query[login["code_parameter"]]}

    return obtain_grant


@pytest.fixture
def sign_in(anonymous_client, obtain_grant):
    return lambda **login: anonymous_client.post(
        SIGN_IN_PATH, obtain_grant(anonymous_client, SIGN_IN_PATH, **login)
    ).json()


@pytest.fixture
def link_account(api_client, obtain_grant):
    return lambda **login: api_client.post(LINK_PATH, obtain_grant(api_client, LINK_PATH, **login)).json()


def post_concurrently(grants):
    def post_grant(grant):
        try:
            return APIClient().post(SIGN_IN_PATH, grant)
        finally:
            connection.close()

    with ThreadPoolExecutor(len(grants)) as executor:
        return sorted(response.status_code for response in executor.map(post_grant, grants))


@pytest.mark.parametrize("broker", Broker)
def test_first_sign_in_creates_a_user_whose_token_trades(sign_in, broker):
    body = sign_in(broker=broker)

    link = BrokerLink.objects.get(user_id=body["session"]["user"]["id"])
    assert body["session"]["is_new_user"]
    assert get_trading_client(link, body["broker_token"]).get_profile().user_id == "AB1234"


def test_second_sign_in_returns_the_same_user(sign_in):
    first_session, second_session = sign_in()["session"], sign_in()["session"]

    assert (second_session["user"], second_session["is_new_user"]) == (first_session["user"], False)


def test_same_user_id_at_another_broker_is_another_user(sign_in):
    assert sign_in()["session"]["user"]["id"] != sign_in(broker=Broker.UPSTOX)["session"]["user"]["id"]


def test_sign_in_does_not_join_the_user_with_the_brokers_email(sign_in):
    create_user(email="ab1234@sandbox.test")

    session = sign_in()["session"]

    assert (session["is_new_user"], session["user"]["email"]) == (True, None)


def test_disabled_user_cannot_sign_in(sign_in):
    sign_in()
    User.objects.update(is_active=False)

    assert sign_in()["code"] == "account_disabled"


@pytest.mark.parametrize(
    ("broker", "login_time", "expected_expiry"),
    [
        (Broker.ZERODHA, "2027-01-06T10:00", "2027-01-07T06:00"),
        (Broker.ZERODHA, "2027-01-06T05:00", "2027-01-06T06:00"),
        (Broker.UPSTOX, "2027-01-06T05:00", "2027-01-07T03:30"),
    ],
)
def test_token_expires_at_the_brokers_next_reset(sign_in, time_machine, broker, login_time, expected_expiry):
    time_machine.move_to(f"{login_time}+05:30")

    sign_in(broker=broker)

    assert BrokerLink.objects.get().token_expires_at == datetime.fromisoformat(f"{expected_expiry}+05:30")


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_sign_ins_create_one_user(obtain_grant):
    grants = [obtain_grant(APIClient(), SIGN_IN_PATH) for _ in range(4)]

    assert post_concurrently(grants) == [200] * 4
    assert User.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_state_works_once_even_with_different_valid_codes(obtain_grant):
    grants = [obtain_grant(APIClient(), SIGN_IN_PATH) for _ in range(3)]

    assert post_concurrently([grants[0] | {"code": grant["code"]} for grant in grants]) == [200, 400, 400]


@pytest.mark.parametrize("broker", Broker)
def test_code_works_once(anonymous_client, obtain_grant, broker):
    first_grant, second_grant = (obtain_grant(anonymous_client, SIGN_IN_PATH, broker) for _ in range(2))
    anonymous_client.post(SIGN_IN_PATH, first_grant)

    response = anonymous_client.post(SIGN_IN_PATH, second_grant | {"code": first_grant["code"]})

    assert (response.status_code, response.json()["code"]) == (400, "broker_login_failed")


def test_state_is_bound_to_the_client_that_started_it(anonymous_client, obtain_grant):
    grant, other_grant = (obtain_grant(anonymous_client, SIGN_IN_PATH) for _ in range(2))

    response = anonymous_client.post(SIGN_IN_PATH, grant | {"verifier": other_grant["verifier"]})

    assert response.json()["code"] == "broker_login_failed"


@pytest.mark.parametrize(("start_path", "completion_path"), [(SIGN_IN_PATH, LINK_PATH), (LINK_PATH, SIGN_IN_PATH)])
def test_state_is_bound_to_its_purpose(api_client, obtain_grant, start_path, completion_path):
    response = api_client.post(completion_path, obtain_grant(api_client, start_path))

    assert response.json()["code"] == "broker_login_failed"


def test_link_state_is_bound_to_its_user(api_client, other_user, obtain_grant):
    grant = obtain_grant(api_client, LINK_PATH)
    api_client.force_authenticate(other_user)

    assert api_client.post(LINK_PATH, grant).json()["code"] == "broker_login_failed"


def test_state_expires(anonymous_client, obtain_grant, time_machine):
    grant = obtain_grant(anonymous_client, SIGN_IN_PATH)
    time_machine.shift(16 * 60)
    fresh_code = obtain_grant(anonymous_client, SIGN_IN_PATH)["code"]

    assert anonymous_client.post(SIGN_IN_PATH, grant | {"code": fresh_code}).json()["code"] == "broker_login_failed"


@pytest.mark.parametrize("broker", Broker)
def test_wrong_app_secret_signs_nobody_in(sign_in, settings, broker):
    settings.KITE_API_SECRET = settings.UPSTOX_API_SECRET = "wrong"

    assert "session" not in sign_in(broker=broker)
    assert not User.objects.exists()


def test_linked_identity_signs_in_to_the_linking_user(link_account, sign_in, user):
    link_account()

    assert sign_in()["session"]["user"]["id"] == str(user.id)


def test_identity_of_another_user_is_refused(link_account, sign_in, user):
    sign_in()

    assert link_account()["code"] == "broker_account_in_use"
    assert not user.broker_links.exists()


def test_relinking_renews_an_expired_link(link_account, time_machine):
    link_account()
    time_machine.shift(86_400)
    assert not BrokerLink.objects.get().is_active

    link_account()

    assert BrokerLink.objects.get().is_active


def test_relinking_with_a_different_identity_is_refused(link_account):
    link_account()

    assert link_account(user_id="ZZ9999")["code"] == "broker_account_mismatch"
    assert BrokerLink.objects.get().broker_user_id == "AB1234"


def test_broker_list_shows_only_the_users_own_links(api_client, broker_sandbox, other_user, link_account):
    broker_sandbox.link_account(other_user, Broker.UPSTOX)
    link_account()

    zerodha, upstox = api_client.get("/brokers").json()

    assert (zerodha["link"]["broker_user_id"], zerodha["link"]["status"]) == ("AB1234", "active")
    assert upstox == {"broker": "upstox", "segments": ["equity", "currency_fut"], "link": None}


@pytest.mark.parametrize("broker", Broker)
def test_unlinking_revokes_the_token(api_client, broker_sandbox, user, broker):
    linked = broker_sandbox.link_account(user, broker)

    api_client.delete(f"{LINK_PATH}/{broker}")

    assert (user.broker_links.count(), linked.account.token_expires_at) == (0, 0)


def test_unlinking_works_while_the_broker_is_unavailable(api_client, broker_sandbox, user):
    broker_sandbox.link_account(user).script(refusal="unavailable")

    assert api_client.delete(f"{LINK_PATH}/zerodha").status_code == 204
    assert not user.broker_links.exists()


def test_last_sign_in_method_cannot_be_unlinked(anonymous_client, sign_in):
    headers = {"Authorization": f"Bearer {sign_in()['session']['access_token']}"}

    assert anonymous_client.delete(f"{LINK_PATH}/zerodha", headers=headers).json()["code"] == "last_sign_in_method"


def test_receiver_can_refuse_unlinking(api_client, broker_sandbox, user, request):
    def refuse_deletion(**_):
        raise BrokerRejectedError

    broker_sandbox.link_account(user)
    link_deleting.connect(refuse_deletion)
    request.addfinalizer(lambda: link_deleting.disconnect(refuse_deletion))

    assert api_client.delete(f"{LINK_PATH}/zerodha").status_code == 409
    assert user.broker_links.get().is_active


def test_unknown_broker_is_a_validation_error(api_client):
    assert api_client.delete(f"{LINK_PATH}/unknown").json()["code"] == "validation_error"


@pytest.mark.parametrize("broker", Broker)
def test_token_is_not_logged(api_client, link_account, caplog, broker):
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.DEBUG, logger="httpx")

    access_token = link_account(broker=broker)["broker_token"]
    api_client.delete(f"{LINK_PATH}/{broker}")

    assert "DELETE" in caplog.text
    assert access_token not in caplog.text
