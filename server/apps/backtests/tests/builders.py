from datetime import date

from apps.backtests.services import start_backtest
from apps.backtests.tasks import process_pending_rows
from apps.market.candles.writing import store_candles
from apps.market.tests.builders import build_minute_candles, create_instrument
from apps.plans.models import Quota
from apps.plans.services import get_used_count
from apps.strategies.tests.builders import build_condition, build_group, create_strategy
from engine.timeframes import Timeframe

DAY = date(2024, 1, 2)
RULES = {"timeframe": "1m", "entry": build_group(build_condition(right=99.5))}
# Each buys 10 at 100. The first reaches the 2% target and the second the 1% stop.
WINNING_CLOSES = [99, 100, 103]
LOSING_CLOSES = [99, 100, 98]


def store_closes(instrument, closes, day=DAY):
    store_candles(instrument, Timeframe.MINUTE_1, build_minute_candles(day, closes))


def create_priced_instrument(symbol="RELIANCE", closes=WINNING_CLOSES):
    instrument = create_instrument(symbol)
    store_closes(instrument, closes)
    return instrument


def build_request(strategy, **overrides):
    return {"strategy_id": strategy.id, "start_date": DAY, "end_date": DAY, "slippage_pct": 0, **overrides}


def queue_backtest(user, end_date=DAY, **strategy_fields):
    strategy = create_strategy(user, **RULES | strategy_fields)
    return start_backtest(user=user, **build_request(strategy, end_date=end_date))


def run_backtest(user, **fields):
    backtest = queue_backtest(user, **fields)
    process_pending_rows()
    backtest.refresh_from_db()
    return backtest


def get_used_quota(user):
    return get_used_count(user, Quota.BACKTESTS)
