"""Fields that end in `_timestamp` or `_until` are Unix seconds."""

from datetime import datetime, timedelta

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from apps.common.choices import get_enum_choices
from apps.common.models import BaseModel
from apps.deployments.choices import (
    DeploymentState,
    DeploymentType,
    SignalKind,
    SignalReason,
    SignalStatus,
    SkipReason,
    Validity,
)
from apps.market.models import Instrument
from apps.orders.models import Order, PaperPosition
from apps.strategies.models import Strategy
from engine.levels import Levels
from engine.markets import Broker, Side
from engine.timeframes import Timeframe


class Deployment(BaseModel):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="deployments")
    strategy = models.ForeignKey(Strategy, null=True, blank=True, on_delete=models.SET_NULL, related_name="deployments")
    snapshot = models.JSONField(help_text="The strategy as it was deployed. It never changes.")
    type = models.CharField(choices=DeploymentType)
    state = models.CharField(choices=DeploymentState, default=DeploymentState.ACTIVE)
    validity = models.CharField(choices=Validity)
    activated_at = models.DateTimeField(help_text="The last deploy or resume. Earlier candles raise no entry.")
    expires_at = models.DateTimeField()
    stopped_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [models.Index(fields=["state", "expires_at"], name="deployment_state_expires_at")]

    def __str__(self) -> str:
        return f"{self.snapshot['name']} ({self.type})"

    @property
    def is_paper(self) -> bool:
        return self.type == DeploymentType.PAPER


class FeedProgress(models.Model):
    """What the feed has announced for a deployed instrument. No worker locks it, so the feed never waits for one."""

    instrument = models.OneToOneField(Instrument, on_delete=models.CASCADE, primary_key=True, related_name="+")
    closed_until = models.BigIntegerField()
    backfilled_until = models.BigIntegerField(default=0)
    # The latest session's first price, and the start of the minute in which it traded.
    opening_price = models.FloatField(default=0)
    opening_timestamp = models.BigIntegerField(default=0)

    def __str__(self) -> str:
        return f"Feed progress of instrument {self.instrument_id}"

    @property
    def announced_until(self) -> int:
        return max(self.closed_until, self.opening_timestamp)


class CandleCursor(models.Model):
    """How far the bots of one instrument and time frame have got. A worker locks it while it runs them."""

    progress = models.ForeignKey(FeedProgress, on_delete=models.CASCADE, related_name="cursors", db_index=False)
    timeframe = models.CharField(choices=get_enum_choices(Timeframe))
    last_candle_timestamp = models.BigIntegerField(help_text="Candles that start later have not been processed.")
    opening_timestamp = models.BigIntegerField(default=0, help_text="Later opening prices have not been processed.")
    next_close_timestamp = models.BigIntegerField(help_text="The cursor is due when the feed reaches it.")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["progress", "timeframe"], name="candle_cursor_unique")]

    def __str__(self) -> str:
        return f"{self.timeframe} cursor of instrument {self.progress_id}"


class Bot(models.Model):
    """One instrument of a deployment. A candle that meets no condition does not write to it."""

    deployment = models.ForeignKey(Deployment, on_delete=models.CASCADE, related_name="bots", db_index=False)
    instrument = models.ForeignKey(Instrument, on_delete=models.PROTECT, related_name="+", db_index=False)
    # Null once the bot can raise no more signals.
    cursor = models.ForeignKey(CandleCursor, null=True, blank=True, on_delete=models.PROTECT, related_name="bots")
    # Set by a live entry alert, and cleared by its fill or by a candle on which the entry group is false.
    is_awaiting_reset = models.BooleanField(default=False)
    skip_reason = models.CharField(choices=SkipReason, blank=True)
    skipped_candle_timestamp = models.BigIntegerField(null=True, blank=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["deployment", "instrument"], name="bot_unique_instrument")]

    def __str__(self) -> str:
        return f"Bot {self.id}"


