from dataclasses import dataclass, replace
from decimal import ROUND_CEILING, ROUND_FLOOR, Decimal

from django.conf import settings

from apps.market.models import Instrument
from apps.orders.models import Order, OrderSource
from engine.markets import Broker, HoldingMode, Side
from integrations.broker_types import OrderType

# Removes binary rounding error, so that a level of 489.99999999999994 is the tick 490.
STOP_PRICE_DECIMALS = 7


@dataclass(frozen=True, kw_only=True)
class OrderDraft:
    """A live order as the user confirmed it."""

    idempotency_key: str
    broker: Broker
    instrument: Instrument
    side: Side
    quantity: int
    product: HoldingMode
    order_type: OrderType = OrderType.MARKET
    limit_price: Decimal | None = None
    trigger_price: Decimal | None = None
    source: OrderSource = OrderSource.MANUAL
    is_exit: bool = False
    entry_order: Order | None = None
    has_currency_exposure: bool = False


def build_exit_draft(entry_order: Order, *, idempotency_key: str, quantity: int) -> OrderDraft:
    """Return a market exit at the broker, contract and product of `entry_order`."""
    return OrderDraft(
        idempotency_key=idempotency_key,
        broker=Broker(entry_order.broker),
        instrument=entry_order.instrument,
        side=Side(entry_order.side).opposite,
        quantity=quantity,
        product=HoldingMode(entry_order.product),
        source=OrderSource(entry_order.source),
        is_exit=True,
        entry_order=entry_order,
    )


def build_stop_loss_draft(entry_order: Order, *, idempotency_key: str, quantity: int, stop_price: float) -> OrderDraft:
    """Return a stop-limit exit whose trigger is the first tick at or beyond `stop_price`.

    The limit lies further beyond the trigger, so that the order still fills in a fast market.
    """
    draft = build_exit_draft(entry_order, idempotency_key=idempotency_key, quantity=quantity)
    tick_size = draft.instrument.tick_size
    trigger_price = round_to_tick(round(Decimal(stop_price), STOP_PRICE_DECIMALS), tick_size, draft.side)
    limit_offset = trigger_price * Decimal(str(settings.STOP_LIMIT_OFFSET_PCT)) / 100
    limit_price = round_to_tick(trigger_price + draft.side.sign * limit_offset, tick_size, draft.side)
    return replace(draft, order_type=OrderType.STOP_LOSS, trigger_price=trigger_price, limit_price=limit_price)


def round_to_tick(price: Decimal, tick_size: Decimal, side: Side) -> Decimal:
    """Round up for a buy and down for a sell, to at least one tick."""
    tick_count = (price / tick_size).to_integral_value(ROUND_CEILING if side == Side.BUY else ROUND_FLOOR)
    return max(tick_count * tick_size, tick_size)
