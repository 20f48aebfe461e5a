from decimal import Decimal

from django.db import models
from django.db.models import F, Q

from apps.common.choices import get_enum_choices
from engine.calendar import Session
from engine.ist import SECONDS_PER_DAY, to_timestamp
from engine.markets import EXCHANGE_BY_SEGMENT, Broker, Exchange, Segment
from engine.timeframes import Timeframe

MAX_SYMBOL_LENGTH = 40
SYMBOL_PATTERN = rf"[A-Z0-9&._-]{{1,{MAX_SYMBOL_LENGTH}}}"


class Instrument(models.Model):
    """An equity, a futures contract, or a dynamic contract, which stands for the current contract of its root."""

    symbol = models.CharField(max_length=MAX_SYMBOL_LENGTH, unique=True)
    name = models.CharField(max_length=200)
    isin = models.CharField("ISIN", max_length=12, blank=True)
    exchange_token = models.CharField(max_length=20, blank=True, help_text="The exchange's own id.")
    segment = models.CharField(max_length=16, choices=get_enum_choices(Segment), default=Segment.EQUITY.value)
    sector = models.CharField(max_length=100, blank=True)
    root = models.CharField(max_length=20, blank=True, help_text="The underlying of a future, such as CRUDEOIL.")
    expiry = models.DateField(null=True, blank=True)
    is_weekly = models.BooleanField(default=False)
    is_dynamic = models.BooleanField(default=False)
    is_active = models.BooleanField(default=True, help_text="Cleared when the instrument is delisted.")
    lot_size = models.PositiveIntegerField(default=1, help_text="For display. Futures are ordered in lots.")
    tick_size = models.DecimalField(max_digits=10, decimal_places=4, default=Decimal("0.05"))
    contract_multiplier = models.PositiveIntegerField(default=1, help_text="Rupees of P&L per lot and price point.")
    freeze_quantity = models.PositiveIntegerField(null=True, blank=True, help_text="Shares or lots per order.")

    class Meta:
        ordering = ["symbol"]
        constraints = [
            models.UniqueConstraint(fields=["isin"], condition=~Q(isin=""), name="instrument_unique_isin"),
            models.UniqueConstraint(fields=["segment", "root", "expiry"], name="instrument_unique_contract"),
            models.UniqueConstraint(
                fields=["segment", "root"], condition=Q(is_dynamic=True), name="instrument_unique_dynamic_contract"
            ),
            models.CheckConstraint(
                condition=Q(segment=Segment.EQUITY.value, root="", expiry__isnull=True, is_dynamic=False)
                | (
                    ~Q(segment=Segment.EQUITY.value)
                    & ~Q(root="")
                    & (Q(is_dynamic=True, expiry__isnull=True) | Q(is_dynamic=False, expiry__isnull=False))
                ),
                name="instrument_contract_fields_match_segment",
                violation_error_message="A future has a root, and is either dynamic or has an expiry. "
                "An equity has none of these.",
            ),
            models.CheckConstraint(
                condition=Q(lot_size__gt=0, tick_size__gt=0, contract_multiplier__gt=0),
                name="instrument_sizes_are_positive",
                violation_error_message="Lot size, tick size and contract multiplier must be above 0.",
            ),
        ]

    def __str__(self) -> str:
        return self.symbol

    @property
    def exchange(self) -> Exchange:
        return EXCHANGE_BY_SEGMENT[Segment(self.segment)]

    @property
    def is_future(self) -> bool:
        return self.segment != Segment.EQUITY

    @property
    def price_decimals(self) -> int:
        return 4 if self.segment == Segment.CURRENCY_FUTURE else 2

    @property
    def price_scale(self) -> int:
        return 10**self.price_decimals


class BrokerInstrument(models.Model):
    """How one broker names an instrument. Brokers reuse the tokens of expired contracts, so a token is no identity."""

    instrument = models.ForeignKey(Instrument, on_delete=models.CASCADE, related_name="broker_instruments")
    broker = models.CharField(max_length=16, choices=get_enum_choices(Broker))
    token = models.CharField(max_length=64, help_text="Kite's instrument_token or Upstox's instrument_key.")
    trading_symbol = models.CharField(max_length=64)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["instrument", "broker"], name="broker_instrument_unique")]
        indexes = [models.Index(fields=["broker", "token"], name="broker_instrument_token")]

    def __str__(self) -> str:
        return f"{self.trading_symbol} at {self.broker}"


class MarketIndex(models.Model):
    name = models.CharField(max_length=100, unique=True)
    members = models.ManyToManyField(Instrument, related_name="indices", blank=True)

    class Meta:
        ordering = ["name"]
        verbose_name_plural = "market indices"

    def __str__(self) -> str:
        return self.name


class CalendarDay(models.Model):
    """A date on which an exchange departs from its regular hours. Without times, it is a holiday."""

    exchange = models.CharField(max_length=3, choices=get_enum_choices(Exchange))
    date = models.DateField()
    open_time = models.TimeField(null=True, blank=True, help_text="IST. Leave both times empty for a holiday.")
    close_time = models.TimeField(null=True, blank=True, help_text="IST. 00:00 is the end of the day.")
    description = models.CharField(max_length=100, blank=True)
    is_locked = models.BooleanField(default=False, help_text="Set by an edit here. The daily sync skips locked rows.")

    class Meta:
        ordering = ["-date", "exchange"]
        constraints = [
            models.UniqueConstraint(fields=["exchange", "date"], name="calendar_day_unique"),
            models.CheckConstraint(
                condition=Q(open_time__isnull=True, close_time__isnull=True)
                | (
                    Q(open_time__isnull=False, close_time__isnull=False)
                    & (Q(close_time__gt=F("open_time")) | Q(close_time="00:00"))
                ),
                name="calendar_day_opens_before_it_closes",
                violation_error_message="Give both times, with the open before the close, or neither.",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.exchange} {self.date}"

    @property
    def session(self) -> Session | None:
        if self.open_time is None or self.close_time is None:
            return None
        close_offset = SECONDS_PER_DAY if self.close_time <= self.open_time else 0
        return Session(to_timestamp(self.date, self.open_time), to_timestamp(self.date, self.close_time) + close_offset)


class CandleBlock(models.Model):
    """The packed candles of one instrument and time frame over a fixed span of days."""

    instrument = models.ForeignKey(Instrument, on_delete=models.PROTECT, related_name="+", db_index=False)
    timeframe = models.CharField(max_length=3, choices=get_enum_choices(Timeframe))
    start_timestamp = models.BigIntegerField(help_text="The start of the span, in Unix seconds.")
    last_timestamp = models.BigIntegerField(help_text="The start of the last candle, in Unix seconds.")
    candle_count = models.PositiveIntegerField()
    format_version = models.PositiveSmallIntegerField()
    price_scale = models.PositiveIntegerField()
    data = models.BinaryField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["instrument", "timeframe", "start_timestamp"], name="candle_block_unique")
        ]

    def __str__(self) -> str:
        return f"{self.timeframe} block of instrument {self.instrument_id} from {self.start_timestamp}"


class RecentCandle(models.Model):
    """One 1m candle of a day that has not been packed into blocks yet."""

    pk = models.CompositePrimaryKey("instrument_id", "timestamp")
    instrument = models.ForeignKey(Instrument, on_delete=models.PROTECT, related_name="+", db_index=False)
    timestamp = models.BigIntegerField()
    data = models.BinaryField(help_text="One record in the format of a block, so that PostgreSQL can join many.")

    def __str__(self) -> str:
        return f"1m candle of instrument {self.instrument_id} at {self.timestamp}"
