import time

import pytest
from limits.errors import StorageError
from limits.storage import MemoryStorage

from integrations.errors import RateLimitedError
from integrations.rate_limiter import RateLimiter

START_TIMESTAMP = 1_800_000_000


@pytest.fixture
def limiter(time_machine, monkeypatch):
    time_machine.move_to(START_TIMESTAMP, tick=False)
    monkeypatch.setattr(time, "sleep", time_machine.shift)
    return RateLimiter(MemoryStorage(), max_wait_seconds=2)


def test_call_beyond_a_short_window_waits_for_it(limiter):
    for _ in range(3):
        limiter.acquire("account", "2/second")

    assert time.time() - START_TIMESTAMP == pytest.approx(1, abs=0.05)


def test_call_beyond_a_long_window_is_refused_without_waiting(limiter):
    limiter.acquire("account", "10/second; 1/minute")

    with pytest.raises(RateLimitedError):
        limiter.acquire("account", "10/second; 1/minute")

    assert time.time() == START_TIMESTAMP


def test_keys_are_counted_separately(limiter):
    limiter.acquire("first", "1/second")
    limiter.acquire("second", "1/second")

    assert time.time() == START_TIMESTAMP


def test_storage_outage_allows_the_call(limiter, monkeypatch, caplog):
    def raise_storage_error(*_args, **_kwargs):
        raise StorageError(ConnectionError())

    monkeypatch.setattr(MemoryStorage, "acquire_entry", raise_storage_error)

    limiter.acquire("account", "1/second")

    assert "storage is unavailable" in caplog.text
