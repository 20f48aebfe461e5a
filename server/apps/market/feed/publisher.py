import threading
import time
from collections.abc import Iterable

from apps.market.quotes import Quote, publish_quotes, record_feed_heartbeat

# Restores the quotes of rarely traded instruments after a Redis outage or restart.
REPUBLISH_INTERVAL_SECONDS = 10


class QuotePublisher:
    """Collects the newest quote of each symbol, so that a slow Redis or receiver never holds up the stream."""

    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._latest_quotes: dict[str, Quote] = {}
        self._pending_quotes: dict[str, Quote] = {}
        self._republish_time = 0.0

    def add_quotes(self, quotes: Iterable[Quote]) -> None:
        with self._lock:
            for quote in quotes:
                if quote.timestamp >= self._latest_quotes.get(quote.symbol, quote).timestamp:
                    self._latest_quotes[quote.symbol] = self._pending_quotes[quote.symbol] = quote

    def clear_quotes(self) -> None:
        with self._lock:
            self._latest_quotes.clear()
            self._pending_quotes.clear()

    def publish_pending_quotes(self) -> None:
        with self._lock:
            quotes, self._pending_quotes = self._pending_quotes, {}
            if not quotes:
                return
            if time.monotonic() >= self._republish_time:
                quotes = self._latest_quotes.copy()
                self._republish_time = time.monotonic() + REPUBLISH_INTERVAL_SECONDS
        record_feed_heartbeat()
        publish_quotes(quotes.values())
