import pytest


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to("2024-06-03T06:30:00+00:00")
