"""Sandbox state as the rows of Upstox's responses."""

from dev.sandbox.brokers import wire
from dev.sandbox.brokers.accounts import Account, Order, Position
from dev.sandbox.market.simulation import SimulatedMarket
from engine.markets import HoldingMode
from integrations.http import JsonObject

PRODUCTS = {"I": HoldingMode.INTRADAY, "D": HoldingMode.OVERNIGHT}
PRODUCT_CODES = {product: code for code, product in PRODUCTS.items()}


def format_profile(account: Account) -> JsonObject:
    return {
        **wire.format_profile(account),
        "broker": "UPSTOX",
        "products": list(PRODUCTS),
        "poa": False,
        "ddpi": not account.requires_holdings_authorisation,
        "is_active": True,
    }


def format_funds(account: Account) -> JsonObject:
    used_margin = account.compute_used_margin()
    return {
        "equity": {"available_margin": account.funds - used_margin, "used_margin": used_margin},
        "commodity": {"available_margin": 0, "used_margin": 0},
    }


def format_order(account: Account, order: Order) -> JsonObject:
    instrument = order.instrument
    return {
        **wire.format_order(account, order),
        **{name: value for name, value in wire.format_nullable_order_fields(order).items() if value is not None},
        "instrument_token": instrument.upstox_key,
        "trading_symbol": instrument.symbol if instrument.expiry else f"{instrument.symbol}-EQ",
        "status": wire.format_status(order),
        "product": PRODUCT_CODES[order.product],
        "variety": "SIMPLE",
        "is_amo": False,
    }


def format_position(position: Position, market: SimulatedMarket) -> JsonObject:
    return {
        **wire.format_position(position, market),
        "instrument_token": position.instrument.upstox_key,
        "trading_symbol": position.instrument.symbol,
        "product": PRODUCT_CODES[position.product],
        "average_price": position.average_price if position.overnight_quantity else None,
    }


def format_holdings(account: Account, market: SimulatedMarket) -> list[JsonObject]:
    return [
        {
            **wire.format_holding(holding, holding.quantity, market),
            "instrument_token": f"{holding.exchange}_EQ|{holding.instrument.isin}",
            "trading_symbol": holding.instrument.symbol,
            "company_name": holding.instrument.name,
            "product": "D",
            "cnc_used_quantity": account.get_sold_quantity(holding) + account.get_blocked_quantity(holding.instrument),
        }
        for holding in account.holdings.values()
    ]
