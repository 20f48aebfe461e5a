from django.contrib import admin

from apps.common.admin import ReadOnlyAdmin
from apps.scanners.models import Scanner


@admin.register(Scanner)
class ScannerAdmin(ReadOnlyAdmin):
    list_display = ["name", "user", "timeframe", "state", "live_interval_min", "next_run_at"]
    list_filter = ["state", "timeframe"]
    list_select_related = ["user"]
    search_fields = ["name", "user__email"]
    ordering = ["-created_at"]
