"""A scan matches exactly the instruments whose entry group is true on the same candle in a backtest."""

import numpy as np
import pytest

from apps.market.calendars import get_calendar
from apps.market.candles.reading import load_candle_range
from apps.market.candles.writing import store_candles
from apps.market.tests.builders import build_minute_candles
from apps.scanners.scanning import scan_universe
from apps.scanners.tests.builders import MONDAY, SESSION_MINUTE_COUNT, create_scanner, create_stock, move_clock
from apps.strategies.serializers.rules import parse_rules
from apps.strategies.tests.builders import build_rules_data
from engine.backtest.signals import ContractHistory, evaluate_histories
from engine.candles import concatenate_candles
from engine.conditions.tests.builders import build_condition_json, build_group_json, build_operand_json
from engine.ist import to_datetime
from engine.markets import Exchange
from engine.timeframes import Timeframe

SEED = 7
INSTRUMENT_COUNT = 8
SESSION_DAYS = np.busday_offset(MONDAY, np.arange(-39, 1)).tolist()
GROUPS = {
    "crossing": build_group_json(build_condition_json("close", "crosses_above", build_operand_json("ema", period=5))),
    "long warm-up": build_group_json(
        build_condition_json("close", ">", build_operand_json("ema", period=200)), build_condition_json("rsi", ">", 50)
    ),
    "nested with daily values": build_group_json(
        build_group_json(
            build_condition_json("close", ">", build_operand_json("previous_day", output="high")),
            build_condition_json(build_operand_json("rsi", timeframe="1D"), ">", 50),
            logic="OR",
        ),
        build_condition_json(build_operand_json("close", offset=1), ">", "vwap"),
    ),
}


@pytest.fixture
def instruments(db):
    generator = np.random.default_rng(SEED)
    instruments = [create_stock(f"STOCK{index}", closes=[]) for index in range(INSTRUMENT_COUNT)]
    for instrument in instruments:
        steps = generator.normal(scale=0.001, size=(len(SESSION_DAYS), SESSION_MINUTE_COUNT))
        closes_by_day = 500 * np.exp(steps.cumsum().reshape(steps.shape))
        candles = concatenate_candles(list(map(build_minute_candles, SESSION_DAYS, closes_by_day)))
        store_candles(instrument, Timeframe.MINUTE_1, candles)
    return instruments


def find_backtest_entries(instruments, rules):
    """Return the symbols whose entry group was true, by the time of each of today's closes but the last."""
    calendar = get_calendar(Exchange.NSE)
    symbols_by_time = {}
    for instrument in instruments:
        candles = load_candle_range(
            instrument, start_date=SESSION_DAYS[-10], end_date=MONDAY, warm_up_counts=rules.warm_up_counts
        )
        [period], _ = evaluate_histories(rules, [ContractHistory(candles)], calendar)
        # An entry order belongs to the candle that opens when the signal's candle closes.
        for index in range(period.session_end_indexes[-2] + 1, len(period.timestamp)):
            symbols = symbols_by_time.setdefault(f"{to_datetime(period.timestamp[index]):%H:%M}", [])
            if period.entry_orders[index]:
                symbols.append(instrument.symbol)
    return symbols_by_time


@pytest.mark.parametrize("timeframe", ["5m", "1h"])
@pytest.mark.parametrize("group", GROUPS.values(), ids=GROUPS)
def test_scan_matches_the_backtest_on_every_candle(user, instruments, time_machine, group, timeframe):
    move_clock(time_machine, "16:00")
    expected = find_backtest_entries(instruments, parse_rules(build_rules_data(entry=group, timeframe=timeframe)))
    scanner = create_scanner(user, conditions=group, timeframe=timeframe)

    actual = {}
    for close_time in expected:
        move_clock(time_machine, f"{close_time}:30")
        actual[close_time] = [match["symbol"] for match in scan_universe(scanner).matches]

    assert actual == expected
    assert 0 < sum(map(len, expected.values())) < INSTRUMENT_COUNT * len(expected)
