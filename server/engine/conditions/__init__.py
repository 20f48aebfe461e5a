from engine.conditions.errors import ConditionError, prefix_error_path
from engine.conditions.evaluator import ConditionResult, Evaluator
from engine.conditions.model import (
    Comparator,
    Condition,
    ConditionGroup,
    Logic,
    Operand,
    list_conditions,
    list_operands,
)
from engine.conditions.parsing import build_operand, parse_condition, parse_group, parse_operand
from engine.conditions.sentences import describe_condition, describe_group, describe_indicator, describe_operand
from engine.conditions.serialization import serialize_condition, serialize_group, serialize_operand
from engine.conditions.validation import validate_condition, validate_group, validate_operand
from engine.conditions.warm_up import get_warm_up_counts

__all__ = [
    "Comparator",
    "Condition",
    "ConditionError",
    "ConditionGroup",
    "ConditionResult",
    "Evaluator",
    "Logic",
    "Operand",
    "build_operand",
    "describe_condition",
    "describe_group",
    "describe_indicator",
    "describe_operand",
    "get_warm_up_counts",
    "list_conditions",
    "list_operands",
    "parse_condition",
    "parse_group",
    "parse_operand",
    "prefix_error_path",
    "serialize_condition",
    "serialize_group",
    "serialize_operand",
    "validate_condition",
    "validate_group",
    "validate_operand",
]
