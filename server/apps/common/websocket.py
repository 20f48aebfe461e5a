"""Messages on the app's WebSocket.

Each app declares its messages in `messages.py`, with `type = MessageTypeField("...")`. The OpenAPI file publishes
them as the unions `ServerMessage` and `ClientMessage`.
"""

import json
from collections.abc import Iterable, Sequence
from functools import cache
from uuid import UUID

from django.db import transaction
from rest_framework import serializers
from rest_framework.utils.encoders import JSONEncoder

from apps.common.redis import get_channel_name, get_redis_client

MESSAGES_TOPIC = "messages"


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
        data = get_shared_serializer(type(self)).to_representation(self.instance)
        return json.dumps(data, cls=JSONEncoder, allow_nan=False)


@cache
def get_shared_serializer(message_class: type[ServerMessage]) -> ServerMessage:
    """Building a serializer's fields takes several times as long as rendering one message with them."""
    return message_class()


class ClientMessage(serializers.Serializer):
    """Base class of the messages from the app to the server."""


def send_user_message(user_id: UUID, message: ServerMessage) -> None:
    """Send `message` to the user's connected devices after the current transaction commits.

    Delivery is best effort: a Redis error is logged, and the app refetches its data when it reconnects.
    """
    send_user_messages([(user_id, message)])


def send_user_messages(messages: Iterable[tuple[UUID, ServerMessage]]) -> None:
    """The bulk form of `send_user_message`, which costs one Redis command."""
    publish_on_commit(list(messages))


def close_session_connections(session_id: UUID) -> None:
    publish_on_commit([(session_id, None)])


def publish_on_commit(messages: Sequence[tuple[UUID, ServerMessage | None]]) -> None:
    """Publish pairs of a user or session id and a message. A message of None closes the recipient's connections."""

    def publish_messages() -> None:
        # Rendered after the commit, so that the transaction's locks are not held meanwhile.
        texts = [(str(recipient_id), message.render_json() if message else None) for recipient_id, message in messages]
        get_redis_client().publish(get_channel_name(MESSAGES_TOPIC), json.dumps(texts))

    if messages:
        transaction.on_commit(publish_messages, robust=True)
