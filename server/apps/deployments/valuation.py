"""The P&L of positions, net of charges."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple

from django.utils import timezone

from apps.deployments.models import Position
from apps.market.quotes import get_quotes
from apps.orders.paper import PaperResult, compute_round_trip


class Valuation(NamedTuple):
    position: Position
    last_price: float
    pnl: float


def value_positions(positions: Collection[Position]) -> list[Valuation]:
    """Value each position as if its open quantity closed now."""
    quotes = get_quotes({position.instrument for position in positions if position.open_quantity})
    now = timezone.now()
    valuations = []
    for position in positions:
        quote = quotes.get(position.instrument.symbol) if position.open_quantity else None
        price = quote.last_price if quote else position.exit_price or position.entry_price
        open_pnl = compute_result(position, position.open_quantity, price, now).net_pnl
        valuations.append(Valuation(position, price, position.realised_pnl + open_pnl))
    return valuations


def compute_result(position: Position, quantity: int, exit_price: float, exit_time: datetime) -> PaperResult:
    if quantity == 0:
        return PaperResult(gross_pnl=0, charges=0)
    return compute_round_trip(position, quantity=quantity, exit_price=exit_price, exit_time=exit_time)


def record_exit(position: Position, *, exited_quantity: int, exit_price: float, exit_time: datetime) -> None:
    """Set the cumulative exit of `position` and its P&L, without saving."""
    position.exited_quantity, position.exit_price = exited_quantity, exit_price
    quantity = min(exited_quantity, position.quantity)
    position.gross_pnl, position.charges = compute_result(position, quantity, exit_price, exit_time)
    position.closed_at = None if position.open_quantity else exit_time
    position.shortfall_confirms_at = None
