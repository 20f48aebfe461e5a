"""A trader's phone. Like the app, it retries a failed request unchanged and reconnects its WebSocket."""

import json
import threading
import time
import uuid
from collections import Counter
from contextlib import suppress
from typing import Any

import httpx
from websockets.exceptions import WebSocketException
from websockets.sync.client import ClientConnection, connect

from apps.accounts.models import Plan, User
from apps.accounts.sessions import create_session
from apps.brokers.requests import BROKER_TOKEN_HEADER
from dev.environment import API_PORT, API_URL, SANDBOX_URL
from engine.markets import Broker

REQUEST_TIMEOUT_SECONDS = 15
PING_INTERVAL_SECONDS = 10
RETRY_DELAY_SECONDS = 1
# Longer than ORDER_ABSENCE_TIMEOUT_SECONDS, for which an unconfirmed order can block the next one.
MAX_ATTEMPT_COUNT = 400
TEMPORARY_ERROR_CODES = {
    "broker_unavailable",
    "order_unconfirmed",
    "price_stale",
    "service_unavailable",
    "timeout",
    "unreachable",
}


class Phone:
    def __init__(self, broker: Broker) -> None:
        self.broker = broker
        self.broker_user_id = uuid.uuid4().hex[:8].upper()
        self.user = User.objects.create(email=f"{self.broker_user_id.lower()}@niyam.test", plan=Plan.PAID)
        self.error_counts: Counter[str] = Counter()
        # The time at which each notification first arrived, by its link.
        self.arrival_timestamps: dict[str, float] = {}
        self._access_token = create_session(self.user).access_token
        self._http_client = httpx.Client(
            base_url=API_URL, headers={"Authorization": f"Bearer {self._access_token}"}, timeout=REQUEST_TIMEOUT_SECONDS
        )
        self._link_broker()

    def post(self, path: str, **body: Any) -> dict[str, Any]:
        for _ in range(MAX_ATTEMPT_COUNT):
            try:
                response = self._http_client.post(path, json=body)
            except httpx.TransportError as error:
                code = "timeout" if isinstance(error, httpx.TimeoutException) else "unreachable"
            else:
                if response.is_success:
                    return response.json()
                code = response.json()["code"]
                if code not in TEMPORARY_ERROR_CODES:
                    raise RuntimeError(f"POST {path} returned {response.status_code}: {response.text}")
            self.error_counts[code] += 1
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"POST {path} failed {MAX_ATTEMPT_COUNT} times")

    def place_order(self, *, path: str = "/orders", symbol: str, side: str = "buy", **fields: Any) -> dict[str, Any]:
        body = {"broker": self.broker, "order_type": "market", "product": "overnight", "quantity": 1, **fields}
        return self.post(path, idempotency_key=uuid.uuid4().hex, symbol=symbol, side=side, **body)

    def list_broker_orders(self) -> list[dict[str, Any]]:
        return httpx.get(f"{SANDBOX_URL}/brokers/control/{self.broker}/{self.broker_user_id}").json()["orders"]

    def receive_notifications(self, stop_event: threading.Event) -> None:
        while not stop_event.wait(RETRY_DELAY_SECONDS):
            with suppress(OSError, WebSocketException), connect(f"ws://127.0.0.1:{API_PORT}/ws") as connection:
                connection.send(json.dumps({"type": "authenticate", "access_token": self._access_token}))
                while self._read_messages(connection) and not stop_event.is_set():
                    connection.send(json.dumps({"type": "ping"}))

    def _read_messages(self, connection: ClientConnection) -> bool:
        """Read until the next ping is due. Return False if the server was silent."""
        deadline, has_received = time.monotonic() + PING_INTERVAL_SECONDS, False
        with suppress(TimeoutError):
            while True:
                message, has_received = json.loads(connection.recv(deadline - time.monotonic())), True
                for notification in message.get("notifications", []):
                    self.arrival_timestamps.setdefault(notification["link"], time.time())
        return has_received

    def _link_broker(self) -> None:
        login = self.post("/broker-links/start", broker=self.broker)
        redirect = httpx.post(login["page"]["url"], data={"user_id": self.broker_user_id})
        code = httpx.URL(redirect.headers["Location"]).params[login["code_parameter"]]
        link = self.post("/broker-links", state=login["state"], verifier=login["verifier"], code=code)
        self._http_client.headers[BROKER_TOKEN_HEADER] = link["broker_token"]
