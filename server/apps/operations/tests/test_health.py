import time

import pytest
from celery.beat import Scheduler

from apps.market.quotes import record_feed_heartbeat
from apps.operations.health import get_queue_health
from apps.operations.tasks import record_queue_probe
from config import celery_app

MONDAY_MORNING = "2027-01-11T10:00:00+05:30"
SUNDAY_MORNING = "2027-01-10T10:00:00+05:30"


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(MONDAY_MORNING, tick=False)


def send_probes():
    scheduler = Scheduler(celery_app)
    for entry_name in ("probe-live-queue", "probe-external-queue", "probe-backtests-queue"):
        scheduler.apply_async(scheduler.schedule[entry_name])


def test_running_installation_is_healthy(anonymous_client):
    record_feed_heartbeat()
    send_probes()

    response = anonymous_client.get("/health")

    assert (response.status_code, response.data["is_healthy"]) == (200, True)


def test_silent_feed_is_reported_with_its_age(anonymous_client, time_machine):
    record_feed_heartbeat()
    time_machine.shift(40)
    send_probes()

    response = anonymous_client.get("/health")

    assert response.status_code == 503
    assert {"exchange": "NSE", "is_healthy": False, "age_seconds": 40} in response.data["feeds"]


def test_silent_feed_is_healthy_while_the_exchanges_are_closed(anonymous_client, time_machine):
    time_machine.move_to(SUNDAY_MORNING, tick=False)
    send_probes()

    assert anonymous_client.get("/health").status_code == 200


def test_queue_delay_is_the_wait_of_the_latest_probe(anonymous_client):
    record_queue_probe("live", time.time() - 20)

    response = anonymous_client.get("/health")

    assert {"name": "live", "is_healthy": False, "delay_seconds": 20} in response.data["queues"]


def test_queue_delay_grows_while_no_probe_runs(time_machine, settings):
    send_probes()
    time_machine.shift(settings.QUEUE_PROBE_INTERVAL_SECONDS + 60)

    assert get_queue_health("live").delay_seconds == 60


def test_process_is_ready_without_redis(anonymous_client, redis_outage):
    response = anonymous_client.get("/health/ready")

    assert (response.status_code, response.data["is_redis_reachable"]) == (200, False)


def test_readiness_probe_is_not_throttled(anonymous_client, settings):
    settings.ANONYMOUS_REQUEST_RATE = "1/minute"

    assert [anonymous_client.get("/health/ready").status_code for _ in range(2)] == [200, 200]


def test_process_is_not_ready_without_the_database(anonymous_client, database_outage):
    response = anonymous_client.get("/health/ready")

    assert (response.status_code, response.data["is_database_reachable"]) == (503, False)


def test_process_is_live_without_any_service(anonymous_client, database_outage, redis_outage):
    assert anonymous_client.get("/health/live").status_code == 200
