import math

import numpy as np

from engine.arrays import FloatArray
from engine.indicators.definition import Category, define_period
from engine.indicators.inputs import Inputs
from engine.indicators.series import compute_change, compute_change_pct, compute_difference_pct, divide_values
from engine.indicators.warm_up import get_ema_warm_up, get_wilder_warm_up
from engine.indicators.windows import (
    compute_ema,
    compute_highest,
    compute_mean_deviation,
    compute_rma,
    compute_sma,
    compute_stdev,
    compute_sum,
)

CATEGORY = Category("Volatility")

# TradingView annualises with calendar days on every time frame up to 1D.
ANNUALISATION_FACTOR = math.sqrt(365)


@CATEGORY.register(
    key="atr",
    name="Average True Range",
    abbreviation="ATR",
    description="How far the price usually moves in one candle, gaps included.",
    parameters=[define_period(14)],
    warm_up=get_wilder_warm_up,
)
def compute_average_true_range(inputs: Inputs, period: int) -> FloatArray:
    return compute_rma(inputs.true_range, period)


@CATEGORY.register(
    key="atr_pct",
    name="Average True Range %",
    abbreviation="ATR %",
    description="ATR as a percentage of the close, to compare one instrument with another.",
    parameters=[define_period(14)],
    warm_up=get_wilder_warm_up,
)
def compute_average_true_range_pct(inputs: Inputs, period: int) -> FloatArray:
    return 100 * divide_values(compute_average_true_range(inputs, period), inputs.close)


@CATEGORY.register(
    key="true_range", name="True Range", description="The candle's range, including any gap from the previous close."
)
def get_true_range(inputs: Inputs) -> FloatArray:
    return inputs.true_range


@CATEGORY.register(
    key="stdev",
    name="Standard Deviation",
    abbreviation="Std Dev",
    description="How widely recent values are spread around their average.",
    parameters=[define_period(20, minimum=2)],
    default_source="close",
)
def compute_standard_deviation(inputs: Inputs, period: int) -> FloatArray:
    return compute_stdev(inputs.source, period)


@CATEGORY.register(
    key="mean_deviation",
    name="Mean Deviation",
    description="The average distance of recent values from their average.",
    parameters=[define_period(20, minimum=2)],
    default_source="close",
)
def compute_source_deviation(inputs: Inputs, period: int) -> FloatArray:
    return compute_mean_deviation(inputs.source, period)


@CATEGORY.register(
    key="historical_volatility",
    name="Historical Volatility",
    description="The spread of recent returns. On daily candles it is a yearly percentage.",
    parameters=[define_period(10, minimum=2)],
)
def compute_historical_volatility(inputs: Inputs, period: int) -> FloatArray:
    return 100 * ANNUALISATION_FACTOR * compute_stdev(compute_change(np.log(inputs.close)), period)


@CATEGORY.register(
    key="chaikin_volatility",
    name="Chaikin Volatility",
    description="The percentage by which candles have grown or shrunk.",
    parameters=[define_period(10), define_period(10, "change_period")],
    levels=[0],
    warm_up=get_ema_warm_up,
)
def compute_chaikin_volatility(inputs: Inputs, period: int, change_period: int) -> FloatArray:
    return compute_change_pct(compute_ema(inputs.range, period), change_period)


@CATEGORY.register(
    key="mass_index",
    name="Mass Index",
    description="Rises as candles widen, which often comes before a reversal.",
    parameters=[define_period(10), define_period(9, "smoothing_period")],
    warm_up=get_ema_warm_up,
)
def compute_mass_index(inputs: Inputs, period: int, smoothing_period: int) -> FloatArray:
    average_range = compute_ema(inputs.range, smoothing_period)
    return compute_sum(divide_values(average_range, compute_ema(average_range, smoothing_period)), period)


@CATEGORY.register(
    key="relative_volatility",
    name="Relative Volatility Index",
    abbreviation="RVI",
    description="Whether the swings are larger on the way up (above 50) or on the way down.",
    parameters=[define_period(10, minimum=2), define_period(14, "smoothing_period")],
    levels=[50, 20, 80],
    warm_up=get_ema_warm_up,
)
def compute_relative_volatility(inputs: Inputs, period: int, smoothing_period: int) -> FloatArray:
    deviation = compute_stdev(inputs.close, period)
    upward_deviation = compute_ema(deviation * (compute_change(inputs.close) > 0), smoothing_period)
    return 100 * divide_values(upward_deviation, compute_ema(deviation, smoothing_period))


@CATEGORY.register(
    key="ulcer_index",
    name="Ulcer Index",
    description="How deep and how long the recent falls from a high have been.",
    parameters=[define_period(14, minimum=2)],
    warm_up=lambda period: 2 * period,
)
def compute_ulcer_index(inputs: Inputs, period: int) -> FloatArray:
    drawdown_pct = compute_difference_pct(inputs.close, compute_highest(inputs.close, period))
    return np.sqrt(compute_sma(drawdown_pct**2, period))
