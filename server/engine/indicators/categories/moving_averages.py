import math
from functools import partial

import numpy as np
import talib

from engine.arrays import FloatArray
from engine.indicators.definition import Category, Parameter, define_multiplier, define_period
from engine.indicators.inputs import Inputs
from engine.indicators.series import apply_to_defined
from engine.indicators.warm_up import get_ema_warm_up, get_wilder_warm_up
from engine.indicators.windows import (
    average_windows,
    compute_ema,
    compute_rma,
    compute_sma,
    compute_sum_ratio,
    compute_wma,
)

CATEGORY = Category("Moving averages")
register_average = partial(CATEGORY.register, default_source="close", is_overlay=True, is_average=True)

# In a range, KAMA's smoothing constant falls to (2 / 31)², whatever its period.
KAMA_WARM_UP = 2500


@register_average(
    key="sma",
    name="Simple Moving Average",
    abbreviation="SMA",
    description="The plain average of the last few candles.",
    parameters=[define_period(20)],
)
def compute_simple_average(inputs: Inputs, period: int) -> FloatArray:
    return compute_sma(inputs.source, period)


@register_average(
    key="ema",
    name="Exponential Moving Average",
    abbreviation="EMA",
    description="An average that gives recent candles more weight, so it turns sooner.",
    parameters=[define_period(20)],
    warm_up=get_ema_warm_up,
)
def compute_exponential_average(inputs: Inputs, period: int) -> FloatArray:
    return compute_ema(inputs.source, period)


@register_average(
    key="wma",
    name="Weighted Moving Average",
    abbreviation="WMA",
    description="An average whose weights fall evenly from the newest candle to the oldest.",
    parameters=[define_period(20)],
)
def compute_weighted_average(inputs: Inputs, period: int) -> FloatArray:
    return compute_wma(inputs.source, period)


@register_average(
    key="rma",
    name="Smoothed Moving Average",
    abbreviation="SMMA",
    description="Wilder's slow average (RMA), the one inside RSI and ATR.",
    parameters=[define_period(14)],
    warm_up=get_wilder_warm_up,
)
def compute_smoothed_average(inputs: Inputs, period: int) -> FloatArray:
    return compute_rma(inputs.source, period)


@register_average(
    key="hma",
    name="Hull Moving Average",
    abbreviation="HMA",
    description="A smooth average that follows the price with very little delay.",
    parameters=[define_period(9, minimum=2)],
    warm_up=lambda period: period + math.isqrt(period),
)
def compute_hull_average(inputs: Inputs, period: int) -> FloatArray:
    return apply_to_defined(talib.HMA, inputs.source, period)


@register_average(
    key="vwma",
    name="Volume Weighted Moving Average",
    abbreviation="VWMA",
    description="An average in which candles with more volume count for more.",
    parameters=[define_period(20)],
)
def compute_volume_weighted_average(inputs: Inputs, period: int) -> FloatArray:
    volume = np.where(np.isnan(inputs.source), np.nan, inputs.volume)
    return compute_sum_ratio(inputs.source * volume, volume, period)


@register_average(
    key="dema",
    name="Double Exponential Moving Average",
    abbreviation="DEMA",
    description="Two EMAs combined to cut the delay of one.",
    parameters=[define_period(9, minimum=2)],
    warm_up=get_wilder_warm_up,
)
def compute_double_exponential_average(inputs: Inputs, period: int) -> FloatArray:
    return apply_to_defined(talib.DEMA, inputs.source, period)


@register_average(
    key="tema",
    name="Triple Exponential Moving Average",
    abbreviation="TEMA",
    description="Three EMAs combined to stay even closer to the price.",
    parameters=[define_period(9, minimum=2)],
    warm_up=get_wilder_warm_up,
)
def compute_triple_exponential_average(inputs: Inputs, period: int) -> FloatArray:
    return apply_to_defined(talib.TEMA, inputs.source, period)


@register_average(
    key="trima",
    name="Triangular Moving Average",
    abbreviation="TRIMA",
    description="An average of an average: very smooth, and slow to turn.",
    parameters=[define_period(20)],
)
def compute_triangular_average(inputs: Inputs, period: int) -> FloatArray:
    return compute_sma(compute_sma(inputs.source, (period + 1) // 2), period // 2 + 1)


@register_average(
    key="alma",
    name="Arnaud Legoux Moving Average",
    abbreviation="ALMA",
    description="A bell-weighted average that balances smoothness and speed.",
    parameters=[
        define_period(9, minimum=2),
        Parameter("center", "Offset", 0.85, 0, 1),
        define_multiplier(6, "sigma", "Sigma"),
    ],
)
def compute_arnaud_legoux_average(inputs: Inputs, period: int, center: float, sigma: float) -> FloatArray:
    # TA-Lib rounds the peak down to a whole candle; TradingView does not.
    weights = np.exp(-(((np.arange(period) - center * (period - 1)) * sigma / period) ** 2) / 2)
    return apply_to_defined(average_windows, inputs.source, weights)


@register_average(
    key="kama",
    name="Kaufman Adaptive Moving Average",
    abbreviation="KAMA",
    description="An average that speeds up in a trend and goes flat in a range.",
    parameters=[define_period(10, minimum=2)],
    warm_up=lambda period: period + KAMA_WARM_UP,
)
def compute_adaptive_average(inputs: Inputs, period: int) -> FloatArray:
    return apply_to_defined(talib.KAMA, inputs.source, period)


@register_average(
    key="t3",
    name="Tillson T3",
    abbreviation="T3",
    description="Six EMAs blended into one very smooth line.",
    parameters=[define_period(5, minimum=2), Parameter("factor", "Volume factor", 0.7, 0, 1)],
    warm_up=get_wilder_warm_up,
)
def compute_tillson_average(inputs: Inputs, period: int, factor: float) -> FloatArray:
    return apply_to_defined(talib.T3, inputs.source, period, factor)


@register_average(
    key="zlema",
    name="Zero Lag Exponential Moving Average",
    abbreviation="ZLEMA",
    description="An EMA that adds recent momentum to make up for its delay.",
    parameters=[define_period(20, minimum=2)],
    warm_up=get_ema_warm_up,
)
def compute_zero_lag_average(inputs: Inputs, period: int) -> FloatArray:
    return apply_to_defined(talib.ZLEMA, inputs.source, period)


@register_average(
    key="linear_regression",
    name="Linear Regression",
    description="The end of the straight line that best fits the last few candles (LSMA).",
    parameters=[define_period(25, minimum=2)],
)
def compute_linear_regression(inputs: Inputs, period: int) -> FloatArray:
    return apply_to_defined(talib.LINEARREG, inputs.source, period)


@register_average(
    key="median",
    name="Moving Median",
    abbreviation="Median",
    description="The middle value of the last few candles, which ignores spikes.",
    parameters=[define_period(14, minimum=2)],
)
def compute_moving_median(inputs: Inputs, period: int) -> FloatArray:
    return apply_to_defined(talib.MEDIAN, inputs.source, period)


@CATEGORY.register(
    key="mcginley",
    name="McGinley Dynamic",
    abbreviation="McGinley",
    description="An average that catches up faster when the price falls.",
    parameters=[define_period(14, minimum=2)],
    is_overlay=True,
    # In a steep rise, the effective period is several times longer.
    warm_up=lambda period: get_wilder_warm_up(period=5 * period),
)
def compute_mcginley_dynamic(inputs: Inputs, period: int) -> FloatArray:
    return talib.MCGD(inputs.close, period)
