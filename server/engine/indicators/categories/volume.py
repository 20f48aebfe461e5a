import numpy as np
import talib

from engine.arrays import FloatArray
from engine.indicators.definition import HISTOGRAM_OUTPUTS, SIGNAL_OUTPUTS, Category, define_period
from engine.indicators.inputs import Inputs
from engine.indicators.series import (
    apply_to_defined,
    compute_change,
    compute_change_pct,
    compute_difference_pct,
    divide_values,
    shift_values,
    subtract_values,
)
from engine.indicators.warm_up import get_ema_warm_up
from engine.indicators.windows import compute_ema, compute_ema_difference, compute_sma, compute_sum_ratio

CATEGORY = Category("Volume")


@CATEGORY.register(
    key="relative_volume",
    name="Relative Volume",
    description="Volume as a multiple of its average over the candles before.",
    parameters=[define_period(10)],
    outputs=HISTOGRAM_OUTPUTS,
    levels=[2, 1],
)
def compute_relative_volume(inputs: Inputs, period: int) -> FloatArray:
    return divide_values(inputs.volume, shift_values(compute_sma(inputs.volume, period)))


@CATEGORY.register(
    key="obv",
    name="On Balance Volume",
    abbreviation="OBV",
    description="A running total that adds volume on a rise and subtracts it on a fall.",
    is_cumulative=True,
)
def compute_on_balance_volume(inputs: Inputs) -> FloatArray:
    return apply_to_defined(np.cumsum, compute_net_volume(inputs))


@CATEGORY.register(
    key="accumulation_distribution",
    name="Accumulation/Distribution",
    abbreviation="A/D",
    description="A running total of volume, weighted by where each candle closed.",
    is_cumulative=True,
)
def compute_accumulation_distribution(inputs: Inputs) -> FloatArray:
    return np.cumsum(compute_money_flow_volume(inputs))


@CATEGORY.register(
    key="price_volume_trend",
    name="Price Volume Trend",
    abbreviation="PVT",
    description="A running total of volume, weighted by each candle's percentage change.",
    is_cumulative=True,
)
def compute_price_volume_trend(inputs: Inputs) -> FloatArray:
    return apply_to_defined(np.cumsum, inputs.volume * compute_change_pct(inputs.close) / 100)


@CATEGORY.register(
    key="nvi",
    name="Negative Volume Index",
    abbreviation="NVI",
    description="Follows the price only on candles whose volume fell.",
    is_cumulative=True,
)
def compute_negative_volume_index(inputs: Inputs) -> FloatArray:
    return talib.NVI(inputs.close, inputs.volume)


@CATEGORY.register(
    key="pvi",
    name="Positive Volume Index",
    abbreviation="PVI",
    description="Follows the price only on candles whose volume rose.",
    is_cumulative=True,
)
def compute_positive_volume_index(inputs: Inputs) -> FloatArray:
    return talib.PVI(inputs.close, inputs.volume)


@CATEGORY.register(
    key="cmf",
    name="Chaikin Money Flow",
    abbreviation="CMF",
    description="Buying against selling pressure, from -1 to 1.",
    parameters=[define_period(20)],
    levels=[0],
)
def compute_chaikin_money_flow(inputs: Inputs, period: int) -> FloatArray:
    return compute_sum_ratio(compute_money_flow_volume(inputs), inputs.volume, period)


@CATEGORY.register(
    key="chaikin_oscillator",
    name="Chaikin Oscillator",
    description="The momentum of Accumulation/Distribution. Above 0 favours buyers.",
    parameters=[define_period(3, "fast_period"), define_period(10, "slow_period")],
    levels=[0],
    warm_up=get_ema_warm_up,
)
def compute_chaikin_oscillator(inputs: Inputs, fast_period: int, slow_period: int) -> FloatArray:
    return compute_ema_difference(compute_accumulation_distribution(inputs), fast_period, slow_period)


@CATEGORY.register(
    key="force_index",
    name="Elder Force Index",
    abbreviation="Force Index",
    description="Price change times volume: the power behind a move.",
    parameters=[define_period(13)],
    levels=[0],
    warm_up=get_ema_warm_up,
)
def compute_force_index(inputs: Inputs, period: int) -> FloatArray:
    return compute_ema(compute_change(inputs.close) * inputs.volume, period)


@CATEGORY.register(
    key="ease_of_movement",
    name="Ease of Movement",
    description="Above 0, the price is rising without needing much volume.",
    parameters=[define_period(14)],
    levels=[0],
)
def compute_ease_of_movement(inputs: Inputs, period: int) -> FloatArray:
    return compute_sma(
        10_000 * divide_values(compute_change(inputs.median_price) * inputs.range, inputs.volume), period
    )


@CATEGORY.register(
    key="klinger",
    name="Klinger Oscillator",
    abbreviation="Klinger",
    description="Short-term against long-term flow of volume.",
    parameters=[define_period(34, "fast_period"), define_period(55, "slow_period"), define_period(13, "signal_period")],
    outputs=SIGNAL_OUTPUTS,
    levels=[0],
    warm_up=get_ema_warm_up,
)
def compute_klinger_oscillator(
    inputs: Inputs, fast_period: int, slow_period: int, signal_period: int
) -> tuple[FloatArray, ...]:
    signed_volume = np.where(compute_change(inputs.typical_price) >= 0, inputs.volume, -inputs.volume)
    line = compute_ema_difference(signed_volume, fast_period, slow_period)
    return line, compute_ema(line, signal_period)


@CATEGORY.register(
    key="volume_oscillator",
    name="Volume Oscillator",
    description="The percentage by which recent volume is above or below its longer average.",
    parameters=[define_period(5, "fast_period"), define_period(10, "slow_period")],
    levels=[0],
    warm_up=get_ema_warm_up,
)
def compute_volume_oscillator(inputs: Inputs, fast_period: int, slow_period: int) -> FloatArray:
    return compute_difference_pct(compute_ema(inputs.volume, fast_period), compute_ema(inputs.volume, slow_period))


@CATEGORY.register(
    key="net_volume",
    name="Net Volume",
    description="Volume counted as positive on a rise and negative on a fall.",
    outputs=HISTOGRAM_OUTPUTS,
    levels=[0],
)
def compute_net_volume(inputs: Inputs) -> FloatArray:
    return np.sign(compute_change(inputs.close)) * inputs.volume


@CATEGORY.register(
    key="turnover",
    name="Turnover",
    description="Volume times the typical price. Use it to leave out thinly traded stocks.",
    outputs=HISTOGRAM_OUTPUTS,
)
def compute_turnover(inputs: Inputs) -> FloatArray:
    return inputs.typical_price * inputs.volume


def compute_money_flow_volume(inputs: Inputs) -> FloatArray:
    close_location = subtract_values(2 * inputs.close, inputs.high + inputs.low)
    return divide_values(close_location, inputs.range, fallback=0.0) * inputs.volume
