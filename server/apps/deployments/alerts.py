"""The notifications that deployments send, in the trader's words."""

from datetime import date
from uuid import UUID

from apps.brokers.models import get_broker_name
from apps.deployments.models import Deployment, Position, Signal
from apps.market.models import Instrument
from apps.notifications.models import NotificationKind
from apps.notifications.services import NotificationDraft
from apps.orders.models import Order
from engine.conditions.sentences import format_number
from engine.markets import Exchange, Side

PAPER_VERBS: dict[str, str] = {Side.BUY: "Paper: bought", Side.SELL: "Paper: sold"}


def build_signal_alert(signal: Signal, deployment: Deployment, strategy_name: str) -> NotificationDraft:
    verb = PAPER_VERBS[signal.side] if deployment.is_paper else signal.side.title()
    price = format_price(signal.price, signal.instrument)
    met_sentences = "; ".join(result["sentence"] for result in signal.conditions if result["is_met"])
    return NotificationDraft(
        user_id=deployment.user_id,
        deduplication_key=f"signal:{signal.id}:{signal.reason}",
        kind=NotificationKind.ENTRY if signal.is_entry else NotificationKind.EXIT,
        title=f"{verb} {format_quantity(signal.quantity, signal.instrument)} at {price}",
        body=f"{signal.get_reason_display()} in {strategy_name}. {met_sentences}".strip(),
        link_path=get_signal_link_path(signal.id),
        is_paper=deployment.is_paper,
    )


def build_orphaned_stop_alert(stop: Order) -> NotificationDraft:
    return NotificationDraft(
        user_id=stop.user_id,
        deduplication_key=f"orphaned-stop:{stop.id}",
        kind=NotificationKind.WARNING,
        title=f"Cancel your {stop.instrument.symbol} stop-loss order",
        body=f"It is still open at {get_broker_name(stop.broker)}, but the position that it protected has been closed "
        "or reduced. If it triggers, it can open a position on the other side.",
        link_path=f"orders/{stop.id}",
    )


def build_ended_stop_alert(stop: Order, entry_signal_id: UUID, *, has_lapsed: bool) -> NotificationDraft:
    """The notification opens the entry alert, which has the button that places the stop-loss order."""
    outcome = "lapsed" if has_lapsed else f"was {stop.status}"
    return NotificationDraft(
        user_id=stop.user_id,
        deduplication_key=f"ended-stop:{stop.id}",
        kind=NotificationKind.WARNING,
        title=f"{stop.instrument.symbol} is unprotected: its stop-loss order {outcome}",
        body="The position is still open, and its stop is now only an alert. "
        + ("Place the order again after the next open." if has_lapsed else "Place the order again, or exit."),
        link_path=get_signal_link_path(entry_signal_id),
    )


def build_unmonitored_fill_alert(order: Order) -> NotificationDraft:
    return NotificationDraft(
        user_id=order.user_id,
        deduplication_key=f"unmonitored-fill:{order.id}",
        kind=NotificationKind.WARNING,
        title=f"Your {order.instrument.symbol} entry filled, but gets no exit alerts",
        body="Its deployment has ended or already has another position in this instrument. Manage it from Portfolio.",
        link_path=f"orders/{order.id}",
    )


def build_external_exit_alert(position: Position, exited_quantity: int) -> NotificationDraft:
    outcome = "Exit alerts continue for the rest." if position.open_quantity else "Its exit alerts have ended."
    return NotificationDraft(
        user_id=position.entry_order.user_id,
        deduplication_key=f"external-exit:{position.id}:{position.exited_quantity}",
        kind=NotificationKind.INFO,
        title=f"{format_quantity(exited_quantity, position.instrument)} closed outside the deployment",
        body=f"{get_broker_name(position.entry_order.broker)} no longer shows this quantity. {outcome}",
        link_path=f"deployments/{position.deployment_id}",
    )


def build_stale_feed_alert(user_id: UUID, exchange: Exchange, outage_timestamp: int) -> NotificationDraft:
    return NotificationDraft(
        user_id=user_id,
        deduplication_key=f"stale-feed:{exchange}:{outage_timestamp}",
        kind=NotificationKind.WARNING,
        title=f"{exchange} prices are delayed",
        body="Niyam cannot check your stops and targets until prices return. Watch them in your broker's app.",
        link_path="deployments",
    )


def build_relink_alert(user_id: UUID, broker: str | None, day: date) -> NotificationDraft:
    return NotificationDraft(
        user_id=user_id,
        deduplication_key=f"relink:{broker}:{day}",
        kind=NotificationKind.WARNING,
        title=f"Log in to {get_broker_name(broker) if broker else 'your broker'} before the market opens",
        body="You have a live deployment, and its alerts cannot be executed until you log in.",
        link_path="brokers",
    )


def build_ended_login_alert(user_id: UUID, broker: str, day: date) -> NotificationDraft:
    return NotificationDraft(
        user_id=user_id,
        deduplication_key=f"ended-login:{broker}:{day}",
        kind=NotificationKind.WARNING,
        title=f"Log in to {get_broker_name(broker)} now",
        body="A deployment has a position or an open order there. Until you log in, Niyam cannot see fills or exit.",
        link_path="brokers",
    )


def get_signal_link_path(signal_id: UUID) -> str:
    return f"alerts/{signal_id}"


def format_quantity(quantity: int, instrument: Instrument) -> str:
    if instrument.is_future:
        return f"{quantity} {'lot' if quantity == 1 else 'lots'} of {instrument.symbol}"
    return f"{quantity} {instrument.symbol}"


def format_price(price: float, instrument: Instrument) -> str:
    rupees, fraction = f"{price:.{instrument.price_decimals}f}".split(".")
    return f"₹{format_number(int(rupees))}.{fraction}"
