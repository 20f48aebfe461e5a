"""Evaluates a strategy's conditions over each contract's traded period."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple

import numpy as np

from engine.arrays import BoolArray
from engine.backtest.simulation import SimulationData
from engine.calendar import TradingCalendar
from engine.candles import Candles
from engine.conditions import ConditionGroup, Evaluator, list_operands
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
) -> tuple[list[SimulationData], bool]:
    """Return one period for each history that has candles after its warm-up, and whether the history is long enough.

    It is too short if there is no entry signal and an entry operand is undefined on every candle.
    """
    periods: list[SimulationData] = []
    has_enough_history = False
    for history in histories:
        evaluator = Evaluator(history.candles_by_timeframe, rules.timeframe, calendar)
        start_index = int(evaluator.candles.timestamp.searchsorted(history.start_timestamp))
        if start_index == len(evaluator.candles):
            continue
        periods.append(evaluate_period(rules, evaluator, calendar, start_index, follows_roll=bool(periods)))
        if periods[-1].entry_orders.any() or not has_undefined_operand(evaluator, rules.entry):
            has_enough_history = True
    if not periods:
        raise NoCandlesError
    return periods, has_enough_history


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


def has_undefined_operand(evaluator: Evaluator, group: ConditionGroup) -> bool:
    return any(np.isnan(evaluator.compute_operand(operand)).all() for operand in list_operands(group))
