"""What Order Entry shows before an order is placed."""

from dataclasses import dataclass
from decimal import Decimal

from apps.accounts.models import User
from apps.brokers.clients import get_reader
from apps.brokers.refusals import translate_broker_errors
from apps.brokers.selectors import get_link, require_enabled_segment
from apps.common.errors import ApplicationError
from apps.market.futures import resolve_contract
from apps.market.models import Instrument
from apps.market.quotes import Quote, get_quote
from apps.orders.checks import needs_currency_declaration, require_tradable_quote
from apps.orders.models import IS_STOP_LOSS, IS_WORKING
from engine.charges import Charges, compute_order_charges, get_charge_rates
from engine.markets import Broker, HoldingMode, Segment, Side
from engine.sizing import SizingRules, compute_quantity
from integrations.broker_types import Funds


@dataclass(frozen=True, kw_only=True)
class OrderPreview:
    instrument: Instrument
    quote: Quote | None
    order_value: float | None
    charges: Charges[float] | None
    suggested_quantity: int | None
    refusal_message: str | None
    needs_currency_declaration: bool
    cancels_stop_loss: bool


def preview_order(
    *,
    user: User,
    broker: Broker,
    instrument: Instrument,
    side: Side,
    product: HoldingMode,
    is_exit: bool,
    quantity: int | None = None,
    limit_price: Decimal | None = None,
    sizing: SizingRules | None = None,
) -> OrderPreview:
    """Estimate an order at `limit_price`, or else at the last price, without calling the broker."""
    contract = resolve_contract(instrument)
    quote = get_quote(contract)
    price = float(limit_price) if limit_price else quote.last_price if quote else None
    order_value = price * quantity * contract.contract_multiplier if price and quantity else None
    rates = get_charge_rates(broker, Segment(contract.segment), product)
    stops = user.orders.filter(IS_WORKING, IS_STOP_LOSS, broker=broker, instrument=contract, product=product, side=side)
    return OrderPreview(
        instrument=contract,
        quote=quote,
        order_value=order_value,
        charges=compute_order_charges(rates, side, order_value) if order_value else None,
        suggested_quantity=compute_quantity(sizing, price, contract.contract_multiplier) if sizing and price else None,
        refusal_message=find_refusal_message(broker, contract, quote, is_exit=is_exit),
        needs_currency_declaration=needs_currency_declaration(contract, is_exit=is_exit),
        cancels_stop_loss=is_exit and stops.exists(),
    )


def find_refusal_message(broker: Broker, instrument: Instrument, quote: Quote | None, *, is_exit: bool) -> str | None:
    try:
        require_enabled_segment(broker, instrument.segment)
        require_tradable_quote(instrument, quote, allow_stale=is_exit)
    except ApplicationError as error:
        return str(error.detail)
    return None


def read_funds(*, user: User, broker: Broker, segment: Segment) -> Funds:
    link = get_link(user, broker)
    with translate_broker_errors(link):
        return get_reader(link).get_funds()[segment]
