from datetime import date, time, timedelta
from decimal import Decimal

import numpy as np
import pytest

from dev.sandbox.market.history import simulate_daily_history
from dev.sandbox.market.instruments import FUTURES_ROOTS, index_by_symbol, list_contracts, list_equities
from dev.sandbox.market.prices import simulate_daily_candles, simulate_minute_candles, simulate_trades
from dev.sandbox.market.simulation import SimulatedMarket
from engine.calendar import TradingCalendar
from engine.ist import SECONDS_PER_DAY, to_timestamp
from engine.markets import Exchange

FRIDAY = date(2027, 1, 8)
NOON = to_timestamp(FRIDAY, time(12))
RELIANCE = index_by_symbol(FRIDAY)["RELIANCE"]


@pytest.fixture(params=["RELIANCE", "IDEA", "USDINR27JANFUT", "CRUDEOIL27JANFUT"])
def instrument(request):
    return index_by_symbol(FRIDAY)[request.param]


def test_market_has_over_100_equities():
    assert len(list_equities()) >= 100


def test_nifty_50_has_50_members():
    assert sum("Nifty 50" in equity.index_names for equity in list_equities()) == 50


@pytest.mark.parametrize("day", [date(2024, 2, 29), date(2027, 1, 19), date(2027, 1, 20), date(2035, 12, 31)])
def test_every_root_has_two_contracts_on_any_day(day):
    assert [contract.root for contract in list_contracts(day, day)] == [
        root.root for root in FUTURES_ROOTS for _ in range(2)
    ]


def test_prices_do_not_depend_on_earlier_calls(instrument):
    cached = simulate_minute_candles(instrument, FRIDAY)

    assert simulate_minute_candles.__wrapped__(instrument, FRIDAY).to_rows() == cached.to_rows()


def test_trades_add_up_to_their_minute(instrument):
    candle = simulate_minute_candles(instrument, FRIDAY).to_rows()[12 * 60]
    prices, volumes, _ = simulate_trades(instrument, NOON)
    volume = volumes[-1] - simulate_trades(instrument, NOON - 60).cumulative_volumes[-1]

    assert (NOON, prices[0], max(prices), min(prices), prices[-1], volume) == candle


def test_trades_are_on_ticks(instrument):
    assert all(Decimal(str(price)) % instrument.tick_size == 0 for price in simulate_trades(instrument, NOON).prices)


def test_each_day_starts_where_the_previous_one_ended(instrument):
    days = [simulate_minute_candles(instrument, FRIDAY + timedelta(days=offset)) for offset in range(5)]

    assert [day.open[0] for day in days[1:]] == [day.close[-1] for day in days[:-1]]


def test_daily_candle_has_the_open_and_close_of_its_minutes(instrument):
    [detailed] = simulate_daily_history(instrument, TradingCalendar(instrument.exchange), FRIDAY, FRIDAY).to_rows()
    [direct] = simulate_daily_candles(instrument, [FRIDAY]).to_rows()

    assert (direct.timestamp, direct.open, direct.close) == (detailed.timestamp, detailed.open, detailed.close)


def test_daily_returns_have_a_realistic_volatility():
    candles = simulate_daily_history(RELIANCE, TradingCalendar(Exchange.NSE), date(2022, 1, 1), FRIDAY)

    assert 0.01 < np.diff(np.log(candles.close)).std() < 0.02


def test_scripted_prices_last_a_second_each_and_the_last_one_holds():
    market = SimulatedMarket(lambda: NOON)

    market.script_prices("RELIANCE", 100, 98)

    assert [market.get_trade(RELIANCE, NOON + offset).price for offset in (0, 1, 500)] == [100, 98, 98]


def test_market_stays_open_when_it_runs_through_a_weekend(time_machine):
    time_machine.move_to(NOON, tick=False)
    market = SimulatedMarket()

    time_machine.shift(1.6 * SECONDS_PER_DAY)

    assert market.get_calendar(Exchange.NSE).is_open(market.clock())
