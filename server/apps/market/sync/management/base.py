from typing import Any

from django.core.management.base import BaseCommand, CommandError

from apps.market.sync.errors import SyncError
from apps.market.sync.sources import create_source
from integrations.errors import IntegrationError
from integrations.market_data import MarketDataSource


class SourceCommand(BaseCommand):
    """A command that uses the market data source, and reports its failures without a traceback."""

    # Longer than every rate limit window, so the command waits instead of failing.
    max_wait_seconds = 3_600

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            self.handle_source(create_source(max_wait_seconds=self.max_wait_seconds), options)
        except SyncError as error:
            raise CommandError(error) from error
        except IntegrationError as error:
            raise CommandError(f"The market data source failed: {error}. Run the command again to resume.") from error

    def handle_source(self, source: MarketDataSource, options: dict[str, Any]) -> None:
        raise NotImplementedError
