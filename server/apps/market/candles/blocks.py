"""Reads and writes `CandleBlock` rows."""

from collections.abc import Iterable
from itertools import groupby, pairwise
from operator import itemgetter

import numpy as np

from apps.market.candles.binary_query import execute_binary
from apps.market.candles.packing import FORMAT_VERSION, decode_candles, get_block_starts, pack_candles
from apps.market.candles.series import NO_CANDLES, merge_candles
from apps.market.models import CandleBlock, Instrument
from engine.arrays import IntArray
from engine.candles import Candles
from engine.timeframes import Timeframe

BLOCKS_PER_INSERT = 200

# For each instrument, the lateral subquery walks the index backwards until it has counted the warm-up.
RANGE_SQL = """
    SELECT requested.id, block.price_scale, block.data
    FROM unnest(%(instrument_ids)s::bigint[]) AS requested (id),
    LATERAL (
        SELECT start_timestamp, price_scale, data
        FROM market_candleblock
        WHERE instrument_id = requested.id AND timeframe = %(timeframe)s AND start_timestamp < %(end_timestamp)s
        AND start_timestamp >= COALESCE((
            SELECT start_timestamp
            FROM (
                SELECT start_timestamp, SUM(candle_count) OVER (ORDER BY start_timestamp DESC) AS running_count
                FROM market_candleblock
                WHERE instrument_id = requested.id AND timeframe = %(timeframe)s
                AND start_timestamp < %(start_timestamp)s AND last_timestamp < %(start_timestamp)s
            ) AS earlier_block
            WHERE running_count >= %(warm_up_count)s
            ORDER BY start_timestamp DESC
            LIMIT 1
        ), 0)
        ORDER BY start_timestamp
    ) AS block
    ORDER BY requested.id, block.start_timestamp
"""
SELECTION_SQL = """
    SELECT instrument_id, price_scale, data
    FROM market_candleblock
    WHERE instrument_id = %(instrument_id)s AND timeframe = %(timeframe)s AND start_timestamp = ANY(%(block_starts)s)
    ORDER BY start_timestamp
"""


def read_block_range(
    instrument_ids: Iterable[int],
    timeframe: Timeframe,
    *,
    start_timestamp: int = 0,
    end_timestamp: int,
    warm_up_count: int = 0,
) -> dict[int, Candles]:
    """Read, by instrument id, the blocks that cover a time range and the `warm_up_count` candles before it."""
    rows = execute_binary(
        RANGE_SQL,
        instrument_ids=list(instrument_ids),
        timeframe=timeframe.value,
        start_timestamp=start_timestamp,
        end_timestamp=end_timestamp,
        warm_up_count=warm_up_count,
    )
    return decode_blocks(rows)


def read_blocks_containing(instrument: Instrument, timeframe: Timeframe, timestamps: IntArray) -> Candles:
    block_starts = np.unique(get_block_starts(timestamps, timeframe)).tolist()
    rows = execute_binary(
        SELECTION_SQL, instrument_id=instrument.id, timeframe=timeframe.value, block_starts=block_starts
    )
    return decode_blocks(rows).get(instrument.id, NO_CANDLES)


def decode_blocks(rows: Iterable[tuple[int, int, bytes]]) -> dict[int, Candles]:
    """Join sorted rows of instrument id, price scale and data into one series for each instrument id."""
    candles_by_id: dict[int, Candles] = {}
    for (instrument_id, price_scale), blocks in groupby(rows, key=itemgetter(0, 1)):
        candles = decode_candles(b"".join(map(itemgetter(2), blocks)), price_scale)
        candles_by_id[instrument_id] = merge_candles(candles_by_id.get(instrument_id, NO_CANDLES), candles)
    return candles_by_id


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
