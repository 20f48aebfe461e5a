import time
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from apps.market.candles.writing import append_minute_candles
from apps.market.events import candles_closed
from apps.market.feed.aggregator import MINUTE_SECONDS, CandleAggregator, ClosedMinute, floor_to_minute
from apps.market.feed.reader import StreamReader
from apps.market.feed.subscriptions import Subscriptions
from apps.market.models import Instrument

# The time that a minute's last trades have to arrive.
CLOSE_DELAY_SECONDS = 0.3
# A candle that is announced later than this counts as backfill, because its price is out of date.
MAX_LIVE_DELAY_SECONDS = 30


@dataclass(kw_only=True)
class CandleCloser:
    """Closes candles by the clock, so that no candle waits for a following tick."""

    subscriptions: Subscriptions
    aggregator: CandleAggregator
    reader: StreamReader
    _unstored_minute: ClosedMinute | None = None
    _unannounced_minute: ClosedMinute | None = None

    def close_candles(self) -> None:
        """Store and announce the minute that has ended. After a failure, the next call repeats the failed step."""
        close_timestamp = floor_to_minute(time.time() - CLOSE_DELAY_SECONDS)
        if close_timestamp > self.aggregator.closed_until:
            if self._has_lost_candles(close_timestamp):
                self.aggregator.reset()
            self._unstored_minute = self._unannounced_minute = self.aggregator.close_minute(close_timestamp)

        if self._unstored_minute:
            self._store_minute(self._unstored_minute)
            self._unstored_minute = None
        if self._unannounced_minute:
            self._announce_minute(self._unannounced_minute)
            self._unannounced_minute = None

    def _store_minute(self, minute: ClosedMinute) -> None:
        rows = [
            (subscription.instrument, minute.candle_by_key[key])
            for key, subscription in self.subscriptions.by_key.items()
            if key in minute.candle_by_key
        ]
        if rows:
            append_minute_candles(rows)

    def _announce_minute(self, minute: ClosedMinute) -> None:
        instruments = [
            instrument
            for key, (instrument, calendar) in self.subscriptions.by_key.items()
            if key in minute.complete_keys and calendar.is_open(minute.close_timestamp - MINUTE_SECONDS)
        ]
        is_late = time.time() - minute.close_timestamp > MAX_LIVE_DELAY_SECONDS
        announce_closed_candles(instruments, close_timestamp=minute.close_timestamp, is_backfill=is_late)

    def _has_lost_candles(self, close_timestamp: int) -> bool:
        has_skipped_minute = close_timestamp - self.aggregator.closed_until > MINUTE_SECONDS
        return (
            has_skipped_minute
            or self._unstored_minute is not None
            or not self.reader.is_active()
            or self.reader.is_interrupted(close_timestamp)
        )


def announce_closed_candles(instruments: Iterable[Instrument], *, close_timestamp: int, is_backfill: bool) -> None:
    """Send `candles_closed` for each exchange. A receiver's error is raised after all other receivers have run."""
    ids_by_exchange = defaultdict(list)
    for instrument in instruments:
        ids_by_exchange[instrument.exchange].append(instrument.id)
    results = []
    for exchange, ids in ids_by_exchange.items():
        results += candles_closed.send_robust(
            Instrument, exchange=exchange, close_timestamp=close_timestamp, instrument_ids=ids, is_backfill=is_backfill
        )
    for _, result in results:
        if isinstance(result, Exception):
            raise result
