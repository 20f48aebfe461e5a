from engine.arrays import FloatArray
from engine.indicators.definition import Category, define_period
from engine.indicators.inputs import Inputs
from engine.indicators.recursions import compute_rsi
from engine.indicators.warm_up import get_wilder_warm_up

CATEGORY = Category("Oscillators")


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
