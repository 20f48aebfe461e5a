import pytest

from apps.market.tests.builders import create_instrument


@pytest.fixture
def reliance(db):
    return create_instrument("RELIANCE")
