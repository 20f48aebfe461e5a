"""Finds, without locks or model instances, the few bots for which a step can change anything."""

from collections import defaultdict
from collections.abc import Collection
from typing import NamedTuple

from django.contrib.postgres.aggregates import ArrayAgg

from apps.deployments.bots.steps import InstrumentRun, Step, StepKind
from apps.deployments.bots.strategies import DeployedStrategy, load_strategies
from apps.deployments.choices import DeploymentState
from apps.deployments.models import Bot, CandleCursor, Position
from engine.levels import Levels, find_level_exit, trail_stop


class PositionRow(NamedTuple):
    levels: Levels
    deadline_timestamp: int | None


class BotRow(NamedTuple):
    id: int
    strategy: DeployedStrategy
    is_awaiting_reset: bool
    position: PositionRow | None


def load_bot_rows(cursors: Collection[CandleCursor]) -> dict[int, list[BotRow]]:
    """Return, by cursor id, the bots that can enter or that hold a position."""
    position_values = Position.objects.filter(bot__cursor__in=cursors, closed_at=None).values_list(
        "bot", "stop_price", "target_price", "has_stop_trailed", "deadline_timestamp"
    )
    positions = {
        bot_id: PositionRow(Levels(stop_price, target_price, has_stop_trailed), deadline_timestamp)
        for bot_id, stop_price, target_price, has_stop_trailed, deadline_timestamp in position_values
    }
    deployment_values = (
        Bot.objects.filter(cursor__in=cursors)
        .values_list("deployment", "deployment__state")
        .annotate(ids=ArrayAgg("id"), cursor_ids=ArrayAgg("cursor"), reset_flags=ArrayAgg("is_awaiting_reset"))
    )
    strategies = load_strategies([deployment_id for deployment_id, *_ in deployment_values])

    rows = defaultdict(list)
    for deployment_id, state, *columns in deployment_values:
        strategy, is_active = strategies.get(deployment_id), state == DeploymentState.ACTIVE
        for bot_id, cursor_id, is_awaiting_reset in zip(*columns, strict=True):
            if strategy and (is_active or is_awaiting_reset or bot_id in positions):
                rows[cursor_id].append(BotRow(bot_id, strategy, is_awaiting_reset, positions.get(bot_id)))
    return dict(rows)


def has_work(bot: BotRow, run: InstrumentRun) -> bool:
    deadline_timestamp = bot.position and bot.position.deadline_timestamp
    if deadline_timestamp and deadline_timestamp <= run.cursor.progress.closed_until:
        return True
    return any(is_affected(bot, run, step) for step in run.steps)


def is_affected(bot: BotRow, run: InstrumentRun, step: Step) -> bool:
    rules, level_rules = bot.strategy.rules, bot.strategy.level_rules
    if bot.position is None:
        if step.kind is StepKind.SESSION_CLOSE:
            return False
        return run.evaluator.is_group_met(rules.entry, step.candle_index) != bot.is_awaiting_reset
    levels = bot.position.levels
    return (
        find_level_exit(level_rules, levels, step.candle) is not None
        or trail_stop(level_rules, levels, step.candle.high, step.candle.low) != levels
        or run.evaluator.is_group_met(rules.exit, step.candle_index)
    )
