from typing import Any

from apps.market.sync.calendar import sync_calendar
from apps.market.sync.management.base import SourceCommand
from integrations.market_data import MarketDataSource


class Command(SourceCommand):
    help = "Stores this year's holidays and special sessions from the market data source."

    def handle_source(self, source: MarketDataSource, options: dict[str, Any]) -> None:
        self.stdout.write(f"{sync_calendar(source)} calendar days changed")
