from datetime import date

import numpy as np
import pytest

from apps.market.sync.splits import Split, detect_split
from engine.candles import Candles
from engine.ist import SECONDS_PER_DAY, to_timestamp

FIRST_TIMESTAMP = to_timestamp(date(2027, 1, 4))


def build_flat_candles(prices):
    return Candles.from_rows(
        (FIRST_TIMESTAMP + index * SECONDS_PER_DAY, *np.full(4, price), 100) for index, price in enumerate(prices)
    )


def test_constant_ratio_up_to_the_ex_date_is_a_split():
    split = detect_split(build_flat_candles([500, 510, 505, 102]), build_flat_candles([100, 102, 101, 102]))

    assert split == Split(0.2, FIRST_TIMESTAMP + 3 * SECONDS_PER_DAY)


def test_rounding_to_ticks_does_not_hide_a_split():
    split = detect_split(build_flat_candles([100, 101, 103]), build_flat_candles([33.35, 33.65, 34.35]))

    assert split.price_ratio == pytest.approx(1 / 3, rel=1e-3)


def test_rounding_does_not_hide_the_split_of_a_low_priced_equity():
    split = detect_split(build_flat_candles([20, 20.2, 20.8]), build_flat_candles([2, 2, 2.1]))

    assert split.price_ratio == pytest.approx(0.1)


@pytest.mark.parametrize(
    "fetched_prices",
    [[100, 100, 100, 100], [50, 50, 100, 100], [50, 60, 70, 100], [100, 50, 50, 50], [100.5] * 4, []],
    ids=["unchanged", "too few sessions", "varying ratio", "older session unchanged", "correction", "no candles"],
)
def test_other_differences_are_no_split(fetched_prices):
    assert detect_split(build_flat_candles([100] * 4), build_flat_candles(fetched_prices)) is None
