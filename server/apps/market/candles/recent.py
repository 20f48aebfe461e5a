"""Reads and writes `RecentCandle` rows."""

from collections.abc import Collection

from django.db.models import Aggregate, BinaryField

from apps.market.candles.binary_query import execute_binary, fetch_binary_rows
from apps.market.candles.packing import RECORD_TYPE, decode_candles, pack_candles
from apps.market.candles.series import sort_unique_candles
from apps.market.models import Instrument, RecentCandle
from engine.arrays import IntArray
from engine.candles import Candles

# bulk_create would build a model instance for each candle, which costs more than the insert.
UPSERT_SQL = f"""
    INSERT INTO {RecentCandle._meta.db_table} (instrument_id, timestamp, data)
    SELECT * FROM unnest(%b::bigint[], %b::bigint[], %b::bytea[])
    ON CONFLICT (instrument_id, timestamp) DO UPDATE SET data = excluded.data
"""


class ConcatenateBytes(Aggregate):
    """Joins the values of a group in no particular order, so that PostgreSQL need not sort them."""

    template = "STRING_AGG(%(expressions)s, ''::bytea)"
    output_field = BinaryField()


def read_recent_candles(instruments: Collection[Instrument], end_timestamp: int) -> dict[int, Candles]:
    """Return the unpacked 1m candles that start before `end_timestamp`, by instrument id."""
    price_scales = {instrument.id: instrument.price_scale for instrument in instruments}
    rows = fetch_binary_rows(
        RecentCandle.objects.filter(instrument_id__in=price_scales, timestamp__lt=end_timestamp)
        .values_list("instrument_id")
        .annotate(records=ConcatenateBytes("data"))
    )
    return {
        instrument_id: sort_unique_candles(decode_candles(data, price_scales[instrument_id]))
        for instrument_id, data in rows
    }


def write_recent_candles(instrument_ids: list[int], candles: Candles, price_scale: int | IntArray) -> None:
    """Upsert one row for each candle. `instrument_ids` has one element for each candle."""
    records = pack_candles(candles, price_scale).view(f"V{RECORD_TYPE.itemsize}")
    execute_binary(UPSERT_SQL, [instrument_ids, candles.timestamp.tolist(), records.tolist()])
