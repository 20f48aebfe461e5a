"""The daily syncs. A task that meets a rate limit or an outage frees its worker, and resumes when it is retried."""

import logging
from datetime import time

from celery import shared_task

from apps.common.daily_tasks import run_once_daily
from apps.market.calendars import get_calendars
from apps.market.sync.calendar import sync_calendar
from apps.market.sync.closes import sync_official_closes
from apps.market.sync.history import sync_history
from apps.market.sync.instruments import sync_instruments
from apps.market.sync.sources import find_source, list_source_instruments
from integrations.errors import RequestRejectedError, TemporaryError

logger = logging.getLogger(__name__)

MAX_WAIT_SECONDS = 2


@shared_task
@run_once_daily(time(6, 15))
def refresh_calendar() -> None:
    if source := find_source(max_wait_seconds=MAX_WAIT_SECONDS):
        sync_calendar(source)


# Upstox refreshes its instrument master near 06:00.
@shared_task
@run_once_daily(time(6, 30))
def refresh_instruments() -> None:
    if source := find_source(max_wait_seconds=MAX_WAIT_SECONDS):
        sync_instruments(source)


@shared_task
@run_once_daily(time(6, 45))
def refresh_history() -> None:
    source = find_source(max_wait_seconds=MAX_WAIT_SECONDS)
    if source is None:
        return
    calendars = get_calendars()
    for entry in list_source_instruments(source):
        try:
            sync_history(source, entry, calendars[entry.instrument.exchange])
        except RequestRejectedError as error:
            logger.warning("The source refused the history of %s: %s", entry.instrument.symbol, error)


# The retries end before beat starts the task again.
@shared_task(autoretry_for=(TemporaryError,), default_retry_delay=60, max_retries=8)
def refresh_official_closes() -> None:
    if source := find_source(max_wait_seconds=MAX_WAIT_SECONDS):
        for calendar in get_calendars().values():
            sync_official_closes(source, calendar)
