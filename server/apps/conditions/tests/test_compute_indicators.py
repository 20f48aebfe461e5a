import json
from io import StringIO

import pytest
from django.core.management import CommandError, call_command


@pytest.fixture
def run_command(tmp_path):
    def compute_indicators(operands, *options, file_name="INFY_1m.csv"):
        rows = [
            f"2024-01-01 09:{15 + index}:00,{price},{price},{price},{price},10"
            for index, price in enumerate([10, 11, 13])
        ]
        (tmp_path / file_name).write_text("\n".join(["timestamp,open,high,low,close,volume", *rows]))
        (tmp_path / "operands.json").write_text(json.dumps(operands))
        output = StringIO()
        call_command("compute_indicators", tmp_path / "operands.json", tmp_path / file_name, *options, stdout=output)
        return output.getvalue().splitlines()

    return compute_indicators


def test_prints_full_precision_and_empty_undefined_cells(run_command):
    assert run_command({"average": {"key": "sma", "params": {"period": 3}}}) == [
        "timestamp,average",
        "2024-01-01T09:15:00+05:30,",
        "2024-01-01T09:16:00+05:30,",
        f"2024-01-01T09:17:00+05:30,{34 / 3}",
    ]


def test_resamples_to_the_timeframe_option(run_command):
    assert run_command({"volume": {"key": "volume"}}, "--timeframe", "3m")[1:] == ["2024-01-01T09:15:00+05:30,30.0"]


def test_names_the_invalid_operand(run_command):
    with pytest.raises(CommandError, match=r"slow\.params\.period: Period must be"):
        run_command({"slow": {"key": "sma", "params": {"period": 501}}})


def test_refuses_operands_that_are_not_an_object(run_command):
    with pytest.raises(CommandError, match="name: operand"):
        run_command([{"key": "close"}])


def test_refuses_an_intraday_timeframe_for_a_daily_file(run_command):
    with pytest.raises(CommandError, match="cannot be built from 1D"):
        run_command({}, "--timeframe", "5m", file_name="INFY_1D.csv")
