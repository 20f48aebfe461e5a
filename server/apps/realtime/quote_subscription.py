import asyncio
import json
from collections.abc import Awaitable, Callable, Iterable

from apps.realtime.messages import QUOTES_MESSAGE_TYPE
from apps.realtime.quote_hub import QuoteData, quote_hub

MIN_SEND_INTERVAL_SECONDS = 0.25


class QuoteSubscription:
    """One connection's symbols. It holds only the newest unsent quote of each, so a slow client builds no backlog."""

    def __init__(self, send_text: Callable[[str], Awaitable[None]]) -> None:
        self._send_text = send_text
        self._symbols: set[str] = set()
        self._unsent_quotes: dict[str, QuoteData] = {}
        self._has_unsent_quotes = asyncio.Event()
        self._sender = asyncio.create_task(self._send_quotes())

    def set_symbols(self, symbols: Iterable[str]) -> None:
        previous_symbols, self._symbols = self._symbols, set(symbols)
        quote_hub.subscribe(self._symbols - previous_symbols, self._queue_quote)
        quote_hub.unsubscribe(previous_symbols - self._symbols, self._queue_quote)

    def close(self) -> None:
        self.set_symbols([])
        self._sender.cancel()

    def _queue_quote(self, quote: QuoteData) -> None:
        self._unsent_quotes[quote["symbol"]] = quote
        self._has_unsent_quotes.set()

    async def _send_quotes(self) -> None:
        while await self._has_unsent_quotes.wait():
            self._has_unsent_quotes.clear()
            quotes = [quote for symbol, quote in self._unsent_quotes.items() if symbol in self._symbols]
            self._unsent_quotes.clear()
            if quotes:
                # A `QuotesMessage`, built from quotes that the hub serialized once for all connections.
                await self._send_text(json.dumps({"type": QUOTES_MESSAGE_TYPE, "quotes": quotes}))
                await asyncio.sleep(MIN_SEND_INTERVAL_SECONDS)
