from datetime import date, time
from importlib import import_module

import pytest
from django.apps import apps

from apps.accounts.tests.builders import create_user
from apps.market.calendars import get_calendar
from apps.market.models import CalendarDay
from apps.market.tests.builders import create_calendar_day
from engine.calendar import get_regular_session
from engine.ist import to_timestamp
from engine.markets import Exchange

ADD_URL = "/admin/market/calendarday/add/"


@pytest.fixture(autouse=True)
def create_shipped_days(db):
    # A transactional test that ran earlier has deleted the migration's rows.
    import_module("apps.market.migrations.0002_calendar_2025_to_2027").create_calendar_days(apps, None)


@pytest.fixture
def operator_client(client):
    client.force_login(create_user(is_staff=True, is_superuser=True))
    return client


@pytest.mark.parametrize(
    ("exchange", "day", "time_of_day", "expected"),
    [
        (Exchange.NSE, date(2027, 3, 10), time(10), False),
        (Exchange.MCX, date(2027, 3, 10), time(10), False),
        (Exchange.MCX, date(2027, 3, 10), time(18), True),
        (Exchange.CDS, date(2027, 2, 19), time(10), False),
        (Exchange.NSE, date(2027, 2, 19), time(10), True),
        (Exchange.NSE, date(2026, 11, 8), time(15), True),
    ],
)
def test_the_shipped_calendar_is_specific_to_each_exchange(exchange, day, time_of_day, expected):
    assert get_calendar(exchange).is_open(to_timestamp(day, time_of_day)) is expected


def test_evening_sessions_end_at_the_seasonal_close():
    rows = CalendarDay.objects.filter(exchange=Exchange.MCX, open_time=time(17))

    assert {
        row.session.close_timestamp - get_regular_session(Exchange.MCX, row.date).close_timestamp for row in rows
    } == {0}


def test_a_close_at_midnight_is_the_end_of_the_day():
    assert create_calendar_day(date(2024, 6, 1), time.min, time.min).session[1] == to_timestamp(date(2024, 6, 2))


def test_an_operators_row_is_locked_against_the_sync(operator_client):
    operator_client.post(ADD_URL, {"exchange": "NSE", "date": "2028-01-26"})

    assert CalendarDay.objects.get(date="2028-01-26").is_locked


def test_a_session_that_closes_before_it_opens_is_refused(operator_client):
    fields = {"exchange": "NSE", "date": "2028-01-26", "open_time": "15:00", "close_time": "09:00"}

    assert "with the open before the close" in operator_client.post(ADD_URL, fields).text
