from datetime import date

import pytest

from apps.market.models import MarketIndex
from apps.market.tests.builders import create_dynamic_contract, create_future, create_instrument, create_instruments


def search_symbols(api_client, **params):
    return [instrument["symbol"] for instrument in api_client.get("/instruments", params).json()]


@pytest.mark.parametrize("symbol", ["M&M", "BAJAJ-AUTO"])
def test_a_symbol_with_punctuation_is_found(api_client, symbol):
    create_instrument("M&M")
    create_instrument("BAJAJ-AUTO")

    assert search_symbols(api_client, search=symbol.lower()) == [symbol]


def test_an_exact_symbol_precedes_prefixes_and_names(api_client):
    create_instrument("ALTX", name="Altex")
    create_instrument("LTIM", name="LTIMindtree")
    create_instrument("LT", name="Larsen & Toubro")

    assert search_symbols(api_client, search="lt") == ["LT", "LTIM", "ALTX"]


def test_every_word_must_match(api_client):
    create_instrument("SBIN", name="State Bank of India")
    create_instrument("AXISBANK", name="Axis Bank")

    assert search_symbols(api_client, search="bank state") == ["SBIN"]


def test_a_dynamic_contract_precedes_its_contracts(api_client):
    create_future("GOLD", date(2099, 2, 5))
    create_dynamic_contract("GOLD")
    create_instrument("GOLDBEES")

    assert search_symbols(api_client, search="gold", segment="commodity_fut") == ["GOLD-FUT", "GOLD99FEBFUT"]


def test_expired_and_delisted_instruments_are_not_listed(api_client):
    create_future(expiry=date(2020, 1, 20))
    create_instrument(is_active=False)

    assert search_symbols(api_client) == []


def test_an_empty_search_lists_index_members_first(api_client):
    create_instrument("AARTIIND")
    MarketIndex.objects.create(name="Nifty 50").members.add(create_instrument("TCS"))

    assert search_symbols(api_client) == ["TCS", "AARTIIND"]


def test_groups_are_listed_with_their_sizes(api_client):
    instruments = create_instruments(3, sector="Metals & Mining")
    MarketIndex.objects.create(name="Nifty 50").members.add(instruments[0])

    assert api_client.get("/instrument-groups").json() == [
        {"kind": "index", "name": "Nifty 50", "member_count": 1},
        {"kind": "sector", "name": "Metals & Mining", "member_count": 3},
    ]


def test_a_groups_members_are_never_cut(api_client):
    create_instruments(60, sector="Metals & Mining")

    assert len(api_client.get("/instrument-groups/members", {"kind": "sector", "name": "Metals & Mining"}).json()) == 60


def test_search_requires_a_session(anonymous_client):
    assert anonymous_client.get("/instruments").status_code == 401
