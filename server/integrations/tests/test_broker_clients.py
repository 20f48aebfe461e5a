"""Checks the wire format and the responses that the sandbox does not produce."""

import json
from dataclasses import replace
from decimal import Decimal
from urllib.parse import parse_qsl

import httpx
import pytest
from limits.storage import MemoryStorage

from engine.markets import Broker, HoldingMode, Side
from integrations import errors
from integrations.broker import AppCredentials
from integrations.broker_fields import parse_order
from integrations.broker_types import InstrumentReference, OrderRequest, OrderStatus, OrderType
from integrations.http import create_http_client
from integrations.kite.gateway import KiteGateway
from integrations.kite.parsing import parse_holdings
from integrations.rate_limiter import RateLimiter
from integrations.upstox.gateway import UpstoxGateway

CONTRACT = InstrumentReference(exchange="CDS", trading_symbol="USDINR27JANFUT", token="NCD_FO|1061")
MARKET_ORDER = OrderRequest(
    instrument=CONTRACT,
    side=Side.SELL,
    quantity=2,
    order_type=OrderType.MARKET,
    product=HoldingMode.OVERNIGHT,
    tag="a1",
)
RECEIPT = {"status": "success", "data": {"order_id": "1", "order_ids": ["1"]}}


def create_client(broker, response):
    """Return a client whose every request gets `response`, or raises it, and the list of those requests."""
    requests = []

    def handle_request(request):
        requests.append(request)
        if isinstance(response, Exception):
            raise response
        return response

    fields = {
        "http_client": create_http_client(httpx.MockTransport(handle_request)),
        "rate_limiter": RateLimiter(MemoryStorage(), max_wait_seconds=0),
        "credentials": AppCredentials(api_key="key", api_secret="secret", redirect_url="https://niyam.test/redirect"),
        "api_url": "https://api.test",
    }
    if broker is Broker.ZERODHA:
        gateway = KiteGateway(**fields, web_url="https://web.test")
    else:
        gateway = UpstoxGateway(**fields, order_api_url="https://orders.test")
    return gateway.create_client(account_id="AB1234", access_token="private-token"), requests


def build_kite_holding(**fields):
    row = {"exchange": "NSE", "tradingsymbol": "ACME", "instrument_token": 1, "last_price": 1, "close_price": 1}
    row |= {"quantity": 10, "opening_quantity": 10, "used_quantity": 0, "t1_quantity": 0, "collateral_quantity": 0}
    return parse_holdings([row | {"average_price": 100} | fields])[0]


def test_kite_market_order_is_a_protected_form_in_lots():
    client, requests = create_client(Broker.ZERODHA, httpx.Response(200, json=RECEIPT))

    client.place_order(MARKET_ORDER)

    assert dict(parse_qsl(requests[0].content.decode())) == {
        "exchange": "CDS",
        "tradingsymbol": "USDINR27JANFUT",
        "transaction_type": "SELL",
        "order_type": "MARKET",
        "quantity": "2",
        "product": "NRML",
        "validity": "DAY",
        "market_protection": "-1",
        "tag": "a1",
    }


def test_upstox_stop_loss_order_is_json_for_the_order_host():
    client, requests = create_client(Broker.UPSTOX, httpx.Response(200, json=RECEIPT))
    prices = {"trigger_price": Decimal("88.3525"), "limit_price": Decimal("88.3025")}

    client.place_order(replace(MARKET_ORDER, order_type=OrderType.STOP_LOSS, **prices))

    assert requests[0].url == "https://orders.test/v3/order/place"
    assert json.loads(requests[0].content) == {
        "instrument_token": "NCD_FO|1061",
        "transaction_type": "SELL",
        "order_type": "SL",
        "quantity": 2,
        "product": "D",
        "validity": "DAY",
        "price": 88.3025,
        "trigger_price": 88.3525,
        "disclosed_quantity": 0,
        "is_amo": False,
        "slice": False,
        "tag": "a1",
    }


