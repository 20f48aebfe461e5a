from collections.abc import Sequence
from functools import partial

import numpy as np

from engine.arrays import FloatArray
from engine.indicators.definition import Category, Output, Plot
from engine.indicators.inputs import Inputs, Prices
from engine.indicators.series import build_bands, divide_values, subtract_values

CATEGORY = Category("Pivots")
register_pivots = partial(CATEGORY.register, is_overlay=True, daily_warm_up=1)


def define_level_outputs(level_count: int) -> list[Output]:
    """Declare the outputs pivot, R1, S1, R2, S2 and so on."""
    labels = [f"{prefix}{number}" for number in range(1, level_count + 1) for prefix in "RS"]
    return [Output(label.lower(), label) for label in ("Pivot", *labels)]


def compute_pivot(day: Prices) -> FloatArray:
    return (day.high + day.low + day.close) / 3


def spread_levels(center: FloatArray, day: Prices, range_ratios: Sequence[float]) -> list[FloatArray]:
    """Return a resistance and a support at each multiple of the day's range from `center`."""
    return [center + sign * ratio * (day.high - day.low) for ratio in range_ratios for sign in (1, -1)]


def reflect_extremes(pivot: FloatArray, day: Prices) -> tuple[FloatArray, FloatArray]:
    """Return R1 and S1: the day's low and high mirrored about `pivot`."""
    return 2 * pivot - day.low, 2 * pivot - day.high


def build_standard_levels(pivot: FloatArray, day: Prices) -> tuple[FloatArray, ...]:
    r1, s1 = reflect_extremes(pivot, day)
    day_range = day.high - day.low
    return pivot, r1, s1, pivot + day_range, pivot - day_range, r1 + day_range, s1 - day_range


@register_pivots(
    key="cpr",
    name="Central Pivot Range",
    abbreviation="CPR",
    description="Three levels from the previous day. A narrow range often comes before a trending day.",
    outputs=[
        Output("top", "Top"),
        Output("pivot", "Pivot"),
        Output("bottom", "Bottom"),
        Output("width_pct", "Width %", Plot.NONE),
    ],
)
def compute_central_pivot_range(inputs: Inputs) -> tuple[FloatArray, ...]:
    day = inputs.previous_day
    pivot = compute_pivot(day)
    distance = np.abs(subtract_values(pivot, (day.high + day.low) / 2))
    return *build_bands(pivot, distance), 100 * divide_values(2 * distance, pivot)


@register_pivots(
    key="pivot_standard",
    name="Standard Pivot Points",
    abbreviation="Standard",
    description="The traditional support and resistance levels from the previous day.",
    outputs=define_level_outputs(3),
)
def compute_standard_pivots(inputs: Inputs) -> tuple[FloatArray, ...]:
    return build_standard_levels(compute_pivot(inputs.previous_day), inputs.previous_day)


@register_pivots(
    key="pivot_camarilla",
    name="Camarilla Pivot Points",
    abbreviation="Camarilla",
    description="Levels around the previous close. R3 and S3 mark reversals, R4 and S4 breakouts.",
    outputs=define_level_outputs(4),
)
def compute_camarilla_pivots(inputs: Inputs) -> tuple[FloatArray, ...]:
    day = inputs.previous_day
    return compute_pivot(day), *spread_levels(day.close, day, [1.1 / 12, 1.1 / 6, 1.1 / 4, 1.1 / 2])


@register_pivots(
    key="pivot_fibonacci",
    name="Fibonacci Pivot Points",
    abbreviation="Fibonacci",
    description="Levels at 38.2%, 61.8% and 100% of the previous day's range from the pivot.",
    outputs=define_level_outputs(3),
)
def compute_fibonacci_pivots(inputs: Inputs) -> tuple[FloatArray, ...]:
    pivot = compute_pivot(inputs.previous_day)
    return pivot, *spread_levels(pivot, inputs.previous_day, [0.382, 0.618, 1])


@register_pivots(
    key="pivot_woodie",
    name="Woodie Pivot Points",
    abbreviation="Woodie",
    description="Pivot levels that lean towards today's open.",
    outputs=define_level_outputs(3),
    needs_session=True,
)
def compute_woodie_pivots(inputs: Inputs) -> tuple[FloatArray, ...]:
    day = inputs.previous_day
    return build_standard_levels((day.high + day.low + 2 * inputs.session_open) / 4, day)


@register_pivots(
    key="pivot_demark",
    name="DeMark Pivot Points",
    abbreviation="DeMark",
    description="One support and one resistance that lean the way the previous day closed.",
    outputs=define_level_outputs(1),
)
def compute_demark_pivots(inputs: Inputs) -> tuple[FloatArray, ...]:
    day = inputs.previous_day
    repeated_price = np.select([day.close > day.open, day.close < day.open], [day.high, day.low], day.close)
    pivot = (day.high + day.low + day.close + repeated_price) / 4
    return pivot, *reflect_extremes(pivot, day)
