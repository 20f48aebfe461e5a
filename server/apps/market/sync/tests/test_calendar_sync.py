from datetime import date, time

import pytest
from django.core.management import call_command

from apps.market.calendars import get_calendar
from apps.market.models import CalendarDay
from apps.market.sync.calendar import store_scheduled_days
from apps.market.tests.builders import create_calendar_day
from dev.sandbox.market.tests.fixtures import TODAY
from engine.calendar import Session, get_regular_session
from engine.ist import to_timestamp
from engine.markets import Exchange
from integrations.market_data import ScheduledDay

pytestmark = pytest.mark.django_db

DAY = date(2030, 10, 25)
EVENING_SESSION = Session(to_timestamp(DAY, time(18)), to_timestamp(DAY, time(19)))


def test_command_stores_the_sources_special_session(market_sandbox):
    call_command("sync_calendar")

    assert get_calendar(Exchange.CDS).is_open(to_timestamp(TODAY, time(23, 59)))


def test_holiday_closes_only_its_exchange():
    store_scheduled_days([ScheduledDay(Exchange.NSE, DAY, None)])

    assert get_calendar(Exchange.NSE).get_session(DAY) is None
    assert get_calendar(Exchange.MCX).get_session(DAY) is not None


def test_announced_hours_replace_a_holiday():
    create_calendar_day(DAY)

    store_scheduled_days([ScheduledDay(Exchange.NSE, DAY, EVENING_SESSION)])

    assert get_calendar(Exchange.NSE).get_session(DAY) == EVENING_SESSION


def test_operators_edit_is_kept():
    CalendarDay.objects.create(exchange=Exchange.NSE, date=DAY, is_locked=True)

    store_scheduled_days([ScheduledDay(Exchange.NSE, DAY, EVENING_SESSION)])

    assert get_calendar(Exchange.NSE).get_session(DAY) is None


def test_regular_hours_need_no_row():
    assert store_scheduled_days([ScheduledDay(Exchange.NSE, DAY, get_regular_session(Exchange.NSE, DAY))]) == 0
