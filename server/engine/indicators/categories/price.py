import numpy as np
import talib

from engine.arrays import FloatArray
from engine.indicators.definition import HISTOGRAM_OUTPUTS, OHLC_OUTPUTS, Category, Output, define_period
from engine.indicators.inputs import Inputs
from engine.indicators.series import divide_values
from engine.indicators.warm_up import get_ema_warm_up
from engine.indicators.windows import compute_highest, compute_lowest

CATEGORY = Category("Price")


@CATEGORY.register(key="close", name="Close", description="The last price of the candle.", is_overlay=True)
def get_close(inputs: Inputs) -> FloatArray:
    return inputs.close


@CATEGORY.register(key="open", name="Open", description="The first price of the candle.", is_overlay=True)
def get_open(inputs: Inputs) -> FloatArray:
    return inputs.open


@CATEGORY.register(key="high", name="High", description="The highest price of the candle.", is_overlay=True)
def get_high(inputs: Inputs) -> FloatArray:
    return inputs.high


@CATEGORY.register(key="low", name="Low", description="The lowest price of the candle.", is_overlay=True)
def get_low(inputs: Inputs) -> FloatArray:
    return inputs.low


@CATEGORY.register(
    key="volume", name="Volume", description="The quantity traded during the candle.", outputs=HISTOGRAM_OUTPUTS
)
def get_volume(inputs: Inputs) -> FloatArray:
    return inputs.volume


@CATEGORY.register(
    key="highest",
    name="Highest",
    description="The highest high of the last few candles. Set it 1 candle ago to catch a breakout.",
    parameters=[define_period(20)],
    default_source="high",
    is_overlay=True,
)
def compute_highest_value(inputs: Inputs, period: int) -> FloatArray:
    return compute_highest(inputs.source, period)


@CATEGORY.register(
    key="lowest",
    name="Lowest",
    description="The lowest low of the last few candles. Set it 1 candle ago to catch a breakdown.",
    parameters=[define_period(20)],
    default_source="low",
    is_overlay=True,
)
def compute_lowest_value(inputs: Inputs, period: int) -> FloatArray:
    return compute_lowest(inputs.source, period)


@CATEGORY.register(
    key="heikin_ashi",
    name="Heikin-Ashi",
    description="Smoothed candles. One is green when its close is above its open.",
    outputs=OHLC_OUTPUTS,
    is_overlay=True,
    warm_up=get_ema_warm_up,
)
def compute_heikin_ashi(inputs: Inputs) -> tuple[FloatArray, ...]:
    return talib.HA(inputs.open, inputs.high, inputs.low, inputs.close)


@CATEGORY.register(
    key="typical_price",
    name="Typical Price",
    description="The average of the high, low and close (HLC3).",
    is_overlay=True,
)
def get_typical_price(inputs: Inputs) -> FloatArray:
    return inputs.typical_price


@CATEGORY.register(
    key="median_price", name="Median Price", description="Halfway between the high and the low (HL2).", is_overlay=True
)
def get_median_price(inputs: Inputs) -> FloatArray:
    return inputs.median_price


@CATEGORY.register(
    key="average_price",
    name="Average Price",
    description="The average of the open, high, low and close (OHLC4).",
    is_overlay=True,
)
def compute_average_price(inputs: Inputs) -> FloatArray:
    return talib.AVGPRICE(inputs.open, inputs.high, inputs.low, inputs.close)


@CATEGORY.register(
    key="weighted_close",
    name="Weighted Close",
    description="The average of the high, low and close, with the close counted twice (HLCC4).",
    is_overlay=True,
)
def compute_weighted_close(inputs: Inputs) -> FloatArray:
    return talib.WCLPRICE(inputs.high, inputs.low, inputs.close)


@CATEGORY.register(
    key="candle_range",
    name="Candle Range",
    description="The distance from the high to the low.",
    outputs=HISTOGRAM_OUTPUTS,
)
def get_candle_range(inputs: Inputs) -> FloatArray:
    return inputs.range


@CATEGORY.register(
    key="candle_body",
    name="Candle Body",
    description="The distance between the open and the close, whatever the colour.",
    outputs=HISTOGRAM_OUTPUTS,
)
def compute_candle_body(inputs: Inputs) -> FloatArray:
    return np.abs(inputs.close - inputs.open)


@CATEGORY.register(
    key="candle_wick",
    name="Candle Wick",
    description="How far the price went beyond the body before it came back.",
    outputs=[Output("upper", "Upper"), Output("lower", "Lower")],
)
def compute_candle_wicks(inputs: Inputs) -> tuple[FloatArray, ...]:
    return inputs.high - np.maximum(inputs.open, inputs.close), np.minimum(inputs.open, inputs.close) - inputs.low


@CATEGORY.register(
    key="internal_bar_strength",
    name="Internal Bar Strength",
    abbreviation="IBS",
    description="Where the candle closed, from 0 at its low to 1 at its high.",
    levels=[0.5, 0.2, 0.8],
)
def compute_internal_bar_strength(inputs: Inputs) -> FloatArray:
    return divide_values(inputs.close - inputs.low, inputs.range)
