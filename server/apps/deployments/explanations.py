"""Each bot's state, and the answer to "Why no alert?". Both are derived on request, so quiet candles write nothing."""

import time
from collections.abc import Collection
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import OuterRef, Subquery

from apps.conditions.selectors import list_chart_operands
from apps.deployments.choices import BotStatus, DeploymentState, SignalStatus
from apps.deployments.models import Bot, Deployment, Signal
from apps.deployments.reports import DeploymentReport, PositionReport, build_deployment_reports
from apps.deployments.risk import find_account_block, load_risk_status
from apps.market.calendars import get_calendar
from apps.market.candles.reading import load_latest_candles
from apps.market.futures import resolve_contracts
from apps.market.models import Instrument
from apps.market.quotes import QuoteState, get_market_states, get_quotes
from apps.market.selectors import select_listed_instruments
from apps.strategies.serializers.strategies import StrategyDefinitionSerializer
from apps.strategies.snapshots import parse_snapshot
from engine.conditions import ConditionGroup, ConditionResult, Evaluator, describe_group
from engine.rules import StrategyRules

BLOCK_MESSAGES: dict[str, str] = {
    DeploymentState.PAUSED: "The deployment is paused, so there are no new entries.",
    DeploymentState.EXPIRED: "The deployment has expired, so there are no new entries.",
}
STATUS_BY_MARKET_STATE = {
    QuoteState.LIVE: BotStatus.WATCHING,
    QuoteState.CLOSED: BotStatus.MARKET_CLOSED,
    QuoteState.STALE: BotStatus.FEED_STALE,
}
PENDING_SIGNAL_STATUSES = (SignalStatus.ACTIONABLE, SignalStatus.ORDER_WORKING)


class BotReport(NamedTuple):
    bot: Bot
    contract: Instrument
    status: BotStatus
    status_message: str
    signal_id: UUID | None
    position: PositionReport | None


class GroupResult(NamedTuple):
    sentence: str
    is_met: bool
    conditions: list[ConditionResult]


def build_deployment_detail(deployment: Deployment) -> dict[str, Any]:
    [report] = build_deployment_reports([deployment])
    strategy = deployment.strategy
    return {
        "report": report,
        "is_strategy_changed": bool(strategy) and StrategyDefinitionSerializer(strategy).data != deployment.snapshot,
        "bots": build_bot_reports(report, deployment.bots.select_related("instrument").order_by("id")),
    }


def build_bot_reports(deployment_report: DeploymentReport, bots: Collection[Bot]) -> list[BotReport]:
    deployment = deployment_report.deployment
    positions = {report.position.bot_id: report for report in deployment_report.open_positions}
    signals = load_pending_signals(deployment)
    contracts = resolve_contracts(select_listed_instruments().filter(id__in=[bot.instrument_id for bot in bots]))
    price_states = get_price_states(contracts)
    account_block = find_account_block(deployment.user, load_risk_status(deployment.user, deployment.type))
    block_message = BLOCK_MESSAGES.get(deployment.state) or (account_block.label if account_block else "")

    def get_status(bot: Bot) -> BotStatus:
        signal = signals.get(bot.id)
        if deployment.state == DeploymentState.STOPPED:
            return BotStatus.STOPPED
        if bot.id in positions:
            return BotStatus.EXIT_ALERTED if signal and not signal.is_entry else BotStatus.IN_POSITION
        if signal:
            return BotStatus.ORDER_WORKING if signal.acted else BotStatus.ENTRY_ALERTED
        if block_message:
            return BotStatus.BLOCKED
        if bot.instrument.symbol not in contracts:
            return BotStatus.NO_CONTRACT
        status = STATUS_BY_MARKET_STATE[price_states[bot.instrument.symbol]]
        return BotStatus.AWAITING_RESET if status == BotStatus.WATCHING and bot.is_awaiting_reset else status

    def build_report(bot: Bot) -> BotReport:
        status = get_status(bot)
        return BotReport(
            bot=bot,
            contract=contracts.get(bot.instrument.symbol, bot.instrument),
            status=status,
            status_message=block_message if status == BotStatus.BLOCKED else status.label,
            signal_id=signals[bot.id].id if bot.id in signals else None,
            position=positions.get(bot.id),
        )

    return [build_report(bot) for bot in bots]


