import numpy as np

from engine.arrays import FloatArray
from engine.indicators.definition import SIGNAL_OUTPUTS, Category, Output, define_period
from engine.indicators.inputs import Inputs
from engine.indicators.recursions import compute_rsi, count_streaks, trace_fisher_transform
from engine.indicators.series import (
    apply_to_defined,
    clear_rounding_error,
    compute_change,
    compute_change_pct,
    divide_values,
    shift_values,
    subtract_values,
)
from engine.indicators.warm_up import MIN_RECURSIVE_WARM_UP, get_ema_warm_up, get_wilder_warm_up
from engine.indicators.windows import (
    chain_emas,
    compute_ema,
    compute_highest,
    compute_lowest,
    compute_mean_deviation,
    compute_percent_rank,
    compute_range_position,
    compute_sma,
    compute_stdev,
    compute_sum,
    compute_sum_ratio,
)

CATEGORY = Category("Oscillators")

STOCHASTIC_SMOOTHING = (
    define_period(3, "k_smoothing", "%K smoothing"),
    define_period(3, "d_smoothing", "%D smoothing"),
)
STOCHASTIC_OUTPUTS = (Output("k", "%K"), Output("d", "%D"))


@CATEGORY.register(
    key="rsi",
    name="Relative Strength Index",
    abbreviation="RSI",
    description="Recent gains against losses, from 0 to 100. Above 70 is overbought, below 30 oversold.",
    parameters=[define_period(14)],
    default_source="close",
    levels=[50, 30, 70],
    warm_up=get_wilder_warm_up,
)
def compute_relative_strength(inputs: Inputs, period: int) -> FloatArray:
    return compute_rsi(inputs.source, period)


@CATEGORY.register(
    key="stochastic",
    name="Stochastic",
    description="Where the close lies in the recent range. Above 80 is overbought, below 20 oversold.",
    parameters=[define_period(14), *STOCHASTIC_SMOOTHING],
    outputs=STOCHASTIC_OUTPUTS,
    levels=[20, 80],
)
def compute_stochastic(inputs: Inputs, period: int, k_smoothing: int, d_smoothing: int) -> tuple[FloatArray, ...]:
    k = compute_sma(compute_range_position(inputs.close, inputs.high, inputs.low, period), k_smoothing)
    return k, compute_sma(k, d_smoothing)


@CATEGORY.register(
    key="stochastic_rsi",
    name="Stochastic RSI",
    abbreviation="Stoch RSI",
    description="Where RSI lies in its own recent range. It swings faster than RSI.",
    parameters=[
        define_period(14, "rsi_period", "RSI period"),
        define_period(14, label="Stochastic period", minimum=2),
        *STOCHASTIC_SMOOTHING,
    ],
    outputs=STOCHASTIC_OUTPUTS,
    default_source="close",
    levels=[20, 80],
    warm_up=get_wilder_warm_up,
)
def compute_stochastic_rsi(
    inputs: Inputs, rsi_period: int, period: int, k_smoothing: int, d_smoothing: int
) -> tuple[FloatArray, ...]:
    rsi = compute_rsi(inputs.source, rsi_period)
    k = compute_sma(compute_range_position(rsi, rsi, rsi, period), k_smoothing)
    return k, compute_sma(k, d_smoothing)


@CATEGORY.register(
    key="cci",
    name="Commodity Channel Index",
    abbreviation="CCI",
    description="How far the price is from its average. Beyond 100 either way is a strong move.",
    parameters=[define_period(20, minimum=2)],
    default_source="typical_price",
    levels=[100, 0, -100],
)
def compute_commodity_channel_index(inputs: Inputs, period: int) -> FloatArray:
    distance = subtract_values(inputs.source, compute_sma(inputs.source, period))
    return divide_values(distance, 0.015 * compute_mean_deviation(inputs.source, period))


