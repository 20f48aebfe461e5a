"""Backtests one instrument: candles in, trades and curves out."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from engine.arrays import BoolArray, IntArray
from engine.backtest.equity import Curve, EquityCurve, compute_equity, concatenate_curves, downsample_equity
from engine.backtest.metrics import TradeMetrics, compute_metrics
from engine.backtest.simulation import SimulationData, SimulationRules, simulate_fills
from engine.backtest.trades import TRADE_DTYPE, CostModel, Trades, settle_trades
from engine.calendar import TradingCalendar
from engine.candles import Candles
from engine.conditions import Evaluator
from engine.ist import to_day_numbers, to_midnight_timestamps
from engine.levels import ExitReason
from engine.markets import Side
from engine.rules import StrategyRules
from engine.sessions import index_sessions
from engine.sizing import compute_quantity
from engine.timeframes import Timeframe


class NoCandlesError(Exception):
    """No contract has a candle in its traded period."""


class ContractHistory(NamedTuple):
    """One contract's candles. Those before `start_timestamp` only warm the indicators up."""

    candles_by_timeframe: Mapping[Timeframe, Candles]
    start_timestamp: int = 0


@dataclass(frozen=True, slots=True, kw_only=True)
class MarketModel:
    calendar: TradingCalendar
    cutoff_minutes: int
    costs: CostModel


@dataclass(frozen=True, slots=True, kw_only=True, eq=False)
class InstrumentResult:
    """`daily_pnl` is cumulative, at each session's last close, with the timestamp of that date's midnight."""

    trades: Trades
    metrics: TradeMetrics
    equity: EquityCurve
    daily_pnl: Curve
    buy_and_hold_pnl: float
    skipped_entry_count: int


def backtest_instrument(
    rules: StrategyRules, histories: Sequence[ContractHistory], market: MarketModel
) -> InstrumentResult:
    """Trade each of `histories` in turn: one per contract of a dynamic future, or only one for other instruments."""
    periods = [
        evaluate_history(rules, history, market.calendar, follows_roll=index > 0)
        for index, history in enumerate(select_traded_histories(histories, rules.timeframe))
    ]
    trade_arrays, equity_curves, daily_curves = [], [], []
    balance = rules.capital
    skipped_entry_count = 0
    for data in periods:
        final_exit_reason = ExitReason.RANGE_END if data is periods[-1] else ExitReason.CONTRACT_ROLL
        trades, skipped_count = simulate_trades(rules, data, market, final_exit_reason)
        signed_multiplier = float(rules.side.sign * market.costs.contract_multiplier)
        equity = compute_equity(Curve(data.timestamp, data.close), trades, signed_multiplier, balance)
        trade_arrays.append(trades)
        equity_curves.append(Curve(data.timestamp, equity))
        daily_curves.append(compute_daily_pnl(equity_curves[-1], data.session_end_indexes, rules.capital))
        balance = float(equity[-1])
        skipped_entry_count += skipped_count

    all_trades = np.concatenate(trade_arrays)
    return InstrumentResult(
        trades=all_trades,
        metrics=compute_metrics(all_trades),
        equity=downsample_equity(concatenate_curves(equity_curves)),
        daily_pnl=concatenate_curves(daily_curves),
        buy_and_hold_pnl=compute_buy_and_hold_pnl(rules, periods, market.costs),
        skipped_entry_count=skipped_entry_count,
    )


def select_traded_histories(histories: Sequence[ContractHistory], timeframe: Timeframe) -> list[ContractHistory]:
    traded_histories = [
        history
        for history in histories
        if any(history.candles_by_timeframe[timeframe].timestamp[-1:] >= history.start_timestamp)
    ]
    if not traded_histories:
        raise NoCandlesError
    return traded_histories


def evaluate_history(
    rules: StrategyRules, history: ContractHistory, calendar: TradingCalendar, *, follows_roll: bool
) -> SimulationData:
    """A signal on the last warm-up candle counts only after a roll, because that candle is then inside the range."""
    evaluator = Evaluator(history.candles_by_timeframe, rules.timeframe, calendar)
    start_index = int(evaluator.candles.timestamp.searchsorted(history.start_timestamp))
    candles = evaluator.candles[start_index:]
    sessions = index_sessions(candles.timestamp, calendar)

    def shift_to_next_candle(signals: BoolArray) -> BoolArray:
        has_first_order = follows_roll and start_index > 0 and bool(signals[start_index - 1])
        return np.append(has_first_order, signals[start_index:-1])

    return SimulationData(
        timestamp=candles.timestamp,
        open=candles.open,
        high=candles.high,
        low=candles.low,
        close=candles.close,
        entry_orders=shift_to_next_candle(evaluator.evaluate_group(rules.entry)),
        exit_orders=shift_to_next_candle(evaluator.evaluate_group(rules.exit)),
        session_end_indexes=sessions.end_indexes,
        session_open_timestamps=sessions.open_timestamps,
        session_close_timestamps=sessions.close_timestamps,
    )


def simulate_trades(
    rules: StrategyRules, data: SimulationData, market: MarketModel, final_exit_reason: ExitReason
) -> tuple[Trades, int]:
    """Return the settled trades, and the number of entries skipped because their quantity was 0."""
    simulation_rules = SimulationRules(
        levels=rules.level_rules,
        sizing=rules.sizing_rules,
        timing=rules.create_timing_rules(market.cutoff_minutes),
        contract_multiplier=float(market.costs.contract_multiplier),
        final_exit_reason=final_exit_reason,
    )
    trade_buffer = np.empty(np.count_nonzero(data.entry_orders), TRADE_DTYPE)
    trade_count, skipped_count = simulate_fills(data, simulation_rules, trade_buffer)
    trades = trade_buffer[:trade_count]
    settle_trades(trades, rules.side, market.costs)
    return trades, skipped_count


def compute_daily_pnl(equity: Curve, session_end_indexes: IntArray, capital: float) -> Curve:
    indexes = session_end_indexes - 1
    return Curve(to_midnight_timestamps(to_day_numbers(equity.timestamps[indexes])), equity.values[indexes] - capital)


def compute_buy_and_hold_pnl(rules: StrategyRules, periods: Sequence[SimulationData], costs: CostModel) -> float:
    """Return the net P&L of buying the strategy's quantity at the first open and holding it through every roll."""
    trades = np.zeros(len(periods), TRADE_DTYPE)
    trades["quantity"] = compute_quantity(rules.sizing_rules, periods[0].open[0], costs.contract_multiplier)
    for trade, data in zip(trades, periods, strict=True):
        trade["entry_timestamp"], trade["entry_price"] = data.timestamp[0], data.open[0]
        trade["exit_timestamp"], trade["exit_price"] = data.timestamp[-1], data.close[-1]
    settle_trades(trades, Side.BUY, costs)
    return float(trades["pnl"].sum())
