from django.contrib import admin
from django.http import HttpRequest

from apps.brokers.models import BrokerLink


@admin.register(BrokerLink)
class BrokerLinkAdmin(admin.ModelAdmin):
    """Read-only, because editing a link would give one person's sign-in to another."""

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

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False
