from engine.arrays import FloatArray
from engine.indicators.definition import Category, Output, Plot, define_period
from engine.indicators.inputs import Inputs
from engine.indicators.warm_up import get_ema_warm_up
from engine.indicators.windows import compute_ema

CATEGORY = Category("Momentum")


@CATEGORY.register(
    key="macd",
    name="Moving Average Convergence Divergence",
    abbreviation="MACD",
    description="The gap between a fast and a slow EMA. Crossing its signal line marks a change of momentum.",
    parameters=[define_period(12, "fast_period"), define_period(26, "slow_period"), define_period(9, "signal_period")],
    outputs=[Output("macd", "Line"), Output("signal", "Signal"), Output("histogram", "Histogram", Plot.HISTOGRAM)],
    default_source="close",
    levels=[0],
    warm_up=get_ema_warm_up,
)
def compute_macd(inputs: Inputs, fast_period: int, slow_period: int, signal_period: int) -> tuple[FloatArray, ...]:
    line = compute_ema(inputs.source, fast_period) - compute_ema(inputs.source, slow_period)
    signal = compute_ema(line, signal_period)
    return line, signal, line - signal
