"""The equity curve, marked to market at every close, and its drawdown."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numba import njit

from engine.arrays import FloatArray, IntArray
from engine.backtest.trades import Trades

BUCKET_COUNT = 150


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
    index = 0
    for trade in trades:
        unit_count = signed_multiplier * trade["quantity"]
        while closes.timestamps[index] < trade["entry_timestamp"]:
            equity[index] = balance
            index += 1
        while closes.timestamps[index] < trade["exit_timestamp"]:
            equity[index] = balance + unit_count * (closes.values[index] - trade["entry_price"])
            index += 1
        balance += trade["pnl"]
    equity[index:] = balance
    return equity


def downsample_equity(equity: Curve) -> EquityCurve:
    """Keep both ends and the extremes of each of BUCKET_COUNT equal parts. The first value must be positive."""
    extreme_indexes = find_extreme_indexes(equity.values, min(BUCKET_COUNT, len(equity.values)))
    indexes = np.unique(np.append(extreme_indexes, (0, len(equity.values) - 1)))
    values = equity.values[indexes]
    return EquityCurve(equity.timestamps[indexes], values, 100 * (1 - values / np.maximum.accumulate(values)))


@njit(cache=True, error_model="numpy")
def find_extreme_indexes(values: FloatArray, bucket_count: int) -> IntArray:
    """Return four indexes per bucket: its minimum, its maximum, and the peak and trough of its deepest drawdown."""
    indexes = np.empty((bucket_count, 4), np.int64)
    peak, peak_index = values[0], 0
    for bucket in range(bucket_count):
        minimum, maximum, lowest_ratio = np.inf, -np.inf, np.inf
        for index in range(bucket * len(values) // bucket_count, (bucket + 1) * len(values) // bucket_count):
            value = values[index]
            if value > peak:
                peak, peak_index = value, index
            if value < minimum:
                minimum, minimum_index = value, index
            if value > maximum:
                maximum, maximum_index = value, index
            if value / peak < lowest_ratio:
                lowest_ratio, drawdown_start_index, trough_index = value / peak, peak_index, index
        indexes[bucket] = minimum_index, maximum_index, drawdown_start_index, trough_index
    return indexes


def concatenate_curves(curves: Sequence[Curve]) -> Curve:
    if len(curves) == 1:
        return curves[0]
    return Curve(*(np.concatenate(columns) for columns in zip(*curves, strict=True)))


def sum_curves(curves: Sequence[Curve]) -> Curve:
    """Add cumulative curves. Each is 0 before its first point and keeps its last value until its next point."""
    timestamps, positions = np.unique(np.concatenate([curve.timestamps for curve in curves]), return_inverse=True)
    changes = np.concatenate([np.diff(curve.values, prepend=0) for curve in curves])
    return Curve(timestamps, np.bincount(positions, weights=changes).cumsum(dtype=np.float64))
