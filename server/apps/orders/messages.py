from rest_framework import serializers

from apps.common.websocket import MessageTypeField, ServerMessage


class OrderUpdatedMessage(ServerMessage):
    """An order was created or changed. Messages can arrive out of order, so the app reads the state from the API."""

    type = MessageTypeField("order_updated")
    order_id = serializers.UUIDField(source="id")
    is_paper = serializers.BooleanField()
