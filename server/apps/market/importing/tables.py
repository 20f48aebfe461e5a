"""Reads a delimited text file, gzipped or not, by column name."""

import csv
import gzip
import zlib
from collections.abc import Collection, Iterator
from pathlib import Path

import pandas as pd

from apps.market.errors import CandleDataError

DELIMITERS = ",;\t"
MAX_HEADER_LINE_NUMBER = 50


def read_table(path: Path, required_columns: Collection[str]) -> pd.DataFrame:
    """Return the rows as stripped text, indexed by line number and with lower-case column names.

    The header is the first line that has all `required_columns`.
    """
    open_file = gzip.open if path.suffix.lower() == ".gz" else open
    try:
        with open_file(path, "rt", encoding="utf-8-sig", newline="") as lines:
            header_line_number, delimiter, columns = find_header(lines, required_columns)
            reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
            numbered_rows = [(header_line_number + reader.line_num, list(map(str.strip, row))) for row in reader]
    except (OSError, EOFError, UnicodeDecodeError, csv.Error, zlib.error) as error:
        raise CandleDataError(f"cannot be read as UTF-8 CSV: {error}") from error

    rows = {line_number: fit_row(row, len(columns), line_number) for line_number, row in numbered_rows}
    table = pd.DataFrame(list(rows.values()), index=list(rows), columns=columns, dtype=str)
    return table.loc[:, table.columns != ""]


def find_header(lines: Iterator[str], required_columns: Collection[str]) -> tuple[int, str, list[str]]:
    """Consume `lines` up to the header, and return its line number, delimiter and column names."""
    for line_number, line in zip(range(1, MAX_HEADER_LINE_NUMBER + 1), lines, strict=False):
        for delimiter in DELIMITERS:
            cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True), [])
            columns = [cell.strip().lower() for cell in cells]
            if not set(required_columns) <= set(columns):
                continue
            if repeated_columns := sorted({name for name in columns if name and columns.count(name) > 1}):
                raise CandleDataError(f"line {line_number}: the header repeats {', '.join(repeated_columns)}")
            return line_number, delimiter, columns
    raise CandleDataError(f"no header with the columns {', '.join(required_columns)}")


def fit_row(row: list[str], column_count: int, line_number: int) -> list[str]:
    """Pad `row` to `column_count` cells, or drop its empty trailing cells."""
    if any(row[column_count:]):
        raise CandleDataError(f"line {line_number}: {len(row)} fields, but the header has {column_count}")
    return row[:column_count] + [""] * (column_count - len(row))


def refuse_invalid_cells(cells: pd.Series, is_invalid: pd.Series, problem: str) -> None:
    """Raise an error that names the line, column and text of the first invalid cell, if there is one."""
    if is_invalid.any():
        line_number, text = next(cells[is_invalid].items())
        raise CandleDataError(f"line {line_number}: {cells.name} {text!r:.60} {problem}")


def find_empty_rows(table: pd.DataFrame) -> pd.Series:
    return (table == "").all(axis="columns")
