import socket

import pytest

from dev.stack.prerequisites import connect_to_postgres, connect_to_redis


@pytest.fixture
def closed_address():
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"127.0.0.1:{reserved_socket.getsockname()[1]}"


def test_unreachable_postgres_names_the_address_and_the_variable(closed_address):
    with pytest.raises(SystemExit, match=f"PostgreSQL at {closed_address}.*DATABASE_URL"):
        connect_to_postgres(f"postgres://trader:password@{closed_address}/niyam")


def test_unreachable_redis_names_the_address_and_the_variable(closed_address):
    with pytest.raises(SystemExit, match=f"Redis at {closed_address}.*REDIS_URL"):
        connect_to_redis(f"redis://{closed_address}/0")
