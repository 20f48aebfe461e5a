from unittest.mock import Mock

import pytest
from django.core.files.storage import default_storage
from django.db import OperationalError

from apps.backtests.completion import fail_backtest
from apps.backtests.execution import MAX_ATTEMPT_COUNT, process_row
from apps.backtests.models import FailureReason
from apps.backtests.storage import get_file_name
from apps.backtests.tasks import process_pending_rows, recover_backtests
from apps.backtests.tests.builders import create_priced_instrument, get_used_quota, queue_backtest, run_backtest
from apps.backtests.work_queue import LEASE_DURATION, claim_next_row
from apps.common.tests.concurrency import run_concurrently


@pytest.fixture(autouse=True)
def store_prices(db):
    create_priced_instrument("RELIANCE")
    create_priced_instrument("INFY")


def get_status(user):
    return user.backtests.get().status


def test_users_alternate_whatever_the_length_of_their_queues(user, other_user):
    for _ in range(10):
        queue_backtest(user, instruments=["RELIANCE", "INFY"])
    queue_backtest(other_user, instruments=["RELIANCE", "INFY"])

    for _ in range(5):
        process_row(claim_next_row())

    assert get_status(other_user) == "done"


def test_two_workers_claim_different_rows_of_one_backtest(user):
    queue_backtest(user, instruments=["RELIANCE", "INFY"])

    assert [claim_next_row().symbol, claim_next_row().symbol, claim_next_row()] == ["RELIANCE", "INFY", None]


def test_concurrent_workers_finish_a_backtest_with_every_row(transactional_db, user, monkeypatch):
    monkeypatch.setattr(process_pending_rows, "delay", Mock())
    queue_backtest(user, instruments=["RELIANCE", "INFY"])

    run_concurrently(lambda: process_row(claim_next_row()), 2)

    assert user.backtests.get().summary["trade_count"] == 2


def test_progress_is_sent_for_each_instrument(user, monkeypatch):
    send_user_message = Mock()
    monkeypatch.setattr("apps.backtests.completion.send_user_message", send_user_message)
    queue_backtest(user, instruments=["RELIANCE", "INFY"])

    process_pending_rows()

    messages = [call.args[1].data for call in send_user_message.call_args_list]
    assert [(item["symbol"], item["status"]) for item in messages] == [("RELIANCE", "running"), ("INFY", "done")]


def test_storage_error_fails_the_backtest_and_refunds_it(user, monkeypatch):
    monkeypatch.setattr(default_storage, "save", Mock(side_effect=OSError("disk full")))

    backtest = run_backtest(user, instruments=["RELIANCE", "INFY"])

    assert (backtest.status, get_used_quota(user)) == ("failed", 0)


def test_row_is_resumed_after_a_lost_database_connection(user, monkeypatch, time_machine):
    queue_backtest(user)
    with monkeypatch.context() as patch:
        patch.setattr("apps.backtests.execution.load_candle_range", Mock(side_effect=OperationalError))
        with pytest.raises(OperationalError):
            process_pending_rows()
    time_machine.shift(LEASE_DURATION)

    recover_backtests()

    assert get_status(user) == "done"


def test_failure_is_refunded_once(user):
    queue_backtest(user)
    backtest = queue_backtest(user)

    fail_backtest(backtest.id, FailureReason.ERROR)
    fail_backtest(backtest.id, FailureReason.TIMEOUT)

    assert get_used_quota(user) == 1


def test_backtest_whose_task_message_was_lost_is_resumed(user, monkeypatch, django_capture_on_commit_callbacks):
    with monkeypatch.context() as patch, django_capture_on_commit_callbacks(execute=True):
        patch.setattr(process_pending_rows, "delay", Mock(side_effect=ConnectionError))
        queue_backtest(user)

    recover_backtests()

    assert get_status(user) == "done"


def test_row_of_a_dead_worker_is_resumed_after_its_lease(user, time_machine):
    queue_backtest(user)
    claim_next_row()
    time_machine.shift(LEASE_DURATION)

    recover_backtests()

    assert get_status(user) == "done"


def test_row_that_keeps_killing_its_worker_fails_the_backtest(user, time_machine):
    queue_backtest(user)
    for _ in range(MAX_ATTEMPT_COUNT):
        claim_next_row()
        time_machine.shift(LEASE_DURATION)

    recover_backtests()

    assert get_status(user) == "failed"


def test_late_result_of_an_expired_lease_changes_nothing(user, time_machine):
    queue_backtest(user)
    row = claim_next_row()
    time_machine.shift(LEASE_DURATION)
    recover_backtests()
    expected = user.backtests.values().get()

    process_row(row)

    assert user.backtests.values().get() == expected
    assert default_storage.exists(get_file_name(row.id))


def test_backtest_that_no_worker_takes_times_out(user, time_machine, settings):
    queue_backtest(user)
    time_machine.shift(settings.BACKTEST_TIMEOUT)

    recover_backtests()

    assert (user.backtests.get().failure_reason, get_used_quota(user)) == ("timeout", 0)


def test_strategy_deleted_during_a_run_leaves_no_file(user):
    queue_backtest(user)
    row = claim_next_row()
    user.strategies.all().delete()

    process_row(row)

    assert not default_storage.exists(get_file_name(row.id))
