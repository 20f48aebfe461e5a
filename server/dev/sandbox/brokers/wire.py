"""Request and response fields that are the same at both brokers."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Any

from starlette.responses import JSONResponse, Response

from dev.sandbox.brokers.accounts import Account, Holding, Order, Position, Refusal, RefusalError
from dev.sandbox.market.instruments import SimulatedInstrument
from dev.sandbox.market.simulation import SimulatedMarket
from engine.ist import to_datetime
from engine.markets import HoldingMode, Side
from integrations.broker_types import OrderStatus
from integrations.http import JsonObject

ORDER_TYPES = ["MARKET", "LIMIT", "SL", "SL-M"]


def build_response(data: object) -> Response:
    return JSONResponse({"status": "success", "data": data})


def require_valid_input(is_valid: object, message: str) -> None:
    if not is_valid:
        raise RefusalError(Refusal.INVALID_INPUT, message)


@contextmanager
def refuse_malformed_input() -> Iterator[None]:
    try:
        yield
    except (KeyError, TypeError, ValueError) as error:
        raise RefusalError(Refusal.INVALID_INPUT, f"Missing or invalid field: {error}") from error


def read_order(fields: Mapping[str, Any], instrument: SimulatedInstrument, product: HoldingMode) -> Order:
    order = Order(
        instrument=instrument,
        side=Side[fields["transaction_type"]],
        order_type=fields["order_type"],
        product=product,
        quantity=int(fields["quantity"]),
        price=float(fields.get("price", 0)),
        trigger_price=float(fields.get("trigger_price", 0)),
        tag=fields.get("tag"),
    )
    require_valid_input(order.order_type in ORDER_TYPES, "Invalid `order_type`.")
    require_valid_input(order.quantity > 0, "Invalid `quantity`.")
    require_valid_input((order.price > 0) == (order.order_type in ("LIMIT", "SL")), "Invalid `price`.")
    require_valid_input((order.trigger_price > 0) == order.order_type.startswith("SL"), "Invalid `trigger_price`.")
    if order.order_type == "SL":
        is_limit_reachable = order.side.sign * (order.price - order.trigger_price) >= 0
        require_valid_input(is_limit_reachable, "`price` is on the wrong side of `trigger_price`.")
    return order


def format_timestamp(timestamp: float) -> str:
    return f"{to_datetime(timestamp):%Y-%m-%d %H:%M:%S}"


def format_profile(account: Account) -> JsonObject:
    return {
        "user_id": account.user_id,
        "user_name": account.user_name,
        "user_type": "individual",
        "email": f"{account.user_id.lower()}@sandbox.test",
        "exchanges": ["NSE", "BSE", "CDS", "MCX"],
        "order_types": ORDER_TYPES,
    }


def format_status(order: Order) -> str:
    if order.is_awaiting_trigger:
        return "trigger pending"
    return "open pending" if order.status is OrderStatus.PENDING else order.status


def format_order(account: Account, order: Order) -> JsonObject:
    return {
        "order_id": order.order_id,
        "placed_by": account.user_id,
        "order_timestamp": format_timestamp(order.placed_at),
        "exchange": order.instrument.exchange,
        "transaction_type": order.side.name,
        "order_type": order.order_type,
        "validity": "DAY",
        "quantity": order.quantity,
        "disclosed_quantity": 0,
        "price": order.price,
        "trigger_price": order.trigger_price,
        "average_price": order.average_price,
        "filled_quantity": order.filled_quantity,
        # Real cancelled orders also keep a pending quantity.
        "pending_quantity": order.pending_quantity,
    }


def format_nullable_order_fields(order: Order) -> JsonObject:
    is_at_exchange = order.status not in (OrderStatus.PENDING, OrderStatus.REJECTED)
    return {
        "exchange_order_id": f"1{order.order_id[-15:]}" if is_at_exchange else None,
        "exchange_timestamp": format_timestamp(order.visible_at) if is_at_exchange else None,
        "parent_order_id": None,
        "status_message": order.status_message,
        "status_message_raw": order.status_message,
        "tag": order.tag,
    }


def format_position(position: Position, market: SimulatedMarket) -> JsonObject:
    last_price = market.get_price(position.instrument)
    pnl = position.compute_pnl(last_price)
    return {
        "exchange": position.instrument.exchange,
        "quantity": position.quantity,
        "overnight_quantity": position.overnight_quantity,
        "multiplier": position.instrument.multiplier,
        "last_price": last_price,
        "close_price": market.get_previous_close(position.instrument),
        "value": position.values[Side.SELL] - position.values[Side.BUY],
        "pnl": pnl,
        "unrealised": pnl,
        "realised": 0,
        **{f"{side}_price": position.get_average_price(side) for side in Side},
        **{f"{side}_value": position.values[side] for side in Side},
    }


def format_holding(holding: Holding, quantity: int, market: SimulatedMarket) -> JsonObject:
    last_price, previous_close = market.get_price(holding.instrument), market.get_previous_close(holding.instrument)
    return {
        "isin": holding.instrument.isin,
        "exchange": holding.exchange,
        "quantity": quantity,
        "t1_quantity": 0,
        "collateral_quantity": 0,
        "average_price": holding.average_price,
        "last_price": last_price,
        "close_price": previous_close,
        "day_change": last_price - previous_close,
        "pnl": (last_price - holding.average_price) * quantity,
    }
