import asyncio
from collections.abc import AsyncIterator, Coroutine
from contextlib import AsyncExitStack, asynccontextmanager, closing
from io import BytesIO
from typing import Any

from asgiref.sync import sync_to_async
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import ParseError, Throttled, ValidationError

from apps.accounts.errors import SessionEndedError
from apps.accounts.sessions import authenticate_access_token
from apps.common.errors import OUTAGE_ERRORS
from apps.common.parsers import JSONParser
from apps.common.throttling import count_request, get_address_identity
from apps.common.validation import validate_input
from apps.notifications.messages import AcknowledgeNotificationsMessage, NotificationsMessage
from apps.notifications.selectors import get_missed_notifications
from apps.notifications.services import acknowledge_notifications
from apps.realtime.message_hub import Interruption, MessageQueue, message_hub
from apps.realtime.messages import AuthenticatedMessage, AuthenticateMessage, PongMessage, SubscribeQuotesMessage
from apps.realtime.quote_subscription import QuoteSubscription

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_CODE_BAD_MESSAGE = 4400
CLOSE_CODE_NOT_AUTHENTICATED = 4401
CLOSE_CODE_THROTTLED = 4429
CLOSE_CODE_UNAVAILABLE = 4503


@sync_to_async(thread_sensitive=False)
def enforce_rate(rate_setting_name: str, identity: str) -> None:
    if count_request(rate_setting_name, identity):
        raise Throttled


class AppConsumer(AsyncWebsocketConsumer):
    """The app's one WebSocket. It sends nothing until the first message has authenticated it."""

    is_authenticated = False
    is_closing = False

    async def __call__(self, *args: Any) -> None:
        # Channels does not call `disconnect` when the consumer ends with an error.
        async with AsyncExitStack() as self.resources:
            self.quote_subscription = self.resources.enter_context(closing(QuoteSubscription(self.send)))
            await super().__call__(*args)

    def start_task(self, coroutine: Coroutine[None, None, None]) -> None:
        """Run `coroutine` until it ends or the connection does."""
        self.resources.callback(asyncio.create_task(coroutine).cancel)

    async def connect(self) -> None:
        self.start_task(self.enforce_authentication_timeout())
        await self.accept()
        async with self.close_on_error():
            client_address, _port = self.scope.get("client") or ("", 0)
            await enforce_rate("WEBSOCKET_CONNECTION_RATE", get_address_identity(client_address))

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.is_closing:
            return
        async with self.close_on_error():
            if self.is_authenticated:
                await enforce_rate("WEBSOCKET_MESSAGE_RATE", str(self.user_id))
            await self.handle_message(JSONParser().parse(BytesIO((text_data or "").encode())))

    async def close(self, code: int | None = None, reason: str | None = None) -> None:
        """Close once. Messages that the client has already sent are ignored."""
        if not self.is_closing:
            self.is_closing = True
            await super().close(code, reason)

    @asynccontextmanager
    async def close_on_error(self) -> AsyncIterator[None]:
        try:
            yield
        except OUTAGE_ERRORS:
            await self.close(CLOSE_CODE_UNAVAILABLE)
        except Throttled:
            await self.close(CLOSE_CODE_THROTTLED)
        except (ParseError, ValidationError):
            await self.close(CLOSE_CODE_BAD_MESSAGE)
        except SessionEndedError:
            await self.close(CLOSE_CODE_NOT_AUTHENTICATED)

    async def handle_message(self, message: Any) -> None:
        match message:
            case {"type": "authenticate"} if not self.is_authenticated:
                await self.authenticate_connection(validate_input(AuthenticateMessage, message)["access_token"])
            case _ if not self.is_authenticated:
                await self.close(CLOSE_CODE_NOT_AUTHENTICATED)
            case {"type": "ping"}:
                await self.send(PongMessage({}).render_json())
            case {"type": "subscribe_quotes"}:
                self.quote_subscription.set_symbols(validate_input(SubscribeQuotesMessage, message)["symbols"])
            case {"type": "acknowledge_notifications"}:
                await self.record_acknowledgement(validate_input(AcknowledgeNotificationsMessage, message))
            case _:
                await self.close(CLOSE_CODE_BAD_MESSAGE)

    async def authenticate_connection(self, access_token: str) -> None:
        session = await database_sync_to_async(authenticate_access_token)(access_token)
        self.is_authenticated = True
        self.user_id = session.user_id
        queue = await self.resources.enter_async_context(message_hub.subscribe([session.user_id, session.id]))
        # Checked again, because a sign-out before the subscription started would otherwise go unnoticed.
        await database_sync_to_async(authenticate_access_token)(access_token)
        await self.send(AuthenticatedMessage({}).render_json())
        # Read after subscribing, so that a notification created in between is not missed.
        if notifications := await database_sync_to_async(get_missed_notifications)(self.user_id):
            await self.send(NotificationsMessage({"notifications": notifications}).render_json())
        self.start_task(self.forward_messages(queue))

    async def record_acknowledgement(self, message: dict[str, Any]) -> None:
        await database_sync_to_async(acknowledge_notifications)(
            user_id=self.user_id, notification_ids=message["notification_ids"], device_token=message["device_token"]
        )

    async def enforce_authentication_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        if not self.is_authenticated:
            await self.close(CLOSE_CODE_NOT_AUTHENTICATED)

    async def forward_messages(self, queue: MessageQueue) -> None:
        """Send the queued texts until an interruption. The app then reconnects, and fetches what it has missed."""
        while isinstance(item := await queue.get(), str):
            await self.send(item)
        await self.close(CLOSE_CODE_NOT_AUTHENTICATED if item is Interruption.SESSION_ENDED else CLOSE_CODE_UNAVAILABLE)
