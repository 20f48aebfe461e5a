"""Opens and rescales positions, in the same way for live and paper fills."""

from datetime import datetime, timedelta
from typing import NamedTuple

from django.conf import settings
from django.utils import timezone

from apps.deployments.choices import SignalReason
from apps.deployments.models import Position, Signal
from apps.market.calendars import get_calendar
from apps.market.futures import get_last_entry_date
from apps.market.models import Instrument
from apps.orders.models import Order
from apps.orders.paper import rescale_quantity
from apps.strategies.snapshots import parse_snapshot
from engine.calendar import TradingCalendar
from engine.levels import compute_levels
from engine.rules import StrategyRules
from engine.timing import SessionLimits, TimingRules, compute_session_limits

# The new shares of a split or bonus issue can take this long to reach the broker's holdings.
SPLIT_CREDIT_DELAY = timedelta(days=7)


class Deadline(NamedTuple):
    timestamp: int | None = None
    reason: str = ""


def get_timing(rules: StrategyRules, calendar: TradingCalendar, timestamp: float) -> tuple[TimingRules, SessionLimits]:
    timing = rules.create_timing_rules(settings.SQUARE_OFF_CUTOFF_MINUTES[calendar.exchange])
    return timing, compute_session_limits(timing, *calendar.get_next_session(timestamp))


def compute_deadline(
    rules: StrategyRules,
    contract: Instrument,
    calendar: TradingCalendar,
    *,
    entry_timestamp: float,
    is_dynamic: bool,
    is_paper: bool,
) -> Deadline:
    """Return when a position that opens at `entry_timestamp` must close."""
    timing, limits = get_timing(rules, calendar, entry_timestamp)
    if timing.is_intraday:
        return Deadline(limits.square_off_timestamp, SignalReason.SQUARE_OFF)
    if contract.expiry is None:
        return Deadline()
    last_session = calendar.get_candle_session(
        get_last_entry_date(contract, calendar) if is_dynamic else contract.expiry
    )
    # The backtest exits at the close, but a trader needs time to act on the alert.
    timestamp = last_session.close_timestamp - (0 if is_paper else timing.cutoff_seconds)
    return Deadline(timestamp, SignalReason.CONTRACT_ROLL if is_dynamic else SignalReason.CONTRACT_EXPIRY)


def compute_live_deadline(signal: Signal) -> Deadline:
    return compute_deadline(
        parse_snapshot(signal.deployment.snapshot).rules,
        signal.instrument,
        get_calendar(signal.instrument.exchange),
        entry_timestamp=signal.triggered_at.timestamp(),
        is_dynamic=signal.bot.instrument_id != signal.instrument_id,
        is_paper=False,
    )


def build_position(signal: Signal, entry_order: Order, deadline: Deadline, charges_broker: str) -> Position:
    """Return an unsaved position, which `record_entry` must complete."""
    return Position(
        deployment_id=signal.deployment_id,
        bot_id=signal.bot_id,
        instrument=signal.instrument,
        side=signal.side,
        charges_broker=charges_broker,
        entry_order=entry_order,
        deadline_timestamp=deadline.timestamp,
        deadline_reason=deadline.reason,
    )


def record_entry(position: Position, rules: StrategyRules, *, quantity: int, price: float) -> None:
    """Set the cumulative fill of `position` and its levels, without saving. A stop that has trailed is kept."""
    position.quantity, position.entry_price = quantity, price
    levels = compute_levels(rules.level_rules, price)
    position.target_price = levels.target_price
    if not position.has_stop_trailed:
        position.stop_price = levels.stop_price


def rescale_positions(instrument: Instrument, *, price_ratio: float, opened_before: datetime) -> None:
    """Adjust the open positions in `instrument` for a split that multiplied earlier prices by `price_ratio`."""
    positions = Position.objects.filter(instrument=instrument, closed_at=None, created_at__lt=opened_before)
    for position in positions.select_for_update(no_key=True).order_by("id"):
        position.quantity = rescale_quantity(position.quantity, price_ratio)
        position.entry_price *= price_ratio
        position.stop_price *= price_ratio
        position.target_price *= price_ratio
        if position.exit_price is not None:
            position.exited_quantity = rescale_quantity(position.exited_quantity, price_ratio)
            position.exit_price *= price_ratio
        position.shortfall_confirms_at = timezone.now() + SPLIT_CREDIT_DELAY
        position.save()
