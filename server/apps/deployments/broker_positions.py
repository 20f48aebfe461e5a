"""Notices live positions that were closed without their deployment, such as from Portfolio or the broker's app."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from apps.brokers.clients import get_reader
from apps.brokers.models import BrokerLink
from apps.brokers.refusals import translate_broker_errors
from apps.deployments.alerts import build_external_exit_alert
from apps.deployments.fills import reduce_position, warn_of_ended_stop
from apps.deployments.models import Position
from apps.deployments.selectors import list_segments, select_monitored_positions
from apps.market.quotes import QuoteState, get_quote
from apps.notifications.services import create_notification
from apps.orders.exits import compute_held_quantity, is_delivery
from apps.orders.models import Order
from apps.orders.reconciliation import reconcile_link_orders
from engine.markets import Broker, HoldingMode, Side

# One read never ends a position's exit alerts, because a broker's positions can lag behind its fills.
CONFIRMATION_DELAY = timedelta(seconds=20)


def select_synced_positions() -> QuerySet[Position]:
    """Brokers move positions to holdings overnight, so only a read during the session is reliable."""
    open_segments = list_segments(QuoteState.LIVE, QuoteState.STALE)
    return select_monitored_positions().filter(paper_position=None, instrument__segment__in=open_segments)


def list_links_with_positions() -> list[BrokerLink]:
    positions = select_synced_positions().filter(
        deployment__user=OuterRef("user"), entry_order__broker=OuterRef("broker")
    )
    return [link for link in BrokerLink.objects.filter(Exists(positions)) if link.is_active]


def sync_link_positions(link: BrokerLink) -> None:
    positions = select_synced_positions().filter(
        deployment__user=link.user_id, entry_order__broker=link.broker, entry_order__broker_user_id=link.broker_user_id
    )
    groups = defaultdict(list)
    for position in positions.select_related("instrument", "entry_order"):
        groups[position.instrument, HoldingMode(position.entry_order.product), Side(position.side)].append(position)
    if not groups:
        return

    with translate_broker_errors(link):
        reader = get_reader(link)
        broker_positions = reader.list_positions()
        needs_holdings = any(is_delivery(instrument, product) for instrument, product, _ in groups)
        holdings = reader.list_holdings() if needs_holdings else []
    # A stop-loss order that has just filled must not count as an external exit.
    reconcile_link_orders(link)
    for (instrument, product, side), group in groups.items():
        held_quantity = compute_held_quantity(
            broker_positions,
            holdings,
            broker=Broker(link.broker),
            instrument=instrument,
            product=product,
            entry_side=side,
        )
        apply_held_quantity({position.id: position.open_quantity for position in group}, held_quantity)


@transaction.atomic
def apply_held_quantity(quantities_before_read: dict[UUID, int], held_quantity: int) -> None:
    """Reduce positions that share one broker position until they total `held_quantity`.

    A position of exactly the missing quantity goes first, and then the oldest.
    """
    positions = Position.objects.select_for_update(no_key=True).filter(id__in=quantities_before_read).order_by("id")
    if {position.id: position.open_quantity for position in positions} != quantities_before_read:
        return
    missing_quantity = max(sum(quantities_before_read.values()) - held_quantity, 0)
    sort_keys = {position: (position.open_quantity != missing_quantity, position.created_at) for position in positions}
    for position in sorted(positions, key=lambda position: sort_keys[position]):
        shortfall = min(missing_quantity, position.open_quantity)
        missing_quantity -= shortfall
        apply_shortfall(position, shortfall)
        if is_confirmed_open(position, shortfall):
            warn_of_ended_stop(position)


def is_confirmed_open(position: Position, shortfall: int) -> bool:
    """Return False while the broker's positions may still be lagging behind an exit of all of `position`."""
    if position.closed_at or position.shortfall_confirms_at:
        return False
    return shortfall > 0 or not is_recent(find_manual_exit(position, position.open_quantity))


def is_recent(order: Order | None) -> bool:
    return order is not None and timezone.now() - order.created_at < CONFIRMATION_DELAY


def apply_shortfall(position: Position, shortfall: int) -> None:
    now = timezone.now()
    position.shortfall_confirms_at = (position.shortfall_confirms_at or now + CONFIRMATION_DELAY) if shortfall else None
    position.save(update_fields=["shortfall_confirms_at"])
    if position.shortfall_confirms_at is None:
        return

    order = find_manual_exit(position, shortfall)
    if not is_recent(order) and now < position.shortfall_confirms_at:
        return
    position.external_exit_value += estimate_exit_price(position, order) * shortfall
    reduce_position(position, shortfall, reason="")
    if not (order and order.is_exit):
        create_notification(build_external_exit_alert(position, shortfall))


def estimate_exit_price(position: Position, order: Order | None) -> float:
    if order and order.average_price:
        return order.average_price
    quote = get_quote(position.instrument)
    return quote.last_price if quote else position.entry_price


def find_manual_exit(position: Position, quantity: int) -> Order | None:
    """Return the latest order that was placed in Niyam and can explain why `quantity` is missing."""
    entry_order = position.entry_order
    orders = Order.objects.filter(
        user=entry_order.user_id,
        broker=entry_order.broker,
        instrument=position.instrument_id,
        product=entry_order.product,
        side=Side(position.side).opposite,
        entry_order=None,
        filled_quantity__gte=quantity,
        created_at__gte=position.created_at,
    )
    return orders.order_by("created_at").last()
