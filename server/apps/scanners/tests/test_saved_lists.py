import pytest

from apps.market.tests.builders import create_dynamic_contract, create_instrument, create_instruments
from apps.scanners.pasted_symbols import MAX_TEXT_LENGTH
from apps.scanners.tests.builders import create_list_universe, create_scanner

SYMBOLS = ["TCS", "M&M", "BAJAJ-AUTO"]


@pytest.fixture(autouse=True)
def create_listed_instruments(db):
    for symbol in [*SYMBOLS, "OIL", "360ONE"]:
        create_instrument(symbol)


def parse_text(api_client, text):
    return api_client.post("/saved-lists/parse", {"text": text}).json()


@pytest.mark.parametrize(
    "text",
    [
        "TCS,M&M,BAJAJ-AUTO",
        "  tcs m&m   Bajaj-Auto.",
        "TCS\r\nM&M\r\n\r\nBAJAJ-AUTO\r\n",
        "TCS;\tM&M | BAJAJ-AUTO;",
        "NSE:TCS, nse: M&M, NSE:BAJAJ-AUTO",
        "[\"TCS\", 'M&M', \u201cBAJAJ-AUTO\u201d]",
        "\ufeffTCS\u00a0M\u200b&M\u202fBAJAJ\u2011AUTO",
        "TCS, tcs, M&M, NSE:TCS, BAJAJ-AUTO",
        "NSE:TCS,NSE:M_M,NSE:BAJAJ_AUTO",
        "TCS.NS M&M-EQ BAJAJ-AUTO.NS",
        "1. TCS\n2) M&M\n\u2022 *BAJAJ-AUTO*",
        "Symbol\nTCS\nM&M, BAJAJ-AUTO",
        'My stocks\nCompany Name,Symbol,LTP\n"Tata, Oil",TCS,"3,900.50"\nMahindra,M&M,2\n,,\nBajaj,BAJAJ-AUTO,9',
        '"SYMBOL \n","OPEN \n"\n"TCS","3,900"\n"M&M","2"\n"BAJAJ-AUTO","9"',
        "Instrument\tQty.\r\nTCS\t10\r\nM&M\t5\r\nBAJAJ-AUTO\t1",
    ],
)
def test_pasted_text_gives_its_symbols(api_client, text):
    assert parse_text(api_client, text) == {"symbols": SYMBOLS, "unknown_entries": []}


def test_unknown_entries_are_named(api_client):
    result = parse_text(api_client, "360one, relaince, BSE:TCS, 500325, relaince")

    assert result == {"symbols": ["360ONE"], "unknown_entries": ["RELAINCE", "BSE:TCS", "500325"]}


def test_word_of_a_spreadsheet_cell_is_not_a_symbol(api_client):
    result = parse_text(api_client, "TCS\tSoftware\nM&M\tOil and Gas")

    assert result == {"symbols": ["TCS", "M&M"], "unknown_entries": ["SOFTWARE", "OIL AND GAS"]}


def test_unclosed_quote_in_a_table_loses_no_symbol(api_client):
    assert parse_text(api_client, 'Symbol,Note\nTCS,"good\nM&M,fine')["symbols"] == ["TCS", "M&M"]


def test_futures_root_means_its_dynamic_contract(api_client):
    create_dynamic_contract("CRUDEOIL")

    assert parse_text(api_client, "crudeoil")["symbols"] == ["CRUDEOIL-FUT"]


def test_exchange_prefix_decides_between_an_equity_and_a_future(api_client):
    create_instrument("SILVER")
    create_dynamic_contract("SILVER")

    assert parse_text(api_client, "MCX:SILVER NSE:SILVER")["symbols"] == ["SILVER-FUT", "SILVER"]


def test_oversized_text_is_refused(api_client):
    assert "too long" in parse_text(api_client, "A" * (MAX_TEXT_LENGTH + 1))["field_errors"]["text"]


def test_saved_list_becomes_a_universe(api_client):
    saved_list = api_client.post("/saved-lists", {"name": "Mine", "symbols": [*SYMBOLS, "TCS"]}).json()

    assert api_client.get("/universes").json() == [
        {"kind": "basket", "value": saved_list["id"], "category": "saved_list", "name": "Mine", "member_count": 3}
    ]


@pytest.mark.parametrize(("symbol_count", "expected_status"), [(0, 400), (500, 201), (501, 400)])
def test_list_holds_1_to_500_instruments(api_client, symbol_count, expected_status):
    symbols = [instrument.symbol for instrument in create_instruments(symbol_count)]

    assert api_client.post("/saved-lists", {"name": "Mine", "symbols": symbols}).status_code == expected_status


def test_edited_list_applies_to_its_scanners(user, api_client):
    scanner = create_scanner(user, universe=create_list_universe(user, SYMBOLS))

    api_client.put(f"/saved-lists/{scanner.saved_list_id}", {"name": "Energy", "symbols": ["OIL"]})

    assert api_client.get(f"/scanners/{scanner.id}").json()["universe_name"] == "Energy"


def test_list_that_a_scanner_uses_cannot_be_deleted(user, api_client):
    scanner = create_scanner(user, universe=create_list_universe(user, SYMBOLS))

    assert api_client.delete(f"/saved-lists/{scanner.saved_list_id}").json()["code"] == "saved_list_in_use"


def test_unused_list_is_deleted(user, api_client):
    universe = create_list_universe(user, SYMBOLS)

    api_client.delete(f"/saved-lists/{universe['value']}")

    assert not user.saved_lists.exists()
