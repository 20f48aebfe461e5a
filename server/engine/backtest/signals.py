"""Evaluates a strategy's conditions over each contract's traded period."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple

import numpy as np

from engine.arrays import BoolArray
from engine.backtest.simulation import SimulationData
from engine.calendar import TradingCalendar
from engine.candles import Candles
from engine.conditions import Condition, ConditionGroup, Evaluator, Logic
from engine.rules import StrategyRules
from engine.sessions import index_sessions
from engine.timeframes import Timeframe


class NoCandlesError(Exception):
    """No contract has a candle in its traded period."""


class ContractHistory(NamedTuple):
    """One contract's candles. Those before `start_timestamp` only warm the indicators up."""

    candles_by_timeframe: Mapping[Timeframe, Candles]
    start_timestamp: int = 0


def evaluate_histories(
    rules: StrategyRules, histories: Sequence[ContractHistory], calendar: TradingCalendar
) -> tuple[list[SimulationData], int | None]:
    """Return one period for each history that has candles after its warm-up, and the ready timestamp.

    That is the first traded candle on which the entry group could be true, or None if every history is too short.
    """
    periods: list[SimulationData] = []
    ready_timestamps = []
    for history in histories:
        evaluator = Evaluator(history.candles_by_timeframe, rules.timeframe, calendar)
        start_index = int(evaluator.candles.timestamp.searchsorted(history.start_timestamp))
        if start_index == len(evaluator.candles):
            continue
        periods.append(evaluate_period(rules, evaluator, calendar, start_index, follows_roll=bool(periods)))
        ready_index = max(start_index, count_undefined_candles(evaluator, rules.entry))
        if ready_index < len(evaluator.candles):
            ready_timestamps.append(int(evaluator.candles.timestamp[ready_index]))
    if not periods:
        raise NoCandlesError
    return periods, min(ready_timestamps, default=None)


def evaluate_period(
    rules: StrategyRules, evaluator: Evaluator, calendar: TradingCalendar, start_index: int, *, follows_roll: bool
) -> SimulationData:
    """A signal on the last warm-up candle counts only after a roll, because that candle is then inside the range."""

    def evaluate_orders(group: ConditionGroup) -> BoolArray:
        signals = evaluator.evaluate_group(group)
        has_first_order = follows_roll and start_index > 0 and bool(signals[start_index - 1])
        return np.append(has_first_order, signals[start_index:-1])

    candles = evaluator.candles[start_index:]
    sessions = index_sessions(candles.timestamp, calendar)
    return SimulationData(
        timestamp=candles.timestamp,
        open=candles.open,
        high=candles.high,
        low=candles.low,
        close=candles.close,
        entry_orders=evaluate_orders(rules.entry),
        exit_orders=evaluate_orders(rules.exit),
        session_end_indexes=sessions.end_indexes,
        session_open_timestamps=sessions.open_timestamps,
        session_close_timestamps=sessions.close_timestamps,
    )


def count_undefined_candles(evaluator: Evaluator, item: Condition | ConditionGroup) -> int:
    """Return the number of leading candles on which undefined operands make `item` false."""
    if isinstance(item, ConditionGroup):
        counts = [count_undefined_candles(evaluator, child) for child in item.conditions]
        return max(counts, default=0) if item.logic is Logic.AND else min(counts, default=0)
    is_undefined = np.any([np.isnan(evaluator.compute_operand(operand)) for operand in item.operands], axis=0)
    return int(np.append(is_undefined, False).argmin())
