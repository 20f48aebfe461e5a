import re

import pytest
from channels.testing import WebsocketCommunicator
from django.contrib.admindocs.views import extract_views_from_urlpatterns

from apps.realtime.consumers import CLOSE_CODE_NOT_AUTHENTICATED
from apps.realtime.tests.sockets import receive_close_code
from config.asgi import application
from config.urls import urlpatterns
from tests.guards.api import COMPONENTS, OPERATIONS, PRIVATE_OPERATIONS, resolve_reference, send_request

PUBLIC_PAGES = {"/tutorial", "/tutorial/video.mp4"}
CLIENT_MESSAGE_TYPES = [
    resolve_reference(message)["properties"]["type"]["enum"][0] for message in COMPONENTS["ClientMessage"]["oneOf"]
]


def test_every_route_is_in_the_schema_or_a_listed_page():
    routes = [route for _view, route, *_ in extract_views_from_urlpatterns(urlpatterns)]
    paths = {re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", f"/{route}") for route in routes if not route.startswith("admin/")}

    assert paths - {operation.path for operation in OPERATIONS} - PUBLIC_PAGES == set()


@pytest.mark.parametrize("authorization", ["", "Bearer invalid", "Bearer {refresh_token}"])
def test_private_operations_require_an_access_token(account, authorization):
    headers = account.headers | {"Authorization": authorization.format(**account.references)}

    unprotected_labels = [
        operation.label
        for operation in PRIVATE_OPERATIONS
        if send_request(operation, account.get_values(operation), headers).status_code != 401
    ]

    assert unprotected_labels == []


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("message_type", CLIENT_MESSAGE_TYPES)
async def test_websocket_message_requires_an_access_token(message_type):
    socket = WebsocketCommunicator(application, "/ws")
    await socket.connect()

    await socket.send_json_to({"type": message_type, "access_token": "invalid"})

    assert await receive_close_code(socket) == CLOSE_CODE_NOT_AUTHENTICATED
    await socket.disconnect()
