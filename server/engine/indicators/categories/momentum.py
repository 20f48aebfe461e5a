import numpy as np
import talib

from engine.arrays import FloatArray
from engine.indicators.definition import HISTOGRAM_OUTPUTS, SIGNAL_OUTPUTS, Category, Output, Plot, define_period
from engine.indicators.inputs import Inputs
from engine.indicators.series import (
    clear_rounding_error,
    compute_change,
    compute_change_pct,
    compute_difference_pct,
    divide_values,
    shift_values,
    subtract_values,
)
from engine.indicators.warm_up import get_ema_warm_up, get_wilder_warm_up
from engine.indicators.windows import chain_emas, compute_ema, compute_ema_difference, compute_sma

CATEGORY = Category("Momentum")

MACD_PARAMETERS = (
    define_period(12, "fast_period"),
    define_period(26, "slow_period"),
    define_period(9, "signal_period"),
)
AWESOME_PARAMETERS = (define_period(5, "fast_period"), define_period(34, "slow_period"))
# The rate-of-change period and the smoothing period of each term.
KST_PERIODS = ((10, 10), (15, 10), (20, 10), (30, 15))


@CATEGORY.register(
    key="macd",
    name="Moving Average Convergence Divergence",
    abbreviation="MACD",
    description="The gap between a fast and a slow EMA. Crossing its signal line marks a change of momentum.",
    parameters=MACD_PARAMETERS,
    outputs=[Output("macd", "MACD"), Output("signal", "Signal"), Output("histogram", "Histogram", Plot.HISTOGRAM)],
    default_source="close",
    levels=[0],
    warm_up=get_ema_warm_up,
)
def compute_macd(inputs: Inputs, fast_period: int, slow_period: int, signal_period: int) -> tuple[FloatArray, ...]:
    return add_signal_and_histogram(compute_ema_difference(inputs.source, fast_period, slow_period), signal_period)


@CATEGORY.register(
    key="ppo",
    name="Percentage Price Oscillator",
    abbreviation="PPO",
    description="MACD as a percentage, so one level suits cheap and costly stocks alike.",
    parameters=MACD_PARAMETERS,
    outputs=[*SIGNAL_OUTPUTS, Output("histogram", "Histogram", Plot.HISTOGRAM)],
    default_source="close",
    levels=[0],
    warm_up=get_ema_warm_up,
)
def compute_price_oscillator(
    inputs: Inputs, fast_period: int, slow_period: int, signal_period: int
) -> tuple[FloatArray, ...]:
    line = compute_difference_pct(compute_ema(inputs.source, fast_period), compute_ema(inputs.source, slow_period))
    return add_signal_and_histogram(line, signal_period)


@CATEGORY.register(
    key="momentum",
    name="Momentum",
    description="How much the price has changed over the last few candles.",
    parameters=[define_period(10)],
    default_source="close",
    levels=[0],
)
def compute_momentum(inputs: Inputs, period: int) -> FloatArray:
    return compute_change(inputs.source, period)


@CATEGORY.register(
    key="roc",
    name="Rate of Change",
    abbreviation="ROC",
    description="The percentage change over the last few candles.",
    parameters=[define_period(9)],
    default_source="close",
    levels=[0],
)
def compute_rate_of_change(inputs: Inputs, period: int) -> FloatArray:
    return compute_change_pct(inputs.source, period)


@CATEGORY.register(
    key="awesome_oscillator",
    name="Awesome Oscillator",
    description="Short-term momentum against long-term momentum. Above 0 favours buyers.",
    parameters=AWESOME_PARAMETERS,
    outputs=HISTOGRAM_OUTPUTS,
    levels=[0],
)
def compute_awesome_oscillator(inputs: Inputs, fast_period: int, slow_period: int) -> FloatArray:
    return subtract_values(compute_sma(inputs.median_price, fast_period), compute_sma(inputs.median_price, slow_period))


@CATEGORY.register(
    key="accelerator_oscillator",
    name="Accelerator Oscillator",
    description="Whether the Awesome Oscillator is speeding up or slowing down.",
    parameters=[*AWESOME_PARAMETERS, define_period(5, "signal_period")],
    outputs=HISTOGRAM_OUTPUTS,
    levels=[0],
)
def compute_accelerator_oscillator(
    inputs: Inputs, fast_period: int, slow_period: int, signal_period: int
) -> FloatArray:
    awesome = compute_awesome_oscillator(inputs, fast_period, slow_period)
    return clear_rounding_error(awesome - compute_sma(awesome, signal_period), inputs.close)


