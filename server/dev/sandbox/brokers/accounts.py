"""The state of one sandbox account, independent of either broker's wire format."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum

from dev.sandbox.market.instruments import SimulatedInstrument
from engine.markets import HoldingMode, Side
from integrations.broker_types import OrderStatus

OPENING_FUNDS = 1_000_000.0
LEVERAGED_MARGIN_RATIO = 0.2


class Outcome(StrEnum):
    """A scripted result for one order placement."""

    REJECTED_IN_RESPONSE = "rejected_in_response"
    REJECTED_IN_ORDER_BOOK = "rejected_in_order_book"
    # These three fail the response, and the order appears `Account.late_order_delay_seconds` later.
    READ_TIMEOUT = "read_timeout"
    GATEWAY_TIMEOUT = "gateway_timeout"
    TIMED_OUT_MESSAGE = "timed_out_message"
    # The response is HTTP 504, and the order never appears.
    LOST = "lost"
    # Half of the quantity fills, and the rest stays open.
    PARTIAL_FILL = "partial_fill"
    # The order does not match, like a market order whose protection limit the price has passed.
    STAYS_OPEN = "stays_open"
    # The order stays open, and fills just before a cancellation request arrives.
    FILLS_BEFORE_CANCEL = "fills_before_cancel"


class Refusal(StrEnum):
    """Why a call fails. Each broker reports it in its own format."""

    INVALID_INPUT = "invalid_input"
    INVALID_LOGIN = "invalid_login"
    TOKEN_EXPIRED = "token_expired"
    UNKNOWN_ORDER = "unknown_order"
    ORDER_FINISHED = "order_finished"
    HOLDINGS_NOT_AUTHORISED = "holdings_not_authorised"
    GATEWAY_TIMEOUT = "gateway_timeout"
    TIMED_OUT_MESSAGE = "timed_out_message"
    # As `Account.refusal`, these three fail placement and cancellation.
    IP_NOT_REGISTERED = "ip_not_registered"
    APP_NOT_APPROVED = "app_not_approved"
    SEGMENT_DISABLED = "segment_disabled"
    # As `Account.refusal`, this fails the funds call.
    OUTSIDE_SERVICE_HOURS = "outside_service_hours"
    # As `Account.refusal`, these two fail every call.
    RATE_LIMITED = "rate_limited"
    UNAVAILABLE = "unavailable"


class RefusalError(Exception):
    def __init__(self, refusal: Refusal, message: str = "") -> None:
        """`message` replaces the broker's default message for `refusal`."""
        super().__init__(message)
        self.refusal = refusal


@dataclass(kw_only=True)
class Order:
    instrument: SimulatedInstrument
    side: Side
    # MARKET, LIMIT, SL or SL-M.
    order_type: str
    product: HoldingMode
    quantity: int
    price: float = 0
    trigger_price: float = 0
    tag: str | None = None
    order_id: str = ""
    outcome: Outcome | None = None
    status: OrderStatus = OrderStatus.OPEN
    status_message: str | None = None
    filled_quantity: int = 0
    average_price: float = 0
    is_triggered: bool = False
    placed_at: float = 0
    # The order is absent from the order book, and does not match, before this time.
    visible_at: float = 0
    matched_at: float = 0

    @property
    def pending_quantity(self) -> int:
        return self.quantity - self.filled_quantity

    @property
    def is_awaiting_trigger(self) -> bool:
        return self.status is OrderStatus.OPEN and bool(self.trigger_price) and not self.is_triggered

    @property
    def is_delivery_sale(self) -> bool:
        return self.side is Side.SELL and is_delivery(self.instrument, self.product)


