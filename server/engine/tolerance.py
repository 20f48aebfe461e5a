"""Comparisons that treat values within a relative 1e-10 as equal. Each is false if a value is NaN."""

from numba.extending import register_jitable

RELATIVE_TOLERANCE = 1e-10


@register_jitable
def is_greater(left: float, right: float) -> bool:
    return left - right > RELATIVE_TOLERANCE * max(abs(left), abs(right))


@register_jitable
def is_at_least(left: float, right: float) -> bool:
    return right - left <= RELATIVE_TOLERANCE * max(abs(left), abs(right))
