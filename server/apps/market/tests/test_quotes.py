from datetime import date, datetime, time
from unittest.mock import patch

import pytest
from redis import Redis, RedisError

from apps.market.candles.writing import store_candles
from apps.market.quotes import Quote, QuoteState, get_quote, record_feed_heartbeat
from apps.market.tests.builders import (
    build_daily_candles,
    build_minute_candles,
    create_dynamic_contract,
    create_future,
    create_instrument,
    set_quote,
)
from engine.ist import IST, to_timestamp
from engine.timeframes import Timeframe

TODAY, YESTERDAY = date(2024, 6, 13), date(2024, 6, 12)


@pytest.fixture(autouse=True)
def move_to(time_machine):
    def move_clock(time_of_day, day=TODAY):
        time_machine.move_to(datetime.combine(day, time_of_day, IST), tick=False)

    move_clock(time(10, 2))
    return move_clock


@pytest.fixture
def instrument(db):
    return create_instrument("M&M")


def test_a_published_price_is_live_during_the_session(instrument):
    set_quote(instrument, 101, previous_close=100)

    assert get_quote(instrument) == Quote("M&M", 101, 100, to_timestamp(TODAY, time(10, 2)), QuoteState.LIVE)


@pytest.mark.parametrize(
    ("now", "expected_state"), [(time(10, 3), QuoteState.STALE), (time(15, 30), QuoteState.CLOSED)]
)
def test_a_silent_feed_keeps_the_last_price_with_its_time(instrument, move_to, now, expected_state):
    set_quote(instrument, 101)

    move_to(now)

    assert get_quote(instrument) == Quote("M&M", 101, None, to_timestamp(TODAY, time(10, 2)), expected_state)


def test_a_rarely_traded_instrument_is_live_while_the_feed_is(instrument, move_to):
    set_quote(instrument, 101)

    move_to(time(10, 30))
    record_feed_heartbeat()

    assert get_quote(instrument).state is QuoteState.LIVE


def test_yesterdays_price_is_stale_even_with_a_live_feed(instrument, move_to):
    move_to(time(15), YESTERDAY)
    set_quote(instrument, 101)

    move_to(time(10))
    record_feed_heartbeat()

    assert get_quote(instrument).state is QuoteState.STALE


def test_without_redis_the_last_candle_is_quoted(instrument):
    store_candles(instrument, Timeframe.DAY_1, build_daily_candles(YESTERDAY, [98, 99]))
    store_candles(instrument, Timeframe.MINUTE_1, build_minute_candles(TODAY, [100, 101]))

    with patch.object(Redis, "hmget", side_effect=RedisError):
        quote = get_quote(instrument)

    assert quote == Quote("M&M", 101, 99, to_timestamp(TODAY, time(9, 17)), QuoteState.STALE)


def test_the_official_close_is_preferred_to_the_last_minute(instrument, move_to):
    store_candles(instrument, Timeframe.DAY_1, build_daily_candles(YESTERDAY, [98, 99]))
    store_candles(instrument, Timeframe.MINUTE_1, build_minute_candles(YESTERDAY, [100], time(15, 29)))
    move_to(time(8))

    assert get_quote(instrument) == Quote("M&M", 99, 98, to_timestamp(YESTERDAY, time(15, 30)), QuoteState.CLOSED)


def test_a_dynamic_contract_has_the_price_of_its_current_contract(db):
    set_quote(create_future(), 6000)

    assert get_quote(create_dynamic_contract()).last_price == 6000


def test_an_instrument_without_prices_has_no_quote(instrument):
    assert get_quote(instrument) is None
