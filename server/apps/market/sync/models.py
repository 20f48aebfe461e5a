"""What has been fetched from the market data source, so that an interrupted sync resumes where it stopped."""

from django.db import models
from django.db.models import F, Q

from apps.common.choices import get_enum_choices
from apps.market.models import Instrument
from engine.timeframes import Timeframe


class HistoryCoverage(models.Model):
    """The inclusive range of days whose candles have been fetched."""

    instrument = models.ForeignKey(Instrument, on_delete=models.CASCADE, related_name="+", db_index=False)
    timeframe = models.CharField(max_length=3, choices=get_enum_choices(Timeframe))
    first_day = models.DateField()
    last_day = models.DateField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["instrument", "timeframe"], name="history_coverage_unique"),
            models.CheckConstraint(condition=Q(first_day__lte=F("last_day")), name="history_coverage_is_ordered"),
        ]

    def __str__(self) -> str:
        return f"{self.timeframe} candles of instrument {self.instrument_id} from {self.first_day} to {self.last_day}"


class OfficialClose(models.Model):
    """The last session whose official 1D candle has been fetched and announced."""

    instrument = models.OneToOneField(Instrument, on_delete=models.CASCADE, primary_key=True, related_name="+")
    day = models.DateField()

    def __str__(self) -> str:
        return f"Close of instrument {self.instrument_id} on {self.day}"
