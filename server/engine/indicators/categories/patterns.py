"""Candlestick patterns: 1 on the candle that completes one, and 0 on any other."""

from functools import partial
from typing import NamedTuple

import numpy as np
import talib
from talib import abstract

from engine.arrays import BoolArray, FloatArray
from engine.indicators.definition import HISTOGRAM_OUTPUTS, Category, define_period
from engine.indicators.inputs import Inputs
from engine.indicators.series import clear_rounding_error, shift_values
from engine.indicators.windows import compute_lowest

CATEGORY = Category("Candlestick patterns")
register_pattern = partial(CATEGORY.register, outputs=HISTOGRAM_OUTPUTS, is_pattern=True)

# Integer prices keep TA-Lib's running totals exact, so a tie does not depend on the first candle of the history.
PRICE_SCALE = 10_000

BULLISH, BEARISH, EITHER = (1,), (-1,), (1, -1)


class TalibPattern(NamedTuple):
    key: str
    function_name: str
    # The signs of the function's result that count as this pattern.
    signs: tuple[int, ...]
    description: str


TALIB_PATTERNS = (
    TalibPattern("doji", "CDLDOJI", EITHER, "The open and close are almost equal: neither side won."),
    TalibPattern("dragonfly_doji", "CDLDRAGONFLYDOJI", EITHER, "A doji at the top of a long lower wick."),
    TalibPattern("gravestone_doji", "CDLGRAVESTONEDOJI", EITHER, "A doji at the bottom of a long upper wick."),
    TalibPattern("spinning_top", "CDLSPINNINGTOP", EITHER, "A small body with longer wicks on both sides."),
    TalibPattern("hammer", "CDLHAMMER", BULLISH, "A small body with a long lower wick, near the previous low."),
    TalibPattern("inverted_hammer", "CDLINVERTEDHAMMER", BULLISH, "A long upper wick on a small body that gaps down."),
    TalibPattern("hanging_man", "CDLHANGINGMAN", BEARISH, "A hammer's shape near the previous high."),
    TalibPattern("shooting_star", "CDLSHOOTINGSTAR", BEARISH, "A long upper wick on a small body that gaps up."),
    TalibPattern("bullish_marubozu", "CDLMARUBOZU", BULLISH, "A long green candle with almost no wicks."),
    TalibPattern("bearish_marubozu", "CDLMARUBOZU", BEARISH, "A long red candle with almost no wicks."),
    TalibPattern("bullish_engulfing", "CDLENGULFING", BULLISH, "A green body that covers the red body before it."),
    TalibPattern("bearish_engulfing", "CDLENGULFING", BEARISH, "A red body that covers the green body before it."),
    TalibPattern("bullish_harami", "CDLHARAMI", BULLISH, "A small body inside the long red body before it."),
    TalibPattern("bearish_harami", "CDLHARAMI", BEARISH, "A small body inside the long green body before it."),
    TalibPattern("piercing_line", "CDLPIERCING", BULLISH, "Opens below a long red candle and closes above its middle."),
    TalibPattern(
        "dark_cloud_cover", "CDLDARKCLOUDCOVER", BEARISH, "Gaps above a green candle, then undoes half of it."
    ),
    TalibPattern("morning_star", "CDLMORNINGSTAR", BULLISH, "A long red candle, a small one, then a strong green one."),
    TalibPattern("evening_star", "CDLEVENINGSTAR", BEARISH, "A long green candle, a small one, then a strong red one."),
    TalibPattern("three_white_soldiers", "CDL3WHITESOLDIERS", BULLISH, "Three strong green candles, each one higher."),
    TalibPattern("three_black_crows", "CDL3BLACKCROWS", BEARISH, "Three strong red candles, each one lower."),
)


def encode_matches(is_match: BoolArray, undefined_count: int = 0) -> FloatArray:
    """Return `is_match` as 1 and 0, undefined on the first `undefined_count` candles."""
    values = is_match.astype(np.float64)
    values[:undefined_count] = np.nan
    return values


@register_pattern(key="green_candle", name="Green Candle", description="The candle closes above its open.")
def find_green_candles(inputs: Inputs) -> FloatArray:
    return encode_matches(inputs.close > inputs.open)


@register_pattern(key="red_candle", name="Red Candle", description="The candle closes below its open.")
def find_red_candles(inputs: Inputs) -> FloatArray:
    return encode_matches(inputs.close < inputs.open)


@register_pattern(
    key="inside_bar", name="Inside Bar", description="A lower high and a higher low than the candle before."
)
def find_inside_bars(inputs: Inputs) -> FloatArray:
    return encode_matches((inputs.high < shift_values(inputs.high)) & (inputs.low > shift_values(inputs.low)), 1)


@register_pattern(
    key="outside_bar", name="Outside Bar", description="A higher high and a lower low than the candle before."
)
def find_outside_bars(inputs: Inputs) -> FloatArray:
    return encode_matches((inputs.high > shift_values(inputs.high)) & (inputs.low < shift_values(inputs.low)), 1)


@register_pattern(
    key="narrow_range",
    name="Narrow Range",
    description="The smallest range of the last few candles: NR7 with 7, NR4 with 4.",
    parameters=[define_period(7, minimum=2)],
)
def find_narrow_ranges(inputs: Inputs, period: int) -> FloatArray:
    excess = inputs.range - shift_values(compute_lowest(inputs.range, period - 1))
    return encode_matches(clear_rounding_error(excess, inputs.close) < 0, period - 1)


def register_talib_pattern(pattern: TalibPattern) -> None:
    recognize = getattr(talib, pattern.function_name)
    lookback = abstract.Function(pattern.function_name).lookback  # type: ignore[attr-defined]  # Not in the stubs.
    name = pattern.key.replace("_", " ").title()

    @register_pattern(key=pattern.key, name=name, description=pattern.description, warm_up=lambda: lookback)
    def find_pattern(inputs: Inputs) -> FloatArray:
        prices = (np.rint(values * PRICE_SCALE) for values in (inputs.open, inputs.high, inputs.low, inputs.close))
        return encode_matches(np.isin(np.sign(recognize(*prices)), pattern.signs), lookback)


for talib_pattern in TALIB_PATTERNS:
    register_talib_pattern(talib_pattern)
