import pytest

from apps.scanners.tests.builders import move_clock


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    move_clock(time_machine, "10:07")
