"""Backtests one instrument: candles in, trades and curves out."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from engine.arrays import IntArray
from engine.backtest.equity import Curve, EquityCurve, compute_equity, concatenate_curves, downsample_equity
from engine.backtest.metrics import TradeMetrics, compute_metrics
from engine.backtest.signals import ContractHistory, evaluate_histories
from engine.backtest.simulation import SimulationData, SimulationRules, simulate_fills
from engine.backtest.trades import TRADE_DTYPE, CostModel, Trades, settle_trades
from engine.calendar import TradingCalendar
from engine.ist import to_day_numbers, to_midnight_timestamps
from engine.markets import Side
from engine.rules import StrategyRules
from engine.sizing import compute_quantity


@dataclass(frozen=True, slots=True, kw_only=True)
class MarketModel:
    calendar: TradingCalendar
    cutoff_minutes: int
    costs: CostModel


@dataclass(frozen=True, slots=True, kw_only=True, eq=False)
class InstrumentResult:
    """`daily_pnl` is cumulative, at each session's last close, with the timestamp of that date's midnight.

    `ready_timestamp` is the first candle with enough history for an entry signal. `max_leverage` is the largest
    position's value at entry, as a multiple of the capital.
    """

    trades: Trades
    metrics: TradeMetrics
    equity: EquityCurve
    daily_pnl: Curve
    buy_and_hold_pnl: float
    skipped_entry_count: int
    max_leverage: float
    ready_timestamp: int | None

    @property
    def has_enough_history(self) -> bool:
        return self.ready_timestamp is not None


def backtest_instrument(
    rules: StrategyRules, histories: Sequence[ContractHistory], market: MarketModel
) -> InstrumentResult:
    """Trade each of `histories` in turn: one per contract of a dynamic future, or only one for other instruments."""
    periods, ready_timestamp = evaluate_histories(rules, histories, market.calendar)
    trade_arrays, equity_curves, daily_curves = [], [], []
    balance = rules.capital
    skipped_entry_count = 0
    for data in periods:
        trades, skipped_count = simulate_trades(rules, data, market, ends_with_roll=data is not periods[-1])
        signed_multiplier = float(rules.side.sign * market.costs.contract_multiplier)
        equity = compute_equity(Curve(data.timestamp, data.close), trades, signed_multiplier, balance)
        trade_arrays.append(trades)
        equity_curves.append(Curve(data.timestamp, equity))
        daily_curves.append(compute_daily_pnl(equity_curves[-1], data.session_end_indexes, rules.capital))
        balance = float(equity[-1])
        skipped_entry_count += skipped_count

    all_trades = np.concatenate(trade_arrays)
    position_values = all_trades["entry_price"] * all_trades["quantity"] * market.costs.contract_multiplier
    return InstrumentResult(
        trades=all_trades,
        metrics=compute_metrics(all_trades),
        equity=downsample_equity(concatenate_curves(equity_curves)),
        daily_pnl=concatenate_curves(daily_curves),
        buy_and_hold_pnl=compute_buy_and_hold_pnl(rules, periods, market.costs),
        skipped_entry_count=skipped_entry_count,
        max_leverage=float(position_values.max(initial=0)) / rules.capital,
        ready_timestamp=ready_timestamp,
    )


def simulate_trades(
    rules: StrategyRules, data: SimulationData, market: MarketModel, *, ends_with_roll: bool
) -> tuple[Trades, int]:
    """Return the settled trades, and the number of entries skipped because their quantity was 0."""
    simulation_rules = SimulationRules(
        levels=rules.level_rules,
        sizing=rules.sizing_rules,
        timing=rules.create_timing_rules(market.cutoff_minutes),
        contract_multiplier=float(market.costs.contract_multiplier),
        ends_with_roll=ends_with_roll,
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
