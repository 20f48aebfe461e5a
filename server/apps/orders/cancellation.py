import time
from contextlib import suppress

from django.conf import settings

from apps.orders.errors import OrderNotCancellableError, StopLossNotCancelledError
from apps.orders.links import open_trading_client
from apps.orders.models import Order
from apps.orders.reconciliation import apply_order_book
from apps.orders.transitions import finish_unsent_order
from integrations.broker import BrokerClient
from integrations.broker_types import OrderStatus
from integrations.errors import RequestRejectedError, TemporaryError, UnknownOutcomeError


def cancel_order(order: Order, *, access_token: str) -> Order:
    """Request cancellation and return the latest state, which is still open if the broker has not confirmed it."""
    if order.is_outcome_unknown:
        raise OrderNotCancellableError("Your broker has not confirmed this order yet. Try again in a moment.")
    if order.is_working:
        with open_trading_client(order, access_token) as client:
            rejection = request_cancellation(order, client)
            refresh_orders([order], client)
            if rejection and order.is_working:
                raise rejection
    if order.status == OrderStatus.COMPLETE:
        raise OrderNotCancellableError("This order was filled before it could be cancelled.")
    if order.status == OrderStatus.REJECTED:
        raise OrderNotCancellableError
    return order


def cancel_stops_and_wait(stops: list[Order], client: BrokerClient) -> None:
    """Return once every order of `stops` has a terminal status, so that none of them can fill afterwards."""
    for stop in stops:
        finish_unsent_order(stop, OrderStatus.CANCELLED, "Replaced by an exit order.")

    requested_order_ids = set()
    for attempt_index in range(settings.STOP_CANCELLATION_POLL_COUNT):
        stops = [stop for stop in stops if stop.is_working]
        if not stops:
            return
        if attempt_index > 0:
            time.sleep(settings.STOP_CANCELLATION_POLL_INTERVAL_SECONDS)
        # A stop with an unknown outcome becomes cancellable when a read finds its tag.
        for stop in stops:
            if stop.is_cancellable and stop.id not in requested_order_ids:
                request_cancellation(stop, client)
                requested_order_ids.add(stop.id)
        refresh_orders(stops, client)
    if any(stop.is_working for stop in stops):
        raise StopLossNotCancelledError


def request_cancellation(order: Order, client: BrokerClient) -> RequestRejectedError | None:
    """Return the broker's rejection, if any. It usually means that the order has just finished."""
    try:
        with suppress(UnknownOutcomeError):
            client.cancel_order(order.broker_order_id)
    except RequestRejectedError as rejection:
        return rejection
    return None


def refresh_orders(orders: list[Order], client: BrokerClient) -> None:
    # After a failed read the orders keep their working status until the next poll.
    with suppress(TemporaryError):
        apply_order_book(orders, client.list_orders())
