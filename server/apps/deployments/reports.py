"""What the API shows of deployments, positions and signals. Each builder makes a constant number of queries."""

from collections.abc import Collection
from typing import Any, NamedTuple

from django.db.models import Count, F, Sum

from apps.conditions.selectors import list_chart_operands
from apps.deployments.models import Deployment, Position, Signal
from apps.deployments.selectors import select_monitored_positions, select_working_stops
from apps.deployments.valuation import value_positions
from apps.orders.models import Order
from apps.strategies.snapshots import parse_snapshot
from engine.levels import compute_levels

REPORTED_FIELD_NAMES = [*(field.name for field in Position._meta.fields), "entry_order__broker", "entry_order__product"]


class PositionReport(NamedTuple):
    position: Position
    last_price: float
    pnl: float
    stop_order: Order | None
    is_monitored: bool

    @property
    def broker(self) -> str | None:
        return self.position.entry_order.broker or None


class DeploymentReport(NamedTuple):
    deployment: Deployment
    trade_count: int
    realised_pnl: float
    open_positions: list[PositionReport]

    @property
    def pnl(self) -> float:
        return self.realised_pnl + sum(report.pnl for report in self.open_positions)


def build_position_reports(positions: Collection[Position]) -> list[PositionReport]:
    stops = select_working_stops().filter(entry_order__in=[position.entry_order_id for position in positions])
    stop_by_entry_id = {stop.entry_order_id: stop for stop in stops}
    monitored_positions = select_monitored_positions().filter(id__in=[position.id for position in positions])
    monitored_ids = set(monitored_positions.values_list("id", flat=True))
    return [
        PositionReport(
            position, last_price, pnl, stop_by_entry_id.get(position.entry_order_id), position.id in monitored_ids
        )
        for position, last_price, pnl in value_positions(positions)
    ]


def build_deployment_reports(deployments: Collection[Deployment]) -> list[DeploymentReport]:
    closed_positions = Position.objects.filter(deployment__in=deployments).exclude(closed_at=None)
    rows = closed_positions.values_list("deployment").annotate(Count("id"), pnl=Sum(F("gross_pnl") - F("charges")))
    totals = {deployment_id: (trade_count, pnl) for deployment_id, trade_count, pnl in rows}
    reports = {
        deployment.id: DeploymentReport(deployment, *totals.get(deployment.id, (0, 0.0)), open_positions=[])
        for deployment in deployments
    }
    open_positions = select_monitored_positions().filter(deployment__in=deployments).order_by("-created_at")
    open_positions = open_positions.select_related("entry_order").only(*REPORTED_FIELD_NAMES)
    for report in build_position_reports(open_positions.prefetch_related("instrument")):
        reports[report.position.deployment_id].open_positions.append(report)
    return list(reports.values())


def build_signal_detail(signal: Signal) -> dict[str, Any]:
    rules = parse_snapshot(signal.deployment.snapshot).rules
    levels = signal.position.levels if signal.position else compute_levels(rules.level_rules, signal.price)
    return {
        "signal": signal,
        "position": build_position_reports([signal.position])[0] if signal.position else None,
        "stop_price": levels.stop_price,
        "target_price": levels.target_price,
        "operands": list_chart_operands(rules.operands),
    }
