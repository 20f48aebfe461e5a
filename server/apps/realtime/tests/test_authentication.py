import pytest
from channels.db import database_sync_to_async

from apps.accounts.sessions import authenticate_access_token, revoke_refresh_token
from apps.realtime.consumers import CLOSE_CODE_BAD_MESSAGE, CLOSE_CODE_NOT_AUTHENTICATED
from apps.realtime.tests.sockets import receive_close_code

pytestmark = pytest.mark.django_db(transaction=True)


async def test_message_before_authentication_closes_the_connection(anonymous_socket):
    await anonymous_socket.send_json_to({"type": "ping"})

    assert await receive_close_code(anonymous_socket) == CLOSE_CODE_NOT_AUTHENTICATED


async def test_invalid_token_closes_the_connection(anonymous_socket):
    await anonymous_socket.send_json_to({"type": "authenticate", "access_token": "invalid"})

    assert await receive_close_code(anonymous_socket) == CLOSE_CODE_NOT_AUTHENTICATED


async def test_malformed_message_closes_the_connection(socket):
    await socket.send_to(text_data="{")

    assert await receive_close_code(socket) == CLOSE_CODE_BAD_MESSAGE


async def test_sign_out_closes_the_connection(socket, tokens):
    await database_sync_to_async(revoke_refresh_token)(tokens.refresh_token)

    assert await receive_close_code(socket) == CLOSE_CODE_NOT_AUTHENTICATED


async def test_sign_out_during_authentication_closes_the_connection(anonymous_socket, tokens, monkeypatch):
    def authenticate_then_sign_out(access_token):
        session = authenticate_access_token(access_token)
        revoke_refresh_token(tokens.refresh_token)
        return session

    monkeypatch.setattr("apps.realtime.consumers.authenticate_access_token", authenticate_then_sign_out)

    await anonymous_socket.send_json_to({"type": "authenticate", "access_token": tokens.access_token})

    assert await receive_close_code(anonymous_socket) == CLOSE_CODE_NOT_AUTHENTICATED
