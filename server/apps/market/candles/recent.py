"""Reads and writes `RecentCandle` rows."""

from collections.abc import Collection

import numpy as np
from django.db.models import Max, OuterRef, Subquery

from apps.market.candles.binary_query import execute_binary
from apps.market.candles.packing import RECORD_TYPE, pack_candles, unpack_candles
from apps.market.models import Instrument, RecentCandle
from engine.arrays import IntArray
from engine.candles import Candles
from engine.timeframes import Timeframe

# The records are joined in no particular order, because NumPy sorts them faster than PostgreSQL.
SELECT_SQL = """
    SELECT instrument_id, STRING_AGG(data, '')
    FROM market_recentcandle
    WHERE instrument_id = ANY(%(instrument_ids)s::bigint[]) AND timestamp < %(end_timestamp)s
    GROUP BY instrument_id
"""
UPSERT_SQL = """
    INSERT INTO market_recentcandle (instrument_id, timestamp, data)
    SELECT * FROM unnest(%(instrument_ids)b::bigint[], %(timestamps)b::bigint[], %(records)b::bytea[])
    ON CONFLICT (instrument_id, timestamp) DO UPDATE SET data = excluded.data
"""


def read_recent_candles(instruments: Collection[Instrument], end_timestamp: int) -> dict[int, Candles]:
    """Return the unpacked 1m candles that start before `end_timestamp`, by instrument id."""
    price_scales = {instrument.id: instrument.price_scale for instrument in instruments}
    rows = execute_binary(SELECT_SQL, instrument_ids=list(price_scales), end_timestamp=end_timestamp)
    return {instrument_id: decode_unsorted_candles(data, price_scales[instrument_id]) for instrument_id, data in rows}


def decode_unsorted_candles(data: bytes, price_scale: int) -> Candles:
    records = np.frombuffer(data, RECORD_TYPE)
    return unpack_candles(records.take(records["timestamp"].argsort()), price_scale)


def get_last_close_timestamp(instruments: Collection[Instrument]) -> int | None:
    """Return the end of the latest unpacked 1m candle of any of `instruments`, or None if they have none."""
    rows = RecentCandle.objects.filter(instrument=OuterRef("id")).order_by("-timestamp").values("timestamp")
    selected_instruments = Instrument.objects.filter(id__in=[instrument.id for instrument in instruments])
    last_timestamp = selected_instruments.aggregate(timestamp=Max(Subquery(rows[:1])))["timestamp"]
    return None if last_timestamp is None else last_timestamp + Timeframe.MINUTE_1.seconds


def write_recent_candles(instrument_ids: list[int], candles: Candles, price_scale: int | IntArray) -> None:
    """Upsert one row for each candle. `instrument_ids` has one element for each candle."""
    records = pack_candles(candles, price_scale).view(f"V{RECORD_TYPE.itemsize}")
    execute_binary(
        UPSERT_SQL, instrument_ids=instrument_ids, timestamps=candles.timestamp.tolist(), records=records.tolist()
    )
