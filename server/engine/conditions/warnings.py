"""Finds conditions that are valid but whose result cannot depend on prices."""

from engine.conditions.model import Comparator, Condition, Operand
from engine.conditions.sentences import describe_operand

PRICE_KEYS = {"open", "high", "low", "close"}
# Outputs, as (key, output), that include the current candle's high or low.
UPPER_BOUNDS = {("high", "value"), ("highest", "value"), ("donchian", "upper"), ("session", "high")}
LOWER_BOUNDS = {("low", "value"), ("lowest", "value"), ("donchian", "lower"), ("session", "low")}
BOUNDS_BY_COMPARATOR = {
    Comparator.ABOVE: UPPER_BOUNDS,
    Comparator.CROSSES_ABOVE: UPPER_BOUNDS,
    Comparator.BELOW: LOWER_BOUNDS,
    Comparator.CROSSES_BELOW: LOWER_BOUNDS,
}


def find_warning(condition: Condition) -> str | None:
    left, comparator, right = condition
    if left == right:
        return "Both sides are the same. Change a setting on one of them."
    if isinstance(right, Operand) and is_bounded_by(left, comparator, right):
        return (
            f"This is never true, because {describe_operand(right)} includes the same candle. "
            f"Under More, set its Candles ago to {right.offset + 1}."
        )
    return None


def is_bounded_by(price: Operand, comparator: Comparator, bound: Operand) -> bool:
    """Return whether `price` can never pass `bound` in the direction of `comparator`."""
    return (
        price.key in PRICE_KEYS
        and (bound.key, bound.output) in BOUNDS_BY_COMPARATOR.get(comparator, ())
        and bound.source is None
        and (price.offset, price.timeframe) == (bound.offset, bound.timeframe)
        and price.scale_factor == bound.scale_factor == 1
    )
