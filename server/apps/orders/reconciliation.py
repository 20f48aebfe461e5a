"""Brings stored orders in line with the broker's order book. It only reads from the broker."""

from collections.abc import Iterable
from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from apps.brokers.clients import get_reader
from apps.brokers.models import BrokerLink
from apps.brokers.refusals import translate_broker_errors
from apps.orders.models import IS_UNSENT, IS_WORKING, Order
from apps.orders.selectors import build_polling_filter, get_start_of_today, select_link_orders
from apps.orders.transitions import finish_order, finish_unsent_order, record_broker_state
from integrations.broker_types import BrokerOrder, OrderStatus

NOT_SENT_MESSAGE = "Niyam could not send this order in time. Nothing was placed."
NOT_RECEIVED_MESSAGE = "Your broker has no record of this order. Check your broker's app before you place it again."
LAPSED_MESSAGE = "The day ended before your broker confirmed this order's final status. Check your contract note."


def reconcile_link_orders(link: BrokerLink) -> None:
    orders = list(select_link_orders(link).filter(build_polling_filter(), sent_at__isnull=False))
    if not orders:
        return
    with translate_broker_errors(link):
        broker_orders = get_reader(link).list_orders()
    apply_order_book(orders, broker_orders)


def apply_order_book(orders: Iterable[Order], broker_orders: list[BrokerOrder]) -> None:
    """Update sent `orders` from an order book that was read after they were sent."""
    broker_orders_by_id = {broker_order.order_id: broker_order for broker_order in broker_orders}
    broker_orders_by_tag = {broker_order.tag: broker_order for broker_order in broker_orders}
    for order in orders:
        if broker_order := broker_orders_by_id.get(order.broker_order_id) or broker_orders_by_tag.get(order.tag):
            record_broker_state(order, broker_order)
        elif order.is_outcome_unknown:
            record_absence(order)


def record_absence(order: Order) -> None:
    """Reject `order` once it has been absent for the whole timeout, which takes at least two reads."""
    now = timezone.now()
    if order.absent_since is None:
        Order.objects.filter(id=order.id, broker_order_id="", absent_since__isnull=True).update(absent_since=now)
    elif now - order.absent_since >= timedelta(seconds=settings.ORDER_ABSENCE_TIMEOUT_SECONDS):
        finish_order(order, OrderStatus.REJECTED, NOT_RECEIVED_MESSAGE)


def expire_orders() -> None:
    """Finish the orders that no order book will report: those never sent, and those of an earlier day."""
    send_deadline = timezone.now() - timedelta(seconds=settings.ORDER_SEND_TIMEOUT_SECONDS)
    for order in Order.objects.filter(IS_UNSENT, created_at__lt=send_deadline):
        finish_unsent_order(order, OrderStatus.REJECTED, NOT_SENT_MESSAGE)
    for order in Order.objects.filter(IS_WORKING, created_at__lt=get_start_of_today()):
        finish_order(order, OrderStatus.CANCELLED, LAPSED_MESSAGE)
