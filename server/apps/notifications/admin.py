from django.contrib import admin

from apps.common.admin import ReadOnlyAdmin
from apps.notifications.models import Notification


@admin.register(Notification)
class NotificationAdmin(ReadOnlyAdmin):
    list_display = ["created_at", "user", "kind", "title", "acknowledged_at", "emailed_at", "read_at"]
    list_filter = ["kind", "is_paper"]
    list_select_related = ["user"]
    search_fields = ["=user__email"]
    ordering = ["-created_at"]
