from datetime import timedelta

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from apps.market.candles.reading import load_latest_candles
from apps.market.futures import get_contract_periods
from apps.market.models import CalendarDay, Instrument
from apps.market.quotes import QuoteState, get_market_states
from apps.market.sync.tasks import refresh_calendar, refresh_instruments
from apps.market.tests.builders import create_instrument
from dev.sandbox.market import instruments
from dev.sandbox.market.tests.fixtures import TODAY
from engine.timeframes import Timeframe

pytestmark = pytest.mark.usefixtures("market_sandbox")


@pytest.fixture(autouse=True)
def shrink_market(monkeypatch):
    """Seed one equity and one futures root, because the whole market takes too long."""
    equities = [instruments.index_by_symbol(TODAY)["M&M"]]

    def list_contracts(first_day, last_day):
        return [contract for contract in instruments.list_contracts(first_day, last_day) if contract.root == "SILVER"]

    monkeypatch.setattr("dev.seed.market.list_equities", lambda: equities)
    monkeypatch.setattr("dev.seed.market.list_contracts", list_contracts)
    monkeypatch.setattr(
        "dev.sandbox.market.simulation.list_instruments", lambda day: equities + list_contracts(day, day)
    )


def load_candles(timeframe):
    return load_latest_candles(Instrument.objects.filter(symbol="M&M"), {timeframe: 100_000})["M&M"][timeframe]


def test_seed_has_60_past_sessions_of_minutes_and_5_years_of_days():
    call_command("seed_market")

    assert len(load_candles(Timeframe.MINUTE_1)) > 59 * 375 + 600
    assert len(load_candles(Timeframe.DAY_1)) > 5 * 250


def test_seeded_equity_has_its_sector_and_indices():
    call_command("seed_market")

    equity = Instrument.objects.get(symbol="M&M")
    assert equity.sector == "Automobile and Auto Components"
    assert [index.name for index in equity.indices.all()] == ["Nifty 50", "Nifty 500"]


def test_seeded_candles_equal_the_sandboxs(market_sandbox):
    key = market_sandbox.market.find_by_symbol("M&M").upstox_key

    call_command("seed_market")

    expected = market_sandbox.source.fetch_intraday_candles(key, Timeframe.MINUTE_1)
    assert load_candles(Timeframe.MINUTE_1)[-600:].to_rows() == expected.to_rows()


def test_dynamic_contract_has_expired_contracts_to_roll_through():
    call_command("seed_market")

    periods = get_contract_periods(Instrument.objects.get(symbol="SILVER-FUT"), TODAY - timedelta(days=180), TODAY)
    assert [period.contract.symbol for period in periods] == ["SILVER26SEPFUT", "SILVER26DECFUT", "SILVER27MARFUT"]


def test_later_run_catches_up_without_a_gap(time_machine):
    call_command("seed_market")
    first_count = len(load_candles(Timeframe.MINUTE_1))

    time_machine.shift(timedelta(hours=20))
    call_command("seed_market")

    assert len(load_candles(Timeframe.MINUTE_1)) == first_count + 20 * 60


def test_market_is_open_on_a_sunday_night(time_machine):
    time_machine.shift(timedelta(days=4, hours=13))

    call_command("seed_market")

    assert timezone.localdate().strftime("%A") == "Sunday"
    assert QuoteState.CLOSED not in get_market_states().values()


def test_nothing_is_seeded_when_the_simulation_is_off(monkeypatch):
    monkeypatch.setattr("dev.management.commands.seed_market.IS_MARKET_SIMULATED", False)

    call_command("seed_market")

    assert not Instrument.objects.exists()


@pytest.mark.parametrize("load_market", [lambda: call_command("seed_market"), refresh_instruments, refresh_calendar])
def test_simulated_data_stays_out_of_a_database_with_imported_instruments(load_market):
    imported = create_instrument("M&M")

    load_market()

    assert list(Instrument.objects.all()) == [imported]
    assert not imported.broker_instruments.exists()
    assert not CalendarDay.objects.filter(date=TODAY).exists()


@pytest.mark.parametrize("command", ["run_feed", "sync_instruments", "backfill_candles"])
def test_sandbox_is_no_source_for_a_database_with_imported_instruments(command):
    create_instrument("M&M")

    with pytest.raises(CommandError, match="holds real instruments"):
        call_command(command)


@pytest.mark.parametrize("arguments", [["import_candles", "M&M_1D.csv"], ["import_index", "index.csv", "--name=Index"]])
def test_import_into_a_simulated_database_is_refused(market_sandbox, arguments):
    market_sandbox.store_instruments("M&M")

    with pytest.raises(CommandError, match="SEED_MARKET_DATA=false"):
        call_command(*arguments)


def test_real_token_is_refused_on_a_simulated_database(market_sandbox, settings):
    market_sandbox.store_instruments("M&M")
    settings.UPSTOX_MARKET_DATA_TOKEN = "an-operators-token"

    with pytest.raises(CommandError, match="holds simulated prices"):
        call_command("sync_instruments")
