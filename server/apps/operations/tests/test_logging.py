import json
import logging

import pytest

from apps.accounts.sessions import create_session
from apps.operations.log_format import RedactingJsonFormatter
from apps.operations.redaction import redact_secrets

logger = logging.getLogger(__name__)


@pytest.fixture(autouse=True)
def use_production_format(caplog):
    caplog.set_level("INFO")
    caplog.handler.setFormatter(RedactingJsonFormatter())


def test_request_is_logged_as_one_json_object(api_client, user, caplog):
    api_client.get("/instruments", {"q": "INFY"})

    expected_fields = {"level": "INFO", "path": "/instruments", "status_code": 200, "user_id": str(user.id)}
    assert expected_fields.items() <= json.loads(caplog.text).items()


def test_traceback_is_redacted(user, caplog):
    logger.error("Sending failed", exc_info=OSError(f"Recipient {user.email} was refused"))

    assert json.loads(caplog.text)["exc_info"] == "OSError: Recipient [redacted] was refused"


def test_extra_field_with_a_secret_name_is_redacted(caplog):
    logger.info("Linked", extra={"grant": {"code": "123456", "broker": "upstox"}})

    assert json.loads(caplog.text)["grant"] == {"code": "[redacted]", "broker": "upstox"}


def test_session_token_is_redacted(user):
    assert redact_secrets(f"Refused {create_session(user).refresh_token}") == "Refused [redacted]"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("DELETE /session/token?api_key=a&access_token=b failed", "DELETE /session/token?[redacted] failed"),
        ("redis://:hunter2@cache:6379/0", "redis://[redacted]@cache:6379/0"),
        ("Authorization: token key:value", "Authorization: [redacted]"),
        ("X-Broker-Token: abc", "X-Broker-Token: [redacted]"),
        ('{"verifier": "abc", "code": "123456"}', '{"verifier": "[redacted]", "code": "[redacted]"}'),
        ("Session(broker_token='abc')", "Session(broker_token='[redacted]')"),
        ("DETAIL:  Failing row contains (1, abc).", "DETAIL:  Failing row [redacted]"),
        ("status_code=503 for order_id=7", "status_code=503 for order_id=7"),
    ],
)
def test_only_the_secret_part_of_a_text_is_replaced(text, expected):
    assert redact_secrets(text) == expected
