from typing import Any
from uuid import UUID

from django.conf import settings
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from apps.accounts.models import User
from apps.deployments.choices import RUNNING_STATES, DeploymentState, SignalKind, Validity
from apps.deployments.models import Bot, Deployment, Position, Signal
from apps.deployments.validity import compute_expiry
from apps.market.calendars import get_calendars
from apps.market.futures import resolve_contracts
from apps.market.models import Instrument
from apps.market.quotes import QuoteState, get_market_states
from apps.orders.models import IS_STOP_LOSS, IS_WORKING, WORKING_STATUSES, Order
from apps.strategies.selectors import get_strategy
from engine.markets import EXCHANGE_BY_SEGMENT, Exchange, Segment


def get_deployment(user: User, deployment_id: UUID) -> Deployment:
    return get_object_or_404(user.deployments, id=deployment_id)


def get_bot(user: User, bot_id: int) -> Bot:
    bots = Bot.objects.select_related("deployment__user", "instrument", "cursor")
    return get_object_or_404(bots, id=bot_id, deployment__user=user)


def get_signal(user: User, signal_id: UUID) -> Signal:
    signals = Signal.objects.select_related("deployment", "instrument", "order", "position")
    return get_object_or_404(signals, id=signal_id, deployment__user=user)


def get_position(user: User, position_id: UUID) -> Position:
    return get_object_or_404(Position.objects.select_related("entry_order"), id=position_id, deployment__user=user)


def select_deployments(user: User, *, is_monitoring: bool | None = None, **filters: Any) -> QuerySet[Deployment]:
    deployments = user.deployments.filter(**filters)
    if is_monitoring is None:
        return deployments
    condition = Q(state__in=RUNNING_STATES) | Exists(select_monitored_positions().filter(deployment=OuterRef("id")))
    return deployments.filter(condition if is_monitoring else ~condition)


def select_monitored_positions() -> QuerySet[Position]:
    return Position.objects.filter(closed_at=None).exclude(deployment__state=DeploymentState.STOPPED)


def select_working_entries() -> QuerySet[Signal]:
    return Signal.objects.filter(kind=SignalKind.ENTRY, order__status__in=WORKING_STATUSES)


def select_working_stops() -> QuerySet[Order]:
    return Order.objects.filter(IS_WORKING, IS_STOP_LOSS).select_related("instrument")


def list_segments(*states: QuoteState) -> list[Segment]:
    """Return the segments whose exchange is in one of `states` now."""
    market_states = get_market_states()
    return [segment for segment, exchange in EXCHANGE_BY_SEGMENT.items() if market_states[exchange] in states]


def count_active_deployments(user_id: UUID) -> int:
    deployments = Deployment.objects.filter(user_id=user_id, state=DeploymentState.ACTIVE)
    return deployments.filter(expires_at__gt=timezone.now()).count()


def get_summary(user: User) -> dict[str, Any]:
    return {
        "active_count": count_active_deployments(user.id),
        "max_active_count": settings.MAX_ACTIVE_DEPLOYMENTS,
        "monitoring_count": select_deployments(user, is_monitoring=True).count(),
    }


def get_deployment_options(user: User, strategy_id: UUID) -> dict[str, Any]:
    instruments = Instrument.objects.filter(symbol__in=get_strategy(user, strategy_id).instruments)
    # A draft can be without instruments.
    calendars = get_calendars([instrument.exchange for instrument in instruments] or [Exchange.NSE]).values()
    contracts = resolve_contracts(instruments)
    return get_summary(user) | {
        "validities": [
            {"validity": validity, "expires_at": compute_expiry(validity, calendars)} for validity in Validity
        ],
        "dynamic_contracts": [
            {"symbol": instrument.symbol, "contract": contracts.get(instrument.symbol)}
            for instrument in instruments
            if instrument.is_dynamic
        ],
    }
