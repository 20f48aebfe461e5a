import numpy as np
import pytest

from engine.charges import Charges, compute_charges, compute_order_charges, get_charge_rates, sum_charges
from engine.markets import Broker, HoldingMode, Segment, Side

DELIVERY = (Segment.EQUITY, HoldingMode.OVERNIGHT)
INTRADAY = (Segment.EQUITY, HoldingMode.INTRADAY)
CURRENCY = (Segment.CURRENCY_FUTURE, HoldingMode.OVERNIGHT)
COMMODITY = (Segment.COMMODITY_FUTURE, HoldingMode.OVERNIGHT)


def compute_round_trip(broker, product, buy_turnover, sell_turnover):
    rates = get_charge_rates(broker, *product)
    return sum_charges(compute_charges(rates, np.array([buy_turnover]), np.array([sell_turnover])))


@pytest.mark.parametrize(
    ("broker", "expected"),
    [
        (Broker.ZERODHA, Charges(0, 840, 25.79, 0.84, 60, 4.79, 15.34)),
        (Broker.UPSTOX, Charges(40, 840, 25.79, 0.84, 60, 11.99, 21.83)),
    ],
)
def test_delivery_round_trip(broker, expected):
    assert compute_round_trip(broker, DELIVERY, 400_000, 440_000) == expected


@pytest.mark.parametrize("broker", Broker)
@pytest.mark.parametrize(
    ("product", "turnovers", "expected", "expected_total"),
    [
        (INTRADAY, (400_000, 440_000), Charges(40, 110, 25.79, 0.84, 12, 11.99, 0), 200.62),
        (CURRENCY, (88_330, 88_352.5), Charges(40, 0, 0.71, 0.18, 0, 7.36, 0), 48.25),
        (COMMODITY, (250_000, 252_000), Charges(40, 25.2, 10.54, 0.5, 5, 9.19, 0), 90.43),
    ],
)
def test_non_delivery_round_trip(broker, product, turnovers, expected, expected_total):
    charges = compute_round_trip(broker, product, *turnovers)

    assert (charges, charges.total) == (expected, expected_total)


@pytest.mark.parametrize(("broker", "expected"), [(Broker.ZERODHA, 6), (Broker.UPSTOX, 20)])
def test_small_orders_pay_percentage_brokerage(broker, expected):
    assert compute_round_trip(broker, INTRADAY, 10_000, 10_000).brokerage == expected


@pytest.mark.parametrize(
    ("side", "expected"),
    [
        (Side.BUY, Charges(20, 400, 12.28, 0.4, 60, 5.88, 0)),
        (Side.SELL, Charges(20, 400, 12.28, 0.4, 0, 5.88, 21.83)),
    ],
)
def test_one_order_pays_only_the_charges_of_its_side(side, expected):
    assert compute_order_charges(get_charge_rates(Broker.UPSTOX, *DELIVERY), side, 400_000) == expected


def test_half_a_rupee_of_tax_rounds_up():
    assert compute_round_trip(Broker.ZERODHA, INTRADAY, 10_000, 10_000).transaction_tax == 3
