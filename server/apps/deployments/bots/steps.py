"""What has happened to one instrument and time frame since its cursor, as a list of steps for its bots."""

import time
from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto
from functools import cached_property
from typing import NamedTuple

from django.conf import settings

from apps.deployments.choices import SkipReason
from apps.deployments.models import CandleCursor
from apps.market.candles.reading import CandlesByTimeframe, load_closed_candles
from apps.market.models import Instrument
from engine.calendar import TradingCalendar
from engine.candles import Candle, Candles
from engine.conditions import Evaluator
from engine.ist import to_date, to_timestamp
from engine.timeframes import Timeframe


class StepKind(Enum):
    # A candle closed: levels and conditions are checked.
    CLOSE = auto()
    # A session's last candle closed: levels are checked, but nobody can trade on its conditions yet.
    SESSION_CLOSE = auto()
    # The next session has its first price: that last candle's conditions are checked, with the official 1D candle.
    SESSION_OPEN = auto()


class Step(NamedTuple):
    """`price` and `timestamp` are those of a signal that the conditions on `candle` raise."""

    kind: StepKind
    candle_index: int
    candle: Candle
    close_timestamp: int
    price: float
    timestamp: int


@dataclass
class InstrumentRun:
    """The candles and indicators that all bots of one cursor share."""

    cursor: CandleCursor
    contract: Instrument
    candles_by_timeframe: CandlesByTimeframe
    calendar: TradingCalendar
    is_feed_stale: bool

    def __post_init__(self) -> None:
        self.evaluator = Evaluator(self.candles_by_timeframe, Timeframe(self.cursor.timeframe), self.calendar)
        self.steps = list(self._list_steps())

    def _list_steps(self) -> Iterator[Step]:
        candles, cursor = self.evaluator.candles, self.cursor
        # The last processed candle is included, because it can still be waiting for the next session's open.
        start_index = max(int(candles.timestamp.searchsorted(cursor.last_candle_timestamp, "right")) - 1, 0)
        for index, candle in enumerate(candles[start_index:].to_rows(), start_index):
            session = self.calendar.get_candle_session(to_date(candle.timestamp))
            close_timestamp = min(candle.timestamp + self.evaluator.timeframe.seconds, session.close_timestamp)
            ends_session = close_timestamp == session.close_timestamp
            if candle.timestamp > cursor.last_candle_timestamp:
                kind = StepKind.SESSION_CLOSE if ends_session else StepKind.CLOSE
                yield Step(kind, index, candle, close_timestamp, candle.close, close_timestamp)
            if ends_session:
                price, timestamp = self._get_next_opening(index)
                if cursor.opening_timestamp < close_timestamp <= timestamp:
                    yield Step(StepKind.SESSION_OPEN, index, candle, close_timestamp, price, timestamp)

    def _get_next_opening(self, index: int) -> tuple[float, int]:
        """Return the open of the candle after `index` or, without one, the latest recorded opening."""
        for candle in self.evaluator.candles[index + 1 : index + 2].to_rows():
            session = self.calendar.get_candle_session(to_date(candle.timestamp))
            return candle.open, max(candle.timestamp, session.open_timestamp)
        return self.cursor.progress.opening_price, self.cursor.progress.opening_timestamp

    def clip_candle(self, step: Step, start_timestamp: float) -> Candle:
        """Return the part of the candle of `step` that is known to be later than `start_timestamp`."""
        close = step.candle.close
        clipped_candle = step.candle._replace(open=close, high=close, low=close)
        if step.close_timestamp - start_timestamp < Timeframe.MINUTE_1.seconds:
            return clipped_candle
        start_index, end_index = self._minute_candles.timestamp.searchsorted([start_timestamp, step.close_timestamp])
        minutes = self._minute_candles[start_index:end_index]
        high, low = minutes.high.max(initial=close).item(), minutes.low.min(initial=close).item()
        return clipped_candle._replace(high=high, low=low)

    @cached_property
    def _minute_candles(self) -> Candles:
        return load_closed_candles(
            [self.contract],
            {Timeframe.MINUTE_1: 0},
            start_timestamp=self.steps[0].candle.timestamp,
            as_of=self.steps[-1].close_timestamp,
            calendars={self.calendar.exchange: self.calendar},
        )[self.contract.id][Timeframe.MINUTE_1]

    def find_data_fault(self, step: Step) -> SkipReason | None:
        """Return why the price of `step` is too old to enter at."""
        price_timestamp = step.timestamp if step.kind is StepKind.SESSION_OPEN else step.timestamp - 1
        if price_timestamp < self.cursor.progress.backfilled_until:
            return SkipReason.BACKFILL
        if self.is_feed_stale:
            return SkipReason.STALE_FEED
        if time.time() - step.timestamp >= settings.ENTRY_ALERT_WINDOW_SECONDS:
            return SkipReason.LATE
        return None

    def lacks_daily_candle(self, step: Step, warm_up_counts: dict[Timeframe, int]) -> bool:
        """Return whether a strategy would be evaluated without the 1D candle that the candle of `step` completes."""
        if step.kind is not StepKind.SESSION_OPEN or Timeframe.DAY_1 not in warm_up_counts:
            return False
        return to_timestamp(to_date(step.candle.timestamp)) not in self.candles_by_timeframe[Timeframe.DAY_1].timestamp
