from collections import Counter

from engine.markets import HoldingMode, Segment
from integrations.broker_fields import parse_decimal, parse_order, parse_position
from integrations.broker_types import (
    BrokerHolding,
    BrokerOrder,
    BrokerPosition,
    Funds,
    FundsBySegment,
    InstrumentReference,
)
from integrations.http import JsonObject

CODE_BY_PRODUCT = {HoldingMode.INTRADAY: "I", HoldingMode.OVERNIGHT: "D"}
PRODUCT_BY_CODE = {code: product for product, code in CODE_BY_PRODUCT.items()}


def parse_funds(data: JsonObject) -> FundsBySegment:
    # `equity` holds the combined funds of all segments.
    margins = data["equity"]
    funds = Funds(available=parse_decimal(margins["available_margin"]), used=parse_decimal(margins["used_margin"]))
    return dict.fromkeys(Segment, funds)


def parse_orders(rows: list[JsonObject]) -> list[BrokerOrder]:
    return [parse_order(row, _parse_reference(row), PRODUCT_BY_CODE.get(row["product"])) for row in rows]


def parse_positions(rows: list[JsonObject]) -> list[BrokerPosition]:
    return [parse_position(row, _parse_reference(row), PRODUCT_BY_CODE.get(row["product"])) for row in rows]


def parse_holdings(rows: list[JsonObject], positions: list[BrokerPosition]) -> list[BrokerHolding]:
    """Return holdings net of today's sales.

    A row's `quantity` includes shares sold today, and its `cnc_used_quantity` does not distinguish them from shares
    blocked by open orders. The sales are therefore read from the negative delivery positions in `positions`.
    """
    sold_quantity_by_isin: Counter[str] = Counter()
    for position in positions:
        if position.product == HoldingMode.OVERNIGHT and position.quantity < 0:
            sold_quantity_by_isin[position.instrument.token.partition("|")[2]] -= position.quantity
    return [_parse_holding(row, sold_quantity_by_isin[row["isin"]]) for row in rows]


def _parse_holding(row: JsonObject, sold_quantity: int) -> BrokerHolding:
    quantity = max(row["quantity"] - sold_quantity, 0)
    unpledged_quantity = max(quantity - (row.get("collateral_quantity") or 0), 0)
    return BrokerHolding(
        instrument=_parse_reference(row),
        quantity=quantity,
        sellable_quantity=0 if row.get("product") == "MTF" else unpledged_quantity,
        average_price=parse_decimal(row["average_price"]),
        last_price=parse_decimal(row["last_price"]),
        previous_close=parse_decimal(row["close_price"]),
    )


def _parse_reference(row: JsonObject) -> InstrumentReference:
    return InstrumentReference(
        exchange=row["exchange"],
        trading_symbol=row["trading_symbol"],
        token=row["instrument_token"],
        isin=row.get("isin") or "",
    )
