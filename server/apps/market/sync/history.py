"""Fetches the candles of past days. A refetch overwrites only the timestamps that it returns."""

import logging
from collections.abc import Iterator
from datetime import date, timedelta
from typing import NamedTuple

from django.db import transaction
from django.db.models import Value
from django.db.models.functions import Greatest, Least
from django.utils import timezone

from apps.market.candles.reading import load_candle_range
from apps.market.candles.writing import apply_split, lock_instrument, store_candles
from apps.market.models import Instrument
from apps.market.sync.models import HistoryCoverage
from apps.market.sync.sources import SourceInstrument
from apps.market.sync.splits import detect_split
from engine.calendar import TradingCalendar
from engine.candles import Candles
from engine.ist import to_date
from engine.timeframes import Timeframe
from integrations.market_data import MarketDataSource

logger = logging.getLogger(__name__)

# Progress is saved after each batch.
BATCH_SPAN_BY_TIMEFRAME = {Timeframe.DAY_1: timedelta(days=3_650), Timeframe.MINUTE_1: timedelta(days=28)}
SPLIT_CHECK_SESSION_COUNT = 20
ONE_DAY = timedelta(days=1)


class Batch(NamedTuple):
    timeframe: Timeframe
    first_day: date
    last_day: date


def sync_history(
    source: MarketDataSource,
    source_instrument: SourceInstrument,
    calendar: TradingCalendar,
    first_days: dict[Timeframe, date] | None = None,
) -> int:
    """Fetch the missing days up to the previous session, and back to `first_days`. Return the number of candles."""
    key, instrument = source_instrument
    last_day = calendar.add_trading_days(timezone.localdate(), -1)
    coverages = {row.timeframe: row for row in HistoryCoverage.objects.filter(instrument=instrument)}
    batches = [
        batch
        for timeframe, first_day in (first_days or dict.fromkeys(BATCH_SPAN_BY_TIMEFRAME, last_day)).items()
        for batch in _plan_batches(Batch(timeframe, min(first_day, last_day), last_day), coverages.get(timeframe))
    ]
    # The source adjusts its history for splits, so the stored candles must be on its scale before any is added.
    if batches and not instrument.is_future:
        daily_coverage = coverages.get(Timeframe.DAY_1)
        _adjust_for_split(source, source_instrument, daily_coverage.last_day if daily_coverage else last_day, last_day)

    candle_count = 0
    for batch in batches:
        candles = source.fetch_past_candles(key, *batch)
        with transaction.atomic():
            store_candles(instrument, batch.timeframe, candles)
            extend_coverage(instrument, batch)
        candle_count += len(candles)
    return candle_count


def extend_coverage(instrument: Instrument, batch: Batch) -> None:
    """Record a stored `batch`, which must touch or overlap the days that are already covered."""
    timeframe, first_day, last_day = batch
    HistoryCoverage.objects.update_or_create(
        instrument=instrument,
        timeframe=timeframe,
        create_defaults={"first_day": first_day, "last_day": last_day},
        defaults={"first_day": Least("first_day", Value(first_day)), "last_day": Greatest("last_day", Value(last_day))},
    )


def _plan_batches(target: Batch, coverage: HistoryCoverage | None) -> Iterator[Batch]:
    """Yield the uncovered days of `target`, outwards from `coverage`, so that the coverage stays one range."""
    span = BATCH_SPAN_BY_TIMEFRAME[target.timeframe]
    # The last covered day is fetched again, in case the source had not published it yet.
    covered_day = (coverage or target).last_day
    while covered_day < target.last_day:
        yield Batch(target.timeframe, covered_day, min(covered_day + span - ONE_DAY, target.last_day))
        covered_day += span - ONE_DAY

    previous_day = coverage.first_day - ONE_DAY if coverage else target.last_day
    while previous_day >= target.first_day:
        yield Batch(target.timeframe, max(previous_day - span + ONE_DAY, target.first_day), previous_day)
        previous_day -= span


def _adjust_for_split(
    source: MarketDataSource, source_instrument: SourceInstrument, last_checked_day: date, last_day: date
) -> None:
    """Refetch the last stored 1D candles, and rescale all older candles if the source has rescaled these."""
    key, instrument = source_instrument

    def load_stored_candles() -> Candles:
        warm_up_counts = {Timeframe.DAY_1: SPLIT_CHECK_SESSION_COUNT}
        candles = load_candle_range(
            instrument, start_date=last_checked_day, end_date=last_day, warm_up_counts=warm_up_counts
        )
        return candles[Timeframe.DAY_1]

    timestamps = load_stored_candles().timestamp
    if len(timestamps) == 0:
        return
    fetched = source.fetch_past_candles(key, Timeframe.DAY_1, to_date(timestamps[0]), to_date(timestamps[-1]))
    with transaction.atomic():
        # The candles are read again under the lock, so that two syncs cannot both apply the split.
        lock_instrument(instrument)
        if split := detect_split(load_stored_candles(), fetched):
            logger.warning("Rescaling the candles of %s: %s", instrument.symbol, split)
            apply_split(instrument, price_ratio=split.price_ratio, before_timestamp=split.before_timestamp)
        store_candles(instrument, Timeframe.DAY_1, fetched)
