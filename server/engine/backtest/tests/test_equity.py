import numpy as np
import pytest

from engine.backtest.equity import Curve, downsample_equity, sum_curves
from engine.backtest.tests.builders import run_table

RANDOM_WALK = 10_000 + np.random.default_rng(1).normal(size=50_000).cumsum()


def downsample_values(values):
    return downsample_equity(Curve(np.arange(len(values)), np.array(values, dtype=np.float64)))


@pytest.mark.parametrize(("values", "expected"), [([100, 120, 90, 130], 25), ([100, 60, 300, 240], 40), ([100], 0)])
def test_max_drawdown_is_the_largest_percentage_fall_from_a_peak(values, expected):
    assert downsample_values(values).max_drawdown_pct == pytest.approx(expected)


def test_downsampled_curve_is_bounded():
    assert len(downsample_values(RANDOM_WALK).values) < 500


def test_downsampling_keeps_the_ends_and_extremes():
    kept_indexes = set(downsample_values(RANDOM_WALK).timestamps)

    assert {0, len(RANDOM_WALK) - 1, RANDOM_WALK.argmin(), RANDOM_WALK.argmax()} <= kept_indexes


def test_drawdowns_are_those_of_the_full_curve():
    expected = 100 * (1 - RANDOM_WALK / np.maximum.accumulate(RANDOM_WALK))

    equity = downsample_values(RANDOM_WALK)

    assert equity.drawdown_pcts == pytest.approx(expected[equity.timestamps])
    assert equity.max_drawdown_pct == pytest.approx(expected.max())


def test_open_position_is_marked_to_market_at_every_close():
    result = run_table(["100 entry", "100/100/99/99", "103", "101"])

    assert result.equity.values == pytest.approx([100_000, 99_990, 100_030, 100_000 + result.metrics.pnl])


def test_daily_pnl_is_taken_at_each_last_close():
    result = run_table(["100 entry", "100", "103", "2024-01-02 09:15 101"])

    assert result.daily_pnl.values == pytest.approx([30, result.metrics.pnl])


def test_summed_curves_keep_their_last_value_between_points():
    total = sum_curves([Curve(np.array([1, 3]), np.array([10.0, 5.0])), Curve(np.array([2]), np.array([100.0]))])

    assert (total.timestamps.tolist(), total.values.tolist()) == ([1, 2, 3], [10, 110, 105])
