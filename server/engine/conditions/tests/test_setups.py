"""The entry conditions that traders commonly ask for."""

import pytest

from engine.conditions import describe_group, parse_group, validate_group
from engine.conditions.tests.builders import (
    build_condition_json,
    build_evaluator,
    build_group_json,
    build_operand_json,
    build_random_candles,
)

CONDITIONS_BY_SENTENCE = {
    "Close crosses above Opening Range(15) High": [build_condition_json("close", "crosses_above", "opening_range")],
    "Close crosses above Supertrend(10, 3) and Close is above VWAP": [
        build_condition_json("close", "crosses_above", "supertrend"),
        build_condition_json("close", ">", "vwap"),
    ],
    "Close crosses above Previous Day High": [
        build_condition_json("close", "crosses_above", build_operand_json("previous_day", output="high"))
    ],
    "CPR Width % is below 0.25": [build_condition_json(build_operand_json("cpr", output="width_pct"), "<", 0.25)],
    "Volume is above 2 × SMA(20) of Volume": [
        build_condition_json("volume", ">", build_operand_json("sma", source={"key": "volume"}, scale_factor=2))
    ],
    "RSI(14) crosses above SMA(9) of RSI(14)": [
        build_condition_json("rsi", "crosses_above", build_operand_json("sma", period=9, source={"key": "rsi"}))
    ],
    "Close is above 52-Week High": [build_condition_json("close", ">", "week_52")],
    "Narrow Range(7) was formed 1 candle ago and Close is above High 1 candle ago": [
        build_condition_json(build_operand_json("narrow_range", offset=1), ">", 0),
        build_condition_json("close", ">", build_operand_json("high", offset=1)),
    ],
    "Gap % is at or above 0.05": [build_condition_json("gap_pct", ">=", 0.05)],
    "Daily RSI(14) is above 55": [build_condition_json(build_operand_json("rsi", timeframe="1D"), ">", 55)],
    (
        "Heikin-Ashi Close is above Heikin-Ashi Open"
        " and Heikin-Ashi Close 1 candle ago is above Heikin-Ashi Open 1 candle ago"
        " and Heikin-Ashi Close 2 candles ago is above Heikin-Ashi Open 2 candles ago"
    ): [
        build_condition_json(
            build_operand_json("heikin_ashi", output="close", offset=offset),
            ">",
            build_operand_json("heikin_ashi", output="open", offset=offset),
        )
        for offset in range(3)
    ],
    "MACD(12, 26, 9) 1 candle ago crosses above MACD(12, 26, 9) Signal 1 candle ago": [
        build_condition_json(
            build_operand_json("macd", offset=1), "crosses_above", build_operand_json("macd", output="signal", offset=1)
        )
    ],
    "(Hammer is formed or Doji is not formed) and Turnover is above 1,00,000": [
        build_group_json(build_condition_json("hammer", ">", 0), build_condition_json("doji", "<=", 0), logic="OR"),
        build_condition_json("turnover", ">", 100_000),
    ],
}


@pytest.fixture(scope="module")
def evaluator():
    return build_evaluator(build_random_candles(60_000, "5m", seed=4), "5m")


@pytest.mark.parametrize("sentence", CONDITIONS_BY_SENTENCE)
def test_setup_reads_as_its_sentence(sentence):
    assert describe_group(parse_group(build_group_json(*CONDITIONS_BY_SENTENCE[sentence]))) == sentence


@pytest.mark.parametrize("sentence", CONDITIONS_BY_SENTENCE)
def test_setup_is_valid_and_selects_some_candles(sentence, evaluator):
    group = parse_group(build_group_json(*CONDITIONS_BY_SENTENCE[sentence]))
    validate_group(group, evaluator.timeframe)

    assert 0 < evaluator.evaluate_group(group).mean() < 1
