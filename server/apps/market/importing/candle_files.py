"""The reader of `SYMBOL_1m.csv` and `SYMBOL_1D.csv` files. It keeps the file's precision and uses no database."""

import re
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import pandas as pd

from apps.market.errors import CandleDataError
from apps.market.importing.tables import find_empty_rows, read_table, refuse_invalid_cells
from apps.market.importing.timestamps import parse_timestamps
from apps.market.models import SYMBOL_PATTERN
from engine.arrays import BoolArray
from engine.calendar import TradingCalendar
from engine.candles import Candle, Candles
from engine.ist import to_day_numbers, to_midnight_timestamps
from engine.markets import Exchange
from engine.sessions import index_sessions
from engine.timeframes import Timeframe

FILE_NAME_PATTERN = re.compile(rf"(?P<symbol>{SYMBOL_PATTERN})_(?P<timeframe>1m|1D)\.csv(\.gz)?", re.IGNORECASE)
PRICE_COLUMNS = ["open", "high", "low", "close"]
MISSING_VALUES = ["", "-", "na", "n/a", "nan", "null", "none"]
THOUSANDS_PATTERN = r"\d{1,3}(?:,\d{2,3})*,\d{3}(?:\.\d+)?"
REPORTED_LINE_COUNT = 5
REGULAR_NSE_CALENDAR = TradingCalendar(Exchange.NSE)


@dataclass(frozen=True, slots=True)
class CandleFile:
    """`notes` has one sentence for each kind of row that was skipped or repaired."""

    candles: Candles
    notes: list[str]


def parse_file_name(path: Path) -> tuple[str, Timeframe]:
    match = FILE_NAME_PATTERN.fullmatch(path.name)
    if match is None:
        raise CandleDataError("the file name must be SYMBOL_1m.csv or SYMBOL_1D.csv, optionally with .gz")
    return match["symbol"].upper(), Timeframe.MINUTE_1 if match["timeframe"].lower() == "1m" else Timeframe.DAY_1


def read_candle_file(path: Path, *, calendar: TradingCalendar = REGULAR_NSE_CALENDAR) -> CandleFile:
    """Read, sort and repair the rows of a candle file, or raise `CandleDataError`.

    The rules of a time frame apply if the file's name states one. Volume is 0 where it is missing.
    """
    timeframe = parse_file_name(path)[1] if FILE_NAME_PATTERN.fullmatch(path.name) else None
    notes: list[str] = []
    table = read_table(path, PRICE_COLUMNS)
    rows = parse_rows(skip_rows(table, find_empty_rows(table), "ignored as empty", notes))
    if timeframe is Timeframe.DAY_1:
        rows["timestamp"] = to_midnight_timestamps(to_day_numbers(rows["timestamp"].to_numpy()))

    has_prices = (rows[PRICE_COLUMNS] > 0).all(axis="columns")
    rows = skip_rows(rows, ~has_prices, "skipped for a missing or non-positive price", notes)
    add_note(rows, rows["volume"].isna(), "given volume 0 for a missing volume", notes)
    rows = rows.fillna({"volume": 0}).sort_values("timestamp", kind="stable")
    rows = skip_rows(rows, rows.duplicated(), "ignored as an exact duplicate", notes)
    refuse_conflicting_duplicates(rows)
    if timeframe is Timeframe.MINUTE_1:
        refuse_partial_minutes(rows)
        rows = skip_rows_outside_session(rows, calendar, notes)
    if rows.empty:
        raise CandleDataError("; ".join(["no usable candles", *notes]))

    rows = repair_extremes(rows, notes)
    return CandleFile(Candles(*(rows[column].to_numpy(copy=True) for column in Candle._fields)), notes)


def parse_rows(table: pd.DataFrame) -> pd.DataFrame:
    if "volume" not in table:
        table = table.assign(volume="")
    rows = pd.DataFrame({column: parse_numbers(table[column]) for column in [*PRICE_COLUMNS, "volume"]})
    refuse_invalid_cells(table["volume"], rows["volume"] < 0, "is negative")
    return rows.assign(timestamp=parse_timestamps(table))


