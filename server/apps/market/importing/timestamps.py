"""Parses the time column of a candle file."""

import re

import pandas as pd

from apps.market.errors import CandleDataError
from apps.market.importing.tables import refuse_invalid_cells
from engine.ist import IST_OFFSET_SECONDS

TIME_COLUMNS = ("timestamp", "datetime", "date", "time")
MAX_YEAR = 2100
EPOCH = pd.Timestamp(0, tz="UTC")
UNIX_SECONDS_PATTERN = r"\d{9,10}"
# Twelve digits that start with 1 or 2 are a date and time, such as 202401150915.
UNIX_MILLISECONDS_PATTERN = r"[3-9]\d{11}|\d{13}"
OFFSET_PATTERN = r"(?::\d\d|[T ]\d{2,6})(?:\.\d+)?\s*(?:Z|[+-]\d\d(?::?\d\d)?)$"
YEAR_FIRST_PATTERN = r"\d{8}|\d{4}[-/.]\d\d?[-/.]\d\d?"
YEAR_LAST_PATTERN = re.compile(r"^(\d\d?)[-/.](\d\d?)[-/.](\d{4})")
MONTH_NAME_PATTERN = r"(?:\d\d?[- ][A-Za-z]{3,9}|[A-Za-z]{3,9} \d\d?,)[- ]\d{4}(?: [\d:]+)?"


def parse_timestamps(table: pd.DataFrame) -> pd.Series:
    """Return each row's time in Unix seconds. A time without an offset is IST."""
    cells = get_time_cells(table)
    if cells.str.fullmatch(UNIX_SECONDS_PATTERN).all():
        return cells.astype("int64")
    if cells.str.fullmatch(UNIX_MILLISECONDS_PATTERN).all():
        return cells.astype("int64") // 1000

    times = parse_times_as_utc(cells)
    is_valid = times.dt.year.between(EPOCH.year, MAX_YEAR)
    refuse_invalid_cells(cells, ~is_valid, "is not a date; use ISO 8601, such as 2024-01-31T09:15:00+05:30")
    seconds = (times - EPOCH) // pd.Timedelta(seconds=1)
    return seconds.where(cells.str.contains(OFFSET_PATTERN), seconds - IST_OFFSET_SECONDS)


def get_time_cells(table: pd.DataFrame) -> pd.Series:
    names = [name for name in TIME_COLUMNS if name in table]
    if not names:
        raise CandleDataError(f"the header has none of the columns {', '.join(TIME_COLUMNS)}")
    if names == ["date", "time"]:
        return table["date"].str.cat(table["time"], sep=" ").str.strip()
    return table[names[0]]


def parse_times_as_utc(cells: pd.Series) -> pd.Series:
    """Parse `cells`, reading a time without an offset as UTC. An invalid cell becomes NaT."""
    if cells.str.fullmatch(MONTH_NAME_PATTERN).all():
        return pd.to_datetime(cells, format="mixed", utc=True, errors="coerce")
    if not cells.str.match(YEAR_LAST_PATTERN).any():
        return parse_iso_times(cells)

    day_first_times = parse_iso_times(cells.str.replace(YEAR_LAST_PATTERN, r"\3-\2-\1", regex=True))
    month_first_times = parse_iso_times(cells.str.replace(YEAR_LAST_PATTERN, r"\3-\1-\2", regex=True))
    if day_first_times.notna().all() and month_first_times.notna().all():
        is_ambiguous = day_first_times != month_first_times
        refuse_invalid_cells(cells, is_ambiguous, "has an ambiguous day and month; use YYYY-MM-DD")
    return max(day_first_times, month_first_times, key=pd.Series.count)


def parse_iso_times(cells: pd.Series) -> pd.Series:
    return pd.to_datetime(cells.where(cells.str.match(YEAR_FIRST_PATTERN)), format="ISO8601", utc=True, errors="coerce")
