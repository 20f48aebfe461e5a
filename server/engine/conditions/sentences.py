"""Describes conditions in a trader's words."""

import re
from functools import lru_cache
from typing import NamedTuple

import numpy as np

from engine.conditions.model import Comparator, Condition, ConditionGroup, Operand
from engine.indicators.definition import VALUE_OUTPUT

COMPARATOR_LABELS = {
    Comparator.CROSSES_ABOVE: "crosses above",
    Comparator.CROSSES_BELOW: "crosses below",
    Comparator.ABOVE: "is above",
    Comparator.BELOW: "is below",
    Comparator.AT_OR_ABOVE: "is at or above",
    Comparator.AT_OR_BELOW: "is at or below",
}
# A pattern is 1 or 0, so its comparison with 0 reads as a statement without a right side.
PATTERN_COMPARATOR_LABELS = {Comparator.ABOVE: "is formed", Comparator.AT_OR_BELOW: "is not formed"}
# Matches each digit that precedes a comma in the Indian system: 12,34,567.
DIGIT_BEFORE_SEPARATOR = re.compile(r"(\d)(?=(?:\d\d)*\d{3}$)")


class SentenceParts(NamedTuple):
    left: str
    comparator: str
    right: str | None


def describe_group(group: ConditionGroup, separator: str = " ") -> str:
    if len(group.conditions) == 1:
        return describe_item(group.conditions[0])
    return f"{separator}{group.logic.lower()} ".join(
        f"({describe_item(item)})" if isinstance(item, ConditionGroup) else describe_item(item)
        for item in group.conditions
    )


def list_group_lines(group: ConditionGroup) -> list[str]:
    """Return one text for each item. That of a nested group has a line break between its conditions."""
    return [describe_item(item, separator="\n") for item in group.conditions]


def describe_item(item: Condition | ConditionGroup, separator: str = " ") -> str:
    if isinstance(item, Condition):
        return describe_condition(item)
    return describe_group(item, separator) or "An empty group, which is never met"


def describe_condition(condition: Condition) -> str:
    return " ".join(part for part in build_sentence_parts(condition) if part)


@lru_cache(maxsize=10_000)
def build_sentence_parts(condition: Condition) -> SentenceParts:
    left, comparator, right = condition
    if left.indicator.is_pattern and right == 0 and comparator in PATTERN_COMPARATOR_LABELS:
        label = PATTERN_COMPARATOR_LABELS[comparator]
        if left.offset:
            label = f"was {label.removeprefix('is ')} {describe_offset(left.offset)}"
        return SentenceParts(describe_operand(left._replace(offset=0)), label, None)
    right_label = describe_operand(right) if isinstance(right, Operand) else format_number(right)
    return SentenceParts(describe_operand(left), COMPARATOR_LABELS[comparator], right_label)


def describe_indicator(operand: Operand) -> str:
    """Return the indicator's short name with its parameters, such as `MACD(12, 26, 9)`."""
    arguments = ", ".join(format_number(value) for _name, value in operand.params)
    return f"{operand.indicator.short_name}({arguments})" if arguments else operand.indicator.short_name


def describe_operand(operand: Operand) -> str:
    words = []
    if operand.scale_factor != 1:
        words.append(f"{format_number(operand.scale_factor)} ×")
    if operand.timeframe:
        words.append(operand.timeframe.value if operand.timeframe.is_intraday else "Daily")
    words.append(describe_indicator(operand))
    if operand.output not in (VALUE_OUTPUT.key, operand.key):
        words.append(next(output.label for output in operand.indicator.outputs if output.key == operand.output))
    if operand.source:
        source_label = describe_operand(operand.source)
        words.append(f"of ({source_label})" if operand.source.offset else f"of {source_label}")
    if operand.offset:
        words.append(describe_offset(operand.offset))
    return " ".join(words)


def describe_offset(offset: int) -> str:
    return "1 candle ago" if offset == 1 else f"{offset} candles ago"


def format_number(value: float) -> str:
    integer_part, point, fraction = np.format_float_positional(float(value), trim="-").partition(".")
    return DIGIT_BEFORE_SEPARATOR.sub(r"\1,", integer_part) + point + fraction
