"""Conversions between Unix seconds and Indian Standard Time, which has no daylight saving.

A day number counts IST dates from 1970-01-01.
"""

from datetime import date, datetime, time, timedelta, timezone

from engine.arrays import IntArray

IST_OFFSET_SECONDS = 19_800
SECONDS_PER_DAY = 86_400
IST = timezone(timedelta(seconds=IST_OFFSET_SECONDS))
EPOCH_DATE = date(1970, 1, 1)


def to_datetime(timestamp: float) -> datetime:
    return datetime.fromtimestamp(timestamp, IST)


def to_date(timestamp: float) -> date:
    return to_datetime(timestamp).date()


def to_timestamp(day: date, time_of_day: time = time.min) -> int:
    return int(datetime.combine(day, time_of_day, IST).timestamp())


def to_day_numbers(timestamps: IntArray) -> IntArray:
    return (timestamps + IST_OFFSET_SECONDS) // SECONDS_PER_DAY


def to_midnight_timestamps(day_numbers: IntArray) -> IntArray:
    return day_numbers * SECONDS_PER_DAY - IST_OFFSET_SECONDS
