from datetime import datetime, time, timedelta
from unittest.mock import Mock

import pytest

from apps.common.daily_tasks import LEASE_DURATION, run_once_daily
from apps.common.redis import get_redis_client
from engine.ist import IST
from integrations.errors import TemporaryError


@pytest.fixture
def function():
    return Mock(__name__="sync_prices")


@pytest.fixture
def run_task(function, time_machine):
    time_machine.move_to(datetime(2027, 1, 13, 6, 15, tzinfo=IST), tick=False)
    return run_once_daily(time(6, 15))(function)


@pytest.mark.parametrize(("delay_minutes", "expected_call_count"), [(-1, 0), (0, 1), (600, 1)])
def test_task_runs_at_any_time_from_its_due_time(run_task, function, time_machine, delay_minutes, expected_call_count):
    time_machine.shift(timedelta(minutes=delay_minutes))

    run_task()

    assert function.call_count == expected_call_count


@pytest.mark.parametrize(("interval_hours", "expected_call_count"), [(12, 1), (24, 2)])
def test_task_runs_once_a_day(run_task, function, time_machine, interval_hours, expected_call_count):
    run_task()
    time_machine.shift(timedelta(hours=interval_hours))

    run_task()

    assert function.call_count == expected_call_count


def test_temporary_error_is_retried_by_the_next_call(run_task, function):
    function.side_effect = [TemporaryError("Connection refused"), None]

    for _ in range(3):
        run_task()

    assert function.call_count == 2


def test_call_during_a_run_is_skipped(run_task, function):
    function.side_effect = run_task

    run_task()

    assert function.call_count == 1


def test_unexpected_error_blocks_the_task_only_for_the_lease_duration(run_task, function):
    function.side_effect = ZeroDivisionError

    with pytest.raises(ZeroDivisionError):
        run_task()

    [key] = get_redis_client().keys()
    assert 0 < get_redis_client().ttl(key) <= LEASE_DURATION.total_seconds()
