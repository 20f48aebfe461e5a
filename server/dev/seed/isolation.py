"""A database holds either simulated or real prices, never both. Whichever came first decides."""

from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError

from apps.market.models import BrokerInstrument, Instrument
from apps.market.sync.errors import SyncError
from apps.market.sync.sources import create_upstox_source
from dev.sandbox.market.environment import MARKET_DATA_TOKEN
from dev.sandbox.market.instruments import SIMULATED_ISIN_PREFIX
from integrations.market_data import MarketDataSource
from integrations.rate_limiter import RateLimiter

SIMULATED_DATABASE_MESSAGE = (
    "This database holds simulated prices. For real ones, set DATABASE_URL to a new database, set REDIS_URL to "
    "another Redis database, and start with SEED_MARKET_DATA=false."
)
REAL_DATABASE_MESSAGE = "This database holds real instruments, so the simulated market is off."


def has_simulated_instruments() -> bool:
    return BrokerInstrument.objects.filter(token__contains=SIMULATED_ISIN_PREFIX).exists()


def has_only_real_instruments() -> bool:
    return Instrument.objects.exists() and not has_simulated_instruments()


def create_isolated_source(rate_limiter: RateLimiter) -> MarketDataSource:
    """Create the production source, unless its prices are of another kind than the database's."""
    source = create_upstox_source(rate_limiter)
    is_sandbox = settings.UPSTOX_MARKET_DATA_TOKEN == MARKET_DATA_TOKEN
    if is_sandbox and has_only_real_instruments():
        raise SyncError(REAL_DATABASE_MESSAGE)
    if not is_sandbox and has_simulated_instruments():
        raise SyncError(SIMULATED_DATABASE_MESSAGE)
    return source


class RealDataCommand(BaseCommand):
    """Makes an import command refuse a database that holds simulated prices."""

    def execute(self, *args: Any, **options: Any) -> str | None:
        if has_simulated_instruments():
            raise CommandError(SIMULATED_DATABASE_MESSAGE)
        return super().execute(*args, **options)
