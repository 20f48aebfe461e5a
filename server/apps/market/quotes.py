"""Last prices. The feed keeps them in Redis; without it, they come from the last stored candle."""

import json
import time
from collections.abc import Collection, Iterable
from dataclasses import dataclass, replace
from enum import StrEnum

from django.conf import settings

from apps.common.redis import get_channel_name, get_redis_client, read_hash_fields
from apps.market.calendars import get_calendars
from apps.market.candles.reading import CandlesByTimeframe, load_latest_candles
from apps.market.events import quotes_published
from apps.market.futures import resolve_contracts
from apps.market.models import Instrument
from engine.calendar import TradingCalendar
from engine.ist import to_date, to_timestamp
from engine.markets import Exchange
from engine.sessions import compute_end_timestamps, index_sessions
from engine.timeframes import Timeframe

QUOTES_KEY = "market:quotes"
HEARTBEATS_KEY = "market:heartbeats"


class QuoteState(StrEnum):
    LIVE = "live"
    CLOSED = "closed"
    STALE = "stale"


@dataclass(frozen=True, slots=True)
class Quote:
    """`timestamp` is the time of the price in Unix seconds. Only the readers of this module set `state`."""

    symbol: str
    last_price: float
    previous_close: float | None
    timestamp: float
    state: QuoteState = QuoteState.LIVE


def publish_quotes(quotes: Collection[Quote]) -> None:
    """Store `quotes` and announce them, on the quotes channel and to the receivers in this process."""
    if not quotes:
        return
    with get_redis_client().pipeline(transaction=False) as pipeline:
        pipeline.hset(QUOTES_KEY, mapping={quote.symbol: encode_quotes([quote]) for quote in quotes})
        pipeline.publish(get_quotes_channel(), encode_quotes(quotes))
        pipeline.execute()
    quotes_published.send(Quote, quotes=list(quotes))


def get_quotes_channel() -> str:
    return get_channel_name(QUOTES_KEY)


def encode_quotes(quotes: Iterable[Quote]) -> str:
    return json.dumps([(quote.symbol, quote.last_price, quote.previous_close, quote.timestamp) for quote in quotes])


def decode_quotes(payload: bytes | str) -> list[Quote]:
    return [Quote(*values) for values in json.loads(payload)]


def record_feed_heartbeat(exchanges: Iterable[Exchange] = Exchange) -> None:
    """Record that the feed is receiving the prices of `exchanges` now."""
    if names := [exchange.value for exchange in exchanges]:
        get_redis_client().hset(HEARTBEATS_KEY, mapping=dict.fromkeys(names, time.time()))


def get_market_states(calendars: dict[Exchange, TradingCalendar] | None = None) -> dict[Exchange, QuoteState]:
    """Return whether each exchange is closed, or open with a live or a stale feed."""
    calendars = calendars or get_calendars()
    heartbeats = read_hash_fields(HEARTBEATS_KEY, [exchange.value for exchange in calendars])
    now = time.time()

    def get_state(exchange: Exchange) -> QuoteState:
        if not calendars[exchange].is_open(now):
            return QuoteState.CLOSED
        silence_seconds = now - float(heartbeats.get(exchange, 0))
        return QuoteState.LIVE if silence_seconds <= settings.FEED_STALE_AFTER_SECONDS else QuoteState.STALE

    return {exchange: get_state(exchange) for exchange in calendars}


def get_quote(instrument: Instrument) -> Quote | None:
    return get_quotes([instrument]).get(instrument.symbol)


def get_quotes(instruments: Iterable[Instrument]) -> dict[str, Quote]:
    """Return the last prices by symbol, in a constant number of queries. Instruments without a price are omitted.

    A dynamic contract has the price of its current contract. During a session, a price is stale if the feed is
    silent or has not delivered that instrument's price today.
    """
    contracts = resolve_contracts(instruments)
    if not contracts:
        return {}
    calendars = get_calendars(contract.exchange for contract in contracts.values())
    market_states = get_market_states(calendars)
    payloads = read_hash_fields(QUOTES_KEY, [contract.symbol for contract in contracts.values()])
    feed_quotes = {symbol: decode_quotes(payload)[0] for symbol, payload in payloads.items()}
    midnight_timestamp = to_timestamp(to_date(time.time()))
    current_symbols = {symbol for symbol, quote in feed_quotes.items() if quote.timestamp >= midnight_timestamp}
    candle_quotes = load_candle_quotes(
        [contract for contract in contracts.values() if contract.symbol not in current_symbols], calendars
    )

    quotes = {}
    for symbol, contract in contracts.items():
        candidates = [source[contract.symbol] for source in (feed_quotes, candle_quotes) if contract.symbol in source]
        state = market_states[contract.exchange]
        if state is QuoteState.LIVE and contract.symbol not in current_symbols:
            state = QuoteState.STALE
        if candidates:
            quotes[symbol] = replace(max(candidates, key=lambda quote: quote.timestamp), symbol=symbol, state=state)
    return quotes


def load_candle_quotes(contracts: list[Instrument], calendars: dict[Exchange, TradingCalendar]) -> dict[str, Quote]:
    if not contracts:
        return {}
    candles = load_latest_candles(contracts, {Timeframe.DAY_1: 2, Timeframe.MINUTE_1: 1})
    return {
        contract.symbol: build_candle_quote(contract.symbol, candles[contract.symbol], calendars[contract.exchange])
        for contract in contracts
        if any(candles[contract.symbol].values())
    }


def build_candle_quote(symbol: str, candles_by_timeframe: CandlesByTimeframe, calendar: TradingCalendar) -> Quote:
    """Quote the close of the candle that ended last, preferring the official 1D close to the last minute's."""
    closes_by_end_timestamp = {}
    for timeframe in (Timeframe.MINUTE_1, Timeframe.DAY_1):
        if last_candle := candles_by_timeframe[timeframe][-1:]:
            sessions = index_sessions(last_candle.timestamp, calendar)
            end_timestamp = compute_end_timestamps(last_candle.timestamp, timeframe, sessions).item()
            closes_by_end_timestamp[end_timestamp] = last_candle.close.item()
    timestamp, last_price = max(closes_by_end_timestamp.items())

    daily_candles = candles_by_timeframe[Timeframe.DAY_1]
    earlier_closes = daily_candles.close[daily_candles.timestamp < to_timestamp(to_date(timestamp - 1))]
    return Quote(symbol, last_price, earlier_closes[-1].item() if len(earlier_closes) else None, timestamp)
