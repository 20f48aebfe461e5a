import pytest
from channels.testing import WebsocketCommunicator

from apps.accounts.sessions import create_session
from config.asgi import application


@pytest.fixture
def tokens(user):
    return create_session(user)


@pytest.fixture
async def anonymous_socket():
    socket = WebsocketCommunicator(application, "/ws")
    await socket.connect()
    yield socket
    await socket.disconnect()


@pytest.fixture
async def socket(anonymous_socket, tokens):
    await anonymous_socket.send_json_to({"type": "authenticate", "access_token": tokens.access_token})
    await anonymous_socket.receive_json_from(timeout=5)
    return anonymous_socket
