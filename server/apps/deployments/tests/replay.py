"""Replays seeded candles through the feed's events and the bots' tasks."""

from dataclasses import dataclass
from itertools import pairwise, zip_longest
from typing import Any

import numpy as np

from apps.deployments.tasks import check_prices
from apps.market.candles.writing import append_minute_candles, store_candles
from apps.market.events import daily_candles_stored
from apps.market.feed.closer import announce_closed_candles
from apps.market.quotes import Quote, publish_quotes, record_feed_heartbeat
from engine.candles import Candles
from engine.ist import to_date
from engine.markets import Exchange
from engine.resampling import resample_candles
from engine.sessions import get_candle_period
from engine.timeframes import Timeframe


def generate_minute_candles(seed, sessions):
    """Return a random walk with trends and opening gaps. Within a session, each open is the previous close."""
    generator = np.random.default_rng(seed)
    timestamp = np.concatenate([np.arange(*session, 60) for session in sessions])
    count = len(timestamp)

    def draw_regimes(deviation, minute_count):
        return np.repeat(generator.normal(0, deviation, count // minute_count + 1), minute_count)[:count]

    is_first = np.isin(timestamp, [session.open_timestamp for session in sessions])
    gaps = np.where(is_first, generator.normal(0, 0.012, count), 0)
    activity = np.exp(draw_regimes(0.5, 20) + draw_regimes(0.4, 375))
    returns = generator.normal(0, 0.0006, count) * activity + draw_regimes(0.0001, 90) + 0.000004
    close = 1000 * np.exp((gaps + returns).cumsum())
    open_ = np.where(is_first, close / np.exp(returns), np.roll(close, 1))
    high = np.maximum(open_, close) * (1 + generator.exponential(0.0003, count))
    low = np.minimum(open_, close) * (1 - generator.exponential(0.0003, count))
    return Candles(timestamp, *np.round([open_, high, low, close], 2), (1000 * activity**2).round())


def list_ticks(candle, sign, levels):
    """Return the open, the adverse extreme, the favourable extreme and the close, with each level crossed."""
    extremes = (candle.low, candle.high) if sign > 0 else (candle.high, candle.low)
    ticks = [candle.open]
    for start, end in pairwise([candle.open, *extremes]):
        crossed_levels = {level for level in levels if min(start, end) < level < max(start, end)} - set(ticks)
        ticks += [*sorted(crossed_levels, reverse=end < start), end]
    return [*ticks, candle.close]


@dataclass
class Replay:
    time_machine: Any
    calendar: Any
    minutes_by_instrument: dict

    def store_history(self, start_timestamp, first_minute_timestamp):
        """Store the candles before `start_timestamp`: on 1D all, and on 1m those from `first_minute_timestamp`."""
        self.time_machine.move_to(start_timestamp, tick=False)
        for instrument, minutes in self.minutes_by_instrument.items():
            history = minutes[minutes.timestamp < start_timestamp]
            store_candles(instrument, Timeframe.DAY_1, resample_candles(history, Timeframe.DAY_1, self.calendar))
            store_candles(instrument, Timeframe.MINUTE_1, history[history.timestamp >= first_minute_timestamp])

    def play_candle(self, timestamp, timeframe, sign, levels_by_candle):
        """Play the first candle that ends after `timestamp`, and return its end."""
        start_timestamp, end_timestamp = get_candle_period(timestamp, timeframe, self.calendar)
        parts = {
            instrument: minutes[slice(*minutes.timestamp.searchsorted([start_timestamp, end_timestamp]))]
            for instrument, minutes in self.minutes_by_instrument.items()
        }
        candles = {instrument: resample_candles(part, timeframe, self.calendar) for instrument, part in parts.items()}
        paths = [
            list_ticks(candle.to_rows()[0], sign, levels_by_candle[instrument, start_timestamp])
            for instrument, candle in candles.items()
        ]
        first_tick_timestamp = max(start_timestamp, self.calendar.get_next_session(timestamp).open_timestamp)
        for tick_timestamp, prices in enumerate(zip_longest(*paths), first_tick_timestamp + 1):
            self._move_clock(tick_timestamp)
            ticks = zip(parts, prices, strict=True)
            publish_quotes(
                [Quote(instrument.symbol, price, None, tick_timestamp) for instrument, price in ticks if price]
            )
            check_prices()

        self._move_clock(end_timestamp)
        if timeframe.is_intraday:
            append_minute_candles((instrument, row) for instrument, part in parts.items() for row in part.to_rows())
        announce_closed_candles(parts, close_timestamp=end_timestamp, is_backfill=False)
        if not self.calendar.is_open(end_timestamp):
            self._store_official_candles(end_timestamp)
        return end_timestamp

    def _store_official_candles(self, close_timestamp):
        day = to_date(close_timestamp)
        self._move_clock(close_timestamp + 1800)
        for instrument, minutes in self.minutes_by_instrument.items():
            session_minutes = minutes[slice(*minutes.timestamp.searchsorted(self.calendar.get_session(day)))]
            store_candles(
                instrument, Timeframe.DAY_1, resample_candles(session_minutes, Timeframe.DAY_1, self.calendar)
            )
        instrument_ids = [instrument.id for instrument in self.minutes_by_instrument]
        daily_candles_stored.send(None, exchange=Exchange.NSE, day=day, instrument_ids=instrument_ids)

    def _move_clock(self, timestamp):
        self.time_machine.move_to(timestamp, tick=False)
        record_feed_heartbeat()
