"""Every change to a stored live order. Each takes the row lock. Only a missing order leaves a terminal status."""

from collections.abc import Iterator
from contextlib import contextmanager

from django.db import transaction
from django.db.models import Q
from django.forms.models import model_to_dict

from apps.brokers.models import get_broker_name
from apps.common.websocket import send_user_message
from apps.notifications.models import NotificationKind
from apps.notifications.services import NotificationDraft, create_notification
from apps.orders.events import order_updated
from apps.orders.messages import OrderUpdatedMessage
from apps.orders.models import IS_STOP_LOSS, Order
from apps.orders.selectors import select_competing_orders
from integrations.broker_types import BrokerOrder, OrderStatus, OrderType


@contextmanager
def edit_order(order: Order) -> Iterator[None]:
    """Lock and reload `order`, then save and announce it if the block changed it."""
    with transaction.atomic():
        order.refresh_from_db(from_queryset=Order.objects.select_for_update(no_key=True))
        previous_values = model_to_dict(order)
        yield
        if model_to_dict(order) == previous_values:
            return
        order.save()
        order_updated.send(Order, order=order, previous_filled_quantity=previous_values["filled_quantity"])
        send_user_message(order.user_id, OrderUpdatedMessage(order))


def record_receipt(order: Order, broker_order_id: str) -> None:
    with edit_order(order):
        order.broker_order_id = broker_order_id


def record_broker_state(order: Order, broker_order: BrokerOrder) -> None:
    """Apply a row of the broker's order book, unless it is older than the stored state."""
    with edit_order(order):
        if order.is_missing:
            restore_missing_order(order, broker_order)
        else:
            order.absent_since = None
        order.broker_order_id = broker_order.order_id
        order.filled_quantity = max(order.filled_quantity, broker_order.filled_quantity)
        if broker_order.filled_quantity == order.filled_quantity and broker_order.average_price:
            order.average_price = float(broker_order.average_price)
        if order.is_working and broker_order.status != OrderStatus.PENDING:
            order.status = broker_order.status
            order.status_message = broker_order.status_message
            # The user can modify these in the broker's own app.
            order.quantity = broker_order.quantity
            order.limit_price = order.limit_price and (broker_order.limit_price or order.limit_price)
            order.trigger_price = order.trigger_price and (broker_order.trigger_price or order.trigger_price)


def restore_missing_order(order: Order, broker_order: BrokerOrder) -> None:
    """Withdraw the rejection of the locked `order`, and warn the user, who may have placed it again."""
    if broker_order.filled_quantity or not broker_order.status.is_terminal:
        create_notification(build_late_order_alert(order))
    # The unique constraints allow one working exit, so beside its replacement only the fills of `order` are recorded.
    if broker_order.status.is_terminal or not has_working_replacement(order):
        order.status, order.status_message, order.absent_since = OrderStatus.PENDING, "", None


def has_working_replacement(order: Order) -> bool:
    is_stop_loss = order.order_type == OrderType.STOP_LOSS
    is_same_kind = IS_STOP_LOSS & Q(entry_order=order.entry_order_id) if is_stop_loss else ~IS_STOP_LOSS
    return order.is_exit and select_competing_orders(order).filter(is_same_kind, is_exit=True).exists()


def build_late_order_alert(order: Order) -> NotificationDraft:
    return NotificationDraft(
        user_id=order.user_id,
        deduplication_key=f"late-order:{order.id}",
        kind=NotificationKind.WARNING,
        title=f"Your {order.instrument.symbol} {order.side} order reached {get_broker_name(order.broker)} after all",
        body="Niyam showed it as rejected because your broker had no record of it. If you placed it again, you may now "
        "have both. Check your orders and positions in your broker's app.",
        link_path=f"orders/{order.id}",
    )


def finish_order(order: Order, status: OrderStatus, message: str, *, is_refused: bool = False) -> None:
    """Give a working order a terminal `status`."""
    with edit_order(order):
        if order.is_working:
            order.status, order.status_message, order.is_refused = status, message, is_refused


def finish_unsent_order(order: Order, status: OrderStatus, message: str, *, is_refused: bool = False) -> None:
    """Give `order` a terminal `status`, unless a concurrent request has started to send it."""
    with edit_order(order):
        if order.is_unsent:
            order.status, order.status_message, order.is_refused = status, message, is_refused
