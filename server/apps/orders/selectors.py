from datetime import datetime
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from django.db.models import Count, F, FloatField, Q, QuerySet, Sum
from django.shortcuts import get_object_or_404
from django.utils import timezone

from apps.accounts.models import User
from apps.brokers.models import BrokerLink
from apps.orders.models import IS_MISSING, IS_WORKING, Order, PaperPosition
from engine.ist import to_datetime, to_timestamp


class OrderGroup(StrEnum):
    ALL = "all"
    WORKING = "working"
    LIVE = "live"
    PAPER = "paper"


FILTER_BY_GROUP = {
    OrderGroup.ALL: Q(),
    OrderGroup.WORKING: IS_WORKING,
    OrderGroup.LIVE: Q(is_paper=False),
    OrderGroup.PAPER: Q(is_paper=True),
}


class OrderTotals(NamedTuple):
    order_count: int
    traded_value: float


class OrderBookSummary(NamedTuple):
    working_count: int
    live: OrderTotals
    paper: OrderTotals


def get_start_of_today() -> datetime:
    return to_datetime(to_timestamp(timezone.localdate()))


def get_order(user: User, order_id: UUID) -> Order:
    return get_object_or_404(user.orders.select_related("instrument"), id=order_id)


def find_submitted_order(user: User, idempotency_key: str) -> Order | None:
    return user.orders.select_related("instrument").filter(idempotency_key=idempotency_key, is_refused=False).first()


def select_todays_orders(user: User, group: OrderGroup) -> QuerySet[Order]:
    return user.orders.select_related("instrument").filter(
        FILTER_BY_GROUP[group], created_at__gte=get_start_of_today(), is_refused=False
    )


def get_order_book_summary(user: User) -> OrderBookSummary:
    return OrderBookSummary(
        working_count=select_todays_orders(user, OrderGroup.WORKING).count(),
        live=sum_orders(select_todays_orders(user, OrderGroup.LIVE)),
        paper=sum_orders(select_todays_orders(user, OrderGroup.PAPER)),
    )


def sum_orders(orders: QuerySet[Order]) -> OrderTotals:
    value = F("average_price") * F("filled_quantity") * F("instrument__contract_multiplier")
    return OrderTotals(
        **orders.aggregate(order_count=Count("id"), traded_value=Sum(value, output_field=FloatField(), default=0.0))
    )


def select_link_orders(link: BrokerLink) -> QuerySet[Order]:
    return Order.objects.filter(user_id=link.user_id, broker=link.broker, broker_user_id=link.broker_user_id)


def select_working_orders(link: BrokerLink) -> QuerySet[Order]:
    return select_link_orders(link).filter(IS_WORKING)


def build_polling_filter() -> Q:
    """Match the orders that a read of the broker's order book can still change."""
    return IS_WORKING | (IS_MISSING & Q(created_at__gte=get_start_of_today()))


def select_competing_orders(order: Order) -> QuerySet[Order]:
    """Select the other working orders on the same side of the same broker position as `order`."""
    return Order.objects.filter(
        IS_WORKING,
        user_id=order.user_id,
        broker=order.broker,
        broker_user_id=order.broker_user_id,
        instrument_id=order.instrument_id,
        product=order.product,
        side=order.side,
    ).exclude(id=order.id)


def get_paper_position(user: User, position_id: UUID) -> PaperPosition:
    return get_object_or_404(user.paper_positions.select_related("instrument"), id=position_id)
