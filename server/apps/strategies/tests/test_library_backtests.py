from datetime import date, timedelta

import pytest

from apps.strategies.library.installation import STARTER_SYMBOLS
from apps.strategies.serializers.rules import parse_rules
from apps.strategies.tests.builders import TEMPLATE_IDS
from dev.sandbox.market.history import DETAILED_SESSION_COUNT, simulate_daily_history, simulate_minute_history
from dev.sandbox.market.instruments import list_equities
from engine.backtest.instrument import backtest_instrument
from engine.backtest.signals import ContractHistory
from engine.backtest.tests.builders import build_market
from engine.resampling import resample_candles
from engine.timeframes import Timeframe

LAST_DAY = date(2026, 12, 31)
MARKET = build_market()


def simulate_history(equity):
    calendar = MARKET.calendar
    first_minute_day = calendar.add_trading_days(LAST_DAY, -DETAILED_SESSION_COUNT)
    minute_candles = simulate_minute_history(equity, calendar, first_minute_day, LAST_DAY)
    candles = {timeframe: resample_candles(minute_candles, timeframe, calendar) for timeframe in Timeframe}
    candles[Timeframe.DAY_1] = simulate_daily_history(equity, calendar, LAST_DAY - timedelta(days=5 * 365), LAST_DAY)
    return ContractHistory(candles)


@pytest.fixture(scope="module")
def histories():
    return [simulate_history(equity) for equity in list_equities() if equity.symbol in STARTER_SYMBOLS]


@pytest.mark.parametrize("template_id", TEMPLATE_IDS)
def test_template_makes_trades_on_seeded_prices(api_client, histories, template_id):
    rules = parse_rules(api_client.get(f"/library/{template_id}").json())

    trade_count = sum(len(backtest_instrument(rules, [history], MARKET).trades) for history in histories)

    assert trade_count >= 5
