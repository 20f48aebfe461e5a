"""Builds the syntax tree from the JSON format, and checks every rule that is independent of the time frame."""

from collections.abc import Collection
from enum import StrEnum
from typing import Any, TypeVar

from engine.conditions.errors import ConditionError, prefix_error_path
from engine.conditions.model import Comparator, Condition, ConditionGroup, Logic, Operand, list_conditions
from engine.conditions.sentences import format_number
from engine.indicators import INDICATORS, Indicator, Parameter
from engine.timeframes import Timeframe

MAX_CONDITION_COUNT = 20
OFFSET = Parameter("offset", "Candles ago", default=0, minimum=0, maximum=500, is_integer=True)
SCALE_FACTOR = Parameter("scale_factor", "Multiply by", default=1, minimum=-1_000_000, maximum=1_000_000)
CONSTANT = Parameter("right", "The number", default=0, minimum=-1e12, maximum=1e12)

EnumT = TypeVar("EnumT", bound=StrEnum)


def parse_group(data: object, *, is_nested: bool = False) -> ConditionGroup:
    fields = read_object(data, ConditionGroup._fields)
    logic = read_choice(fields, "logic", Logic, "Choose AND or OR.")
    items = fields.get("conditions")
    if not isinstance(items, list):
        raise ConditionError("A group needs a list of conditions.", "conditions")
    check_condition_count(len(items))

    conditions = []
    for index, item in enumerate(items):
        with prefix_error_path("conditions", index):
            conditions.append(parse_group_item(item, is_nested=is_nested))
    group = ConditionGroup(logic, tuple(conditions))
    check_condition_count(len(list_conditions(group)))
    return group


def parse_group_item(data: object, *, is_nested: bool) -> Condition | ConditionGroup:
    if not (isinstance(data, dict) and "conditions" in data):
        return parse_condition(data)
    if is_nested:
        raise ConditionError("A group inside a group cannot hold another group.")
    return parse_group(data, is_nested=True)


def check_condition_count(condition_count: int) -> None:
    if condition_count > MAX_CONDITION_COUNT:
        raise ConditionError(f"Use at most {MAX_CONDITION_COUNT} conditions.", "conditions")


def parse_condition(data: object) -> Condition:
    fields = read_object(data, Condition._fields)
    with prefix_error_path("left"):
        left = parse_operand(fields.get("left", {}))
    comparator = read_choice(fields, "comparator", Comparator, "Choose how to compare the two sides.")
    if "right" not in fields:
        raise ConditionError("Choose an indicator or a number to compare with.", "right")
    if not isinstance(fields["right"], dict):
        return Condition(left, comparator, read_number(fields, CONSTANT))
    with prefix_error_path("right"):
        return Condition(left, comparator, parse_operand(fields["right"]))


def parse_operand(data: object) -> Operand:
    fields = read_object(data, Operand._fields)
    key = fields.get("key")
    if not isinstance(key, str) or key not in INDICATORS:
        raise ConditionError("Choose an indicator from the list.", "key")
    indicator = INDICATORS[key]

    scale_factor = read_number(fields, SCALE_FACTOR)
    if scale_factor == 0:
        raise ConditionError(f"{SCALE_FACTOR.label} cannot be 0.", SCALE_FACTOR.name)
    timeframe = None
    if "timeframe" in fields:
        timeframe = read_choice(fields, "timeframe", Timeframe, "Choose a time frame from the list.")
    return Operand(
        key=key,
        params=read_params(fields, indicator),
        output=read_output(fields, indicator),
        offset=int(read_number(fields, OFFSET)),
        source=read_source(fields, indicator),
        scale_factor=scale_factor,
        timeframe=timeframe,
    )


def build_operand(key: str, output: str | None = None, **params: float) -> Operand:
    return parse_operand({"key": key, "output": output, "params": params})


def read_params(fields: dict[str, Any], indicator: Indicator) -> tuple[tuple[str, float], ...]:
    with prefix_error_path("params"):
        params = read_object(fields.get("params", {}), [parameter.name for parameter in indicator.parameters])
        return tuple((parameter.name, read_number(params, parameter)) for parameter in indicator.parameters)


def read_output(fields: dict[str, Any], indicator: Indicator) -> str:
    output_keys = [output.key for output in indicator.outputs]
    output_key = fields.get("output", output_keys[0])
    if output_key not in output_keys:
        raise ConditionError(f"{indicator.short_name} has no such line.", "output")
    return output_key


def read_source(fields: dict[str, Any], indicator: Indicator) -> Operand | None:
    """Return the operand's source, or None if it is the catalogue's default."""
    if "source" not in fields:
        return None
    with prefix_error_path("source"):
        if indicator.default_source is None:
            raise ConditionError(f"{indicator.short_name} cannot be calculated on another indicator.")
        if "source" in read_object(fields["source"], Operand._fields):
            raise ConditionError("An indicator can be calculated on another only one level deep.", "source")
        source = parse_operand(fields["source"])
    return None if source == build_operand(indicator.default_source) else source


def read_object(data: object, field_names: Collection[str]) -> dict[str, Any]:
    """Return the non-null fields of a JSON object. An unknown field is an error, since it may be a misspelt one."""
    if not isinstance(data, dict):
        raise ConditionError("This part of the condition could not be read.")
    for name in data:
        if name not in field_names:
            raise ConditionError("This setting does not exist.", name)
    return {name: value for name, value in data.items() if value is not None}


def read_choice(fields: dict[str, Any], name: str, enum_class: type[EnumT], message: str) -> EnumT:
    try:
        return enum_class(fields.get(name, ""))
    except ValueError:
        raise ConditionError(message, name) from None


def read_number(fields: dict[str, Any], parameter: Parameter) -> float:
    value = fields.get(parameter.name, parameter.default)
    is_number = isinstance(value, int | float) and not isinstance(value, bool)
    if not is_number or not parameter.minimum <= value <= parameter.maximum or (parameter.is_integer and value % 1):
        kind = "a whole number " if parameter.is_integer else ""
        limits = f"from {format_number(parameter.minimum)} to {format_number(parameter.maximum)}"
        raise ConditionError(f"{parameter.label} must be {kind}{limits}.", parameter.name)
    return int(value) if parameter.is_integer else float(value)
