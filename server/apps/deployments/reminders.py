"""Warnings that depend on the time. Their deduplication keys let each function run as often as it likes."""

import time
from collections import defaultdict
from uuid import UUID

from django.conf import settings
from django.db.models import Max

from apps.brokers.models import BrokerLink
from apps.deployments.alerts import (
    build_ended_login_alert,
    build_ended_stop_alert,
    build_relink_alert,
    build_stale_feed_alert,
)
from apps.deployments.choices import DeploymentState, DeploymentType
from apps.deployments.models import Deployment, FeedProgress, Signal
from apps.deployments.selectors import (
    list_segments,
    select_monitored_positions,
    select_working_entries,
    select_working_stops,
)
from apps.market.calendars import get_calendar, get_calendars
from apps.market.quotes import QuoteState
from apps.notifications.services import create_notifications
from engine.ist import to_date
from engine.markets import EXCHANGE_BY_SEGMENT, HoldingMode
from engine.sessions import get_candle_period
from engine.timeframes import Timeframe


def warn_of_stale_feed() -> None:
    """Warn once per outage. A candle must be overdue too, because a restart of Redis also erases the heartbeat."""
    for segment in list_segments(QuoteState.STALE):
        exchange = EXCHANGE_BY_SEGMENT[segment]
        progress = FeedProgress.objects.filter(instrument__segment=segment)
        closed_until = progress.aggregate(latest=Max("closed_until", default=0))["latest"]
        _, due_timestamp = get_candle_period(closed_until, Timeframe.MINUTE_1, get_calendar(exchange))
        if time.time() > due_timestamp:
            positions = select_monitored_positions().filter(instrument__segment=segment)
            user_ids = positions.values_list("deployment__user", flat=True).distinct()
            create_notifications(build_stale_feed_alert(user_id, exchange, closed_until) for user_id in user_ids)


def warn_of_lapsed_stops() -> None:
    """Warn at the close, whether or not the broker has cancelled the day's orders yet."""
    closed_segments = list_segments(QuoteState.CLOSED)
    stops = select_working_stops().filter(product=HoldingMode.OVERNIGHT, instrument__segment__in=closed_segments)
    stop_by_entry_id = {stop.entry_order_id: stop for stop in stops}
    entry_signals = Signal.objects.filter(order__in=list(stop_by_entry_id), position__in=select_monitored_positions())
    create_notifications(
        build_ended_stop_alert(stop_by_entry_id[signal.order_id], signal.id, has_lapsed=True)
        for signal in entry_signals
    )


def warn_of_ended_logins() -> None:
    """Warn once a day, during the session, if the broker of a position or a working entry order cannot be read."""
    in_session = {"instrument__segment__in": list_segments(QuoteState.LIVE, QuoteState.STALE)}
    positions = select_monitored_positions().filter(paper_position=None, **in_session)
    accounts: set[tuple[UUID, str | None]] = set(positions.values_list("deployment__user", "entry_order__broker"))
    accounts.update(select_working_entries().filter(**in_session).values_list("deployment__user", "order__broker"))
    create_notifications(
        build_ended_login_alert(user_id, broker, to_date(time.time()))
        for user_id, broker in find_missing_logins(entering_user_ids=set(), position_accounts=accounts)
        if broker
    )


def remind_to_relink() -> None:
    now = time.time()
    reminder_horizon = now + settings.RELINK_REMINDER_MINUTES * 60
    calendars = get_calendars()
    segments = [
        segment
        for segment, exchange in EXCHANGE_BY_SEGMENT.items()
        if now < calendars[exchange].get_next_session(now).open_timestamp <= reminder_horizon
    ]
    deployments = Deployment.objects.filter(
        type=DeploymentType.LIVE, state=DeploymentState.ACTIVE, bots__instrument__segment__in=segments
    )
    positions = select_monitored_positions().filter(paper_position=None, instrument__segment__in=segments)
    missing_logins = find_missing_logins(
        entering_user_ids=set(deployments.values_list("user", flat=True)),
        position_accounts=set(positions.values_list("deployment__user", "entry_order__broker")),
    )
    day = to_date(reminder_horizon)
    create_notifications(build_relink_alert(user_id, broker, day) for user_id, broker in missing_logins)


def find_missing_logins(
    entering_user_ids: set[UUID], position_accounts: set[tuple[UUID, str | None]]
) -> set[tuple[UUID, str | None]]:
    """Return pairs of a user id and a broker. An exit needs the entry's broker; an entry needs any, which is None."""
    active_brokers = defaultdict(set)
    for link in BrokerLink.objects.filter(user__in=entering_user_ids | {user_id for user_id, _ in position_accounts}):
        if link.is_active:
            active_brokers[link.user_id].add(link.broker)
    missing_logins = {
        (user_id, broker) for user_id, broker in position_accounts if broker not in active_brokers[user_id]
    }
    unwarned_user_ids = entering_user_ids - {user_id for user_id, _ in missing_logins}
    return missing_logins | {(user_id, None) for user_id in unwarned_user_ids if not active_brokers[user_id]}
