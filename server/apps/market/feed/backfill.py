import time
from dataclasses import dataclass, field

from apps.market.candles.reading import load_candle_range
from apps.market.candles.writing import store_candles
from apps.market.feed.aggregator import MINUTE_SECONDS, CandleAggregator, Gap
from apps.market.feed.closer import announce_closed_candles
from apps.market.feed.subscriptions import Subscription, Subscriptions
from apps.market.sync.history import sync_history
from apps.market.sync.sources import SourceInstrument
from engine.candles import Candles
from engine.ist import to_date
from engine.timeframes import Timeframe
from integrations.market_data import MarketDataSource

# The time that the source has to publish a gap's last candle.
PUBLICATION_DELAY_SECONDS = 5
BATCH_SIZE = 25


@dataclass(kw_only=True)
class GapBackfill:
    """Fetches the candles that the stream missed. An instrument's live candles are not announced until it is done."""

    source: MarketDataSource
    subscriptions: Subscriptions
    aggregator: CandleAggregator
    _attempt_times: dict[str, float] = field(default_factory=dict)

    def fill_gaps(self) -> None:
        """Fill one batch of gaps, in the order of the subscriptions. One that failed goes to the end."""
        subscriptions = self.subscriptions.by_key
        gaps = {gap.key: gap for gap in self.aggregator.list_ended_gaps(time.time() - PUBLICATION_DELAY_SECONDS)}
        keys = sorted((key for key in subscriptions if key in gaps), key=lambda key: self._attempt_times.get(key, 0))
        # Read first, so that a minute that closes during this batch is not announced both live and as backfill.
        close_timestamp = self.aggregator.closed_until
        filled_instruments = []
        try:
            for key in keys[:BATCH_SIZE]:
                self._attempt_times[key] = time.monotonic()
                self._fill_gap(gaps[key], subscriptions[key])
                del self._attempt_times[key]
                if self.aggregator.resolve_gap(gaps[key]):
                    filled_instruments.append(subscriptions[key].instrument)
        finally:
            announce_closed_candles(filled_instruments, close_timestamp=close_timestamp, is_backfill=True)

    def _fill_gap(self, gap: Gap, subscription: Subscription) -> None:
        instrument, calendar = subscription
        today = to_date(time.time())
        stored = load_candle_range(
            instrument, start_date=today, end_date=today, warm_up_counts={Timeframe.MINUTE_1: 1}, calendar=calendar
        )[Timeframe.MINUTE_1]
        previous_session = calendar.get_candle_session(calendar.add_trading_days(today, -1))
        if previous_session.close_timestamp - MINUTE_SECONDS not in stored.timestamp:
            sync_history(self.source, SourceInstrument(gap.key, instrument), calendar)

        session = calendar.get_session(today)
        if session is None or gap.end_timestamp <= session.open_timestamp:
            return
        fetched = self.source.fetch_intraday_candles(gap.key, Timeframe.MINUTE_1)
        if new_rows := set(fetched[fetched.timestamp < gap.end_timestamp].to_rows()) - set(stored.to_rows()):
            store_candles(instrument, Timeframe.MINUTE_1, Candles.from_rows(sorted(new_rows)))
