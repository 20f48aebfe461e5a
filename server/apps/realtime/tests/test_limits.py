import pytest
from channels.testing import WebsocketCommunicator
from django.db import OperationalError

from apps.realtime.consumers import CLOSE_CODE_BAD_MESSAGE, CLOSE_CODE_THROTTLED, CLOSE_CODE_UNAVAILABLE
from apps.realtime.tests.sockets import receive_close_code
from config.asgi import application

pytestmark = pytest.mark.django_db(transaction=True)


async def test_message_over_the_rate_closes_the_connection(socket, settings):
    settings.WEBSOCKET_MESSAGE_RATE = "1/minute"
    await socket.send_json_to({"type": "ping"})
    await socket.receive_json_from(timeout=5)

    await socket.send_json_to({"type": "ping"})

    assert await receive_close_code(socket) == CLOSE_CODE_THROTTLED


async def test_connection_over_the_rate_cannot_authenticate(socket, tokens, settings):
    settings.WEBSOCKET_CONNECTION_RATE = "1/minute"
    second_socket = WebsocketCommunicator(application, "/ws")
    await second_socket.connect()

    await second_socket.send_json_to({"type": "authenticate", "access_token": tokens.access_token})

    assert await receive_close_code(second_socket) == CLOSE_CODE_THROTTLED
    assert await second_socket.receive_nothing()
    await second_socket.disconnect()


@pytest.mark.parametrize("text", ["[" * 10_000, "9" * 10_000], ids=["nested", "long-integer"])
async def test_json_past_the_limits_of_the_parser_is_a_bad_message(anonymous_socket, text):
    await anonymous_socket.send_to(text_data=text)

    assert await receive_close_code(anonymous_socket) == CLOSE_CODE_BAD_MESSAGE


async def test_database_outage_does_not_end_the_session(anonymous_socket, tokens, monkeypatch):
    def refuse_connection(access_token):
        raise OperationalError("Connection refused")

    monkeypatch.setattr("apps.realtime.consumers.authenticate_access_token", refuse_connection)

    await anonymous_socket.send_json_to({"type": "authenticate", "access_token": tokens.access_token})

    assert await receive_close_code(anonymous_socket) == CLOSE_CODE_UNAVAILABLE
