import math
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from statistics import fmean

from engine.conditions import Evaluator, describe_indicator, list_operands
from engine.ratings.rules import MOVING_AVERAGE_RULES, OSCILLATOR_RULES, VotingRule
from engine.tolerance import is_greater

STRONG_THRESHOLD = 0.5
NEUTRAL_THRESHOLD = 0.1


class Vote(StrEnum):
    BUY = "buy"
    NEUTRAL = "neutral"
    SELL = "sell"


class Rating(StrEnum):
    STRONG_SELL = "strong_sell"
    SELL = "sell"
    NEUTRAL = "neutral"
    BUY = "buy"
    STRONG_BUY = "strong_buy"


@dataclass(frozen=True, slots=True)
class Component:
    name: str
    value: float | None
    # None if a value that the rule reads is undefined.
    vote: Vote | None


@dataclass(frozen=True, slots=True)
class GroupRating:
    """`score` lies between -1 and 1. It and `rating` are None if no component votes."""

    rating: Rating | None
    score: float | None
    buy_count: int
    neutral_count: int
    sell_count: int
    components: Sequence[Component]


@dataclass(frozen=True, slots=True)
class TechnicalRating:
    rating: Rating | None
    score: float | None
    oscillators: GroupRating
    moving_averages: GroupRating


def compute_rating(evaluator: Evaluator) -> TechnicalRating:
    """Rate the evaluator's last candle. Its history should cover the warm-up of `RATING_OPERANDS`."""
    return combine_groups(
        oscillators=rate_group([evaluate_rule(rule, evaluator) for rule in OSCILLATOR_RULES]),
        moving_averages=rate_group([evaluate_rule(rule, evaluator) for rule in MOVING_AVERAGE_RULES]),
    )


def evaluate_rule(rule: VotingRule, evaluator: Evaluator) -> Component:
    value = evaluator.get_value(rule.displayed_operand)
    return Component(
        name=describe_indicator(rule.displayed_operand),
        value=None if math.isnan(value) else value,
        vote=compute_vote(rule, evaluator),
    )


def compute_vote(rule: VotingRule, evaluator: Evaluator) -> Vote | None:
    if any(math.isnan(evaluator.get_value(operand)) for operand in list_operands(rule.buy, rule.sell)):
        return None
    if evaluator.is_group_met(rule.buy):
        return Vote.BUY
    return Vote.SELL if evaluator.is_group_met(rule.sell) else Vote.NEUTRAL


def rate_group(components: Sequence[Component]) -> GroupRating:
    votes = [component.vote for component in components if component.vote is not None]
    buy_count, sell_count = votes.count(Vote.BUY), votes.count(Vote.SELL)
    score = (buy_count - sell_count) / len(votes) if votes else None
    return GroupRating(classify_score(score), score, buy_count, votes.count(Vote.NEUTRAL), sell_count, components)


def combine_groups(*, oscillators: GroupRating, moving_averages: GroupRating) -> TechnicalRating:
    scores = [group.score for group in (oscillators, moving_averages) if group.score is not None]
    score = fmean(scores) if scores else None
    return TechnicalRating(classify_score(score), score, oscillators, moving_averages)


def classify_score(score: float | None) -> Rating | None:
    if score is None:
        return None
    if is_greater(abs(score), STRONG_THRESHOLD):
        return Rating.STRONG_BUY if score > 0 else Rating.STRONG_SELL
    if is_greater(abs(score), NEUTRAL_THRESHOLD):
        return Rating.BUY if score > 0 else Rating.SELL
    return Rating.NEUTRAL
