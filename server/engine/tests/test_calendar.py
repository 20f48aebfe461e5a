from datetime import date, time

import pytest

from engine.calendar import Session, TradingCalendar, get_regular_session
from engine.ist import to_datetime, to_timestamp
from engine.markets import Exchange

FRIDAY = date(2027, 1, 8)
SATURDAY = date(2027, 1, 9)
MONDAY = date(2027, 1, 11)
TUESDAY = date(2027, 1, 12)


@pytest.mark.parametrize(
    ("time_of_day", "expected"),
    [(time(9, 14, 59), False), (time(9, 15), True), (time(15, 29, 59), True), (time(15, 30), False)],
)
def test_session_includes_its_open_and_excludes_its_close(time_of_day, expected):
    assert TradingCalendar(Exchange.NSE).is_open(to_timestamp(FRIDAY, time_of_day)) is expected


def test_weekend_has_no_session():
    assert TradingCalendar(Exchange.NSE).get_session(SATURDAY) is None


def test_override_opens_a_weekend_session():
    session = Session(to_timestamp(SATURDAY, time(18)), to_timestamp(SATURDAY, time(19)))

    assert TradingCalendar(Exchange.NSE, {SATURDAY: session}).get_session(SATURDAY) == session


@pytest.mark.parametrize(
    ("day", "expected_close"), [(date(2027, 3, 12), time(23, 55)), (date(2027, 3, 15), time(23, 30))]
)
def test_mcx_closes_earlier_during_us_daylight_time(day, expected_close):
    assert to_datetime(get_regular_session(Exchange.MCX, day).close_timestamp).time() == expected_close


@pytest.mark.parametrize(("day", "day_count", "expected"), [(FRIDAY, 1, TUESDAY), (TUESDAY, -1, FRIDAY)])
def test_adding_trading_days_skips_weekends_and_holidays(day, day_count, expected):
    assert TradingCalendar(Exchange.NSE, {MONDAY: None}).add_trading_days(day, day_count) == expected
