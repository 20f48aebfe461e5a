"""Builds the stored `summary` and `breakdown`, whose shapes `serializers.reports` declares."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import asdict
from typing import Any

import numpy as np
from numpy.lib.recfunctions import repack_fields

from apps.backtests.models import BacktestRow
from apps.backtests.storage import load_daily_pnl, load_trades
from engine.arrays import FloatArray, IntArray
from engine.backtest.equity import Curve, downsample_equity, sum_curves
from engine.backtest.instrument import InstrumentResult
from engine.backtest.metrics import METRIC_FIELD_NAMES, compute_metrics, compute_period_metrics, sum_by_exit_reason
from engine.backtest.trades import Trades, sum_trade_charges
from engine.charges import Charges
from engine.ist import to_date

JsonObject = dict[str, Any]

# Each instrument has its own capital, so the combined drawdown is that of the worst instrument.
SUMMARY_AGGREGATES: dict[str, Callable[[Iterable[float]], float]] = {
    "capital": sum,
    "max_drawdown_pct": max,
    "buy_and_hold_pnl": sum,
    "skipped_entry_count": sum,
    "max_leverage": max,
    "warm_up_day_count": max,
    "start_timestamp": min,
    "end_timestamp": max,
}


def build_instrument_report(result: InstrumentResult, capital: float) -> tuple[JsonObject, JsonObject]:
    start_timestamp, end_timestamp = result.equity.timestamps[[0, -1]].tolist()
    summary = {
        **asdict(result.metrics),
        "capital": capital,
        "max_drawdown_pct": result.equity.max_drawdown_pct,
        "buy_and_hold_pnl": result.buy_and_hold_pnl,
        "skipped_entry_count": result.skipped_entry_count,
        "max_leverage": result.max_leverage,
        "warm_up_day_count": (to_date(result.ready_timestamp or end_timestamp) - to_date(start_timestamp)).days,
        "start_timestamp": start_timestamp,
        "end_timestamp": end_timestamp,
    }
    return summary, build_breakdown(result.trades, summary, sum_trade_charges(result.trades)._asdict())


def build_combined_report(rows: Sequence[BacktestRow]) -> tuple[JsonObject, JsonObject]:
    trades = np.concatenate([repack_fields(load_trades(row.id)[METRIC_FIELD_NAMES]) for row in rows])
    trades = trades.take(trades["exit_timestamp"].argsort(kind="stable"))
    summaries = [row.summary for row in rows if row.summary]
    summary = asdict(compute_metrics(trades)) | {
        name: aggregate(item[name] for item in summaries) for name, aggregate in SUMMARY_AGGREGATES.items()
    }
    row_charges = [row.breakdown["charges"] for row in rows if row.breakdown]
    charges = {name: sum(item[name] for item in row_charges) for name in Charges._fields}
    return summary, build_breakdown(trades, summary, charges)


def build_breakdown(trades: Trades, summary: JsonObject, charges: JsonObject) -> JsonObject:
    periods = compute_period_metrics(trades, summary["start_timestamp"], summary["end_timestamp"])
    return {
        "charges": {**charges, "total": summary["charges"]},
        "exit_reasons": [asdict(total) for total in sum_by_exit_reason(trades)],
        "periods": [asdict(period) for period in periods],
    }


def build_pnl_curve(rows: Sequence[BacktestRow], capital: float) -> list[JsonObject]:
    """Return the downsampled P&L and drawdown of all `rows` at each day's close, after an initial point of 0."""
    daily_pnl = sum_curves([load_daily_pnl(row.id) for row in rows])
    timestamps = np.append(daily_pnl.timestamps[0], daily_pnl.timestamps)
    equity = downsample_equity(Curve(timestamps, capital + np.append(0, daily_pnl.values)))
    points = build_points(equity.timestamps, equity.values - capital)
    return [point | {"drawdown_pct": pct} for point, pct in zip(points, equity.drawdown_pcts.tolist(), strict=True)]


def build_points(timestamps: IntArray, values: FloatArray) -> list[JsonObject]:
    return [
        {"timestamp": timestamp, "value": value}
        for timestamp, value in zip(timestamps.tolist(), values.tolist(), strict=True)
    ]
