"""Simulated fills and positions. Nothing here calls a broker."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple, Protocol

from django.db import transaction
from django.utils import timezone

from apps.common.websocket import send_user_messages
from apps.market.models import Instrument
from apps.orders.checks import get_tradable_price
from apps.orders.events import paper_position_closed
from apps.orders.messages import OrderUpdatedMessage
from apps.orders.models import Order, OrderSource, PaperPosition
from engine.charges import compute_charges, get_charge_rates
from engine.ist import to_date
from engine.markets import Broker, HoldingMode, Segment, Side
from integrations.broker_types import OrderStatus, OrderType

EXIT_FIELDS = ["exit_order", "exit_price", "closed_at", "gross_pnl", "charges"]


class FilledEntry(Protocol):
    """The fields that a `PaperPosition` shares with a deployment's position."""

    instrument: Instrument
    side: str
    charges_broker: str
    entry_price: float
    created_at: datetime


class PaperResult(NamedTuple):
    gross_pnl: float
    charges: float

    @property
    def net_pnl(self) -> float:
        return self.gross_pnl - self.charges


@transaction.atomic
def close_paper_position(position: PaperPosition, *, price: float) -> PaperPosition:
    """Fill a manual exit of `position` at `price`. A position that is already closed is returned unchanged."""
    position.refresh_from_db(from_queryset=PaperPosition.objects.select_for_update(no_key=True))
    if position.closed_at:
        return position

    fill_paper_exit(position, price=price, source=OrderSource.MANUAL, filled_at=timezone.now())
    save_paper_positions([position])
    paper_position_closed.send(PaperPosition, position=position)
    return position


def exit_paper_position(position: PaperPosition) -> PaperPosition:
    """Close `position` at the live price, at the user's request."""
    if position.closed_at:
        return position
    return close_paper_position(position, price=get_tradable_price(position.instrument))


def fill_paper_entry(position: PaperPosition, idempotency_key: str) -> None:
    """Give a new `position` its entry order, without saving either."""
    position.entry_order = build_paper_order(
        position,
        idempotency_key=idempotency_key,
        source=OrderSource.SIGNAL,
        side=Side(position.side),
        price=position.entry_price,
        filled_at=position.created_at,
    )


def fill_paper_exit(position: PaperPosition, *, price: float, source: OrderSource, filled_at: datetime) -> None:
    """Close an open `position` that is new or locked, without saving it or its exit order."""
    position.closed_at = filled_at
    position.exit_price = price
    position.gross_pnl, position.charges = compute_paper_result(position, price, filled_at)
    position.exit_order = build_paper_order(
        position,
        idempotency_key=f"paper-exit:{position.id}",
        source=source,
        side=Side(position.side).opposite,
        price=price,
        filled_at=filled_at,
    )


def save_paper_positions(positions: Collection[PaperPosition]) -> None:
    """Save `positions` and their new orders in two queries, and send each user one message."""
    orders = [order for position in positions for order in list_unsaved_orders(position)]
    Order.objects.bulk_create(orders)
    PaperPosition.objects.bulk_create(positions, update_conflicts=True, unique_fields=["id"], update_fields=EXIT_FIELDS)
    last_order_by_user_id = {order.user_id: order for order in orders}
    send_user_messages((user_id, OrderUpdatedMessage(order)) for user_id, order in last_order_by_user_id.items())


def list_unsaved_orders(position: PaperPosition) -> list[Order]:
    entry_orders = [position.entry_order] if position._state.adding else []
    return [*entry_orders, position.exit_order] if position.exit_order else entry_orders


def build_paper_order(
    position: PaperPosition, *, idempotency_key: str, source: OrderSource, side: Side, price: float, filled_at: datetime
) -> Order:
    return Order(
        user_id=position.user_id,
        idempotency_key=idempotency_key,
        source=source,
        is_paper=True,
        instrument=position.instrument,
        side=side,
        product=position.product,
        order_type=OrderType.MARKET,
        requested_quantity=position.quantity,
        quantity=position.quantity,
        is_exit=side != position.side,
        entry_order_id=position.entry_order_id,
        status=OrderStatus.COMPLETE,
        filled_quantity=position.quantity,
        average_price=price,
        created_at=filled_at,
    )


def compute_paper_result(position: PaperPosition, exit_price: float, exit_time: datetime) -> PaperResult:
    return compute_round_trip(position, quantity=position.quantity, exit_price=exit_price, exit_time=exit_time)


def compute_round_trip(entry: FilledEntry, *, quantity: int, exit_price: float, exit_time: datetime) -> PaperResult:
    """Return the result of closing `quantity` of `entry`. A round trip within one date pays intraday rates."""
    instrument, side = entry.instrument, Side(entry.side)
    unit_count = quantity * instrument.contract_multiplier
    is_same_date = to_date(entry.created_at.timestamp()) == to_date(exit_time.timestamp())
    rates = get_charge_rates(
        Broker(entry.charges_broker),
        Segment(instrument.segment),
        HoldingMode.INTRADAY if is_same_date else HoldingMode.OVERNIGHT,
    )
    turnovers = {side: entry.entry_price * unit_count, side.opposite: exit_price * unit_count}
    charges = compute_charges(rates, turnovers[Side.BUY], turnovers[Side.SELL])
    return PaperResult(
        gross_pnl=side.sign * (exit_price - entry.entry_price) * unit_count, charges=float(charges.total)
    )


@transaction.atomic
def rescale_paper_positions(instrument: Instrument, *, price_ratio: float, opened_before: datetime) -> None:
    """Adjust the open positions in `instrument` for a split that multiplied earlier prices by `price_ratio`."""
    positions = PaperPosition.objects.select_for_update(no_key=True).filter(
        instrument=instrument, closed_at__isnull=True, created_at__lt=opened_before
    )
    for position in positions:
        position.quantity = rescale_quantity(position.quantity, price_ratio)
        position.entry_price *= price_ratio
    PaperPosition.objects.bulk_update(positions, ["quantity", "entry_price"])


def rescale_quantity(quantity: int, price_ratio: float) -> int:
    return max(round(quantity / price_ratio), 1)
