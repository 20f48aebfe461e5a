import logging
from functools import cache
from typing import cast

from django.conf import settings
from redis import Redis, RedisError

logger = logging.getLogger(__name__)

# An order makes several calls, which must all time out within the app's 15 s.
TIMEOUT_SECONDS = 3


@cache
def get_redis_client() -> Redis:
    return Redis.from_url(settings.REDIS_URL, socket_connect_timeout=TIMEOUT_SECONDS, socket_timeout=TIMEOUT_SECONDS)


def get_channel_name(topic: str) -> str:
    """Return the pub/sub channel of `topic`. Channels span a Redis server, so the name includes the database."""
    return f"{topic}:{get_redis_client().get_connection_kwargs().get('db', 0)}"


def read_hash_fields(key: str, fields: list[str]) -> dict[str, bytes]:
    """Return the `fields` that the Redis hash has, or none if Redis is unreachable."""
    try:
        values = cast(list[bytes | None], get_redis_client().hmget(key, fields))
    except RedisError as error:
        logger.warning("Could not read key %s from Redis: %r", key, error)
        return {}
    return {field: value for field, value in zip(fields, values, strict=True) if value is not None}
