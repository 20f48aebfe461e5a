"""Rules that an order must meet before it is stored. None of them calls a broker."""

from django.utils import timezone
from rest_framework.exceptions import ValidationError

from apps.market.models import Instrument
from apps.market.quotes import Quote, QuoteState, get_quote
from apps.orders.errors import (
    ExitInProgressError,
    InstrumentNotTradableError,
    MarketClosedError,
    StalePriceError,
    StopLossOpenError,
    StopPriceCrossedError,
    UnconfirmedOrderError,
)
from apps.orders.models import Order, OrderSource
from apps.orders.selectors import select_competing_orders
from engine.markets import Segment, Side
from integrations.broker_types import OrderType


def get_tradable_price(instrument: Instrument, *, allow_stale: bool = False) -> float:
    return require_tradable_quote(instrument, get_quote(instrument), allow_stale=allow_stale).last_price


def require_tradable_quote(instrument: Instrument, quote: Quote | None, *, allow_stale: bool) -> Quote:
    """Return `quote` if `instrument` trades now. A live exit sets `allow_stale`, so that no feed outage blocks it."""
    if not instrument.is_active or (instrument.expiry and instrument.expiry < timezone.localdate()):
        raise InstrumentNotTradableError
    if quote is None or (quote.state == QuoteState.STALE and not allow_stale):
        raise StalePriceError
    if quote.state == QuoteState.CLOSED:
        raise MarketClosedError
    return quote


def needs_currency_declaration(instrument: Instrument, *, is_exit: bool) -> bool:
    return instrument.segment == Segment.CURRENCY_FUTURE and not is_exit


def check_exchange_rules(order: Order) -> None:
    instrument = order.instrument
    if instrument.freeze_quantity and order.quantity > instrument.freeze_quantity:
        unit = "lots" if instrument.is_future else "shares"
        raise ValidationError(
            {"quantity": f"The exchange allows at most {instrument.freeze_quantity} {unit} in one order."}
        )
    for field_name, price in (("limit_price", order.limit_price), ("trigger_price", order.trigger_price)):
        if price is not None and price % instrument.tick_size:
            raise ValidationError({field_name: f"Enter a price in steps of ₹{instrument.tick_size.normalize():f}."})

    last_price = get_tradable_price(instrument, allow_stale=order.is_exit)
    if order.trigger_price is not None and (float(order.trigger_price) - last_price) * Side(order.side).sign <= 0:
        raise StopPriceCrossedError


def check_working_exits(order: Order) -> None:
    """Refuse `order` if it and a working exit could both fill and so reverse the position.

    An exit may be stored beside a stop-loss order, which it cancels before it is sent. Stop-loss orders of different
    entries may coexist, because each is limited to the quantity that the others leave.
    """
    for working_exit in select_competing_orders(order).filter(is_exit=True):
        if working_exit.order_type != OrderType.STOP_LOSS:
            raise ExitInProgressError
        is_second_stop = order.order_type == OrderType.STOP_LOSS and order.entry_order_id == working_exit.entry_order_id
        if is_second_stop or not order.is_exit:
            raise StopLossOpenError


def check_unconfirmed_orders(order: Order) -> None:
    """Refuse a new draft that could repeat an order whose outcome is unknown.

    A signal is executed at most once, and an exit is limited to the position, so neither can be a repeat.
    """
    if order.is_exit or order.source == OrderSource.SIGNAL:
        return
    if any(other_order.is_outcome_unknown for other_order in select_competing_orders(order)):
        raise UnconfirmedOrderError
