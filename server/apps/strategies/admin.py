from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import Model
from django.http import HttpRequest

from apps.common.exception_handler import flatten_errors
from apps.strategies.models import DEFINITION_FIELD_NAMES, StrategyTemplate, TemplateCategory
from apps.strategies.serializers.strategies import SaveStrategySerializer


class LibraryAdmin(admin.ModelAdmin):
    def get_readonly_fields(self, request: HttpRequest, obj: Model | None = None) -> list[str]:
        return ["id"] if obj else []

    def has_delete_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        """`migrate` would insert a deleted row again, so operators unpublish templates instead."""
        return False


class StrategyTemplateForm(forms.ModelForm):
    def clean(self) -> dict[str, Any]:
        """Apply the checks of Save, so that a copy of the template can run as it is."""
        super().clean()
        if self.errors:
            return self.cleaned_data
        serializer = SaveStrategySerializer(data=self.cleaned_data)
        if not serializer.is_valid():
            raise forms.ValidationError([f"{path}: {message}" for path, message in flatten_errors(serializer.errors)])
        return self.cleaned_data | serializer.validated_data


@admin.register(TemplateCategory)
class TemplateCategoryAdmin(LibraryAdmin):
    list_display = ["name", "description", "position"]


@admin.register(StrategyTemplate)
class StrategyTemplateAdmin(LibraryAdmin):
    form = StrategyTemplateForm
    list_display = ["name", "category", "side", "timeframe", "is_published"]
    list_filter = ["category", "is_published", "timeframe"]
    ordering = ["category", "position"]
    search_fields = ["name", "summary"]
    fieldsets = [
        (None, {"fields": ["id", "category", "position", "is_published"]}),
        ("Explanation", {"fields": ["summary", "how_it_works", "when_it_fails"]}),
        ("Strategy", {"fields": tuple(DEFINITION_FIELD_NAMES)}),
    ]
