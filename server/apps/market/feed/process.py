"""The market feed. Each stage runs in its own thread, so that one stage's outage does not hold up the others."""

import threading
import time

from apps.market.feed.aggregator import CandleAggregator
from apps.market.feed.backfill import GapBackfill
from apps.market.feed.closer import CandleCloser
from apps.market.feed.lease import FeedLease
from apps.market.feed.loops import Loop, run_loop
from apps.market.feed.publisher import QuotePublisher
from apps.market.feed.reader import StreamReader
from apps.market.feed.subscriptions import Subscriptions
from integrations.market_data import MarketDataSource


class MarketFeed:
    def __init__(self, source: MarketDataSource) -> None:
        self.stop_event = threading.Event()
        self.lease = FeedLease()
        self.subscriptions = Subscriptions(source)
        self.publisher = QuotePublisher()
        aggregator = CandleAggregator(time.time())
        self.reader = StreamReader(
            source=source,
            subscriptions=self.subscriptions,
            aggregator=aggregator,
            publisher=self.publisher,
            is_active=lambda: self.lease.is_held and not self.stop_event.is_set(),
        )
        self.closer = CandleCloser(subscriptions=self.subscriptions, aggregator=aggregator, reader=self.reader)
        self.backfill = GapBackfill(source=source, subscriptions=self.subscriptions, aggregator=aggregator)

    def run(self) -> None:
        """Run until `stop_event` is set."""
        loops = [
            Loop(self.lease.renew, interval_seconds=2, max_retry_delay_seconds=2),
            Loop(self.subscriptions.load_instruments, interval_seconds=60, max_retry_delay_seconds=10),
            Loop(self.reader.read_stream, interval_seconds=0.25, max_retry_delay_seconds=15),
            Loop(self.publisher.publish_pending_quotes, interval_seconds=0.1, max_retry_delay_seconds=1),
            Loop(self.closer.close_candles, interval_seconds=0.1, max_retry_delay_seconds=2),
            Loop(self.backfill.fill_gaps, interval_seconds=0.5, max_retry_delay_seconds=15),
        ]
        threads = [threading.Thread(target=run_loop, args=(loop, self.stop_event)) for loop in loops]
        for thread in threads:
            thread.start()
        for thread in threads:
            thread.join()
        self.lease.release()
