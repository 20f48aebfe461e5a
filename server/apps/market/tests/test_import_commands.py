import pytest
from django.core.management import CommandError, call_command

from apps.market.candles.reading import load_latest_candles
from apps.market.models import Instrument, MarketIndex
from apps.market.tests.builders import create_instrument
from engine.timeframes import Timeframe

pytestmark = pytest.mark.django_db

INFY_ROW = "Infosys Ltd.,Information Technology,INFY,EQ,INE009A01021"
MAHINDRA_ROW = "Mahindra & Mahindra Ltd.,Automobile,M&M,EQ,INE101A01026"


@pytest.fixture
def write_daily_file(tmp_path):
    def write_file(prices_by_date, symbol="INFY"):
        path = tmp_path / f"{symbol}_1D.csv"
        rows = [f"{day},{price},{price},{price},{price},1" for day, price in prices_by_date.items()]
        path.write_text("\n".join(["date,open,high,low,close,volume", *rows]))
        return path

    return write_file


@pytest.fixture
def import_index(tmp_path):
    def run_command(*rows):
        path = tmp_path / "index.csv"
        path.write_text("\n".join(["Company Name,Industry,Symbol,Series,ISIN Code", *rows]))
        call_command("import_index", path, "--name", "Nifty 50")

    return run_command


def get_stored_closes():
    candles = load_latest_candles(Instrument.objects.all(), {Timeframe.DAY_1: 10})
    return {symbol: by_timeframe[Timeframe.DAY_1].close.tolist() for symbol, by_timeframe in candles.items()}


def get_member_symbols():
    return [member.symbol for member in MarketIndex.objects.get().members.all()]


def test_an_import_merges_with_stored_candles(write_daily_file):
    call_command("import_candles", write_daily_file({"2024-01-15": 100, "2024-01-16": 101}))

    call_command("import_candles", write_daily_file({"2024-01-16": 102, "2024-01-17": 103}))

    assert get_stored_closes() == {"INFY": [100, 102, 103]}


def test_an_unadjusted_split_refuses_only_its_own_file(write_daily_file, capsys):
    paths = [write_daily_file({"2024-01-15": 1000, "2024-01-16": 100}), write_daily_file({"2024-01-15": 5}, "SBIN")]

    with pytest.raises(CommandError, match="1 of 2 files refused"):
        call_command("import_candles", *paths)

    assert "--confirm-move 2024-01-16" in capsys.readouterr().err
    assert get_stored_closes() == {"SBIN": [5]}


def test_a_split_between_the_file_and_stored_candles_is_refused(write_daily_file):
    call_command("import_candles", write_daily_file({"2024-01-15": 1000}))

    with pytest.raises(CommandError):
        call_command("import_candles", write_daily_file({"2024-01-16": 100}))

    assert get_stored_closes() == {"INFY": [1000]}


def test_a_confirmed_move_is_stored(write_daily_file):
    path = write_daily_file({"2024-01-15": 1000, "2024-01-16": 100})

    call_command("import_candles", path, "--confirm-move", "2024-01-16")

    assert get_stored_closes() == {"INFY": [1000, 100]}


def test_a_move_between_sessions_a_week_apart_is_stored(write_daily_file):
    call_command("import_candles", write_daily_file({"2024-01-15": 1000, "2024-01-22": 100}))

    assert get_stored_closes() == {"INFY": [1000, 100]}


@pytest.mark.parametrize(
    ("day", "symbol", "expected_message"),
    [("2099-01-15", "INFY", "in the future"), ("2024-01-15", "GOLD24FEBFUT", "unknown contract")],
)
def test_a_file_that_cannot_be_history_is_refused(write_daily_file, capsys, day, symbol, expected_message):
    with pytest.raises(CommandError):
        call_command("import_candles", write_daily_file({day: 100}, symbol))

    assert expected_message in capsys.readouterr().err


def test_an_index_file_creates_equities_with_their_sectors(import_index):
    create_instrument("INFY")

    import_index(INFY_ROW, MAHINDRA_ROW)

    assert get_member_symbols() == ["INFY", "M&M"]
    assert [instrument.sector for instrument in Instrument.objects.all()] == ["Information Technology", "Automobile"]


def test_whitespace_in_an_index_file_is_normalised(import_index):
    import_index(INFY_ROW.replace(" ", "\N{NO-BREAK SPACE}"))

    assert Instrument.objects.get().sector == "Information Technology"


def test_a_newer_index_file_replaces_the_members(import_index):
    import_index(INFY_ROW)

    import_index(MAHINDRA_ROW)

    assert get_member_symbols() == ["M&M"]
    assert Instrument.objects.count() == 2


def test_a_renamed_equity_is_matched_by_isin(import_index):
    create_instrument("INFOSYSTCH", isin="INE009A01021")

    import_index(INFY_ROW)

    assert Instrument.objects.count() == 1


@pytest.mark.parametrize("rows", [[], [MAHINDRA_ROW, "No Symbol Ltd.,Services,,EQ,"], ["A\0B,Services,AB,EQ,"]])
def test_an_invalid_index_file_keeps_the_members(import_index, rows):
    import_index(INFY_ROW)

    with pytest.raises(CommandError):
        import_index(*rows)

    assert get_member_symbols() == ["INFY"]
