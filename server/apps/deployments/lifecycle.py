"""Creates deployments and changes their state."""

from collections.abc import Collection
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.brokers.selectors import require_any_link
from apps.common.websocket import send_user_message
from apps.deployments.choices import RUNNING_STATES, DeploymentState, DeploymentType, Validity
from apps.deployments.errors import DeploymentEndedError, DeploymentLimitError
from apps.deployments.locks import lock_users
from apps.deployments.messages import DeploymentUpdatedMessage
from apps.deployments.models import Bot, CandleCursor, Deployment, FeedProgress, Position
from apps.deployments.selectors import count_active_deployments, get_deployment, select_working_entries
from apps.deployments.validity import compute_expiry
from apps.market.calendars import get_calendars
from apps.market.futures import resolve_contracts
from apps.market.models import Instrument
from apps.market.selectors import select_listed_instruments
from apps.orders.errors import InstrumentNotTradableError
from apps.plans.models import UsageCounter
from apps.plans.services import require_active_plan
from apps.strategies.models import Strategy
from apps.strategies.selectors import get_strategy
from apps.strategies.snapshots import create_snapshot
from engine.timeframes import Timeframe


@transaction.atomic
def deploy_strategy(*, user: User, strategy_id: UUID, deployment_type: str, validity: str) -> Deployment:
    require_active_plan(user)
    strategy = get_strategy(user, strategy_id, lock=True)
    snapshot = create_snapshot(strategy)
    if deployment_type == DeploymentType.LIVE:
        require_any_link(user)
    instruments = get_tradable_instruments(strategy.instruments)
    lock_users([user.id])
    check_deployment_limit(user)

    calendars = get_calendars(instrument.exchange for instrument in instruments)
    deployment = user.deployments.create(
        strategy=strategy,
        snapshot=snapshot,
        type=deployment_type,
        validity=validity,
        activated_at=timezone.now(),
        expires_at=compute_expiry(Validity(validity), calendars.values()),
    )
    cursor_ids = create_missing_cursors(instruments, Timeframe(strategy.timeframe))
    Bot.objects.bulk_create(
        Bot(deployment=deployment, instrument=instrument, cursor_id=cursor_ids[instrument.id])
        for instrument in instruments
    )
    announce_state(deployment)
    return deployment


def get_tradable_instruments(symbols: list[str]) -> list[Instrument]:
    instruments = select_listed_instruments().in_bulk(symbols, field_name="symbol")
    contracts = resolve_contracts(instruments.values())
    if missing_symbols := [symbol for symbol in symbols if symbol not in contracts]:
        raise InstrumentNotTradableError(f"No longer trading: {', '.join(missing_symbols)}. Edit the strategy first.")
    return [instruments[symbol] for symbol in symbols]


def create_missing_cursors(instruments: Collection[Instrument], timeframe: Timeframe) -> dict[int, int]:
    """Return the cursor ids by instrument id. A new cursor starts with the candle that is open now."""
    # Sorted, so that concurrent inserts cannot deadlock.
    instrument_ids = sorted(instrument.id for instrument in instruments)
    now = int(timezone.now().timestamp())
    start = {"timeframe": timeframe, "last_candle_timestamp": now - timeframe.seconds, "next_close_timestamp": now + 1}
    FeedProgress.objects.bulk_create(
        [FeedProgress(instrument_id=instrument_id, closed_until=now) for instrument_id in instrument_ids],
        ignore_conflicts=True,
    )
    CandleCursor.objects.bulk_create(
        [CandleCursor(progress_id=instrument_id, **start) for instrument_id in instrument_ids], ignore_conflicts=True
    )
    cursors = CandleCursor.objects.filter(progress__in=instrument_ids, timeframe=timeframe)
    return dict(cursors.values_list("progress_id", "id"))


@transaction.atomic
def pause_deployment(user: User, deployment_id: UUID) -> Deployment:
    deployment = lock_running_deployment(user, deployment_id)
    save_state(deployment, DeploymentState.PAUSED)
    return deployment


@transaction.atomic
def resume_deployment(user: User, deployment_id: UUID) -> Deployment:
    deployment = lock_running_deployment(user, deployment_id)
    if deployment.state == DeploymentState.PAUSED:
        require_active_plan(user)
        if not deployment.is_paper:
            require_any_link(user)
        check_deployment_limit(user)
        deployment.activated_at = timezone.now()
        save_state(deployment, DeploymentState.ACTIVE)
    return deployment


@transaction.atomic
def stop_deployment(user: User, deployment_id: UUID) -> Deployment:
    lock_users([user.id])
    stop_deployments(user.deployments.filter(id=deployment_id))
    return get_deployment(user, deployment_id)


def stop_strategy_deployments(strategy: Strategy) -> None:
    lock_users([strategy.user_id])
    stop_deployments(strategy.deployments.all())


def stop_deployments(deployments: QuerySet[Deployment]) -> None:
    """Stop those of `deployments` that still have a running bot."""
    for deployment in deployments.filter(bots__cursor__isnull=False).distinct():
        deployment.stopped_at = timezone.now()
        deployment.bots.update(cursor=None)
        save_state(deployment, DeploymentState.STOPPED)


def expire_deployments() -> None:
    """Record each expiry. Entries are blocked from `expires_at` on, whenever this runs."""
    overdue_deployments = Deployment.objects.filter(state__in=RUNNING_STATES, expires_at__lte=timezone.now())
    for user_id in set(overdue_deployments.values_list("user_id", flat=True)):
        with transaction.atomic():
            lock_users([user_id])
            for deployment in overdue_deployments.filter(user_id=user_id):
                save_state(deployment, DeploymentState.EXPIRED)

    Bot.objects.filter(
        ~Exists(Position.objects.filter(bot=OuterRef("id"), closed_at=None)),
        ~Exists(select_working_entries().filter(bot=OuterRef("id"))),
        deployment__state=DeploymentState.EXPIRED,
        cursor__isnull=False,
    ).update(cursor=None)


def lock_running_deployment(user: User, deployment_id: UUID) -> Deployment:
    lock_users([user.id])
    deployment = get_deployment(user, deployment_id)
    if deployment.state not in RUNNING_STATES or deployment.expires_at <= timezone.now():
        raise DeploymentEndedError
    return deployment


def check_deployment_limit(user: User) -> None:
    if count_active_deployments(user.id) >= settings.MAX_ACTIVE_DEPLOYMENTS:
        raise DeploymentLimitError


def save_state(deployment: Deployment, state: DeploymentState) -> None:
    deployment.state = state
    deployment.save(update_fields=["state", "activated_at", "stopped_at"])
    announce_state(deployment)


def announce_state(deployment: Deployment) -> None:
    UsageCounter.objects.update_or_create(
        user_id=deployment.user_id,
        date=timezone.localdate(),
        defaults={"active_deployments": count_active_deployments(deployment.user_id)},
    )
    send_user_message(deployment.user_id, DeploymentUpdatedMessage({"deployment_id": deployment.id}))
