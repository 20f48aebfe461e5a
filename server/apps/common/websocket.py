"""Messages on the app's WebSocket.

Each app declares its messages in `messages.py`, with `type = MessageTypeField("...")`. The OpenAPI file publishes
them as the unions `ServerMessage` and `ClientMessage`.
"""

import json
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from rest_framework import serializers
from rest_framework.utils.encoders import JSONEncoder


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
    send_group_event(get_user_group_name(user_id), {"type": "forward.message", "text": message.render_json()})


def send_group_event(group_name: str, event: dict[str, str]) -> None:
    def send_event() -> None:
        async_to_sync(get_channel_layer().group_send)(group_name, event)

    transaction.on_commit(send_event, robust=True)
