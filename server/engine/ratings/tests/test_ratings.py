from functools import partial

import pandas as pd
import pytest

from engine.conditions import build_operand
from engine.conditions.tests.builders import build_candles, build_evaluator, build_random_candles
from engine.ratings import Component, Rating, Vote, compute_rating
from engine.ratings.rules import OSCILLATOR_RULES
from engine.ratings.scoring import classify_score, combine_groups, rate_group


def rate_votes(votes):
    return rate_group([Component("RSI(14)", 50, vote) for vote in votes])


def get_series(evaluator, key, output=None, source=None):
    return pd.Series(evaluator.compute_operand(build_operand(key, output)._replace(source=source))).round(8)


def test_groups_have_equal_weight():
    rating = combine_groups(
        oscillators=rate_votes([Vote.SELL] + [Vote.NEUTRAL] * 10), moving_averages=rate_votes([Vote.BUY] * 15)
    )

    assert (round(rating.score, 4), rating.rating) == (0.4545, Rating.BUY)


@pytest.mark.parametrize(
    ("score", "expected"),
    [
        (-0.51, Rating.STRONG_SELL),
        (-0.5, Rating.SELL),
        (-0.11, Rating.SELL),
        (-0.1, Rating.NEUTRAL),
        (0.4 - 0.3, Rating.NEUTRAL),
        (0.11, Rating.BUY),
        (0.5, Rating.BUY),
        (0.51, Rating.STRONG_BUY),
    ],
)
def test_threshold_belongs_to_the_weaker_rating(score, expected):
    assert classify_score(score) == expected


@pytest.mark.parametrize(("closes", "expected"), [(range(100, 400), Vote.BUY), (range(400, 100, -1), Vote.SELL)])
def test_every_average_votes_with_an_accelerating_trend(closes, expected):
    rating = compute_rating(build_evaluator(build_candles([*closes, closes[-1] + 5 * closes.step])))

    assert [component.vote for component in rating.moving_averages.components] == [expected] * 15


def test_component_without_enough_history_does_not_vote():
    averages = compute_rating(build_evaluator(build_candles(range(100, 110)))).moving_averages

    assert [component.name for component in averages.components if component.vote] == ["EMA(10)", "SMA(10)"]
    assert averages.score == 1


def test_rating_is_absent_if_nothing_votes():
    assert compute_rating(build_evaluator(build_candles([100]))).rating is None


def test_oscillators_follow_the_published_rules():
    evaluator = build_evaluator(build_random_candles(3000, "1D", seed=4))
    get = partial(get_series, evaluator)
    rsi, williams, ultimate, awesome = (
        get("rsi"),
        get("williams_r"),
        get("ultimate_oscillator"),
        get("awesome_oscillator"),
    )
    cci, adx, direction = (
        get("cci", source=build_operand("close")),
        get("adx"),
        get("adx", "plus_di") - get("adx", "minus_di"),
    )
    k, d, rsi_k, rsi_d = (get(key, output) for key in ("stochastic", "stochastic_rsi") for output in "kd")
    bull, bear = get("bull_bear_power", "bull"), get("bull_bear_power", "bear")
    trend = get("close") - evaluator.compute_operand(build_operand("ema", period=50))
    is_trending = (adx > 20) & (adx.diff() > 0)

    def is_turning_up(values):
        return (values > 0) & ((values.shift() <= 0) | ((values.diff() > 0) & (values.diff().shift() < 0)))

    expected_signals = [
        ((rsi < 30) & (rsi.diff() > 0), (rsi > 70) & (rsi.diff() < 0)),
        ((k < 20) & (d < 20) & (k > d), (k > 80) & (d > 80) & (k < d)),
        ((cci < -100) & (cci.diff() > 0), (cci > 100) & (cci.diff() < 0)),
        (is_trending & (direction > 0), is_trending & (direction < 0)),
        (is_turning_up(awesome), is_turning_up(-awesome)),
        (get("momentum").diff() > 0, get("momentum").diff() < 0),
        (get("macd", "histogram") > 0, get("macd", "histogram") < 0),
        ((trend < 0) & (rsi_k < 20) & (rsi_k > rsi_d), (trend > 0) & (rsi_k > 80) & (rsi_k < rsi_d)),
        ((williams < -80) & (williams.diff() > 0), (williams > -20) & (williams.diff() < 0)),
        ((trend > 0) & (bear < 0) & (bear.diff() > 0), (trend < 0) & (bull > 0) & (bull.diff() < 0)),
        (ultimate > 70, ultimate < 30),
    ]

    for rule, (is_buy, is_sell) in zip(OSCILLATOR_RULES, expected_signals, strict=True):
        assert (evaluator.evaluate_group(rule.buy) == is_buy).all(), rule.displayed_operand
        assert (evaluator.evaluate_group(rule.sell) == is_sell).all(), rule.displayed_operand
