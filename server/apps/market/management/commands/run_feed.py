import signal
from typing import Any

from apps.market.feed.process import MarketFeed
from apps.market.sync.management.base import SourceCommand
from integrations.market_data import MarketDataSource


class Command(SourceCommand):
    help = "Streams ticks into last prices and 1m candles until it is stopped. A second copy stands by."
    # The checks import every view, and with them the backtest engine, which the feed does not use.
    requires_system_checks = []
    # The feed retries by itself, and must stop promptly.
    max_wait_seconds = 1

    def handle_source(self, source: MarketDataSource, options: dict[str, Any]) -> None:
        feed = MarketFeed(source)
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, lambda *_: feed.stop_event.set())
        feed.run()
