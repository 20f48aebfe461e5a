from rest_framework import serializers

from apps.common.websocket import MessageTypeField, ServerMessage


class DeploymentUpdatedMessage(ServerMessage):
    """A deployment or one of its positions changed. A new signal is announced by its notification instead."""

    type = MessageTypeField("deployment_updated")
    deployment_id = serializers.UUIDField()
