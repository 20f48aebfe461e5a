"""Upstox's market data WebSocket: one trade a second for each subscribed instrument."""

import asyncio
import json
from collections.abc import Iterable
from contextlib import suppress

from starlette.websockets import WebSocket, WebSocketDisconnect

from dev.sandbox.market.faults import MarketFaults, StreamFault
from dev.sandbox.market.instruments import SimulatedInstrument
from dev.sandbox.market.simulation import SimulatedMarket
from integrations.upstox.market_feed_pb2 import StreamMessage

POLL_INTERVAL_SECONDS = 0.1
# After a longer pause, such as a suspended laptop, older trades are not replayed.
MAX_REPLAY_SECONDS = 60


class StreamConnection:
    def __init__(self, websocket: WebSocket, market: SimulatedMarket, faults: MarketFaults) -> None:
        self._websocket = websocket
        self._market = market
        self._faults = faults
        self._instruments: set[SimulatedInstrument] = set()
        self._sent_timestamp = int(market.clock())
        self._sent_script_version = market.script_version

    async def serve(self) -> None:
        await self._websocket.accept()
        with suppress(WebSocketDisconnect):
            await self._send_trades(StreamMessage.MARKET_STATUS, [], self._sent_timestamp)
            while self._faults.stream is not StreamFault.DISCONNECTED:
                await self._send_new_trades()
                with suppress(TimeoutError):
                    await self._handle_request()
            await self._websocket.close()

    async def _handle_request(self) -> None:
        event = await asyncio.wait_for(self._websocket.receive(), POLL_INTERVAL_SECONDS)
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        # Like Upstox, ignore a request in a text frame.
        if not event.get("bytes"):
            return
        request = json.loads(event["bytes"])
        instruments = set(filter(None, map(self._market.find_by_upstox_key, request["data"]["instrumentKeys"])))
        if request["method"] == "unsub":
            self._instruments -= instruments
            return
        self._instruments |= instruments
        await self._send_trades(StreamMessage.SNAPSHOT, instruments, self._sent_timestamp)

    async def _send_new_trades(self) -> None:
        now = int(self._market.clock())
        # A new script replaces the price of a second that has already been sent.
        has_new_script = self._sent_script_version != self._market.script_version
        first_timestamp = self._sent_timestamp if has_new_script else self._sent_timestamp + 1
        self._sent_timestamp, self._sent_script_version = now, self._market.script_version
        if not self._instruments:
            return
        for timestamp in range(max(first_timestamp, now - MAX_REPLAY_SECONDS), now + 1):
            await self._send_trades(StreamMessage.UPDATE, self._instruments, timestamp)

    async def _send_trades(
        self, kind: StreamMessage.Kind, instruments: Iterable[SimulatedInstrument], timestamp: int
    ) -> None:
        if self._faults.stream:
            return
        message = StreamMessage(kind=kind)
        for instrument in instruments:
            trade = self._market.get_trade(instrument, timestamp)
            update = message.updates[instrument.upstox_key].full.market
            update.cumulative_volume = trade.cumulative_volume
            update.last_trade.price = trade.price
            update.last_trade.timestamp_ms = timestamp * 1000
            update.last_trade.previous_close = trade.previous_close
        await self._websocket.send_bytes(message.SerializeToString())