@CATEGORY.register(
    key="williams_r",
    name="Williams %R",
    description="How far the close is below the recent high. Above -20 is overbought, below -80 oversold.",
    parameters=[define_period(14)],
    levels=[-80, -20],
)
def compute_williams_r(inputs: Inputs, period: int) -> FloatArray:
    return compute_range_position(inputs.close, inputs.high, inputs.low, period) - 100


@CATEGORY.register(
    key="mfi",
    name="Money Flow Index",
    abbreviation="MFI",
    description="An RSI that also counts volume. Above 80 is overbought, below 20 oversold.",
    parameters=[define_period(14)],
    default_source="typical_price",
    levels=[20, 80],
)
def compute_money_flow_index(inputs: Inputs, period: int) -> FloatArray:
    signed_flows = np.sign(compute_change(inputs.source)) * np.abs(inputs.source) * inputs.volume
    return compute_positive_share(signed_flows, period)


@CATEGORY.register(
    key="cmo",
    name="Chande Momentum Oscillator",
    abbreviation="CMO",
    description="Recent gains minus losses as a share of all movement, from -100 to 100.",
    parameters=[define_period(9)],
    default_source="close",
    levels=[0, -50, 50],
)
def compute_chande_momentum(inputs: Inputs, period: int) -> FloatArray:
    changes = compute_change(inputs.source)
    movement = compute_sum(np.abs(changes), period)
    return 100 * divide_values(clear_rounding_error(compute_sum(changes, period), movement), movement)


@CATEGORY.register(
    key="ultimate_oscillator",
    name="Ultimate Oscillator",
    description="Buying pressure over three periods at once, from 0 to 100.",
    parameters=[define_period(7, "fast_period"), define_period(14, "middle_period"), define_period(28, "slow_period")],
    levels=[50, 30, 70],
)
def compute_ultimate_oscillator(inputs: Inputs, fast_period: int, middle_period: int, slow_period: int) -> FloatArray:
    buying_pressure = inputs.close - np.minimum(inputs.low, shift_values(inputs.close))
    fast, middle, slow = (
        compute_sum_ratio(buying_pressure, inputs.strict_true_range, period)
        for period in (fast_period, middle_period, slow_period)
    )
    return 100 * (4 * fast + 2 * middle + slow) / 7


@CATEGORY.register(
    key="connors_rsi",
    name="Connors RSI",
    description="A fast RSI for pullbacks. Above 90 is overbought, below 10 oversold.",
    parameters=[
        define_period(3, "rsi_period", "RSI period"),
        define_period(2, "streak_period"),
        define_period(100, "rank_period"),
    ],
    levels=[10, 90],
    warm_up=lambda rank_period, **rsi_periods: rank_period + get_wilder_warm_up(**rsi_periods),
)
def compute_connors_rsi(inputs: Inputs, rsi_period: int, streak_period: int, rank_period: int) -> FloatArray:
    streak_rsi = compute_rsi(count_streaks(compute_change(inputs.close)), streak_period)
    change_rank = compute_percent_rank(compute_change_pct(inputs.close), rank_period)
    return (compute_rsi(inputs.close, rsi_period) + streak_rsi + change_rank) / 3


@CATEGORY.register(
    key="stochastic_momentum",
    name="Stochastic Momentum Index",
    abbreviation="SMI",
    description="How far the close is from the middle of the recent range, from -100 to 100.",
    parameters=[define_period(10), define_period(3, "smoothing_period"), define_period(3, "signal_period")],
    outputs=SIGNAL_OUTPUTS,
    levels=[-40, 40],
    warm_up=get_ema_warm_up,
)
def compute_stochastic_momentum(
    inputs: Inputs, period: int, smoothing_period: int, signal_period: int
) -> tuple[FloatArray, ...]:
    highest, lowest = compute_highest(inputs.high, period), compute_lowest(inputs.low, period)
    distance = chain_emas(subtract_values(inputs.close, (highest + lowest) / 2), smoothing_period, smoothing_period)
    line = 200 * divide_values(distance, chain_emas(highest - lowest, smoothing_period, smoothing_period))
    return line, compute_ema(line, signal_period)


