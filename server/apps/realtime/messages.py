from rest_framework import serializers

from apps.accounts.serializers import TOKEN_MAX_LENGTH
from apps.common.websocket import ClientMessage, MessageTypeField, ServerMessage


class AuthenticateMessage(ClientMessage):
    """The first message on a connection. The token is not part of the URL, which proxies log."""

    type = MessageTypeField("authenticate")
    access_token = serializers.CharField(max_length=TOKEN_MAX_LENGTH)


class AuthenticatedMessage(ServerMessage):
    """From here on, the connection receives the user's messages."""

    type = MessageTypeField("authenticated")


class PingMessage(ClientMessage):
    """Lets the app detect a connection that a mobile network dropped silently."""

    type = MessageTypeField("ping")


class PongMessage(ServerMessage):
    """The reply to a ping."""

    type = MessageTypeField("pong")
