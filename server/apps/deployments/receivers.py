from datetime import date
from typing import Any

from django.db import transaction
from django.dispatch import receiver

from apps.deployments.bots.progress import mark_daily_cursors_due, record_closed_candles
from apps.deployments.fills import apply_entry_update, apply_exit_update, apply_paper_exit, warn_of_ended_stop
from apps.deployments.lifecycle import stop_strategy_deployments
from apps.deployments.positions import rescale_positions
from apps.deployments.selectors import select_monitored_positions
from apps.deployments.tasks import queue_bots, sync_positions
from apps.market.events import candles_closed, daily_candles_stored, split_applied
from apps.market.models import Instrument
from apps.orders.events import order_updated, paper_position_closed
from apps.orders.models import Order, OrderSource, PaperPosition
from apps.strategies.events import strategy_deleting
from apps.strategies.models import Strategy
from engine.ist import to_datetime


@receiver(candles_closed)
def handle_closed_candles(close_timestamp: int, instrument_ids: list[int], is_backfill: bool, **_: Any) -> None:
    if record_closed_candles(instrument_ids, close_timestamp, is_backfill=is_backfill):
        queue_bots()


@receiver(daily_candles_stored)
def handle_daily_candles(day: date, instrument_ids: list[int], **_: Any) -> None:
    mark_daily_cursors_due(instrument_ids, day)
    queue_bots()


@receiver(split_applied)
def handle_split(instrument: Instrument, price_ratio: float, before_timestamp: int, **_: Any) -> None:
    rescale_positions(instrument, price_ratio=price_ratio, opened_before=to_datetime(before_timestamp))


@receiver(strategy_deleting)
def handle_strategy_deletion(strategy: Strategy, **_: Any) -> None:
    stop_strategy_deployments(strategy)


@receiver(paper_position_closed)
def handle_paper_exit(position: PaperPosition, **_: Any) -> None:
    apply_paper_exit(position)


@receiver(order_updated)
def handle_order_update(order: Order, previous_filled_quantity: int, **_: Any) -> None:
    if order.entry_order_id:
        apply_exit_update(order, previous_filled_quantity)
    elif order.source == OrderSource.SIGNAL:
        apply_entry_update(order)
        return
    if not order.is_working:
        check_related_positions(order)


def check_related_positions(order: Order) -> None:
    """The finished `order` can have reduced any position in its instrument, or cancelled its stop-loss order."""
    positions = select_monitored_positions().filter(
        deployment__user=order.user_id, entry_order__broker=order.broker, instrument=order.instrument_id
    )
    if order.entry_order_id or order.filled_quantity == 0:
        for position in positions:
            warn_of_ended_stop(position)
    elif positions.exists():
        # Only the broker knows whether `order` closed a deployment's position or one of the user's own.
        transaction.on_commit(lambda: sync_positions.delay(str(order.user_id), order.broker), robust=True)
