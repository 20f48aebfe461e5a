"""Fields whose names and values are the same at Kite and at Upstox."""

from datetime import datetime, time, timedelta
from decimal import Decimal

from engine.ist import IST
from engine.markets import HoldingMode, Side
from integrations.broker_types import (
    BrokerOrder,
    BrokerPosition,
    BrokerProfile,
    BrokerSession,
    InstrumentReference,
    OrderRequest,
    OrderStatus,
    OrderType,
)
from integrations.http import JsonObject

AUTOMATIC_MARKET_PROTECTION = -1
# Removes binary floating-point noise, such as 99725.05000000002.
DECIMAL_PLACE_COUNT = 6

CODE_BY_ORDER_TYPE = {OrderType.MARKET: "MARKET", OrderType.LIMIT: "LIMIT", OrderType.STOP_LOSS: "SL"}

# Every other value, including an undocumented one, is a state of an open order.
STATUS_BY_TEXT = {
    "put order req received": OrderStatus.PENDING,
    "validation pending": OrderStatus.PENDING,
    "open pending": OrderStatus.PENDING,
    "amo req received": OrderStatus.PENDING,
    "after market order req received": OrderStatus.PENDING,
    "modify after market order req received": OrderStatus.PENDING,
    "complete": OrderStatus.COMPLETE,
    "rejected": OrderStatus.REJECTED,
    "cancelled": OrderStatus.CANCELLED,
    "cancelled amo": OrderStatus.CANCELLED,
    "cancelled after market order": OrderStatus.CANCELLED,
}


def parse_decimal(value: float | None) -> Decimal:
    return Decimal(str(round(value or 0, DECIMAL_PLACE_COUNT)))


def parse_identifier(value: object) -> str:
    if not isinstance(value, str) or not value:
        raise ValueError("identifier must be a non-empty string")
    return value


def parse_profile(data: JsonObject) -> BrokerProfile:
    return BrokerProfile(user_id=parse_identifier(data["user_id"]), user_name=data.get("user_name") or "")


def parse_session(data: JsonObject, *, now: datetime, expiry_time: time) -> BrokerSession:
    """Return a session that ends at the first `expiry_time`, in IST, after `now`."""
    expires_at = datetime.combine(now.astimezone(IST).date(), expiry_time, IST)
    return BrokerSession(
        profile=parse_profile(data),
        access_token=parse_identifier(data["access_token"]),
        expires_at=expires_at if expires_at > now else expires_at + timedelta(days=1),
    )


def build_order_fields(request: OrderRequest) -> JsonObject:
    fields: JsonObject = {
        "transaction_type": request.side.upper(),
        "order_type": CODE_BY_ORDER_TYPE[request.order_type],
        "quantity": request.quantity,
        "validity": "DAY",
        "tag": request.tag,
    }
    if request.limit_price is None:
        fields["market_protection"] = AUTOMATIC_MARKET_PROTECTION
    else:
        fields["price"] = float(request.limit_price)
    if request.trigger_price is not None:
        fields["trigger_price"] = float(request.trigger_price)
    return fields


def parse_order(row: JsonObject, instrument: InstrumentReference, product: HoldingMode | None) -> BrokerOrder:
    return BrokerOrder(
        order_id=parse_identifier(row["order_id"]),
        tag=row.get("tag") or None,
        instrument=instrument,
        side=Side(row["transaction_type"].lower()),
        product=product,
        quantity=int(row["quantity"]),
        filled_quantity=int(row["filled_quantity"]),
        limit_price=parse_decimal(row.get("price")) or None,
        trigger_price=parse_decimal(row.get("trigger_price")) or None,
        average_price=parse_decimal(row.get("average_price")) or None,
        status=STATUS_BY_TEXT.get(row["status"].lower(), OrderStatus.OPEN),
        status_message=row.get("status_message") or "",
    )


def parse_position(row: JsonObject, instrument: InstrumentReference, product: HoldingMode | None) -> BrokerPosition:
    quantity = int(row["quantity"])
    # Upstox sends a null `average_price` for a position that was opened today.
    entry_price = row.get("buy_price" if quantity > 0 else "sell_price") if quantity else None
    return BrokerPosition(
        instrument=instrument,
        product=product,
        quantity=quantity,
        multiplier=parse_decimal(row["multiplier"]),
        average_price=parse_decimal(row.get("average_price") or entry_price),
        last_price=parse_decimal(row["last_price"]),
        pnl=parse_decimal(row["pnl"]),
    )