def parse_numbers(cells: pd.Series) -> pd.Series:
    """Parse `cells` as floats, with NaN for a missing value."""
    is_unparsed = pd.to_numeric(cells, errors="coerce").isna()
    unparsed_cells = cells[is_unparsed]
    is_grouped = unparsed_cells.str.fullmatch(THOUSANDS_PATTERN)
    is_missing = unparsed_cells.str.lower().isin(MISSING_VALUES)
    refuse_invalid_cells(unparsed_cells, ~is_grouped & ~is_missing, "is not a number")

    # astype rounds correctly, unlike to_numeric, so that the file's precision is kept.
    numbers = cells.mask(is_unparsed, unparsed_cells.str.replace(",", "").where(is_grouped)).astype("float64")
    refuse_invalid_cells(cells, numbers.abs() == np.inf, "is not finite")
    return numbers


def refuse_conflicting_duplicates(rows: pd.DataFrame) -> None:
    line_numbers = rows.index[rows["timestamp"].duplicated(keep=False)]
    if len(line_numbers):
        raise CandleDataError(f"lines {line_numbers[0]} and {line_numbers[1]} have the same time and different values")


def refuse_partial_minutes(rows: pd.DataFrame) -> None:
    line_numbers = rows.index[rows["timestamp"] % Timeframe.MINUTE_1.seconds != 0]
    if len(line_numbers):
        raise CandleDataError(f"line {line_numbers.min()}: the time of a 1m candle must be the start of a minute")


def skip_rows_outside_session(rows: pd.DataFrame, calendar: TradingCalendar, notes: list[str]) -> pd.DataFrame:
    """Skip pre-open rows, and a day's last row if it is stamped at the close. A session that ran late is kept."""
    timestamps = rows["timestamp"].to_numpy()
    sessions = index_sessions(timestamps, calendar)
    regular_sessions = index_sessions(timestamps, TradingCalendar(calendar.exchange))
    open_timestamps = np.minimum(sessions.open_timestamps, regular_sessions.open_timestamps)
    is_before_open = timestamps < sessions.repeat_per_candle(open_timestamps)
    is_last_of_day = np.isin(np.arange(len(rows)), sessions.end_indexes - 1)
    is_closing_row = is_last_of_day & (timestamps == sessions.repeat_per_candle(sessions.close_timestamps))
    add_note(rows, is_before_open, "skipped before the open", notes)
    add_note(rows, is_closing_row, "skipped at the close", notes)
    return rows[~is_before_open & ~is_closing_row]


def repair_extremes(rows: pd.DataFrame, notes: list[str]) -> pd.DataFrame:
    high, low = rows[PRICE_COLUMNS].max(axis="columns"), rows[PRICE_COLUMNS].min(axis="columns")
    add_note(rows, (high != rows["high"]) | (low != rows["low"]), "repaired in high or low", notes)
    return rows.assign(high=high, low=low)


def skip_rows(rows: pd.DataFrame, is_skipped: pd.Series, description: str, notes: list[str]) -> pd.DataFrame:
    add_note(rows, is_skipped, description, notes)
    return rows[~is_skipped]


def add_note(rows: pd.DataFrame, is_affected: pd.Series | BoolArray, description: str, notes: list[str]) -> None:
    line_numbers = sorted(rows.index[is_affected])
    if len(line_numbers) == 1:
        notes.append(f"1 row {description} (line {line_numbers[0]})")
    elif line_numbers:
        listed_lines = ", ".join(map(str, line_numbers[:REPORTED_LINE_COUNT]))
        ellipsis = ", ..." if len(line_numbers) > REPORTED_LINE_COUNT else ""
        notes.append(f"{len(line_numbers)} rows {description} (lines {listed_lines}{ellipsis})")
