import pytest
from channels.db import database_sync_to_async
from channels_redis.core import RedisChannelLayer

from apps.accounts.sessions import revoke_refresh_token
from apps.common.websocket import send_user_message
from apps.realtime.consumers import CLOSE_CODE_BAD_MESSAGE, CLOSE_CODE_NOT_AUTHENTICATED
from apps.realtime.messages import PongMessage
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


async def test_user_receives_their_messages(socket, user):
    await database_sync_to_async(send_user_message)(user.id, PongMessage({}))

    assert await socket.receive_json_from(timeout=5) == {"type": "pong"}


async def test_user_does_not_receive_messages_for_another_user(socket, other_user):
    await database_sync_to_async(send_user_message)(other_user.id, PongMessage({}))

    assert await socket.receive_nothing()


async def test_sign_out_closes_the_connection(socket, tokens):
    await database_sync_to_async(revoke_refresh_token)(tokens.refresh_token)

    assert await receive_close_code(socket) == CLOSE_CODE_NOT_AUTHENTICATED


async def test_idle_connection_outlasts_the_channel_layers_blocking_read(socket):
    assert await socket.receive_nothing(timeout=RedisChannelLayer.brpop_timeout + 0.5)

    await socket.send_json_to({"type": "ping"})

    assert await socket.receive_json_from(timeout=5) == {"type": "pong"}
