"""The components of TradingView's Technical Ratings, written in the strategy language."""

from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

from engine.conditions import Comparator, Condition, ConditionGroup, Logic, Operand, build_operand, list_operands

CLOSE = build_operand("close")
TREND = build_operand("ema", period=50)
RSI = build_operand("rsi", period=14)
STOCHASTIC_K, STOCHASTIC_D = (build_operand("stochastic", output) for output in ("k", "d"))
CCI = build_operand("cci", period=20)._replace(source=CLOSE)
ADX, PLUS_DI, MINUS_DI = (build_operand("adx", output) for output in ("adx", "plus_di", "minus_di"))
AWESOME = build_operand("awesome_oscillator")
MOMENTUM = build_operand("momentum", period=10)
MACD, MACD_SIGNAL = (build_operand("macd", output) for output in ("macd", "signal"))
STOCHASTIC_RSI_K, STOCHASTIC_RSI_D = (build_operand("stochastic_rsi", output) for output in ("k", "d"))
WILLIAMS_R = build_operand("williams_r", period=14)
TOTAL_POWER, BULL_POWER, BEAR_POWER = (build_operand("bull_bear_power", output) for output in ("value", "bull", "bear"))
ULTIMATE = build_operand("ultimate_oscillator")
ICHIMOKU_LINES = [build_operand("ichimoku", output) for output in ("conversion", "base", "span_a", "span_b")]
AVERAGES = [
    *(build_operand(key, period=period) for period in (10, 20, 30, 50, 100, 200) for key in ("ema", "sma")),
    build_operand("hma", period=9),
    build_operand("vwma", period=20),
]


class VotingRule(NamedTuple):
    displayed_operand: Operand
    buy: ConditionGroup
    sell: ConditionGroup


def delay_operand(operand: Operand, offset: int = 1) -> Operand:
    return operand._replace(offset=offset)


def require_above(upper: Operand | float, lower: Operand | float) -> Condition:
    if isinstance(upper, Operand):
        return Condition(upper, Comparator.ABOVE, lower)
    if isinstance(lower, Operand):
        return Condition(lower, Comparator.BELOW, upper)
    raise TypeError(f"upper={upper} or lower={lower} must be an Operand")


def require_descending(*sequences: Sequence[Operand | float]) -> ConditionGroup:
    """Return a group that is true when the values of every sequence are strictly descending."""
    return ConditionGroup(Logic.AND, tuple(require_above(*pair) for values in sequences for pair in pairwise(values)))


def require_ascending(*sequences: Sequence[Operand | float]) -> ConditionGroup:
    return require_descending(*(values[::-1] for values in sequences))


def build_order_rule(displayed_operand: Operand, values: Sequence[Operand]) -> VotingRule:
    """Buy when `values` are descending, and sell when they are ascending."""
    return VotingRule(displayed_operand, buy=require_descending(values), sell=require_ascending(values))


def build_reversal_rule(operand: Operand, reference: Operand, *, oversold: float, overbought: float) -> VotingRule:
    """Buy when `operand` is oversold and above `reference`; sell when it is overbought and below `reference`."""
    return VotingRule(
        operand,
        buy=require_descending([oversold, operand, reference]),
        sell=require_ascending([overbought, operand, reference]),
    )


def build_awesome_rule() -> VotingRule:
    previous, second_previous = delay_operand(AWESOME), delay_operand(AWESOME, 2)
    turn: list[list[Operand | float]] = [[AWESOME, previous, 0], [second_previous, previous]]
    return VotingRule(
        AWESOME,
        buy=ConditionGroup(Logic.OR, (Condition(AWESOME, Comparator.CROSSES_ABOVE, 0), require_descending(*turn))),
        sell=ConditionGroup(Logic.OR, (Condition(AWESOME, Comparator.CROSSES_BELOW, 0), require_ascending(*turn))),
    )


MOVING_AVERAGE_RULES = (
    *(build_order_rule(average, [CLOSE, average]) for average in AVERAGES),
    build_order_rule(build_operand("ichimoku", "base"), [CLOSE, *ICHIMOKU_LINES]),
)

OSCILLATOR_RULES = (
    build_reversal_rule(RSI, delay_operand(RSI), oversold=30, overbought=70),
    build_reversal_rule(STOCHASTIC_K, STOCHASTIC_D, oversold=20, overbought=80),
    build_reversal_rule(CCI, delay_operand(CCI), oversold=-100, overbought=100),
    VotingRule(
        ADX,
        buy=require_descending([ADX, 20], [ADX, delay_operand(ADX)], [PLUS_DI, MINUS_DI]),
        sell=require_descending([ADX, 20], [ADX, delay_operand(ADX)], [MINUS_DI, PLUS_DI]),
    ),
    build_awesome_rule(),
    build_order_rule(MOMENTUM, [MOMENTUM, delay_operand(MOMENTUM)]),
    build_order_rule(MACD, [MACD, MACD_SIGNAL]),
    VotingRule(
        STOCHASTIC_RSI_K,
        buy=require_descending([TREND, CLOSE], [20, STOCHASTIC_RSI_K, STOCHASTIC_RSI_D]),
        sell=require_ascending([TREND, CLOSE], [80, STOCHASTIC_RSI_K, STOCHASTIC_RSI_D]),
    ),
    build_reversal_rule(WILLIAMS_R, delay_operand(WILLIAMS_R), oversold=-80, overbought=-20),
    VotingRule(
        TOTAL_POWER,
        buy=require_descending([CLOSE, TREND], [0, BEAR_POWER, delay_operand(BEAR_POWER)]),
        sell=require_ascending([CLOSE, TREND], [0, BULL_POWER, delay_operand(BULL_POWER)]),
    ),
    VotingRule(ULTIMATE, buy=require_descending([ULTIMATE, 70]), sell=require_ascending([ULTIMATE, 30])),
)

RATING_OPERANDS = list_operands(
    *(group for rule in (*MOVING_AVERAGE_RULES, *OSCILLATOR_RULES) for group in (rule.buy, rule.sell))
)
