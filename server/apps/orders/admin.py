from django.contrib import admin

from apps.common.admin import ReadOnlyAdmin
from apps.orders.models import Order


@admin.register(Order)
class OrderAdmin(ReadOnlyAdmin):
    list_display = ["created_at", "user", "broker", "side", "quantity", "instrument", "status", "filled_quantity"]
    list_filter = ["status", "is_paper", "broker", "source"]
    list_select_related = ["user", "instrument"]
    search_fields = ["=tag", "=broker_order_id", "=user__email", "=instrument__symbol"]
    ordering = ["-created_at"]
