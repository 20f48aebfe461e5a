from django.contrib import admin

from apps.common.admin import ReadOnlyAdmin
from apps.deployments.models import Deployment, Position, Signal


@admin.register(Deployment)
class DeploymentAdmin(ReadOnlyAdmin):
    list_display = ["created_at", "user", "__str__", "state", "expires_at"]
    list_filter = ["state", "type"]
    list_select_related = ["user"]
    search_fields = ["=user__email", "=id"]
    ordering = ["-created_at"]


@admin.register(Signal)
class SignalAdmin(ReadOnlyAdmin):
    list_display = [
        "triggered_at",
        "deployment__user",
        "deployment",
        "reason",
        "side",
        "quantity",
        "instrument",
        "price",
    ]
    list_filter = ["reason", "deployment__type"]
    list_select_related = ["deployment__user", "instrument"]
    search_fields = ["=deployment__user__email", "=instrument__symbol", "=id"]
    ordering = ["-created_at"]


@admin.register(Position)
class PositionAdmin(ReadOnlyAdmin):
    list_display = ["created_at", "deployment__user", "deployment", "side", "quantity", "instrument", "closed_at"]
    list_filter = ["deployment__type", "exit_reason"]
    list_select_related = ["deployment__user", "instrument"]
    search_fields = ["=deployment__user__email", "=instrument__symbol"]
    ordering = ["-created_at"]
