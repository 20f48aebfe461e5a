import pytest
from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured
from django.utils import timezone

from apps.accounts.models import User
from apps.brokers.clients import get_reader, get_trading_client
from apps.brokers.encryption import decrypt_token, encrypt_token
from apps.brokers.errors import BrokerTokenExpiredError
from apps.brokers.logins import start_login
from apps.brokers.models import BrokerLink, LoginAttempt
from apps.brokers.refusals import mark_link_expired, to_application_error, translate_broker_errors
from apps.brokers.tasks import delete_expired_credentials
from apps.brokers.tests.builders import create_link
from engine.markets import Broker
from integrations import errors


def test_token_is_stored_encrypted(user):
    create_link(user, access_token="plaintext-token")

    assert "plaintext-token" not in str(BrokerLink.objects.values().get())


def test_token_survives_the_addition_of_a_new_key(settings):
    ciphertext = encrypt_token("token")

    settings.BROKER_TOKEN_KEYS = [Fernet.generate_key(), *settings.BROKER_TOKEN_KEYS]

    assert decrypt_token(ciphertext) == "token"


def test_invalid_key_names_its_setting(settings):
    settings.BROKER_TOKEN_KEYS = ["too-short"]

    with pytest.raises(ImproperlyConfigured, match="BROKER_TOKEN_KEYS"):
        encrypt_token("token")


def test_token_under_a_removed_key_requires_a_new_login(user, settings):
    link = create_link(user)
    settings.BROKER_TOKEN_KEYS = [Fernet.generate_key()]

    with pytest.raises(BrokerTokenExpiredError):
        get_reader(link)

    assert not BrokerLink.objects.get().is_active


@pytest.mark.parametrize("presented_token", ["", "token-of-an-earlier-login", "टोकन"])
def test_phone_without_the_current_token_cannot_trade_and_leaves_the_link_active(user, presented_token):
    with pytest.raises(BrokerTokenExpiredError):
        get_trading_client(create_link(user), presented_token)

    assert BrokerLink.objects.get().is_active


def test_token_past_its_expiry_time_cannot_trade(user):
    link = create_link(user, access_token="token", token_expires_at=timezone.now())

    with pytest.raises(BrokerTokenExpiredError):
        get_trading_client(link, "token")


def test_token_that_the_broker_refuses_expires_the_link(broker_sandbox, user):
    linked = broker_sandbox.link_account(user)
    linked.script(expire_token=True)

    with pytest.raises(BrokerTokenExpiredError), translate_broker_errors(linked.link):
        get_reader(linked.link).list_orders()

    assert not BrokerLink.objects.get().is_active


def test_late_expiry_of_an_old_token_keeps_a_newer_token(user):
    stale_link = create_link(user)
    BrokerLink.objects.update(encrypted_access_token=encrypt_token("newer-token"))

    mark_link_expired(stale_link)

    assert BrokerLink.objects.get().is_active


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [
        *((errors.AccessDeniedError(reason, ""), f"broker_{reason}") for reason in errors.DenialReason),
        (errors.HoldingsAuthorisationRequiredError(), "holdings_authorisation_required"),
        (errors.RequestRejectedError(), "broker_rejected"),
        (errors.RateLimitedError(), "broker_unavailable"),
        (errors.TemporaryError(), "broker_unavailable"),
    ],
)
def test_other_refusals_have_their_own_code_and_leave_the_link_active(user, error, expected_code):
    assert to_application_error(create_link(user), error).default_code == expected_code
    assert BrokerLink.objects.get().is_active


def test_cleanup_deletes_only_expired_credentials(user, time_machine):
    create_link(user, Broker.ZERODHA, token_expires_at=timezone.now())
    active_link = create_link(user, Broker.UPSTOX)
    start_login(Broker.ZERODHA, user)
    time_machine.move_to(timezone.now().timestamp() + 3_600)
    recent_login = start_login(Broker.ZERODHA, user)

    delete_expired_credentials()

    assert BrokerLink.objects.exclude(encrypted_access_token="").get() == active_link
    assert LoginAttempt.objects.get().state == recent_login.state


def test_admin_shows_no_token(client, user):
    link = create_link(user)
    client.force_login(User.objects.create_superuser("operator@niyam.test", None))

    page = client.get(f"/admin/brokers/brokerlink/{link.id}/change/").text

    assert link.broker_user_id in page
    assert link.encrypted_access_token not in page


def test_holdings_authorisation_returns_kites_page(api_client, broker_sandbox, user):
    headers = broker_sandbox.link_account(user).headers

    page = api_client.post("/broker-links/zerodha/holdings-authorisation", headers=headers).json()

    assert "CDSL TPIN" in broker_sandbox.http_client.get(page["url"]).text


def test_holdings_authorisation_requires_the_phones_token(api_client, broker_sandbox, user):
    broker_sandbox.link_account(user)

    response = api_client.post("/broker-links/zerodha/holdings-authorisation")

    assert (response.status_code, response.json()["code"]) == (409, "broker_token_expired")


def test_holdings_authorisation_at_upstox_is_explained(api_client, broker_sandbox, user):
    headers = broker_sandbox.link_account(user, Broker.UPSTOX).headers

    response = api_client.post("/broker-links/upstox/holdings-authorisation", headers=headers)

    assert response.json()["code"] == "holdings_authorisation_unavailable"
