"""Brokerage and statutory charges. Turnover is price x quantity x contract multiplier, in rupees."""

from dataclasses import dataclass, replace
from typing import Generic, NamedTuple, TypeVar

import numpy as np

from engine.arrays import FloatArray
from engine.markets import Broker, HoldingMode, Segment, Side

SEBI_PCT = 0.0001
GST_PCT = 18
RUPEE_DECIMALS = 0
PAISA_DECIMALS = 2
# Makes an exact half round up although its binary representation is slightly lower.
HALF_UP_OFFSET = 0.5 + 1e-7

Amount = TypeVar("Amount", float, FloatArray)


class Charges(NamedTuple, Generic[Amount]):
    """The lines of a contract note in rupees. `transaction_tax` is STT for equities and CTT for commodities."""

    brokerage: Amount
    transaction_tax: Amount
    exchange_fee: Amount
    sebi_fee: Amount
    stamp_duty: Amount
    gst: Amount
    depository_fee: Amount

    @property
    def total(self) -> Amount:
        return round_half_up(sum(self[1:], start=self.brokerage))


@dataclass(frozen=True, slots=True, kw_only=True)
class ChargeRates:
    """Percentages of turnover. Brokerage per order is at most `max_brokerage`, and flat if `brokerage_pct` is None."""

    exchange_pct: float
    stamp_duty_pct: float
    buy_tax_pct: float = 0
    sell_tax_pct: float = 0
    tax_decimals: int = RUPEE_DECIMALS
    brokerage_pct: float | None = None
    max_brokerage: float = 20
    depository_fee: float = 0


DELIVERY = ChargeRates(exchange_pct=0.00307, stamp_duty_pct=0.015, buy_tax_pct=0.1, sell_tax_pct=0.1)
INTRADAY = ChargeRates(exchange_pct=0.00307, stamp_duty_pct=0.003, sell_tax_pct=0.025)
CURRENCY = ChargeRates(exchange_pct=0.0004, stamp_duty_pct=0.0001)
COMMODITY = ChargeRates(exchange_pct=0.0021, stamp_duty_pct=0.002, sell_tax_pct=0.01, tax_decimals=PAISA_DECIMALS)

DELIVERY_RATES = {
    Broker.ZERODHA: replace(DELIVERY, max_brokerage=0, depository_fee=15.34),
    Broker.UPSTOX: replace(DELIVERY, depository_fee=21.83),
}
NON_DELIVERY_RATES = {
    (Broker.ZERODHA, Segment.EQUITY): replace(INTRADAY, brokerage_pct=0.03),
    (Broker.ZERODHA, Segment.CURRENCY_FUTURE): replace(CURRENCY, brokerage_pct=0.03),
    (Broker.ZERODHA, Segment.COMMODITY_FUTURE): replace(COMMODITY, brokerage_pct=0.03),
    (Broker.UPSTOX, Segment.EQUITY): replace(INTRADAY, brokerage_pct=0.1),
    (Broker.UPSTOX, Segment.CURRENCY_FUTURE): replace(CURRENCY, brokerage_pct=0.05),
    (Broker.UPSTOX, Segment.COMMODITY_FUTURE): replace(COMMODITY, brokerage_pct=0.05),
}


def get_charge_rates(broker: Broker, segment: Segment, holding_mode: HoldingMode) -> ChargeRates:
    if segment == Segment.EQUITY and holding_mode == HoldingMode.OVERNIGHT:
        return DELIVERY_RATES[broker]
    return NON_DELIVERY_RATES[broker, segment]


def compute_charges(rates: ChargeRates, buy_turnover: Amount, sell_turnover: Amount) -> Charges[Amount]:
    """Return the charges of each pair of one buy order and one sell order. A turnover of 0 means no order."""
    turnover = buy_turnover + sell_turnover
    brokerage = round_half_up(compute_brokerage(rates, buy_turnover) + compute_brokerage(rates, sell_turnover))
    transaction_tax = (buy_turnover * rates.buy_tax_pct + sell_turnover * rates.sell_tax_pct) / 100
    exchange_fee = round_half_up(turnover * rates.exchange_pct / 100)
    sebi_fee = round_half_up(turnover * SEBI_PCT / 100)
    return Charges(
        brokerage=brokerage,
        transaction_tax=round_half_up(transaction_tax, rates.tax_decimals),
        exchange_fee=exchange_fee,
        sebi_fee=sebi_fee,
        stamp_duty=round_half_up(buy_turnover * rates.stamp_duty_pct / 100, RUPEE_DECIMALS),
        gst=round_half_up((brokerage + exchange_fee + sebi_fee) * GST_PCT / 100),
        depository_fee=np.sign(sell_turnover) * rates.depository_fee,
    )


def compute_order_charges(rates: ChargeRates, side: Side, turnover: float) -> Charges[float]:
    """Return the charges of one order. A delivery sale includes the depository fee, which is due once a day."""
    buy_turnover, sell_turnover = (turnover, 0.0) if side == Side.BUY else (0.0, turnover)
    return compute_charges(rates, buy_turnover, sell_turnover)


def sum_charges(charges: Charges[FloatArray]) -> Charges[float]:
    return Charges(*np.sum(charges, axis=1).round(PAISA_DECIMALS).tolist())


def compute_brokerage(rates: ChargeRates, turnover: Amount) -> Amount:
    if rates.brokerage_pct is None:
        return np.sign(turnover) * rates.max_brokerage
    return np.minimum(turnover * rates.brokerage_pct / 100, rates.max_brokerage)


def round_half_up(amounts: Amount, decimals: int = PAISA_DECIMALS) -> Amount:
    scale = 10**decimals
    return np.floor(amounts * scale + HALF_UP_OFFSET) / scale
