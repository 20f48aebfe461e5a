import gzip
from datetime import date, time

import pytest

from apps.market.errors import CandleDataError
from apps.market.importing.candle_files import parse_file_name, read_candle_file
from engine.candles import Candle
from engine.ist import to_timestamp
from engine.timeframes import Timeframe

HEADER = "timestamp,open,high,low,close,volume"
ROW = "2024-01-15T09:15:00+05:30,1000,1012,990,1001.5,500"
EXPECTED_CANDLE = Candle(to_timestamp(date(2024, 1, 15), time(9, 15)), 1000, 1012, 990, 1001.5, 500)


@pytest.fixture
def read_lines(tmp_path):
    def read_as_file(*lines, name="INFY_1m.csv"):
        path = tmp_path / name
        path.write_bytes("\n".join(lines).encode())
        return read_candle_file(path)

    return read_as_file


def format_row(time_of_day, values="10,12,9,11,500"):
    return f"2024-01-15 {time_of_day},{values}"


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param([HEADER.upper(), ROW], id="header case"),
        pytest.param(["\ufeff" + HEADER, ROW], id="byte-order mark"),
        pytest.param([HEADER + "\r", ROW + "\r", ""], id="CRLF"),
        pytest.param([HEADER.replace(",", ";"), ROW.replace(",", ";")], id="semicolons"),
        pytest.param([HEADER.replace(",", "\t"), ROW.replace(",", "\t")], id="tabs"),
        pytest.param(["INFY, one minute", "", HEADER, ROW], id="title"),
        pytest.param([HEADER + ",oi", ROW + ",7"], id="extra column"),
        pytest.param(["volume,close,low,high,open,date", "500,1001.5,990,1012,1000,2024-01-15 09:15"], id="order"),
        pytest.param([HEADER, '2024-01-15 09:15,"1,000","1,012",990,"1,001.5",500'], id="thousands separators"),
        pytest.param(["date,time,open,high,low,close,volume", "20240115,09:15,1000,1012,990,1001.5,500"], id="split"),
    ],
)
def test_the_layout_changes_nothing(read_lines, lines):
    assert read_lines(*lines).candles.to_rows() == [EXPECTED_CANDLE]


@pytest.mark.parametrize(
    "text",
    [
        "2024-01-15 09:15",
        "2024-01-15T03:45:00Z",
        "20240115T034500Z",
        "15/01/2024 09:15",
        "01/15/2024 09:15",
        "15-Jan-2024 09:15",
        "1705290300",
        "1705290300000",
    ],
)
def test_an_unambiguous_time_is_read_in_any_format(read_lines, text):
    assert read_lines(HEADER, f"{text},1,1,1,1,1").candles.timestamp.tolist() == [EXPECTED_CANDLE.timestamp]


def test_a_gzipped_file_is_read(tmp_path):
    path = tmp_path / "M&M_1m.csv.gz"
    path.write_bytes(gzip.compress(f"{HEADER}\n{ROW}".encode()))

    assert parse_file_name(path) == ("M&M", Timeframe.MINUTE_1)
    assert read_candle_file(path).candles.to_rows() == [EXPECTED_CANDLE]


def test_a_truncated_gzip_file_is_refused(tmp_path):
    path = tmp_path / "INFY_1m.csv.gz"
    path.write_bytes(gzip.compress(f"{HEADER}\n{ROW}".encode())[:-6])

    with pytest.raises(CandleDataError, match="cannot be read"):
        read_candle_file(path)


def test_the_files_precision_is_kept(read_lines):
    assert read_lines(HEADER, format_row("09:15", "1,2,1,1.2345678901234567,0")).candles.close[0] == 1.2345678901234567


def test_rows_are_sorted(read_lines):
    candles = read_lines(HEADER, format_row("09:16", "2,2,2,2,0"), format_row("09:15", "1,1,1,1,0")).candles

    assert candles.close.tolist() == [1, 2]


@pytest.mark.parametrize(
    ("line", "expected_note"),
    [
        (ROW, "ignored as an exact duplicate"),
        (",,,,,", "ignored as empty"),
        (format_row("09:16", "10,12,9,,500"), "skipped for a missing or non-positive price"),
        (format_row("09:16", "10,12,0,11,500"), "skipped for a missing or non-positive price"),
        (format_row("09:07"), "skipped before the open"),
        (format_row("15:30"), "skipped at the close"),
    ],
)
def test_a_skipped_row_is_reported_with_its_line(read_lines, line, expected_note):
    candle_file = read_lines("Title", HEADER, ROW, line)

    assert candle_file.candles.to_rows() == [EXPECTED_CANDLE]
    assert candle_file.notes == [f"1 row {expected_note} (line 4)"]


def test_a_session_that_ran_late_is_kept(read_lines):
    assert len(read_lines(HEADER, format_row("15:30"), format_row("15:31")).candles) == 2


def test_high_and_low_become_the_extremes(read_lines):
    candle_file = read_lines(HEADER, format_row("09:15", "13,9,12,11,500"))

    assert candle_file.candles.to_rows()[0][1:5] == (13, 13, 9, 11)
    assert candle_file.notes == ["1 row repaired in high or low (line 2)"]


@pytest.mark.parametrize("time_of_day", ["00:00", "15:30"])
def test_a_daily_row_starts_at_midnight(read_lines, time_of_day):
    candles = read_lines(HEADER, format_row(time_of_day), name="INFY_1D.csv").candles

    assert candles.timestamp.tolist() == [to_timestamp(date(2024, 1, 15))]


@pytest.mark.parametrize(
    ("lines", "expected_message"),
    [
        ([HEADER, ROW, format_row("09:15")], "lines 2 and 3 have the same time"),
        ([HEADER, "01/02/2024 09:15,1,1,1,1,1"], "line 2: .* ambiguous day and month"),
        ([HEADER, ROW, "yesterday,1,1,1,1,1"], "line 3: timestamp 'yesterday' is not a date"),
        ([HEADER, "0024-01-15 09:15,1,1,1,1,1"], "line 2: .* is not a date"),
        ([HEADER, "202401150915,1,1,1,1,1"], "line 2: .* is not a date"),
        ([HEADER, format_row("09:15", '1,1,1,"1,5",1')], "line 2: close '1,5' is not a number"),
        ([HEADER, format_row("09:15", "1,inf,1,1,1")], "line 2: high 'inf' is not finite"),
        ([HEADER, format_row("09:15", "1,1,1,1,-1")], "line 2: volume '-1' is negative"),
        ([HEADER, format_row("09:15:59")], "line 2: .* start of a minute"),
        ([HEADER, ROW + ",9"], "line 2: 7 fields"),
        ([HEADER], "no usable candles"),
        ([ROW], "no header"),
    ],
)
def test_an_invalid_file_is_refused_with_the_cause(read_lines, lines, expected_message):
    with pytest.raises(CandleDataError, match=expected_message):
        read_lines(*lines)
