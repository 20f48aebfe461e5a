from rest_framework import serializers

from apps.common.websocket import MessageTypeField, ServerMessage


class ScannerUpdatedMessage(ServerMessage):
    """A scanner was created, changed, run or deleted."""

    type = MessageTypeField("scanner_updated")
    scanner_id = serializers.UUIDField()
