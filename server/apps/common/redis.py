from functools import cache

from django.conf import settings
from redis import Redis

# An order makes several calls, which must all time out within the app's 15 s.
TIMEOUT_SECONDS = 3


@cache
def get_redis_client() -> Redis:
    return Redis.from_url(settings.REDIS_URL, socket_connect_timeout=TIMEOUT_SECONDS, socket_timeout=TIMEOUT_SECONDS)


def get_channel_name(topic: str) -> str:
    """Return the pub/sub channel of `topic`. Channels span a Redis server, so the name includes the database."""
    return f"{topic}:{get_redis_client().get_connection_kwargs().get('db', 0)}"
