"""The equity curve, marked to market at every close, and its drawdown."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numba import njit

from engine.arrays import FloatArray, IntArray
from engine.backtest.trades import Trades

BUCKET_COUNT = 120
POINTS_PER_BUCKET = 4


class Curve(NamedTuple):
    timestamps: IntArray
    values: FloatArray


class EquityCurve(NamedTuple):
    """A downsampled curve. `drawdown_pcts` are measured from the peaks of the full curve, and include its maximum."""

    timestamps: IntArray
    values: FloatArray
    drawdown_pcts: FloatArray

    @property
    def max_drawdown_pct(self) -> float:
        return float(self.drawdown_pcts.max())


@njit(cache=True)
def compute_equity(closes: Curve, trades: Trades, signed_multiplier: float, initial_equity: float) -> FloatArray:
    """Return the equity at each close. A trade's costs are deducted on the candle of its exit."""
    equity = np.empty(len(closes.values))
    balance = initial_equity
    previous_exit_index = 0
    for trade in trades:
        entry_index = np.searchsorted(closes.timestamps, trade["entry_timestamp"])
        exit_index = np.searchsorted(closes.timestamps, trade["exit_timestamp"])
        unit_count, entry_price = signed_multiplier * trade["quantity"], trade["entry_price"]
        equity[previous_exit_index:entry_index] = balance
        for index in range(entry_index, exit_index):
            equity[index] = balance + unit_count * (closes.values[index] - entry_price)
        balance += trade["pnl"]
        previous_exit_index = exit_index
    equity[previous_exit_index:] = balance
    return equity


def downsample_equity(equity: Curve) -> EquityCurve:
    """Keep both ends and the extremes of each of BUCKET_COUNT equal parts. The first value must be positive.

    Each part keeps the same number of points, repeated if necessary, so that a chart can space them evenly.
    """
    if len(equity.values) <= BUCKET_COUNT * POINTS_PER_BUCKET:
        indexes, peaks = np.arange(len(equity.values)), np.maximum.accumulate(equity.values)
    else:
        extreme_indexes, extreme_peaks = find_extremes(equity.values)
        order = extreme_indexes.argsort(axis=None)
        indexes = np.append(0, extreme_indexes.take(order))
        peaks = np.append(equity.values[0], extreme_peaks.take(order))
    values = equity.values[indexes]
    return EquityCurve(equity.timestamps[indexes], values, 100 * (1 - values / peaks))


@njit(cache=True)
def find_extremes(values: FloatArray) -> tuple[IntArray, FloatArray]:
    """Return the index and the running peak at each bucket's minimum, maximum, deepest drawdown and last value."""
    indexes = np.empty((BUCKET_COUNT, POINTS_PER_BUCKET), np.int64)
    peaks = np.empty((BUCKET_COUNT, POINTS_PER_BUCKET))
    peak = values[0]
    for bucket in range(BUCKET_COUNT):
        start_index, end_index = bucket * len(values) // BUCKET_COUNT, (bucket + 1) * len(values) // BUCKET_COUNT
        minimum, maximum, lowest_peak_fraction = np.inf, -np.inf, np.inf
        for index, value in enumerate(values[start_index:end_index], start_index):
            peak = max(peak, value)
            if value < minimum:
                minimum, indexes[bucket, 0], peaks[bucket, 0] = value, index, peak
            if value > maximum:
                maximum, indexes[bucket, 1], peaks[bucket, 1] = value, index, peak
            if value < lowest_peak_fraction * peak:
                lowest_peak_fraction, indexes[bucket, 2], peaks[bucket, 2] = value / peak, index, peak
        indexes[bucket, 3], peaks[bucket, 3] = end_index - 1, peak
    return indexes, peaks


def concatenate_curves(curves: Sequence[Curve]) -> Curve:
    if len(curves) == 1:
        return curves[0]
    return Curve(*(np.concatenate(columns) for columns in zip(*curves, strict=True)))


def sum_curves(curves: Sequence[Curve]) -> Curve:
    """Add cumulative curves. Each is 0 before its first point and keeps its last value until its next point."""
    timestamps, positions = np.unique(np.concatenate([curve.timestamps for curve in curves]), return_inverse=True)
    changes = np.concatenate([np.diff(curve.values, prepend=0) for curve in curves])
    return Curve(timestamps, np.bincount(positions, weights=changes).cumsum(dtype=np.float64))
