"""Moving-window statistics that indicators are built from. Each skips undefined values."""

from functools import reduce

import numpy as np
import talib
from numba import njit

from engine.arrays import FloatArray
from engine.indicators.series import apply_to_defined, clear_rounding_error, divide_values, subtract_values
from engine.tolerance import is_at_least


@njit(cache=True)
def sum_windows(values: FloatArray, period: int) -> FloatArray:
    """Return the sum of each window, which is exactly 0 for a window of zeros.

    TA-Lib's running total keeps a rounding residue there, which turns 0/0 into a number and creates false crossings.
    """
    sums = np.full(len(values), np.nan)
    total = 0.0
    zero_count = 0
    for index in range(len(values)):
        zero_count = zero_count + 1 if values[index] == 0 else 0
        expired_value = values[index - period] if index >= period else 0.0
        total = 0.0 if zero_count >= period else total + (values[index] - expired_value)
        if index >= period - 1:
            sums[index] = total
    return sums


@njit(cache=True)
def rank_windows(values: FloatArray, period: int) -> FloatArray:
    """Return the percentage of the previous `period` values that are at or below each value."""
    ranks = np.full(len(values), np.nan)
    for index in range(period, len(values)):
        count = 0
        for earlier_value in values[index - period : index]:
            count += is_at_least(values[index], earlier_value)
        ranks[index] = 100 * count / period
    return ranks


@njit(cache=True)
def locate_window_maximums(values: FloatArray, period: int) -> FloatArray:
    """Return the index of the maximum within each window. A tie selects the oldest; TA-Lib selects the newest."""
    indexes = np.full(len(values), np.nan)
    for end in range(period, len(values) + 1):
        indexes[end - 1] = np.argmax(values[end - period : end])
    return indexes


def average_windows(values: FloatArray, weights: FloatArray) -> FloatArray:
    """Return the weighted mean of each window. `weights` are ordered from the oldest value to the newest."""
    padded = np.concatenate((np.full(len(weights), np.nan), values))
    return np.correlate(padded, weights / weights.sum())[1:]


def compute_percent_rank(values: FloatArray, period: int) -> FloatArray:
    return apply_to_defined(rank_windows, values, period)


def compute_sum(values: FloatArray, period: int) -> FloatArray:
    return values if period == 1 else apply_to_defined(sum_windows, values, period)


def compute_sma(values: FloatArray, period: int) -> FloatArray:
    return compute_sum(values, period) / period


def compute_ema(values: FloatArray, period: int) -> FloatArray:
    return apply_to_defined(talib.EMA, values, period)


def chain_emas(values: FloatArray, *periods: int) -> FloatArray:
    """Return the EMA of an EMA, once for each of `periods`."""
    return reduce(compute_ema, periods, values)


def compute_ema_difference(values: FloatArray, fast_period: int, slow_period: int) -> FloatArray:
    return subtract_values(compute_ema(values, fast_period), compute_ema(values, slow_period))


def compute_rma(values: FloatArray, period: int) -> FloatArray:
    return apply_to_defined(talib.RMA, values, period)


def compute_wma(values: FloatArray, period: int) -> FloatArray:
    return apply_to_defined(talib.WMA, values, period)


def compute_highest(values: FloatArray, period: int) -> FloatArray:
    return values if period == 1 else apply_to_defined(talib.MAX, values, period)


def compute_lowest(values: FloatArray, period: int) -> FloatArray:
    return values if period == 1 else apply_to_defined(talib.MIN, values, period)


def compute_stdev(values: FloatArray, period: int) -> FloatArray:
    """Return the population standard deviation. `period` must be at least 2."""
    return apply_to_defined(talib.STDDEV, values, period)


def compute_mean_deviation(values: FloatArray, period: int) -> FloatArray:
    """Return the mean absolute deviation. `period` must be at least 2."""
    return clear_rounding_error(apply_to_defined(talib.AVGDEV, values, period), values)


def compute_midpoint(high: FloatArray, low: FloatArray, period: int) -> FloatArray:
    return (compute_highest(high, period) + compute_lowest(low, period)) / 2


def compute_sum_ratio(numerator: FloatArray, denominator: FloatArray, period: int) -> FloatArray:
    return divide_values(compute_sum(numerator, period), compute_sum(denominator, period))


def compute_range_position(values: FloatArray, high: FloatArray, low: FloatArray, period: int) -> FloatArray:
    """Return where `values` lies between the window's lowest `low` (0) and highest `high` (100)."""
    lowest = compute_lowest(low, period)
    return 100 * divide_values(subtract_values(values, lowest), subtract_values(compute_highest(high, period), lowest))
