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

PRODUCT_BY_CODE = {"MIS": HoldingMode.INTRADAY, "CNC": HoldingMode.OVERNIGHT, "NRML": HoldingMode.OVERNIGHT}


def parse_funds(data: JsonObject) -> FundsBySegment:
    funds = dict.fromkeys(Segment, _parse_margins(data["equity"]))
    # An account without a separate commodity ledger trades MCX from its equity funds.
    if data.get("commodity", {}).get("enabled"):
        funds[Segment.COMMODITY_FUTURE] = _parse_margins(data["commodity"])
    return funds


def parse_orders(rows: list[JsonObject]) -> list[BrokerOrder]:
    return [parse_order(row, parse_reference(row), PRODUCT_BY_CODE.get(row["product"])) for row in rows]


def parse_positions(data: JsonObject) -> list[BrokerPosition]:
    return [parse_position(row, parse_reference(row), PRODUCT_BY_CODE.get(row["product"])) for row in data["net"]]


def parse_holdings(rows: list[JsonObject]) -> list[BrokerHolding]:
    return [_parse_holding(row) for row in rows]


def parse_reference(row: JsonObject) -> InstrumentReference:
    return InstrumentReference(
        exchange=row["exchange"],
        trading_symbol=row["tradingsymbol"],
        token=str(row["instrument_token"]),
        isin=row.get("isin") or "",
    )


def _parse_margins(margins: JsonObject) -> Funds:
    # `available.cash` does not decrease when margin is blocked.
    return Funds(available=parse_decimal(margins["net"]), used=parse_decimal(margins["utilised"]["debits"]))


def _parse_holding(row: JsonObject) -> BrokerHolding:
    # Kite does not document whether a sale reduces `quantity` on the same day. The minimum is right in both cases.
    settled_quantity = min(row["quantity"], row["opening_quantity"] - row["used_quantity"])
    sellable_quantity = max(settled_quantity + row["t1_quantity"], 0)
    paid_quantity = sellable_quantity + row["collateral_quantity"]
    funded = row.get("mtf") or {"quantity": 0, "average_price": 0}
    quantity = paid_quantity + funded["quantity"]
    cost = paid_quantity * row["average_price"] + funded["quantity"] * funded["average_price"]
    return BrokerHolding(
        instrument=parse_reference(row),
        quantity=quantity,
        sellable_quantity=sellable_quantity,
        average_price=parse_decimal(cost / quantity if quantity else row["average_price"]),
        last_price=parse_decimal(row["last_price"]),
        previous_close=parse_decimal(row["close_price"]),
    )
