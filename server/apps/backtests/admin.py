from django.contrib import admin

from apps.backtests.models import Backtest
from apps.common.admin import ReadOnlyAdmin


@admin.register(Backtest)
class BacktestAdmin(ReadOnlyAdmin):
    list_display = ["__str__", "user", "status", "failure_reason", "created_at", "finished_at"]
    list_filter = ["status", "failure_reason"]
    list_select_related = ["user"]
    search_fields = ["user__email"]
    ordering = ["-created_at"]
    exclude = ["breakdown", "pnl_curve"]
