"""Django signals for higher apps. The comment above each names its keyword arguments."""

from django.dispatch import Signal

# Sent by the feed after it stored the 1m candles that ended at or before `close_timestamp` (Unix seconds).
# exchange: Exchange, close_timestamp: int, instrument_ids: list[int], is_backfill: bool
candles_closed = Signal()

# Sent by `quotes.publish_quotes`. Dynamic contracts are not included.
# quotes: list[Quote]
quotes_published = Signal()

# Sent by the daily sync after it stored the exchange's own 1D candles of `day`.
# exchange: Exchange, day: date, instrument_ids: list[int]
daily_candles_stored = Signal()

# Sent inside the transaction that multiplied the prices before `before_timestamp` by `price_ratio`.
# instrument: Instrument, price_ratio: float, before_timestamp: int
split_applied = Signal()

# Sent after the instruments were updated from the market data source. It has no arguments.
instruments_synced = Signal()
