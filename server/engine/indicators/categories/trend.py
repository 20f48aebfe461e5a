import math

import numpy as np
import talib

from engine.arrays import FloatArray
from engine.indicators.definition import Category, Output, Parameter, Plot, define_multiplier, define_period
from engine.indicators.inputs import Inputs
from engine.indicators.recursions import trace_parabolic_sar, trace_supertrend
from engine.indicators.series import (
    apply_to_defined,
    build_bands,
    clear_rounding_error,
    compute_change,
    divide_values,
    shift_values,
)
from engine.indicators.warm_up import MIN_RECURSIVE_WARM_UP, get_wilder_warm_up
from engine.indicators.windows import (
    compute_highest,
    compute_lowest,
    compute_midpoint,
    compute_rma,
    compute_sum,
    compute_sum_ratio,
    locate_window_maximums,
)

CATEGORY = Category("Trend")

ICHIMOKU_DISPLACEMENT = 26
STOP_OUTPUTS = (Output("long", "Long"), Output("short", "Short"))


def get_supertrend_warm_up(period: int, factor: float) -> int:
    """Add the candles that a price needs to cross both bands, after which the initial trend has no effect."""
    return get_wilder_warm_up(period=period) + math.ceil(50 * factor**2)


def get_sar_warm_up(**accelerations: float) -> int:
    """Cover several reversals at the slowest acceleration. Two histories agree from their first common reversal."""
    return max(MIN_RECURSIVE_WARM_UP, math.ceil(10 / min(accelerations.values())))


@CATEGORY.register(
    key="supertrend",
    name="Supertrend",
    description="A line below the price in an uptrend and above it in a downtrend.",
    parameters=[define_period(10, label="ATR period"), Parameter("factor", "Multiplier", 3, 0.1, 10)],
    is_overlay=True,
    warm_up=get_supertrend_warm_up,
)
def compute_supertrend(inputs: Inputs, period: int, factor: float) -> FloatArray:
    upper, _middle, lower = build_bands(inputs.median_price, factor * compute_rma(inputs.true_range, period))
    return trace_supertrend(inputs.close, upper, lower)


@CATEGORY.register(
    key="parabolic_sar",
    name="Parabolic SAR",
    abbreviation="SAR",
    description="Dots that trail the price and switch sides when the trend turns.",
    parameters=[
        Parameter("initial_acceleration", "Start", 0.02, 0.001, 1),
        Parameter("acceleration_step", "Increment", 0.02, 0.001, 1),
        Parameter("max_acceleration", "Maximum", 0.2, 0.01, 1),
    ],
    outputs=[Output("value", "Value", Plot.DOTS)],
    is_overlay=True,
    warm_up=get_sar_warm_up,
)
def compute_parabolic_sar(
    inputs: Inputs, initial_acceleration: float, acceleration_step: float, max_acceleration: float
) -> FloatArray:
    return trace_parabolic_sar(
        inputs.high, inputs.low, inputs.close, initial_acceleration, acceleration_step, max_acceleration
    )


@CATEGORY.register(
    key="adx",
    name="Average Directional Index",
    abbreviation="ADX",
    description="The strength of the trend; above 25 is strong. +DI and -DI (DMI) give its direction.",
    parameters=[define_period(14, label="DI period"), define_period(14, "smoothing_period", "ADX smoothing")],
    outputs=[Output("adx", "ADX"), Output("plus_di", "+DI"), Output("minus_di", "-DI")],
    levels=[25],
    warm_up=get_wilder_warm_up,
)
def compute_directional_index(inputs: Inputs, period: int, smoothing_period: int) -> tuple[FloatArray, ...]:
    up_move, down_move = compute_change(inputs.high), -compute_change(inputs.low)
    excess = clear_rounding_error(up_move - down_move, inputs.close)
    average_range = compute_rma(inputs.strict_true_range, period)
    plus_di = 100 * divide_values(compute_rma(np.maximum(up_move, 0) * (excess > 0), period), average_range)
    minus_di = 100 * divide_values(compute_rma(np.maximum(down_move, 0) * (excess < 0), period), average_range)
    spread = divide_values(np.abs(plus_di - minus_di), plus_di + minus_di, fallback=0.0)
    return 100 * compute_rma(spread, smoothing_period), plus_di, minus_di


@CATEGORY.register(
    key="ichimoku",
    name="Ichimoku Cloud",
    abbreviation="Ichimoku",
    description="Two trend lines and a cloud. A price above both spans is in an uptrend.",
    parameters=[
        define_period(9, "conversion_period"),
        define_period(26, "base_period"),
        define_period(52, "span_period", "Span B period"),
    ],
    outputs=[
        Output("conversion", "Conversion"),
        Output("base", "Base"),
        Output("span_a", "Span A"),
        Output("span_b", "Span B"),
    ],
    is_overlay=True,
    warm_up=lambda **periods: max(periods.values()) + ICHIMOKU_DISPLACEMENT,
)
def compute_ichimoku(
    inputs: Inputs, conversion_period: int, base_period: int, span_period: int
) -> tuple[FloatArray, ...]:
    conversion = compute_midpoint(inputs.high, inputs.low, conversion_period)
    base = compute_midpoint(inputs.high, inputs.low, base_period)
    span_a = shift_values((conversion + base) / 2, ICHIMOKU_DISPLACEMENT)
    span_b = shift_values(compute_midpoint(inputs.high, inputs.low, span_period), ICHIMOKU_DISPLACEMENT)
    return conversion, base, span_a, span_b


