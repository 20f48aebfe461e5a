from collections.abc import Iterable

from apps.market.models import CalendarDay
from engine.calendar import TradingCalendar
from engine.markets import Exchange


def get_calendar(exchange: Exchange) -> TradingCalendar:
    return get_calendars([exchange])[exchange]


def get_calendars(exchanges: Iterable[Exchange] = Exchange) -> dict[Exchange, TradingCalendar]:
    """Load the calendars of `exchanges` in one query."""
    unique_exchanges = set(exchanges)
    rows = CalendarDay.objects.filter(exchange__in=unique_exchanges)
    return {
        exchange: TradingCalendar(exchange, {row.date: row.session for row in rows if row.exchange == exchange})
        for exchange in unique_exchanges
    }
