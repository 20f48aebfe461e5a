"""Elects the one feed process that streams. Other copies stand by, and one takes over when the lease expires."""

import logging
import time
from contextlib import suppress

from redis import RedisError

from apps.common.redis import get_redis_client

logger = logging.getLogger(__name__)

LEASE_KEY = "market:feed-lease"
LEASE_SECONDS = 10


class FeedLease:
    def __init__(self) -> None:
        self._lock = get_redis_client().lock(LEASE_KEY, timeout=LEASE_SECONDS, blocking=False, thread_local=False)
        self._expiry_time = 0.0

    @property
    def is_held(self) -> bool:
        """False once the lease may have expired, also if Redis is unreachable or this process was paused."""
        return time.monotonic() < self._expiry_time

    def renew(self) -> None:
        """Extend the lease, or take it if no process holds it."""
        was_held = self.is_held
        expiry_time = time.monotonic() + LEASE_SECONDS
        is_held = self._lock.reacquire() if self._lock.owned() else self._lock.acquire()
        self._expiry_time = expiry_time if is_held else 0
        if self.is_held != was_held:
            logger.info("This feed process is now %s", "streaming" if is_held else "standing by")

    def release(self) -> None:
        self._expiry_time = 0
        # A lease that cannot be released expires.
        with suppress(RedisError):
            self._lock.release()
