"""Distributes the messages of `apps.common.websocket` to this process's connections, over one Redis subscription."""

import asyncio
import json
import logging
from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager
from enum import Enum, auto
from uuid import UUID

from apps.common.redis import get_channel_name
from apps.common.websocket import MESSAGES_TOPIC
from apps.realtime.redis_subscription import read_channel

logger = logging.getLogger(__name__)


class Interruption(Enum):
    SESSION_ENDED = auto()
    MESSAGES_MISSED = auto()


MessageQueue = asyncio.Queue[str | Interruption]


class MessageHub:
    """A queue receives each of its recipients' messages in order, or else `Interruption.MESSAGES_MISSED`."""

    def __init__(self) -> None:
        self._queues_by_recipient: dict[str, set[MessageQueue]] = {}
        self._reader: asyncio.Task[None] | None = None

    @asynccontextmanager
    async def subscribe(self, recipient_ids: Collection[UUID]) -> AsyncIterator[MessageQueue]:
        queue = MessageQueue()
        for recipient_id in map(str, recipient_ids):
            self._queues_by_recipient.setdefault(recipient_id, set()).add(queue)
        try:
            if self._reader is None or self._reader.done():
                self._has_started = asyncio.Event()
                self._reader = asyncio.create_task(self._read_messages())
            await self._has_started.wait()
            yield queue
        finally:
            self._remove_queue(recipient_ids, queue)

    def _remove_queue(self, recipient_ids: Collection[UUID], queue: MessageQueue) -> None:
        for recipient_id in map(str, recipient_ids):
            self._queues_by_recipient[recipient_id].remove(queue)
            if not self._queues_by_recipient[recipient_id]:
                del self._queues_by_recipient[recipient_id]
        if self._reader and not self._queues_by_recipient:
            self._reader.cancel()
            self._reader = None

    async def _read_messages(self) -> None:
        try:
            await read_channel(get_channel_name(MESSAGES_TOPIC), self._queue_messages, self._has_started.set)
        except Exception:
            logger.exception("The subscription to topic %r failed, so its connections are closed", MESSAGES_TOPIC)
            self._has_started.set()
            for queue in set().union(*self._queues_by_recipient.values()):
                queue.put_nowait(Interruption.MESSAGES_MISSED)

    def _queue_messages(self, payload: bytes) -> None:
        for recipient_id, text in json.loads(payload):
            for queue in self._queues_by_recipient.get(recipient_id, ()):
                queue.put_nowait(Interruption.SESSION_ENDED if text is None else text)


message_hub = MessageHub()
