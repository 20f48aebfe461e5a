"""Stores candles. Today's 1m candles are rows; earlier days are blocks, with a derived series for each time frame."""

from collections.abc import Iterable
from datetime import date

import numpy as np
from django.db import transaction
from django.utils import timezone

from apps.market.calendars import get_calendar, get_calendars
from apps.market.candles.blocks import read_blocks_containing, write_blocks
from apps.market.candles.packing import pack_candles, unpack_candles
from apps.market.candles.reading import load_closed_candles
from apps.market.candles.recent import read_recent_candles, write_recent_candles
from apps.market.candles.series import merge_candles, replace_days, sort_unique_candles
from apps.market.errors import CandleDataError
from apps.market.events import split_applied
from apps.market.models import Instrument, RecentCandle
from engine.calendar import TradingCalendar
from engine.candles import Candle, Candles
from engine.ist import to_timestamp
from engine.resampling import resample_candles
from engine.timeframes import Timeframe

SOURCE_TIMEFRAMES = (Timeframe.MINUTE_1, Timeframe.DAY_1)
DERIVED_TIMEFRAMES = tuple(timeframe for timeframe in Timeframe if timeframe not in SOURCE_TIMEFRAMES)


@transaction.atomic
def store_candles(instrument: Instrument, timeframe: Timeframe, candles: Candles) -> None:
    """Merge 1m or 1D `candles` with the stored ones by timestamp. No other candle is changed or deleted."""
    if timeframe not in SOURCE_TIMEFRAMES:
        raise CandleDataError(f"timeframe must be 1m or 1D, not {timeframe}")
    if instrument.is_dynamic:
        raise CandleDataError(f"{instrument.symbol} is a dynamic contract; store the candles of each of its contracts")

    candles = sort_unique_candles(candles)
    lock_instrument(instrument)
    if timeframe is Timeframe.DAY_1:
        stored_candles = read_blocks_containing(instrument, timeframe, candles.timestamp)
        write_blocks(instrument, timeframe, merge_candles(stored_candles, candles))
        return

    is_recent = candles.timestamp >= get_midnight_timestamp()
    pack_recent_candles(instrument)
    merge_minute_blocks(instrument, candles[~is_recent])
    write_recent_candles([instrument.id] * int(is_recent.sum()), candles[is_recent], instrument.price_scale)


def append_minute_candles(instrument_candles: Iterable[tuple[Instrument, Candle]]) -> None:
    """Upsert closed 1m candles of many instruments, today's in one statement."""
    midnight_timestamp = get_midnight_timestamp()
    recent_candles: dict[tuple[Instrument, int], Candle] = {}
    for instrument, candle in instrument_candles:
        if candle.timestamp >= midnight_timestamp:
            recent_candles[instrument, candle.timestamp] = candle
        else:
            store_candles(instrument, Timeframe.MINUTE_1, Candles.from_rows([candle]))
    write_recent_candles(
        [instrument.id for instrument, _ in recent_candles],
        Candles.from_rows(recent_candles.values()),
        np.array([instrument.price_scale for instrument, _ in recent_candles]),
    )


@transaction.atomic
def pack_recent_candles(instrument: Instrument) -> None:
    """Move the instrument's rows of the days before today into blocks."""
    lock_instrument(instrument)
    midnight_timestamp = get_midnight_timestamp()
    if candles := read_recent_candles([instrument], midnight_timestamp).get(instrument.id):
        merge_minute_blocks(instrument, candles)
        RecentCandle.objects.filter(instrument=instrument, timestamp__in=candles.timestamp.tolist()).delete()


@transaction.atomic
def rebuild_derived_candles(instrument: Instrument, day: date) -> None:
    """Resample the packed 1m candles of `day` again, after its session's open changed."""
    lock_instrument(instrument)
    minute_candles = read_blocks_containing(instrument, Timeframe.MINUTE_1, np.array([to_timestamp(day)]))
    write_derived_blocks(instrument, minute_candles, get_calendar(instrument.exchange))


@transaction.atomic
def apply_split(instrument: Instrument, *, price_ratio: float, before_timestamp: int) -> None:
    """Multiply the prices before `before_timestamp` by `price_ratio`, and divide the volumes by it."""
    lock_instrument(instrument)
    candles_by_timeframe = load_closed_candles(
        [instrument],
        dict.fromkeys(SOURCE_TIMEFRAMES, 0),
        start_timestamp=0,
        as_of=before_timestamp,
        calendars=get_calendars([instrument.exchange]),
    )[instrument.id]
    for timeframe, candles in candles_by_timeframe.items():
        timestamp, *prices, volume = candles.columns
        columns = [timestamp, *(price * price_ratio for price in prices), volume / price_ratio]
        store_candles(instrument, timeframe, Candles(*columns))
    split_applied.send(Instrument, instrument=instrument, price_ratio=price_ratio, before_timestamp=before_timestamp)


def merge_minute_blocks(instrument: Instrument, candles: Candles) -> None:
    if len(candles) == 0:
        return
    calendar = get_calendar(instrument.exchange)
    rounded_candles = unpack_candles(pack_candles(candles, instrument.price_scale), instrument.price_scale)
    previous_candles = read_blocks_containing(instrument, Timeframe.MINUTE_1, candles.timestamp)
    merged_candles = merge_candles(previous_candles, rounded_candles)
    write_blocks(instrument, Timeframe.MINUTE_1, merged_candles)
    write_derived_blocks(instrument, merged_candles, calendar)
    fill_daily_candles(
        instrument,
        derived_candles=resample_candles(merged_candles, Timeframe.DAY_1, calendar),
        previous_derived_candles=resample_candles(previous_candles, Timeframe.DAY_1, calendar),
    )


def write_derived_blocks(instrument: Instrument, minute_candles: Candles, calendar: TradingCalendar) -> None:
    """Replace the derived intraday candles of the whole days in `minute_candles`."""
    if len(minute_candles) == 0:
        return
    for timeframe in DERIVED_TIMEFRAMES:
        candles = resample_candles(minute_candles, timeframe, calendar)
        stored_candles = read_blocks_containing(instrument, timeframe, candles.timestamp)
        write_blocks(instrument, timeframe, replace_days(stored_candles, candles))


def fill_daily_candles(instrument: Instrument, *, derived_candles: Candles, previous_derived_candles: Candles) -> None:
    """Store `derived_candles` on the days that have no official 1D candle.

    A stored candle counts as official unless it equals the one that was derived from the previous 1m candles.
    """
    stored_candles = read_blocks_containing(instrument, Timeframe.DAY_1, derived_candles.timestamp)
    previous_rows = set(previous_derived_candles.to_rows())
    official_candles = Candles.from_rows(row for row in stored_candles.to_rows() if row not in previous_rows)
    write_blocks(instrument, Timeframe.DAY_1, merge_candles(derived_candles, official_candles))


def lock_instrument(instrument: Instrument) -> None:
    """Serialize the writers of an instrument's blocks, without blocking inserts that refer to the instrument."""
    Instrument.objects.select_for_update(no_key=True).only("id").get(id=instrument.id)


def get_midnight_timestamp() -> int:
    return to_timestamp(timezone.localdate())