@CATEGORY.register(
    key="tsi",
    name="True Strength Index",
    abbreviation="TSI",
    description="Twice-smoothed momentum, from -100 to 100.",
    parameters=[
        define_period(25, "long_period"),
        define_period(13, "short_period"),
        define_period(13, "signal_period"),
    ],
    outputs=SIGNAL_OUTPUTS,
    default_source="close",
    levels=[0],
    warm_up=get_ema_warm_up,
)
def compute_true_strength(
    inputs: Inputs, long_period: int, short_period: int, signal_period: int
) -> tuple[FloatArray, ...]:
    changes = compute_change(inputs.source)
    movement = chain_emas(np.abs(changes), long_period, short_period)
    line = 100 * divide_values(chain_emas(changes, long_period, short_period), movement)
    return line, compute_ema(line, signal_period)


@CATEGORY.register(
    key="trix",
    name="TRIX",
    description="The slope of a triple-smoothed average, which ignores small swings.",
    parameters=[define_period(18)],
    levels=[0],
    warm_up=get_wilder_warm_up,
)
def compute_trix(inputs: Inputs, period: int) -> FloatArray:
    return 10_000 * compute_change(chain_emas(np.log(inputs.close), period, period, period))


@CATEGORY.register(
    key="kst",
    name="Know Sure Thing",
    abbreviation="KST",
    description="Four rates of change blended into one line.",
    parameters=[define_period(9, "signal_period")],
    outputs=SIGNAL_OUTPUTS,
    levels=[0],
    warm_up=lambda signal_period: signal_period + sum(KST_PERIODS[-1]),
)
def compute_know_sure_thing(inputs: Inputs, signal_period: int) -> tuple[FloatArray, ...]:
    line = np.zeros(len(inputs.close))
    for weight, (change_period, smoothing_period) in enumerate(KST_PERIODS, start=1):
        line += weight * compute_sma(compute_change_pct(inputs.close, change_period), smoothing_period)
    return line, compute_sma(line, signal_period)


@CATEGORY.register(
    key="coppock",
    name="Coppock Curve",
    abbreviation="Coppock",
    description="Long-term momentum. Turning up from below 0 is its classic buy signal.",
    parameters=[
        define_period(10, "smoothing_period"),
        define_period(14, "long_period"),
        define_period(11, "short_period"),
    ],
    levels=[0],
)
def compute_coppock_curve(inputs: Inputs, smoothing_period: int, long_period: int, short_period: int) -> FloatArray:
    return talib.COPPOCK(inputs.close, smoothing_period, short_period, long_period)


@CATEGORY.register(
    key="dpo",
    name="Detrended Price Oscillator",
    abbreviation="DPO",
    description="The price with its trend taken out, to show short cycles.",
    parameters=[define_period(21)],
    levels=[0],
    warm_up=lambda period: 2 * period,
)
def compute_detrended_price(inputs: Inputs, period: int) -> FloatArray:
    return subtract_values(inputs.close, shift_values(compute_sma(inputs.close, period), period // 2 + 1))


@CATEGORY.register(
    key="bull_bear_power",
    name="Bull Bear Power",
    description="How far buyers push the high above an EMA, and sellers the low below it (Elder Ray).",
    parameters=[define_period(13)],
    outputs=[Output("value", "Total", Plot.HISTOGRAM), Output("bull", "Bull"), Output("bear", "Bear")],
    levels=[0],
    warm_up=get_ema_warm_up,
)
def compute_bull_bear_power(inputs: Inputs, period: int) -> tuple[FloatArray, ...]:
    average = compute_ema(inputs.close, period)
    bull, bear = subtract_values(inputs.high, average), subtract_values(inputs.low, average)
    return bull + bear, bull, bear


@CATEGORY.register(
    key="balance_of_power",
    name="Balance of Power",
    description="Who won the candle, from -1 for sellers to 1 for buyers.",
    levels=[0],
)
def compute_balance_of_power(inputs: Inputs) -> FloatArray:
    return divide_values(inputs.close - inputs.open, inputs.range)


@CATEGORY.register(
    key="qstick",
    name="Qstick",
    description="The average candle body. Above 0, green candles outweigh red ones.",
    parameters=[define_period(10)],
    levels=[0],
)
def compute_qstick(inputs: Inputs, period: int) -> FloatArray:
    return clear_rounding_error(compute_sma(inputs.close - inputs.open, period), inputs.close)


@CATEGORY.register(
    key="psychological_line",
    name="Psychological Line",
    description="The percentage of recent candles that closed higher than the one before.",
    parameters=[define_period(12)],
    levels=[50, 25, 75],
)
def compute_psychological_line(inputs: Inputs, period: int) -> FloatArray:
    return 100 * compute_sma(np.maximum(np.sign(compute_change(inputs.close)), 0), period)


def add_signal_and_histogram(line: FloatArray, signal_period: int) -> tuple[FloatArray, ...]:
    signal = compute_ema(line, signal_period)
    return line, signal, subtract_values(line, signal)
