import logging
from typing import NamedTuple

from apps.market.calendars import get_calendars
from apps.market.models import Instrument
from apps.market.sync.sources import list_source_instruments
from engine.calendar import TradingCalendar
from integrations.market_data import MarketDataSource

logger = logging.getLogger(__name__)


class Subscription(NamedTuple):
    instrument: Instrument
    calendar: TradingCalendar


class Subscriptions:
    """The instruments that the feed follows, cached so that ticks need no query."""

    def __init__(self, source: MarketDataSource) -> None:
        self._source = source
        self._calendars: list[TradingCalendar] = []
        self._omitted_count = 0
        self.by_key: dict[str, Subscription] = {}
        # Stays the same object until the set of instruments changes.
        self.keys: frozenset[str] = frozenset()

    def load_instruments(self) -> None:
        listed = list_source_instruments(self._source)
        followed = listed[: self._source.max_subscription_count]
        calendars = get_calendars(instrument.exchange for _, instrument in followed)
        self._calendars = list(calendars.values())
        self.by_key = {key: Subscription(instrument, calendars[instrument.exchange]) for key, instrument in followed}
        if self.keys != self.by_key.keys():
            self.keys = frozenset(self.by_key)

        if self._omitted_count != len(listed) - len(followed):
            self._omitted_count = len(listed) - len(followed)
            logger.warning("The source streams %d of the %d listed instruments", len(followed), len(listed))

    def is_any_market_open(self, timestamp: float) -> bool:
        return any(calendar.is_open(timestamp) for calendar in self._calendars)
