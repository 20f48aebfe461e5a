from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils.crypto import get_random_string

from apps.common.choices import get_enum_choices
from apps.common.models import BaseModel
from apps.market.models import Instrument
from engine.markets import Broker, HoldingMode, Side
from integrations.broker_types import TAG_LENGTH, OrderStatus, OrderType

MAX_IDEMPOTENCY_KEY_LENGTH = 100
WORKING_STATUSES = [OrderStatus.PENDING.value, OrderStatus.OPEN.value]
IS_WORKING = Q(status__in=WORKING_STATUSES)
IS_STOP_LOSS = Q(order_type=OrderType.STOP_LOSS.value)
IS_UNSENT = Q(status=OrderStatus.PENDING.value, sent_at__isnull=True)
# Rejected because the broker's order book lacked it. It can still appear there until the day ends.
IS_MISSING = Q(status=OrderStatus.REJECTED.value, absent_since__isnull=False)


def generate_tag() -> str:
    return get_random_string(TAG_LENGTH).upper()


class OrderSource(models.TextChoices):
    MANUAL = "manual"
    SIGNAL = "signal"
    SCAN = "scan"


class Order(BaseModel):
    """A live or paper order. Quantities are shares for equities and lots for futures."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="orders", db_index=False)
    idempotency_key = models.CharField(max_length=MAX_IDEMPOTENCY_KEY_LENGTH)
    source = models.CharField(choices=OrderSource)
    is_paper = models.BooleanField(default=False)

    instrument = models.ForeignKey(Instrument, on_delete=models.PROTECT, related_name="+")
    side = models.CharField(choices=get_enum_choices(Side))
    product = models.CharField(choices=get_enum_choices(HoldingMode))
    order_type = models.CharField(choices=get_enum_choices(OrderType))
    requested_quantity = models.PositiveIntegerField()
    # Less than `requested_quantity` when an exit found a smaller position at the broker.
    quantity = models.PositiveIntegerField()
    limit_price = models.DecimalField(max_digits=12, decimal_places=4, null=True, blank=True)
    trigger_price = models.DecimalField(max_digits=12, decimal_places=4, null=True, blank=True)
    # An exit can only reduce a position. Every stop-loss order is an exit.
    is_exit = models.BooleanField(default=False)
    # The entry whose fill this exit closes. Null for an exit from the broker's whole position.
    entry_order = models.ForeignKey("self", null=True, blank=True, on_delete=models.CASCADE, related_name="exit_orders")

    # The account is identified by value, because unlinking a broker deletes its link. Both are blank on paper.
    broker = models.CharField(choices=get_enum_choices(Broker), blank=True)
    broker_user_id = models.CharField(blank=True)
    broker_order_id = models.CharField(blank=True)
    tag = models.CharField(max_length=TAG_LENGTH, unique=True, default=generate_tag)
    # Committed before the broker call, by the only request that may make that call.
    sent_at = models.DateTimeField(null=True, blank=True)
    # The time of the first order book read that lacked this order after it was sent. Cleared when a read has it.
    absent_since = models.DateTimeField(null=True, blank=True)

    status = models.CharField(choices=get_enum_choices(OrderStatus), default=OrderStatus.PENDING.value)
    status_message = models.TextField(blank=True)
    # The request failed with an error before the broker accepted anything, so its idempotency key can be used again.
    is_refused = models.BooleanField(default=False)
    filled_quantity = models.PositiveIntegerField(default=0)
    average_price = models.FloatField(null=True, blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at"], name="order_user_created_at"),
            models.Index(fields=["user", "broker"], condition=IS_WORKING, name="order_working"),
            models.Index(fields=["user", "broker"], condition=IS_MISSING, name="order_missing"),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["user", "idempotency_key"], condition=Q(is_refused=False), name="order_unique_idempotency_key"
            ),
            models.UniqueConstraint(
                fields=["user", "broker", "broker_user_id", "instrument", "product", "side"],
                condition=Q(is_exit=True) & IS_WORKING & ~IS_STOP_LOSS,
                name="order_one_working_exit_per_position",
            ),
            models.UniqueConstraint(
                fields=["entry_order"], condition=IS_WORKING & IS_STOP_LOSS, name="order_one_working_stop_per_entry"
            ),
            models.CheckConstraint(condition=Q(quantity__gt=0), name="order_quantity_is_positive"),
            models.CheckConstraint(condition=Q(is_exit=True) | ~IS_STOP_LOSS, name="order_stop_loss_is_exit"),
            models.CheckConstraint(
                condition=Q(is_paper=True, broker="", status=OrderStatus.COMPLETE.value)
                | (Q(is_paper=False) & ~Q(broker="")),
                name="order_has_broker_unless_paper",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.side} {self.quantity} {self.instrument}"

    @property
    def is_working(self) -> bool:
        return self.status in WORKING_STATUSES

    @property
    def is_unsent(self) -> bool:
        return self.is_working and self.sent_at is None

    @property
    def is_missing(self) -> bool:
        return self.status == OrderStatus.REJECTED and self.absent_since is not None

    @property
    def is_outcome_unknown(self) -> bool:
        return self.is_working and not self.broker_order_id

    @property
    def is_cancellable(self) -> bool:
        return self.is_working and bool(self.broker_order_id)


class PaperPosition(BaseModel):
    """One simulated round trip. Positions in one instrument are never merged."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="paper_positions", db_index=False
    )
    instrument = models.ForeignKey(Instrument, on_delete=models.PROTECT, related_name="+")
    side = models.CharField(choices=get_enum_choices(Side))
    product = models.CharField(choices=get_enum_choices(HoldingMode))
    charges_broker = models.CharField(choices=get_enum_choices(Broker))
    # A split rescales these two fields. The entry order keeps the original values.
    quantity = models.PositiveIntegerField()
    entry_price = models.FloatField()
    entry_order = models.OneToOneField(Order, on_delete=models.CASCADE, related_name="+")

    exit_order = models.OneToOneField(Order, null=True, blank=True, on_delete=models.CASCADE, related_name="+")
    exit_price = models.FloatField(null=True, blank=True)
    closed_at = models.DateTimeField(null=True, blank=True)
    # Both are 0 until the position closes.
    gross_pnl = models.FloatField(default=0)
    charges = models.FloatField(default=0)

    class Meta:
        indexes = [models.Index(fields=["user", "closed_at"], name="paper_position_user_closed_at")]
        constraints = [
            models.CheckConstraint(condition=Q(quantity__gt=0), name="paper_position_quantity_is_positive"),
            models.CheckConstraint(
                condition=Q(closed_at__isnull=True, exit_order__isnull=True, exit_price__isnull=True)
                | Q(closed_at__isnull=False, exit_order__isnull=False, exit_price__isnull=False),
                name="paper_position_exit_is_complete",
            ),
        ]

    def __str__(self) -> str:
        return f"Paper {self.side} {self.quantity} {self.instrument}"

    @property
    def realised_pnl(self) -> float:
        return self.gross_pnl - self.charges
