import pytest

from apps.market.tests.builders import create_dynamic_contract, create_instruments
from apps.strategies.models import Strategy
from apps.strategies.tests.builders import build_condition, build_group, build_strategy_data

pytestmark = pytest.mark.usefixtures("reliance")


def post_strategy(api_client, **overrides):
    return api_client.post("/strategies", build_strategy_data(**overrides))


def create_symbols(count):
    return [instrument.symbol for instrument in create_instruments(count)]


def test_saved_strategy_returns_every_field_that_was_sent(api_client):
    data = build_strategy_data(
        exit=build_group(build_condition(comparator="crosses_below"), logic="OR"),
        sizing="risk_pct",
        sizing_value=0.7,
        trailing_stop_pct=1.25,
        max_trades_per_day=2,
        entry_start_time="09:30",
        entry_end_time="11:00",
        square_off_time="14:30",
    )

    strategy_id = api_client.post("/strategies", data).json()["id"]

    saved = api_client.get(f"/strategies/{strategy_id}").json()
    assert {name: saved[name] for name in data} == data


def test_saved_strategy_describes_each_condition(api_client):
    entry = build_group(build_condition(left={"key": "rsi"}, right=30))

    assert post_strategy(api_client, entry=entry).data["entry_description"]["lines"] == ["RSI(14) crosses above 30"]


def test_fifty_instruments_are_accepted(api_client):
    assert post_strategy(api_client, instruments=create_symbols(50)).status_code == 201


def test_fifty_first_instrument_is_refused_with_the_limit_message(api_client):
    response = post_strategy(api_client, instruments=create_symbols(51))

    assert response.data["field_errors"] == {"instruments": "A strategy can hold at most 50 instruments."}
    assert not Strategy.objects.exists()


def test_repeated_symbol_is_stored_once(api_client):
    assert post_strategy(api_client, instruments=["RELIANCE", "RELIANCE"]).data["instruments"] == ["RELIANCE"]


@pytest.mark.parametrize(
    ("overrides", "expected_path"),
    [
        ({"name": "  "}, "name"),
        ({"name": "x" * 61}, "name"),
        ({"instruments": []}, "instruments"),
        ({"instruments": ["UNLISTED"]}, "instruments"),
        ({"entry": build_group(build_condition(), build_group())}, "entry.conditions.1"),
        ({"side": "sell", "holding_mode": "overnight"}, "holding_mode"),
        ({"side": "sell", "timeframe": "1D"}, "holding_mode"),
        ({"holding_mode": "overnight", "square_off_time": "14:00"}, "square_off_time"),
        ({"square_off_time": "09:20"}, "square_off_time"),
        ({"square_off_time": "03:15"}, "square_off_time"),
        ({"entry_start_time": "15:05"}, "entry_start_time"),
        ({"entry_end_time": "09:15"}, "entry_end_time"),
        ({"timeframe": "1h", "entry_start_time": "09:30", "entry_end_time": "10:00"}, "entry_start_time"),
        ({"timeframe": "1D", "entry_start_time": "10:00"}, "entry_start_time"),
    ],
)
def test_unusable_strategy_is_refused_on_the_field_at_fault(api_client, overrides, expected_path):
    response = post_strategy(api_client, **overrides)

    assert (response.status_code, list(response.data["field_errors"])) == (400, [expected_path])


def test_overnight_sell_of_a_future_is_accepted(api_client):
    symbols = [create_dynamic_contract().symbol]

    assert post_strategy(api_client, side="sell", holding_mode="overnight", instruments=symbols).status_code == 201


def test_evening_entry_window_is_accepted_for_a_commodity(api_client):
    symbols = [create_dynamic_contract().symbol]

    assert post_strategy(api_client, entry_start_time="18:00", instruments=symbols).status_code == 201


@pytest.mark.parametrize(
    "overrides",
    [
        {"entry": build_group(build_condition(), build_condition())},
        {"entry": build_group(build_group(build_condition()))},
        {"exit": build_group(build_condition())},
        {"sizing": "risk_pct", "sizing_value": 1},
        {"trailing_stop_pct": 1},
    ],
)
def test_basic_mode_refuses_a_setting_that_it_would_hide(api_client, overrides):
    assert list(post_strategy(api_client, mode="basic", **overrides).data["field_errors"]) == ["mode"]


def test_draft_may_lack_instruments_and_conditions(api_client):
    response = post_strategy(api_client, is_draft=True, instruments=[], entry=build_group())

    assert (response.status_code, response.data["is_draft"]) == (201, True)


def test_valid_save_ends_the_draft(api_client):
    strategy_id = post_strategy(api_client, is_draft=True, instruments=[]).data["id"]

    assert api_client.put(f"/strategies/{strategy_id}", build_strategy_data()).data["is_draft"] is False


def test_refused_save_leaves_the_strategy_unchanged(api_client):
    saved = post_strategy(api_client).json()

    api_client.put(f"/strategies/{saved['id']}", build_strategy_data(name="Renamed", stop_loss_pct=51))

    assert api_client.get(f"/strategies/{saved['id']}").json() == saved


def test_save_clears_an_omitted_optional_setting(api_client):
    strategy_id = post_strategy(api_client, trailing_stop_pct=1).data["id"]

    assert api_client.put(f"/strategies/{strategy_id}", build_strategy_data()).data["trailing_stop_pct"] is None
