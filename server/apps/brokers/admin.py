from django.contrib import admin

from apps.brokers.models import BrokerLink
from apps.common.admin import ReadOnlyAdmin


@admin.register(BrokerLink)
class BrokerLinkAdmin(ReadOnlyAdmin):
    """Editing a link would give one person's sign-in to another, and deleting one would skip `unlink_broker`."""

    list_display = ["user", "broker", "broker_user_id", "status", "linked_at"]
    list_filter = ["broker"]
    search_fields = ["broker_user_id", "user__email"]
    readonly_fields = [
        "user",
        "broker",
        "broker_user_id",
        "broker_user_name",
        "status",
        "linked_at",
        "token_expires_at",
    ]
