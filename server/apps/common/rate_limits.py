from functools import cache

from django.conf import settings
from limits.storage import RedisStorage

from apps.common.redis import get_redis_client
from integrations.rate_limiter import RateLimiter


@cache
def get_rate_limiter(max_wait_seconds: float) -> RateLimiter:
    """Return the limiter for outgoing broker and market-data calls, whose counts all processes share."""
    storage = RedisStorage(settings.REDIS_URL, connection_pool=get_redis_client().connection_pool, wrap_exceptions=True)
    return RateLimiter(storage, max_wait_seconds)
