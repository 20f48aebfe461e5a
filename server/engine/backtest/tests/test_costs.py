import pytest

from engine.backtest.tests.builders import build_market, run_table
from engine.markets import Broker

SAME_DAY = ["1000 entry", "1000", "1100"]
TWO_DAYS = ["1000 entry", "1000", "2024-01-02 09:15 1100"]


def test_trade_closed_on_its_entry_date_pays_intraday_charges():
    assert run_table(SAME_DAY, quantity=400).metrics.charges == 200.62


@pytest.mark.parametrize(("broker", "expected"), [(Broker.ZERODHA, 931.42 + 15.34), (Broker.UPSTOX, 978.62 + 21.83)])
def test_trade_held_overnight_pays_the_brokers_delivery_charges(broker, expected):
    assert run_table(TWO_DAYS, build_market(broker=broker), quantity=400).metrics.charges == pytest.approx(expected)


def test_short_trade_pays_the_sale_tax_on_its_entry():
    metrics = run_table(["1100 entry", "1100", "1000"], side="sell", quantity=400).metrics

    assert (metrics.gross_pnl, metrics.charges) == (40_000, 200.62)


def test_pnl_is_net_of_charges_and_slippage_on_both_sides():
    assert run_table(SAME_DAY, quantity=400).metrics.pnl == pytest.approx(40_000 - 200.62 - 168)


def test_buy_and_hold_is_long_and_net_of_costs_whatever_the_strategy_does():
    result = run_table(TWO_DAYS, side="sell", quantity=400)

    assert result.buy_and_hold_pnl == pytest.approx(40_000 - 946.76 - 168)
