from collections.abc import Iterable
from typing import Any

from django.contrib import admin
from django.forms import ModelForm
from django.http import HttpRequest

from apps.accounts.models import User
from apps.accounts.sessions import revoke_user_sessions
from apps.plans.services import get_plan
from apps.profiles.deletion import delete_account, select_blocking_orders

ACCOUNT_FIELDS = ["email", "display_name", "created_at", "referral_code", "referred_by"]
OPERATOR_FIELDS = ["is_staff", "is_superuser", "groups"]


@admin.register(User)
class UserAdmin(admin.ModelAdmin):
    """The email is read-only, because editing it would give the account to another address."""

    list_display = ["__str__", "display_name", "get_current_plan", "trial_ends_at", "paid_until", "is_active"]
    list_filter = ["plan", "is_active", "is_staff"]
    search_fields = ["email", "display_name", "=referral_code", "=broker_links__broker_user_id"]
    ordering = ["-created_at"]
    actions = None
    filter_horizontal = ["groups"]
    fieldsets = [
        (None, {"fields": [*ACCOUNT_FIELDS]}),
        ("Plan", {"fields": ["get_current_plan", "plan", "trial_ends_at", "paid_until"]}),
        ("Access", {"fields": ["is_active", *OPERATOR_FIELDS]}),
    ]

    @admin.display(description="Plan in force")
    def get_current_plan(self, user: User) -> str:
        return str(get_plan(user).label)

    def get_readonly_fields(self, request: HttpRequest, obj: User | None = None) -> list[str]:
        return [*ACCOUNT_FIELDS, "get_current_plan", *([] if request.user.is_superuser else OPERATOR_FIELDS)]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: User, form: ModelForm, change: bool) -> None:
        super().save_model(request, obj, form, change)
        if not obj.is_active:
            revoke_user_sessions(obj)

    def get_deleted_objects(
        self, objs: Iterable[User], request: HttpRequest
    ) -> tuple[list[Any], dict[str, int], set[str], list[str]]:
        """Apply the rule of `delete_account`. The default would refuse any user who owns a read-only row."""
        blocking_orders = [f"Open order: {order}" for user in objs for order in select_blocking_orders(user)]
        return [f"{user}, with all of the account's data" for user in objs], {}, set(), blocking_orders

    def delete_model(self, request: HttpRequest, obj: User) -> None:
        delete_account(obj)
