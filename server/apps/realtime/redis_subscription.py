from collections.abc import Callable

from django.conf import settings
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

HEALTH_CHECK_SECONDS = 10


async def read_channel(
    channel_name: str, on_payload: Callable[[bytes], None], on_subscribed: Callable[[], None] = lambda: None
) -> None:
    """Read a Redis pub/sub channel until cancelled. A lost connection raises, because payloads may have been missed."""
    redis = Redis.from_url(settings.REDIS_URL, health_check_interval=HEALTH_CHECK_SECONDS, retry=Retry(NoBackoff(), 0))
    async with redis, redis.pubsub() as pubsub:
        await pubsub.subscribe(channel_name)
        while True:
            match await pubsub.get_message(timeout=HEALTH_CHECK_SECONDS):
                case {"type": "subscribe"}:
                    on_subscribed()
                case {"type": "message", "data": payload}:
                    on_payload(payload)
