import pytest
import redis
from django.db import OperationalError, connection


@pytest.fixture
def redis_outage(monkeypatch):
    def refuse_connection(*args, **kwargs):
        raise redis.ConnectionError("Connection refused")

    monkeypatch.setattr(redis.ConnectionPool, "get_connection", refuse_connection)


@pytest.fixture
def database_outage(db):
    def refuse_query(*args):
        raise OperationalError("Connection refused")

    with connection.execute_wrapper(refuse_query):
        yield
