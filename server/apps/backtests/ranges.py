"""The dates that a backtest may cover."""

from datetime import date

from django.template.defaultfilters import pluralize
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from engine.timeframes import Timeframe

MIN_START_YEAR = 1990


def get_max_range_years(timeframe: Timeframe) -> int:
    if timeframe is Timeframe.MINUTE_1:
        return 1
    return 5 if timeframe.is_intraday else 20


def validate_range(start_date: date, end_date: date, timeframe: Timeframe) -> None:
    if end_date > timezone.localdate():
        raise ValidationError({"end_date": "The end date cannot be in the future."})
    if start_date > end_date:
        raise ValidationError({"start_date": "The start date cannot be after the end date."})
    if start_date.year < MIN_START_YEAR:
        raise ValidationError({"start_date": f"The start date cannot be before {MIN_START_YEAR}."})
    max_years = get_max_range_years(timeframe)
    # Tuples, because 29 February does not exist in every year.
    if (start_date.year + max_years, start_date.month, start_date.day) < (end_date.year, end_date.month, end_date.day):
        message = f"A backtest on {timeframe} candles can cover at most {max_years} year{pluralize(max_years)}."
        raise ValidationError({"start_date": message})
