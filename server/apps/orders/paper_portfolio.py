from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import F, Q, Sum
from django.utils import timezone

from apps.accounts.models import User
from apps.market.models import Instrument
from apps.market.quotes import Quote, get_quotes
from apps.orders.models import PaperPosition
from apps.orders.paper import compute_paper_result
from apps.orders.selectors import get_start_of_today
from engine.markets import Side


@dataclass(frozen=True, kw_only=True)
class PaperValuation:
    """An open paper position at `last_price`. `quantity` is negative when short."""

    id: UUID
    instrument: Instrument
    product: str
    quantity: int
    average_price: float
    last_price: float
    charges: float
    pnl: float
    opened_at: datetime


@dataclass(frozen=True, kw_only=True)
class PaperPortfolio:
    positions: list[PaperValuation]
    realised_pnl_today: float
    realised_pnl_total: float


def get_paper_portfolio(user: User) -> PaperPortfolio:
    positions = user.paper_positions.filter(closed_at__isnull=True).select_related("instrument").order_by("-created_at")
    quotes = get_quotes([position.instrument for position in positions])
    net_pnl = F("gross_pnl") - F("charges")
    return PaperPortfolio(
        positions=[value_paper_position(position, quotes.get(position.instrument.symbol)) for position in positions],
        **user.paper_positions.aggregate(
            realised_pnl_today=Sum(net_pnl, filter=Q(closed_at__gte=get_start_of_today()), default=0.0),
            realised_pnl_total=Sum(net_pnl, default=0.0),
        ),
    )


def value_paper_position(position: PaperPosition, quote: Quote | None) -> PaperValuation:
    """Value an open `position` as if it closed now, so that its P&L is net of the charges on both sides."""
    last_price = quote.last_price if quote else position.entry_price
    result = compute_paper_result(position, last_price, timezone.now())
    return PaperValuation(
        id=position.id,
        instrument=position.instrument,
        product=position.product,
        quantity=position.quantity * Side(position.side).sign,
        average_price=position.entry_price,
        last_price=last_price,
        charges=result.charges,
        pnl=result.net_pnl,
        opened_at=position.created_at,
    )
