from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal

import pytest
from django.core.management import CommandError, call_command

from apps.market.futures import resolve_contract
from apps.market.models import BrokerInstrument, Instrument, MarketIndex
from apps.market.sync.errors import SyncError
from apps.market.sync.instruments import store_listings
from apps.market.sync.sources import list_source_instruments
from apps.market.tests.builders import create_instrument
from engine.markets import Broker, Segment
from integrations.market_data import Listing

pytestmark = pytest.mark.django_db

EQUITY = Listing(
    key="NSE_EQ|INE000A01001",
    isin="INE000A01001",
    trading_symbol="ALPHA",
    exchange_token="1",
    name="ALPHA LTD",
    segment=Segment.EQUITY,
    lot_size=1,
    tick_size=Decimal("0.1"),
    contract_multiplier=1,
    freeze_quantity=None,
)
FUTURE = replace(
    EQUITY, key="MCX_FO|2", isin="", segment=Segment.COMMODITY_FUTURE, root="ZINC", expiry=date(2099, 1, 30)
)


def store_master(*listings):
    return store_listings(list(listings), Broker.UPSTOX)


def get_symbol_by_key():
    return dict(BrokerInstrument.objects.values_list("token", "instrument__symbol"))


def test_command_creates_contracts_that_a_dynamic_contract_resolves_to(market_sandbox):
    call_command("sync_instruments")

    contract = resolve_contract(Instrument.objects.get(symbol="USDINR-FUT", contract_multiplier=1000))
    assert (contract.symbol, contract.tick_size) == ("USDINR27JANFUT", Decimal("0.0025"))


def test_command_names_the_missing_token(settings):
    settings.UPSTOX_MARKET_DATA_TOKEN = ""

    with pytest.raises(CommandError, match="UPSTOX_MARKET_DATA_TOKEN"):
        call_command("sync_instruments")


def test_imported_equity_is_matched_by_symbol_and_keeps_its_name_and_sector():
    create_instrument("ALPHA", name="Alpha Industries", sector="Power")

    store_master(EQUITY)

    assert Instrument.objects.values_list("name", "sector", "isin").get() == ("Alpha Industries", "Power", EQUITY.isin)


def test_renamed_equity_keeps_its_symbol_and_trades_under_the_new_one():
    store_master(EQUITY)

    store_master(replace(EQUITY, trading_symbol="BETA"))

    assert BrokerInstrument.objects.values_list("instrument__symbol", "trading_symbol").get() == ("ALPHA", "BETA")


def test_new_isin_stays_the_same_equity():
    store_master(EQUITY)

    store_master(replace(EQUITY, isin="INE000A01019", key="NSE_EQ|INE000A01019"))

    assert get_symbol_by_key() == {"NSE_EQ|INE000A01019": "ALPHA"}


def test_company_that_takes_over_a_former_symbol_does_not_inherit_its_history():
    store_master(EQUITY)

    store_master(replace(EQUITY, isin="INE999Z01001", key="NSE_EQ|OTHER"), replace(EQUITY, trading_symbol="BETA"))

    assert get_symbol_by_key() == {EQUITY.key: "ALPHA"}


def test_reused_key_belongs_only_to_the_new_contract():
    store_master(replace(FUTURE, expiry=date(2020, 1, 30)))

    store_master(replace(FUTURE, root="LEAD"))

    assert BrokerInstrument.objects.get().instrument.symbol == "LEAD99JANFUT"
    assert not Instrument.objects.get(symbol="ZINC20JANFUT").is_active


def test_expiry_that_the_exchange_moved_stays_the_same_contract():
    store_master(FUTURE)

    store_master(replace(FUTURE, expiry=FUTURE.expiry - timedelta(days=1)))

    assert Instrument.objects.get(is_dynamic=False).expiry == date(2099, 1, 29)


def test_trade_for_trade_series_keeps_a_known_equity_and_adds_no_other():
    store_master(EQUITY)
    restricted = replace(EQUITY, is_trade_for_trade=True)

    store_master(restricted, replace(restricted, trading_symbol="GAMMA", isin="INE999Z01001"))

    assert Instrument.objects.get().is_active


def test_incomplete_master_delists_nothing():
    store_master(EQUITY, FUTURE)

    with pytest.raises(SyncError, match="incomplete"):
        store_master()

    assert not Instrument.objects.filter(is_active=False).exists()


def test_futures_and_index_members_come_first(market_sandbox):
    market_sandbox.store_instruments("ABB", "WIPRO", "SILVER")
    MarketIndex.objects.create(name="Nifty 50").members.add(Instrument.objects.get(symbol="WIPRO"))

    symbols = [instrument.symbol for _, instrument in list_source_instruments(market_sandbox.source)]

    assert symbols == ["SILVER27MARFUT", "SILVER27MAYFUT", "WIPRO", "ABB"]
