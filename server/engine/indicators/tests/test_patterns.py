import pytest

from engine.conditions.tests.builders import build_candles, build_evaluator, compute_values
from engine.indicators import INDICATORS

# Candles with a body of 2 and a range of 4, which set the average size.
HISTORY = [(99, 102, 98, 101)] * 15
LONG_GREEN, LONG_RED = (100, 110, 100, 110), (110, 110, 100, 100)
ORDINARY_GREEN, ORDINARY_RED = (99, 102, 98, 101), (102, 103, 99, 100)

EXAMPLES = {
    "green_candle": [LONG_GREEN],
    "red_candle": [LONG_RED],
    "inside_bar": [(100, 101, 99, 100)],
    "outside_bar": [(100, 103, 97, 100)],
    "narrow_range": [(100, 103, 100, 103)],
    "doji": [(100, 102, 98, 100)],
    "dragonfly_doji": [(100, 100, 95, 100)],
    "gravestone_doji": [(100, 105, 100, 100)],
    "spinning_top": [(100, 103, 98, 101)],
    "hammer": [(97, 98, 93, 98)],
    "inverted_hammer": [(96, 101, 96, 97)],
    "hanging_man": [(103, 103, 98, 102)],
    "shooting_star": [(104, 108, 103, 103)],
    "bullish_marubozu": [LONG_GREEN],
    "bearish_marubozu": [LONG_RED],
    "bullish_engulfing": [(106, 107, 103, 104), LONG_GREEN],
    "bearish_engulfing": [(104, 107, 103, 106), LONG_RED],
    "bullish_harami": [LONG_RED, (104, 106, 103, 105)],
    "bearish_harami": [LONG_GREEN, (105, 106, 103, 104)],
    "piercing_line": [LONG_RED, (98, 108, 98, 108)],
    "dark_cloud_cover": [LONG_GREEN, (112, 112, 102, 102)],
    "morning_star": [LONG_RED, (98, 99, 96, 97), LONG_GREEN],
    "evening_star": [LONG_GREEN, (112, 114, 111, 113), LONG_RED],
    "three_white_soldiers": [LONG_GREEN, (108, 118, 108, 118), (116, 126, 116, 126)],
    "three_black_crows": [(101, 101, 91, 91), (93, 93, 83, 83), (85, 85, 75, 75)],
}
PATTERN_KEYS = [key for key, indicator in INDICATORS.items() if indicator.is_pattern]


def compute_last_value(key, rows):
    return compute_values(build_evaluator(build_candles(rows)), key)[-1]


@pytest.mark.parametrize("key", PATTERN_KEYS)
def test_pattern_is_formed_by_its_textbook_example(key):
    assert compute_last_value(key, HISTORY + EXAMPLES[key]) == 1


@pytest.mark.parametrize("key", PATTERN_KEYS)
def test_pattern_is_not_formed_by_an_ordinary_candle(key):
    assert compute_last_value(key, [*HISTORY, ORDINARY_RED if key == "green_candle" else ORDINARY_GREEN]) == 0


@pytest.mark.parametrize("name", ["marubozu", "engulfing", "harami"])
def test_bearish_example_does_not_form_the_bullish_pattern(name):
    assert compute_last_value(f"bullish_{name}", HISTORY + EXAMPLES[f"bearish_{name}"]) == 0


def test_pattern_is_undefined_without_enough_history():
    assert compute_last_value("hammer", EXAMPLES["hammer"]) is None
