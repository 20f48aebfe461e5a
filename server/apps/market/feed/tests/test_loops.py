from unittest.mock import Mock

import pytest
from redis import ConnectionError as RedisConnectionError

from apps.common.redis import get_redis_client
from apps.market.feed.lease import FeedLease
from apps.market.feed.loops import Loop, run_loop


def record_delays(step_results):
    stop_event = Mock(**{"is_set.side_effect": [False] * len(step_results) + [True]})
    step = Mock(__name__="step", side_effect=step_results)
    run_loop(Loop(step, interval_seconds=60, max_retry_delay_seconds=3), stop_event)
    return [call.args[0] for call in stop_event.wait.call_args_list]


def create_renewed_lease():
    lease = FeedLease()
    lease.renew()
    return lease


def test_retry_delay_doubles_up_to_its_limit():
    assert record_delays([RedisConnectionError()] * 5) == pytest.approx([0.5, 1, 2, 3, 3], rel=0.2)


def test_success_resets_the_retry_delay():
    assert record_delays([ValueError(), ValueError(), None, ValueError()]) == pytest.approx([0.5, 1, 60, 0.5], rel=0.2)


def test_only_one_process_holds_the_lease():
    assert [create_renewed_lease().is_held for _ in range(2)] == [True, False]


def test_standby_takes_over_a_released_lease():
    leader, standby = create_renewed_lease(), create_renewed_lease()

    leader.release()
    standby.renew()

    assert standby.is_held


def test_leader_steps_down_when_another_process_took_the_lease_after_a_redis_restart():
    leader = create_renewed_lease()
    get_redis_client().flushdb()
    create_renewed_lease()

    leader.renew()

    assert not leader.is_held
