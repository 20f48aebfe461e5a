from datetime import date, time

import pytest

from engine.calendar import Session, TradingCalendar
from engine.candles import Candle, Candles
from engine.ist import to_datetime, to_timestamp
from engine.markets import Exchange
from engine.resampling import resample_candles
from engine.sessions import compute_end_timestamps, index_sessions
from engine.timeframes import Timeframe

DAY = date(2027, 1, 8)
OPEN_TIMESTAMP = to_timestamp(DAY, time(9, 15))
CALENDAR = TradingCalendar(Exchange.NSE)


def build_minute_candles(minute_offsets, start_timestamp=OPEN_TIMESTAMP):
    return Candles.from_rows((start_timestamp + offset * 60, 100, 101, 99, 100, 10) for offset in minute_offsets)


def get_times(timestamps):
    return [to_datetime(timestamp).time() for timestamp in timestamps]


def test_period_aggregates_prices_and_volume():
    candles = Candles.from_rows([(OPEN_TIMESTAMP, 100, 105, 99, 104, 10), (OPEN_TIMESTAMP + 60, 104, 104, 97, 98, 5)])

    resampled = resample_candles(candles, Timeframe.MINUTE_5, CALENDAR)

    assert resampled.to_rows() == [Candle(OPEN_TIMESTAMP, 100, 105, 97, 98, 15)]


@pytest.mark.parametrize(
    ("timeframe", "expected_count"), list(zip(Timeframe, [375, 125, 75, 38, 25, 13, 7, 1], strict=True))
)
def test_candle_count_of_a_full_session(timeframe, expected_count):
    assert len(resample_candles(build_minute_candles(range(375)), timeframe, CALENDAR)) == expected_count


def test_periods_start_at_the_session_open_when_the_first_candle_is_late():
    resampled = resample_candles(build_minute_candles(range(29, 70)), Timeframe.HOUR_1, CALENDAR)

    assert get_times(resampled.timestamp) == [time(9, 15), time(10, 15)]


def test_period_without_candles_is_omitted():
    resampled = resample_candles(build_minute_candles([0, 10]), Timeframe.MINUTE_5, CALENDAR)

    assert get_times(resampled.timestamp) == [time(9, 15), time(9, 25)]


def test_special_session_is_anchored_at_its_own_open():
    session = Session(to_timestamp(DAY, time(18)), to_timestamp(DAY, time(19)))
    candles = build_minute_candles(range(60), session.open_timestamp)

    resampled = resample_candles(candles, Timeframe.MINUTE_30, TradingCalendar(Exchange.NSE, {DAY: session}))

    assert get_times(resampled.timestamp) == [time(18), time(18, 30)]


def test_last_candle_of_a_session_ends_at_the_close():
    timestamps = build_minute_candles([300, 360]).timestamp

    end_timestamps = compute_end_timestamps(timestamps, Timeframe.HOUR_1, index_sessions(timestamps, CALENDAR))

    assert get_times(end_timestamps) == [time(15, 15), time(15, 30)]
