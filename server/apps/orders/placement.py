"""Places live orders, with at most one broker order per idempotency key."""

import logging
from collections.abc import Callable
from datetime import timedelta
from operator import attrgetter

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.brokers.instruments import get_instrument_reference
from apps.brokers.selectors import get_link, require_enabled_segment
from apps.common.errors import ApplicationError
from apps.common.websocket import send_user_message
from apps.market.futures import resolve_contract
from apps.orders.cancellation import refresh_orders
from apps.orders.checks import (
    check_exchange_rules,
    check_unconfirmed_orders,
    check_working_exits,
    get_tradable_price,
    needs_currency_declaration,
)
from apps.orders.drafts import OrderDraft
from apps.orders.errors import CurrencyDeclarationRequiredError, IdempotencyKeyReusedError
from apps.orders.exits import prepare_exit
from apps.orders.links import get_order_link, open_trading_client
from apps.orders.messages import OrderUpdatedMessage
from apps.orders.models import IS_UNSENT, Order
from apps.orders.reconciliation import NOT_SENT_MESSAGE
from apps.orders.selectors import find_submitted_order
from apps.orders.transitions import finish_order, finish_unsent_order, record_receipt
from engine.markets import Broker, HoldingMode, Side
from integrations.broker import BrokerClient
from integrations.broker_types import OrderRequest, OrderStatus, OrderType
from integrations.errors import IntegrationError, RequestRejectedError, UnknownOutcomeError

logger = logging.getLogger(__name__)

get_order_terms = attrgetter(
    "broker", "instrument_id", "side", "product", "order_type", "requested_quantity", "limit_price", "is_exit"
)


def place_order(*, user: User, draft: OrderDraft, access_token: str) -> Order:
    return send_order(store_order(user=user, draft=draft), access_token=access_token)


@transaction.atomic
def store_order(*, user: User, draft: OrderDraft) -> Order:
    """Validate and store `draft` without calling the broker, or return the order that already has its key.

    It can run inside the caller's transaction. Call `send_order` after that transaction commits.
    """
    # Serialises the user's submissions, so that the checks below see every earlier order.
    User.objects.select_for_update(no_key=True).get(id=user.id)
    order = build_order(user, draft)
    if submitted_order := find_submitted_order(user, draft.idempotency_key):
        if get_order_terms(submitted_order) != get_order_terms(order):
            raise IdempotencyKeyReusedError
        return submitted_order

    link = get_order_link(draft.entry_order) if draft.entry_order else get_link(user, draft.broker)
    order.broker_user_id = link.broker_user_id
    require_enabled_segment(order.broker, order.instrument.segment)
    check_exchange_rules(order)
    if needs_currency_declaration(order.instrument, is_exit=order.is_exit) and not draft.has_currency_exposure:
        raise CurrencyDeclarationRequiredError
    check_working_exits(order)
    check_unconfirmed_orders(order)
    order.save(force_insert=True)
    send_user_message(user.id, OrderUpdatedMessage(order))
    return order


def build_order(user: User, draft: OrderDraft) -> Order:
    return Order(
        user=user,
        idempotency_key=draft.idempotency_key,
        source=draft.source,
        broker=draft.broker,
        instrument=resolve_contract(draft.instrument),
        side=draft.side,
        product=draft.product,
        order_type=draft.order_type,
        requested_quantity=draft.quantity,
        quantity=draft.quantity,
        limit_price=draft.limit_price,
        trigger_price=draft.trigger_price,
        is_exit=draft.is_exit,
        entry_order=draft.entry_order,
    )


def send_order(order: Order, *, access_token: str, get_remaining_quantity: Callable[[], int] | None = None) -> Order:
    """Send a stored order unless another request has done so, and return its latest state.

    An `ApplicationError` guarantees that nothing was placed; the order is then refused. For an exit,
    `get_remaining_quantity` gives the caller's upper bound, and is called once the stop-loss order is final.
    """
    if not order.is_unsent:
        return order
    try:
        with open_trading_client(order, access_token) as client:
            quantity = prepare_exit(order, client, get_remaining_quantity) if order.is_exit else order.quantity
            request = build_broker_request(order, quantity)
            # The session can have closed since the order was stored, and Upstox would queue it for the next open.
            get_tradable_price(order.instrument, allow_stale=order.is_exit)
            if claim_order(order, quantity):
                submit_request(order, client, request)
    except ApplicationError as error:
        finish_unsent_order(order, OrderStatus.REJECTED, str(error.detail), is_refused=True)
        if order.is_refused:
            raise
    # The order is still unsent only if its send timeout has passed.
    finish_unsent_order(order, OrderStatus.REJECTED, NOT_SENT_MESSAGE)
    return order


def build_broker_request(order: Order, quantity: int) -> OrderRequest:
    return OrderRequest(
        instrument=get_instrument_reference(Broker(order.broker), order.instrument),
        side=Side(order.side),
        quantity=quantity,
        order_type=OrderType(order.order_type),
        product=HoldingMode(order.product),
        tag=order.tag,
        limit_price=order.limit_price,
        trigger_price=order.trigger_price,
    )


# `durable` raises inside another transaction, whose rollback would erase the record of a sent order.
@transaction.atomic(durable=True)
def claim_order(order: Order, quantity: int) -> bool:
    """Mark `order` as sent. Return True for at most one caller, which must then make the broker call."""
    now = timezone.now()
    min_created_at = now - timedelta(seconds=settings.ORDER_SEND_TIMEOUT_SECONDS)
    unsent_orders = Order.objects.filter(IS_UNSENT, id=order.id, created_at__gte=min_created_at)
    return unsent_orders.update(sent_at=now, quantity=quantity) == 1


def submit_request(order: Order, client: BrokerClient, request: OrderRequest) -> None:
    try:
        broker_order_id = client.place_order(request)
    except UnknownOutcomeError as error:
        logger.warning("Unknown placement outcome for order_id=%s: %s", order.id, error)
    except RequestRejectedError as error:
        finish_order(order, OrderStatus.REJECTED, str(error))
    except IntegrationError as error:
        finish_order(order, OrderStatus.REJECTED, str(error), is_refused=True)
        raise
    else:
        record_receipt(order, broker_order_id)
        refresh_orders([order], client)
