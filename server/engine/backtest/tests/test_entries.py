from datetime import time

import pytest

from engine.backtest.instrument import backtest_instrument
from engine.backtest.signals import NoCandlesError
from engine.backtest.tests.builders import (
    MONDAY,
    build_group,
    build_history,
    build_market,
    build_rules,
    list_fills,
    run_table,
)
from engine.ist import to_timestamp

CLOSE_ABOVE_SMA = build_group(({"key": "close"}, ">", {"key": "sma", "params": {"period": 3}}))


def list_entry_times(result):
    return [fill[0] for fill in list_fills(result)]


def test_signal_fills_at_the_next_open():
    result = run_table(["100 entry", "101/102/101/102"])

    assert list_fills(result) == [("09:20", 101, "09:20", 102, "range_end")]


def test_signal_on_the_last_candle_makes_no_trade():
    assert list_fills(run_table(["100", "100 entry"])) == []


def test_signal_is_ignored_while_a_position_is_open():
    assert list_entry_times(run_table(["100 entry", "100 entry", "100"])) == ["09:20"]


def test_signal_counts_on_the_candle_that_stopped_the_position():
    assert list_entry_times(run_table(["100 entry", "100/100/97/97 entry", "97"])) == ["09:20", "09:25"]


def test_signal_is_ignored_at_the_close_that_meets_the_exit_condition():
    assert list_entry_times(run_table(["100 entry", "100 entry exit", "100", "100"])) == ["09:20"]


@pytest.mark.parametrize(("signal_time", "expected"), [("09:50", 0), ("09:55", 1), ("10:55", 1), ("11:00", 0)])
def test_entry_window_applies_to_the_fill_time_inclusively(signal_time, expected):
    result = run_table([f"{signal_time} 100 entry", "100"], entry_start_time="10:00", entry_end_time="11:00")

    assert len(result.trades) == expected


def test_daily_candle_fills_at_the_session_open_for_the_entry_window():
    assert len(run_table(["100 entry", "100"], timeframe="1D", entry_start_time="09:15").trades) == 1


def test_max_trades_per_day_resets_each_session():
    rows = ["100 entry", "100 exit", "100 entry", "100", "2024-01-02 10:00 100 entry", "100"]

    assert list_entry_times(run_table(rows, max_trades_per_day=1)) == ["09:20", "10:05"]


def test_quantity_comes_from_the_fill_price_and_the_initial_capital():
    rows = ["90 entry", "100/120/100/120 entry", "125"]

    assert run_table(rows, sizing="capital_pct", sizing_value=100).trades["quantity"].tolist() == [1000, 800]


def test_zero_quantity_is_counted_as_a_skip():
    result = run_table(["2000 entry", "2000"], sizing="capital_pct", sizing_value=1)

    assert (len(result.trades), result.skipped_entry_count) == (0, 1)


def test_warm_up_candles_feed_indicators_but_make_no_trades():
    history = build_history(["100", "101", "102", "103", "104"], start_timestamp=to_timestamp(MONDAY, time(9, 30)))

    result = backtest_instrument(build_rules(entry=CLOSE_ABOVE_SMA), [history], build_market())

    assert list_entry_times(result) == ["09:35"]


def test_history_without_candles_is_refused():
    with pytest.raises(NoCandlesError):
        run_table([])


def test_history_shorter_than_an_entry_indicator_is_reported():
    assert not run_table(["100", "101"], entry=CLOSE_ABOVE_SMA).has_enough_history


@pytest.mark.parametrize(("logic", "expected_time"), [("AND", time(9, 25)), ("OR", time(9, 15))])
def test_strategy_is_ready_when_its_entry_group_could_be_true(logic, expected_time):
    entry = build_group(({"key": "close"}, ">", 0), ({"key": "sma", "params": {"period": 3}}, ">", 0))

    result = run_table(["100"] * 4, entry=entry | {"logic": logic})

    assert result.ready_timestamp == to_timestamp(MONDAY, expected_time)


def test_leverage_is_the_largest_position_over_the_capital():
    result = run_table(["100 entry", "100"], build_market(contract_multiplier=10), quantity=300)

    assert result.max_leverage == 3
