"""The copy of a strategy that a backtest or deployment keeps, so that later edits do not affect it."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from apps.strategies.errors import StrategyIsDraftError
from apps.strategies.models import Strategy
from apps.strategies.serializers.strategies import StrategyDefinitionSerializer
from engine.rules import StrategyRules, parse_strategy_rules


@dataclass(frozen=True, slots=True)
class StrategySnapshot:
    name: str
    symbols: tuple[str, ...]
    rules: StrategyRules


def create_snapshot(strategy: Strategy) -> dict[str, Any]:
    """Return `strategy` in the JSON format, for a JSONField. Raises `StrategyIsDraftError` for a draft."""
    if strategy.is_draft:
        raise StrategyIsDraftError
    return dict(StrategyDefinitionSerializer(strategy).data)


def parse_snapshot(snapshot: Mapping[str, Any]) -> StrategySnapshot:
    return StrategySnapshot(snapshot["name"], tuple(snapshot["instruments"]), parse_strategy_rules(snapshot))
