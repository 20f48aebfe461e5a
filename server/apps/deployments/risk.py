"""Each user's risk limits. They count only what deployments opened, and block entries but never exits."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Count, F, Sum

from apps.accounts.models import Plan, User
from apps.deployments.choices import DeploymentType, SkipReason
from apps.deployments.locks import lock_users
from apps.deployments.models import Position, RiskLimits
from apps.deployments.selectors import select_monitored_positions, select_working_entries
from apps.deployments.valuation import value_positions
from apps.orders.selectors import get_start_of_today
from apps.plans.services import get_plan

# A user id and a deployment type.
RiskKey = tuple[UUID, str]
KEY_FIELDS = ("deployment__user", "deployment__type")


@dataclass
class RiskStatus:
    limits: RiskLimits
    open_position_count: int = 0
    realised_pnl: float = 0.0
    open_pnl: float = 0.0

    @property
    def daily_pnl(self) -> float:
        """An open gain does not count, so that it cannot hide today's realised losses."""
        return self.realised_pnl + min(self.open_pnl, 0)

    @property
    def block_message(self) -> str | None:
        reason = self.find_exceeded_limit(order_value=0)
        return reason.label if reason else None

    def find_exceeded_limit(self, order_value: float) -> SkipReason | None:
        limits = self.limits
        if limits.is_paused:
            return SkipReason.ALL_PAUSED
        if limits.daily_loss_limit is not None and self.daily_pnl <= -limits.daily_loss_limit:
            return SkipReason.DAILY_LOSS_LIMIT
        if limits.max_open_positions is not None and self.open_position_count >= limits.max_open_positions:
            return SkipReason.MAX_OPEN_POSITIONS
        if limits.max_order_value is not None and order_value > limits.max_order_value:
            return SkipReason.MAX_ORDER_VALUE
        return None


def find_account_block(user: User, status: RiskStatus | None, order_value: float = 0) -> SkipReason | None:
    """Return why the plan or the risk limits of `user` forbid an entry."""
    if get_plan(user) == Plan.EXPIRED:
        return SkipReason.PLAN_EXPIRED
    return status.find_exceeded_limit(order_value) if status else None


def load_risk_statuses(user_ids: Collection[UUID]) -> dict[RiskKey, RiskStatus]:
    """Return a status for each user and deployment type that has saved limits."""
    return measure_risk(RiskLimits.objects.filter(user__in=user_ids))


def load_risk_status(user: User, deployment_type: str) -> RiskStatus | None:
    return load_risk_statuses([user.id]).get((user.id, deployment_type))


def get_risk_overview(user: User) -> dict[str, RiskStatus]:
    defaults = {value: RiskLimits(user=user, type=value) for value in DeploymentType.values}
    all_limits = defaults | {limits.type: limits for limits in user.risk_limits.all()}
    return {deployment_type: status for (_, deployment_type), status in measure_risk(all_limits.values()).items()}


def measure_risk(all_limits: Collection[RiskLimits]) -> dict[RiskKey, RiskStatus]:
    if not all_limits:
        return {}
    of_users = {"deployment__user__in": {limits.user_id for limits in all_limits}}
    counts: dict[RiskKey, int] = defaultdict(int)
    open_pnls: dict[RiskKey, float] = defaultdict(float)

    # Orders are read before positions: a fill between the two reads is then counted twice instead of never.
    unfilled_entries = select_working_entries().filter(position=None, **of_users)
    for user_id, deployment_type, count in unfilled_entries.values_list(*KEY_FIELDS).annotate(Count("id")):
        counts[user_id, deployment_type] += count
    open_positions = select_monitored_positions().filter(**of_users).prefetch_related("instrument", "deployment")
    for position, _, pnl in value_positions(open_positions):
        counts[position.deployment.user_id, position.deployment.type] += 1
        open_pnls[position.deployment.user_id, position.deployment.type] += pnl

    closed_positions = Position.objects.filter(closed_at__gte=get_start_of_today(), **of_users)
    rows = closed_positions.values_list(*KEY_FIELDS).annotate(pnl=Sum(F("gross_pnl") - F("charges")))
    realised_pnls = {(user_id, deployment_type): pnl for user_id, deployment_type, pnl in rows}
    limits_by_key = {(limits.user_id, limits.type): limits for limits in all_limits}
    return {
        key: RiskStatus(limits, counts[key], realised_pnls.get(key, 0.0), open_pnls[key])
        for key, limits in limits_by_key.items()
    }


@transaction.atomic
def save_risk_limits(user: User, deployment_type: str, fields: Mapping[str, Any]) -> None:
    lock_users([user.id])
    user.risk_limits.update_or_create(type=deployment_type, defaults=fields)
