"""Turns a tap on an alert into a broker order. `fills` applies what the broker then reports."""

import math
from dataclasses import replace
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from apps.accounts.models import User
from apps.deployments.choices import DeploymentState, SignalStatus, SkipReason
from apps.deployments.errors import EntryBlockedError, PaperOnlyError, SignalExecutedError, SignalExpiredError
from apps.deployments.locks import lock_users
from apps.deployments.models import Position, Signal
from apps.deployments.positions import compute_live_deadline
from apps.deployments.risk import find_account_block, load_risk_status
from apps.deployments.selectors import get_position, get_signal, select_monitored_positions, select_working_entries
from apps.market.models import Instrument
from apps.orders.checks import get_tradable_price
from apps.orders.drafts import OrderDraft, build_stop_loss_draft
from apps.orders.errors import IdempotencyKeyReusedError, PositionClosedError
from apps.orders.models import Order, OrderSource
from apps.orders.placement import send_order, store_order
from apps.orders.selectors import find_submitted_order
from engine.markets import Side
from integrations.broker_types import OrderType

POSITION_CLOSED_MESSAGE = "This position is already closed, so no order was sent."
OPPOSITE_ENTRY_MESSAGE = (
    "Another deployment is on the opposite side in this instrument. Your broker would offset the two, so no order was "
    "sent. Exit that position or cancel its order first."
)


def execute_signal(*, user: User, signal_id: UUID, draft: OrderDraft, access_token: str) -> Order:
    """Place the order of a live signal. The user's lock makes the check and the stored order one step."""
    with transaction.atomic():
        lock_users([user.id])
        signal = get_signal(user, signal_id)
        draft = build_signal_draft(signal, draft)
        submitted_order = find_submitted_order(user, draft.idempotency_key)
        if submitted_order is None:
            check_executable(signal, draft)
        elif submitted_order != signal.order:
            raise IdempotencyKeyReusedError
        signal.order = store_order(user=user, draft=draft)
        signal.save(update_fields=["order"])

    if signal.position and not signal.is_entry:
        return send_exit(signal.order, signal.position, access_token)
    return send_order(signal.order, access_token=access_token)


def build_signal_draft(signal: Signal, draft: OrderDraft) -> OrderDraft:
    if signal.deployment.is_paper:
        raise PaperOnlyError
    entry_order = signal.position.entry_order if signal.position and not signal.is_entry else None
    check_fixed_terms(draft, signal.instrument, signal.side, signal.deployment.snapshot["holding_mode"], entry_order)
    return replace(draft, source=OrderSource.SIGNAL, is_exit=not signal.is_entry, entry_order=entry_order)


def check_fixed_terms(
    draft: OrderDraft, instrument: Instrument, side: str, product: str, entry_order: Order | None
) -> None:
    matches_by_field = {
        "symbol": draft.instrument == instrument,
        "side": draft.side == side,
        "product": draft.product == product,
        "broker": entry_order is None or draft.broker == entry_order.broker,
    }
    if mismatched_fields := [field for field, is_match in matches_by_field.items() if not is_match]:
        raise ValidationError(dict.fromkeys(mismatched_fields, "This cannot be changed in a deployment's order."))


def check_executable(signal: Signal, draft: OrderDraft) -> None:
    match signal.status:
        case SignalStatus.ORDER_WORKING | SignalStatus.FILLED:
            raise SignalExecutedError
        case SignalStatus.EXPIRED:
            raise SignalExpiredError
        case SignalStatus.POSITION_CLOSED:
            raise PositionClosedError(POSITION_CLOSED_MESSAGE)
    if signal.is_entry:
        check_entry_allowed(signal, draft)


def check_entry_allowed(signal: Signal, draft: OrderDraft) -> None:
    """Repeat the checks whose result can have changed since the alert, with the quantity that the user confirmed."""
    deployment = signal.deployment
    if deployment.state != DeploymentState.ACTIVE or deployment.expires_at <= timezone.now():
        raise EntryBlockedError(SkipReason.NOT_ACTIVE.label)
    if (compute_live_deadline(signal).timestamp or math.inf) <= timezone.now().timestamp():
        raise SignalExpiredError("It is too late to enter: this position would have to be closed at once.")
    if (
        select_working_entries().filter(bot=signal.bot_id).exists()
        or Position.objects.filter(bot=signal.bot_id, closed_at=None).exists()
    ):
        raise EntryBlockedError
    if has_opposite_entry(deployment.user, draft):
        raise EntryBlockedError(OPPOSITE_ENTRY_MESSAGE)
    price = float(draft.limit_price or get_tradable_price(signal.instrument))
    order_value = price * draft.quantity * signal.instrument.contract_multiplier
    if reason := find_account_block(deployment.user, load_risk_status(deployment.user, deployment.type), order_value):
        raise EntryBlockedError(reason.label)


def has_opposite_entry(user: User, draft: OrderDraft) -> bool:
    """Return whether the broker would net `draft` against a deployment's position or working entry order."""
    return user.orders.filter(
        Q(id__in=select_monitored_positions().filter(deployment__user=user).values("entry_order"))
        | Q(id__in=select_working_entries().filter(order__user=user).values("order")),
        broker=draft.broker,
        instrument=draft.instrument,
        product=draft.product,
        side=Side(draft.side).opposite,
    ).exists()


def exit_position(*, user: User, position_id: UUID, draft: OrderDraft, access_token: str) -> Order:
    """Exit one live position without an alert, and leave the rest of the broker's position as it is."""
    position = get_live_position(user, position_id)
    entry_order = position.entry_order
    check_fixed_terms(draft, position.instrument, Side(position.side).opposite, entry_order.product, entry_order)
    draft = replace(draft, source=OrderSource.MANUAL, is_exit=True, entry_order=entry_order)
    return send_exit(store_order(user=user, draft=draft), position, access_token)


def get_live_position(user: User, position_id: UUID) -> Position:
    position = get_position(user, position_id)
    if position.is_paper:
        raise PaperOnlyError
    return position


def place_stop_loss(*, user: User, position_id: UUID, idempotency_key: str, access_token: str) -> Order:
    position = get_live_position(user, position_id)
    # A retry is matched by its key alone, because the stop can have trailed since the first request.
    order = find_submitted_order(user, idempotency_key)
    if order is None:
        if position.closed_at:
            raise PositionClosedError(POSITION_CLOSED_MESSAGE)
        draft = build_stop_loss_draft(
            position.entry_order,
            idempotency_key=idempotency_key,
            quantity=position.open_quantity,
            stop_price=position.stop_price,
        )
        order = store_order(user=user, draft=draft)
    elif (order.entry_order_id, order.order_type) != (position.entry_order_id, OrderType.STOP_LOSS):
        raise IdempotencyKeyReusedError
    return send_exit(order, position, access_token)


def send_exit(order: Order, position: Position, access_token: str) -> Order:
    def get_remaining_quantity() -> int:
        position.refresh_from_db()
        return position.open_quantity

    return send_order(order, access_token=access_token, get_remaining_quantity=get_remaining_quantity)
