import numpy as np

from engine.backtest.metrics import ExitReasonTotal, compute_metrics, compute_period_metrics, sum_by_exit_reason
from engine.backtest.trades import TRADE_DTYPE
from engine.levels import ExitReason


def build_trades(pnl, **columns):
    trades = np.zeros(len(pnl), TRADE_DTYPE)
    for name, values in {"pnl": pnl, **columns}.items():
        trades[name] = values
    return trades


def test_wins_and_losses_are_summarised_separately():
    metrics = compute_metrics(build_trades([100, -20, 50, -40]))

    assert (metrics.pnl, metrics.win_rate_pct, metrics.profit_factor) == (90, 50, 2.5)
    assert (metrics.max_gain, metrics.average_win, metrics.max_loss, metrics.average_loss) == (100, 75, -40, -30)


def test_statistics_of_no_trades_are_none():
    metrics = compute_metrics(build_trades([]))

    assert {metrics.win_rate_pct, metrics.average_win, metrics.average_loss, metrics.profit_factor} == {None}


def test_profit_factor_is_none_without_losses():
    assert compute_metrics(build_trades([10])).profit_factor is None


def test_break_even_trade_ends_a_streak():
    metrics = compute_metrics(build_trades([1, 1, 0, 1, -1, -1, -1]))

    assert (metrics.longest_winning_streak, metrics.longest_losing_streak) == (2, 3)


def test_periods_split_at_70_percent_of_the_time():
    periods = compute_period_metrics(build_trades([1, 2, 4], entry_timestamp=[100, 169, 170]), 100, 200)

    assert [(period.end_timestamp, period.metrics.pnl) for period in periods] == [(170, 3), (200, 4)]


def test_exit_reasons_are_totalled_most_frequent_first():
    trades = build_trades([-5, 10, 20], exit_reason=[ExitReason.STOP_LOSS, ExitReason.TARGET, ExitReason.TARGET])

    assert sum_by_exit_reason(trades) == [
        ExitReasonTotal(ExitReason.TARGET, 2, 30),
        ExitReasonTotal(ExitReason.STOP_LOSS, 1, -5),
    ]
