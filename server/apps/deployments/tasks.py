"""No task carries state: each finds its work in PostgreSQL, so it can be lost, late or repeated."""

import logging
import time

from celery import shared_task
from django.conf import settings
from django.db import transaction

from apps.brokers.models import BrokerLink
from apps.common.errors import ApplicationError
from apps.deployments.bots.monitor import check_open_positions
from apps.deployments.bots.progress import record_opening_prices
from apps.deployments.bots.runner import run_next_batch
from apps.deployments.broker_positions import list_links_with_positions, sync_link_positions
from apps.deployments.lifecycle import expire_deployments
from apps.deployments.reminders import remind_to_relink, warn_of_ended_logins, warn_of_lapsed_stops, warn_of_stale_feed

logger = logging.getLogger(__name__)

# After this time `run_bots` goes to the back of the queue, so that `check_prices` is not kept waiting.
TIME_SLICE_SECONDS = 0.4


def queue_bots() -> None:
    for _ in range(settings.BOT_PARALLELISM):
        transaction.on_commit(run_bots.delay, robust=True)


@shared_task
def run_bots() -> None:
    end_time = time.monotonic() + TIME_SLICE_SECONDS
    while run_next_batch():
        if time.monotonic() > end_time:
            run_bots.delay()
            return


@shared_task
def check_prices() -> None:
    if record_opening_prices():
        queue_bots()
    check_open_positions()


@shared_task
def run_housekeeping() -> None:
    expire_deployments()
    warn_of_stale_feed()
    warn_of_lapsed_stops()
    warn_of_ended_logins()
    remind_to_relink()


@shared_task
def schedule_position_syncs() -> None:
    for link in list_links_with_positions():
        sync_positions.delay(str(link.user_id), link.broker)


@shared_task(expires=30)
def sync_positions(user_id: str, broker: str) -> None:
    link = BrokerLink.objects.filter(user_id=user_id, broker=broker).first()
    if link is None:
        return
    try:
        sync_link_positions(link)
    except ApplicationError as error:
        logger.warning("Position read failed for link_id=%s: %s", link.id, error.default_code)
