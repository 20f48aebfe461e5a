"""Positions and holdings as the user's brokers report them. Niyam stores no copy."""

from dataclasses import dataclass, field
from decimal import Decimal

from apps.accounts.models import User
from apps.brokers.clients import get_reader
from apps.brokers.instruments import find_instruments
from apps.brokers.models import BrokerLink
from apps.brokers.refusals import translate_broker_errors
from apps.brokers.selectors import list_links
from apps.common.errors import ApplicationError
from apps.market.models import Instrument
from apps.orders.exits import is_delivery
from engine.markets import Broker, HoldingMode
from integrations.broker_types import BrokerHolding, BrokerPosition


@dataclass(frozen=True, kw_only=True)
class Position:
    """A position or a holding. `instrument` is None for one that Niyam does not list, such as an option."""

    symbol: str
    exchange: str
    instrument: Instrument | None
    product: HoldingMode | None
    quantity: int
    exit_quantity: int
    multiplier: Decimal
    average_price: Decimal
    last_price: Decimal
    pnl: Decimal


@dataclass(frozen=True, kw_only=True)
class BrokerPortfolio:
    broker: Broker
    positions: list[Position] = field(default_factory=list)
    holdings: list[Position] = field(default_factory=list)
    error_message: str | None = None
    is_link_expired: bool = False


def read_portfolios(user: User) -> list[BrokerPortfolio]:
    return [read_portfolio(link) for link in list_links(user)]


def read_portfolio(link: BrokerLink) -> BrokerPortfolio:
    """Read one account. A failure is reported in the result, so that it does not hide the other brokers."""
    broker = Broker(link.broker)
    try:
        with translate_broker_errors(link):
            reader = get_reader(link)
            positions, holdings = reader.list_positions(), reader.list_holdings()
    except ApplicationError as error:
        return BrokerPortfolio(broker=broker, error_message=str(error.detail), is_link_expired=not link.is_active)

    references = [position.instrument for position in positions] + [holding.instrument for holding in holdings]
    instruments = find_instruments(broker, references)
    return BrokerPortfolio(
        broker=broker,
        positions=[
            convert_position(position, instruments.get(position.instrument))
            for position in positions
            if not is_sale_of_holdings(position, instruments.get(position.instrument))
        ],
        holdings=[
            convert_holding(holding, instruments.get(holding.instrument)) for holding in holdings if holding.quantity
        ],
    )


def is_sale_of_holdings(position: BrokerPosition, instrument: Instrument | None) -> bool:
    """Brokers list such a sale as a short position, although it carries no exposure and cannot be exited."""
    return instrument is not None and position.quantity < 0 and is_delivery(instrument, position.product)


def convert_position(position: BrokerPosition, instrument: Instrument | None) -> Position:
    # An order on NSE would not close a position on BSE.
    can_exit = instrument and position.product and position.instrument.exchange == instrument.exchange
    return Position(
        symbol=instrument.symbol if instrument else position.instrument.trading_symbol,
        exchange=position.instrument.exchange,
        instrument=instrument,
        product=position.product,
        quantity=position.quantity,
        exit_quantity=abs(position.quantity) if can_exit else 0,
        multiplier=position.multiplier,
        average_price=position.average_price,
        last_price=position.last_price,
        pnl=position.pnl,
    )


def convert_holding(holding: BrokerHolding, instrument: Instrument | None) -> Position:
    return Position(
        symbol=instrument.symbol if instrument else holding.instrument.trading_symbol,
        exchange=holding.instrument.exchange,
        instrument=instrument,
        product=HoldingMode.OVERNIGHT,
        quantity=holding.quantity,
        exit_quantity=holding.sellable_quantity if instrument else 0,
        multiplier=Decimal(1),
        average_price=holding.average_price,
        last_price=holding.last_price,
        pnl=(holding.last_price - holding.average_price) * holding.quantity,
    )