def get_price_states(contracts: dict[str, Instrument]) -> dict[str, QuoteState]:
    """Return the states by symbol. During a session, a contract that the feed does not stream is stale."""
    market_states = get_market_states()
    live_symbols = {
        symbol for symbol, quote in get_quotes(contracts.values()).items() if quote.state == QuoteState.LIVE
    }

    def get_state(contract: Instrument) -> QuoteState:
        if market_states[contract.exchange] == QuoteState.CLOSED:
            return QuoteState.CLOSED
        return QuoteState.LIVE if contract.symbol in live_symbols else QuoteState.STALE

    return {symbol: get_state(contract) for symbol, contract in contracts.items()}


def load_pending_signals(deployment: Deployment) -> dict[int, Signal]:
    """Return each bot's latest signal, by bot id, if it can be executed or has a working order."""
    latest = Signal.objects.filter(bot=OuterRef("id")).order_by("-candle_timestamp", "-triggered_at").values("id")[:1]
    signals = deployment.signals.filter(id__in=list(deployment.bots.values_list(Subquery(latest), flat=True)))
    return {
        signal.bot_id: signal
        for signal in signals.select_related("order", "position")
        if signal.status in PENDING_SIGNAL_STATUSES
    }


def explain_bot(bot: Bot) -> dict[str, Any]:
    [deployment_report] = build_deployment_reports([bot.deployment])
    [report] = build_bot_reports(deployment_report, [bot])
    rules = parse_snapshot(bot.deployment.snapshot).rules
    evaluator = create_evaluator(bot, report.contract, rules)
    candle_timestamp = evaluator.candles.timestamp[-1].item() if len(evaluator.candles) else None
    entry = explain_group(evaluator, rules.entry)
    return {
        "report": report,
        "timeframe": rules.timeframe,
        "answer": build_answer(report, entry, candle_timestamp),
        "candle_timestamp": candle_timestamp,
        "entry": entry,
        "exit": explain_group(evaluator, rules.exit),
        "operands": list_chart_operands(rules.operands),
    }


def create_evaluator(bot: Bot, contract: Instrument, rules: StrategyRules) -> Evaluator:
    """Return an evaluator whose last candle is the last one that `bot` has checked."""
    if bot.cursor:
        as_of = min(bot.cursor.last_candle_timestamp + rules.timeframe.seconds, time.time())
    else:
        as_of = (bot.deployment.stopped_at or bot.deployment.expires_at).timestamp()
    candles = load_latest_candles([contract], rules.warm_up_counts, as_of=as_of)[contract.symbol]
    return Evaluator(candles, rules.timeframe, get_calendar(contract.exchange))


def explain_group(evaluator: Evaluator, group: ConditionGroup) -> GroupResult | None:
    if not group.conditions or len(evaluator.candles) == 0:
        return None
    return GroupResult(describe_group(group), evaluator.is_group_met(group), evaluator.explain_group(group))


def build_answer(report: BotReport, entry: GroupResult | None, candle_timestamp: int | None) -> str:
    if report.status not in (BotStatus.WATCHING, BotStatus.MARKET_CLOSED):
        return report.status_message
    if entry is None:
        return "Niyam has no candles for this instrument yet."
    if report.bot.skipped_candle_timestamp == candle_timestamp:
        return f"The conditions were met, but the entry was skipped. {report.bot.get_skip_reason_display()}"
    if report.status == BotStatus.MARKET_CLOSED:
        return "The market is closed. Checks resume at the next open."
    if entry.is_met:
        return "The conditions were met before this instrument was free to enter. The next close is checked again."
    if any(has_undefined_value(result) for result in entry.conditions):
        return "An indicator has no value on this candle, for example because it needs more history."
    return "The entry conditions were not met on the last candle."


def has_undefined_value(result: ConditionResult) -> bool:
    return result.left_value is None or result.right_value is None
