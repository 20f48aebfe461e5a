"""Secrets are generated at run time, because Sentry sends the source lines around each stack frame."""

import logging
import secrets
from smtplib import SMTPRecipientsRefused

import httpx
import pytest
import sentry_sdk
from django.core.handlers.wsgi import WSGIHandler
from sentry_sdk.transport import Transport

from apps.accounts.sessions import create_session
from apps.brokers.services import unlink_broker
from apps.operations.sentry import initialize_sentry

logger = logging.getLogger(__name__)

# A request through the WSGI application closes the database connection, which a test transaction would not survive.
pytestmark = pytest.mark.django_db(transaction=True)


class MemoryTransport(Transport):
    text = ""

    def capture_envelope(self, envelope):
        self.text += envelope.serialize().decode()


@pytest.fixture
def transport(settings, caplog):
    settings.SENTRY_DSN = "https://key@sentry.invalid/1"
    caplog.set_level("INFO", "httpx")
    transport = MemoryTransport()
    initialize_sentry(transport)
    with sentry_sdk.isolation_scope():
        yield transport
    sentry_sdk.get_client().close()
    sentry_sdk.get_global_scope().set_client(None)


@pytest.fixture
def http_client(transport):
    """Django's test client bypasses the middleware with which Sentry reads a request."""
    with httpx.Client(transport=httpx.WSGITransport(WSGIHandler()), base_url="http://testserver") as client:
        yield client


def test_sentry_is_off_without_a_dsn(settings):
    settings.SENTRY_DSN = ""

    initialize_sentry(MemoryTransport())

    assert not sentry_sdk.get_client().is_active()


def test_unhandled_error_is_reported_without_headers_body_query_or_variables(transport, http_client, user, monkeypatch):
    access_token = create_session(user).access_token
    body = {name: secrets.token_hex() for name in ("broker_token", "code", "state", "verifier")}
    header_token, query_value = secrets.token_hex(), secrets.token_hex()
    headers = {"Authorization": f"Bearer {access_token}", "X-Broker-Token": header_token}
    monkeypatch.setattr("apps.brokers.logins._hash_verifier", lambda value: 1 / 0)

    http_client.post("/broker-links", params={"value": query_value}, json=body, headers=headers)

    assert "ZeroDivisionError" in transport.text
    private_values = [*body.values(), access_token, header_token, query_value, user.email]
    assert [value for value in private_values if value in transport.text] == []


def test_smtp_error_is_reported_without_the_address_or_the_code(transport, http_client, user, monkeypatch):
    code = secrets.token_hex()

    def refuse_recipient(subject, message, sender, recipients):
        raise SMTPRecipientsRefused({recipients[0]: (550, b"Unknown user")})

    monkeypatch.setattr("apps.accounts.email_codes.get_random_string", lambda *_: code)
    monkeypatch.setattr("apps.accounts.email_codes.send_mail", refuse_recipient)

    http_client.post("/auth/email/request", json={"email": user.email})

    assert "Unknown user" in transport.text
    assert [value for value in (code, user.email) if value in transport.text] == []


def test_breadcrumbs_of_kites_logout_omit_the_access_token(transport, broker_sandbox, user):
    linked = broker_sandbox.link_account(user)
    unlink_broker(user, linked.link.broker)

    logger.error("A later error")

    assert linked.access_token in str(broker_sandbox.requests[-1].url)
    assert "/session/token" in transport.text
    assert linked.access_token not in transport.text


def test_brokers_receive_no_trace_headers(transport, broker_sandbox, user):
    unlink_broker(user, broker_sandbox.link_account(user).link.broker)

    assert {"baggage", "sentry-trace"}.isdisjoint(broker_sandbox.requests[-1].headers)
