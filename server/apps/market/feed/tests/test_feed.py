"""The feed with the production client against the sandbox. The test moves the clock and runs the stages in turn."""

import threading
import time
from contextlib import suppress
from datetime import time as time_of_day
from unittest.mock import patch

import pytest
from django.db import OperationalError

from apps.common.redis import get_redis_client
from apps.market.candles.reading import load_candle_range
from apps.market.events import candles_closed
from apps.market.feed.loops import Loop, run_loop
from apps.market.feed.process import MarketFeed
from apps.market.models import Instrument
from apps.market.quotes import QuoteState, get_quote
from apps.market.tests.builders import create_calendar_day
from dev.sandbox.market.tests.fixtures import TODAY
from engine.ist import to_datetime, to_timestamp
from engine.timeframes import Timeframe
from integrations.errors import TemporaryError

CLOCK_STEP_SECONDS = 12


def wait_until(predicate, timeout_seconds=10):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, "The condition was not met in time"
        time.sleep(0.02)


class FeedDriver:
    def __init__(self, sandbox, time_machine):
        self.sandbox = sandbox
        self.time_machine = time_machine
        [(self.key, self.instrument)] = sandbox.store_instruments("M&M")
        self.feed = MarketFeed(sandbox.source)
        self.events = []

    def record_event(self, close_timestamp, is_backfill, **_):
        self.events.append((f"{to_datetime(close_timestamp):%H:%M}", "backfill" if is_backfill else "live"))

    def advance_to(self, clock_time, *, is_stream_up=True):
        end_timestamp = to_timestamp(TODAY, time_of_day.fromisoformat(clock_time))
        while time.time() < end_timestamp:
            self.time_machine.move_to(min(time.time() + CLOCK_STEP_SECONDS, end_timestamp))
            if is_stream_up:
                self.wait_for_current_quote(self.instrument)
            self.feed.closer.close_candles()
            self.feed.backfill.fill_gaps()

    def wait_for_current_quote(self, instrument):
        def is_quote_current():
            self.feed.lease.renew()
            self.feed.publisher.publish_pending_quotes()
            quote = get_quote(instrument)
            return quote and quote.timestamp == time.time() and quote.previous_close

        wait_until(is_quote_current)

    def disconnect_stream(self):
        self.sandbox.set_faults(stream="disconnected")
        wait_until(lambda: not self.feed.reader.is_receiving)

    def restore_stream(self):
        self.sandbox.set_faults()
        self.wait_for_current_quote(self.instrument)

    def load_todays_candles(self):
        warm_up_counts = {Timeframe.MINUTE_1: 0}
        candles = load_candle_range(self.instrument, start_date=TODAY, end_date=TODAY, warm_up_counts=warm_up_counts)
        return candles[Timeframe.MINUTE_1].to_rows()

    def fetch_todays_candles(self):
        return self.sandbox.source.fetch_intraday_candles(self.key, Timeframe.MINUTE_1).to_rows()


@pytest.fixture
def driver(market_sandbox, time_machine):
    """A feed at 10:01:10 that has backfilled the minutes before it started."""
    time_machine.shift(55)
    driver = FeedDriver(market_sandbox, time_machine)
    driver.feed.subscriptions.load_instruments()
    reader = threading.Thread(
        target=run_loop, args=(Loop(driver.feed.reader.read_stream, 0.02, 0.1), driver.feed.stop_event), daemon=True
    )
    reader.start()
    driver.wait_for_current_quote(driver.instrument)
    driver.advance_to("10:01:10")
    candles_closed.connect(driver.record_event)
    yield driver
    candles_closed.disconnect(driver.record_event)
    driver.feed.stop_event.set()
    reader.join()


def test_tick_becomes_the_live_quote(driver):
    driver.sandbox.market.script_prices("M&M", 3_210.5)

    driver.advance_to("10:01:11")

    quote = get_quote(driver.instrument)
    assert (quote.last_price, quote.state) == (3_210.5, QuoteState.LIVE)


def test_candles_built_from_ticks_equal_the_sources_history(driver):
    driver.advance_to("10:03:01")

    assert driver.events == [("10:02", "live"), ("10:03", "live")]
    assert driver.load_todays_candles() == driver.fetch_todays_candles()


def test_candle_closes_on_time_without_a_following_tick(driver):
    driver.advance_to("10:01:52")
    last_price = get_quote(driver.instrument).last_price
    driver.sandbox.set_faults(stream="silent")

    driver.advance_to("10:02:01", is_stream_up=False)

    assert driver.events == [("10:02", "live")]
    assert driver.load_todays_candles()[-1].close == last_price


