from django.contrib import admin

from apps.common.admin import ReadOnlyAdmin
from apps.referrals.models import Referral


@admin.register(Referral)
class ReferralAdmin(ReadOnlyAdmin):
    list_display = ["created_at", "referrer", "referee", "status"]
    list_filter = ["status"]
    list_select_related = ["referrer", "referee"]
    search_fields = ["=referrer__email", "=referrer__referral_code", "=referee__email"]
    ordering = ["-created_at"]
