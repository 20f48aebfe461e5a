"""A worker's cache of parsed snapshots, which is never stale because a deployment's snapshot never changes."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from apps.deployments.models import Deployment
from apps.strategies.snapshots import parse_snapshot
from engine.levels import LevelRules
from engine.rules import StrategyRules
from engine.timeframes import Timeframe

MAX_CACHED_COUNT = 50_000


@dataclass(frozen=True, slots=True, eq=False)
class DeployedStrategy:
    user_id: UUID
    name: str
    rules: StrategyRules
    level_rules: LevelRules
    warm_up_counts: dict[Timeframe, int]


_cached_strategies: dict[UUID, DeployedStrategy] = {}


def load_strategies(deployment_ids: Collection[UUID]) -> dict[UUID, DeployedStrategy]:
    """Return the strategies by deployment id. A deployment that has been deleted can be absent."""
    if len(_cached_strategies) > MAX_CACHED_COUNT:
        _cached_strategies.clear()
    missing_ids = [key for key in deployment_ids if key not in _cached_strategies]
    for key, user_id, data in Deployment.objects.filter(id__in=missing_ids).values_list("id", "user", "snapshot"):
        snapshot = parse_snapshot(data)
        rules = snapshot.rules
        _cached_strategies[key] = DeployedStrategy(
            user_id, snapshot.name, rules, rules.level_rules, rules.warm_up_counts
        )
    return {key: _cached_strategies[key] for key in deployment_ids if key in _cached_strategies}
