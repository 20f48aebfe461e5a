from datetime import date

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.market.candles.writing import store_candles
from apps.market.tests.builders import (
    build_daily_candles,
    create_dynamic_contract,
    create_future,
    create_instrument,
    create_instruments,
    set_quote,
)
from engine.timeframes import Timeframe

RISING_CLOSES = [100 + index**0.5 * 20 for index in range(300)]


def store_daily_closes(instrument, closes):
    store_candles(instrument, Timeframe.DAY_1, build_daily_candles(date(2024, 6, 12), closes))


def get_technicals(api_client, symbol="M&M", timeframe="1D"):
    return api_client.get("/technicals", {"symbol": symbol, "tf": timeframe}).json()


@pytest.mark.parametrize("symbol", ["M&M", "BAJAJ-AUTO"])
def test_a_symbol_with_punctuation_keeps_its_identity(api_client, symbol):
    set_quote(create_instrument(symbol), 101)

    body = get_technicals(api_client, symbol)

    assert (body["instrument"]["symbol"], body["quote"]["symbol"], body["quote"]["state"]) == (symbol, symbol, "live")


def test_every_component_has_a_value_and_a_vote(api_client, instrument):
    store_daily_closes(instrument, [*(100 + index + index % 3 * 2 for index in range(300)), 420])

    summary = get_technicals(api_client)["summary"]

    components = summary["oscillators"]["components"] + summary["moving_averages"]["components"]
    assert summary["moving_averages"]["buy_count"] == 15
    assert sum(None not in component.values() for component in components) == 26


def test_every_time_frame_is_rated_on_its_own_candles(api_client, instrument):
    store_daily_closes(instrument, RISING_CLOSES)

    body = get_technicals(api_client)

    assert body["summary"]["rating"] in {"buy", "strong_buy"}
    assert [row["rating"] for row in body["timeframes"]] == [None] * 7 + [body["summary"]["rating"]]


def test_an_instrument_without_candles_has_no_rating(api_client, instrument):
    body = get_technicals(api_client, timeframe="5m")

    assert (body["summary"]["rating"], body["candle_timestamp"], body["quote"]) == (None, None, None)


def test_a_dynamic_contract_names_its_current_contract(api_client):
    contract = create_future()

    assert get_technicals(api_client, create_dynamic_contract().symbol)["contract"]["symbol"] == contract.symbol


def test_an_unknown_symbol_and_time_frame_are_named(api_client):
    assert set(get_technicals(api_client, "NOSUCH", "2m")["field_errors"]) == {"symbol", "tf"}


def test_the_overview_lists_one_row_for_each_root(api_client):
    store_daily_closes(create_future(), RISING_CLOSES)
    create_dynamic_contract()

    (row,) = api_client.get("/technicals/overview", {"segment": "commodity_fut"}).json()

    assert row["instrument"]["symbol"] == "CRUDEOILM-FUT"
    assert row["rating"] == get_technicals(api_client, "CRUDEOILM-FUT")["summary"]["rating"]
    assert row["closes"][-1] == row["quote"]["last_price"]


def test_the_overviews_query_count_does_not_grow_with_its_rows(api_client, instrument, django_assert_num_queries):
    with CaptureQueriesContext(connection) as queries:
        api_client.get("/technicals/overview")
    expected_count = len(queries)
    create_instruments(10)

    with django_assert_num_queries(expected_count):
        api_client.get("/technicals/overview")
