from django.contrib import admin
from django.forms import ModelForm
from django.http import HttpRequest

from apps.market.models import BrokerInstrument, CalendarDay, Instrument, MarketIndex


class BrokerInstrumentInline(admin.TabularInline):
    model = BrokerInstrument
    extra = 0


@admin.register(Instrument)
class InstrumentAdmin(admin.ModelAdmin):
    list_display = ["symbol", "name", "segment", "sector", "expiry", "tick_size", "contract_multiplier", "is_active"]
    list_filter = ["segment", "is_active", "is_dynamic", "indices", "sector"]
    search_fields = ["symbol", "name", "isin"]
    inlines = [BrokerInstrumentInline]

    def get_readonly_fields(self, request: HttpRequest, obj: Instrument | None = None) -> list[str]:
        # The API names an instrument by its symbol, and the segment fixes the scale of its stored prices.
        return ["symbol", "segment"] if obj else []


@admin.register(MarketIndex)
class MarketIndexAdmin(admin.ModelAdmin):
    autocomplete_fields = ["members"]


@admin.register(CalendarDay)
class CalendarDayAdmin(admin.ModelAdmin):
    list_display = ["date", "exchange", "open_time", "close_time", "description", "is_locked"]
    list_filter = ["exchange", "is_locked"]
    date_hierarchy = "date"

    def get_readonly_fields(self, request: HttpRequest, obj: CalendarDay | None = None) -> list[str]:
        return ["exchange", "date"] if obj else []

    def save_model(self, request: HttpRequest, obj: CalendarDay, form: ModelForm, change: bool) -> None:
        if "is_locked" not in form.changed_data:
            obj.is_locked = True
        super().save_model(request, obj, form, change)
