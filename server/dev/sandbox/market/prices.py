"""Simulated prices as pure functions of instrument and time, so that history, the seed and live ticks all agree.

Daily opens and closes come first. Minutes are a random path through them, and seconds a path through each minute.
Every day has prices for 24 hours, and ends at its regular close, so its close does not depend on the calendar.
"""

import zlib
from datetime import date, timedelta
from functools import cache, lru_cache
from typing import NamedTuple

import numpy as np

from dev.sandbox.market.instruments import SimulatedInstrument
from engine.arrays import FloatArray, IntArray
from engine.calendar import get_regular_session
from engine.candles import Candles
from engine.ist import EPOCH_DATE, to_date, to_midnight_timestamps, to_timestamp

CYCLE_WEEKDAY_COUNT = 4_096
REVERSION_WEEKDAY_COUNT = 80
TREND_WEEKDAY_COUNT = 15
CARRY_PER_WEEKDAY = 0.0002
MINUTES_PER_DAY = 1_440
# Holds the current and the previous day, or minute, of every listed instrument.
CACHE_SIZE = 300


class MinuteTrades(NamedTuple):
    """One trade for each second of a minute."""

    prices: list[float]
    cumulative_volumes: list[int]
    previous_close: float


def simulate_daily_candles(instrument: SimulatedInstrument, days: list[date]) -> Candles:
    """Return 1D candles without simulating their minutes, which share their open and close but not their extremes."""
    dates = np.array(days, dtype="datetime64[D]")
    weekday_numbers = np.busday_count(EPOCH_DATE, dates + 1)
    cycle_indexes = weekday_numbers % CYCLE_WEEKDAY_COUNT
    opens, closes = _compute_log_opens_and_closes(instrument, weekday_numbers)
    noise = _create_generator(instrument.symbol, "range").normal(size=(3, CYCLE_WEEKDAY_COUNT))[:, cycle_indexes]
    upper_wicks, lower_wicks = np.abs(noise[:2]) * instrument.daily_volatility / 2
    return Candles(
        timestamp=to_midnight_timestamps(dates.astype(np.int64)),
        open=_round_to_tick(instrument, np.exp(opens)),
        high=_round_to_tick(instrument, np.exp(np.maximum(opens, closes) + upper_wicks)),
        low=_round_to_tick(instrument, np.exp(np.minimum(opens, closes) - lower_wicks)),
        close=_round_to_tick(instrument, np.exp(closes)),
        volume=np.ceil(instrument.daily_volume * np.exp(0.4 * noise[2])),
    )


