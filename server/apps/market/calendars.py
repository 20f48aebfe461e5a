from collections.abc import Iterable
from datetime import date, time
from functools import lru_cache

from apps.market.models import CalendarDay
from engine.calendar import Session, TradingCalendar
from engine.markets import Exchange


def get_calendar(exchange: Exchange) -> TradingCalendar:
    return get_calendars([exchange])[exchange]


def get_calendars(exchanges: Iterable[Exchange] = Exchange) -> dict[Exchange, TradingCalendar]:
    """Load the calendars of `exchanges` in one query."""
    overrides: dict[Exchange, dict[date, Session | None]] = {exchange: {} for exchange in exchanges}
    rows = CalendarDay.objects.filter(exchange__in=list(overrides))
    for exchange, day, *times in rows.values_list("exchange", "date", "open_time", "close_time"):
        overrides[Exchange(exchange)][day] = build_session(day, *times)
    return {exchange: TradingCalendar(exchange, sessions) for exchange, sessions in overrides.items()}


@lru_cache(maxsize=10_000)
def build_session(day: date, open_time: time | None, close_time: time | None) -> Session | None:
    return CalendarDay(date=day, open_time=open_time, close_time=close_time).session
