"""Records in PostgreSQL what the market has done, which is what makes a `CandleCursor` due."""

import time
from datetime import date, timedelta
from typing import NamedTuple

from django.db.models import Exists, OuterRef, Value
from django.db.models.functions import Greatest

from apps.deployments.models import Bot, CandleCursor, FeedProgress
from apps.market.calendars import get_calendars
from apps.market.candles.reading import load_closed_candles
from apps.market.futures import resolve_contracts
from apps.market.models import Instrument
from apps.market.quotes import Quote, QuoteState, get_market_states, get_quotes
from engine.calendar import TradingCalendar
from engine.candles import Candles
from engine.ist import to_date, to_timestamp
from engine.markets import EXCHANGE_BY_SEGMENT, Segment
from engine.sessions import get_candle_period
from engine.timeframes import Timeframe


class Opening(NamedTuple):
    opening_price: float
    opening_timestamp: int


def record_closed_candles(contract_ids: list[int], close_timestamp: int, *, is_backfill: bool) -> bool:
    """Return whether any of the contracts has been deployed."""
    field_names = ["closed_until", "backfilled_until"] if is_backfill else ["closed_until"]
    progress = FeedProgress.objects.filter(instrument__in=add_dynamic_ids(contract_ids, to_date(close_timestamp - 1)))
    return progress.update(**{name: Greatest(name, Value(close_timestamp)) for name in field_names}) > 0


def mark_daily_cursors_due(contract_ids: list[int], day: date) -> None:
    cursors = CandleCursor.objects.filter(progress__in=add_dynamic_ids(contract_ids, day), timeframe=Timeframe.DAY_1)
    cursors.update(next_close_timestamp=0)
    # An opening that was processed before this candle arrived is processed again.
    day_end_timestamp = to_timestamp(day + timedelta(days=1))
    cursors.filter(opening_timestamp__gte=day_end_timestamp).update(opening_timestamp=to_timestamp(day))


def add_dynamic_ids(contract_ids: list[int], day: date) -> list[int]:
    """Add the ids of the dynamic contracts that stand for one of `contract_ids` on `day`."""
    instruments = Instrument.objects.filter(is_dynamic=True).in_bulk(field_name="symbol")
    contracts = resolve_contracts(instruments.values(), day)
    return contract_ids + [
        instruments[symbol].id for symbol, contract in contracts.items() if contract.id in contract_ids
    ]


def record_opening_prices() -> bool:
    """Record each instrument's first price of the current session. Return whether there was a new one."""
    calendars = get_calendars()
    market_states = get_market_states(calendars)
    recorded_counts = [
        record_segment_openings(segment, calendars[exchange])
        for segment, exchange in EXCHANGE_BY_SEGMENT.items()
        if market_states[exchange] == QuoteState.LIVE
    ]
    return any(recorded_counts)


def record_segment_openings(segment: Segment, calendar: TradingCalendar) -> int:
    now = int(time.time())
    open_timestamp = calendar.get_next_session(now).open_timestamp
    unopened_rows = FeedProgress.objects.filter(opening_timestamp__lt=open_timestamp)
    has_bots = Exists(Bot.objects.filter(cursor__progress=OuterRef("pk")))
    rows = list(unopened_rows.filter(has_bots, instrument__segment=segment).select_related("instrument"))
    contracts = resolve_contracts(row.instrument for row in rows)
    quotes = get_quotes(contracts.values())
    candles_by_id = load_closed_candles(
        contracts.values(),
        {Timeframe.MINUTE_1: 0},
        start_timestamp=open_timestamp,
        as_of=now,
        calendars={calendar.exchange: calendar},
    )

    recorded_count = 0
    for row in rows:
        if contract := contracts.get(row.instrument.symbol):
            candles = candles_by_id[contract.id][Timeframe.MINUTE_1]
            if opening := find_opening(row, candles, quotes.get(contract.symbol), calendar):
                # One statement per row, so that this cannot deadlock with the feed's update of many rows.
                recorded_count += unopened_rows.filter(pk=row.pk).update(**opening._asdict())
    return recorded_count


def find_opening(
    progress: FeedProgress, session_candles: Candles, quote: Quote | None, calendar: TradingCalendar
) -> Opening | None:
    """A quote is the first price only if the feed has announced every earlier minute, and none had a candle."""
    if len(session_candles):
        [candle] = session_candles[:1].to_rows()
        return Opening(candle.open, candle.timestamp) if candle.timestamp < progress.closed_until else None
    start_timestamp, end_timestamp = get_candle_period(progress.closed_until, Timeframe.MINUTE_1, calendar)
    if quote and quote.state == QuoteState.LIVE and start_timestamp <= quote.timestamp < end_timestamp:
        return Opening(quote.last_price, start_timestamp)
    return None