class Position(BaseModel):
    """What one entry signal bought or sold. Quantities are shares for equities and lots for futures."""

    deployment = models.ForeignKey(Deployment, on_delete=models.CASCADE, related_name="positions")
    bot = models.ForeignKey(Bot, on_delete=models.CASCADE, related_name="positions", db_index=False)
    instrument = models.ForeignKey(Instrument, on_delete=models.PROTECT, related_name="+", db_index=False)
    side = models.CharField(choices=get_enum_choices(Side))
    charges_broker = models.CharField(choices=get_enum_choices(Broker))
    entry_order = models.OneToOneField(Order, on_delete=models.CASCADE, related_name="+")
    paper_position = models.OneToOneField(
        PaperPosition, null=True, blank=True, on_delete=models.CASCADE, related_name="+"
    )
    quantity = models.PositiveIntegerField()
    entry_price = models.FloatField()

    stop_price = models.FloatField()
    target_price = models.FloatField()
    has_stop_trailed = models.BooleanField(default=False)
    # The square-off, roll or expiry that ends the position if nothing else does.
    deadline_timestamp = models.BigIntegerField(null=True, blank=True)
    deadline_reason = models.CharField(choices=SignalReason, blank=True)
    alerted_reasons = ArrayField(models.CharField(choices=SignalReason), default=list, blank=True)

    exited_quantity = models.PositiveIntegerField(default=0)
    exit_price = models.FloatField(null=True, blank=True, help_text="The average over the exited quantity.")
    # Price x quantity of what was closed by orders that are not exits of `entry_order`.
    external_exit_value = models.FloatField(default=0)
    # From this time, a read in which the broker still holds less than the open quantity reduces the position.
    shortfall_confirms_at = models.DateTimeField(null=True, blank=True)
    closed_at = models.DateTimeField(null=True, blank=True)
    exit_reason = models.CharField(choices=SignalReason, blank=True, help_text="Blank if no alert closed it.")
    gross_pnl = models.FloatField(default=0, help_text="Of the exited quantity.")
    charges = models.FloatField(default=0, help_text="Estimated, on both sides of the exited quantity.")

    class Meta:
        indexes = [models.Index(fields=["bot", "closed_at"], name="position_bot_closed_at")]
        constraints = [
            models.UniqueConstraint(fields=["bot"], condition=Q(closed_at=None), name="position_one_open_per_bot")
        ]

    def __str__(self) -> str:
        return f"{self.side} {self.quantity} {self.instrument}"

    @property
    def is_paper(self) -> bool:
        return self.paper_position_id is not None

    @property
    def open_quantity(self) -> int:
        return max(self.quantity - self.exited_quantity, 0)

    @property
    def realised_pnl(self) -> float:
        return self.gross_pnl - self.charges

    @property
    def levels(self) -> Levels:
        return Levels(self.stop_price, self.target_price, self.has_stop_trailed)

    @levels.setter
    def levels(self, levels: Levels) -> None:
        self.stop_price, self.target_price, self.has_stop_trailed = levels


class Signal(BaseModel):
    deployment = models.ForeignKey(Deployment, on_delete=models.CASCADE, related_name="signals", db_index=False)
    bot = models.ForeignKey(Bot, on_delete=models.CASCADE, related_name="signals", db_index=False)
    # The contract that is traded, if the bot's instrument is dynamic.
    instrument = models.ForeignKey(Instrument, on_delete=models.PROTECT, related_name="+", db_index=False)
    kind = models.CharField(choices=SignalKind)
    reason = models.CharField(choices=SignalReason)
    side = models.CharField(choices=get_enum_choices(Side))
    price = models.FloatField()
    quantity = models.PositiveIntegerField()
    candle_timestamp = models.BigIntegerField(help_text="The start of the candle, in Unix seconds.")
    triggered_at = models.DateTimeField()
    conditions = models.JSONField(default=list, blank=True)
    position = models.ForeignKey(Position, null=True, blank=True, on_delete=models.CASCADE, related_name="signals")
    # The latest order that executed the signal.
    order = models.OneToOneField(Order, null=True, blank=True, on_delete=models.SET_NULL, related_name="+")

    class Meta:
        indexes = [models.Index(fields=["deployment", "-created_at"], name="signal_deployment_created_at")]
        constraints = [
            models.UniqueConstraint(fields=["bot", "candle_timestamp", "kind"], name="signal_one_per_candle_and_kind")
        ]

    def __str__(self) -> str:
        return f"{self.side} {self.quantity} {self.instrument} ({self.reason})"

    @property
    def is_entry(self) -> bool:
        return self.kind == SignalKind.ENTRY

    @property
    def acted(self) -> bool:
        return self.order is not None and (self.order.is_working or self.order.filled_quantity > 0)

    @property
    def expires_at(self) -> datetime | None:
        """The end of an entry alert's execution window. An exit alert lasts while its position is open."""
        return self.triggered_at + timedelta(seconds=settings.ENTRY_ALERT_WINDOW_SECONDS) if self.is_entry else None

    @property
    def status(self) -> SignalStatus:
        if self.order and self.order.is_working:
            return SignalStatus.ORDER_WORKING
        is_position_closed = self.position is not None and self.position.closed_at is not None
        if self.acted and (self.is_entry or is_position_closed):
            return SignalStatus.FILLED
        if is_position_closed:
            return SignalStatus.POSITION_CLOSED
        if self.deployment.state == DeploymentState.STOPPED or (self.expires_at and self.expires_at < timezone.now()):
            return SignalStatus.EXPIRED
        return SignalStatus.ACTIONABLE


class RiskLimits(models.Model):
    """A user's limits on the entries of one type of deployment. Null means no limit."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="risk_limits", db_index=False
    )
    type = models.CharField(choices=DeploymentType)
    is_paused = models.BooleanField(default=False)
    max_open_positions = models.PositiveIntegerField(null=True, blank=True)
    max_order_value = models.FloatField(null=True, blank=True)
    daily_loss_limit = models.FloatField(null=True, blank=True)

    class Meta:
        verbose_name_plural = "risk limits"
        constraints = [models.UniqueConstraint(fields=["user", "type"], name="risk_limits_unique")]

    def __str__(self) -> str:
        return f"{self.type} limits of {self.user}"
