from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.requests import get_request_user
from apps.common.validation import validate_input
from apps.notifications.models import Notification
from apps.notifications.selectors import get_alert_settings, get_inbox_summary, select_notifications
from apps.notifications.serializers import (
    AlertSettingsSerializer,
    InboxSummarySerializer,
    MarkAllReadSerializer,
    NotificationSerializer,
)
from apps.notifications.services import mark_inbox_read, mark_notification_read, update_alert_settings


class NotificationListView(ListAPIView):
    """The user's inbox, newest first."""

    queryset = Notification.objects.none()
    serializer_class = NotificationSerializer

    def get_queryset(self) -> QuerySet[Notification]:
        return select_notifications(get_request_user(self.request))


class InboxSummaryView(APIView):
    @extend_schema(responses=InboxSummarySerializer)
    def get(self, request: Request) -> Response:
        return render_inbox_summary(request)


class NotificationReadView(APIView):
    @extend_schema(request=None, responses=InboxSummarySerializer)
    def post(self, request: Request, notification_id: UUID) -> Response:
        mark_notification_read(user=get_request_user(request), notification_id=notification_id)
        return render_inbox_summary(request)


class InboxReadView(APIView):
    @extend_schema(request=MarkAllReadSerializer, responses=InboxSummarySerializer)
    def post(self, request: Request) -> Response:
        mark_inbox_read(user=get_request_user(request), **validate_input(MarkAllReadSerializer, request.data))
        return render_inbox_summary(request)


class AlertSettingsView(APIView):
    @extend_schema(responses=AlertSettingsSerializer)
    def get(self, request: Request) -> Response:
        return Response(AlertSettingsSerializer(get_alert_settings(get_request_user(request))).data)

    @extend_schema(request=AlertSettingsSerializer, responses=AlertSettingsSerializer)
    def put(self, request: Request) -> Response:
        fields = validate_input(AlertSettingsSerializer, request.data)
        return Response(AlertSettingsSerializer(update_alert_settings(user=get_request_user(request), **fields)).data)


def render_inbox_summary(request: Request) -> Response:
    return Response(InboxSummarySerializer(get_inbox_summary(get_request_user(request))).data)
