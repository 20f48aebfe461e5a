"""Distributes the feed's quotes to this process's connections, over one Redis subscription."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Collection, Iterable
from contextlib import suppress
from dataclasses import dataclass, field, replace
from datetime import date
from typing import Any, NamedTuple

from channels.db import database_sync_to_async
from django.utils import timezone

from apps.market.futures import resolve_contracts
from apps.market.models import Instrument
from apps.market.quotes import Quote, QuoteState, decode_quotes, get_market_states, get_quotes, get_quotes_channel
from apps.market.serializers import QuoteSerializer
from apps.realtime.redis_subscription import read_channel
from engine.markets import Exchange

logger = logging.getLogger(__name__)

STATUS_POLL_INTERVAL_SECONDS = 2
RETRY_DELAY_SECONDS = 2

QuoteData = dict[str, Any]
Listener = Callable[[QuoteData], None]


class MarketStatus(NamedTuple):
    """What the quotes depend on besides ticks. The date decides the contract of a dynamic symbol."""

    day: date
    states: dict[Exchange, QuoteState]


@dataclass(slots=True)
class Topic:
    listeners: set[Listener] = field(default_factory=set)
    # The status for which `contract` and `quote` were loaded.
    status: MarketStatus | None = None
    contract: Instrument | None = None
    quote: Quote | None = None


class QuoteHub:
    """Its queries and serialization grow with the symbols, and not with the connections."""

    def __init__(self) -> None:
        self._topics: dict[str, Topic] = {}
        self._serializer = QuoteSerializer()
        self._tasks: list[asyncio.Task[None]] = []

    def subscribe(self, symbols: Iterable[str], listener: Listener) -> None:
        """Call `listener` with each symbol's current quote, and then with every change."""
        for symbol in symbols:
            if not self._topics:
                self._start_tasks()
            topic = self._topics.setdefault(symbol, Topic())
            topic.listeners.add(listener)
            if topic.quote:
                listener(self._serializer.to_representation(topic.quote))
            elif topic.status is None:
                self._has_new_topics.set()

    def unsubscribe(self, symbols: Iterable[str], listener: Listener) -> None:
        for symbol in symbols:
            self._topics[symbol].listeners.remove(listener)
            if not self._topics[symbol].listeners:
                del self._topics[symbol]
        while self._tasks and not self._topics:
            self._tasks.pop().cancel()

    def _start_tasks(self) -> None:
        self._has_new_topics = asyncio.Event()
        self._tasks = [asyncio.create_task(_repeat_step(step)) for step in (self._relay_ticks, self._load_topics)]

    async def _relay_ticks(self) -> None:
        await read_channel(get_quotes_channel(), self._apply_ticks)

    def _apply_ticks(self, payload: bytes) -> None:
        tick_by_symbol = {quote.symbol: quote for quote in decode_quotes(payload)}
        for symbol, topic in self._topics.items():
            if not topic.contract or not topic.status or not (tick := tick_by_symbol.get(topic.contract.symbol)):
                continue
            if topic.quote is None or _is_new_trade(tick, topic.quote):
                is_closed = topic.status.states[topic.contract.exchange] is QuoteState.CLOSED
                state = QuoteState.CLOSED if is_closed else QuoteState.LIVE
                self._set_quote(topic, replace(tick, symbol=symbol, state=state))

    async def _load_topics(self) -> None:
        """Load the new topics, and all of them if the market's status has changed. Then wait for either."""
        self._has_new_topics.clear()
        status = await _load_market_status()
        if topics := {symbol: topic for symbol, topic in self._topics.items() if topic.status != status}:
            contracts, quotes = await _load_quotes(list(topics))
            for symbol, topic in topics.items():
                topic.status, topic.contract = status, contracts.get(symbol)
                if symbol in quotes and quotes[symbol] != topic.quote:
                    self._set_quote(topic, quotes[symbol])
        with suppress(TimeoutError):
            await asyncio.wait_for(self._has_new_topics.wait(), STATUS_POLL_INTERVAL_SECONDS)

    def _set_quote(self, topic: Topic, quote: Quote) -> None:
        topic.quote = quote
        data = self._serializer.to_representation(quote)
        for listener in topic.listeners:
            listener(data)


def _is_new_trade(tick: Quote, current: Quote) -> bool:
    return tick.timestamp > current.timestamp or (
        tick.timestamp == current.timestamp and tick.last_price != current.last_price
    )


@database_sync_to_async
def _load_market_status() -> MarketStatus:
    return MarketStatus(timezone.localdate(), get_market_states())


@database_sync_to_async
def _load_quotes(symbols: Collection[str]) -> tuple[dict[str, Instrument], dict[str, Quote]]:
    instruments = list(Instrument.objects.filter(symbol__in=symbols))
    return resolve_contracts(instruments), get_quotes(instruments)


async def _repeat_step(step: Callable[[], Awaitable[None]]) -> None:
    while True:
        try:
            await step()
        except Exception:
            logger.exception("%s failed and will be retried", step.__name__)
            await asyncio.sleep(RETRY_DELAY_SECONDS)


quote_hub = QuoteHub()
