"""Compiled loops for indicators whose value depends on their previous value, where TA-Lib differs from TradingView."""

import numpy as np
from numba import njit

from engine.arrays import FloatArray
from engine.tolerance import is_greater


@njit(cache=True)
def compute_rsi(values: FloatArray, period: int) -> FloatArray:
    """Return Wilder's RSI. It is undefined until the values move, and an undefined change leaves its state as is."""
    rsi = np.full(len(values), np.nan)
    weight = 1 / period
    average_gain = average_loss = 0.0
    change_count = 0
    for index in range(1, len(values)):
        change = values[index] - values[index - 1]
        if np.isnan(change):
            continue
        change_count += 1
        decay = 1.0 if change_count <= period else 1 - weight
        average_gain = decay * average_gain + weight * max(change, 0.0)
        average_loss = decay * average_loss + weight * max(-change, 0.0)
        if change_count >= period and average_gain + average_loss > 0:
            rsi[index] = 100 * (average_gain / (average_gain + average_loss))
    return rsi


@njit(cache=True)
def trace_supertrend(close: FloatArray, upper_band: FloatArray, lower_band: FloatArray) -> FloatArray:
    """Return the lower band in an uptrend and the upper band in a downtrend. A band only tightens until it breaks."""
    supertrend = np.full(len(close), np.nan)
    upper, lower = np.inf, -np.inf
    is_uptrend = is_upper_broken = is_lower_broken = False
    for index in range(len(close)):
        if np.isnan(upper_band[index]):
            continue
        upper = upper_band[index] if is_upper_broken else min(upper, upper_band[index])
        lower = lower_band[index] if is_lower_broken else max(lower, lower_band[index])
        is_upper_broken = is_greater(close[index], upper)
        is_lower_broken = is_greater(lower, close[index])
        is_uptrend = not is_lower_broken if is_uptrend else is_upper_broken
        supertrend[index] = lower if is_uptrend else upper
    return supertrend


@njit(cache=True)
def trace_parabolic_sar(
    high: FloatArray, low: FloatArray, close: FloatArray, initial: float, step: float, maximum: float
) -> FloatArray:
    """Return the stop. Unlike TA-Lib, this tests for a reversal before clamping to the previous two candles."""
    stops = np.full(len(close), np.nan)
    if len(close) < 2:
        return stops
    is_uptrend = close[1] > close[0]
    stop, extreme = (low[0], high[1]) if is_uptrend else (high[0], low[1])
    acceleration = initial
    for index in range(1, len(close)):
        stop += acceleration * (extreme - stop)
        if is_uptrend and is_greater(stop, low[index]):
            is_uptrend, stop, extreme, acceleration = False, max(high[index], extreme), low[index], initial
        elif not is_uptrend and is_greater(high[index], stop):
            is_uptrend, stop, extreme, acceleration = True, min(low[index], extreme), high[index], initial
        elif is_uptrend and high[index] > extreme:
            extreme, acceleration = high[index], min(acceleration + step, maximum)
        elif not is_uptrend and low[index] < extreme:
            extreme, acceleration = low[index], min(acceleration + step, maximum)

        older_index = max(index - 2, 0)
        if is_uptrend:
            stop = min(stop, low[index - 1], low[older_index])
        else:
            stop = max(stop, high[index - 1], high[older_index])
        stops[index] = stop
    return stops


@njit(cache=True)
def trace_fisher_transform(range_positions: FloatArray) -> FloatArray:
    """Return Ehlers' transform of `range_positions`, which lie between 0 and 100."""
    transform = np.empty(len(range_positions))
    smoothed = previous = 0.0
    for index in range(len(range_positions)):
        smoothed = 0.66 * (range_positions[index] / 100 - 0.5) + 0.67 * smoothed
        if abs(smoothed) > 0.99:
            smoothed = np.sign(smoothed) * 0.999
        previous = transform[index] = np.arctanh(smoothed) + 0.5 * previous
    return transform


@njit(cache=True)
def count_streaks(changes: FloatArray) -> FloatArray:
    """Return the number of consecutive rises, or minus the number of consecutive falls."""
    streaks = np.zeros(len(changes))
    for index in range(1, len(changes)):
        if changes[index] > 0:
            streaks[index] = max(streaks[index - 1], 0) + 1
        elif changes[index] < 0:
            streaks[index] = min(streaks[index - 1], 0) - 1
    return streaks
