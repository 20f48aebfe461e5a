"""When a deployment expires."""

from collections.abc import Iterable
from datetime import datetime, timedelta

from django.utils import timezone

from apps.deployments.choices import Validity
from engine.calendar import TradingCalendar
from engine.ist import to_datetime, to_timestamp

DAY_COUNTS = {Validity.TODAY: 0, Validity.DAYS_7: 7, Validity.DAYS_30: 30}


def compute_expiry(validity: Validity, calendars: Iterable[TradingCalendar]) -> datetime:
    """Return the last close on the validity's last day, or on the next trading day if none is still to come."""
    last_day = timezone.localdate() + timedelta(days=DAY_COUNTS[validity])
    after_timestamp = max(to_timestamp(last_day), timezone.now().timestamp())
    sessions = [calendar.get_next_session(after_timestamp) for calendar in calendars]
    day = to_datetime(min(sessions).open_timestamp).date()
    return to_datetime(max(close for start, close in sessions if to_datetime(start).date() == day))
