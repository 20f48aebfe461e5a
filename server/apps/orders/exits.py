"""The exit sequence, which limits an exit to what the broker holds so that it never reverses a position."""

from collections.abc import Callable, Sequence
from typing import NamedTuple, TypeVar

from apps.brokers.instruments import find_instruments
from apps.market.models import Instrument
from apps.orders.cancellation import cancel_stops_and_wait
from apps.orders.errors import ExitInProgressError, PositionClosedError
from apps.orders.models import IS_STOP_LOSS, Order
from apps.orders.selectors import select_competing_orders
from engine.markets import Broker, HoldingMode, Side
from integrations.broker import BrokerClient, BrokerReader
from integrations.broker_types import BrokerHolding, BrokerOrder, BrokerPosition, OrderType

BrokerRow = TypeVar("BrokerRow", BrokerOrder, BrokerPosition, BrokerHolding)


class PositionQuantities(NamedTuple):
    held: int
    # The part of `held` that no other working order would close.
    available: int


def prepare_exit(order: Order, client: BrokerClient, get_remaining_quantity: Callable[[], int] | None) -> int:
    """Cancel the stop-loss orders that the exit `order` replaces, and return the quantity that is safe to send."""
    own_stops, other_stops = partition_stops(order)
    cancel_stops_and_wait(own_stops, client)

    quantity = min(order.quantity, get_remaining_quantity()) if get_remaining_quantity else order.quantity
    quantities = read_position_quantities(order, client)
    if other_stops and quantities.available < quantity:
        # These stops would outlive the position that they protect.
        cancel_stops_and_wait(other_stops, client)
        quantities = read_position_quantities(order, client)

    if quantity <= 0 or quantities.held == 0:
        raise PositionClosedError
    if quantities.available == 0:
        raise ExitInProgressError
    return min(quantity, quantities.available)


def partition_stops(order: Order) -> tuple[list[Order], list[Order]]:
    """Return the working stops that `order` always replaces, and those of other entries. A stop replaces none."""
    if order.order_type == OrderType.STOP_LOSS:
        return [], []
    stops = list(select_competing_orders(order).filter(IS_STOP_LOSS))
    own_stops = [stop for stop in stops if order.entry_order_id in (None, stop.entry_order_id)]
    return own_stops, [stop for stop in stops if stop not in own_stops]


def read_position_quantities(order: Order, reader: BrokerReader) -> PositionQuantities:
    # Orders are read before positions: a fill between the two reads is then subtracted twice instead of never.
    working_quantity = read_working_quantity(order, reader)
    held_quantity = read_held_quantity(
        reader,
        broker=Broker(order.broker),
        instrument=order.instrument,
        product=HoldingMode(order.product),
        entry_side=Side(order.side).opposite,
    )
    return PositionQuantities(held=held_quantity, available=max(held_quantity - working_quantity, 0))


def read_working_quantity(order: Order, reader: BrokerReader) -> int:
    """Return the unfilled quantity of the orders that compete with `order`, including those placed outside Niyam."""
    stored_orders = list(select_competing_orders(order))
    broker_orders = filter_rows(reader.list_orders(), Broker(order.broker), order.instrument)
    listed_tags = {broker_order.tag for broker_order in broker_orders}
    unlisted_quantity = sum(stored.quantity for stored in stored_orders if stored.tag not in listed_tags)
    return unlisted_quantity + sum(
        row.quantity - row.filled_quantity
        for row in broker_orders
        if not row.status.is_terminal and (row.side, row.product) == (order.side, order.product)
    )


def read_held_quantity(
    reader: BrokerReader, *, broker: Broker, instrument: Instrument, product: HoldingMode, entry_side: Side
) -> int:
    positions = reader.list_positions()
    holdings = reader.list_holdings() if is_delivery(instrument, product) else []
    return compute_held_quantity(
        positions, holdings, broker=broker, instrument=instrument, product=product, entry_side=entry_side
    )


def compute_held_quantity(
    positions: Sequence[BrokerPosition],
    holdings: Sequence[BrokerHolding],
    *,
    broker: Broker,
    instrument: Instrument,
    product: HoldingMode,
    entry_side: Side,
) -> int:
    """Return the size of the broker's position on `entry_side`, or 0 if it is flat or on the other side."""
    positions = filter_rows(positions, broker, instrument)
    net_quantity = sum(
        row.quantity for row in positions if (row.product, row.instrument.exchange) == (product, instrument.exchange)
    )
    if not is_delivery(instrument, product):
        return max(net_quantity * entry_side.sign, 0)
    # A negative delivery position is a sale of holdings and not a short. `sellable_quantity` already excludes it.
    if entry_side == Side.SELL:
        return 0
    holdings = filter_rows(holdings, broker, instrument)
    return max(net_quantity, 0) + sum(holding.sellable_quantity for holding in holdings)


def is_delivery(instrument: Instrument, product: HoldingMode | None) -> bool:
    return not instrument.is_future and product == HoldingMode.OVERNIGHT


def filter_rows(rows: Sequence[BrokerRow], broker: Broker, instrument: Instrument) -> list[BrokerRow]:
    instruments = find_instruments(broker, [row.instrument for row in rows])
    return [row for row in rows if instruments.get(row.instrument) == instrument]
