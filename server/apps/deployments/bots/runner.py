"""Claims due cursors and runs their bots.

A cursor advances in the transaction that stores its signals, so each candle is applied exactly once.
"""

import logging
import time
from collections.abc import Iterable
from operator import attrgetter

from django.db import OperationalError, transaction
from django.db.models import F, Q

from apps.deployments.bots.changes import Changes
from apps.deployments.bots.decisions import run_bot
from apps.deployments.bots.screening import has_work, load_bot_rows
from apps.deployments.bots.states import load_entry_limits, lock_bots
from apps.deployments.bots.steps import InstrumentRun, StepKind
from apps.deployments.bots.strategies import DeployedStrategy
from apps.deployments.models import CandleCursor
from apps.deployments.selectors import list_segments
from apps.market.calendars import get_calendars
from apps.market.candles.reading import load_closed_candles
from apps.market.futures import resolve_contracts
from apps.market.quotes import QuoteState
from engine.calendar import TradingCalendar
from engine.ist import to_date
from engine.markets import Exchange, Segment
from engine.sessions import get_candle_period
from engine.timeframes import Timeframe

logger = logging.getLogger(__name__)

BATCH_SIZE = 50
# A restart of Redis makes the feed look stale for a moment, so a candle waits this long before losing its entries.
STALE_FEED_GRACE_SECONDS = 60
CURSOR_FIELDS = ["last_candle_timestamp", "opening_timestamp", "next_close_timestamp"]

Calendars = dict[Exchange, TradingCalendar]

get_batch_key = attrgetter("timeframe", "progress.announced_until")


@transaction.atomic
def run_next_batch() -> bool:
    """Return False if no cursor is due, or other workers hold them all."""
    stale_segments = list_segments(QuoteState.STALE)
    cursors = claim_due_cursors(stale_segments)
    if not cursors:
        return False

    calendars = get_calendars()
    run_isolating_errors(cursors, calendars, stale_segments)
    for cursor in cursors:
        schedule_cursor(cursor, calendars)
    CandleCursor.objects.bulk_create(cursors, update_conflicts=True, unique_fields=["id"], update_fields=CURSOR_FIELDS)
    return True


def claim_due_cursors(stale_segments: list[Segment]) -> list[CandleCursor]:
    """Return cursors of one batch key, so that the transaction locks its users in one statement and in id order."""
    has_closed_candle = Q(next_close_timestamp__lte=F("progress__closed_until"))
    has_new_opening = Q(opening_timestamp__lt=F("progress__opening_timestamp"))
    cursors = CandleCursor.objects.filter(has_closed_candle | has_new_opening).exclude(
        progress__instrument__segment__in=stale_segments,
        progress__closed_until__gt=int(time.time()) - STALE_FEED_GRACE_SECONDS,
    )
    locked_cursors = cursors.select_for_update(no_key=True, skip_locked=True, of=["self"])
    due_cursors = list(locked_cursors.select_related("progress__instrument").order_by("timeframe", "id")[:BATCH_SIZE])
    return [cursor for cursor in due_cursors if get_batch_key(cursor) == get_batch_key(due_cursors[0])]


def run_isolating_errors(cursors: list[CandleCursor], calendars: Calendars, stale_segments: list[Segment]) -> None:
    """Keep one instrument's error from blocking the others. Its candles are tried again at its next close."""
    try:
        with transaction.atomic():
            run_cursors(cursors, calendars, stale_segments)
    except OperationalError:
        raise
    except Exception:
        if len(cursors) == 1:
            logger.exception("The bots of cursor_id=%s failed", cursors[0].id)
            return
        for cursor in cursors:
            run_isolating_errors([cursor], calendars, stale_segments)


def run_cursors(cursors: list[CandleCursor], calendars: Calendars, stale_segments: list[Segment]) -> None:
    """Run the bots of `cursors`, which share their time frame and `announced_until`."""
    rows_by_cursor_id = load_bot_rows(cursors)
    warm_up_counts = merge_warm_up_counts({row.strategy for rows in rows_by_cursor_id.values() for row in rows})
    used_cursors = [cursor for cursor in cursors if cursor.id in rows_by_cursor_id]
    runs = load_runs(used_cursors, warm_up_counts, calendars, stale_segments) if used_cursors else []
    run_by_bot_id = {row.id: run for run in runs for row in rows_by_cursor_id[run.cursor.id] if has_work(row, run)}
    if run_by_bot_id:
        since_timestamp = min((step.candle.timestamp for run in runs for step in run.steps), default=0)
        bots = lock_bots(run_by_bot_id, since_timestamp=since_timestamp)
        load_entry_limits(bots, since_timestamp=since_timestamp)
        changes = Changes()
        # Bots with a position go first, so that their exits free the user's limit on open positions.
        for bot in sorted(bots.values(), key=lambda bot: (bot.position is None, bot.id)):
            run_bot(bot, run_by_bot_id[bot.id], changes)
        changes.save()
    mark_processed(cursors, runs)


def merge_warm_up_counts(strategies: Iterable[DeployedStrategy]) -> dict[Timeframe, int]:
    counts: dict[Timeframe, int] = {}
    for strategy in strategies:
        for timeframe, count in strategy.warm_up_counts.items():
            counts[timeframe] = max(count, counts.get(timeframe, 0))
    return counts


def load_runs(
    cursors: list[CandleCursor],
    warm_up_counts: dict[Timeframe, int],
    calendars: Calendars,
    stale_segments: list[Segment],
) -> list[InstrumentRun]:
    progress = cursors[0].progress
    day = to_date(max(progress.closed_until - 1, progress.opening_timestamp))
    contracts = resolve_contracts([cursor.progress.instrument for cursor in cursors], day)
    candles_by_id = load_closed_candles(
        set(contracts.values()),
        warm_up_counts,
        start_timestamp=min(cursor.last_candle_timestamp for cursor in cursors) + 1,
        as_of=progress.announced_until,
        calendars=calendars,
    )
    return [
        InstrumentRun(
            cursor=cursor,
            contract=contract,
            candles_by_timeframe=candles_by_id[contract.id],
            calendar=calendars[contract.exchange],
            is_feed_stale=contract.segment in stale_segments,
        )
        for cursor in cursors
        if (contract := contracts.get(cursor.progress.instrument.symbol))
    ]


def mark_processed(cursors: list[CandleCursor], runs: list[InstrumentRun]) -> None:
    for cursor in cursors:
        latest_start = cursor.progress.closed_until - Timeframe(cursor.timeframe).seconds
        cursor.last_candle_timestamp = max(cursor.last_candle_timestamp, latest_start)
    for run in runs:
        for step in run.steps:
            # A session's last candle can be short, and so start after `latest_start`.
            run.cursor.last_candle_timestamp = max(run.cursor.last_candle_timestamp, step.candle.timestamp)
            if step.kind is StepKind.SESSION_OPEN:
                run.cursor.opening_timestamp = step.timestamp


def schedule_cursor(cursor: CandleCursor, calendars: Calendars) -> None:
    progress = cursor.progress
    calendar = calendars[progress.instrument.exchange]
    _, cursor.next_close_timestamp = get_candle_period(progress.closed_until, Timeframe(cursor.timeframe), calendar)
    cursor.opening_timestamp = max(cursor.opening_timestamp, progress.opening_timestamp)
