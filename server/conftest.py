import pytest
from rest_framework.test import APIClient

from apps.accounts.tests.builders import create_user
from apps.common.redis import get_redis_client

pytest_plugins = ["dev.sandbox.brokers.tests.fixtures", "dev.sandbox.market.tests.fixtures"]

# A Wednesday, while every exchange is open.
START_TIME = "2027-01-13T10:00:00+05:30"


@pytest.fixture(autouse=True)
def start_clock(time_machine):
    """Make every test independent of the real date and time."""
    time_machine.move_to(START_TIME)


@pytest.fixture(autouse=True)
def isolate_storage(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    get_redis_client().flushdb()


@pytest.fixture
def user(db):
    return create_user()


@pytest.fixture
def other_user(db):
    return create_user()


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def api_client(user):
    client = APIClient()
    client.force_authenticate(user)
    return client
