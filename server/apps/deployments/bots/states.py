"""Locks and loads the few bots that have something to do, in a constant number of queries."""

from collections.abc import Collection
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q

from apps.accounts.models import User
from apps.brokers.selectors import get_charges_brokers
from apps.deployments.bots.strategies import DeployedStrategy, load_strategies
from apps.deployments.locks import lock_users
from apps.deployments.models import Bot, Deployment, Position, Signal
from apps.deployments.risk import RiskStatus, load_risk_statuses
from apps.deployments.selectors import select_working_entries
from apps.orders.models import PaperPosition
from engine.ist import to_date, to_datetime, to_timestamp
from engine.markets import Broker


class TradePeriod(NamedTuple):
    entry_timestamp: float
    exit_timestamp: float


@dataclass(kw_only=True)
class BotState:
    id: int
    user: User
    deployment: Deployment
    strategy: DeployedStrategy
    charges_broker: Broker
    is_awaiting_reset: bool
    has_working_entry: bool
    # Shared by the user's bots of one deployment type. None if the user has set no limits.
    risk: RiskStatus | None = None
    position: Position | None = None
    trade_periods: list[TradePeriod] = field(default_factory=list)
    # By kind and candle timestamp.
    signal_ids: dict[tuple[str, int], UUID] = field(default_factory=dict)


def lock_bots(bot_ids: Collection[int], *, since_timestamp: int) -> dict[int, BotState]:
    """Return the bots that still run, with their open positions and their signals of candles from `since_timestamp`."""
    rows = Bot.objects.filter(id__in=bot_ids, cursor__isnull=False)
    users = lock_users(rows.values_list("deployment__user", flat=True))
    bot_values = list(rows.values_list("id", "deployment", "is_awaiting_reset"))
    deployments = Deployment.objects.defer("snapshot").in_bulk({deployment_id for _, deployment_id, _ in bot_values})
    strategies = load_strategies(deployments)
    charges_brokers = get_charges_brokers(users)
    # Orders are read before positions, so that a fill between the two reads cannot make a bot look free.
    entering_bot_ids = set(select_working_entries().filter(order__user__in=list(users)).values_list("bot", flat=True))
    bots = {
        bot_id: BotState(
            id=bot_id,
            user=users[strategies[deployment_id].user_id],
            deployment=deployments[deployment_id],
            strategy=strategies[deployment_id],
            charges_broker=charges_brokers[strategies[deployment_id].user_id],
            is_awaiting_reset=is_awaiting_reset,
            has_working_entry=bot_id in entering_bot_ids,
        )
        for bot_id, deployment_id, is_awaiting_reset in bot_values
    }
    positions = lock_open_positions(bots)
    for position in positions:
        bots[position.bot_id].position = position
    alerted_positions = [position for position in positions if position.alerted_reasons]
    signals = Signal.objects.filter(
        Q(bot__in=list(bots), candle_timestamp__gte=since_timestamp) | Q(position__in=alerted_positions)
    )
    for bot_id, kind, candle_timestamp, signal_id in signals.values_list("bot", "kind", "candle_timestamp", "id"):
        bots[bot_id].signal_ids[kind, candle_timestamp] = signal_id
    return bots


def lock_open_positions(bot_ids: Collection[int]) -> list[Position]:
    open_positions = Position.objects.filter(bot__in=list(bot_ids), closed_at=None)
    paper_rows = PaperPosition.objects.filter(id__in=open_positions.values("paper_position"))
    paper_positions = {row.id: row for row in paper_rows.select_for_update(no_key=True).order_by("id")}
    positions = list(open_positions.select_for_update(no_key=True).order_by("id").prefetch_related("instrument"))
    for position in positions:
        if position.paper_position_id:
            position.paper_position = paper_positions[position.paper_position_id]
            position.paper_position.instrument = position.instrument
    return positions


def load_entry_limits(bots: dict[int, BotState], *, since_timestamp: int) -> None:
    """Add what only an entry depends on: the risk status, and the trades closed since the day of `since_timestamp`."""
    statuses = load_risk_statuses({bot.user.id for bot in bots.values()})
    for bot in bots.values():
        bot.risk = statuses.get((bot.user.id, bot.deployment.type))
    midnight = to_datetime(to_timestamp(to_date(since_timestamp)))
    positions = Position.objects.filter(bot__in=list(bots), closed_at__gte=midnight)
    for bot_id, opened_at, closed_at in positions.values_list("bot", "created_at", "closed_at"):
        bots[bot_id].trade_periods.append(TradePeriod(opened_at.timestamp(), (closed_at or opened_at).timestamp()))
