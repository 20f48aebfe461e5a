from datetime import date

import pytest

from engine.backtest.instrument import backtest_instrument
from engine.backtest.tests.builders import build_history, build_market, build_rules, list_fills
from engine.ist import to_timestamp
from engine.markets import Segment


def run_roll(near_rows, far_rows):
    histories = [build_history(near_rows), build_history(far_rows, start_timestamp=to_timestamp(date(2024, 1, 2)))]
    market = build_market(segment=Segment.COMMODITY_FUTURE, contract_multiplier=10, slippage_pct=0)
    return backtest_instrument(build_rules(quantity=1), histories, market)


def test_position_closes_at_the_roll():
    result = run_roll(["100 entry", "100", "101"], ["2024-01-02 09:15 108"])

    assert list_fills(result) == [("09:20", 100, "09:25", 101, "contract_roll")]


def test_equity_continues_across_the_roll():
    result = run_roll(["100 entry", "100", "101"], ["2024-01-02 09:15 108 entry", "108", "110"])

    assert result.metrics.gross_pnl == pytest.approx(30)
    assert result.equity.values[-1] == pytest.approx(100_000 + result.metrics.pnl)


def test_gap_between_contracts_is_not_buy_and_hold_profit():
    result = run_roll(["100", "100"], ["2024-01-02 09:15 108", "108"])

    assert -5 < result.buy_and_hold_pnl < 0


def test_signal_on_the_close_before_the_roll_fills_in_the_new_contract():
    result = run_roll(["15:25 100"], ["15:25 107 entry", "2024-01-02 09:15 108"])

    assert list_fills(result) == [("09:15", 108, "09:15", 108, "range_end")]


def test_contract_without_candles_is_left_out():
    assert list_fills(run_roll(["100 entry", "100"], [])) == [("09:20", 100, "09:20", 100, "range_end")]
