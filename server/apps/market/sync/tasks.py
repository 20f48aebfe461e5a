"""The daily syncs. A task that meets a rate limit or an outage frees its worker, and resumes when it is retried."""

import logging
from functools import partial

from celery import shared_task

from apps.market.calendars import get_calendars
from apps.market.sync.calendar import sync_calendar
from apps.market.sync.closes import sync_official_closes
from apps.market.sync.history import sync_history
from apps.market.sync.instruments import sync_instruments
from apps.market.sync.sources import find_source, list_source_instruments
from integrations.errors import RequestRejectedError, TemporaryError

logger = logging.getLogger(__name__)

MAX_WAIT_SECONDS = 2
RETRY_DELAY_SECONDS = 60
MAX_DAILY_RETRY_COUNT = 360

retrying_task = partial(shared_task, autoretry_for=(TemporaryError,), default_retry_delay=RETRY_DELAY_SECONDS)


@retrying_task(max_retries=MAX_DAILY_RETRY_COUNT)
def refresh_calendar() -> None:
    if source := find_source(max_wait_seconds=MAX_WAIT_SECONDS):
        sync_calendar(source)


@retrying_task(max_retries=MAX_DAILY_RETRY_COUNT)
def refresh_instruments() -> None:
    if source := find_source(max_wait_seconds=MAX_WAIT_SECONDS):
        sync_instruments(source)


@retrying_task(max_retries=MAX_DAILY_RETRY_COUNT)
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
@retrying_task(max_retries=8)
def refresh_official_closes() -> None:
    if source := find_source(max_wait_seconds=MAX_WAIT_SECONDS):
        for calendar in get_calendars().values():
            sync_official_closes(source, calendar)
