"""Loads candles for the engine. Times are Unix seconds, and `as_of` defaults to now."""

import time
from collections.abc import Collection, Iterable, Mapping
from datetime import date, timedelta

import numpy as np
from django.db.models import BinaryField, OuterRef, Q, Subquery
from django.db.models.functions import Length, Substr

from apps.market.calendars import get_calendar, get_calendars
from apps.market.candles.blocks import read_block_range
from apps.market.candles.packing import RECORD_TYPE
from apps.market.candles.recent import read_recent_candles
from apps.market.candles.series import NO_CANDLES, count_closed_candles, merge_candles
from apps.market.futures import resolve_contracts
from apps.market.models import CandleBlock, Instrument, RecentCandle
from engine.calendar import TradingCalendar
from engine.candles import Candles
from engine.ist import to_date, to_timestamp
from engine.markets import Exchange
from engine.resampling import resample_candles
from engine.timeframes import Timeframe

CandlesByTimeframe = dict[Timeframe, Candles]


def load_candle_range(
    instrument: Instrument,
    *,
    start_date: date,
    end_date: date,
    warm_up_counts: Mapping[Timeframe, int],
    as_of: float | None = None,
    calendar: TradingCalendar | None = None,
) -> CandlesByTimeframe:
    """Load the closed candles of an inclusive date range, after up to `warm_up_counts` earlier ones.

    `instrument` is not resolved: a dynamic contract has no candles of its own.
    """
    return load_closed_candles(
        [instrument],
        warm_up_counts,
        start_timestamp=to_timestamp(start_date),
        as_of=min(to_timestamp(end_date + timedelta(days=1)), int(as_of or time.time())),
        calendars={instrument.exchange: calendar or get_calendar(instrument.exchange)},
    )[instrument.id]


def load_latest_candles(
    instruments: Iterable[Instrument], candle_counts: Mapping[Timeframe, int], *, as_of: float | None = None
) -> dict[str, CandlesByTimeframe]:
    """Load up to `candle_counts` of the latest closed candles, by symbol, in a constant number of queries.

    A dynamic contract has the candles of the contract that it resolves to at `as_of`, or none.
    """
    instruments = list(instruments)
    as_of = int(as_of or time.time())
    contracts = resolve_contracts(instruments, to_date(as_of))
    calendars = get_calendars(contract.exchange for contract in contracts.values())
    candles_by_id = load_closed_candles(
        contracts.values(), candle_counts, start_timestamp=as_of, as_of=as_of, calendars=calendars
    )
    return {instrument.symbol: dict.fromkeys(candle_counts, NO_CANDLES) for instrument in instruments} | {
        symbol: candles_by_id[contract.id] for symbol, contract in contracts.items()
    }


def load_closed_candles(
    instruments: Collection[Instrument],
    warm_up_counts: Mapping[Timeframe, int],
    *,
    start_timestamp: int,
    as_of: int,
    calendars: Mapping[Exchange, TradingCalendar],
) -> dict[int, CandlesByTimeframe]:
    """Load, by instrument id, the candles from `start_timestamp` that had closed at `as_of`, after their warm-up."""
    if not instruments:
        return {}
    has_intraday_timeframe = any(timeframe.is_intraday for timeframe in warm_up_counts)
    recent_by_id = read_recent_candles(instruments, as_of) if has_intraday_timeframe else {}

    result: dict[int, CandlesByTimeframe] = {instrument.id: {} for instrument in instruments}
    for timeframe, warm_up_count in warm_up_counts.items():
        # One more candle is read, because the last one may not have closed.
        packed_by_id = read_block_range(
            result, timeframe, start_timestamp=start_timestamp, end_timestamp=as_of, warm_up_count=warm_up_count + 1
        )
        for instrument in instruments:
            calendar = calendars[instrument.exchange]
            recent_candles = resample_recent_candles(recent_by_id.get(instrument.id, NO_CANDLES), timeframe, calendar)
            candles = merge_candles(packed_by_id.get(instrument.id, NO_CANDLES), recent_candles)
            end_index = count_closed_candles(candles, timeframe, calendar, as_of)
            start_index = min(int(candles.timestamp.searchsorted(start_timestamp)), end_index)
            result[instrument.id][timeframe] = candles[max(start_index - warm_up_count, 0) : end_index]
    return result


def resample_recent_candles(minute_candles: Candles, timeframe: Timeframe, calendar: TradingCalendar) -> Candles:
    if timeframe is Timeframe.MINUTE_1:
        return minute_candles
    # Today's 1D candle is only ever the official one, whose close differs from the last minute's.
    return resample_candles(minute_candles, timeframe, calendar) if timeframe.is_intraday else NO_CANDLES


def get_last_timestamps(instruments: Collection[Instrument], timeframe: Timeframe) -> dict[str, int]:
    """Return the start of the last stored 1m or 1D candle, by symbol. Instruments without candles are omitted."""
    ranges = get_timestamp_ranges(Q(id__in=[instrument.id for instrument in instruments]), timeframe)
    return {symbol: last_timestamp for symbol, (_, last_timestamp) in ranges.items()}


def get_stored_date_range(instruments: Collection[Instrument], timeframe: Timeframe) -> tuple[date, date] | None:
    """Return the dates of the earliest and latest candle of `instruments`. A dynamic one counts all its contracts."""
    dynamic_roots = [instrument.root for instrument in instruments if instrument.is_dynamic]
    condition = Q(id__in=[instrument.id for instrument in instruments]) | Q(root__in=dynamic_roots, is_weekly=False)
    timestamps = [timestamp for pair in get_timestamp_ranges(condition, timeframe).values() for timestamp in pair]
    return (to_date(min(timestamps)), to_date(max(timestamps))) if timestamps else None


def get_timestamp_ranges(condition: Q, timeframe: Timeframe) -> dict[str, tuple[int, int]]:
    """Return, by symbol, the first and last stored timestamp of the instruments that match `condition`."""
    blocks = CandleBlock.objects.filter(instrument=OuterRef("id"), timeframe=timeframe).order_by("start_timestamp")
    rows = RecentCandle.objects.filter(instrument=OuterRef("id")).order_by("timestamp").values("data")
    edge_queries = [
        blocks.values(record=Substr("data", 1, RECORD_TYPE.itemsize, output_field=BinaryField())),
        blocks.reverse().values(
            record=Substr("data", Length("data") - RECORD_TYPE.itemsize + 1, output_field=BinaryField())
        ),
        *([rows, rows.reverse()] if timeframe.is_intraday else []),
    ]
    ranges = {}
    for symbol, *records in Instrument.objects.filter(condition).values_list(
        "symbol", *(Subquery(query[:1]) for query in edge_queries)
    ):
        if timestamps := np.frombuffer(b"".join(filter(None, records)), RECORD_TYPE)["timestamp"].tolist():
            ranges[symbol] = (min(timestamps), max(timestamps))
    return ranges
