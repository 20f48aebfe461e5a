import math
from collections.abc import Mapping
from functools import reduce
from typing import NamedTuple

import numpy as np

from engine.arrays import BoolArray, FloatArray
from engine.calendar import TradingCalendar
from engine.candles import Candles
from engine.conditions.comparators import build_comparison, compare_series, compare_values
from engine.conditions.model import Condition, ConditionGroup, Logic, Operand, list_conditions
from engine.conditions.operand_cache import OperandCache
from engine.conditions.sentences import build_sentence_parts, describe_condition
from engine.timeframes import Timeframe


class ConditionResult(NamedTuple):
    """One condition on one candle. An undefined value is None, as is the `right_label` of a pattern."""

    sentence: str
    left_label: str
    left_value: float | None
    right_label: str | None
    right_value: float | None
    is_met: bool


class Evaluator:
    """Evaluates conditions on one instrument's closed candles. Strategies that share it share its indicators.

    A longer time frame that is missing or empty in `candles_by_timeframe` is resampled from the `timeframe` candles.
    """

    def __init__(
        self, candles_by_timeframe: Mapping[Timeframe, Candles], timeframe: Timeframe, calendar: TradingCalendar
    ) -> None:
        self.candles = candles_by_timeframe[timeframe]
        self.timeframe = timeframe
        self._cache = OperandCache(candles_by_timeframe, timeframe, calendar)
        self._condition_results: dict[tuple[Condition, int], bool] = {}

    def compute_operand(self, operand: Operand) -> FloatArray:
        """Return one value per candle, NaN where undefined. The array is cached and must not be modified."""
        return self._cache.get_values(operand, self.timeframe)

    def evaluate_group(self, group: ConditionGroup) -> BoolArray:
        """Return whether `group` is true at the close of each candle."""
        if not group.conditions:
            return np.zeros(len(self.candles), dtype=np.bool_)
        results = (
            self.evaluate_group(item) if isinstance(item, ConditionGroup) else self._evaluate_condition(item)
            for item in group.conditions
        )
        return reduce(np.logical_and if group.logic is Logic.AND else np.logical_or, results)

    def is_group_met(self, group: ConditionGroup, index: int = -1) -> bool:
        """Return `evaluate_group(group)[index]`, without computing the conditions that cannot change the result."""
        if not group.conditions:
            return False
        results = (
            self.is_group_met(item, index) if isinstance(item, ConditionGroup) else self._is_condition_met(item, index)
            for item in group.conditions
        )
        return all(results) if group.logic is Logic.AND else any(results)

    def explain_group(self, group: ConditionGroup, index: int = -1) -> list[ConditionResult]:
        return [self._explain_condition(condition, index) for condition in list_conditions(group)]

    def get_value(self, operand: Operand | float, index: int = -1, offset: int = 0) -> float:
        """Return the value `offset` candles before the candle at `index`, or NaN if there is no such candle."""
        if not isinstance(operand, Operand):
            return operand
        values = self._cache.get_values(operand, self.timeframe)
        value_index = (index + len(values) if index < 0 else index) - offset
        return values.item(value_index) if value_index >= 0 else math.nan

    def _get_series(self, operand: Operand | float) -> FloatArray:
        if isinstance(operand, Operand):
            return self.compute_operand(operand)
        return np.broadcast_to(float(operand), len(self.candles))

    def _evaluate_condition(self, condition: Condition) -> BoolArray:
        upper, lower, is_inclusive, is_crossing = build_comparison(condition)
        return compare_series(self._get_series(upper), self._get_series(lower), is_inclusive, is_crossing)

    def _is_condition_met(self, condition: Condition, index: int) -> bool:
        key = (condition, index)
        is_met = self._condition_results.get(key)
        if is_met is None:
            is_met = self._condition_results[key] = self._compare_operands(condition, index)
        return is_met

    def _compare_operands(self, condition: Condition, index: int) -> bool:
        upper, lower, is_inclusive, is_crossing = build_comparison(condition)
        return compare_values(
            upper=self.get_value(upper, index),
            lower=self.get_value(lower, index),
            previous_upper=self.get_value(upper, index, offset=1) if is_crossing else math.nan,
            previous_lower=self.get_value(lower, index, offset=1) if is_crossing else math.nan,
            is_inclusive=is_inclusive,
            is_crossing=is_crossing,
        )

    def _explain_condition(self, condition: Condition, index: int) -> ConditionResult:
        labels = build_sentence_parts(condition)
        left_value, right_value = self.get_value(condition.left, index), self.get_value(condition.right, index)
        return ConditionResult(
            sentence=describe_condition(condition),
            left_label=labels.left,
            left_value=left_value if math.isfinite(left_value) else None,
            right_label=labels.right,
            right_value=right_value if math.isfinite(right_value) else None,
            is_met=self._is_condition_met(condition, index),
        )
