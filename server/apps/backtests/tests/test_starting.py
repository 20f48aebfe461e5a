import pytest

from apps.accounts.models import Plan
from apps.backtests.completion import fail_backtest
from apps.backtests.models import Backtest, FailureReason
from apps.backtests.services import start_backtest
from apps.backtests.tests.builders import RULES, build_request, create_priced_instrument, get_used_quota, queue_backtest
from apps.common.tests.concurrency import run_concurrently
from apps.strategies.tests.builders import create_strategy


@pytest.fixture
def strategy(user):
    return create_strategy(user, **RULES)


def test_backtest_runs_after_the_request_commits(api_client, strategy, django_capture_on_commit_callbacks):
    create_priced_instrument()

    with django_capture_on_commit_callbacks(execute=True):
        response = api_client.post("/backtests", build_request(strategy))

    assert (response.status_code, response.data["status"]) == (201, "queued")
    assert Backtest.objects.get().status == "done"


def test_backtest_past_the_daily_quota_creates_no_record(api_client, user, strategy):
    user.usage_counters.create(date="2024-06-03", backtests=50)

    response = api_client.post("/backtests", build_request(strategy))

    assert response.data["code"] == "quota_exceeded"
    assert not Backtest.objects.exists()


def test_concurrent_requests_cannot_exceed_the_quota(transactional_db, user, strategy, monkeypatch):
    monkeypatch.setattr("apps.backtests.tasks.process_pending_rows.delay", lambda: None)
    user.usage_counters.create(date="2024-06-03", backtests=48)

    run_concurrently(lambda: start_backtest(user=user, **build_request(strategy)), 5)

    assert Backtest.objects.count() == 2


def test_expired_plan_is_refused(api_client, user, strategy):
    user.plan = Plan.EXPIRED

    assert api_client.post("/backtests", build_request(strategy)).data["code"] == "plan_expired"


def test_draft_is_refused(api_client, user):
    response = api_client.post("/backtests", build_request(create_strategy(user, is_draft=True)))

    assert response.data["code"] == "strategy_is_draft"


def test_another_users_strategy_is_not_found(api_client, other_user):
    assert api_client.post("/backtests", build_request(create_strategy(other_user))).status_code == 404


def test_unfinished_backtests_are_limited(api_client, user, strategy, settings):
    settings.MAX_UNFINISHED_BACKTESTS_PER_USER = 1
    queue_backtest(user)

    response = api_client.post("/backtests", build_request(strategy))

    assert (response.data["code"], get_used_quota(user)) == ("too_many_backtests", 1)


@pytest.mark.parametrize(("timeframe", "start_year"), [("1m", 2023), ("3m", 2019), ("1h", 2019), ("1D", 2004)])
def test_range_limit_depends_on_the_timeframe(api_client, user, timeframe, start_year):
    strategy = create_strategy(user, timeframe=timeframe, holding_mode="overnight")

    longest = api_client.post("/backtests", build_request(strategy, start_date=f"{start_year}-01-02"))
    too_long = api_client.post("/backtests", build_request(strategy, start_date=f"{start_year}-01-01"))

    assert (longest.status_code, too_long.status_code) == (201, 400)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("start_date", "2024-01-03"),
        ("start_date", "0001-01-01"),
        ("end_date", "2024-06-04"),
        ("slippage_pct", -0.1),
        ("slippage_pct", "NaN"),
    ],
)
def test_invalid_field_is_named_and_uses_no_quota(api_client, user, strategy, field_name, value):
    response = api_client.post("/backtests", build_request(strategy, **{field_name: value}))

    assert (list(response.data["field_errors"]), get_used_quota(user)) == ([field_name], 0)


def test_retry_uses_the_strategy_copy_of_the_failed_backtest(api_client, user):
    backtest = queue_backtest(user)
    fail_backtest(backtest.id, FailureReason.ERROR)
    user.strategies.update(quantity=99)

    response = api_client.post(f"/backtests/{backtest.id}/retry")

    assert (response.data["status"], response.data["snapshot"]["quantity"]) == ("queued", 10)


def test_only_a_failed_backtest_can_be_retried(api_client, user):
    assert api_client.post(f"/backtests/{queue_backtest(user).id}/retry").data["code"] == "backtest_not_failed"


def test_options_give_the_limits_and_the_stored_dates(api_client, user):
    create_priced_instrument()

    options = api_client.get(f"/strategies/{queue_backtest(user).strategy_id}/backtest-options").data

    assert {"max_range_years": 1, "remaining_count": 49, "last_candle_date": "2024-01-02"}.items() <= options.items()
