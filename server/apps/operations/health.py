"""The state of the services and background processes that the API depends on."""

import json
import time
from dataclasses import dataclass, field

from django.conf import settings
from django.db import connection

from apps.common.errors import OUTAGE_ERRORS
from apps.common.redis import get_redis_client, read_hash_fields
from apps.market.quotes import HEARTBEATS_KEY, QuoteState, get_market_states
from engine.markets import Exchange

QUEUE_PROBES_KEY = "operations:queue-probes"


@dataclass(frozen=True)
class FeedHealth:
    exchange: Exchange
    is_healthy: bool
    age_seconds: float | None


@dataclass(frozen=True)
class QueueHealth:
    name: str
    is_healthy: bool
    delay_seconds: float | None


@dataclass(frozen=True)
class HealthReport:
    is_database_reachable: bool
    is_redis_reachable: bool
    feeds: list[FeedHealth] = field(default_factory=list)
    queues: list[QueueHealth] = field(default_factory=list)

    @property
    def is_healthy(self) -> bool:
        return (
            self.is_database_reachable
            and self.is_redis_reachable
            and all(feed.is_healthy for feed in self.feeds)
            and all(queue.is_healthy for queue in self.queues)
        )


def build_health_report() -> HealthReport:
    has_database, has_redis = ping_database(), ping_redis()
    return HealthReport(
        is_database_reachable=has_database,
        is_redis_reachable=has_redis,
        feeds=list_feed_health() if has_database and has_redis else [],
        queues=[get_queue_health(name) for name in settings.MAX_DELAY_SECONDS_BY_QUEUE] if has_redis else [],
    )


def ping_database() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except OUTAGE_ERRORS:
        return False
    return True


def ping_redis() -> bool:
    try:
        return bool(get_redis_client().ping())
    except OUTAGE_ERRORS:
        return False


def list_feed_health() -> list[FeedHealth]:
    """A silent feed is healthy while its exchange is closed."""
    heartbeats = read_hash_fields(HEARTBEATS_KEY, list(Exchange))
    ages = {exchange: round(time.time() - float(heartbeat), 3) for exchange, heartbeat in heartbeats.items()}
    return [
        FeedHealth(exchange, is_healthy=state is not QuoteState.STALE, age_seconds=ages.get(exchange))
        for exchange, state in get_market_states().items()
    ]


def store_queue_probe(queue_name: str, sent_timestamp: float) -> None:
    get_redis_client().hset(QUEUE_PROBES_KEY, queue_name, json.dumps([sent_timestamp, time.time()]))


def get_queue_health(queue_name: str) -> QueueHealth:
    """The delay is the wait of the latest probe or, if that is longer, the time since the next probe was due."""
    probe = read_hash_fields(QUEUE_PROBES_KEY, [queue_name]).get(queue_name)
    if probe is None:
        return QueueHealth(queue_name, is_healthy=False, delay_seconds=None)
    sent_timestamp, run_timestamp = json.loads(probe)
    overdue_seconds = time.time() - sent_timestamp - settings.QUEUE_PROBE_INTERVAL_SECONDS
    delay_seconds = round(max(run_timestamp - sent_timestamp, overdue_seconds), 3)
    return QueueHealth(queue_name, delay_seconds <= settings.MAX_DELAY_SECONDS_BY_QUEUE[queue_name], delay_seconds)
