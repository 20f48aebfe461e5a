"""Detects a split or bonus issue by comparing refetched 1D candles with the stored ones."""

from typing import NamedTuple

import numpy as np

from engine.candles import Candles
from engine.ist import SECONDS_PER_DAY

MIN_SESSION_COUNT = 3
# A smaller difference is a correction or rounding.
MIN_RATIO_CHANGE = 0.02
RATIO_TOLERANCE = 0.005
# Half of a 0.05 tick, in rupees. Below ₹5 it exceeds `RATIO_TOLERANCE`.
MAX_ROUNDING_ERROR = 0.025


class Split(NamedTuple):
    price_ratio: float
    before_timestamp: int


def detect_split(stored: Candles, fetched: Candles) -> Split | None:
    """Return the split if the oldest shared sessions differ by one constant ratio, and the later ones do not differ."""
    timestamps, stored_indexes, fetched_indexes = np.intersect1d(
        stored.timestamp, fetched.timestamp, return_indices=True
    )
    _, *stored_prices, _ = stored[stored_indexes].columns
    _, *fetched_prices, _ = fetched[fetched_indexes].columns
    ratios = np.median(np.divide(fetched_prices, stored_prices), axis=0)

    changed_indexes = np.flatnonzero(np.abs(ratios - 1) > MIN_RATIO_CHANGE)
    if len(changed_indexes) < MIN_SESSION_COUNT:
        return None
    last_index = changed_indexes[-1]
    adjusted_ratios = ratios[: last_index + 1]
    price_ratio = float(np.median(adjusted_ratios))
    rounding_tolerance = MAX_ROUNDING_ERROR / stored.close[stored_indexes[: last_index + 1]].min()
    if not np.allclose(adjusted_ratios, price_ratio, rtol=RATIO_TOLERANCE, atol=rounding_tolerance):
        return None
    return Split(price_ratio, int(timestamps[last_index]) + SECONDS_PER_DAY)
