import json
from pathlib import Path
from typing import Any

import pandas as pd
from django.core.management.base import BaseCommand, CommandError, CommandParser

from apps.market.errors import CandleDataError
from apps.market.importing.candle_files import REGULAR_NSE_CALENDAR, parse_file_name, read_candle_file
from engine.conditions import ConditionError, Evaluator, Operand, parse_operand, prefix_error_path, validate_operand
from engine.ist import to_datetime
from engine.resampling import resample_candles
from engine.timeframes import Timeframe

TIMESTAMP_COLUMN = "timestamp"


class Command(BaseCommand):
    help = "Print the values of operands on a candle file as CSV, with an empty cell where a value is undefined."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("operands_path", type=Path, metavar="OPERANDS.json", help="a {name: operand} object")
        parser.add_argument("candle_path", type=Path, metavar="FILE", help="SYMBOL_1m.csv or SYMBOL_1D.csv, or .csv.gz")
        parser.add_argument("--timeframe", type=Timeframe, choices=list(Timeframe), help="default: the file's")

    def handle(self, *, operands_path: Path, candle_path: Path, timeframe: Timeframe | None, **_: Any) -> None:
        try:
            evaluator = self.build_evaluator(candle_path, timeframe)
        except CandleDataError as error:
            raise CommandError(f"{candle_path}: {error}") from error
        try:
            operands = read_operands(operands_path, evaluator.timeframe)
        except (OSError, ValueError) as error:
            raise CommandError(f"{operands_path}: {error}") from error

        table = pd.DataFrame(
            {name: evaluator.compute_operand(operand) for name, operand in operands.items()},
            index=[to_datetime(timestamp).isoformat() for timestamp in evaluator.candles.timestamp.tolist()],
        )
        self.stdout.write(table.to_csv(index_label=TIMESTAMP_COLUMN, lineterminator="\n"))

    def build_evaluator(self, candle_path: Path, timeframe: Timeframe | None) -> Evaluator:
        _symbol, file_timeframe = parse_file_name(candle_path)
        timeframe = timeframe or file_timeframe
        if timeframe.seconds < file_timeframe.seconds:
            raise CandleDataError(f"--timeframe {timeframe} cannot be built from {file_timeframe} candles")
        candle_file = read_candle_file(candle_path)
        for note in candle_file.notes:
            self.stderr.write(f"{candle_path}: {note}")
        candles = resample_candles(candle_file.candles, timeframe, REGULAR_NSE_CALENDAR)
        return Evaluator({timeframe: candles}, timeframe, REGULAR_NSE_CALENDAR)


def read_operands(path: Path, timeframe: Timeframe) -> dict[str, Operand]:
    data = json.loads(path.read_bytes())
    if not isinstance(data, dict) or TIMESTAMP_COLUMN in data:
        raise ConditionError(f"expected a {{name: operand}} object in which no name is {TIMESTAMP_COLUMN!r}")
    operands = {}
    for name, operand_data in data.items():
        with prefix_error_path(name):
            operands[name] = parse_operand(operand_data)
            validate_operand(operands[name], timeframe)
    return operands
