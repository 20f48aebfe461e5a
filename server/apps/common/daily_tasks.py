"""Tasks that must succeed once a day. Beat sends them every minute, so an outage only delays them."""

import logging
from collections.abc import Callable
from datetime import time, timedelta
from functools import wraps

from django.utils import timezone

from apps.common.redis import get_redis_client
from integrations.errors import TemporaryError

logger = logging.getLogger(__name__)

# Prevents concurrent runs. It is also the retry delay after an unexpected error or the loss of a worker.
LEASE_DURATION = timedelta(minutes=15)

TaskFunction = Callable[[], None]


def run_once_daily(due_time: time) -> Callable[[TaskFunction], TaskFunction]:
    """Skip the calls before `due_time` (IST), and those after the day's first success.

    The function must be idempotent, because it runs again if Redis loses its data.
    """

    def decorate_function(function: TaskFunction) -> TaskFunction:
        @wraps(function)
        def run_if_due() -> None:
            now, redis = timezone.localtime(), get_redis_client()
            key = f"daily-task:{function.__module__}.{function.__name__}:{now.date()}"
            if now.time() < due_time or not redis.set(key, "running", nx=True, ex=LEASE_DURATION):
                return
            try:
                function()
            except TemporaryError as error:
                logger.warning("%s failed and will be retried: %r", function.__name__, error)
                redis.delete(key)
            else:
                redis.set(key, "done", ex=timedelta(days=1))

        return run_if_due

    return decorate_function
