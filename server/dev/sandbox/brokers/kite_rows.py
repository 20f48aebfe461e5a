"""Sandbox state as the rows of Kite's responses."""

from dev.sandbox.brokers import wire
from dev.sandbox.brokers.accounts import Account, Order, Position
from dev.sandbox.market.instruments import SimulatedInstrument
from dev.sandbox.market.simulation import SimulatedMarket
from engine.markets import HoldingMode, Side
from integrations.http import JsonObject

SEGMENT_CODES = {"NSE": 1, "CDS": 3, "BSE": 4, "MCX": 7}
INSTRUMENT_COLUMNS = (
    *("instrument_token", "exchange_token", "tradingsymbol", "name", "last_price", "expiry"),
    *("strike", "tick_size", "lot_size", "instrument_type", "segment", "exchange"),
)


def format_product(instrument: SimulatedInstrument, product: HoldingMode) -> str:
    if product == HoldingMode.INTRADAY:
        return "MIS"
    return "NRML" if instrument.expiry else "CNC"


def format_identifiers(instrument: SimulatedInstrument, exchange: str | None = None) -> JsonObject:
    token = instrument.exchange_token * 256 + SEGMENT_CODES[exchange or instrument.exchange]
    return {"instrument_token": token, "tradingsymbol": instrument.symbol}


def format_instrument(instrument: SimulatedInstrument) -> JsonObject:
    return {
        **format_identifiers(instrument),
        "exchange_token": instrument.exchange_token,
        "name": instrument.root if instrument.expiry else instrument.name.upper(),
        "last_price": 0,
        "expiry": instrument.expiry,
        "strike": 0,
        "tick_size": instrument.tick_size,
        "lot_size": 1,
        "instrument_type": "FUT" if instrument.expiry else "EQ",
        "segment": f"{instrument.exchange}-FUT" if instrument.expiry else instrument.exchange,
        "exchange": instrument.exchange,
    }


def format_profile(account: Account) -> JsonObject:
    return {**wire.format_profile(account), "broker": "ZERODHA", "products": ["CNC", "NRML", "MIS"]}


def format_margins(account: Account) -> JsonObject:
    return {
        "equity": {"enabled": True, **_format_ledger(account.funds, account.compute_used_margin())},
        "commodity": {"enabled": False, **_format_ledger(0, 0)},
    }


def format_order(account: Account, order: Order) -> JsonObject:
    return {
        **wire.format_order(account, order),
        **wire.format_nullable_order_fields(order),
        **format_identifiers(order.instrument),
        "status": wire.format_status(order).upper(),
        "product": format_product(order.instrument, order.product),
        "variety": "regular",
        "cancelled_quantity": 0,
    }


def format_position(position: Position, market: SimulatedMarket) -> JsonObject:
    return {
        **wire.format_position(position, market),
        **format_identifiers(position.instrument),
        **{f"{side}_quantity": position.quantities[side] for side in Side},
        "product": format_product(position.instrument, position.product),
        "average_price": position.average_price,
    }


def format_holdings(account: Account, market: SimulatedMarket) -> list[JsonObject]:
    return [
        {
            **wire.format_holding(holding, holding.quantity - account.get_sold_quantity(holding), market),
            **format_identifiers(holding.instrument, holding.exchange),
            "product": "CNC",
            "opening_quantity": holding.quantity,
            "used_quantity": account.get_sold_quantity(holding),
            "mtf": {"quantity": 0, "average_price": 0},
        }
        for holding in account.holdings.values()
    ]


def _format_ledger(funds: float, used_margin: float) -> JsonObject:
    return {
        "net": funds - used_margin,
        "available": {"cash": funds, "opening_balance": funds, "live_balance": funds - used_margin},
        "utilised": {"debits": used_margin},
    }
