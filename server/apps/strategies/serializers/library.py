from rest_framework import serializers

from apps.strategies.models import StrategyTemplate, TemplateCategory
from apps.strategies.serializers.strategies import DescribedDefinitionSerializer


class TemplateSummarySerializer(serializers.ModelSerializer):
    class Meta:
        model = StrategyTemplate
        fields = read_only_fields = ["id", "name", "summary", "side", "timeframe", "holding_mode"]


class TemplateCategorySerializer(serializers.ModelSerializer):
    templates = TemplateSummarySerializer(many=True, read_only=True)

    class Meta:
        model = TemplateCategory
        fields = read_only_fields = ["id", "name", "description", "templates"]


class StrategyTemplateSerializer(DescribedDefinitionSerializer):
    """A library strategy with its explanation."""

    class Meta:
        model = StrategyTemplate
        fields = read_only_fields = [
            "id",
            *DescribedDefinitionSerializer.Meta.fields,
            "summary",
            "how_it_works",
            "when_it_fails",
        ]
