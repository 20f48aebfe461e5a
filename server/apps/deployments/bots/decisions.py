"""One bot's decisions on each step, in the order of the backtest's simulation and with its rule functions."""

import math

from apps.deployments.bots.changes import Changes, Trigger
from apps.deployments.bots.states import BotState
from apps.deployments.bots.steps import InstrumentRun, Step, StepKind
from apps.deployments.choices import DeploymentState, SignalKind, SignalReason, SkipReason
from apps.deployments.models import Position
from apps.deployments.positions import Deadline, compute_deadline, get_timing
from apps.deployments.risk import find_account_block
from engine.conditions import ConditionGroup
from engine.levels import find_level_exit, trail_stop
from engine.sizing import compute_quantity
from engine.timing import is_entry_allowed


def run_bot(bot: BotState, run: InstrumentRun, changes: Changes) -> None:
    for step in run.steps:
        if step.kind is not StepKind.SESSION_OPEN and (position := get_position_in_candle(bot, run, step)):
            check_levels(bot, position, run, step, changes)
        if step.kind is StepKind.SESSION_CLOSE:
            continue
        if get_position_in_candle(bot, run, step):
            check_exit_group(bot, run, step, changes)
        else:
            check_entry_group(bot, run, step, changes)
    check_deadline_without_candle(bot, run, changes)


def get_position_in_candle(bot: BotState, run: InstrumentRun, step: Step) -> Position | None:
    """Return the bot's open position, if it is in the contract of `run` and opened before the candle closed."""
    position = bot.position
    if position and position.instrument == run.contract and position.created_at.timestamp() < step.close_timestamp:
        return position
    return None


def check_levels(bot: BotState, position: Position, run: InstrumentRun, step: Step, changes: Changes) -> None:
    """Catch what the checks of last prices missed in the candle, then trail the stop."""
    candle = step.candle
    if not position.is_paper and position.created_at.timestamp() > candle.timestamp:
        candle = run.clip_candle(step, position.created_at.timestamp())

    def raise_exit(reason: str, price: float) -> None:
        changes.raise_exit(bot, Trigger(reason, price, step.close_timestamp - 1, candle.timestamp))

    deadline_timestamp = position.deadline_timestamp or math.inf
    if deadline_timestamp <= candle.timestamp:
        raise_exit(position.deadline_reason, candle.open)
    if level_exit := find_level_exit(bot.strategy.level_rules, position.levels, candle):
        reason, price = level_exit
        raise_exit(reason.key, price)
    if deadline_timestamp <= step.close_timestamp:
        raise_exit(position.deadline_reason, candle.close)

    levels = trail_stop(bot.strategy.level_rules, position.levels, candle.high, candle.low)
    if position.closed_at is None and levels != position.levels:
        changes.move_stop(bot, position, levels, candle.close)


def check_deadline_without_candle(bot: BotState, run: InstrumentRun, changes: Changes) -> None:
    """Exit at the last close if the instrument did not trade in the candle that ends at the deadline."""
    position, candles = bot.position, run.evaluator.candles
    if not (position and position.instrument == run.contract and run.evaluator.timeframe.is_intraday and candles):
        return
    if position.deadline_timestamp and position.deadline_timestamp <= run.cursor.progress.closed_until:
        [candle] = candles[-1:].to_rows()
        trigger = Trigger(position.deadline_reason, candle.close, position.deadline_timestamp - 1, candle.timestamp)
        changes.raise_exit(bot, trigger)


def check_exit_group(bot: BotState, run: InstrumentRun, step: Step, changes: Changes) -> None:
    group = bot.strategy.rules.exit
    if run.lacks_daily_candle(step, bot.strategy.warm_up_counts):
        return
    if run.evaluator.is_group_met(group, step.candle_index):
        changes.raise_exit(bot, build_trigger(SignalReason.EXIT_CONDITION, group, run, step))


def check_entry_group(bot: BotState, run: InstrumentRun, step: Step, changes: Changes) -> None:
    rules = bot.strategy.rules
    if not run.evaluator.is_group_met(rules.entry, step.candle_index):
        if bot.is_awaiting_reset:
            changes.set_awaiting_reset(bot, False)
        return
    if not is_free_to_enter(bot, step):
        return

    quantity = compute_quantity(rules.sizing_rules, step.price, run.contract.contract_multiplier)
    deadline = compute_deadline(
        rules,
        run.contract,
        run.calendar,
        entry_timestamp=step.timestamp,
        is_dynamic=run.cursor.progress.instrument.is_dynamic,
        is_paper=bot.deployment.is_paper,
    )
    skip_reason = (
        run.find_data_fault(step)
        or find_strategy_block(bot, run, step, quantity, deadline)
        or find_account_block(bot.user, bot.risk, step.price * quantity * run.contract.contract_multiplier)
    )
    if skip_reason:
        changes.skip_entry(bot, skip_reason, step.candle.timestamp)
    else:
        trigger = build_trigger(SignalReason.ENTRY_CONDITION, rules.entry, run, step)
        changes.raise_entry(bot, trigger, run.contract, quantity, deadline)


def is_free_to_enter(bot: BotState, step: Step) -> bool:
    deployment = bot.deployment
    return (
        deployment.state == DeploymentState.ACTIVE
        and deployment.activated_at.timestamp() <= step.timestamp < deployment.expires_at.timestamp()
        and not (bot.position or bot.has_working_entry or bot.is_awaiting_reset)
        # A position that closed after the candle did was still held at its close.
        and all(period.exit_timestamp < step.close_timestamp for period in bot.trade_periods)
        and (SignalKind.ENTRY, step.candle.timestamp) not in bot.signal_ids
    )


def find_strategy_block(
    bot: BotState, run: InstrumentRun, step: Step, quantity: int, deadline: Deadline
) -> SkipReason | None:
    timing, limits = get_timing(bot.strategy.rules, run.calendar, step.timestamp)
    entry_count = sum(period.entry_timestamp >= limits.midnight_timestamp for period in bot.trade_periods)
    if not is_entry_allowed(timing, limits, step.timestamp, step.kind is StepKind.SESSION_OPEN, entry_count):
        return SkipReason.MAX_TRADES if entry_count >= timing.max_entry_count else SkipReason.OUTSIDE_ENTRY_HOURS
    if run.lacks_daily_candle(step, bot.strategy.warm_up_counts):
        return SkipReason.NO_DAILY_CANDLE
    if deadline.timestamp and deadline.timestamp <= step.timestamp:
        return SkipReason.CONTRACT_ENDING
    return None if quantity else SkipReason.ZERO_QUANTITY


def build_trigger(reason: SignalReason, group: ConditionGroup, run: InstrumentRun, step: Step) -> Trigger:
    conditions = run.evaluator.explain_group(group, step.candle_index)
    return Trigger(reason, step.price, step.timestamp, step.candle.timestamp, conditions)
