"""The daily syncs. A task that meets a rate limit or an outage frees its worker, and resumes when it is retried."""

import logging

from celery import shared_task

from apps.market.calendars import get_calendars
from apps.market.sync.calendar import sync_calendar
from apps.market.sync.closes import sync_official_closes
from apps.market.sync.errors import SyncError
from apps.market.sync.history import sync_history
from apps.market.sync.instruments import sync_instruments
from apps.market.sync.sources import create_source, list_source_instruments
from integrations.errors import RateLimitedError, RequestRejectedError, TemporaryError
from integrations.market_data import MarketDataSource

logger = logging.getLogger(__name__)

MAX_WAIT_SECONDS = 2
RETRY_DELAY_SECONDS = 60

daily_task = shared_task(
    queue="backtests", autoretry_for=(TemporaryError,), default_retry_delay=RETRY_DELAY_SECONDS, max_retries=360
)


@daily_task
def refresh_calendar() -> None:
    if source := _find_source():
        sync_calendar(source)


@daily_task
def refresh_instruments() -> None:
    if source := _find_source():
        sync_instruments(source)


@daily_task
def refresh_history() -> None:
    source = _find_source()
    if source is None:
        return
    calendars = get_calendars()
    for entry in list_source_instruments(source):
        try:
            sync_history(source, entry, calendars[entry.instrument.exchange])
        except RequestRejectedError as error:
            logger.warning("The source refused the history of %s: %s", entry.instrument.symbol, error)


# The retries end before beat starts the task again.
@shared_task(
    queue="backtests",
    autoretry_for=(TemporaryError,),
    default_retry_delay=RETRY_DELAY_SECONDS,
    max_retries=8,
    throws=(RateLimitedError,),
)
def refresh_official_closes() -> None:
    if source := _find_source():
        for calendar in get_calendars().values():
            sync_official_closes(source, calendar)


def _find_source() -> MarketDataSource | None:
    """Return None on an installation without a source, which works on imported candles."""
    try:
        return create_source(max_wait_seconds=MAX_WAIT_SECONDS)
    except SyncError as error:
        logger.info("Skipped a market data sync: %s", error)
        return None
