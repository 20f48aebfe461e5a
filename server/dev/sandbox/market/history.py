"""Simulated candles within the sessions of a calendar."""

from datetime import date, timedelta

from dev.sandbox.market.instruments import SimulatedInstrument
from dev.sandbox.market.prices import simulate_daily_candles, simulate_minute_candles
from engine.calendar import TradingCalendar
from engine.candles import Candles, concatenate_candles
from engine.resampling import resample_candles
from engine.timeframes import Timeframe

# Simulating the minutes of years of sessions is too slow.
DETAILED_SESSION_COUNT = 60


def simulate_minute_history(
    instrument: SimulatedInstrument, calendar: TradingCalendar, first_day: date, last_day: date
) -> Candles:
    return _simulate_sessions(instrument, calendar, list_session_days(instrument, calendar, first_day, last_day))


def simulate_daily_history(
    instrument: SimulatedInstrument, calendar: TradingCalendar, first_day: date, last_day: date
) -> Candles:
    """Return 1D candles, of which the last `DETAILED_SESSION_COUNT` aggregate their minutes exactly."""
    days = list_session_days(instrument, calendar, first_day, last_day)
    older_candles = simulate_daily_candles(instrument, days[:-DETAILED_SESSION_COUNT])
    minute_candles = _simulate_sessions(instrument, calendar, days[-DETAILED_SESSION_COUNT:])
    return concatenate_candles([older_candles, resample_candles(minute_candles, Timeframe.DAY_1, calendar)])


def list_session_days(
    instrument: SimulatedInstrument, calendar: TradingCalendar, first_day: date, last_day: date
) -> list[date]:
    days = (first_day + timedelta(days=offset) for offset in range((last_day - first_day).days + 1))
    return [day for day in days if instrument.is_listed(day) and calendar.get_session(day)]


def _simulate_sessions(instrument: SimulatedInstrument, calendar: TradingCalendar, days: list[date]) -> Candles:
    parts = []
    for day in days:
        candles = simulate_minute_candles(instrument, day)
        open_index, close_index = candles.timestamp.searchsorted(calendar.get_candle_session(day))
        parts.append(candles[open_index:close_index])
    return concatenate_candles(parts)
