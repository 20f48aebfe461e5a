import pytest

from apps.market.tests.builders import create_future, create_instruments, set_quote
from apps.strategies.tests.builders import build_strategy_data
from engine.markets import Segment

pytestmark = pytest.mark.usefixtures("reliance")


def get_preview(api_client, **overrides):
    return api_client.post("/strategies/preview", build_strategy_data(**overrides)).json()


@pytest.mark.parametrize(
    ("sizing", "sizing_value", "price", "expected_quantity"),
    [("risk_pct", 1, 500, 100), ("risk_pct", 0.7, 100, 350), ("capital_pct", 10, 300, 33), ("fixed_qty", None, 50, 10)],
)
def test_quantity_is_sized_at_the_last_price(api_client, reliance, sizing, sizing_value, price, expected_quantity):
    set_quote(reliance, price)

    [row] = get_preview(api_client, sizing=sizing, sizing_value=sizing_value, stop_loss_pct=2)["quantities"]

    assert (row["quantity"], row["position_value"]) == (expected_quantity, expected_quantity * price)


def test_future_is_sized_in_lots(api_client):
    future = create_future(contract_multiplier=10)
    set_quote(future, 6000)

    [row] = get_preview(api_client, instruments=[future.symbol], sizing="risk_pct", sizing_value=1)["quantities"]

    assert (row["quantity"], row["position_value"]) == (1, 60_000)


def test_zero_quantity_warning_names_the_first_instruments(api_client):
    instruments = create_instruments(5)
    for instrument in instruments:
        set_quote(instrument, 5000)
    symbols = [instrument.symbol for instrument in instruments]

    preview = get_preview(api_client, instruments=symbols, sizing="capital_pct", sizing_value=1)

    assert "0 for STOCK000, STOCK001, STOCK002 and 2 more," in preview["zero_quantity_warning"]


def test_instrument_without_a_price_has_no_quantity_and_no_warning(api_client):
    preview = get_preview(api_client, sizing="capital_pct", sizing_value=1)

    assert (preview["quantities"][0]["quantity"], preview["zero_quantity_warning"]) == (None, None)


@pytest.mark.parametrize(
    ("timeframe", "square_off_time", "expected_time"),
    [("5m", None, "15:05"), ("1h", None, "14:15"), ("15m", "14:40", "14:30"), ("5m", "15:25", "15:05")],
)
def test_square_off_is_the_last_candle_close_before_the_cutoff(api_client, timeframe, square_off_time, expected_time):
    preview = get_preview(api_client, timeframe=timeframe, square_off_time=square_off_time)

    assert preview["square_offs"] == [{"exchange": "NSE", "time": expected_time}]


def test_each_exchange_has_its_own_square_off(api_client):
    currency = create_future("USDINR", segment=Segment.CURRENCY_FUTURE)

    preview = get_preview(api_client, instruments=["RELIANCE", currency.symbol])

    assert preview["square_offs"] == [{"exchange": "CDS", "time": "16:25"}, {"exchange": "NSE", "time": "15:05"}]


def test_overnight_strategy_has_no_square_off(api_client):
    assert get_preview(api_client, holding_mode="overnight")["square_offs"] == []
