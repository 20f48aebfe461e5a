"""Checks open positions against last prices and the clock."""

import math
import time
from collections.abc import Iterator

from django.db import transaction
from django.db.models import Case, Count, F, Max, Min, Q, When

from apps.deployments.bots.changes import Changes, Trigger
from apps.deployments.bots.states import lock_bots
from apps.deployments.bots.strategies import DeployedStrategy
from apps.deployments.choices import DEADLINE_REASONS, STOP_REASONS, SignalReason
from apps.deployments.models import Position
from apps.deployments.selectors import list_segments, select_monitored_positions
from apps.market.calendars import get_calendars
from apps.market.models import Instrument
from apps.market.quotes import Quote, QuoteState, get_quotes
from engine.calendar import TradingCalendar
from engine.candles import Candle
from engine.ist import SECONDS_PER_DAY
from engine.levels import find_level_exit
from engine.markets import Side
from engine.sessions import get_candle_period
from engine.tolerance import RELATIVE_TOLERANCE

# The wait for the candle that normally applies a paper position's deadline, at the backtest's price.
PAPER_DEADLINE_GRACE_SECONDS = 12 * 3600

# With these, a short position compares like a long one.
SIGN = Case(When(side=Side.BUY, then=1.0), default=-1.0)
IS_STOP_WATCHED = ~Q(alerted_reasons__overlap=STOP_REASONS)
IS_TARGET_WATCHED = ~Q(alerted_reasons__contains=[SignalReason.TARGET])
IS_DEADLINE_WATCHED = ~Q(alerted_reasons__overlap=DEADLINE_REASONS)


def check_open_positions() -> None:
    now = time.time()
    bot_ids, quotes = find_candidates(now)
    if not bot_ids:
        return
    calendars = get_calendars()
    with transaction.atomic():
        changes = Changes()
        for bot in lock_bots(bot_ids, since_timestamp=int(now) - SECONDS_PER_DAY).values():
            if position := bot.position:
                quote, calendar = quotes.get(position.instrument.symbol), calendars[position.instrument.exchange]
                for reason, price, timestamp in list_exits(position, bot.strategy, quote, calendar, now):
                    candle_timestamp, _ = get_candle_period(timestamp, bot.strategy.rules.timeframe, calendar)
                    changes.raise_exit(bot, Trigger(reason, price, timestamp, candle_timestamp))
        changes.save()


def find_candidates(now: float) -> tuple[list[int], dict[str, Quote]]:
    """Return the ids of the bots that may have to exit, and the quotes by symbol.

    PostgreSQL returns only the nearest levels of each instrument and side, however many positions there are.
    """
    positions = select_monitored_positions().alias(stop=SIGN * F("stop_price"), target=SIGN * F("target_price"))
    is_overdue = IS_DEADLINE_WATCHED & (
        Q(paper_position=None, deadline_timestamp__lte=now)
        | Q(deadline_timestamp__lte=now - PAPER_DEADLINE_GRACE_SECONDS)
    )
    is_checked = is_overdue | Q(instrument__segment__in=list_segments(QuoteState.LIVE))
    rows = (
        positions.filter(is_checked)
        .values_list("instrument", "side")
        .annotate(
            nearest_stop=Max("stop", filter=IS_STOP_WATCHED, default=-math.inf),
            nearest_target=Min("target", filter=IS_TARGET_WATCHED, default=math.inf),
            overdue_count=Count("id", filter=is_overdue),
        )
    )
    instruments = Instrument.objects.in_bulk({instrument_id for instrument_id, *_ in rows})
    quotes = get_quotes(instruments.values())

    condition = Q()
    for instrument_id, side, nearest_stop, nearest_target, overdue_count in rows:
        is_in_row = Q(instrument=instrument_id, side=side)
        if overdue_count:
            condition |= is_in_row & is_overdue
        if quote := quotes.get(instruments[instrument_id].symbol):
            price, margin = Side(side).sign * quote.last_price, 2 * RELATIVE_TOLERANCE * quote.last_price
            if nearest_stop >= price - margin:
                condition |= is_in_row & IS_STOP_WATCHED & Q(stop__gte=price - margin)
            if nearest_target <= price + margin:
                condition |= is_in_row & IS_TARGET_WATCHED & Q(target__lte=price + margin)
    return list(positions.filter(condition).values_list("bot", flat=True)) if condition else [], quotes


def list_exits(
    position: Position, strategy: DeployedStrategy, quote: Quote | None, calendar: TradingCalendar, now: float
) -> Iterator[tuple[str, float, float]]:
    """Yield the reason, price and timestamp of each exit that applies to `position` now."""
    price = quote.last_price if quote else position.entry_price
    # A price from the pre-open auction cannot be traded.
    if quote and quote.state == QuoteState.LIVE and calendar.is_open(quote.timestamp):
        tick = Candle(int(quote.timestamp), price, price, price, price, 0)
        if level_exit := find_level_exit(strategy.level_rules, position.levels, tick):
            yield level_exit[0].key, price, max(quote.timestamp, position.created_at.timestamp())

    grace_seconds = PAPER_DEADLINE_GRACE_SECONDS if position.is_paper else 0
    if position.deadline_timestamp and position.deadline_timestamp + grace_seconds <= now:
        yield position.deadline_reason, price, position.deadline_timestamp - 1
