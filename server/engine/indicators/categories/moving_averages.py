from functools import partial

from engine.arrays import FloatArray
from engine.indicators.definition import Category, define_period
from engine.indicators.inputs import Inputs
from engine.indicators.warm_up import get_ema_warm_up
from engine.indicators.windows import compute_ema, compute_sma

CATEGORY = Category("Moving averages")
register_average = partial(CATEGORY.register, default_source="close", is_overlay=True, is_average=True)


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
