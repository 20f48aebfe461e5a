from rest_framework import serializers

from apps.accounts.serializers import TOKEN_MAX_LENGTH
from apps.common.websocket import ClientMessage, MessageTypeField, ServerMessage
from apps.market.models import MAX_SYMBOL_LENGTH
from apps.market.serializers import QuoteSerializer

MAX_SUBSCRIBED_SYMBOL_COUNT = 200
QUOTES_MESSAGE_TYPE = "quotes"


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


class SubscribeQuotesMessage(ClientMessage):
    """Replaces the connection's symbols. Unknown symbols are ignored."""

    type = MessageTypeField("subscribe_quotes")
    symbols = serializers.ListField(
        child=serializers.CharField(max_length=MAX_SYMBOL_LENGTH), max_length=MAX_SUBSCRIBED_SYMBOL_COUNT
    )


class QuotesMessage(ServerMessage):
    """The quotes of newly subscribed symbols, and those that have changed. At most four are sent in a second."""

    type = MessageTypeField(QUOTES_MESSAGE_TYPE)
    quotes = QuoteSerializer(many=True)