@dataclass
class Position:
    instrument: SimulatedInstrument
    product: HoldingMode
    quantities: dict[Side, int] = field(default_factory=lambda: dict.fromkeys(Side, 0))
    values: dict[Side, float] = field(default_factory=lambda: dict.fromkeys(Side, 0.0))
    overnight_quantity: int = 0

    @property
    def quantity(self) -> int:
        return self.quantities[Side.BUY] - self.quantities[Side.SELL]

    @property
    def average_price(self) -> float:
        return self.get_average_price(Side.BUY if self.quantity > 0 else Side.SELL) if self.quantity else 0

    def get_average_price(self, side: Side) -> float:
        return self.values[side] / self.instrument.multiplier / (self.quantities[side] or 1)

    def compute_pnl(self, last_price: float) -> float:
        open_value = self.quantity * last_price * self.instrument.multiplier
        return self.values[Side.SELL] - self.values[Side.BUY] + open_value

    def add_fill(self, side: Side, quantity: int, price: float) -> None:
        self.quantities[side] += quantity
        self.values[side] += quantity * price * self.instrument.multiplier


@dataclass
class Holding:
    instrument: SimulatedInstrument
    # The quantity at the start of the day. Today's sales are a negative delivery position.
    quantity: int
    average_price: float
    exchange: str = "NSE"


@dataclass
class Account:
    user_id: str
    trading_day: date
    funds: float = OPENING_FUNDS
    access_token: str = ""
    token_expires_at: float = 0
    # Includes orders that are not yet visible in the order book.
    orders: list[Order] = field(default_factory=list)
    positions: dict[tuple[str, HoldingMode], Position] = field(default_factory=dict)
    holdings: dict[str, Holding] = field(default_factory=dict)
    call_times: dict[str, list[float]] = field(default_factory=lambda: defaultdict(list))
    # Tests script the fields below. Each placement consumes the first of `outcomes`.
    outcomes: list[Outcome] = field(default_factory=list)
    refusal: Refusal | None = None
    late_order_delay_seconds: float = 3
    requires_holdings_authorisation: bool = False
    # The next order book shows every order in its initial state, like an update that arrives out of order.
    is_next_order_book_stale: bool = False

    @property
    def user_name(self) -> str:
        return f"Trader {self.user_id}"

    def get_position_quantity(self, instrument: SimulatedInstrument, product: HoldingMode) -> int:
        position = self.positions.get((instrument.symbol, product))
        return position.quantity if position else 0

    def get_sold_quantity(self, holding: Holding) -> int:
        return max(-self.get_position_quantity(holding.instrument, HoldingMode.OVERNIGHT), 0)

    def get_blocked_quantity(self, instrument: SimulatedInstrument) -> int:
        """Return the shares that open delivery sales have reserved."""
        return sum(
            order.pending_quantity
            for order in self.orders
            if order.instrument is instrument and order.is_delivery_sale and not order.status.is_terminal
        )

    def add_fill(self, instrument: SimulatedInstrument, product: HoldingMode, quantity: int, price: float) -> None:
        """Record a trade. `quantity` is negative for a sale."""
        position = self.positions.setdefault((instrument.symbol, product), Position(instrument, product))
        position.add_fill(Side.BUY if quantity > 0 else Side.SELL, abs(quantity), price)

    def compute_used_margin(self) -> float:
        return sum(
            compute_margin(position.instrument, position.product, position.quantity, position.average_price)
            for position in self.positions.values()
        )

    def expire_token(self) -> None:
        self.token_expires_at = 0

    def release_orders(self) -> None:
        """Make late orders visible now, and let orders that a script keeps open match."""
        for order in self.orders:
            order.visible_at, order.outcome = order.placed_at, None


def is_delivery(instrument: SimulatedInstrument, product: HoldingMode) -> bool:
    return instrument.expiry is None and product == HoldingMode.OVERNIGHT


def compute_margin(instrument: SimulatedInstrument, product: HoldingMode, quantity: int, price: float) -> float:
    """Return the funds that a position of signed `quantity` blocks."""
    if is_delivery(instrument, product):
        return max(quantity, 0) * price
    return abs(quantity) * price * instrument.multiplier * LEVERAGED_MARGIN_RATIO
