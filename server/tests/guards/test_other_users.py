"""`other_account` calls each operation, and must neither see nor change what belongs to `account`."""

import uuid

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.apps import apps

from apps.accounts.sessions import create_session
from apps.accounts.tests.builders import create_user
from apps.notifications.tests.builders import notify_user
from config.asgi import application
from tests.guards.accounts import COMMON_VALUES, create_account
from tests.guards.api import PRIVATE_OPERATIONS, get_inputs, send_request
from tests.guards.rollback import roll_back_changes


def list_reference_names(operation):
    """Return the inputs that name an object of a user. A scanner's `universe` can name a saved list."""
    names = {name for inputs in get_inputs(operation).values() for name in inputs} - COMMON_VALUES.keys()
    return sorted(name for name in names if name.endswith(("_id", "_ids")) or name == "universe")


REFERENCES = [(operation, name) for operation in PRIVATE_OPERATIONS for name in list_reference_names(operation)]


def send_reference(operation, name, *, caller, owner):
    values = caller.get_values(operation) | {name: owner.get_values(operation)[name]}
    return send_request(operation, values, caller.headers)


def is_refusal(response, name):
    """An id in the path or body is not found or invalid, and an id in a filter matches nothing."""
    match response.status_code, response.content and response.json():
        case (404, {"code": "not_found"}) | (200, {"results": []}):
            return True
        case 400, {"field_errors": field_errors}:
            return any(path.startswith(name) for path in field_errors)
    return False


def read_rows():
    return {(model, repr(row)) for model in apps.get_models() for row in model.objects.values_list()}


def test_other_users_references_are_refused(account, other_account, subtests):
    for operation, name in REFERENCES:
        with subtests.test(operation.label, name=name), roll_back_changes():
            response = send_reference(operation, name, caller=other_account, owner=account)

            assert is_refusal(response, name), response.text


def test_own_references_are_found(account, subtests):
    """Shows that ownership alone causes the refusals, and that the generated requests reach real objects."""
    for operation, name in REFERENCES:
        with subtests.test(operation.label, name=name), roll_back_changes():
            response = send_reference(operation, name, caller=account, owner=account)

            assert response.status_code < 300 or response.status_code == 409, response.text


def test_no_response_contains_another_users_id(account, other_account, subtests):
    private_ids = [str(account.user.id), *(value for value in account.references.values() if isinstance(value, str))]
    for operation in PRIVATE_OPERATIONS:
        with subtests.test(operation.label), roll_back_changes():
            response = send_request(operation, other_account.get_values(operation), other_account.headers)

            assert [private_id for private_id in private_ids if private_id in response.text] == []


def test_no_request_changes_another_users_rows(account, broker_sandbox, instrument, subtests):
    owned_rows = read_rows()
    other_account = create_account(create_user(), broker_sandbox, instrument)
    for operation in PRIVATE_OPERATIONS:
        with subtests.test(operation.label), roll_back_changes():
            send_request(operation, account.get_values(operation), other_account.headers)
            send_request(operation, other_account.get_values(operation), other_account.headers)

            assert owned_rows - read_rows() == set()


async def exchange_messages(user, *messages):
    """Send `messages` and a ping as `user`, and return the types of the first two replies."""
    tokens = await database_sync_to_async(create_session)(user)
    socket = WebsocketCommunicator(application, "/ws")
    await socket.connect()
    for message in ({"type": "authenticate", "access_token": tokens.access_token}, *messages, {"type": "ping"}):
        await socket.send_json_to(message)
    reply_types = [(await socket.receive_json_from(timeout=5))["type"] for _ in range(2)]
    await socket.disconnect()
    return reply_types


@pytest.fixture
def notification(transactional_db, user):
    return notify_user(user)


async def test_websocket_does_not_send_another_users_notification(notification, other_user):
    assert await exchange_messages(other_user) == ["authenticated", "pong"]


async def test_websocket_does_not_acknowledge_another_users_notification(notification, other_user):
    acknowledgement = {"notification_ids": [str(notification.id)], "device_token": uuid.uuid4().hex}

    await exchange_messages(other_user, {"type": "acknowledge_notifications", **acknowledgement})

    await database_sync_to_async(notification.refresh_from_db)()
    assert notification.acknowledged_at is None
