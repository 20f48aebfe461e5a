"""Position sizing. Quantities are shares for equities and lots for futures."""

import math
from enum import StrEnum
from typing import NamedTuple

from numba.extending import register_jitable

# Larger than the binary rounding error of the formulas, so that 349.99999999999994 counts as 350.
ROUNDING_TOLERANCE = 1e-14


class SizingMode(StrEnum):
    FIXED_QUANTITY = "fixed_qty"
    CAPITAL_PCT = "capital_pct"
    RISK_PCT = "risk_pct"


class SizingRules(NamedTuple):
    """Either a fixed quantity or the largest value of a position in rupees; the other field is 0."""

    fixed_quantity: int
    max_position_value: float


def create_sizing_rules(
    *, mode: SizingMode, quantity: int, capital: float, sizing_value: float | None, stop_loss_pct: float
) -> SizingRules:
    if mode is SizingMode.FIXED_QUANTITY:
        return SizingRules(fixed_quantity=quantity, max_position_value=0.0)
    if sizing_value is None:
        raise ValueError(f"sizing_value is required when mode is {mode}")
    divisor_pct = stop_loss_pct if mode is SizingMode.RISK_PCT else 100
    return SizingRules(fixed_quantity=0, max_position_value=capital * sizing_value / divisor_pct)


@register_jitable
def compute_quantity(rules: SizingRules, price: float, contract_multiplier: float) -> int:
    """Return the quantity to trade at `price`; 0 if one share or lot exceeds `rules.max_position_value`."""
    if rules.fixed_quantity > 0:
        return rules.fixed_quantity
    return math.floor(rules.max_position_value / (price * contract_multiplier) * (1 + ROUNDING_TOLERANCE))
