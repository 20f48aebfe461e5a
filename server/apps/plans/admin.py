from django.contrib import admin

from apps.common.admin import ReadOnlyAdmin
from apps.plans.models import UsageCounter


@admin.register(UsageCounter)
class UsageCounterAdmin(ReadOnlyAdmin):
    list_display = ["date", "user", "backtests", "scans", "active_deployments"]
    list_select_related = ["user"]
    search_fields = ["=user__email"]
    ordering = ["-date"]
