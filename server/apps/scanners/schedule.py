"""When live scanners run. Times are Unix seconds."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from apps.market.calendars import get_calendars
from apps.scanners.models import LIVE_INTERVAL_MINUTES, Scanner
from apps.scanners.universes import list_exchanges
from engine.calendar import Session, TradingCalendar
from engine.ist import to_date
from engine.markets import Exchange


@dataclass(frozen=True, slots=True)
class Schedule:
    """Follows the candle closes of whichever of `calendars` is the first that is open."""

    calendars: Sequence[TradingCalendar]
    interval_minutes: int

    def list_run_timestamps(self, day: date) -> list[int]:
        timestamps: list[int] = []
        for index, calendar in enumerate(self.calendars):
            if session := calendar.get_session(day):
                timestamps += [
                    timestamp
                    for timestamp in list_close_timestamps(session, 60 * self.interval_minutes)
                    if not any(preferred.is_open(timestamp - 1) for preferred in self.calendars[:index])
                ]
        return sorted(timestamps)

    def get_next_timestamp(self, after_timestamp: float) -> int:
        day = to_date(after_timestamp)
        while True:
            for timestamp in self.list_run_timestamps(day):
                if timestamp > after_timestamp:
                    return timestamp
            day += timedelta(days=1)

    def get_due_timestamp(self, now: float, max_delay_after_close: int) -> int | None:
        """Return the latest run time of the open session, or a close of at most `max_delay_after_close` seconds ago."""
        is_open = any(calendar.is_open(now) for calendar in self.calendars)
        min_timestamp = now - (60 * self.interval_minutes if is_open else max_delay_after_close)
        days = {to_date(min_timestamp), to_date(now)}
        timestamps = (timestamp for day in days for timestamp in self.list_run_timestamps(day))
        return max((timestamp for timestamp in timestamps if min_timestamp < timestamp <= now), default=None)


def build_schedule(scanner: Scanner) -> Schedule:
    return build_schedules([scanner])[0]


def build_schedules(scanners: Sequence[Scanner]) -> list[Schedule]:
    """Build each scanner's schedule in a constant number of queries. An idle scanner gets the shortest interval."""
    calendars = get_calendars()
    return [
        Schedule(
            calendars=[calendars[exchange] for exchange in Exchange if exchange in exchanges],
            interval_minutes=scanner.live_interval_min or LIVE_INTERVAL_MINUTES[0],
        )
        for scanner, exchanges in zip(scanners, list_exchanges(scanners), strict=True)
    ]


def list_close_timestamps(session: Session, candle_seconds: int) -> list[int]:
    """List when a session's candles close. The last one may be short."""
    first_close_timestamp = session.open_timestamp + candle_seconds
    return [*range(first_close_timestamp, session.close_timestamp, candle_seconds), session.close_timestamp]
