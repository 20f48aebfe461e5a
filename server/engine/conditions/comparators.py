"""The six comparators, for one candle and, compiled from the same function, for a whole series."""

from typing import NamedTuple

import numpy as np
from numba import njit
from numba.extending import register_jitable

from engine.arrays import BoolArray, FloatArray
from engine.conditions.model import Comparator, Condition, Operand
from engine.tolerance import is_at_least, is_greater

DOWNWARD_COMPARATORS = {Comparator.BELOW, Comparator.AT_OR_BELOW, Comparator.CROSSES_BELOW}
INCLUSIVE_COMPARATORS = {Comparator.AT_OR_ABOVE, Comparator.AT_OR_BELOW}
CROSSING_COMPARATORS = {Comparator.CROSSES_ABOVE, Comparator.CROSSES_BELOW}


class Comparison(NamedTuple):
    """A condition with its sides ordered so that it holds when `upper` is above `lower`."""

    upper: Operand | float
    lower: Operand | float
    is_inclusive: bool
    is_crossing: bool


def build_comparison(condition: Condition) -> Comparison:
    left, comparator, right = condition
    upper, lower = (right, left) if comparator in DOWNWARD_COMPARATORS else (left, right)
    return Comparison(upper, lower, comparator in INCLUSIVE_COMPARATORS, comparator in CROSSING_COMPARATORS)


@register_jitable
def compare_values(
    upper: float, lower: float, previous_upper: float, previous_lower: float, is_inclusive: bool, is_crossing: bool
) -> bool:
    if is_inclusive:
        return is_at_least(upper, lower)
    return is_greater(upper, lower) and (not is_crossing or is_at_least(previous_lower, previous_upper))


@njit(cache=True)
def compare_series(upper: FloatArray, lower: FloatArray, is_inclusive: bool, is_crossing: bool) -> BoolArray:
    is_met = np.empty(len(upper), dtype=np.bool_)
    previous_upper = previous_lower = np.nan
    for index in range(len(upper)):
        is_met[index] = compare_values(
            upper[index], lower[index], previous_upper, previous_lower, is_inclusive, is_crossing
        )
        previous_upper, previous_lower = upper[index], lower[index]
    return is_met
