import logging
import time
from collections.abc import Callable
from dataclasses import dataclass

from django.conf import settings

from apps.market.feed.aggregator import MINUTE_SECONDS, CandleAggregator
from apps.market.feed.publisher import QuotePublisher
from apps.market.feed.subscriptions import Subscriptions
from apps.market.quotes import Quote
from integrations.errors import TemporaryError
from integrations.market_data import MarketDataSource, Tick, TickStream

logger = logging.getLogger(__name__)

RECEIVE_TIMEOUT_SECONDS = 0.25
# Across a shorter interruption the open candles are kept: ticks are samples of the trades, and volume is cumulative.
MAX_INTERRUPTION_SECONDS = 5


@dataclass(kw_only=True)
class StreamReader:
    """Passes the source's ticks to the aggregator and the publisher."""

    source: MarketDataSource
    subscriptions: Subscriptions
    aggregator: CandleAggregator
    publisher: QuotePublisher
    is_active: Callable[[], bool]
    last_receive_time: float = 0
    is_receiving: bool = False

    def read_stream(self) -> None:
        """Connect, subscribe and read, until this process is no longer active or the subscriptions change."""
        keys = self.subscriptions.keys
        if not keys or not self.is_active():
            return
        try:
            with self.source.open_stream(keys) as stream:
                logger.info("Subscribed to %d instruments", len(keys))
                self._read_ticks(stream, keys)
        finally:
            self.is_receiving = False

    def is_interrupted(self, timestamp: float) -> bool:
        """Return whether the stream had been disconnected for too long at `timestamp`."""
        return not self.is_receiving and timestamp - self.last_receive_time > MAX_INTERRUPTION_SECONDS

    def _read_ticks(self, stream: TickStream, keys: frozenset[str]) -> None:
        silence_start_time = time.time()
        while self.subscriptions.keys is keys:
            ticks = stream.receive_ticks(RECEIVE_TIMEOUT_SECONDS)
            if not self.is_active():
                return
            now = time.time()
            if not self.subscriptions.is_any_market_open(now):
                silence_start_time = now
            if now - silence_start_time > settings.FEED_STALE_AFTER_SECONDS:
                raise TemporaryError(f"The stream was silent for {now - silence_start_time:.0f} s during a session")
            if ticks:
                silence_start_time = now
                self._handle_ticks(ticks, now)

    def _handle_ticks(self, ticks: list[Tick], now: float) -> None:
        if self.is_interrupted(now):
            self.aggregator.reset()
        if not self.is_receiving:
            self.publisher.clear_quotes()

        quotes = []
        for tick in ticks:
            subscription = self.subscriptions.by_key.get(tick.key)
            # A trade time in the future would make every later tick look out of order.
            if subscription and tick.timestamp < now + MINUTE_SECONDS:
                self.aggregator.add_tick(tick, subscription.calendar, now)
                quotes.append(Quote(subscription.instrument.symbol, tick.price, tick.previous_close, tick.timestamp))
        self.publisher.add_quotes(quotes)
        self.is_receiving, self.last_receive_time = True, now