@CATEGORY.register(
    key="fisher_transform",
    name="Fisher Transform",
    abbreviation="Fisher",
    description="Stretches the extremes of the recent range so that turning points stand out.",
    parameters=[define_period(9, minimum=2)],
    outputs=SIGNAL_OUTPUTS,
    levels=[0, -1.5, 1.5],
    warm_up=lambda period: period + MIN_RECURSIVE_WARM_UP,
)
def compute_fisher_transform(inputs: Inputs, period: int) -> tuple[FloatArray, ...]:
    price = inputs.median_price
    line = apply_to_defined(trace_fisher_transform, compute_range_position(price, price, price, period))
    return line, shift_values(line)


@CATEGORY.register(
    key="relative_vigor",
    name="Relative Vigor Index",
    abbreviation="RVGI",
    description="Whether candles tend to close above or below their open.",
    parameters=[define_period(10)],
    outputs=SIGNAL_OUTPUTS,
    levels=[0],
    warm_up=lambda period: period + 6,
)
def compute_relative_vigor(inputs: Inputs, period: int) -> tuple[FloatArray, ...]:
    line = compute_sum_ratio(
        smooth_symmetrically(inputs.close - inputs.open), smooth_symmetrically(inputs.range), period
    )
    return line, smooth_symmetrically(line)


@CATEGORY.register(
    key="wave_trend",
    name="WaveTrend",
    description="A smoothed CCI. Above 60 is overbought, below -60 oversold.",
    parameters=[
        define_period(10, "channel_period", minimum=2),
        define_period(21, "average_period"),
        define_period(4, "signal_period"),
    ],
    outputs=SIGNAL_OUTPUTS,
    levels=[0, -60, 60],
    warm_up=get_wilder_warm_up,
)
def compute_wave_trend(
    inputs: Inputs, channel_period: int, average_period: int, signal_period: int
) -> tuple[FloatArray, ...]:
    distance = subtract_values(inputs.typical_price, compute_ema(inputs.typical_price, channel_period))
    line = compute_ema(divide_values(distance, 0.015 * compute_ema(np.abs(distance), channel_period)), average_period)
    return line, compute_sma(line, signal_period)


@CATEGORY.register(
    key="intraday_momentum",
    name="Intraday Momentum Index",
    abbreviation="IMI",
    description="An RSI of candle bodies. Above 70 is overbought, below 30 oversold.",
    parameters=[define_period(14)],
    levels=[30, 70],
)
def compute_intraday_momentum(inputs: Inputs, period: int) -> FloatArray:
    return compute_positive_share(inputs.close - inputs.open, period)


@CATEGORY.register(
    key="percent_rank",
    name="Percent Rank",
    description="The percentage of recent values that are at or below the current one.",
    parameters=[define_period(100)],
    default_source="close",
    levels=[90, 10],
)
def compute_source_rank(inputs: Inputs, period: int) -> FloatArray:
    return compute_percent_rank(inputs.source, period)


@CATEGORY.register(
    key="z_score",
    name="Z-Score",
    description="How many standard deviations the price is from its average.",
    parameters=[define_period(20, minimum=2)],
    default_source="close",
    levels=[0, -2, 2],
)
def compute_z_score(inputs: Inputs, period: int) -> FloatArray:
    distance = subtract_values(inputs.source, compute_sma(inputs.source, period))
    return divide_values(distance, compute_stdev(inputs.source, period))


def compute_positive_share(values: FloatArray, period: int) -> FloatArray:
    """Return each window's positive values as a percentage of its absolute values."""
    return 100 * compute_sum_ratio(np.maximum(values, 0), np.abs(values), period)


def smooth_symmetrically(values: FloatArray) -> FloatArray:
    return (values + 2 * shift_values(values, 1) + 2 * shift_values(values, 2) + shift_values(values, 3)) / 6
