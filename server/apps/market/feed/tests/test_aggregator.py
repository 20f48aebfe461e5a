from datetime import date, time

import pytest

from apps.market.feed.aggregator import CandleAggregator, Gap
from engine.calendar import TradingCalendar
from engine.candles import Candle
from engine.ist import SECONDS_PER_DAY, to_timestamp
from engine.markets import Exchange
from integrations.market_data import Tick

KEY = "NSE_EQ|A"
OPEN = to_timestamp(date(2027, 1, 13), time(9, 15))
MINUTE = OPEN + 600


def add_tick(aggregator, timestamp, price, cumulative_volume, now=None):
    tick = Tick(KEY, price, timestamp, cumulative_volume, None)
    aggregator.add_tick(tick, TradingCalendar(Exchange.NSE), now or timestamp)


def close_candle(aggregator, minute):
    return aggregator.close_minute(minute + 60).candle_by_key.get(KEY)


@pytest.fixture
def aggregator():
    """An aggregator that joined the stream just before `MINUTE`, when 1,000 shares had traded."""
    aggregator = CandleAggregator(MINUTE - 10)
    add_tick(aggregator, MINUTE - 10, 100, 1_000)
    return aggregator


def test_candle_has_the_ticks_prices_and_the_rise_in_cumulative_volume(aggregator):
    for second, price, cumulative_volume in [(0, 101, 1_010), (20, 104, 1_050), (40, 99, 1_060), (59, 102, 1_075)]:
        add_tick(aggregator, MINUTE + second, price, cumulative_volume)

    assert close_candle(aggregator, MINUTE) == Candle(MINUTE, 101, 104, 99, 102, 75)


def test_repeated_last_trade_makes_no_candle(aggregator):
    add_tick(aggregator, MINUTE - 10, 100, 1_000, now=MINUTE + 5)

    assert close_candle(aggregator, MINUTE) is None


def test_partly_seen_minute_is_a_gap_and_no_candle(aggregator):
    add_tick(aggregator, MINUTE - 5, 101, 1_010)

    assert close_candle(aggregator, MINUTE - 60) is None
    assert aggregator.list_ended_gaps(MINUTE) == [Gap(KEY, MINUTE)]


def test_volume_of_a_partly_seen_minute_is_not_counted_again(aggregator):
    add_tick(aggregator, MINUTE - 5, 101, 1_010)
    add_tick(aggregator, MINUTE, 101, 1_015)

    assert close_candle(aggregator, MINUTE).volume == 5


def test_late_trade_adds_only_its_volume_to_the_next_candle(aggregator):
    close_candle(aggregator, MINUTE)
    add_tick(aggregator, MINUTE + 59, 150, 1_010)
    add_tick(aggregator, MINUTE + 61, 101, 1_015)

    assert close_candle(aggregator, MINUTE + 60) == Candle(MINUTE + 60, 101, 101, 101, 101, 15)


def test_out_of_order_tick_does_not_change_the_close(aggregator):
    add_tick(aggregator, MINUTE + 30, 102, 1_020)
    add_tick(aggregator, MINUTE + 29, 101, 1_010)

    assert close_candle(aggregator, MINUTE).close == 102


def test_first_candle_has_the_pre_open_volume_and_none_of_yesterdays():
    aggregator = CandleAggregator(OPEN - 3_600)
    add_tick(aggregator, MINUTE - SECONDS_PER_DAY, 90, 500_000, now=OPEN - 3_600)
    add_tick(aggregator, OPEN - 420, 95, 300)
    add_tick(aggregator, OPEN, 96, 350)

    assert close_candle(aggregator, OPEN - 420) is None
    assert close_candle(aggregator, OPEN) == Candle(OPEN, 96, 96, 96, 96, 350)


def test_instrument_is_complete_only_after_its_gap_is_resolved(aggregator):
    assert aggregator.close_minute(MINUTE).complete_keys == set()

    aggregator.resolve_gap(Gap(KEY, MINUTE))

    assert aggregator.close_minute(MINUTE + 60).complete_keys == {KEY}


def test_backfill_of_an_older_gap_does_not_resolve_a_newer_one(aggregator):
    aggregator.reset()
    add_tick(aggregator, MINUTE + 90, 100, 2_000)

    assert not aggregator.resolve_gap(Gap(KEY, MINUTE))
