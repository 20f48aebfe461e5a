"""Collects what a group of bots does in one transaction, and writes it in a constant number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from apps.common.websocket import send_user_messages
from apps.deployments.alerts import build_signal_alert
from apps.deployments.bots.states import BotState, TradePeriod
from apps.deployments.choices import STOP_REASONS, SignalKind, SkipReason
from apps.deployments.messages import DeploymentUpdatedMessage
from apps.deployments.models import Bot, Position, Signal
from apps.deployments.positions import Deadline, build_position, record_entry
from apps.market.models import Instrument
from apps.notifications.services import NotificationDraft, create_notifications
from apps.orders.models import OrderSource, PaperPosition
from apps.orders.paper import fill_paper_entry, fill_paper_exit, save_paper_positions
from engine.conditions import ConditionResult
from engine.ist import to_datetime
from engine.levels import Levels, is_stop_hit

POSITION_FIELDS = [
    "stop_price",
    "has_stop_trailed",
    "alerted_reasons",
    "exited_quantity",
    "exit_price",
    "exit_reason",
    "closed_at",
    "gross_pnl",
    "charges",
]


class Trigger(NamedTuple):
    reason: str
    price: float
    timestamp: float
    candle_timestamp: int
    conditions: Sequence[ConditionResult] = ()


@dataclass
class Changes:
    signals: list[Signal] = field(default_factory=list)
    alerts: list[NotificationDraft] = field(default_factory=list)
    positions: set[Position] = field(default_factory=set)
    paper_positions: set[PaperPosition] = field(default_factory=set)
    bot_updates: dict[int, dict[str, object]] = field(default_factory=lambda: defaultdict(dict))
    # Pairs of a user id and a deployment id.
    trailed_deployments: set[tuple[UUID, UUID]] = field(default_factory=set)

    def skip_entry(self, bot: BotState, reason: SkipReason, candle_timestamp: int) -> None:
        self.bot_updates[bot.id].update(skip_reason=reason, skipped_candle_timestamp=candle_timestamp)

    def set_awaiting_reset(self, bot: BotState, is_awaiting_reset: bool) -> None:
        bot.is_awaiting_reset = self.bot_updates[bot.id]["is_awaiting_reset"] = is_awaiting_reset

    def move_stop(self, bot: BotState, position: Position, levels: Levels, close: float) -> None:
        """An ignored stop can alert again only if the price has recovered beyond the new stop."""
        position.levels = levels
        if not is_stop_hit(bot.strategy.level_rules, levels, close):
            position.alerted_reasons = [reason for reason in position.alerted_reasons if reason not in STOP_REASONS]
        self.positions.add(position)
        self.trailed_deployments.add((bot.user.id, bot.deployment.id))

    def raise_entry(
        self, bot: BotState, trigger: Trigger, contract: Instrument, quantity: int, deadline: Deadline
    ) -> None:
        signal = self._add_signal(bot, SignalKind.ENTRY, trigger, contract, quantity)
        self.bot_updates[bot.id].update(skip_reason="", skipped_candle_timestamp=None)
        if bot.deployment.is_paper:
            self._fill_entry(bot, signal, deadline)
        else:
            self.set_awaiting_reset(bot, True)

    def raise_exit(self, bot: BotState, trigger: Trigger) -> None:
        """A live position is alerted once for each reason, so an ignored target alert does not hide the stop."""
        position = bot.position
        if position is None or trigger.reason in position.alerted_reasons:
            return
        position.alerted_reasons.append(trigger.reason)
        self.positions.add(position)
        signal = self._add_signal(bot, SignalKind.EXIT, trigger, position.instrument, position.open_quantity)
        signal.position = position
        if position.paper_position:
            self._fill_exit(bot, signal, position, position.paper_position)

    def _add_signal(
        self, bot: BotState, kind: SignalKind, trigger: Trigger, contract: Instrument, quantity: int
    ) -> Signal:
        entry_side = bot.strategy.rules.side
        signal = Signal(
            deployment_id=bot.deployment.id,
            bot_id=bot.id,
            instrument=contract,
            kind=kind,
            reason=trigger.reason,
            side=entry_side if kind == SignalKind.ENTRY else entry_side.opposite,
            price=trigger.price,
            quantity=quantity,
            candle_timestamp=trigger.candle_timestamp,
            triggered_at=to_datetime(trigger.timestamp),
            conditions=[result._asdict() for result in trigger.conditions],
        )
        key = (kind, trigger.candle_timestamp)
        if key in bot.signal_ids:
            # A candle has one exit signal, so the notification of a second reason opens the first signal.
            signal.id = bot.signal_ids[key]
        else:
            bot.signal_ids[key] = signal.id
            self.signals.append(signal)
        self.alerts.append(build_signal_alert(signal, bot.deployment, bot.strategy.name))
        return signal

    def _fill_entry(self, bot: BotState, signal: Signal, deadline: Deadline) -> None:
        paper_position = PaperPosition(
            user=bot.user,
            instrument=signal.instrument,
            side=signal.side,
            product=bot.strategy.rules.holding_mode,
            charges_broker=bot.charges_broker,
            quantity=signal.quantity,
            entry_price=signal.price,
            created_at=signal.triggered_at,
        )
        fill_paper_entry(paper_position, idempotency_key=f"signal:{signal.id}")
        position = build_position(signal, paper_position.entry_order, deadline, bot.charges_broker)
        position.paper_position, position.created_at = paper_position, signal.triggered_at
        record_entry(position, bot.strategy.rules, quantity=signal.quantity, price=signal.price)
        signal.order = paper_position.entry_order
        signal.position = bot.position = position
        self.positions.add(position)
        self.paper_positions.add(paper_position)
        if bot.risk:
            bot.risk.open_position_count += 1

    def _fill_exit(self, bot: BotState, signal: Signal, position: Position, paper_position: PaperPosition) -> None:
        fill_paper_exit(paper_position, price=signal.price, source=OrderSource.SIGNAL, filled_at=signal.triggered_at)
        position.exited_quantity, position.exit_price = position.quantity, signal.price
        position.closed_at, position.exit_reason = signal.triggered_at, signal.reason
        position.gross_pnl, position.charges = paper_position.gross_pnl, paper_position.charges
        signal.order = paper_position.exit_order
        self.paper_positions.add(paper_position)
        bot.position = None
        bot.trade_periods.append(TradePeriod(position.created_at.timestamp(), signal.triggered_at.timestamp()))
        if bot.risk:
            bot.risk.open_position_count -= 1
            bot.risk.realised_pnl += position.realised_pnl
            bot.risk.open_pnl -= position.realised_pnl

    def save(self) -> None:
        save_paper_positions(self.paper_positions)
        # Closed positions go first, because a bot can close one position and open the next.
        positions = sorted(self.positions, key=lambda position: position.closed_at is None)
        Position.objects.bulk_create(
            positions, update_conflicts=True, unique_fields=["id"], update_fields=POSITION_FIELDS
        )
        Signal.objects.bulk_create(self.signals)
        bot_ids_by_update = defaultdict(list)
        for bot_id, update in self.bot_updates.items():
            bot_ids_by_update[frozenset(update.items())].append(bot_id)
        for items, bot_ids in bot_ids_by_update.items():
            Bot.objects.filter(id__in=bot_ids).update(**dict(items))

        create_notifications(self.alerts)
        send_user_messages(
            (user_id, DeploymentUpdatedMessage({"deployment_id": deployment_id}))
            for user_id, deployment_id in self.trailed_deployments
        )
