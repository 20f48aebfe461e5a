import time
from collections.abc import Callable


def wait_until(
    condition: Callable[[], object],
    description: str,
    timeout_seconds: float = 120,
    *,
    poll_interval_seconds: float = 0.05,
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {timeout_seconds} s waiting until {description}")
        time.sleep(poll_interval_seconds)
