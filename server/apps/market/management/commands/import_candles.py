import re
from argparse import ArgumentParser
from datetime import date
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.db import transaction

from apps.market.calendars import get_calendar
from apps.market.errors import CandleDataError
from apps.market.importing.candle_files import parse_file_name, read_candle_file
from apps.market.importing.candle_import import import_candles
from apps.market.models import Instrument
from engine.ist import to_date

CONTRACT_SYMBOL_PATTERN = re.compile(r".+\d\d[A-Z]{3}(\d\d)?FUT")


class Command(BaseCommand):
    help = "Store SYMBOL_1m.csv and SYMBOL_1D.csv files, gzipped or not. Each file is stored whole or not at all."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("paths", nargs="+", type=Path, metavar="FILE")
        parser.add_argument(
            "--confirm-move",
            action="append",
            default=[],
            type=date.fromisoformat,
            metavar="YYYY-MM-DD",
            help="Accept a gap of more than 40%% at this date's open. May be repeated.",
        )

    def handle(self, *, paths: list[Path], confirm_move: list[date], **_: Any) -> None:
        refused_count = 0
        for path in paths:
            try:
                self.import_file(path, confirm_move)
            except CandleDataError as error:
                refused_count += 1
                self.stderr.write(f"{path}: refused: {error}")
        if refused_count:
            raise CommandError(f"{refused_count} of {len(paths)} files refused")

    @transaction.atomic
    def import_file(self, path: Path, confirmed_move_dates: list[date]) -> None:
        symbol, timeframe = parse_file_name(path)
        is_new_symbol = not Instrument.objects.filter(symbol=symbol).exists()
        instrument = self.get_instrument(symbol)
        candle_file = read_candle_file(path, calendar=get_calendar(instrument.exchange))
        candles = candle_file.candles
        import_candles(instrument, timeframe, candles, confirmed_move_dates=confirmed_move_dates)

        first_date, last_date = to_date(candles.timestamp[0]), to_date(candles.timestamp[-1])
        self.stdout.write(f"{path}: stored {len(candles)} {timeframe} candles, {first_date} to {last_date}")
        if is_new_symbol:
            self.stdout.write(f"  created {symbol} as an NSE equity")
        for note in candle_file.notes:
            self.stdout.write(f"  {note}")

    def get_instrument(self, symbol: str) -> Instrument:
        if instrument := Instrument.objects.filter(symbol=symbol).first():
            return instrument
        if CONTRACT_SYMBOL_PATTERN.fullmatch(symbol):
            raise CandleDataError(f"unknown contract {symbol}; add it in the admin with its expiry and multiplier")
        return Instrument.objects.create(symbol=symbol, name=symbol)
