"""When each exchange trades."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from functools import cache
from typing import NamedTuple
from zoneinfo import ZoneInfo

from engine.ist import to_date, to_timestamp
from engine.markets import Exchange

NEW_YORK = ZoneInfo("America/New_York")
SATURDAY = 5


class Session(NamedTuple):
    """One day's trading hours in Unix seconds. `close_timestamp` is exclusive."""

    open_timestamp: int
    close_timestamp: int


@cache
def get_regular_session(exchange: Exchange, day: date) -> Session:
    match exchange:
        case Exchange.NSE:
            open_time, close_time = time(9, 15), time(15, 30)
        case Exchange.CDS:
            open_time, close_time = time(9, 0), time(17, 0)
        case Exchange.MCX:
            is_us_daylight_time = bool(datetime.combine(day, time(12), NEW_YORK).dst())
            open_time, close_time = time(9, 0), time(23, 30) if is_us_daylight_time else time(23, 55)
    return Session(to_timestamp(day, open_time), to_timestamp(day, close_time))


@dataclass(frozen=True, slots=True)
class TradingCalendar:
    """Regular hours on weekdays, except on the dates in `overrides`, where None is a holiday."""

    exchange: Exchange
    overrides: Mapping[date, Session | None] = field(default_factory=dict)

    def get_session(self, day: date) -> Session | None:
        """Return the scheduled session, or None if the exchange is closed on `day`."""
        if day in self.overrides:
            return self.overrides[day]
        return get_regular_session(self.exchange, day) if day.weekday() < SATURDAY else None

    def get_candle_session(self, day: date) -> Session:
        """Return the hours of a `day` that has candles: the regular hours if no session was scheduled."""
        return self.overrides.get(day) or get_regular_session(self.exchange, day)

    def is_open(self, timestamp: float) -> bool:
        session = self.get_session(to_date(timestamp))
        return session is not None and session.open_timestamp <= timestamp < session.close_timestamp

    def get_next_session(self, timestamp: float) -> Session:
        """Return the first session that closes after `timestamp`."""
        day = to_date(timestamp)
        session = self.get_session(day)
        if session and timestamp < session.close_timestamp:
            return session
        return self.get_candle_session(self.add_trading_days(day, 1))

    def add_trading_days(self, day: date, day_count: int) -> date:
        """Return the date `day_count` sessions after `day`, or before it if `day_count` is negative."""
        step = timedelta(days=1 if day_count > 0 else -1)
        for _ in range(abs(day_count)):
            day += step
            while self.get_session(day) is None:
                day += step
        return day
