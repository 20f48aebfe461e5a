"""The simulated market's instruments. Symbols and sectors are real; ISINs, tokens and expiry dates are not."""

import calendar
import csv
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import NamedTuple

from engine.markets import Exchange

EQUITIES_PATH = Path(__file__).with_name("equities.csv")
EQUITY_TICK_SIZE_BY_PRICE_LIMIT = {250: "0.01", 1_000: "0.05", 5_000: "0.1", 10_000: "0.5", 20_000: "1"}
DAILY_TURNOVER_BY_INDEX = {"Nifty 50": 8e9, "Nifty 500": 2e9}
SIMULATED_ISIN_PREFIX = "INESIM"
EVERY_MONTH = range(1, 13)
LISTED_CONTRACT_COUNT = 2


@dataclass(frozen=True, eq=False)
class SimulatedInstrument:
    """An equity or a futures contract. `symbol` is also Kite's `tradingsymbol`. Instances are cached, so unique."""

    symbol: str
    root: str
    name: str
    exchange: Exchange
    exchange_token: int
    sector: str
    reference_price: float
    daily_volatility: float
    daily_volume: float
    tick_size: Decimal
    multiplier: int = 1
    freeze_quantity: int = 100_000
    index_names: tuple[str, ...] = ()
    listing_date: date = date.min
    expiry: date | None = None

    @property
    def isin(self) -> str:
        return "" if self.expiry else f"{SIMULATED_ISIN_PREFIX}{self.exchange_token:06}"

    @property
    def upstox_segment(self) -> str:
        return {Exchange.NSE: "NSE_EQ", Exchange.CDS: "NCD_FO", Exchange.MCX: "MCX_FO"}[self.exchange]

    @property
    def upstox_key(self) -> str:
        return f"{self.upstox_segment}|{self.isin or self.exchange_token}"

    def is_listed(self, day: date) -> bool:
        return self.listing_date <= day <= (self.expiry or date.max)


class FuturesRoot(NamedTuple):
    root: str
    exchange: Exchange
    sector: str
    reference_price: float
    daily_volatility: float
    tick_size: str
    multiplier: int
    freeze_quantity: int
    expiry_day: int
    expiry_months: Sequence[int] = EVERY_MONTH


# Roots of one sector have the same underlying, so they share one price series.
FUTURES_ROOTS = (
    FuturesRoot("USDINR", Exchange.CDS, "Dollar", 89, 0.003, "0.0025", 1_000, 10_000, 27),
    FuturesRoot("EURINR", Exchange.CDS, "Euro", 103, 0.004, "0.0025", 1_000, 10_000, 27),
    FuturesRoot("GBPINR", Exchange.CDS, "Pound", 118, 0.004, "0.0025", 1_000, 10_000, 27),
    FuturesRoot("JPYINR", Exchange.CDS, "Yen", 58, 0.005, "0.0025", 1_000, 10_000, 27),
    FuturesRoot("GOLD", Exchange.MCX, "Gold", 125_000, 0.009, "1", 100, 10, 5, (2, 4, 6, 8, 10, 12)),
    FuturesRoot("GOLDM", Exchange.MCX, "Gold", 125_000, 0.009, "1", 10, 100, 5),
    FuturesRoot("SILVER", Exchange.MCX, "Silver", 160_000, 0.015, "1", 30, 20, 5, (3, 5, 7, 9, 12)),
    FuturesRoot("CRUDEOIL", Exchange.MCX, "Crude oil", 6_000, 0.018, "1", 100, 100, 19),
    FuturesRoot("CRUDEOILM", Exchange.MCX, "Crude oil", 6_000, 0.018, "1", 10, 1_000, 19),
    FuturesRoot("NATURALGAS", Exchange.MCX, "Natural gas", 310, 0.025, "0.1", 1_250, 48, 25),
    FuturesRoot("COPPER", Exchange.MCX, "Copper", 1_000, 0.01, "0.05", 2_500, 28, 31),
    FuturesRoot("ZINCMINI", Exchange.MCX, "Zinc", 290, 0.011, "0.05", 1_000, 100, 31),
)


@cache
def list_equities() -> list[SimulatedInstrument]:
    with EQUITIES_PATH.open(encoding="utf-8") as file:
        return [_build_equity(row, token) for token, row in enumerate(csv.DictReader(file), start=1_001)]


@cache
def list_instruments(day: date) -> list[SimulatedInstrument]:
    """Return the equities, and the contracts that trade on `day`."""
    return list_equities() + list_contracts(day, day)


def list_contracts(first_day: date, last_day: date) -> list[SimulatedInstrument]:
    """Return the contracts that trade on any day from `first_day` to `last_day`."""
    contracts = []
    for root in FUTURES_ROOTS:
        years = range(first_day.year - 1, last_day.year + 2)
        expiries = [_get_expiry(root, year, month) for year in years for month in root.expiry_months]
        for replaced_expiry, expiry in zip(expiries, expiries[LISTED_CONTRACT_COUNT:], strict=False):
            if replaced_expiry < last_day and first_day <= expiry:
                contracts.append(_build_contract(root, replaced_expiry + timedelta(days=1), expiry))
    return contracts


@cache
def index_by_upstox_key(day: date) -> dict[str, SimulatedInstrument]:
    return {instrument.upstox_key: instrument for instrument in list_instruments(day)}


@cache
def index_by_symbol(day: date) -> dict[str, SimulatedInstrument]:
    return {instrument.symbol: instrument for instrument in list_instruments(day)}


def _build_equity(row: dict[str, str], exchange_token: int) -> SimulatedInstrument:
    price = float(row["reference_price"])
    tick_size = next((size for limit, size in EQUITY_TICK_SIZE_BY_PRICE_LIMIT.items() if price < limit), "5")
    is_large_cap = row["index"] == "Nifty 50"
    return SimulatedInstrument(
        symbol=row["symbol"],
        root=row["symbol"],
        name=row["name"],
        exchange=Exchange.NSE,
        exchange_token=exchange_token,
        sector=row["sector"],
        reference_price=price,
        daily_volatility=0.013 if is_large_cap else 0.018,
        daily_volume=DAILY_TURNOVER_BY_INDEX[row["index"]] / price,
        tick_size=Decimal(tick_size),
        index_names=("Nifty 50", "Nifty 500") if is_large_cap else ("Nifty 500",),
    )


@cache
def _build_contract(root: FuturesRoot, listing_date: date, expiry: date) -> SimulatedInstrument:
    return SimulatedInstrument(
        symbol=f"{root.root}{expiry:%y%b}FUT".upper(),
        root=root.root,
        name=root.root,
        exchange=root.exchange,
        exchange_token=int(f"{FUTURES_ROOTS.index(root) + 10}{expiry:%y%m}"),
        sector=root.sector,
        reference_price=root.reference_price,
        daily_volatility=root.daily_volatility,
        daily_volume=400_000 if root.exchange is Exchange.CDS else 40_000,
        tick_size=Decimal(root.tick_size),
        multiplier=root.multiplier,
        freeze_quantity=root.freeze_quantity,
        listing_date=listing_date,
        expiry=expiry,
    )


def _get_expiry(root: FuturesRoot, year: int, month: int) -> date:
    _, day_count = calendar.monthrange(year, month)
    day = date(year, month, min(root.expiry_day, day_count))
    return day - timedelta(days=max(day.weekday() - calendar.FRIDAY, 0))
