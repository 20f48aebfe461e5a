"""The stored form of candles: fixed-size records with integer prices, grouped into blocks."""

import numpy as np

from apps.market.errors import CandleDataError
from engine.arrays import IntArray
from engine.candles import Candles
from engine.ist import to_day_numbers, to_midnight_timestamps
from engine.timeframes import Timeframe

FORMAT_VERSION = 1
PRICE_FIELDS = ("open", "high", "low", "close")
RECORD_TYPE = np.dtype([("timestamp", "<u4"), *((field, "<i4") for field in PRICE_FIELDS), ("volume", "<i8")])

# Each span holds about 375 NSE candles, so a read fetches few rows and few candles that it does not need.
BLOCK_DAY_COUNTS = {
    Timeframe.MINUTE_1: 1,
    Timeframe.MINUTE_3: 4,
    Timeframe.MINUTE_5: 7,
    Timeframe.MINUTE_10: 14,
    Timeframe.MINUTE_15: 21,
    Timeframe.MINUTE_30: 42,
    Timeframe.HOUR_1: 84,
    Timeframe.DAY_1: 546,
}


def pack_candles(candles: Candles, price_scale: int | IntArray) -> np.ndarray:
    """Convert `candles` to an array of `RECORD_TYPE`. `price_scale` is one value, or one for each candle."""
    records = np.empty(len(candles), RECORD_TYPE)
    for field in ("timestamp", *PRICE_FIELDS, "volume"):
        values = getattr(candles, field)
        scale, minimum = (price_scale, 1) if field in PRICE_FIELDS else (1, 0)
        integers = np.rint(values * scale)
        is_storable = (integers >= minimum) & (integers < np.iinfo(RECORD_TYPE[field]).max)
        if not is_storable.all():
            raise CandleDataError(f"{field} {values[~is_storable][0]} is outside the range that can be stored")
        records[field] = integers
    return records


def unpack_candles(records: np.ndarray, price_scale: int) -> Candles:
    return Candles(
        timestamp=records["timestamp"].astype(np.int64),
        open=records["open"] / price_scale,
        high=records["high"] / price_scale,
        low=records["low"] / price_scale,
        close=records["close"] / price_scale,
        volume=records["volume"].astype(np.float64),
    )


def decode_candles(data: bytes, price_scale: int) -> Candles:
    return unpack_candles(np.frombuffer(data, RECORD_TYPE), price_scale)


def get_block_starts(timestamps: IntArray, timeframe: Timeframe) -> IntArray:
    """Return the `start_timestamp` of the block that holds each of `timestamps`."""
    day_numbers = to_day_numbers(timestamps)
    return to_midnight_timestamps(day_numbers - day_numbers % BLOCK_DAY_COUNTS[timeframe])
