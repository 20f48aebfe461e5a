"""Converts the syntax tree to the JSON format."""

from typing import Any

from engine.conditions.model import Condition, ConditionGroup, Operand


def serialize_group(group: ConditionGroup) -> dict[str, Any]:
    conditions = [
        serialize_group(item) if isinstance(item, ConditionGroup) else serialize_condition(item)
        for item in group.conditions
    ]
    return {"logic": group.logic.value, "conditions": conditions}


def serialize_condition(condition: Condition) -> dict[str, Any]:
    left, comparator, right = condition
    return {
        "left": serialize_operand(left),
        "comparator": comparator.value,
        "right": serialize_operand(right) if isinstance(right, Operand) else right,
    }


def serialize_operand(operand: Operand) -> dict[str, Any]:
    data: dict[str, Any] = {"key": operand.key}
    if operand.params:
        data["params"] = dict(operand.params)
    if len(operand.indicator.outputs) > 1:
        data["output"] = operand.output
    if operand.offset:
        data["offset"] = operand.offset
    if operand.source:
        data["source"] = serialize_operand(operand.source)
    if operand.scale_factor != 1:
        data["scale_factor"] = operand.scale_factor
    if operand.timeframe:
        data["timeframe"] = operand.timeframe.value
    return data
