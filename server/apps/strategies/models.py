from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from apps.common.choices import get_enum_choices
from apps.common.models import BaseModel
from apps.market.models import MAX_SYMBOL_LENGTH
from engine.conditions import Logic
from engine.markets import HoldingMode, Side
from engine.sizing import SizingMode
from engine.timeframes import Timeframe

MAX_NAME_LENGTH = 60
MAX_INSTRUMENT_COUNT = 50
DEFAULT_CAPITAL = 100_000


def create_empty_exit_group() -> dict[str, object]:
    return {"logic": Logic.OR.value, "conditions": []}


class BuilderMode(models.TextChoices):
    BASIC = "basic"
    ADVANCED = "advanced"


class StrategyDefinition(models.Model):
    """The fields that a strategy shares with a template. `serializers.rules` declares their limits."""

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    mode = models.CharField(choices=BuilderMode, default=BuilderMode.BASIC)
    instruments = ArrayField(models.CharField(max_length=MAX_SYMBOL_LENGTH), default=list, blank=True)
    side = models.CharField(choices=get_enum_choices(Side), default=Side.BUY.value)
    timeframe = models.CharField(choices=get_enum_choices(Timeframe))
    holding_mode = models.CharField(choices=get_enum_choices(HoldingMode), default=HoldingMode.INTRADAY.value)
    entry = models.JSONField()
    exit = models.JSONField(default=create_empty_exit_group)
    stop_loss_pct = models.FloatField()
    target_pct = models.FloatField()
    trailing_stop_pct = models.FloatField(null=True, blank=True)
    sizing = models.CharField(choices=get_enum_choices(SizingMode), default=SizingMode.FIXED_QUANTITY.value)
    sizing_value = models.FloatField(null=True, blank=True)
    quantity = models.PositiveIntegerField(null=True, blank=True)
    capital = models.FloatField(default=DEFAULT_CAPITAL)
    max_trades_per_day = models.PositiveSmallIntegerField(null=True, blank=True)
    entry_start_time = models.TimeField(null=True, blank=True)
    entry_end_time = models.TimeField(null=True, blank=True)
    square_off_time = models.TimeField(null=True, blank=True)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.name


DEFINITION_FIELD_NAMES = [field.name for field in StrategyDefinition._meta.fields]


class TemplateCategory(models.Model):
    id = models.SlugField(primary_key=True)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    description = models.CharField(max_length=200)
    position = models.PositiveSmallIntegerField(default=0, help_text="Lower numbers are listed first.")

    class Meta:
        ordering = ["position", "name"]
        verbose_name_plural = "template categories"

    def __str__(self) -> str:
        return self.name


class StrategyTemplate(StrategyDefinition):
    id = models.SlugField(primary_key=True)
    category = models.ForeignKey(TemplateCategory, on_delete=models.PROTECT, related_name="templates")
    summary = models.CharField(max_length=120)
    how_it_works = models.TextField(max_length=1000)
    when_it_fails = models.TextField(max_length=1000)
    position = models.PositiveSmallIntegerField(default=0, help_text="Lower numbers are listed first.")
    is_published = models.BooleanField(default=True, help_text="Clear this to remove the template from the library.")

    class Meta:
        ordering = ["position", "name"]


class Strategy(BaseModel, StrategyDefinition):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="strategies")
    source_template = models.ForeignKey(
        StrategyTemplate, null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    # A draft may lack instruments or conditions, and cannot be backtested or deployed.
    is_draft = models.BooleanField(default=False)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        verbose_name_plural = "strategies"
        constraints = [
            models.CheckConstraint(
                condition=Q(instruments__len__lte=MAX_INSTRUMENT_COUNT) & (Q(is_draft=True) | ~Q(instruments=[])),
                name="strategy_instrument_count_in_range",
            )
        ]
