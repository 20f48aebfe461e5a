import json
from datetime import date, time

import numpy as np
import pytest
import talib

from apps.market.candles.writing import store_candles
from apps.market.tests.builders import (
    build_daily_candles,
    build_minute_candles,
    create_dynamic_contract,
    create_future,
    set_quote,
)
from engine.ist import to_timestamp
from engine.timeframes import Timeframe


@pytest.fixture
def daily_candles(instrument):
    candles = build_daily_candles(date(2024, 6, 12), 1000 + np.random.default_rng(1).integers(-9, 10, 1000).cumsum())
    store_candles(instrument, Timeframe.DAY_1, candles)
    return candles


@pytest.fixture
def get_page(api_client, instrument):
    def send_request(*operands, **params):
        defaults = {"symbol": instrument.symbol, "tf": "1D", "indicators": json.dumps(operands)}
        return api_client.get("/candles", defaults | params).json()

    return send_request


def test_pages_cover_the_history_once(get_page, daily_candles):
    pages = [get_page()]
    while pages[0]["next_before"]:
        pages.insert(0, get_page(before=pages[0]["next_before"]))

    assert [candle["close"] for page in pages for candle in page["candles"]] == daily_candles.close.tolist()


def test_an_indicator_is_warmed_up_before_the_page(get_page, daily_candles):
    (series,) = get_page({"key": "ema", "params": {"period": 20}})["indicators"]

    assert (series["name"], series["is_overlay"]) == ("EMA(20)", True)
    assert series["lines"][0]["values"] == pytest.approx(talib.EMA(daily_candles.close, 20)[-300:])


def test_undefined_values_are_null(get_page, daily_candles):
    page = get_page({"key": "sma", "params": {"period": 2}}, before=daily_candles.timestamp[2])

    assert page["indicators"][0]["lines"][0]["values"] == [None, daily_candles.close[:2].mean()]


def test_an_average_of_the_volume_is_not_drawn_over_the_prices(get_page):
    assert not get_page({"key": "sma", "source": {"key": "volume"}})["indicators"][0]["is_overlay"]


def test_an_indicator_that_does_not_fit_the_time_frame_leaves_the_candles(get_page, daily_candles):
    page = get_page({"key": "opening_range"})

    assert len(page["candles"]) == 300
    assert "shorter than 1D" in page["indicators"][0]["error"]


def test_the_forming_candle_joins_closed_minutes_and_the_live_price(get_page, instrument, today):
    store_candles(instrument, Timeframe.MINUTE_1, build_minute_candles(today, [100] * 10 + [99, 101]))
    set_quote(instrument, 103)

    page = get_page(tf="5m")

    assert len(page["candles"]) == 2
    assert list(page["forming_candle"].values()) == [to_timestamp(today, time(9, 25)), 100, 103, 99, 103, 200]


def test_a_closed_candle_is_not_repeated_as_forming(get_page, instrument, today):
    store_candles(instrument, Timeframe.MINUTE_1, build_minute_candles(today, [100] * 10))

    assert get_page(tf="5m")["forming_candle"] is None


def test_a_focus_period_has_candles_on_both_sides(get_page, daily_candles):
    focus_start, focus_end = daily_candles.timestamp[[400, 800]]

    candles = get_page(focus_start=focus_start, focus_end=focus_end)["candles"]

    assert candles[100]["timestamp"] < focus_start < focus_end < candles[-20]["timestamp"]


def test_a_focus_period_of_a_dynamic_contract_shows_the_contract_of_its_time(get_page):
    expired_contract = create_future(expiry=date(2024, 1, 19))
    create_future()
    timestamp = to_timestamp(date(2024, 1, 2))

    page = get_page(symbol=create_dynamic_contract().symbol, focus_start=timestamp, focus_end=timestamp)

    assert page["contract"]["symbol"] == expired_contract.symbol


@pytest.mark.parametrize(
    ("params", "expected_field"),
    [
        ({"indicators": "[" * 5000}, "indicators"),
        ({"indicators": json.dumps([{"key": "sma"}] * 81)}, "indicators"),
        ({"indicators": '[{"key": "unknown"}]'}, "indicators.0.key"),
        ({"before": 10**15}, "before"),
        ({"focus_start": 2, "focus_end": 1}, "focus_end"),
        ({"focus_start": 2}, "focus_end"),
    ],
)
def test_an_invalid_parameter_is_named(get_page, params, expected_field):
    assert list(get_page(**params)["field_errors"]) == [expected_field]
