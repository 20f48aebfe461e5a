"""A position's stop and target, and the checks against them."""

from enum import IntEnum, auto
from typing import NamedTuple

from numba.extending import register_jitable

from engine.candles import Candle
from engine.tolerance import is_at_least, is_greater


class ExitReason(IntEnum):
    """Integers, because compiled code and stored trade arrays cannot hold strings. Append new members."""

    EXIT_CONDITION = auto()
    STOP_LOSS = auto()
    TRAILING_STOP = auto()
    TARGET = auto()
    SQUARE_OFF = auto()
    CONTRACT_ROLL = auto()
    RANGE_END = auto()

    @property
    def key(self) -> str:
        """The value in JSON."""
        return self.name.lower()


class LevelRules(NamedTuple):
    """`sign` is 1 for a long position and -1 for a short one. A `trailing_stop_pct` of 0 disables trailing."""

    sign: int
    stop_loss_pct: float
    target_pct: float
    trailing_stop_pct: float = 0.0


class Levels(NamedTuple):
    stop_price: float
    target_price: float
    has_stop_trailed: bool


@register_jitable
def compute_stop_price(sign: int, price: float, distance_pct: float) -> float:
    return price * (1 - sign * distance_pct / 100)


@register_jitable
def compute_levels(rules: LevelRules, entry_price: float) -> Levels:
    stop_price = compute_stop_price(rules.sign, entry_price, rules.stop_loss_pct)
    return Levels(stop_price, entry_price * (1 + rules.sign * rules.target_pct / 100), False)


@register_jitable
def trail_stop(rules: LevelRules, levels: Levels, high: float, low: float) -> Levels:
    """Return the levels after a candle of the open position has closed. The stop only ever tightens."""
    if rules.trailing_stop_pct == 0:
        return levels
    stop_price = compute_stop_price(rules.sign, high if rules.sign > 0 else low, rules.trailing_stop_pct)
    if is_greater(rules.sign * stop_price, rules.sign * levels.stop_price):
        return Levels(stop_price, levels.target_price, True)
    return levels


@register_jitable
def is_stop_hit(rules: LevelRules, levels: Levels, price: float) -> bool:
    return is_at_least(rules.sign * levels.stop_price, rules.sign * price)


@register_jitable
def is_target_hit(rules: LevelRules, levels: Levels, price: float) -> bool:
    return is_at_least(rules.sign * price, rules.sign * levels.target_price)


@register_jitable
def get_stop_reason(levels: Levels) -> ExitReason:
    return ExitReason.TRAILING_STOP if levels.has_stop_trailed else ExitReason.STOP_LOSS


@register_jitable(inline="always")
def find_level_exit(rules: LevelRules, levels: Levels, candle: Candle) -> tuple[ExitReason, float] | None:
    """Return the reason and price of the exit that `levels` cause in `candle`. The stop precedes the target."""
    if is_stop_hit(rules, levels, candle.open):
        return get_stop_reason(levels), candle.open
    if is_target_hit(rules, levels, candle.open):
        return ExitReason.TARGET, candle.open
    adverse_price, favourable_price = (candle.low, candle.high) if rules.sign > 0 else (candle.high, candle.low)
    if is_stop_hit(rules, levels, adverse_price):
        return get_stop_reason(levels), levels.stop_price
    if is_target_hit(rules, levels, favourable_price):
        return ExitReason.TARGET, levels.target_price
    return None
