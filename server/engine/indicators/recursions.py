"""Compiled loops for indicators whose value depends on their previous value, where TA-Lib differs from TradingView."""

import numpy as np
from numba import njit

from engine.arrays import FloatArray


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
