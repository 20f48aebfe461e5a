"""Names of futures contracts, and the contract that a dynamic contract stands for on each date."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta

from django.conf import settings
from django.db.models import QuerySet
from django.utils import timezone

from apps.market.calendars import get_calendar, get_calendars
from apps.market.errors import NoCurrentContractError
from apps.market.models import Instrument
from engine.calendar import TradingCalendar
from engine.markets import Segment


@dataclass(frozen=True, slots=True)
class ContractPeriod:
    """The dates, both inclusive, on which a dynamic contract stands for `contract`."""

    contract: Instrument
    start_date: date
    end_date: date


def format_future_symbol(root: str, expiry: date | None, *, is_weekly: bool = False) -> str:
    """Return the symbol of a contract, or of the root's dynamic contract if `expiry` is None."""
    if expiry is None:
        # The bare root can be an equity's symbol: SILVER is also an ETF.
        return f"{root}-FUT"
    return f"{root}{expiry:{'%y%b%d' if is_weekly else '%y%b'}}FUT".upper()


def format_future_name(root: str, expiry: date | None) -> str:
    return f"{root} current contract" if expiry is None else f"{root} {expiry.day} {expiry:%b %Y} future"


def resolve_contract(instrument: Instrument, day: date | None = None) -> Instrument:
    """Return the instrument that trades for `instrument` on `day`, which defaults to today."""
    contract = resolve_contracts([instrument], day).get(instrument.symbol)
    if contract is None:
        raise NoCurrentContractError(f"{instrument.root} has no contract that is open for new positions.")
    return contract


def resolve_contracts(instruments: Iterable[Instrument], day: date | None = None) -> dict[str, Instrument]:
    """Map each symbol to the instrument that trades for it on `day`: itself, unless it is dynamic.

    A dynamic contract is omitted if none of its contracts is safe to enter.
    """
    instruments = list(instruments)
    resolved = {instrument.symbol: instrument for instrument in instruments if not instrument.is_dynamic}
    dynamic_instruments = [instrument for instrument in instruments if instrument.is_dynamic]
    if not dynamic_instruments:
        return resolved

    day = day or timezone.localdate()
    calendars = get_calendars(instrument.exchange for instrument in dynamic_instruments)
    safe_contracts = defaultdict(list)
    for contract in select_monthly_contracts([instrument.root for instrument in dynamic_instruments], day):
        if day <= get_last_entry_date(contract, calendars[contract.exchange]):
            safe_contracts[contract.segment, contract.root].append(contract)
    for instrument in dynamic_instruments:
        if contracts := safe_contracts[instrument.segment, instrument.root]:
            resolved[instrument.symbol] = contracts[0]
    return resolved


def get_contract_periods(instrument: Instrument, start_date: date, end_date: date) -> list[ContractPeriod]:
    """Divide an inclusive date range among the contracts of `instrument`. One that is not dynamic has one period."""
    if not instrument.is_dynamic:
        return [ContractPeriod(instrument, start_date, end_date)]

    calendar = get_calendar(instrument.exchange)
    periods = []
    for contract in select_monthly_contracts([instrument.root], start_date).filter(segment=instrument.segment):
        period_end_date = min(get_last_entry_date(contract, calendar), end_date)
        if start_date <= period_end_date:
            periods.append(ContractPeriod(contract, start_date, period_end_date))
            start_date = period_end_date + timedelta(days=1)
    return periods


def get_last_entry_date(contract: Instrument, calendar: TradingCalendar) -> date:
    """Return the last session that is followed by more than the roll's day count of sessions, expiry included."""
    if contract.expiry is None:
        raise ValueError(f"contract {contract.symbol} has no expiry")
    is_cash_settled = (
        contract.segment == Segment.CURRENCY_FUTURE or contract.root in settings.CASH_SETTLED_COMMODITY_ROOTS
    )
    roll_day_count = settings.CASH_SETTLED_ROLL_DAY_COUNT if is_cash_settled else settings.DELIVERY_ROLL_DAY_COUNT
    return calendar.add_trading_days(contract.expiry, -roll_day_count - 1)


def select_monthly_contracts(roots: list[str], min_expiry: date) -> QuerySet[Instrument]:
    return Instrument.objects.filter(root__in=roots, is_weekly=False, expiry__gte=min_expiry).order_by("expiry")