def test_prices_are_stale_while_the_feed_is_down(driver):
    driver.disconnect_stream()

    driver.advance_to("10:01:30", is_stream_up=False)

    assert get_quote(driver.instrument).state is QuoteState.STALE


def test_prices_are_live_after_resubscription(driver):
    driver.disconnect_stream()
    driver.advance_to("10:01:30", is_stream_up=False)

    driver.restore_stream()

    assert get_quote(driver.instrument).state is QuoteState.LIVE


def test_ten_minute_drop_is_backfilled_and_no_minute_is_announced_twice(driver):
    driver.advance_to("10:02:01")
    driver.disconnect_stream()
    driver.advance_to("10:12:01", is_stream_up=False)

    driver.restore_stream()
    driver.advance_to("10:14:01")

    assert driver.events == [("10:02", "live"), ("10:13", "backfill"), ("10:14", "live")]
    assert driver.load_todays_candles() == driver.fetch_todays_candles()


def test_live_candles_are_not_announced_while_the_backfill_fails(driver):
    driver.disconnect_stream()
    driver.advance_to("10:01:50", is_stream_up=False)
    driver.restore_stream()
    driver.sandbox.set_faults(http="server_error")

    while time.time() < to_timestamp(TODAY, time_of_day(10, 3, 1)):
        with suppress(TemporaryError):
            driver.advance_to("10:03:01")

    assert driver.events == []


def test_brief_drop_keeps_the_candle_live_with_its_whole_volume(driver):
    driver.disconnect_stream()
    driver.advance_to("10:01:12", is_stream_up=False)

    driver.restore_stream()
    driver.advance_to("10:02:01")

    assert driver.events == [("10:02", "live")]
    assert driver.load_todays_candles()[-1].volume == driver.fetch_todays_candles()[-1].volume


def test_silent_stream_is_reconnected(driver, caplog):
    driver.sandbox.set_faults(stream="silent")

    driver.advance_to("10:01:30", is_stream_up=False)

    wait_until(lambda: "silent for 20 s" in caplog.text)
    assert not driver.feed.reader.is_receiving


def fail_next_candle_write(driver):
    with (
        patch("apps.market.feed.closer.append_minute_candles", side_effect=OperationalError),
        pytest.raises(OperationalError),
    ):
        driver.advance_to("10:02:01")


def test_candle_is_stored_and_announced_after_a_brief_database_outage(driver):
    fail_next_candle_write(driver)

    driver.advance_to("10:02:03")

    assert driver.events == [("10:02", "live")]
    assert driver.load_todays_candles() == driver.fetch_todays_candles()


def test_candle_that_is_stored_late_counts_as_backfill(driver):
    fail_next_candle_write(driver)
    with patch.object(driver.feed.closer, "close_candles"):
        driver.advance_to("10:02:40")

    driver.advance_to("10:02:41")

    assert driver.events == [("10:02", "backfill")]


def test_candles_lost_in_a_long_database_outage_are_backfilled(driver):
    fail_next_candle_write(driver)
    with patch.object(driver.feed.closer, "close_candles"):
        driver.advance_to("10:03:01")

    driver.advance_to("10:04:10")

    assert driver.events == [("10:04", "backfill")]
    assert driver.load_todays_candles() == driver.fetch_todays_candles()


def test_feed_continues_after_redis_loses_its_data(driver):
    get_redis_client().flushdb()

    driver.advance_to("10:02:01")

    assert get_quote(driver.instrument).state is QuoteState.LIVE
    assert driver.events == [("10:02", "live")]


def test_second_copy_neither_streams_nor_announces(driver):
    standby = MarketFeed(driver.sandbox.source)
    standby.lease.renew()
    standby.subscriptions.load_instruments()

    standby.reader.read_stream()
    driver.advance_to("10:02:01")
    standby.closer.close_candles()

    assert standby.reader.last_receive_time == 0
    assert driver.events == [("10:02", "live")]


def test_nothing_is_announced_after_the_sessions_last_candle(driver):
    create_calendar_day(TODAY, time_of_day(9, 15), time_of_day(10, 2))
    driver.feed.subscriptions.load_instruments()

    driver.advance_to("10:03:01")

    assert driver.events == [("10:02", "live")]


def test_newly_listed_instrument_is_subscribed_without_a_gap_for_the_others(driver):
    driver.sandbox.store_instruments("M&M", "BAJAJ-AUTO")

    driver.feed.subscriptions.load_instruments()
    driver.wait_for_current_quote(Instrument.objects.get(symbol="BAJAJ-AUTO"))
    driver.advance_to("10:02:01")

    assert driver.events == [("10:02", "live")]
