from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from apps.accounts.models import User
from apps.backtests.models import Backtest, BacktestRow, RowStatus
from apps.backtests.ranges import get_max_range_years
from apps.brokers.selectors import get_charges_broker
from apps.market.candles.reading import get_stored_date_range
from apps.market.models import Instrument
from apps.plans.models import Quota
from apps.plans.services import get_daily_limit, get_used_count
from apps.strategies.selectors import get_strategy
from apps.strategies.snapshots import create_snapshot, parse_snapshot
from engine.backtest.trades import DEFAULT_SLIPPAGE_PCT


def list_backtests(user: User, strategy_id: UUID | None = None) -> QuerySet[Backtest]:
    backtests = user.backtests.defer("breakdown", "pnl_curve")
    return backtests.filter(strategy_id=strategy_id) if strategy_id else backtests


def get_backtest(user: User, backtest_id: UUID) -> Backtest:
    return get_object_or_404(user.backtests, id=backtest_id)


def get_tested_row(user: User, row_id: UUID) -> BacktestRow:
    rows = BacktestRow.objects.filter(backtest__user=user, status=RowStatus.DONE).select_related("backtest")
    return get_object_or_404(rows, id=row_id)


def get_backtest_options(user: User, strategy_id: UUID) -> dict[str, Any]:
    snapshot = parse_snapshot(create_snapshot(get_strategy(user, strategy_id)))
    timeframe = snapshot.rules.timeframe
    instruments = list(Instrument.objects.filter(symbol__in=snapshot.symbols))
    first_candle_date, last_candle_date = get_stored_date_range(instruments, timeframe) or (None, None)
    daily_limit = get_daily_limit(user, Quota.BACKTESTS)
    return {
        "strategy_name": snapshot.name,
        "timeframe": timeframe,
        "instrument_count": len(snapshot.symbols),
        "max_range_years": get_max_range_years(timeframe),
        "first_candle_date": first_candle_date,
        "last_candle_date": last_candle_date,
        "default_slippage_pct": DEFAULT_SLIPPAGE_PCT,
        "broker": get_charges_broker(user),
        "remaining_count": daily_limit and max(daily_limit - get_used_count(user, Quota.BACKTESTS), 0),
    }
