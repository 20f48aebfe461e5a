"""Moving-window statistics that indicators are built from. Each skips undefined values."""

import numpy as np
import talib
from numba import njit

from engine.arrays import FloatArray
from engine.indicators.series import apply_to_defined, divide_values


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


def compute_sum(values: FloatArray, period: int) -> FloatArray:
    return values if period == 1 else apply_to_defined(sum_windows, values, period)


def compute_sma(values: FloatArray, period: int) -> FloatArray:
    return compute_sum(values, period) / period


def compute_ema(values: FloatArray, period: int) -> FloatArray:
    return values if period == 1 else apply_to_defined(talib.EMA, values, period)


def compute_rma(values: FloatArray, period: int) -> FloatArray:
    return values if period == 1 else apply_to_defined(talib.RMA, values, period)


def compute_wma(values: FloatArray, period: int) -> FloatArray:
    return values if period == 1 else apply_to_defined(talib.WMA, values, period)


def compute_highest(values: FloatArray, period: int) -> FloatArray:
    return values if period == 1 else apply_to_defined(talib.MAX, values, period)


def compute_lowest(values: FloatArray, period: int) -> FloatArray:
    return values if period == 1 else apply_to_defined(talib.MIN, values, period)


def compute_stdev(values: FloatArray, period: int) -> FloatArray:
    """Return the population standard deviation. `period` must be at least 2."""
    return apply_to_defined(talib.STDDEV, values, period)


def compute_midpoint(high: FloatArray, low: FloatArray, period: int) -> FloatArray:
    return (compute_highest(high, period) + compute_lowest(low, period)) / 2


def compute_sum_ratio(numerator: FloatArray, denominator: FloatArray, period: int) -> FloatArray:
    return divide_values(compute_sum(numerator, period), compute_sum(denominator, period))


def compute_range_position(values: FloatArray, high: FloatArray, low: FloatArray, period: int) -> FloatArray:
    """Return where `values` lies between the window's lowest `low` (0) and highest `high` (100)."""
    lowest = compute_lowest(low, period)
    return 100 * divide_values(values - lowest, compute_highest(high, period) - lowest)