@lru_cache(maxsize=CACHE_SIZE)
def simulate_minute_candles(instrument: SimulatedInstrument, day: date) -> Candles:
    """Return all 1,440 one-minute candles of `day`."""
    generator = _create_generator(instrument.sector if instrument.expiry else instrument.symbol, day)
    midnight = to_timestamp(day)
    open_minute, close_minute = ((edge - midnight) // 60 for edge in get_regular_session(instrument.exchange, day))
    minutes = np.arange(MINUTES_PER_DAY)
    # Trading is busiest around the regular open and close.
    activity = 0.8 + 1.5 * np.exp(-np.abs(minutes - open_minute) / 20) + np.exp(-np.abs(minutes - close_minute) / 20)
    volatility = instrument.daily_volatility * np.sqrt(activity / (close_minute - open_minute)) * 0.85

    weekday_numbers = np.busday_count(EPOCH_DATE, [day, day + timedelta(days=1)])
    (_, day_open), (previous_close, day_close) = _compute_log_opens_and_closes(instrument, weekday_numbers)
    shocks = generator.normal(size=MINUTES_PER_DAY)
    anchors = {0: previous_close, open_minute: day_open, close_minute: day_close, MINUTES_PER_DAY: day_close}
    path = _build_path(shocks * volatility, anchors)

    upper_wicks, lower_wicks = generator.exponential(0.35, size=(2, MINUTES_PER_DAY)) * volatility
    relative_volumes = activity * (0.5 + np.abs(shocks) / 2) * generator.lognormal(0, 0.45, size=MINUTES_PER_DAY)
    average_volume = instrument.daily_volume * generator.lognormal(0, 0.4) / (close_minute - open_minute)
    prices = _round_to_tick(instrument, np.exp(path))
    return Candles(
        timestamp=midnight + minutes * 60,
        open=prices[:-1],
        high=_round_to_tick(instrument, np.exp(np.maximum(path[:-1], path[1:]) + upper_wicks)),
        low=_round_to_tick(instrument, np.exp(np.minimum(path[:-1], path[1:]) - lower_wicks)),
        close=prices[1:],
        volume=np.ceil(average_volume * relative_volumes),
    )


@lru_cache(maxsize=CACHE_SIZE)
def simulate_trades(instrument: SimulatedInstrument, minute_timestamp: int) -> MinuteTrades:
    """Return the trades that add up to the 1m candle at `minute_timestamp`."""
    day = to_date(minute_timestamp)
    candles = simulate_minute_candles(instrument, day)
    index = (minute_timestamp - to_timestamp(day)) // 60
    [candle] = candles[index : index + 1].to_rows()

    extremes = (candle.low, candle.high) if candle.close >= candle.open else (candle.high, candle.low)
    steps = _create_generator(instrument.symbol, minute_timestamp).normal(0, (candle.high - candle.low) / 7, size=59)
    path = _build_path(steps, {0: candle.open, 15: extremes[0], 45: extremes[1], 59: candle.close})
    cumulative_volumes = candles.volume[:index].sum() + np.ceil(candle.volume * np.arange(1, 61) / 60)
    return MinuteTrades(
        prices=_round_to_tick(instrument, path.clip(candle.low, candle.high)).tolist(),
        cumulative_volumes=cumulative_volumes.astype(np.int64).tolist(),
        previous_close=float(candles.open[0]),
    )


def _compute_log_opens_and_closes(
    instrument: SimulatedInstrument, weekday_numbers: IntArray
) -> tuple[FloatArray, FloatArray]:
    names = (instrument.sector,) if instrument.expiry else ("Equities", instrument.sector, instrument.symbol)
    cycle_indexes = weekday_numbers % CYCLE_WEEKDAY_COUNT
    deviations = np.sum([_simulate_factor(name)[:, cycle_indexes] for name in names], axis=0) / np.sqrt(len(names))
    log_prices = np.log(instrument.reference_price) + deviations * instrument.daily_volatility
    if instrument.expiry:
        log_prices += CARRY_PER_WEEKDAY * (np.busday_count(EPOCH_DATE, instrument.expiry) - weekday_numbers)
    return log_prices[0], log_prices[1]


@cache
def _simulate_factor(name: str) -> FloatArray:
    """Return a row of opens and a row of closes, in daily standard deviations from the reference price.

    The closes are filtered noise that trends for weeks and reverts over months. Filtering in the frequency domain
    makes the series periodic, so every date has a price.
    """
    generator = _create_generator(name)
    frequencies = 2j * np.pi * np.fft.rfftfreq(CYCLE_WEEKDAY_COUNT)
    reversion = 1 / (frequencies + 1 / REVERSION_WEEKDAY_COUNT)
    trend = 1 + 0.6 / (1 + frequencies * TREND_WEEKDAY_COUNT)
    closes = np.fft.irfft(np.fft.rfft(generator.normal(size=CYCLE_WEEKDAY_COUNT)) * reversion * trend)
    gaps = 0.3 * generator.standard_t(3, size=CYCLE_WEEKDAY_COUNT).clip(-12, 12)
    return np.array([0.75 * np.roll(closes, 1) + 0.25 * closes + gaps, closes])


def _build_path(steps: FloatArray, anchors: dict[int, float]) -> FloatArray:
    """Return the random walk of `steps`, tilted so that it has the value `anchors[index]` at each index."""
    walk = np.append(0, steps.cumsum())
    offsets = [value - walk[index] for index, value in anchors.items()]
    return walk + np.interp(np.arange(len(walk)), list(anchors), offsets)


def _round_to_tick(instrument: SimulatedInstrument, prices: FloatArray) -> FloatArray:
    tick_size = float(instrument.tick_size)
    return (np.rint(prices / tick_size) * tick_size).round(4)


def _create_generator(*seed_parts: object) -> np.random.Generator:
    return np.random.default_rng([zlib.crc32(str(part).encode()) for part in seed_parts])
