"""Broker-neutral data. Quantities are shares for equities and lots for futures. Prices are in rupees."""

import re
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from engine.markets import HoldingMode, Segment, Side

# Kite's rule, which is stricter than Upstox's.
TAG_LENGTH = 20
TAG_PATTERN = re.compile(rf"[A-Za-z0-9]{{1,{TAG_LENGTH}}}")


class OrderType(StrEnum):
    MARKET = "market"
    LIMIT = "limit"
    # Becomes a limit order when the price reaches `trigger_price`.
    STOP_LOSS = "stop_loss"


class OrderStatus(StrEnum):
    PENDING = "pending"
    OPEN = "open"
    COMPLETE = "complete"
    REJECTED = "rejected"
    CANCELLED = "cancelled"

    @property
    def is_terminal(self) -> bool:
        return self not in (OrderStatus.PENDING, OrderStatus.OPEN)


@dataclass(frozen=True, kw_only=True)
class BrokerProfile:
    user_id: str
    user_name: str


@dataclass(frozen=True, kw_only=True)
class BrokerSession:
    profile: BrokerProfile
    access_token: str = field(repr=False)
    expires_at: datetime


@dataclass(frozen=True, kw_only=True)
class InstrumentReference:
    """An instrument as one broker identifies it."""

    # Rows from a broker can name exchanges outside `engine.markets.Exchange`, such as BSE and NFO.
    exchange: str
    trading_symbol: str
    # Kite's instrument token or Upstox's instrument key.
    token: str
    # Present only on holdings.
    isin: str = field(default="", compare=False)


@dataclass(frozen=True, kw_only=True)
class OrderRequest:
    instrument: InstrumentReference
    side: Side
    quantity: int
    order_type: OrderType
    product: HoldingMode
    # Identifies the order in the order book. Brokers do not deduplicate by it.
    tag: str
    limit_price: Decimal | None = None
    trigger_price: Decimal | None = None

    def __post_init__(self) -> None:
        if self.quantity <= 0:
            raise ValueError(f"quantity must be positive, got {self.quantity}")
        if not TAG_PATTERN.fullmatch(self.tag):
            raise ValueError(f"tag must be 1 to {TAG_LENGTH} ASCII letters and digits, got {self.tag!r}")
        if (self.limit_price is None) != (self.order_type == OrderType.MARKET):
            raise ValueError(f"limit_price={self.limit_price} is invalid for order_type={self.order_type}")
        if (self.trigger_price is None) == (self.order_type == OrderType.STOP_LOSS):
            raise ValueError(f"trigger_price={self.trigger_price} is invalid for order_type={self.order_type}")


@dataclass(frozen=True, kw_only=True)
class BrokerOrder:
    """A row of today's order book, which includes orders that were placed outside Niyam."""

    order_id: str
    tag: str | None
    instrument: InstrumentReference
    side: Side
    # None for a product that Niyam does not trade, such as a cover order or margin funding.
    product: HoldingMode | None
    quantity: int
    # Can be positive on an open or cancelled order.
    filled_quantity: int
    limit_price: Decimal | None
    trigger_price: Decimal | None
    average_price: Decimal | None
    status: OrderStatus
    status_message: str


@dataclass(frozen=True, kw_only=True)
class BrokerPosition:
    instrument: InstrumentReference
    # None for a product that Niyam does not trade. Such a position cannot be exited through Niyam.
    product: HoldingMode | None
    # Negative when short, and 0 for a position that was closed today.
    quantity: int
    multiplier: Decimal
    average_price: Decimal
    last_price: Decimal
    # Realised plus unrealised, at `last_price`. It changes by `quantity * multiplier` per rupee of price.
    pnl: Decimal


@dataclass(frozen=True, kw_only=True)
class BrokerHolding:
    # The exchange can be BSE for a share that also trades on NSE.
    instrument: InstrumentReference
    # Shares owned after today's sales, including unsettled, pledged and margin-funded shares.
    quantity: int
    # The part of `quantity` that is neither pledged nor margin-funded. Open sell orders do not reduce it.
    sellable_quantity: int
    average_price: Decimal
    last_price: Decimal
    previous_close: Decimal


@dataclass(frozen=True, kw_only=True)
class Funds:
    available: Decimal
    used: Decimal


FundsBySegment = dict[Segment, Funds]
