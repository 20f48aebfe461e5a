import logging
import random
import threading
import time
from collections.abc import Callable
from typing import NamedTuple

from django.db import OperationalError, connections
from redis import RedisError

from integrations.errors import TemporaryError

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY_SECONDS = 0.5
# A step that ran for this long before it failed, such as a healthy stream, starts a new series of retries.
HEALTHY_RUN_SECONDS = 60


class Loop(NamedTuple):
    step: Callable[[], None]
    interval_seconds: float
    max_retry_delay_seconds: float


def run_loop(loop: Loop, stop_event: threading.Event) -> None:
    """Repeat the step until `stop_event` is set. After any error, retry with exponential backoff and jitter."""
    retry_delay_seconds = 0.0
    while not stop_event.is_set():
        start_time = time.monotonic()
        has_succeeded = _run_step(loop.step)
        if has_succeeded or time.monotonic() - start_time > HEALTHY_RUN_SECONDS:
            retry_delay_seconds = 0
        if has_succeeded:
            stop_event.wait(loop.interval_seconds)
        else:
            retry_delay_seconds = min(
                2 * retry_delay_seconds or FIRST_RETRY_DELAY_SECONDS, loop.max_retry_delay_seconds
            )
            stop_event.wait(retry_delay_seconds * random.uniform(0.8, 1))


def _run_step(step: Callable[[], None]) -> bool:
    try:
        step()
    except (OperationalError, RedisError, TemporaryError) as error:
        logger.warning("%s failed and will be retried: %r", step.__name__, error)
    except Exception:
        logger.exception("%s failed and will be retried", step.__name__)
    else:
        return True
    finally:
        # Returns this thread's connection to the pool, which replaces a broken one.
        connections.close_all()
    return False
