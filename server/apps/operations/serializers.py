from rest_framework import serializers

from apps.common.choices import get_enum_choices
from engine.markets import Exchange


class FeedHealthSerializer(serializers.Serializer):
    exchange = serializers.ChoiceField(get_enum_choices(Exchange))
    is_healthy = serializers.BooleanField()
    age_seconds = serializers.FloatField(allow_null=True, help_text="Null until the feed has received a price.")


class QueueHealthSerializer(serializers.Serializer):
    name = serializers.CharField()
    is_healthy = serializers.BooleanField()
    delay_seconds = serializers.FloatField(allow_null=True, help_text="Null until a worker has run a probe.")


class HealthReportSerializer(serializers.Serializer):
    is_healthy = serializers.BooleanField()
    is_database_reachable = serializers.BooleanField()
    is_redis_reachable = serializers.BooleanField()
    feeds = FeedHealthSerializer(many=True, help_text="Empty while PostgreSQL or Redis is unreachable.")
    queues = QueueHealthSerializer(many=True, help_text="Empty while Redis is unreachable.")
