"""Trades as one structured array, so that no step creates a Python object per trade."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from engine.charges import Charges, compute_charges, get_charge_rates, sum_charges
from engine.ist import to_day_numbers
from engine.markets import Broker, HoldingMode, Segment, Side

DEFAULT_SLIPPAGE_PCT = 0.02

# A timestamp is the start of the fill's candle. `stop_price` is the stop at the exit, after any trailing.
TRADE_DTYPE = np.dtype(
    [
        *((name, np.int64) for name in ("entry_timestamp", "exit_timestamp", "quantity", "exit_reason")),
        *((name, np.float64) for name in ("entry_price", "exit_price", "stop_price", "target_price")),
        *((name, np.float64) for name in ("gross_pnl", "charges", "slippage", "pnl", *Charges._fields)),
    ]
)

Trades = NDArray[np.void]


@dataclass(frozen=True, slots=True, kw_only=True)
class CostModel:
    """What converts an instrument's fills to rupees."""

    segment: Segment = Segment.EQUITY
    contract_multiplier: float = 1
    broker: Broker = Broker.ZERODHA
    slippage_pct: float = DEFAULT_SLIPPAGE_PCT


def settle_trades(trades: Trades, side: Side, costs: CostModel) -> None:
    """Set the P&L, charge and slippage fields of `trades` from their fills."""
    unit_counts = trades["quantity"] * costs.contract_multiplier
    entry_turnover, exit_turnover = trades["entry_price"] * unit_counts, trades["exit_price"] * unit_counts
    buy_turnover, sell_turnover = (
        (entry_turnover, exit_turnover) if side is Side.BUY else (exit_turnover, entry_turnover)
    )

    is_same_day = to_day_numbers(trades["entry_timestamp"]) == to_day_numbers(trades["exit_timestamp"])
    for holding_mode, is_selected in ((HoldingMode.INTRADAY, is_same_day), (HoldingMode.OVERNIGHT, ~is_same_day)):
        indexes = np.flatnonzero(is_selected)
        if len(indexes) == 0:
            continue
        rates = get_charge_rates(costs.broker, costs.segment, holding_mode)
        charges = compute_charges(rates, buy_turnover[indexes], sell_turnover[indexes])
        for name, amounts in {**charges._asdict(), "charges": charges.total}.items():
            trades[name][indexes] = amounts

    trades["gross_pnl"] = sell_turnover - buy_turnover
    trades["slippage"] = (buy_turnover + sell_turnover) * costs.slippage_pct / 100
    trades["pnl"] = trades["gross_pnl"] - trades["charges"] - trades["slippage"]


def sum_trade_charges(trades: Trades) -> Charges[float]:
    return sum_charges(Charges(*(trades[name] for name in Charges._fields)))
