"""Reads and writes `CandleBlock` rows."""

from collections import defaultdict
from collections.abc import Collection
from itertools import groupby, pairwise
from operator import itemgetter

import numpy as np
from django.db.models import OuterRef, Q, RowRange, Subquery, Sum, Window

from apps.market.candles.binary_query import fetch_binary_rows
from apps.market.candles.packing import FORMAT_VERSION, decode_candles, get_block_starts, pack_candles
from apps.market.candles.series import NO_CANDLES, merge_candles
from apps.market.models import CandleBlock, Instrument
from engine.arrays import IntArray
from engine.candles import Candles
from engine.timeframes import Timeframe

BLOCKS_PER_INSERT = 200


def read_blocks(timeframe: Timeframe, condition: Q) -> dict[int, Candles]:
    """Return the candles of the blocks that match `condition`, by instrument id."""
    rows = fetch_binary_rows(
        CandleBlock.objects.filter(condition, timeframe=timeframe, format_version=FORMAT_VERSION)
        .order_by("instrument_id", "start_timestamp")
        .values_list("instrument_id", "price_scale", "data")
    )
    candles_by_id: dict[int, Candles] = {}
    for (instrument_id, price_scale), blocks in groupby(rows, key=itemgetter(0, 1)):
        candles = decode_candles(b"".join(map(itemgetter(2), blocks)), price_scale)
        candles_by_id[instrument_id] = merge_candles(candles_by_id.get(instrument_id, NO_CANDLES), candles)
    return candles_by_id


def read_blocks_with_warm_up(
    instrument_ids: Collection[int],
    timeframe: Timeframe,
    *,
    start_timestamp: int,
    end_timestamp: int,
    warm_up_count: int,
) -> dict[int, Candles]:
    """Read the fewest blocks that cover a time range and the `warm_up_count` candles before it."""
    first_blocks = (
        CandleBlock.objects.filter(
            instrument=OuterRef("id"),
            timeframe=timeframe,
            start_timestamp__lt=start_timestamp,
            last_timestamp__lt=start_timestamp,
        )
        .annotate(running_count=Window(Sum("candle_count"), order_by="-start_timestamp", frame=RowRange(end=0)))
        .filter(running_count__gte=warm_up_count)
        .order_by("-start_timestamp")
        .values("start_timestamp")
    )
    first_starts = Instrument.objects.filter(id__in=instrument_ids).values_list("id", Subquery(first_blocks[:1]))
    ids_by_first_start = defaultdict(list)
    for instrument_id, first_start in first_starts.order_by():
        ids_by_first_start[first_start or 0].append(instrument_id)

    condition = Q(pk__in=[])
    for first_start, ids in ids_by_first_start.items():
        condition |= Q(instrument_id__in=ids, start_timestamp__gte=first_start)
    return read_blocks(timeframe, condition & Q(start_timestamp__lt=end_timestamp))


def read_blocks_containing(instrument: Instrument, timeframe: Timeframe, timestamps: IntArray) -> Candles:
    block_starts = np.unique(get_block_starts(timestamps, timeframe)).tolist()
    condition = Q(instrument=instrument, start_timestamp__in=block_starts)
    return read_blocks(timeframe, condition).get(instrument.id, NO_CANDLES)


def write_blocks(instrument: Instrument, timeframe: Timeframe, candles: Candles) -> None:
    """Replace the content of every block that `candles` fall in. The caller holds the instrument's row lock."""
    records = pack_candles(candles, instrument.price_scale)
    block_starts, first_indexes = np.unique(get_block_starts(candles.timestamp, timeframe), return_index=True)
    boundaries = pairwise([*first_indexes.tolist(), len(candles)])
    CandleBlock.objects.bulk_create(
        (
            CandleBlock(
                instrument=instrument,
                timeframe=timeframe.value,
                start_timestamp=block_start,
                last_timestamp=int(candles.timestamp[end_index - 1]),
                candle_count=end_index - first_index,
                format_version=FORMAT_VERSION,
                price_scale=instrument.price_scale,
                data=records[first_index:end_index].tobytes(),
            )
            for block_start, (first_index, end_index) in zip(block_starts.tolist(), boundaries, strict=True)
        ),
        batch_size=BLOCKS_PER_INSERT,
        update_conflicts=True,
        unique_fields=["instrument", "timeframe", "start_timestamp"],
        update_fields=["last_timestamp", "candle_count", "format_version", "price_scale", "data"],
    )
