import logging
import time

from limits import RateLimitItem, parse_many
from limits.errors import StorageError
from limits.storage import Storage
from limits.strategies import MovingWindowRateLimiter

from integrations.errors import RateLimitedError

logger = logging.getLogger(__name__)

MIN_DELAY_SECONDS = 0.01


class RateLimiter:
    """Keeps calls within a service's published limits. With Redis storage, all processes share the count."""

    def __init__(self, storage: Storage, max_wait_seconds: float) -> None:
        self._strategy = MovingWindowRateLimiter(storage)
        self._max_wait_seconds = max_wait_seconds

    def acquire(self, key: str, limits: str) -> None:
        """Count one call for `key` against `limits`, such as "10/second; 2000/30 minutes".

        Blocks until every window has capacity. Raises `RateLimitedError` without waiting if that would take longer
        than `max_wait_seconds`.
        """
        deadline = time.monotonic() + self._max_wait_seconds
        try:
            for limit in parse_many(limits):
                self._acquire_window(key, limit, deadline)
        except StorageError:
            # The service enforces its limits too, and a Redis outage must not stop a trader from exiting a position.
            logger.warning("Rate limit storage is unavailable; the call is not counted")

    def _acquire_window(self, key: str, limit: RateLimitItem, deadline: float) -> None:
        while not self._strategy.hit(limit, key):
            reset_time = self._strategy.get_window_stats(limit, key).reset_time
            delay_seconds = max(reset_time - time.time(), MIN_DELAY_SECONDS)
            if time.monotonic() + delay_seconds > deadline:
                raise RateLimitedError(f"Rate limit of {limit} is exhausted")
            time.sleep(delay_seconds)
