"""Reads bounded parts of a row's stored trades and curves, in the shapes of the serializers."""

from django.http import Http404

from apps.backtests.models import BacktestRow
from apps.backtests.reports import JsonObject, build_points
from apps.backtests.storage import load_equity, load_trades
from apps.conditions.selectors import list_chart_operands
from apps.strategies.snapshots import parse_snapshot
from engine.backtest.trades import Trades
from engine.charges import Charges

TRADE_PAGE_SIZE = 100


def load_instrument_report(row: BacktestRow) -> JsonObject:
    equity = load_equity(row.id)
    return {
        "row": row,
        "equity": build_points(equity.timestamps, equity.values),
        "drawdown": build_points(equity.timestamps, 0 - equity.drawdown_pcts),
    }


def load_trade_page(row: BacktestRow, start_index: int) -> JsonObject:
    trades = load_trades(row.id)
    end_index = start_index + TRADE_PAGE_SIZE
    return {
        "results": build_trade_records(trades[start_index:end_index], first_number=start_index + 1),
        "next_cursor": end_index if end_index < len(trades) else None,
    }


def load_trade_report(row: BacktestRow, number: int) -> JsonObject:
    trades = load_trades(row.id)
    if not 1 <= number <= len(trades):
        raise Http404
    [trade] = build_trade_records(trades[number - 1 : number], first_number=number)
    started_contracts = [item for item in row.contracts if item["start_timestamp"] <= trade["entry_timestamp"]]
    operands = parse_snapshot(row.backtest.snapshot).rules.operands
    return {
        "row": row,
        "symbol": started_contracts[-1]["symbol"],
        "trade": trade,
        "charges": Charges(*(trade[name] for name in Charges._fields)),
        "operands": list_chart_operands(operands),
    }


def build_trade_records(trades: Trades, first_number: int = 1) -> list[JsonObject]:
    return [
        dict(zip(trades.dtype.names or (), values, strict=True), number=number)
        for number, values in enumerate(trades.tolist(), start=first_number)
    ]
