from typing import Any

from apps.market.sync.instruments import sync_instruments
from apps.market.sync.management.base import SourceCommand
from integrations.market_data import MarketDataSource


class Command(SourceCommand):
    help = "Creates and updates equities and futures from the market data source's instrument master."

    def handle_source(self, source: MarketDataSource, options: dict[str, Any]) -> None:
        counts = sync_instruments(source)
        self.stdout.write(f"{counts.listed_count} instruments listed, {counts.delisted_count} expired or delisted")
