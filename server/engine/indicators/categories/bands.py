import numpy as np

from engine.arrays import FloatArray
from engine.indicators.definition import BAND_OUTPUTS, Category, Parameter, define_multiplier, define_period
from engine.indicators.inputs import Inputs
from engine.indicators.series import build_bands, divide_values, subtract_values
from engine.indicators.warm_up import get_ema_warm_up, get_wilder_warm_up
from engine.indicators.windows import (
    compute_ema,
    compute_highest,
    compute_lowest,
    compute_rma,
    compute_sma,
    compute_stdev,
)

CATEGORY = Category("Bands and channels")

BOLLINGER_PARAMETERS = (define_period(20, minimum=2), define_multiplier(2, "stdev_multiplier", "Standard deviations"))


@CATEGORY.register(
    key="bollinger",
    name="Bollinger Bands",
    abbreviation="Bollinger",
    description="Bands around an average that widen when prices swing more.",
    parameters=BOLLINGER_PARAMETERS,
    outputs=BAND_OUTPUTS,
    default_source="close",
    is_overlay=True,
)
def compute_bollinger(inputs: Inputs, period: int, stdev_multiplier: float) -> tuple[FloatArray, ...]:
    return build_bands(compute_sma(inputs.source, period), stdev_multiplier * compute_stdev(inputs.source, period))


@CATEGORY.register(
    key="bollinger_percent_b",
    name="Bollinger %B",
    description="Where the price is between the bands: 0 at the lower and 1 at the upper.",
    parameters=BOLLINGER_PARAMETERS,
    default_source="close",
    levels=[1, 0],
)
def compute_bollinger_percent_b(inputs: Inputs, period: int, stdev_multiplier: float) -> FloatArray:
    upper, _middle, lower = compute_bollinger(inputs, period, stdev_multiplier)
    return divide_values(subtract_values(inputs.source, lower), subtract_values(upper, lower))


@CATEGORY.register(
    key="bollinger_width",
    name="Bollinger Bandwidth",
    description="The gap between the bands as a percentage of the middle. A low value is a squeeze.",
    parameters=BOLLINGER_PARAMETERS,
    default_source="close",
)
def compute_bollinger_width(inputs: Inputs, period: int, stdev_multiplier: float) -> FloatArray:
    upper, middle, lower = compute_bollinger(inputs, period, stdev_multiplier)
    return 100 * divide_values(upper - lower, middle)


@CATEGORY.register(
    key="keltner",
    name="Keltner Channels",
    abbreviation="Keltner",
    description="Bands a few average ranges either side of an EMA.",
    parameters=[define_period(20), define_multiplier(2)],
    outputs=BAND_OUTPUTS,
    is_overlay=True,
    warm_up=get_ema_warm_up,
)
def compute_keltner(inputs: Inputs, period: int, factor: float) -> tuple[FloatArray, ...]:
    return build_bands(compute_ema(inputs.close, period), factor * compute_ema(inputs.strict_true_range, period))


@CATEGORY.register(
    key="donchian",
    name="Donchian Channels",
    abbreviation="Donchian",
    description="The recent highest high and lowest low. Set it 1 candle ago to catch a breakout.",
    parameters=[define_period(20)],
    outputs=BAND_OUTPUTS,
    is_overlay=True,
)
def compute_donchian(inputs: Inputs, period: int) -> tuple[FloatArray, ...]:
    upper, lower = compute_highest(inputs.high, period), compute_lowest(inputs.low, period)
    return upper, (upper + lower) / 2, lower


@CATEGORY.register(
    key="envelope",
    name="Moving Average Envelope",
    abbreviation="Envelope",
    description="Bands a fixed percentage either side of an SMA.",
    parameters=[define_period(20), Parameter("distance_pct", "Distance %", 10, 0.01, 50)],
    outputs=BAND_OUTPUTS,
    default_source="close",
    is_overlay=True,
)
def compute_envelope(inputs: Inputs, period: int, distance_pct: float) -> tuple[FloatArray, ...]:
    middle = compute_sma(inputs.source, period)
    return build_bands(middle, np.abs(middle) * distance_pct / 100)


@CATEGORY.register(
    key="starc",
    name="Stoller Average Range Channels",
    abbreviation="STARC",
    description="ATR bands either side of a short SMA.",
    parameters=[define_period(6), define_period(15, "atr_period", "ATR period"), define_multiplier(2)],
    outputs=BAND_OUTPUTS,
    is_overlay=True,
    warm_up=get_wilder_warm_up,
)
def compute_starc(inputs: Inputs, period: int, atr_period: int, factor: float) -> tuple[FloatArray, ...]:
    return build_bands(compute_sma(inputs.close, period), factor * compute_rma(inputs.true_range, atr_period))
