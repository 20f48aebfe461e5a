"""Applies order updates to positions. Each function runs in the transaction that holds the order's lock."""

from django.db.models import F, FloatField, Sum, Value
from django.db.models.functions import Coalesce
from django.utils import timezone

from apps.common.websocket import send_user_message
from apps.deployments.alerts import build_ended_stop_alert, build_orphaned_stop_alert, build_unmonitored_fill_alert
from apps.deployments.messages import DeploymentUpdatedMessage
from apps.deployments.models import Bot, Position, Signal
from apps.deployments.positions import build_position, compute_live_deadline, record_entry
from apps.deployments.selectors import select_working_stops
from apps.deployments.valuation import record_exit
from apps.market.calendars import get_calendar
from apps.notifications.services import create_notification
from apps.orders.models import IS_STOP_LOSS, Order, PaperPosition
from apps.orders.selectors import select_competing_orders
from apps.strategies.snapshots import parse_snapshot
from engine.levels import get_stop_reason
from integrations.broker_types import OrderStatus


def apply_entry_update(order: Order) -> None:
    """Open or enlarge the position of the signal that `order` executes, from the broker's price and quantity."""
    signal = Signal.objects.select_related("deployment", "instrument", "bot").filter(order=order).first()
    if signal is None or order.filled_quantity == 0:
        return
    rules = parse_snapshot(signal.deployment.snapshot).rules
    position = lock_position(entry_order=order)
    if (position is None or position.closed_at) and not can_open_position(signal.bot):
        if order.filled_quantity > (position.quantity if position else 0):
            create_notification(build_unmonitored_fill_alert(order))
        return
    if position is None:
        position = build_position(signal, order, compute_live_deadline(signal), charges_broker=order.broker)
    record_entry(position, rules, quantity=order.filled_quantity, price=order.average_price or signal.price)
    if position.closed_at and position.open_quantity:
        # The first part was exited before the rest of the order filled.
        position.closed_at, position.exit_reason, position.alerted_reasons = None, "", []
    save_position(position)
    Signal.objects.filter(id=signal.id).update(position=position)
    Bot.objects.filter(id=signal.bot_id).update(is_awaiting_reset=False)


def can_open_position(bot: Bot) -> bool:
    return bot.cursor_id is not None and not bot.positions.filter(closed_at=None).exists()


def apply_exit_update(order: Order, previous_filled_quantity: int) -> None:
    """Apply an exit or stop-loss order that has an `entry_order`."""
    position = lock_position(entry_order=order.entry_order_id)
    if position is None or position.closed_at:
        return
    if order.filled_quantity > previous_filled_quantity:
        reduce_position(position, order.filled_quantity - previous_filled_quantity, get_exit_reason(order, position))


def apply_paper_exit(paper_position: PaperPosition) -> None:
    position = lock_position(paper_position=paper_position)
    if position and not position.closed_at:
        reduce_position(position, position.open_quantity, reason="")


def get_exit_reason(order: Order, position: Position) -> str:
    if order.trigger_price is not None:
        return get_stop_reason(position.levels).key
    return position.signals.filter(order=order).values_list("reason", flat=True).first() or ""


def reduce_position(position: Position, quantity: int, reason: str) -> None:
    """Record that `quantity` more of the locked `position` has been exited."""
    # The average is derived from traded values, because a split leaves those unchanged.
    price = Coalesce("average_price", Value(position.entry_price))
    order_value = Sum(F("filled_quantity") * price, output_field=FloatField(), default=0.0)
    exit_value = position.entry_order.exit_orders.aggregate(value=order_value)["value"] + position.external_exit_value
    total_quantity = position.exited_quantity + quantity
    record_exit(
        position, exited_quantity=total_quantity, exit_price=exit_value / total_quantity, exit_time=timezone.now()
    )
    position.exit_reason = reason
    save_position(position)

    for stop in select_working_stops().filter(entry_order=position.entry_order_id):
        if stop.quantity - stop.filled_quantity > position.open_quantity:
            create_notification(build_orphaned_stop_alert(stop))


def warn_of_ended_stop(position: Position) -> None:
    """Warn if the open `position` has lost its stop-loss order, and no exit is under way in its place."""
    stop = position.entry_order.exit_orders.filter(IS_STOP_LOSS, is_refused=False).order_by("created_at").last()
    if stop is None or stop.status not in (OrderStatus.CANCELLED, OrderStatus.REJECTED):
        return
    if not select_competing_orders(stop).filter(~IS_STOP_LOSS, is_exit=True).exists():
        entry_signal = Signal.objects.get(order=position.entry_order_id)
        create_notification(build_ended_stop_alert(stop, entry_signal.id, has_lapsed=has_session_ended(stop)))


def has_session_ended(order: Order) -> bool:
    session = get_calendar(order.instrument.exchange).get_next_session(order.created_at.timestamp())
    return session.close_timestamp <= timezone.now().timestamp()


def lock_position(**filters: object) -> Position | None:
    return Position.objects.select_for_update(no_key=True).filter(**filters).first()


def save_position(position: Position) -> None:
    position.save()
    send_user_message(position.entry_order.user_id, DeploymentUpdatedMessage(position))
