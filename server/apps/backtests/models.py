from django.conf import settings
from django.db import models

from apps.common.choices import get_enum_choices
from apps.common.models import BaseModel
from engine.markets import Broker, Segment


class BacktestStatus(models.TextChoices):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"


class FailureReason(models.TextChoices):
    ERROR = "error", "Something went wrong on our side."
    TIMEOUT = "timeout", "Our servers were too busy to finish this backtest."
    NO_DATA = "no_data", "None of the instruments has enough price history for these dates."


class RowStatus(models.TextChoices):
    PENDING = "pending"
    DONE = "done"
    SKIPPED = "skipped"


class SkipReason(models.TextChoices):
    UNKNOWN_INSTRUMENT = "unknown_instrument", "No longer listed"
    NO_CANDLES = "no_candles", "No prices for these dates"
    INSUFFICIENT_HISTORY = "insufficient_history", "Too little history for the indicators"


UNFINISHED_STATUSES = (BacktestStatus.QUEUED, BacktestStatus.RUNNING)


class ReportModel(BaseModel):
    """Holds the output of `apps.backtests.reports`, which is null until the work is done."""

    summary = models.JSONField(null=True)
    breakdown = models.JSONField(null=True)

    class Meta:
        abstract = True


class Backtest(ReportModel):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="backtests")
    strategy = models.ForeignKey("strategies.Strategy", on_delete=models.CASCADE, related_name="backtests")
    # The strategy when the backtest was requested. Later edits do not change it.
    snapshot = models.JSONField()
    start_date = models.DateField()
    end_date = models.DateField()
    slippage_pct = models.FloatField()
    broker = models.CharField(choices=get_enum_choices(Broker), help_text="The broker whose charges apply.")
    charged_date = models.DateField(help_text="The date whose quota this backtest used.")
    status = models.CharField(choices=BacktestStatus, default=BacktestStatus.QUEUED)
    failure_reason = models.CharField(choices=FailureReason, blank=True)
    started_at = models.DateTimeField(null=True)
    finished_at = models.DateTimeField(null=True)
    pnl_curve = models.JSONField(default=list)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(start_date__lte=models.F("end_date")), name="backtest_date_order"
            ),
        ]
        indexes = [
            models.Index(fields=["strategy", "-created_at"]),
            models.Index(
                fields=["user"], condition=models.Q(status__in=UNFINISHED_STATUSES), name="backtest_unfinished"
            ),
        ]

    def __str__(self) -> str:
        return f"{self.snapshot['name']}, {self.start_date} to {self.end_date}"


class BacktestRow(ReportModel):
    """One instrument of a backtest. A pending row is also the unit of work that a worker claims.

    Its trades and curves are in a file: see `apps.backtests.storage`.
    """

    backtest = models.ForeignKey(Backtest, on_delete=models.CASCADE, related_name="rows", db_index=False)
    symbol = models.CharField()
    status = models.CharField(choices=RowStatus, default=RowStatus.PENDING)
    segment = models.CharField(choices=get_enum_choices(Segment), blank=True)
    skip_reason = models.CharField(choices=SkipReason, blank=True)
    # One {symbol, start_timestamp} per traded contract, oldest first. Only a dynamic contract has several.
    contracts = models.JSONField(default=list)
    queue_rank = models.BigIntegerField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    leased_until = models.DateTimeField(null=True)

    class Meta:
        ordering = ["queue_rank"]
        constraints = [models.UniqueConstraint(fields=["backtest", "symbol"], name="backtest_row_unique_symbol")]
        indexes = [
            models.Index(
                fields=["queue_rank"], condition=models.Q(status=RowStatus.PENDING), name="backtest_row_queue"
            ),
        ]

    def __str__(self) -> str:
        return self.symbol
