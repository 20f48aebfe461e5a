from datetime import timedelta

import pytest
from django.contrib.sessions.models import Session
from django.core.files.storage import default_storage
from django.utils import timezone

from apps.backtests.models import Backtest, BacktestStatus
from apps.backtests.services import start_backtest
from apps.backtests.storage import get_file_name
from apps.backtests.tasks import process_pending_rows
from apps.backtests.tests.builders import RULES, build_request, create_priced_instrument
from apps.operations.tasks import delete_old_data
from apps.orders.models import Order
from apps.orders.tests.builders import create_paper_position
from apps.strategies.tests.builders import create_strategy


@pytest.fixture
def instrument(db):
    return create_priced_instrument()


@pytest.fixture
def strategy(user, instrument):
    return create_strategy(user, **RULES)


def create_backtest(strategy, *, age_days, status=BacktestStatus.DONE):
    backtest = start_backtest(user=strategy.user, **build_request(strategy))
    process_pending_rows()
    Backtest.objects.filter(id=backtest.id).update(status=status, created_at=timezone.now() - timedelta(days=age_days))
    return backtest


def test_only_backtests_past_the_retention_period_are_deleted(strategy):
    _, *recent_backtests = [create_backtest(strategy, age_days=age_days) for age_days in (91, 89, 1)]

    delete_old_data()

    assert set(Backtest.objects.all()) == set(recent_backtests)


def test_files_of_a_deleted_backtest_are_deleted(strategy, django_capture_on_commit_callbacks):
    file_names = [get_file_name(create_backtest(strategy, age_days=age_days).rows.get().id) for age_days in (200, 1)]

    with django_capture_on_commit_callbacks(execute=True):
        delete_old_data()

    assert [default_storage.exists(file_name) for file_name in file_names] == [False, True]


def test_last_backtest_of_each_strategy_is_kept(strategy, user):
    backtests = {create_backtest(strategy, age_days=400), create_backtest(create_strategy(user, **RULES), age_days=1)}

    delete_old_data()

    assert set(Backtest.objects.all()) == backtests


def test_later_failures_do_not_displace_the_last_result(strategy):
    last_result = create_backtest(strategy, age_days=400)
    create_backtest(strategy, age_days=300, status=BacktestStatus.FAILED)
    last_failure = create_backtest(strategy, age_days=200, status=BacktestStatus.FAILED)

    delete_old_data()

    assert set(Backtest.objects.all()) == {last_result, last_failure}


def test_orders_are_kept(user, instrument, time_machine):
    create_paper_position(user, instrument)
    time_machine.move_to(timezone.now() + timedelta(days=4000))

    delete_old_data()

    assert Order.objects.count() == 1


def test_expired_admin_sessions_are_deleted(client, user, time_machine):
    client.force_login(user)
    time_machine.move_to(timezone.now() + timedelta(days=1))

    delete_old_data()

    assert not Session.objects.exists()
