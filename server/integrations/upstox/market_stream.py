"""Upstox's market data WebSocket."""

import json
import uuid
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from google.protobuf.message import DecodeError
from websockets.exceptions import WebSocketException
from websockets.sync.client import ClientConnection, connect

from integrations.errors import TemporaryError
from integrations.market_data import Tick
from integrations.upstox.market_feed_pb2 import StreamMessage

KEEPALIVE_SECONDS = 5
CLOSE_TIMEOUT_SECONDS = 1
# The snapshot of 2,000 instruments with market depth arrives as one message.
MAX_MESSAGE_BYTES = 16 * 2**20


@dataclass(frozen=True)
class UpstoxTickStream:
    connection: ClientConnection

    def receive_ticks(self, timeout_seconds: float) -> list[Tick]:
        try:
            return parse_ticks(self.connection.recv(timeout_seconds, decode=False))
        except TimeoutError:
            return []


@contextmanager
def open_tick_stream(authorized_url: str, keys: Collection[str]) -> Iterator[UpstoxTickStream]:
    # Only the full mode carries the cumulative volume.
    request = {"guid": uuid.uuid4().hex, "method": "sub", "data": {"mode": "full", "instrumentKeys": list(keys)}}
    try:
        with connect(
            authorized_url,
            ping_interval=KEEPALIVE_SECONDS,
            ping_timeout=KEEPALIVE_SECONDS,
            close_timeout=CLOSE_TIMEOUT_SECONDS,
            max_size=MAX_MESSAGE_BYTES,
        ) as connection:
            # Upstox ignores a request in a text frame.
            connection.send(json.dumps(request).encode())
            yield UpstoxTickStream(connection)
    except (DecodeError, OSError, WebSocketException) as error:
        # The error's own text can contain `authorized_url`, which is a credential.
        raise TemporaryError(f"The market data stream raised {type(error).__name__}") from error


def parse_ticks(frame: bytes) -> list[Tick]:
    ticks = []
    for key, update in StreamMessage.FromString(frame).updates.items():
        market = update.full.market
        trade = update.last_trade if update.HasField("last_trade") else market.last_trade
        # A contract that has never traded has no price.
        if trade.price > 0:
            timestamp = trade.timestamp_ms / 1000
            ticks.append(Tick(key, trade.price, timestamp, market.cumulative_volume, trade.previous_close or None))
    return ticks
