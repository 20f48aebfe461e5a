from contextlib import asynccontextmanager

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from apps.notifications.tests import builders
from config.asgi import application

pytestmark = pytest.mark.django_db(transaction=True)

notify_user = database_sync_to_async(builders.notify_user)


@asynccontextmanager
async def connect_device(tokens):
    socket = WebsocketCommunicator(application, "/ws")
    await socket.connect()
    await socket.send_json_to({"type": "authenticate", "access_token": tokens.access_token})
    await socket.receive_json_from(timeout=5)
    yield socket
    await socket.disconnect(timeout=5)


async def receive_and_acknowledge_titles(socket):
    notifications = (await socket.receive_json_from(timeout=5))["notifications"]
    notification_ids = [notification["id"] for notification in notifications]
    await socket.send_json_to(
        {"type": "acknowledge_notifications", "device_token": "device", "notification_ids": notification_ids}
    )
    return [notification["title"] for notification in notifications]


async def test_connected_device_receives_a_repeated_notification_once(socket, user):
    for _ in range(2):
        await notify_user(user, title="Buy INFY", deduplication_key="signal:1")

    assert await receive_and_acknowledge_titles(socket) == ["Buy INFY"]
    assert await socket.receive_nothing()


async def test_missed_notifications_arrive_on_the_first_reconnection_only(user, tokens):
    for title in ["Buy INFY", "Buy TCS"]:
        await notify_user(user, title=title)

    async with connect_device(tokens) as socket:
        assert await receive_and_acknowledge_titles(socket) == ["Buy INFY", "Buy TCS"]
    async with connect_device(tokens) as socket:
        assert await socket.receive_nothing(timeout=0.5)


async def test_backlog_past_the_limit_is_never_pushed(user, tokens, settings):
    settings.MAX_MISSED_NOTIFICATION_COUNT = 1
    for title in ["Buy INFY", "Buy TCS"]:
        await notify_user(user, title=title)

    async with connect_device(tokens) as socket:
        assert await receive_and_acknowledge_titles(socket) == ["Buy TCS"]
    async with connect_device(tokens) as socket:
        assert await socket.receive_nothing(timeout=0.5)
