"""Keeps the trading calendar in step with the source."""

from collections.abc import Iterable
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from apps.market.calendars import get_calendars
from apps.market.models import CalendarDay
from engine.ist import to_datetime
from integrations.market_data import MarketDataSource, ScheduledDay


def sync_calendar(source: MarketDataSource) -> int:
    """Store this year's holidays, and today's and tomorrow's hours. Return the number of changed days."""
    today = timezone.localdate()
    sessions = source.fetch_sessions(today) + source.fetch_sessions(today + timedelta(days=1))
    # A holiday entry comes last, so it outranks the usual hours of the same day.
    scheduled_days = {(entry.exchange, entry.day): entry for entry in sessions + source.fetch_holidays()}
    return store_scheduled_days(scheduled_days.values())


@transaction.atomic
def store_scheduled_days(scheduled_days: Iterable[ScheduledDay]) -> int:
    """Store the days that differ from the calendar, except those that an operator has locked. Return their count."""
    calendars = get_calendars()
    locked_days = set(CalendarDay.objects.filter(is_locked=True).values_list("exchange", "date"))
    max_description_length = CalendarDay._meta.get_field("description").max_length
    changed_days = [
        entry
        for entry in scheduled_days
        if entry.session != calendars[entry.exchange].get_session(entry.day)
        and (entry.exchange, entry.day) not in locked_days
    ]
    for exchange, day, session, description in changed_days:
        fields = {
            "open_time": session and to_datetime(session.open_timestamp).time(),
            "close_time": session and to_datetime(session.close_timestamp).time(),
            "description": description[:max_description_length],
        }
        CalendarDay.objects.update_or_create(exchange=exchange, date=day, defaults=fields)
    return len(changed_days)
