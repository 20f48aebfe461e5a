import numpy as np
import talib

from engine.arrays import FloatArray
from engine.indicators.definition import (
    BAND_OUTPUTS,
    OHLC_OUTPUTS,
    Category,
    Output,
    Plot,
    define_multiplier,
    define_period,
)
from engine.indicators.inputs import Inputs
from engine.indicators.series import build_bands, compute_difference_pct, divide_values
from engine.ist import EPOCH_DATE, to_day_numbers

CATEGORY = Category("Today's session")


@CATEGORY.register(
    key="vwap",
    name="Volume Weighted Average Price",
    abbreviation="VWAP",
    description="The average price paid so far today. It restarts every session.",
    default_source="typical_price",
    is_overlay=True,
    needs_session=True,
)
def compute_vwap(inputs: Inputs) -> FloatArray:
    return average_by_volume(inputs, inputs.source)


@CATEGORY.register(
    key="vwap_bands",
    name="VWAP Bands",
    description="Bands that show how far the price has stretched from today's VWAP.",
    parameters=[define_multiplier(1, "stdev_multiplier", "Standard deviations")],
    outputs=BAND_OUTPUTS,
    is_overlay=True,
    needs_session=True,
)
def compute_vwap_bands(inputs: Inputs, stdev_multiplier: float) -> tuple[FloatArray, ...]:
    # Measuring from the session's first price avoids cancellation between two large squares.
    first_price = inputs.sessions.repeat_per_candle(inputs.typical_price[inputs.sessions.start_indexes])
    distance = inputs.typical_price - first_price
    mean_distance = average_by_volume(inputs, distance)
    variance = np.maximum(average_by_volume(inputs, distance**2) - mean_distance**2, 0)
    return build_bands(first_price + mean_distance, stdev_multiplier * np.sqrt(variance))


@CATEGORY.register(
    key="opening_range",
    name="Opening Range",
    description="The high and low of the day's first minutes (ORB), known once they have passed.",
    parameters=[define_period(15, "minutes")],
    outputs=[Output("high", "High"), Output("low", "Low"), Output("width", "Width", Plot.NONE)],
    is_overlay=True,
    needs_session=True,
    is_intraday_only=True,
    warm_up=lambda minutes: 0,
)
def compute_opening_range(inputs: Inputs, minutes: int) -> tuple[FloatArray, ...]:
    is_inside, is_complete = inputs.elapsed_minutes <= minutes, inputs.elapsed_minutes >= minutes
    high = inputs.accumulate_per_session(np.fmax, np.where(is_inside, inputs.high, np.nan))
    low = inputs.accumulate_per_session(np.fmin, np.where(is_inside, inputs.low, np.nan))
    return tuple(np.where(is_complete, values, np.nan) for values in (high, low, high - low))


@CATEGORY.register(
    key="session",
    name="Today's Open, High and Low",
    abbreviation="Today's",
    description="The day's open, and its high and low so far.",
    outputs=OHLC_OUTPUTS[:3],
    is_overlay=True,
    needs_session=True,
)
def compute_session_prices(inputs: Inputs) -> tuple[FloatArray, ...]:
    high = inputs.accumulate_per_session(np.maximum, inputs.high)
    low = inputs.accumulate_per_session(np.minimum, inputs.low)
    return inputs.session_open, high, low


@CATEGORY.register(
    key="gap_pct",
    name="Gap %",
    description="How far today opened above or below the previous day's close.",
    levels=[1, -1],
    needs_session=True,
    daily_warm_up=1,
)
def compute_gap_pct(inputs: Inputs) -> FloatArray:
    return compute_difference_pct(inputs.session_open, inputs.previous_day.close)


@CATEGORY.register(
    key="day_change_pct",
    name="Day Change %",
    description="How far the price is above or below the previous day's close.",
    levels=[0, -2, 2],
    daily_warm_up=1,
)
def compute_day_change_pct(inputs: Inputs) -> FloatArray:
    return compute_difference_pct(inputs.close, inputs.previous_day.close)


@CATEGORY.register(
    key="session_volume", name="Today's Volume", description="The quantity traded so far today.", needs_session=True
)
def compute_session_volume(inputs: Inputs) -> FloatArray:
    return inputs.accumulate_per_session(np.add, inputs.volume)


@CATEGORY.register(
    key="twap",
    name="Time Weighted Average Price",
    abbreviation="TWAP",
    description="The average price so far today, with every candle counted equally.",
    is_overlay=True,
    needs_session=True,
)
def compute_twap(inputs: Inputs) -> FloatArray:
    prices = talib.AVGPRICE(inputs.open, inputs.high, inputs.low, inputs.close)
    return inputs.accumulate_per_session(np.add, prices) / inputs.accumulate_per_session(np.add, np.ones_like(prices))


@CATEGORY.register(
    key="session_minutes",
    name="Minutes Since Open",
    description="The time from the session's open to the candle's close.",
    levels=[30],
    is_intraday_only=True,
)
def get_session_minutes(inputs: Inputs) -> FloatArray:
    return inputs.elapsed_minutes


@CATEGORY.register(key="day_of_week", name="Day of Week", description="1 on Monday, up to 5 on Friday.")
def compute_day_of_week(inputs: Inputs) -> FloatArray:
    return ((to_day_numbers(inputs.timestamp) + EPOCH_DATE.weekday()) % 7 + 1).astype(np.float64)


def average_by_volume(inputs: Inputs, values: FloatArray) -> FloatArray:
    """Return the volume-weighted mean of the session's defined `values` so far."""
    is_undefined = np.isnan(values)
    weighted_total = inputs.accumulate_per_session(np.add, np.where(is_undefined, 0, values * inputs.volume))
    total_volume = inputs.accumulate_per_session(np.add, np.where(is_undefined, 0, inputs.volume))
    return np.where(is_undefined, np.nan, divide_values(weighted_total, total_volume))