@CATEGORY.register(
    key="alligator",
    name="Williams Alligator",
    abbreviation="Alligator",
    description="Three averages that spread apart in a trend and tangle in a range.",
    parameters=[define_period(13, "jaw_period"), define_period(8, "teeth_period"), define_period(5, "lips_period")],
    outputs=[Output("jaw", "Jaw"), Output("teeth", "Teeth"), Output("lips", "Lips")],
    is_overlay=True,
    warm_up=get_wilder_warm_up,
)
def compute_alligator(inputs: Inputs, jaw_period: int, teeth_period: int, lips_period: int) -> tuple[FloatArray, ...]:
    return (
        shift_values(compute_rma(inputs.median_price, jaw_period), offset=8),
        shift_values(compute_rma(inputs.median_price, teeth_period), offset=5),
        shift_values(compute_rma(inputs.median_price, lips_period), offset=3),
    )


@CATEGORY.register(
    key="aroon",
    name="Aroon",
    description="How recently the price made a new high or a new low, from 0 to 100.",
    parameters=[define_period(14)],
    outputs=[Output("up", "Up"), Output("down", "Down")],
    levels=[70, 30],
)
def compute_aroon(inputs: Inputs, period: int) -> tuple[FloatArray, ...]:
    return tuple(100 * locate_window_maximums(values, period + 1) / period for values in (inputs.high, -inputs.low))


@CATEGORY.register(
    key="aroon_oscillator",
    name="Aroon Oscillator",
    description="Aroon Up minus Aroon Down. Above 0, the high is more recent than the low.",
    parameters=[define_period(14)],
    levels=[0],
)
def compute_aroon_oscillator(inputs: Inputs, period: int) -> FloatArray:
    up, down = compute_aroon(inputs, period)
    return up - down


@CATEGORY.register(
    key="vortex",
    name="Vortex",
    description="Upward against downward movement. VI+ above VI- marks an uptrend.",
    parameters=[define_period(14)],
    outputs=[Output("plus", "VI+"), Output("minus", "VI-")],
    levels=[1],
)
def compute_vortex(inputs: Inputs, period: int) -> tuple[FloatArray, ...]:
    movements = (inputs.high - shift_values(inputs.low), inputs.low - shift_values(inputs.high))
    return tuple(compute_sum_ratio(np.abs(movement), inputs.true_range, period) for movement in movements)


@CATEGORY.register(
    key="choppiness",
    name="Choppiness Index",
    abbreviation="Choppiness",
    description="Above 61.8 the market is moving sideways; below 38.2 it is trending.",
    parameters=[define_period(14, minimum=2)],
    levels=[38.2, 61.8],
)
def compute_choppiness(inputs: Inputs, period: int) -> FloatArray:
    window_range = compute_highest(inputs.high, period) - compute_lowest(inputs.low, period)
    return 100 * np.log(divide_values(compute_sum(inputs.true_range, period), window_range)) / math.log(period)


@CATEGORY.register(
    key="linear_regression_slope",
    name="Linear Regression Slope",
    abbreviation="Slope",
    description="How much the best-fitting straight line rises or falls per candle.",
    parameters=[define_period(14, minimum=2)],
    default_source="close",
    levels=[0],
)
def compute_regression_slope(inputs: Inputs, period: int) -> FloatArray:
    return clear_rounding_error(apply_to_defined(talib.LINEARREG_SLOPE, inputs.source, period), inputs.source)


@CATEGORY.register(
    key="efficiency_ratio",
    name="Efficiency Ratio",
    description="How directly the price moved, from 0 for pure noise to 1 for a straight line.",
    parameters=[define_period(10)],
    levels=[0.3],
)
def compute_efficiency_ratio(inputs: Inputs, period: int) -> FloatArray:
    return divide_values(np.abs(compute_change(inputs.close, period)), compute_path_length(inputs.close, period))


@CATEGORY.register(
    key="vertical_horizontal_filter",
    name="Vertical Horizontal Filter",
    abbreviation="VHF",
    description="Rises when the market trends and falls when it moves sideways.",
    parameters=[define_period(28, minimum=2)],
    levels=[0.4],
)
def compute_vertical_horizontal_filter(inputs: Inputs, period: int) -> FloatArray:
    window_range = compute_highest(inputs.close, period) - compute_lowest(inputs.close, period)
    return divide_values(window_range, compute_path_length(inputs.close, period))


@CATEGORY.register(
    key="chandelier_exit",
    name="Chandelier Exit",
    description="A stop a few ATRs below the recent high, or above the recent low for a short.",
    parameters=[define_period(22), define_multiplier(3)],
    outputs=STOP_OUTPUTS,
    is_overlay=True,
    warm_up=get_wilder_warm_up,
)
def compute_chandelier_exit(inputs: Inputs, period: int, factor: float) -> tuple[FloatArray, ...]:
    distance = factor * compute_rma(inputs.true_range, period)
    return compute_highest(inputs.high, period) - distance, compute_lowest(inputs.low, period) + distance


@CATEGORY.register(
    key="chande_kroll_stop",
    name="Chande Kroll Stop",
    description="Stops for longs and shorts that allow for the usual swings.",
    parameters=[define_period(10, label="ATR period"), define_multiplier(1), define_period(9, "stop_period")],
    outputs=STOP_OUTPUTS,
    is_overlay=True,
    warm_up=get_wilder_warm_up,
)
def compute_chande_kroll_stop(inputs: Inputs, period: int, factor: float, stop_period: int) -> tuple[FloatArray, ...]:
    below_high, above_low = compute_chandelier_exit(inputs, period, factor)
    return compute_lowest(above_low, stop_period), compute_highest(below_high, stop_period)


def compute_path_length(values: FloatArray, period: int) -> FloatArray:
    return compute_sum(np.abs(compute_change(values)), period)