@pytest.mark.parametrize("broker", Broker)
@pytest.mark.parametrize(
    "response",
    [
        httpx.ReadTimeout(""),
        httpx.WriteError(""),
        httpx.RemoteProtocolError(""),
        httpx.Response(200, text="<html>"),
        httpx.Response(200, json={"data": {"order_id": None, "order_ids": []}}),
        httpx.Response(307, headers={"Location": "https://api.test/other"}),
        httpx.Response(400, text="Bad request"),
        httpx.Response(408, json={}),
        httpx.Response(502, text="Bad gateway"),
    ],
    ids=repr,
)
def test_ambiguous_placement_has_an_unknown_outcome_and_is_not_resent(broker, response):
    client, requests = create_client(broker, response)

    with pytest.raises(errors.UnknownOutcomeError):
        client.place_order(MARKET_ORDER)

    assert len(requests) == 1


@pytest.mark.parametrize("broker", Broker)
def test_placement_that_never_connected_is_temporary(broker):
    client, _ = create_client(broker, httpx.ConnectTimeout(""))

    with pytest.raises(errors.TemporaryError):
        client.place_order(MARKET_ORDER)


@pytest.mark.parametrize("broker", Broker)
def test_unparsable_order_book_is_an_error_and_not_an_empty_list(broker):
    client, _ = create_client(broker, httpx.Response(200, json={"status": "error"}))

    with pytest.raises(errors.TemporaryError):
        client.list_orders()


@pytest.mark.parametrize("broker", Broker)
def test_order_beyond_the_rate_limit_is_not_sent(broker, time_machine):
    time_machine.move_to(1_800_000_000, tick=False)
    client, requests = create_client(broker, httpx.Response(200, json=RECEIPT))
    for _ in range(10):
        client.place_order(MARKET_ORDER)

    with pytest.raises(errors.RateLimitedError):
        client.place_order(MARKET_ORDER)

    assert len(requests) == 10


@pytest.mark.parametrize("key", ["error_code", "errorCode"])
@pytest.mark.parametrize(
    ("code", "expected_error"), [("UDAPI10005", errors.RateLimitedError), ("UDAPI100050", errors.TokenExpiredError)]
)
def test_upstox_error_codes_are_compared_whole_in_either_spelling(key, code, expected_error):
    client, _ = create_client(Broker.UPSTOX, httpx.Response(400, json={"errors": [{key: code, "message": "Refused"}]}))

    with pytest.raises(expected_error):
        client.get_profile()


def test_cookie_from_one_response_is_not_sent_with_the_next_request():
    client, requests = create_client(Broker.ZERODHA, httpx.Response(200, json=RECEIPT, headers={"Set-Cookie": "a=1"}))

    client.cancel_order("1")
    client.cancel_order("2")

    assert "Cookie" not in requests[1].headers


@pytest.mark.parametrize("broker", Broker)
def test_client_repr_omits_the_token(broker):
    assert "private-token" not in repr(create_client(broker, None)[0])


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [
        ("PUT ORDER REQ RECEIVED", OrderStatus.PENDING),
        ("open pending", OrderStatus.PENDING),
        ("CANCEL PENDING", OrderStatus.OPEN),
        ("not cancelled", OrderStatus.OPEN),
        ("UNDOCUMENTED STATE", OrderStatus.OPEN),
        ("cancelled after market order", OrderStatus.CANCELLED),
    ],
)
def test_order_status_is_compared_whole(text, expected_status):
    row = {"order_id": "1", "transaction_type": "BUY", "order_type": "SL-M", "quantity": 1, "filled_quantity": 0}

    assert parse_order(row | {"status": text}, CONTRACT, product=None).status is expected_status


def test_kite_holding_counts_pledged_and_funded_shares_as_owned_but_not_sellable():
    holding = build_kite_holding(t1_quantity=2, collateral_quantity=3, mtf={"quantity": 5, "average_price": 200})

    assert (holding.quantity, holding.sellable_quantity, holding.average_price) == (20, 12, 125)


@pytest.mark.parametrize("reported_quantity", [10, 6])
def test_kite_holding_deducts_a_sale_once(reported_quantity):
    assert build_kite_holding(quantity=reported_quantity, used_quantity=4).quantity == 6


@pytest.mark.parametrize(
    ("name", "value"),
    [("quantity", 0), ("tag", "a" * 21), ("tag", "a-1"), ("limit_price", Decimal(1)), ("trigger_price", Decimal(1))],
)
def test_invalid_order_request_cannot_be_constructed(name, value):
    with pytest.raises(ValueError, match=name):
        replace(MARKET_ORDER, **{name: value})
