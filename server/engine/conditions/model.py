"""The strategy language's syntax tree. Nodes are named tuples because they are cache keys on the bots' hot path."""

from enum import StrEnum
from typing import NamedTuple

from engine.indicators import INDICATORS, Indicator
from engine.timeframes import Timeframe


class Comparator(StrEnum):
    CROSSES_ABOVE = "crosses_above"
    CROSSES_BELOW = "crosses_below"
    ABOVE = ">"
    BELOW = "<"
    AT_OR_ABOVE = ">="
    AT_OR_BELOW = "<="


class Logic(StrEnum):
    AND = "AND"
    OR = "OR"


class Operand(NamedTuple):
    """One output of an indicator. `parse_operand` and `build_operand` fill in the catalogue's defaults."""

    key: str
    params: tuple[tuple[str, float], ...]
    output: str
    offset: int = 0
    source: "Operand | None" = None
    scale_factor: float = 1.0
    # None means the strategy's time frame or, in a source, the time frame of the operand that reads it.
    timeframe: Timeframe | None = None

    @property
    def indicator(self) -> Indicator:
        return INDICATORS[self.key]


class Condition(NamedTuple):
    left: Operand
    comparator: Comparator
    right: Operand | float

    @property
    def operands(self) -> tuple[Operand, ...]:
        return (self.left, self.right) if isinstance(self.right, Operand) else (self.left,)


class ConditionGroup(NamedTuple):
    logic: Logic = Logic.AND
    conditions: "tuple[Condition | ConditionGroup, ...]" = ()


def list_conditions(group: ConditionGroup) -> list[Condition]:
    """Return the conditions of `group` and of its nested groups, in reading order."""
    conditions = []
    for item in group.conditions:
        conditions += list_conditions(item) if isinstance(item, ConditionGroup) else [item]
    return conditions


def list_operands(*groups: ConditionGroup) -> list[Operand]:
    """Return the distinct operands that `groups` compare, in reading order."""
    conditions = (condition for group in groups for condition in list_conditions(group))
    return list(dict.fromkeys(operand for condition in conditions for operand in condition.operands))
