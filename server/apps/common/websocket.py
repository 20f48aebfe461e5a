"""Messages on the app's WebSocket.

Each app declares its messages in `messages.py`, with `type = MessageTypeField("...")`. The OpenAPI file publishes
them as the unions `ServerMessage` and `ClientMessage`.
"""

import asyncio
import json
from collections.abc import Iterable
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from rest_framework import serializers
from rest_framework.utils.encoders import JSONEncoder

MAX_CONCURRENT_SENDS = 20

GroupEvent = tuple[str, dict[str, str]]


class MessageTypeField(serializers.ChoiceField):
    """The constant `type` that identifies a message."""

    def __init__(self, message_type: str) -> None:
        super().__init__(choices=[message_type])
        self.message_type = message_type

    def get_attribute(self, instance: object) -> str:
        return self.message_type


class ServerMessage(serializers.Serializer):
    """Base class of the messages from the server to the app."""

    def render_json(self) -> str:
        return json.dumps(self.data, cls=JSONEncoder, allow_nan=False)


class ClientMessage(serializers.Serializer):
    """Base class of the messages from the app to the server."""


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def send_user_message(user_id: UUID, message: ServerMessage) -> None:
    """Send `message` to the user's connected devices after the current transaction commits.

    Delivery is best effort: a Redis error is logged, and the app refetches its data when it reconnects.
    """
    send_user_messages([(user_id, message)])


def send_user_messages(messages: Iterable[tuple[UUID, ServerMessage]]) -> None:
    """The bulk form of `send_user_message`: all the messages share one event loop and its Redis connections."""
    send_group_events(
        [
            (get_user_group_name(user_id), {"type": "forward.message", "text": message.render_json()})
            for user_id, message in messages
        ]
    )


def send_group_event(group_name: str, event: dict[str, str]) -> None:
    send_group_events([(group_name, event)])


def send_group_events(group_events: list[GroupEvent]) -> None:
    async def send_events() -> None:
        channel_layer = get_channel_layer()
        for index in range(0, len(group_events), MAX_CONCURRENT_SENDS):
            batch = group_events[index : index + MAX_CONCURRENT_SENDS]
            await asyncio.gather(*(channel_layer.group_send(group_name, event) for group_name, event in batch))

    if group_events:
        transaction.on_commit(lambda: async_to_sync(send_events)(), robust=True)
