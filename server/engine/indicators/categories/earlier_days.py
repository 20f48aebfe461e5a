from collections.abc import Callable

import numpy as np

from engine.arrays import FloatArray, IntArray
from engine.indicators.definition import OHLC_OUTPUTS, Category, Output, Parameter
from engine.indicators.inputs import Inputs, Prices
from engine.indicators.series import select_values
from engine.indicators.windows import compute_sma
from engine.ist import EPOCH_DATE, to_day_numbers

CATEGORY = Category("Earlier days")

DAYS_PER_WEEK = 7
MAX_DAYS_PER_MONTH = 31
MAX_AVERAGE_RANGE_DAYS = 100
DAYS_IN_52_WEEKS = 52 * DAYS_PER_WEEK


@CATEGORY.register(
    key="previous_day",
    name="Previous Day",
    description="The open, high (PDH), low (PDL) and close of the last session before today.",
    outputs=OHLC_OUTPUTS,
    is_overlay=True,
    daily_warm_up=1,
)
def get_previous_day(inputs: Inputs) -> tuple[FloatArray, ...]:
    return inputs.previous_day


@CATEGORY.register(
    key="previous_week",
    name="Previous Week",
    description="Last week's open, high, low and close.",
    outputs=OHLC_OUTPUTS,
    is_overlay=True,
    daily_warm_up=2 * DAYS_PER_WEEK,
)
def compute_previous_week(inputs: Inputs) -> tuple[FloatArray, ...]:
    return select_previous_period(inputs, lambda days: (days + EPOCH_DATE.weekday()) // DAYS_PER_WEEK)


@CATEGORY.register(
    key="previous_month",
    name="Previous Month",
    description="Last month's open, high, low and close.",
    outputs=OHLC_OUTPUTS,
    is_overlay=True,
    daily_warm_up=2 * MAX_DAYS_PER_MONTH,
)
def compute_previous_month(inputs: Inputs) -> tuple[FloatArray, ...]:
    return select_previous_period(inputs, lambda days: days.astype("datetime64[D]").astype("datetime64[M]"))


@CATEGORY.register(
    key="week_52",
    name="52-Week High and Low",
    abbreviation="52-Week",
    description="The highest and lowest prices of the 52 weeks before today.",
    outputs=[Output("high", "High"), Output("low", "Low")],
    is_overlay=True,
    daily_warm_up=DAYS_IN_52_WEEKS + 1,
)
def compute_52_week_range(inputs: Inputs) -> tuple[FloatArray, ...]:
    daily = inputs.daily_candles
    days = to_day_numbers(daily.timestamp)
    window_starts = np.searchsorted(days, days - DAYS_IN_52_WEEKS, side="right")
    # `reduceat` reduces between consecutive indexes, so every second result spans one (start, end) pair.
    bounds = np.column_stack((window_starts, np.arange(len(days)) + 1)).ravel()
    high = np.maximum.reduceat(np.append(daily.high, 0), bounds)[::2]
    low = np.minimum.reduceat(np.append(daily.low, 0), bounds)[::2]
    has_full_window = window_starts > 0
    return tuple(inputs.select_previous_day(np.where(has_full_window, values, np.nan)) for values in (high, low))


@CATEGORY.register(
    key="average_day_range",
    name="Average Day Range",
    abbreviation="ADR",
    description="The average distance from high to low over the days before today.",
    parameters=[Parameter("days", "Days", 14, 1, MAX_AVERAGE_RANGE_DAYS, is_integer=True)],
    daily_warm_up=MAX_AVERAGE_RANGE_DAYS,
)
def compute_average_day_range(inputs: Inputs, days: int) -> FloatArray:
    return inputs.select_previous_day(compute_sma(inputs.daily_candles.high - inputs.daily_candles.low, days))


def select_previous_period(inputs: Inputs, to_periods: Callable[[IntArray], np.ndarray]) -> tuple[FloatArray, ...]:
    """Return the prices of the last period before each candle's own. `to_periods` maps day numbers to periods."""
    daily = inputs.daily_candles
    periods, starts, counts = np.unique(
        to_periods(to_day_numbers(daily.timestamp)), return_index=True, return_counts=True
    )
    prices = Prices(
        open=daily.open[starts],
        high=np.maximum.reduceat(daily.high, starts),
        low=np.minimum.reduceat(daily.low, starts),
        close=daily.close[starts + counts - 1],
    )
    indexes = np.searchsorted(periods, to_periods(to_day_numbers(inputs.timestamp))) - 1
    return tuple(select_values(values, indexes) for values in prices)
