"""The simulated market at the current time, with the prices that tests have scripted."""

import time
from bisect import bisect_right
from collections import defaultdict
from collections.abc import Callable
from datetime import date, timedelta
from operator import attrgetter
from typing import NamedTuple

from dev.sandbox.market.instruments import SimulatedInstrument, index_by_symbol, index_by_upstox_key, list_instruments
from dev.sandbox.market.prices import simulate_trades
from engine.calendar import Session, TradingCalendar
from engine.candles import Candles, concatenate_candles
from engine.ist import SECONDS_PER_DAY, to_date, to_timestamp
from engine.markets import Exchange


class Trade(NamedTuple):
    price: float
    cumulative_volume: int
    previous_close: float


class ScriptedPrice(NamedTuple):
    """A price that holds from `timestamp` until the next one. None resumes the simulation."""

    timestamp: int
    price: float | None


class SimulatedMarket:
    def __init__(self, clock: Callable[[], float] = time.time) -> None:
        self.clock = clock
        self._start_date = self.get_today()
        self.script_version = 0
        self._scripts: dict[str, list[ScriptedPrice]] = defaultdict(list)

    def get_today(self) -> date:
        return to_date(self.clock())

    def get_all_day_sessions(self) -> dict[date, Session]:
        """Return a 24-hour session for each day from the market's start until tomorrow."""
        day_count = (self.get_today() - self._start_date).days + 2
        days = (self._start_date + timedelta(days=offset) for offset in range(day_count))
        return {day: Session(to_timestamp(day), to_timestamp(day) + SECONDS_PER_DAY) for day in days}

    def get_calendar(self, exchange: Exchange) -> TradingCalendar:
        return TradingCalendar(exchange, self.get_all_day_sessions())

    def list_instruments(self) -> list[SimulatedInstrument]:
        return list_instruments(self.get_today())

    def find_by_symbol(self, symbol: str) -> SimulatedInstrument | None:
        return index_by_symbol(self.get_today()).get(symbol)

    def find_by_upstox_key(self, upstox_key: str) -> SimulatedInstrument | None:
        return index_by_upstox_key(self.get_today()).get(upstox_key)

    def get_price(self, instrument: SimulatedInstrument) -> float:
        return self.get_trade(instrument, int(self.clock())).price

    def get_previous_close(self, instrument: SimulatedInstrument) -> float:
        return self.get_trade(instrument, int(self.clock())).previous_close

    def get_trade(self, instrument: SimulatedInstrument, timestamp: int) -> Trade:
        second = timestamp % 60
        trades = simulate_trades(instrument, timestamp - second)
        script = self._scripts[instrument.symbol]
        started_count = bisect_right(script, timestamp, key=attrgetter("timestamp"))
        scripted_price = script[started_count - 1].price if started_count else None
        return Trade(scripted_price or trades.prices[second], trades.cumulative_volumes[second], trades.previous_close)

    def script_prices(self, symbol: str, *prices: float | None) -> None:
        """Trade `symbol` at each of `prices` for a second, starting now, and stay at the last one."""
        now = int(self.clock())
        past_prices = [scripted for scripted in self._scripts[symbol] if scripted.timestamp < now]
        self._scripts[symbol] = past_prices + [ScriptedPrice(*entry) for entry in enumerate(prices, start=now)]
        self.script_version += 1

    def release_prices(self) -> None:
        for symbol in [symbol for symbol, script in self._scripts.items() if script]:
            self.script_prices(symbol, None)

    def apply_scripted_prices(self, instrument: SimulatedInstrument, minute_candles: Candles) -> Candles:
        """Rebuild from their trades the candles that a script may have changed."""
        script = self._scripts[instrument.symbol]
        if not script:
            return minute_candles
        is_unchanged = minute_candles.timestamp + 60 <= script[0].timestamp
        rows = []
        for candle in minute_candles[~is_unchanged].to_rows():
            prices = [self.get_trade(instrument, candle.timestamp + second).price for second in range(60)]
            rows.append(candle._replace(open=prices[0], high=max(prices), low=min(prices), close=prices[-1]))
        return concatenate_candles([minute_candles[is_unchanged], Candles.from_rows(rows)])
