"""Element-wise operations on series in which NaN means undefined."""

from collections.abc import Callable
from typing import Any

import numpy as np
from numba import njit

from engine.arrays import FloatArray, IntArray
from engine.tolerance import RELATIVE_TOLERANCE


def shift_values(values: FloatArray, offset: int = 1) -> FloatArray:
    """Return the value `offset` elements earlier, which is undefined for the first `offset` elements."""
    if offset == 0:
        return values
    shifted = np.empty(len(values))
    shifted[:offset], shifted[offset:] = np.nan, values[:-offset]
    return shifted


def select_values(values: FloatArray, indexes: IntArray) -> FloatArray:
    """Return `values[indexes]`, where the index -1 selects an undefined value."""
    return np.append(values, np.nan)[indexes]


def divide_values(numerator: FloatArray, denominator: FloatArray, fallback: float = np.nan) -> FloatArray:
    """Return the quotient, or `fallback` where `denominator` is 0."""
    return np.divide(numerator, denominator, out=np.full(len(denominator), fallback), where=denominator != 0)


@njit(cache=True)
def clear_rounding_error(values: FloatArray, scale: FloatArray) -> FloatArray:
    """Return `values` with 0 wherever they are negligible beside `scale`.

    A relative tolerance cannot absorb the error in a comparison with 0, where its sign would decide the result.
    """
    return np.where(np.abs(values) <= RELATIVE_TOLERANCE * np.abs(scale), 0.0, values)


def subtract_values(left: FloatArray, right: FloatArray) -> FloatArray:
    """Return the difference, which is exactly 0 where the two values are equal within the tolerance."""
    return clear_rounding_error(left - right, right)


def compute_change(values: FloatArray, period: int = 1) -> FloatArray:
    return subtract_values(values, shift_values(values, period))


def compute_difference_pct(values: FloatArray, reference: FloatArray) -> FloatArray:
    return 100 * divide_values(subtract_values(values, reference), reference)


def compute_change_pct(values: FloatArray, period: int = 1) -> FloatArray:
    return compute_difference_pct(values, shift_values(values, period))


def build_bands(middle: FloatArray, distance: FloatArray) -> tuple[FloatArray, ...]:
    """Return the arrays of `BAND_OUTPUTS`."""
    return middle + distance, middle, middle - distance


def apply_to_defined(function: Callable[..., FloatArray], values: FloatArray, *arguments: Any) -> FloatArray:
    """Call `function` on the defined `values` only; the result is undefined wherever `values` is.

    TradingView skips undefined inputs in this way. In TA-Lib, one NaN makes every later value NaN.
    """
    is_undefined = np.isnan(values)
    if not np.count_nonzero(is_undefined):
        return function(values, *arguments)
    is_defined = ~is_undefined
    result = np.full(len(values), np.nan)
    result[is_defined] = function(values[is_defined], *arguments)
    return result
