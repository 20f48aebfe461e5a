import json
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from apps.backtests.tests.builders import RULES
from apps.strategies.tests.builders import build_rules_data

CANDLE_CSV = """timestamp,open,high,low,close,volume
2024-01-02 09:15,99,99,99,99,1
2024-01-02 09:20,99,100,99,100,1
2024-01-02 09:26,100.12345,103,100,103,1
"""


@pytest.fixture
def run_command(tmp_path):
    def call_run_backtest(*options, file_name="M&M_1m.csv", **overrides):
        strategy_path, candle_path, output = tmp_path / "strategy.json", tmp_path / file_name, StringIO()
        strategy_path.write_text(json.dumps(build_rules_data(**RULES | overrides)))
        candle_path.write_text(CANDLE_CSV)
        call_command("run_backtest", strategy_path, candle_path, *options, stdout=output)
        return json.loads(output.getvalue())["results"][0]

    return call_run_backtest


def test_prints_trades_at_the_precision_of_the_file(run_command):
    result = run_command()

    assert (result["symbol"], result["trade_count"], result["trades"][0]["entry_price"]) == ("M&M", 1, 100.12345)


def test_resamples_to_the_timeframe_of_the_strategy(run_command):
    assert run_command(timeframe="5m")["trades"][0]["entry_time"] == "2024-01-02T09:25:00+05:30"


def test_slippage_is_an_option(run_command):
    assert run_command("--slippage-pct=0")["slippage"] == 0


def test_invalid_strategy_names_the_field(run_command):
    with pytest.raises(CommandError, match="stop_loss_pct"):
        run_command(stop_loss_pct=0)


def test_invalid_file_is_named(run_command):
    with pytest.raises(CommandError, match=r"prices\.csv"):
        run_command(file_name="prices.csv")
