from typing import Any

from engine.conditions import Condition, ConditionError, Operand, build_operand, serialize_operand, validate_condition
from engine.conditions.parsing import CONSTANT, MAX_CONDITION_COUNT, OFFSET, SCALE_FACTOR
from engine.conditions.sentences import COMPARATOR_LABELS, PATTERN_COMPARATOR_LABELS, build_sentence_parts
from engine.conditions.validation import list_operand_timeframes
from engine.conditions.warnings import find_warning
from engine.indicators import CANDLE_FIELD_KEYS, CATEGORIES, POPULAR_KEYS
from engine.timeframes import Timeframe


def get_catalogue() -> dict[str, Any]:
    return {
        "categories": CATEGORIES,
        "popular_keys": POPULAR_KEYS,
        "comparators": [
            {"value": comparator, "label": label, "pattern_label": PATTERN_COMPARATOR_LABELS.get(comparator)}
            for comparator, label in COMPARATOR_LABELS.items()
        ],
        "timeframes": [
            {"timeframe": timeframe, "operand_timeframes": list_operand_timeframes(timeframe)}
            for timeframe in Timeframe
        ],
        "offset": OFFSET,
        "scale_factor": SCALE_FACTOR,
        "constant": CONSTANT,
        "max_condition_count": MAX_CONDITION_COUNT,
    }


def describe_draft(condition: Condition, timeframe: Timeframe) -> dict[str, str | None]:
    """Return the sentence parts of `condition`, with its warning and the error that saving it would raise."""
    parts = build_sentence_parts(condition)._asdict() | {"warning": find_warning(condition)}
    try:
        validate_condition(condition, timeframe)
    except ConditionError as error:
        return {**parts, "error": error.message}
    return {**parts, "error": None}


def list_chart_operands(operands: list[Operand]) -> list[dict[str, Any]]:
    """Return the JSON of those `operands` that a chart must draw in addition to its candles."""
    return [serialize_operand(operand) for operand in operands if not is_drawn_by_candles(operand)]


def is_drawn_by_candles(operand: Operand) -> bool:
    return operand.key in CANDLE_FIELD_KEYS and operand._replace(offset=0) == build_operand(operand.key)
