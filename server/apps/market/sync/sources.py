"""The configured market data source, and the instruments that it supplies."""

import logging
from typing import NamedTuple

from django.conf import settings
from django.db.models import Count, Q
from django.utils import timezone
from django.utils.module_loading import import_string

from apps.common.rate_limits import get_rate_limiter
from apps.market.models import BrokerInstrument, Instrument
from apps.market.sync.errors import SyncError
from integrations.http import create_http_client
from integrations.market_data import MarketDataSource
from integrations.rate_limiter import RateLimiter
from integrations.upstox.market_data import UpstoxMarketData
from integrations.upstox.transport import UpstoxTransport

logger = logging.getLogger(__name__)


class SourceInstrument(NamedTuple):
    key: str
    instrument: Instrument


def create_source(*, max_wait_seconds: float) -> MarketDataSource:
    """Create a source whose calls wait up to `max_wait_seconds` for a rate limit, then raise `RateLimitedError`."""
    return import_string(settings.MARKET_DATA_SOURCE)(get_rate_limiter(max_wait_seconds))


def find_source(*, max_wait_seconds: float) -> MarketDataSource | None:
    """Return None on an installation without a source, which works on imported candles."""
    try:
        return create_source(max_wait_seconds=max_wait_seconds)
    except SyncError as error:
        logger.info("There is no market data source: %s", error)
        return None


def create_upstox_source(rate_limiter: RateLimiter) -> MarketDataSource:
    if not settings.UPSTOX_MARKET_DATA_TOKEN:
        raise SyncError("UPSTOX_MARKET_DATA_TOKEN is not set")
    transport = UpstoxTransport(
        http_client=create_http_client(),
        rate_limiter=rate_limiter,
        account_id="market-data",
        access_token=settings.UPSTOX_MARKET_DATA_TOKEN,
    )
    return UpstoxMarketData(
        transport, api_url=settings.UPSTOX_MARKET_DATA_URL, instruments_url=settings.UPSTOX_INSTRUMENTS_URL
    )


def list_source_instruments(source: MarketDataSource) -> list[SourceInstrument]:
    """Return the instruments that trade today: futures first, then equities by the number of their indices."""
    rows = (
        BrokerInstrument.objects.filter(broker=source.broker, instrument__is_active=True)
        .filter(Q(instrument__expiry=None) | Q(instrument__expiry__gte=timezone.localdate()))
        .select_related("instrument")
        .annotate(index_count=Count("instrument__indices"))
        .order_by("instrument__expiry", "-index_count", "instrument__symbol")
    )
    return [SourceInstrument(row.token, row.instrument) for row in rows]
