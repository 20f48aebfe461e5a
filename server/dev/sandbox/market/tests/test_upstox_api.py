import json
from datetime import date, timedelta

import pytest
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from dev.sandbox.market.environment import MARKET_DATA_TOKEN
from dev.sandbox.market.history import simulate_minute_history
from dev.sandbox.market.instruments import index_by_symbol
from dev.sandbox.market.tests.fixtures import START_TIME, TODAY
from engine.timeframes import Timeframe
from integrations.errors import RateLimitedError, RequestRejectedError, TemporaryError, TokenExpiredError

INSTRUMENT = index_by_symbol(TODAY)["M&M"]
KEY = INSTRUMENT.upstox_key
PRICES_PATH = "/market/control/prices/M%26M"


def send_upstox_request(sandbox, path):
    return sandbox.http_client.get(f"/market/upstox{path}", headers={"Authorization": f"Bearer {MARKET_DATA_TOKEN}"})


def authorize_stream(sandbox):
    return send_upstox_request(sandbox, "/v3/feed/market-data-feed/authorize").json()["data"]["authorized_redirect_uri"]


def receive_tick(stream):
    """Skip the market status message, which has no ticks."""
    return (stream.receive_ticks(5) or stream.receive_ticks(5))[0]


def test_minute_history_is_limited_to_one_month(market_sandbox):
    response = send_upstox_request(market_sandbox, f"/v3/historical-candle/{KEY}/minutes/1/2027-01-12/2026-11-01")

    assert response.json()["errors"][0]["error_code"] == "UDAPI1148"


def test_client_divides_a_long_range_and_returns_it_oldest_first(market_sandbox):
    days = date(2026, 11, 1), TODAY - timedelta(days=1)
    expected = simulate_minute_history(INSTRUMENT, market_sandbox.market.get_calendar(INSTRUMENT.exchange), *days)

    assert market_sandbox.source.fetch_past_candles(KEY, Timeframe.MINUTE_1, *days).to_rows() == expected.to_rows()


def test_only_the_intraday_endpoint_has_todays_candles(market_sandbox):
    source = market_sandbox.source

    assert len(source.fetch_past_candles(KEY, Timeframe.MINUTE_1, TODAY, TODAY)) == 0
    assert source.fetch_intraday_candles(KEY, Timeframe.MINUTE_1).timestamp[-1] == START_TIME.timestamp() - 60


def test_unknown_key_is_rejected(market_sandbox):
    with pytest.raises(RequestRejectedError):
        market_sandbox.source.fetch_intraday_candles("NSE_EQ|UNKNOWN", Timeframe.MINUTE_1)


@pytest.mark.parametrize(
    ("fault", "error_class"),
    [("token_expired", TokenExpiredError), ("rate_limited", RateLimitedError), ("server_error", TemporaryError)],
)
def test_http_fault_reaches_the_client_as_its_error_class(market_sandbox, fault, error_class):
    market_sandbox.set_faults(http=fault)

    with pytest.raises(error_class):
        market_sandbox.source.open_stream([KEY])


def test_scripted_price_reaches_the_stream(market_sandbox):
    with market_sandbox.source.open_stream([KEY]) as stream:
        receive_tick(stream)
        market_sandbox.http_client.put(PRICES_PATH, json={"prices": [123.5]})

        assert receive_tick(stream)[:2] == (KEY, 123.5)


def test_scripted_prices_appear_in_history(market_sandbox, time_machine):
    market_sandbox.http_client.put(PRICES_PATH, json={"prices": [100, 103, 99, 101]})
    time_machine.shift(60)

    candles = market_sandbox.source.fetch_intraday_candles(KEY, Timeframe.MINUTE_1)

    assert candles.to_rows()[-1][1:5] == (100, 103, 99, 101)


def test_reset_resumes_the_simulation(market_sandbox):
    client = market_sandbox.http_client
    simulated_trade = client.get(PRICES_PATH).json()
    client.put(PRICES_PATH, json={"prices": [1]})

    client.post("/market/control/reset")

    assert client.get(PRICES_PATH).json() == simulated_trade


@pytest.mark.parametrize(
    ("path", "body"),
    [(PRICES_PATH, {"prices": []}), (PRICES_PATH, {"prices": [-1]}), ("/market/control/faults", {"stream": "slow"})],
)
def test_invalid_script_is_refused(market_sandbox, path, body):
    assert market_sandbox.http_client.put(path, json=body).status_code == 400


def test_stream_url_works_once(market_sandbox):
    url = authorize_stream(market_sandbox)

    with connect(url), pytest.raises(InvalidStatus), connect(url):
        pass


def test_subscription_in_a_text_frame_is_ignored(market_sandbox):
    with connect(authorize_stream(market_sandbox)) as connection:
        connection.recv(timeout=5)
        connection.send(json.dumps({"method": "sub", "data": {"mode": "full", "instrumentKeys": [KEY]}}))

        with pytest.raises(TimeoutError):
            connection.recv(timeout=0.3)
