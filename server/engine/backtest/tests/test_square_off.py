from datetime import time

import pytest

from engine.backtest.tests.builders import MONDAY, build_market, list_fills, run_table
from engine.calendar import Session
from engine.ist import to_timestamp

NEXT_SESSION = "2024-01-02 09:15 105"


def run_intraday(rows, **overrides):
    return list_fills(run_table([*rows, NEXT_SESSION], holding_mode="intraday", **overrides))


@pytest.mark.parametrize("square_off_time", [None, "15:25"])
def test_position_closes_on_the_last_candle_that_ends_by_the_cutoff(square_off_time):
    fills = run_intraday(["14:50 100 entry", "100", "100/101/100/101", "102"], square_off_time=square_off_time)

    assert fills == [("14:55", 100, "15:00", 101, "square_off")]


def test_square_off_time_rounds_down_to_a_candle_end():
    fills = run_intraday(["11:45 100 entry", "100", "101", "102"], square_off_time="12:03")

    assert fills == [("11:50", 100, "11:55", 101, "square_off")]


def test_hourly_square_off_candle_is_anchored_at_the_open():
    fills = run_intraday(["11:15 100 entry", "100", "101", "102"], timeframe="1h")

    assert fills == [("12:15", 100, "13:15", 101, "square_off")]


def test_cutoff_follows_a_special_session():
    session = Session(to_timestamp(MONDAY, time(18, 15)), to_timestamp(MONDAY, time(19, 15)))

    fills = run_intraday(["18:35 100 entry", "100", "101", "102"], market=build_market({MONDAY: session}))

    assert fills == [("18:40", 100, "18:45", 101, "square_off")]


def test_stop_precedes_the_square_off():
    assert run_intraday(["14:55 100 entry", "100/100/97/99"]) == [("15:00", 100, "15:00", 98, "stop_loss")]


def test_missing_square_off_candle_exits_at_the_next_open():
    fills = run_intraday(["14:50 100 entry", "100", "15:10 101/101/90/90"])

    assert fills == [("14:55", 100, "15:10", 101, "square_off")]


def test_session_that_ends_early_exits_at_its_last_close():
    assert run_intraday(["100 entry", "100/101/100/101"]) == [("09:20", 100, "09:20", 101, "square_off")]


@pytest.mark.parametrize(
    "rows",
    [
        pytest.param(["15:00 100 entry", "100"], id="on the square-off candle"),
        pytest.param(["15:10 100 entry", "100"], id="after the square-off candle"),
        pytest.param(["14:55 100 entry", "15:10 100"], id="with its next candle after the cutoff"),
        pytest.param(["11:00 100 entry"], id="on the last candle of the day"),
    ],
)
def test_late_intraday_signal_is_ignored(rows):
    assert run_intraday(rows) == []


def test_overnight_signal_on_the_last_candle_fills_in_the_next_session():
    assert list_fills(run_table(["15:25 100 entry", NEXT_SESSION])) == [("09:15", 105, "09:15", 105, "range_end")]


def test_daily_strategy_is_never_squared_off():
    result = run_table(["100 entry", "100", "103"], timeframe="1D", holding_mode="intraday")

    assert list_fills(result) == [("00:00", 100, "00:00", 103, "range_end")]
