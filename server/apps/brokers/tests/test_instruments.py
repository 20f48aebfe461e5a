from datetime import date

import httpx
import pytest

from apps.brokers import clients
from apps.brokers.errors import BrokerInstrumentUnavailableError
from apps.brokers.instruments import find_instruments, get_instrument_reference, sync_kite_mappings
from apps.market.events import instruments_synced
from apps.market.models import BrokerInstrument
from apps.market.tests.builders import create_broker_instrument, create_future, create_instrument
from engine.markets import Broker
from integrations.broker_types import InstrumentReference
from integrations.errors import TemporaryError
from integrations.http import create_http_client

MASTER_HEADER = "instrument_token,exchange_token,tradingsymbol,name,expiry,segment,exchange"


@pytest.fixture
def sync_master(db, monkeypatch):
    def sync_master(*lines):
        transport = httpx.MockTransport(lambda request: httpx.Response(200, text="\n".join(lines)))
        monkeypatch.setattr(clients, "get_http_client", lambda: create_http_client(transport))
        sync_kite_mappings()
        return dict(BrokerInstrument.objects.values_list("instrument__symbol", "token"))

    return sync_master


@pytest.mark.parametrize("root", ["M&M", "BAJAJ-AUTO", "USDINR", "GOLDM"])
def test_instrument_sync_is_followed_by_kites(broker_sandbox, db, django_capture_on_commit_callbacks, root):
    instrument = broker_sandbox.create_instrument(root)
    expected_reference = get_instrument_reference(Broker.ZERODHA, instrument)
    BrokerInstrument.objects.all().delete()

    with django_capture_on_commit_callbacks(execute=True):
        instruments_synced.send(sender=None)

    assert get_instrument_reference(Broker.ZERODHA, instrument) == expected_reference


def test_future_matches_on_its_exact_root_and_expiry(sync_master):
    create_future("GOLD", date(2099, 2, 5))

    tokens = sync_master(
        MASTER_HEADER,
        "1,101,GOLD99FEBFUT,GOLD,2099-02-05,MCX-FUT,MCX",
        "2,102,GOLDM99FEBFUT,GOLDM,2099-02-05,MCX-FUT,MCX",
        "3,103,GOLD99APRFUT,GOLD,2099-04-05,MCX-FUT,MCX",
        "4,104,GOLD99FEB90000CE,GOLD,2099-02-05,MCX-OPT,MCX",
    )

    assert tokens == {"GOLD99FEBFUT": "1"}


def test_equity_follows_a_change_of_series(sync_master):
    create_broker_instrument(create_instrument("ACME"))

    assert sync_master(MASTER_HEADER, "7,107,ACME-BE,ACME,,NSE,NSE", "8,108,ACME-N1,ACME BOND,,NSE,NSE") == {
        "ACME": "7"
    }


def test_renamed_equity_is_not_mapped_to_the_new_owner_of_its_symbol(sync_master):
    create_instrument("ACME", exchange_token="107")

    assert sync_master(MASTER_HEADER, "7,107,ACMENEW,ACME,,NSE,NSE", "8,108,ACME,OTHER,,NSE,NSE") == {"ACME": "7"}


def test_sync_removes_an_instrument_that_kite_no_longer_lists(sync_master):
    create_broker_instrument(create_instrument("ACME"))

    assert sync_master(MASTER_HEADER, "9,109,OTHER,OTHER,,NSE,NSE") == {}


def test_empty_master_keeps_the_mappings(sync_master):
    create_broker_instrument(create_instrument("ACME"), token="7")

    assert sync_master(MASTER_HEADER) == {"ACME": "7"}


def test_unparsable_master_is_a_temporary_error(sync_master):
    with pytest.raises(TemporaryError):
        sync_master("<html>", "Maintenance")


def test_expired_contract_has_no_reference(db):
    contract = create_future(expiry=date(2020, 1, 20))
    create_broker_instrument(contract)

    with pytest.raises(BrokerInstrumentUnavailableError):
        get_instrument_reference(Broker.ZERODHA, contract)


def test_reused_token_maps_to_the_unexpired_contract(db):
    current_contract = create_future("GOLDM")
    for contract in (current_contract, create_future("ZINC", date(2020, 1, 31))):
        create_broker_instrument(contract, token="1080")
    reference = InstrumentReference(exchange="MCX", trading_symbol="GOLDM", token="1080")

    assert find_instruments(Broker.ZERODHA, [reference]) == {reference: current_contract}


def test_unlisted_instrument_is_absent(db):
    create_instrument()
    reference = InstrumentReference(exchange="NFO", trading_symbol="NIFTYFUT", token="1")

    assert find_instruments(Broker.ZERODHA, [reference]) == {}


@pytest.mark.parametrize("broker", Broker)
def test_bse_holding_maps_to_the_nse_equity(broker_sandbox, user, broker):
    equity = broker_sandbox.create_instrument("SBIN")
    linked = broker_sandbox.link_account(user, broker)
    linked.script(holdings=[{"symbol": "SBIN", "quantity": 1, "average_price": 800, "exchange": "BSE"}])

    [holding] = clients.get_reader(linked.link).list_holdings()

    assert find_instruments(broker, [holding.instrument]) == {holding.instrument: equity}
