from datetime import date
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction

from apps.accounts.models import User
from apps.backtests.errors import BacktestNotFailedError, TooManyBacktestsError
from apps.backtests.models import UNFINISHED_STATUSES, Backtest, BacktestStatus
from apps.backtests.ranges import validate_range
from apps.backtests.selectors import get_backtest
from apps.backtests.tasks import process_pending_rows
from apps.backtests.work_queue import enqueue_rows
from apps.brokers.selectors import get_charges_broker
from apps.plans.models import Quota
from apps.plans.services import consume_quota
from apps.strategies.models import Strategy
from apps.strategies.selectors import get_strategy
from apps.strategies.snapshots import create_snapshot, parse_snapshot


@transaction.atomic
def start_backtest(*, user: User, strategy_id: UUID, start_date: date, end_date: date, slippage_pct: float) -> Backtest:
    strategy = get_strategy(user, strategy_id, lock=True)
    return create_backtest(
        user=user,
        strategy=strategy,
        snapshot=create_snapshot(strategy),
        start_date=start_date,
        end_date=end_date,
        slippage_pct=slippage_pct,
    )


@transaction.atomic
def retry_backtest(user: User, backtest_id: UUID) -> Backtest:
    """Start a new backtest with the strategy copy and the settings of a failed one."""
    failed_backtest = get_backtest(user, backtest_id)
    if failed_backtest.status != BacktestStatus.FAILED:
        raise BacktestNotFailedError
    return create_backtest(
        user=user,
        strategy=get_strategy(user, failed_backtest.strategy_id, lock=True),
        snapshot=failed_backtest.snapshot,
        start_date=failed_backtest.start_date,
        end_date=failed_backtest.end_date,
        slippage_pct=failed_backtest.slippage_pct,
    )


def create_backtest(
    *, user: User, strategy: Strategy, snapshot: dict[str, Any], start_date: date, end_date: date, slippage_pct: float
) -> Backtest:
    parsed_snapshot = parse_snapshot(snapshot)
    validate_range(start_date, end_date, parsed_snapshot.rules.timeframe)
    # This locks the user's counter, so concurrent requests also count unfinished backtests one at a time.
    charged_date = consume_quota(user, Quota.BACKTESTS)
    if user.backtests.filter(status__in=UNFINISHED_STATUSES).count() >= settings.MAX_UNFINISHED_BACKTESTS_PER_USER:
        raise TooManyBacktestsError

    backtest = Backtest.objects.create(
        user=user,
        strategy=strategy,
        snapshot=snapshot,
        start_date=start_date,
        end_date=end_date,
        slippage_pct=slippage_pct,
        broker=get_charges_broker(user),
        charged_date=charged_date,
    )
    enqueue_rows(backtest, parsed_snapshot.symbols)

    def start_workers() -> None:
        for _ in range(min(len(parsed_snapshot.symbols), settings.BACKTEST_PARALLELISM)):
            process_pending_rows.delay()

    # A Redis error is only logged: `recover_backtests` starts the work when Redis is back.
    transaction.on_commit(start_workers, robust=True)
    return backtest
