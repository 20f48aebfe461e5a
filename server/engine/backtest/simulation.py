"""The compiled loop that turns signals into fills. Its rules are the functions that live bots call too."""

from typing import NamedTuple

import numpy as np
from numba import njit

from engine.arrays import BoolArray, FloatArray, IntArray
from engine.backtest.trades import Trades
from engine.candles import Candle
from engine.levels import ExitReason, LevelRules, Levels, compute_levels, find_level_exit, trail_stop
from engine.sizing import SizingRules, compute_quantity
from engine.timing import TimingRules, compute_session_limits, is_entry_allowed


class SimulationData(NamedTuple):
    """The candles of the traded period and their sessions.

    `entry_orders[i]` and `exit_orders[i]` hold the value of the condition group at the close before candle `i`.
    """

    timestamp: IntArray
    open: FloatArray
    high: FloatArray
    low: FloatArray
    close: FloatArray
    entry_orders: BoolArray
    exit_orders: BoolArray
    session_end_indexes: IntArray
    session_open_timestamps: IntArray
    session_close_timestamps: IntArray


class SimulationRules(NamedTuple):
    levels: LevelRules
    sizing: SizingRules
    timing: TimingRules
    contract_multiplier: float
    ends_with_roll: bool


class Exit(NamedTuple):
    candle_index: int
    price: float
    reason: ExitReason
    levels: Levels


@njit(cache=True)
def simulate_fills(data: SimulationData, rules: SimulationRules, trades: Trades) -> tuple[int, int]:
    """Write the fills into `trades`, which has one element per entry order.

    Return the number of trades, and the number of entries skipped because their quantity was 0.
    """
    trade_count = skipped_count = start_index = 0
    last_exit_index = -1
    for session_index, end_index in enumerate(data.session_end_indexes):
        limits = compute_session_limits(
            rules.timing, data.session_open_timestamps[session_index], data.session_close_timestamps[session_index]
        )
        last_index = (end_index if rules.timing.is_intraday else len(data.timestamp)) - 1
        entry_count = 0
        for index in range(start_index, end_index):
            if not data.entry_orders[index] or index <= last_exit_index:
                continue
            if not is_entry_allowed(rules.timing, limits, data.timestamp[index], index == start_index, entry_count):
                continue
            quantity = compute_quantity(rules.sizing, data.open[index], rules.contract_multiplier)
            if quantity == 0:
                skipped_count += 1
                continue
            position_exit = find_exit(data, rules, index, last_index, limits.square_off_timestamp)
            record_fills(trades[trade_count], data, index, quantity, position_exit)
            last_exit_index = position_exit.candle_index
            trade_count += 1
            entry_count += 1
        start_index = end_index
    return trade_count, skipped_count


@njit(cache=True)
def find_exit(
    data: SimulationData, rules: SimulationRules, entry_index: int, last_index: int, square_off_timestamp: int
) -> Exit:
    """Return the exit of the position that opens on `entry_index` and cannot stay open after `last_index`."""
    levels = compute_levels(rules.levels, data.open[entry_index])
    for index in range(entry_index, last_index + 1):
        timestamp, open_price = data.timestamp[index], data.open[index]
        high, low, close = data.high[index], data.low[index], data.close[index]
        if index > entry_index:
            levels = trail_stop(rules.levels, levels, data.high[index - 1], data.low[index - 1])
            if data.exit_orders[index]:
                return Exit(index, open_price, ExitReason.EXIT_CONDITION, levels)

        # If the square-off candle is missing, the position exits at the next open and meets no later price.
        if timestamp >= square_off_timestamp:
            high = low = close = open_price
        level_exit = find_level_exit(rules.levels, levels, Candle(timestamp, open_price, high, low, close, 0.0))
        if level_exit is not None:
            reason, price = level_exit
            return Exit(index, price, reason, levels)
        if timestamp + rules.timing.candle_seconds >= square_off_timestamp:
            return Exit(index, close, ExitReason.SQUARE_OFF, levels)

    if last_index < len(data.timestamp) - 1:
        return Exit(last_index, data.close[last_index], ExitReason.SQUARE_OFF, levels)
    final_reason = ExitReason.CONTRACT_ROLL if rules.ends_with_roll else ExitReason.RANGE_END
    return Exit(last_index, data.close[last_index], final_reason, levels)


@njit(cache=True)
def record_fills(trade: np.void, data: SimulationData, entry_index: int, quantity: int, position_exit: Exit) -> None:
    trade["entry_timestamp"] = data.timestamp[entry_index]
    trade["entry_price"] = data.open[entry_index]
    trade["quantity"] = quantity
    trade["exit_timestamp"] = data.timestamp[position_exit.candle_index]
    trade["exit_price"] = position_exit.price
    trade["exit_reason"] = position_exit.reason.value
    trade["stop_price"] = position_exit.levels.stop_price
    trade["target_price"] = position_exit.levels.target_price
