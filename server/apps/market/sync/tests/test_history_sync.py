from datetime import date, time, timedelta
from io import StringIO
from unittest.mock import Mock

import pytest
from django.core.management import CommandError, call_command

from apps.market.calendars import get_calendar
from apps.market.candles.reading import load_latest_candles
from apps.market.candles.writing import apply_split, store_candles
from apps.market.events import daily_candles_stored
from apps.market.models import BrokerInstrument
from apps.market.sync.closes import sync_official_closes
from apps.market.sync.history import sync_history
from apps.market.sync.tasks import refresh_history, refresh_official_closes
from apps.market.tests.builders import build_daily_candles, build_minute_candles
from dev.sandbox.market.tests.fixtures import TODAY
from engine.candles import Candles
from engine.ist import to_date, to_timestamp
from engine.markets import Exchange
from engine.timeframes import Timeframe
from integrations.errors import TemporaryError

YESTERDAY = TODAY - timedelta(days=1)


@pytest.fixture
def entry(market_sandbox):
    return market_sandbox.store_instruments("M&M")[0]


@pytest.fixture
def source(market_sandbox):
    return Mock(wraps=market_sandbox.source, broker=market_sandbox.source.broker)


@pytest.fixture
def announced_days():
    days = []

    def record_day(day, **_):
        days.append(day)

    daily_candles_stored.connect(record_day)
    yield days
    daily_candles_stored.disconnect(record_day)


def load_candles(entry, timeframe):
    return load_latest_candles([entry.instrument], {timeframe: 100_000})[entry.instrument.symbol][timeframe]


def backfill_history(source, entry, first_day=date(2027, 1, 4)):
    first_days = {Timeframe.DAY_1: first_day, Timeframe.MINUTE_1: first_day}
    return sync_history(source, entry, get_calendar(Exchange.NSE), first_days)


def test_command_reports_progress_for_each_instrument(market_sandbox):
    market_sandbox.store_instruments("M&M", "BAJAJ-AUTO")
    output = StringIO()

    call_command("backfill_candles", minute_days=2, daily_days=2, stdout=output)

    assert output.getvalue().splitlines() == ["[1/2] BAJAJ-AUTO: 752 candles", "[2/2] M&M: 752 candles"]


@pytest.mark.parametrize(("arguments", "message"), [(["NOPE"], "NOPE"), (["--minute-days=0"], "--minute-days")])
def test_command_names_a_bad_argument(entry, arguments, message):
    with pytest.raises(CommandError, match=message):
        call_command("backfill_candles", *arguments)


def test_refused_instrument_does_not_stop_the_others(market_sandbox):
    refused, accepted = market_sandbox.store_instruments("ABB", "M&M")
    BrokerInstrument.objects.filter(instrument=refused.instrument).update(token="NSE_EQ|UNKNOWN")

    refresh_history()

    assert len(load_candles(accepted, Timeframe.MINUTE_1)) == 375


def test_complete_history_needs_no_request(source, entry):
    backfill_history(source, entry)
    source.reset_mock()

    backfill_history(source, entry)

    source.fetch_past_candles.assert_not_called()


def test_interrupted_backfill_resumes_with_the_missing_days(market_sandbox, source, entry):
    first_day = date(2026, 12, 14)

    def fail_on_oldest_minutes(key, timeframe, batch_first_day, batch_last_day):
        if (timeframe, batch_first_day) == (Timeframe.MINUTE_1, first_day):
            raise TemporaryError
        return market_sandbox.source.fetch_past_candles(key, timeframe, batch_first_day, batch_last_day)

    source.fetch_past_candles.side_effect = fail_on_oldest_minutes
    with pytest.raises(TemporaryError):
        backfill_history(source, entry, first_day)

    assert backfill_history(market_sandbox.source, entry, first_day) == 2 * 375


def test_refetch_overwrites_only_the_timestamps_that_it_returns(source, entry):
    store_candles(entry.instrument, Timeframe.MINUTE_1, build_minute_candles(YESTERDAY, [7, 8], time(15, 29)))

    backfill_history(source, entry)

    overwritten_close, kept_close = load_candles(entry, Timeframe.MINUTE_1).close[-2:]
    assert overwritten_close > 1000
    assert kept_close == 8


def test_split_rescales_older_candles_once(source, entry, time_machine):
    backfill_history(source, entry)
    adjusted_close = load_candles(entry, Timeframe.MINUTE_1).close[0]
    apply_split(entry.instrument, price_ratio=2, before_timestamp=to_timestamp(TODAY))
    store_candles(entry.instrument, Timeframe.DAY_1, build_daily_candles(date(1999, 1, 4), [800]))

    for _ in range(2):
        time_machine.shift(timedelta(days=1))
        refresh_history()

    assert load_candles(entry, Timeframe.DAY_1).close[0] == 400
    assert load_candles(entry, Timeframe.MINUTE_1).close[0] == adjusted_close


def test_official_candle_is_stored_and_announced_once_after_the_close(entry, announced_days, time_machine):
    time_machine.move_to(to_timestamp(TODAY, time(16)))

    refresh_official_closes()
    refresh_official_closes()

    assert to_date(load_candles(entry, Timeframe.DAY_1).timestamp[-1]) == TODAY
    assert announced_days == [TODAY]


def test_official_candle_is_not_fetched_during_the_closing_auction(entry, announced_days, time_machine):
    time_machine.move_to(to_timestamp(TODAY, time(15, 45)))

    refresh_official_closes()

    assert announced_days == [YESTERDAY]


def test_commodity_close_is_fetched_after_midnight(market_sandbox, announced_days, time_machine):
    market_sandbox.store_instruments("SILVER", "M&M")
    time_machine.move_to(to_timestamp(TODAY + timedelta(days=1), time(0, 30)))

    sync_official_closes(market_sandbox.source, get_calendar(Exchange.MCX))

    assert announced_days == [TODAY]


def test_unpublished_close_is_fetched_again(source, entry, announced_days):
    source.fetch_past_candles.side_effect = [Candles.from_rows([]), build_daily_candles(YESTERDAY, [100])]

    sync_official_closes(source, get_calendar(Exchange.NSE))
    assert announced_days == []

    sync_official_closes(source, get_calendar(Exchange.NSE))
    assert announced_days == [YESTERDAY]
