"""Predicts, before a scanner goes live, when the daily scan quota will run out."""

import time
from dataclasses import dataclass, replace
from datetime import date, datetime

from apps.plans.models import Quota
from apps.plans.services import get_daily_limit, get_used_count, require_active_plan
from apps.scanners.models import LIVE_INTERVAL_MINUTES, Scanner, ScannerState
from apps.scanners.schedule import Schedule, build_schedules
from engine.ist import to_date, to_datetime


@dataclass(frozen=True, slots=True)
class IntervalForecast:
    live_interval_min: int
    first_run_at: datetime
    session_run_count: int
    quota_ends_at: datetime | None


@dataclass(frozen=True, slots=True)
class LiveForecast:
    daily_limit: int | None
    used_count: int
    other_live_count: int
    intervals: list[IntervalForecast]


def forecast_live_runs(scanner: Scanner) -> LiveForecast:
    user, now = scanner.user, time.time()
    require_active_plan(user)
    daily_limit, used_count = get_daily_limit(user, Quota.SCANS), get_used_count(user, Quota.SCANS)
    other_scanners = user.scanners.filter(state=ScannerState.LIVE).exclude(id=scanner.id).select_related("saved_list")
    own_schedule, *other_schedules = build_schedules([scanner, *other_scanners])

    def find_first_refusal(schedule: Schedule, day: date) -> datetime | None:
        if daily_limit is None:
            return None
        timestamps = sorted(
            timestamp
            for live_schedule in (schedule, *other_schedules)
            for timestamp in live_schedule.list_run_timestamps(day)
            if timestamp > now
        )
        remaining_count = max(daily_limit - used_count, 0) if day == to_date(now) else daily_limit
        return to_datetime(timestamps[remaining_count]) if remaining_count < len(timestamps) else None

    def forecast_interval(interval_minutes: int) -> IntervalForecast:
        """Look at the rest of the first session, then at the whole of the next one."""
        schedule = replace(own_schedule, interval_minutes=interval_minutes)
        first_timestamp = schedule.get_next_timestamp(now)
        first_day = to_date(first_timestamp - 1)
        first_day_timestamps = schedule.list_run_timestamps(first_day)
        next_day = to_date(schedule.get_next_timestamp(first_day_timestamps[-1]))
        return IntervalForecast(
            live_interval_min=interval_minutes,
            first_run_at=to_datetime(first_timestamp),
            session_run_count=len(first_day_timestamps),
            quota_ends_at=find_first_refusal(schedule, first_day) or find_first_refusal(schedule, next_day),
        )

    intervals = [forecast_interval(interval_minutes) for interval_minutes in LIVE_INTERVAL_MINUTES]
    return LiveForecast(daily_limit, used_count, len(other_schedules), intervals)
