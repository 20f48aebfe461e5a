"""Stores the simulated market's instruments, calendar and candles, as a sync against the sandbox would."""

from collections import defaultdict
from datetime import timedelta

from django.db import transaction

from apps.market.calendars import get_calendars
from apps.market.candles.reading import get_last_timestamps
from apps.market.candles.writing import store_candles
from apps.market.events import instruments_synced
from apps.market.models import Instrument, MarketIndex
from apps.market.sync.calendar import store_scheduled_days
from apps.market.sync.closes import record_official_closes
from apps.market.sync.history import ONE_DAY, Batch, extend_coverage
from apps.market.sync.instruments import store_listings
from dev.sandbox.market.history import DETAILED_SESSION_COUNT, list_session_days, simulate_minute_history
from dev.sandbox.market.instruments import SimulatedInstrument, list_contracts, list_equities
from dev.sandbox.market.payloads import render_holidays, render_master_row
from dev.sandbox.market.prices import simulate_daily_candles
from dev.sandbox.market.simulation import SimulatedMarket
from engine.calendar import TradingCalendar
from engine.ist import to_date
from engine.markets import Broker
from engine.timeframes import Timeframe
from integrations.upstox.market_parsing import parse_holidays, parse_listings

DAILY_HISTORY_SPAN = timedelta(days=5 * 366)
# Expired contracts let a dynamic contract be backtested across rolls.
EXPIRED_CONTRACT_SPAN = timedelta(days=183)


def seed_market(market: SimulatedMarket) -> int:
    """Store what is missing up to the market's current time. Return the number of instruments."""
    today = market.get_today()
    simulated_instruments = list_equities() + list_contracts(today - EXPIRED_CONTRACT_SPAN, today)
    with transaction.atomic():
        store_scheduled_days(parse_holidays(render_holidays(market)))
        _store_master(simulated_instruments)
        # Today's master deactivates the expired contracts.
        _store_master(market.list_instruments())
        _store_sectors_and_indices()
    instruments_synced.send(Instrument)

    calendars = get_calendars()
    instruments = Instrument.objects.in_bulk([entry.symbol for entry in simulated_instruments], field_name="symbol")
    last_timestamps = get_last_timestamps(instruments.values(), Timeframe.MINUTE_1)
    for simulated in simulated_instruments:
        _store_history(
            simulated,
            instruments[simulated.symbol],
            calendars[simulated.exchange],
            last_timestamp=last_timestamps.get(simulated.symbol, 0),
            now=market.clock(),
        )
    record_official_closes([instrument.id for instrument in instruments.values()], today - ONE_DAY)
    return len(instruments)


def _store_master(instruments: list[SimulatedInstrument]) -> None:
    store_listings(parse_listings([render_master_row(instrument) for instrument in instruments]), Broker.UPSTOX)


def _store_sectors_and_indices() -> None:
    instruments = Instrument.objects.in_bulk([equity.symbol for equity in list_equities()], field_name="symbol")
    members_by_index = defaultdict(list)
    for equity in list_equities():
        instruments[equity.symbol].sector = equity.sector
        for index_name in equity.index_names:
            members_by_index[index_name].append(instruments[equity.symbol])
    Instrument.objects.bulk_update(instruments.values(), ["sector"])
    for index_name, members in members_by_index.items():
        index, _ = MarketIndex.objects.get_or_create(name=index_name)
        index.members.add(*members)


@transaction.atomic
def _store_history(
    simulated: SimulatedInstrument,
    instrument: Instrument,
    calendar: TradingCalendar,
    *,
    last_timestamp: int,
    now: float,
) -> None:
    """Store the candles that follow the 1m candle at `last_timestamp` and have closed at `now`."""
    today, last_stored_day = to_date(now), to_date(last_timestamp)
    first_daily_day = today - DAILY_HISTORY_SPAN
    first_minute_day = calendar.add_trading_days(today, -DETAILED_SESSION_COUNT)

    # The storage derives the 1D candles of the days that have 1m candles.
    days = list_session_days(simulated, calendar, max(first_daily_day, last_stored_day), first_minute_day - ONE_DAY)
    if days:
        store_candles(instrument, Timeframe.DAY_1, simulate_daily_candles(simulated, days))
    candles = simulate_minute_history(simulated, calendar, max(first_minute_day, last_stored_day), today)
    if new_candles := candles[(candles.timestamp > last_timestamp) & (candles.timestamp + 60 <= now)]:
        store_candles(instrument, Timeframe.MINUTE_1, new_candles)

    if instrument.is_active and last_stored_day < today:
        extend_coverage(instrument, Batch(Timeframe.DAY_1, first_daily_day, today - ONE_DAY))
        extend_coverage(instrument, Batch(Timeframe.MINUTE_1, first_minute_day, today - ONE_DAY))
