"""Fetches the exchange's own 1D candles after each session. Their close differs from the last minute's."""

import logging
import time
from datetime import date

from django.db import transaction

from apps.market.candles.writing import store_candles
from apps.market.events import daily_candles_stored
from apps.market.sync.models import OfficialClose
from apps.market.sync.sources import SourceInstrument, list_source_instruments
from engine.calendar import TradingCalendar
from engine.ist import to_date
from engine.markets import Exchange
from engine.timeframes import Timeframe
from integrations.errors import RequestRejectedError
from integrations.market_data import MarketDataSource

logger = logging.getLogger(__name__)

# NSE's closing auction and post-close session end 30 minutes after continuous trading.
PUBLICATION_DELAY_SECONDS = 30 * 60


def sync_official_closes(source: MarketDataSource, calendar: TradingCalendar) -> None:
    """Store and announce the 1D candles of the exchange's last finished session that are still missing."""
    day = _get_last_published_day(calendar)
    listed = [entry for entry in list_source_instruments(source) if entry.instrument.exchange is calendar.exchange]
    synced_ids = set(OfficialClose.objects.filter(day__gte=day).values_list("instrument_id", flat=True))
    pending = [entry for entry in listed if entry.instrument.id not in synced_ids]

    is_published = len(pending) < len(listed)
    fetched_ids = []
    try:
        for entry in pending:
            is_published |= _store_daily_candle(source, entry, day)
            fetched_ids.append(entry.instrument.id)
    finally:
        # An empty response means "did not trade" only once another instrument has its candle.
        if is_published and fetched_ids:
            _announce_closes(calendar.exchange, day, fetched_ids)


def record_official_closes(instrument_ids: list[int], day: date) -> None:
    OfficialClose.objects.bulk_create(
        (OfficialClose(instrument_id=instrument_id, day=day) for instrument_id in instrument_ids),
        update_conflicts=True,
        unique_fields=["instrument"],
        update_fields=["day"],
    )


def _get_last_published_day(calendar: TradingCalendar) -> date:
    published_until = time.time() - PUBLICATION_DELAY_SECONDS
    day = to_date(published_until)
    session = calendar.get_session(day)
    return day if session and session.close_timestamp <= published_until else calendar.add_trading_days(day, -1)


def _store_daily_candle(source: MarketDataSource, source_instrument: SourceInstrument, day: date) -> bool:
    """Return whether the source has a candle for `day`."""
    key, instrument = source_instrument
    try:
        if day == to_date(time.time()):
            candles = source.fetch_intraday_candles(key, Timeframe.DAY_1)
        else:
            candles = source.fetch_past_candles(key, Timeframe.DAY_1, day, day)
    except RequestRejectedError as error:
        logger.warning("The source refused the 1D candle of %s: %s", instrument.symbol, error)
        return False
    store_candles(instrument, Timeframe.DAY_1, candles)
    return len(candles) > 0


@transaction.atomic
def _announce_closes(exchange: Exchange, day: date, instrument_ids: list[int]) -> None:
    record_official_closes(instrument_ids, day)
    daily_candles_stored.send(OfficialClose, exchange=exchange, day=day, instrument_ids=instrument_ids)
