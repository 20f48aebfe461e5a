"""Statistics of closed trades. They use `pnl`, which is net of charges and slippage."""

from dataclasses import dataclass

import numpy as np

from engine.arrays import BoolArray
from engine.backtest.trades import Trades
from engine.levels import ExitReason

FIRST_PERIOD_FRACTION = 0.7
MIN_RELIABLE_TRADE_COUNT = 30
# The trade fields that this module reads.
METRIC_FIELD_NAMES = ["entry_timestamp", "exit_timestamp", "exit_reason", "gross_pnl", "charges", "slippage", "pnl"]


@dataclass(frozen=True, slots=True, kw_only=True)
class TradeMetrics:
    """Losses are negative. A statistic of no trades is None."""

    pnl: float
    gross_pnl: float
    charges: float
    slippage: float
    trade_count: int
    win_rate_pct: float | None
    max_gain: float | None
    max_loss: float | None
    average_win: float | None
    average_loss: float | None
    profit_factor: float | None
    longest_winning_streak: int
    longest_losing_streak: int


@dataclass(frozen=True, slots=True)
class PeriodMetrics:
    start_timestamp: int
    end_timestamp: int
    metrics: TradeMetrics


@dataclass(frozen=True, slots=True)
class ExitReasonTotal:
    exit_reason: ExitReason
    trade_count: int
    pnl: float


def compute_metrics(trades: Trades) -> TradeMetrics:
    """`trades` must be in the order of their exits."""
    pnl = trades["pnl"]
    is_win, is_loss = pnl > 0, pnl < 0
    wins, losses = pnl[is_win], pnl[is_loss]
    total_win, total_loss = float(wins.sum()), float(losses.sum())
    return TradeMetrics(
        pnl=total_win + total_loss,
        gross_pnl=float(trades["gross_pnl"].sum()),
        charges=float(trades["charges"].sum()),
        slippage=float(trades["slippage"].sum()),
        trade_count=len(trades),
        win_rate_pct=100 * len(wins) / len(trades) if len(trades) else None,
        max_gain=float(wins.max()) if len(wins) else None,
        max_loss=float(losses.min()) if len(losses) else None,
        average_win=total_win / len(wins) if len(wins) else None,
        average_loss=total_loss / len(losses) if len(losses) else None,
        profit_factor=total_win / -total_loss if len(losses) else None,
        longest_winning_streak=count_longest_streak(is_win),
        longest_losing_streak=count_longest_streak(is_loss),
    )


def count_longest_streak(flags: BoolArray) -> int:
    break_indexes = np.concatenate(([-1], np.flatnonzero(~flags), [len(flags)]))
    return int(np.diff(break_indexes).max()) - 1


def compute_period_metrics(trades: Trades, start_timestamp: int, end_timestamp: int) -> list[PeriodMetrics]:
    """Return the metrics of the first 70% and the last 30% of the time. A trade counts in the period of its entry."""
    split_timestamp = start_timestamp + round(FIRST_PERIOD_FRACTION * (end_timestamp - start_timestamp))
    is_in_first_period = trades["entry_timestamp"] < split_timestamp
    return [
        PeriodMetrics(start_timestamp, split_timestamp, compute_metrics(trades[is_in_first_period])),
        PeriodMetrics(split_timestamp, end_timestamp, compute_metrics(trades[~is_in_first_period])),
    ]


def sum_by_exit_reason(trades: Trades) -> list[ExitReasonTotal]:
    """Return the reasons that occurred, the most frequent first."""
    counts = np.bincount(trades["exit_reason"]).tolist()
    pnls = np.bincount(trades["exit_reason"], weights=trades["pnl"]).tolist()
    totals = [ExitReasonTotal(ExitReason(value), count, pnls[value]) for value, count in enumerate(counts) if count]
    return sorted(totals, key=lambda total: -total.trade_count)
