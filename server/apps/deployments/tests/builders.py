from dataclasses import dataclass
from datetime import date, time
from typing import Any

from django.utils import timezone

from apps.deployments.lifecycle import deploy_strategy
from apps.deployments.models import Signal
from apps.deployments.tasks import check_prices
from apps.market.candles.writing import append_minute_candles
from apps.market.feed.closer import announce_closed_candles
from apps.market.tests.builders import set_quote
from apps.orders.tests.builders import generate_key
from apps.strategies.tests.builders import build_group, create_strategy
from engine.candles import Candle
from engine.ist import to_timestamp

MONDAY = date(2027, 1, 11)
TUESDAY = date(2027, 1, 12)


def build_close_group(comparator, right):
    return build_group({"left": {"key": "close"}, "comparator": comparator, "right": right})


def create_deployment(user, deployment_type="paper", validity="30_days", **strategy_fields):
    """By default: buy 10 RELIANCE on 1m when the close is above 100, with a 2% stop and a 4% target."""
    defaults = {"timeframe": "1m", "entry": build_close_group(">", 100), "stop_loss_pct": 2, "target_pct": 4}
    strategy = create_strategy(user, **defaults | strategy_fields)
    return deploy_strategy(user=user, strategy_id=strategy.id, deployment_type=deployment_type, validity=validity)


def list_signals():
    signals = Signal.objects.order_by("triggered_at", "created_at", "kind")
    return [(signal.reason, round(signal.price, 4)) for signal in signals]


def list_warnings(user):
    return list(user.notifications.filter(kind="warning").values_list("title", flat=True))


@dataclass
class Market:
    """Does for one instrument what the feed and Celery beat do, on a frozen clock."""

    time_machine: Any
    instrument: Any

    def move_to(self, day, time_of_day):
        self.time_machine.move_to(to_timestamp(day, time_of_day), tick=False)

    def publish_tick(self, price):
        set_quote(self.instrument, price)
        check_prices()

    def open_session(self, day, price, open_time=time(9, 15)):
        self.move_to(day, open_time)
        self.publish_tick(price)

    def store_candle(self, close, **prices):
        """Store the current minute's candle, whose prices default to `close`, and move to its end."""
        start_timestamp = int(timezone.now().timestamp()) // 60 * 60
        candle = Candle(start_timestamp, close, close, close, close, 100)._replace(**prices)
        self.time_machine.move_to(start_timestamp + 60, tick=False)
        append_minute_candles([(self.instrument, candle)])

    def announce_candles(self, is_backfill=False):
        close_timestamp = int(timezone.now().timestamp())
        announce_closed_candles([self.instrument], close_timestamp=close_timestamp, is_backfill=is_backfill)

    def close_candle(self, close, is_backfill=False, **prices):
        self.store_candle(close, **prices)
        set_quote(self.instrument, close)
        self.announce_candles(is_backfill)

    def close_candles(self, *closes):
        for close in closes:
            self.close_candle(close)

    def close_session(self, close, last_minute=time(15, 29)):
        self.move_to(timezone.localdate(), last_minute)
        self.close_candle(close)


def post_execution(trader, signal, **fields):
    terms = {"side": signal.side, "quantity": signal.quantity, "product": signal.deployment.snapshot["holding_mode"]}
    body = trader.build_body(**terms | fields)
    return trader.api_client.post(f"/signals/{signal.id}/execute", body, headers=trader.linked.headers)


def post_stop_loss(trader, position, idempotency_key=None):
    body = {"idempotency_key": idempotency_key or generate_key()}
    return trader.api_client.post(f"/deployment-positions/{position.id}/stop-loss", body, headers=trader.linked.headers)


def post_position_exit(trader, position, **fields):
    body = trader.build_body(**{"side": "sell", "quantity": position.quantity} | fields)
    return trader.api_client.post(f"/deployment-positions/{position.id}/exit", body, headers=trader.linked.headers)
