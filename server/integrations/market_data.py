"""What Niyam needs from a market data vendor. Every method raises the errors of `integrations.errors`."""

from collections.abc import Collection
from contextlib import AbstractContextManager
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import NamedTuple, Protocol

from engine.calendar import Session
from engine.candles import Candles
from engine.markets import Broker, Exchange, Segment
from engine.timeframes import Timeframe


@dataclass(frozen=True, slots=True, kw_only=True)
class Listing:
    """One row of the vendor's instrument master. `key` identifies it in the vendor's other calls."""

    key: str
    trading_symbol: str
    exchange_token: str
    name: str
    segment: Segment
    lot_size: int
    tick_size: Decimal
    contract_multiplier: int
    freeze_quantity: int | None
    isin: str = ""
    # The exchange moves equities under surveillance to this series for a while.
    is_trade_for_trade: bool = False
    root: str = ""
    expiry: date | None = None
    is_weekly: bool = False


class ScheduledDay(NamedTuple):
    """An exchange's hours on one date. `session` is None on a holiday."""

    exchange: Exchange
    day: date
    session: Session | None
    description: str = ""


class Tick(NamedTuple):
    """An instrument's last trade, which a stream may repeat. `timestamp` is the trade's time in Unix seconds."""

    key: str
    price: float
    timestamp: float
    cumulative_volume: int
    previous_close: float | None


class TickStream(Protocol):
    def receive_ticks(self, timeout_seconds: float) -> list[Tick]:
        """Return the next message's ticks, or none on a timeout. The first tick of a key is its last past trade."""
        ...


class MarketDataSource(Protocol):
    # The namespace in which the source's keys are stored.
    broker: Broker
    max_subscription_count: int

    def fetch_listings(self) -> list[Listing]:
        """Return the NSE equities, rupee currency futures and MCX futures that trade today."""
        ...

    def fetch_holidays(self) -> list[ScheduledDay]:
        """Return this year's holidays and special sessions."""
        ...

    def fetch_sessions(self, day: date) -> list[ScheduledDay]:
        """Return the hours of the exchanges that are open on `day`."""
        ...

    def fetch_past_candles(self, key: str, timeframe: Timeframe, first_day: date, last_day: date) -> Candles:
        """Return the 1m or 1D candles of an inclusive range of days before today."""
        ...

    def fetch_intraday_candles(self, key: str, timeframe: Timeframe) -> Candles:
        """Return today's 1m or 1D candles. The last one may be incomplete."""
        ...

    def open_stream(self, keys: Collection[str]) -> AbstractContextManager[TickStream]: ...
