from dataclasses import dataclass
from enum import StrEnum

from django.db.models import Case, Count, Exists, F, OuterRef, Q, QuerySet, When
from django.utils import timezone

from apps.market.models import CandleBlock, Instrument
from engine.markets import Segment

MAX_SEARCH_RESULT_COUNT = 50


class GroupKind(StrEnum):
    INDEX = "index"
    SECTOR = "sector"


NAME_FIELD_BY_KIND = {GroupKind.INDEX: "indices__name", GroupKind.SECTOR: "sector"}


@dataclass(frozen=True, slots=True)
class InstrumentGroup:
    kind: GroupKind
    name: str
    member_count: int


def select_listed_instruments() -> QuerySet[Instrument]:
    """Select the instruments that are neither delisted nor expired."""
    return Instrument.objects.filter(is_active=True).exclude(expiry__lt=timezone.localdate())


def search_instruments(
    search: str = "", segment: Segment | None = None, *, is_undated: bool = False
) -> list[Instrument]:
    """Find the instruments whose symbol or name contains every word of `search`, best match first.

    Among equal matches, those with candles and those in more indices come first, and a dynamic contract precedes its
    dated contracts. An empty `search` therefore lists the most prominent instruments.
    """
    words = search.split()
    instruments = select_listed_instruments().filter(
        *(Q(symbol__icontains=word) | Q(name__icontains=word) for word in words)
    )
    if segment:
        instruments = instruments.filter(segment=segment)
    if is_undated:
        instruments = instruments.filter(expiry=None)
    match_rank = Case(
        When(symbol__iexact="".join(words), then=0),
        When(symbol__istartswith="".join(words), then=1),
        When(name__istartswith=" ".join(words), then=2),
        default=3,
    )
    ranked_instruments = instruments.alias(index_count=Count("indices")).order_by(
        match_rank,
        F("expiry").asc(nulls_first=True),
        Exists(CandleBlock.objects.filter(instrument=OuterRef("id"))).desc(),
        "-index_count",
        "symbol",
    )
    return list(ranked_instruments[:MAX_SEARCH_RESULT_COUNT])


def list_groups() -> list[InstrumentGroup]:
    """List the indices, then the sectors, that have listed members."""
    return [
        InstrumentGroup(kind, name, member_count)
        for kind, field in NAME_FIELD_BY_KIND.items()
        for name, member_count in select_listed_instruments().values_list(field).annotate(Count("id")).order_by(field)
        if name
    ]


def get_group_members(kind: GroupKind, name: str) -> QuerySet[Instrument]:
    return select_listed_instruments().filter(**{NAME_FIELD_BY_KIND[kind]: name})
