from datetime import datetime

import pytest

from apps.market.tests.builders import create_instrument
from engine.ist import IST


@pytest.fixture(autouse=True)
def today(time_machine):
    now = datetime(2024, 6, 13, 9, 27, 30, tzinfo=IST)
    time_machine.move_to(now, tick=False)
    return now.date()


@pytest.fixture
def instrument(db):
    return create_instrument("M&M")
