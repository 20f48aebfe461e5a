"""Enums that the engine, the integrations and the apps share."""

from enum import StrEnum


class Exchange(StrEnum):
    NSE = "NSE"
    CDS = "CDS"
    MCX = "MCX"


class Segment(StrEnum):
    EQUITY = "equity"
    CURRENCY_FUTURE = "currency_fut"
    COMMODITY_FUTURE = "commodity_fut"


class Side(StrEnum):
    BUY = "buy"
    SELL = "sell"

    @property
    def opposite(self) -> "Side":
        return Side.SELL if self is Side.BUY else Side.BUY

    @property
    def sign(self) -> int:
        return 1 if self is Side.BUY else -1


class HoldingMode(StrEnum):
    """How long a position may stay open. It also selects the broker's product."""

    INTRADAY = "intraday"
    OVERNIGHT = "overnight"


class Broker(StrEnum):
    ZERODHA = "zerodha"
    UPSTOX = "upstox"


EXCHANGE_BY_SEGMENT = {
    Segment.EQUITY: Exchange.NSE,
    Segment.CURRENCY_FUTURE: Exchange.CDS,
    Segment.COMMODITY_FUTURE: Exchange.MCX,
}
