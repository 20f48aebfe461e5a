"""The rules that depend on the strategy's time frame or on both sides of a condition."""

from engine.conditions.errors import ConditionError, prefix_error_path
from engine.conditions.model import Condition, ConditionGroup, Operand
from engine.timeframes import MINUTES_BY_TIMEFRAME, Timeframe


def list_operand_timeframes(timeframe: Timeframe) -> list[Timeframe]:
    """Return the time frames whose candles consist of whole `timeframe` candles."""
    return [candidate for candidate in Timeframe if candidate.seconds % timeframe.seconds == 0]


def validate_group(group: ConditionGroup, timeframe: Timeframe) -> None:
    for index, item in enumerate(group.conditions):
        with prefix_error_path("conditions", index):
            if isinstance(item, ConditionGroup):
                validate_group(item, timeframe)
            else:
                validate_condition(item, timeframe)


def validate_condition(condition: Condition, timeframe: Timeframe) -> None:
    for field_name, operand in zip(("left", "right"), condition.operands, strict=False):
        with prefix_error_path(field_name):
            validate_operand(operand, timeframe)
            indicator = (operand.source or operand).indicator
            if indicator.is_cumulative and not is_self_comparison(condition, timeframe):
                name = indicator.short_name
                raise ConditionError(
                    f"{name} is a running total with no fixed level. "
                    f"Compare it with {name} some candles ago, or with a moving average calculated on {name}."
                )


def validate_operand(operand: Operand, timeframe: Timeframe) -> None:
    own_timeframe = operand.timeframe or timeframe
    allowed_timeframes = list_operand_timeframes(timeframe)
    name = operand.indicator.short_name
    if own_timeframe not in allowed_timeframes:
        choices = ", ".join(allowed_timeframes)
        message = f"{name} on {own_timeframe} does not fit {timeframe} candles. Choose from {choices}."
        raise ConditionError(message, "timeframe")
    if operand.indicator.is_intraday_only and not own_timeframe.is_intraday:
        raise ConditionError(f"{name} needs a time frame shorter than 1D.", "timeframe")
    if dict(operand.params).get("minutes", 0) % MINUTES_BY_TIMEFRAME[own_timeframe]:
        message = (
            f"On {own_timeframe} candles, the minutes must be a multiple of {MINUTES_BY_TIMEFRAME[own_timeframe]}."
        )
        raise ConditionError(message, "params", "minutes")
    if operand.source:
        with prefix_error_path("source"):
            validate_operand(operand.source, own_timeframe)


def is_self_comparison(condition: Condition, timeframe: Timeframe) -> bool:
    """Return whether both sides follow the level of one series, so that the level cancels out."""
    if not isinstance(condition.right, Operand):
        return False
    left_series = find_underlying_series(condition.left, timeframe)
    return left_series is not None and left_series == find_underlying_series(condition.right, timeframe)


def find_underlying_series(operand: Operand, timeframe: Timeframe) -> Operand | None:
    """Return the series that `operand` only delays or averages, or None if it transforms it in another way."""
    own_timeframe = operand.timeframe or timeframe
    if operand.scale_factor != 1:
        return None
    if operand.source is None:
        return operand._replace(offset=0, timeframe=own_timeframe)
    return find_underlying_series(operand.source, own_timeframe) if operand.indicator.is_average else None
