"""The sectors and baskets that a scanner can run over."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from django.db.models import QuerySet

from apps.accounts.models import User
from apps.market.models import Instrument
from apps.market.selectors import GroupKind, get_group_members, list_groups, select_listed_instruments
from apps.scanners.models import Scanner, UniverseKind
from engine.markets import EXCHANGE_BY_SEGMENT, Exchange, Segment

FUTURES_BASKET_NAMES = {
    Segment.CURRENCY_FUTURE.value: "All currency futures",
    Segment.COMMODITY_FUTURE.value: "All commodities",
}


class UniverseCategory(StrEnum):
    SAVED_LIST = "saved_list"
    INDEX = "index"
    FUTURES = "futures"
    SECTOR = "sector"


@dataclass(frozen=True, slots=True)
class UniverseOption:
    category: UniverseCategory
    value: str
    name: str
    member_count: int

    @property
    def kind(self) -> UniverseKind:
        return UniverseKind.SECTOR if self.category is UniverseCategory.SECTOR else UniverseKind.BASKET


def list_universe_options(user: User) -> list[UniverseOption]:
    """List every universe that `user` can choose, in the order of `UniverseCategory`."""
    options = [
        UniverseOption(UniverseCategory.SAVED_LIST, str(saved_list.id), saved_list.name, len(saved_list.symbols))
        for saved_list in user.saved_lists.order_by("name")
    ]
    options += [
        UniverseOption(UniverseCategory(group.kind), group.name, group.name, group.member_count)
        for group in list_groups()
    ]
    options += [
        UniverseOption(UniverseCategory.FUTURES, segment, name, member_count)
        for segment, name in FUTURES_BASKET_NAMES.items()
        if (member_count := select_dynamic_contracts(segment).count())
    ]
    return sorted(options, key=lambda option: list(UniverseCategory).index(option.category))


def get_universe_name(scanner: Scanner) -> str:
    if scanner.saved_list:
        return scanner.saved_list.name
    return FUTURES_BASKET_NAMES.get(scanner.universe_value, scanner.universe_value)


def select_members(scanner: Scanner) -> QuerySet[Instrument]:
    """Select the listed instruments of the scanner's universe. Dynamic contracts are not resolved."""
    if scanner.saved_list:
        return select_listed_instruments().filter(symbol__in=scanner.saved_list.symbols)
    if scanner.universe_kind == UniverseKind.SECTOR:
        return get_group_members(GroupKind.SECTOR, scanner.universe_value)
    if scanner.universe_value in FUTURES_BASKET_NAMES:
        return select_dynamic_contracts(scanner.universe_value)
    return get_group_members(GroupKind.INDEX, scanner.universe_value)


def select_dynamic_contracts(segment: str) -> QuerySet[Instrument]:
    return select_listed_instruments().filter(segment=segment, is_dynamic=True)


def list_exchanges(scanners: Sequence[Scanner]) -> list[set[Exchange]]:
    """Return the exchanges of each scanner's universe. Sectors and indices hold NSE equities."""
    symbols = {symbol for scanner in scanners if scanner.saved_list for symbol in scanner.saved_list.symbols}
    segments_by_symbol = dict(select_listed_instruments().filter(symbol__in=symbols).values_list("symbol", "segment"))

    def list_segments(scanner: Scanner) -> list[str]:
        if scanner.saved_list:
            return [segments_by_symbol[symbol] for symbol in scanner.saved_list.symbols if symbol in segments_by_symbol]
        return [scanner.universe_value] if scanner.universe_value in FUTURES_BASKET_NAMES else []

    return [
        {EXCHANGE_BY_SEGMENT[Segment(segment)] for segment in list_segments(scanner)} or {Exchange.NSE}
        for scanner in scanners
    ]
