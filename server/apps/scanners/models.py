from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from apps.common.choices import get_enum_choices
from apps.common.models import BaseModel
from apps.market.models import MAX_SYMBOL_LENGTH
from engine.timeframes import Timeframe

MAX_NAME_LENGTH = 60
MAX_LIST_SYMBOL_COUNT = 500
LIVE_INTERVAL_MINUTES = (5, 15, 30, 60)


class UniverseKind(models.TextChoices):
    SECTOR = "sector"
    BASKET = "basket"


class ScannerState(models.TextChoices):
    IDLE = "idle"
    LIVE = "live"


class SkipReason(models.TextChoices):
    NOT_LISTED = "not_listed", "No longer listed"
    NO_CONTRACT = "no_contract", "No contract is open for new positions"
    NO_CANDLES = "no_candles", "No prices"
    NO_LATEST_CANDLE = "no_latest_candle", "No prices for the latest candle"
    INSUFFICIENT_HISTORY = "insufficient_history", "Not enough history for these indicators"


class SavedList(BaseModel):
    """A user's own basket, which any of their scanners can use."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="saved_lists")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    symbols = ArrayField(models.CharField(max_length=MAX_SYMBOL_LENGTH))

    def __str__(self) -> str:
        return self.name


class Scanner(BaseModel):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="scanners")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    universe_kind = models.CharField(choices=UniverseKind)
    universe_value = models.CharField(help_text="A sector's or index's name, a futures segment, or `saved_list`'s id.")
    saved_list = models.ForeignKey(SavedList, null=True, blank=True, on_delete=models.RESTRICT, related_name="scanners")
    conditions = models.JSONField()
    timeframe = models.CharField(choices=get_enum_choices(Timeframe))
    state = models.CharField(choices=ScannerState, default=ScannerState.IDLE)
    live_interval_min = models.PositiveSmallIntegerField(null=True, blank=True)
    notifies_only_new = models.BooleanField(default=False, help_text="A live run without a new match sends nothing.")
    next_run_at = models.DateTimeField(null=True, blank=True, db_index=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(state=ScannerState.IDLE, live_interval_min__isnull=True, next_run_at__isnull=True)
                | Q(state=ScannerState.LIVE, live_interval_min__isnull=False, next_run_at__isnull=False),
                name="scanner_has_schedule_while_live",
            )
        ]

    def __str__(self) -> str:
        return self.name


class ScanRun(BaseModel):
    """One successful scan, with a copy of what was scanned. `serializers.runs` declares the JSON fields."""

    scanner = models.ForeignKey(Scanner, on_delete=models.CASCADE, related_name="runs", db_index=False)
    scheduled_at = models.DateTimeField(null=True, blank=True, help_text="Null for a manual run.")
    universe_name = models.CharField()
    conditions = models.JSONField()
    timeframe = models.CharField(choices=get_enum_choices(Timeframe))
    candle_timestamp = models.BigIntegerField(help_text="The start of the latest evaluated candle, in Unix seconds.")
    is_delayed = models.BooleanField(help_text="The feed was stale, or a later candle should have existed.")
    scanned_count = models.PositiveIntegerField()
    skipped_count = models.PositiveIntegerField()
    match_count = models.PositiveIntegerField()
    new_match_count = models.PositiveIntegerField()
    matches = models.JSONField()
    skipped_symbols = models.JSONField(help_text="Lists of symbols, by `SkipReason`.")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["scanner", "scheduled_at"], name="one_run_per_scheduled_time")]
        indexes = [models.Index(fields=["scanner", "-created_at"], name="scan_run_newest_first")]

    def __str__(self) -> str:
        return f"Scan of {self.universe_name} at {self.created_at}"
