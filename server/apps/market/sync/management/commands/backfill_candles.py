from datetime import timedelta
from typing import Any

from django.core.management.base import CommandError, CommandParser
from django.utils import timezone

from apps.market.calendars import get_calendars
from apps.market.sync.history import sync_history
from apps.market.sync.management.base import SourceCommand
from apps.market.sync.models import HistoryCoverage
from apps.market.sync.sources import SourceInstrument, list_source_instruments
from engine.timeframes import Timeframe
from integrations.errors import RequestRejectedError
from integrations.market_data import MarketDataSource

MAX_DAY_COUNT = 15_000


class Command(SourceCommand):
    help = "Fetches past 1m and 1D candles from the market data source. An interrupted run resumes where it stopped."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("symbols", nargs="*", metavar="SYMBOL", help="default: every listed instrument")
        parser.add_argument("--minute-days", type=int, default=365, help="days of 1m candles (default: %(default)s)")
        parser.add_argument("--daily-days", type=int, default=3_650, help="days of 1D candles (default: %(default)s)")
        parser.add_argument("--refetch", action="store_true", help="also fetch the days that were fetched before")

    def handle_source(self, source: MarketDataSource, options: dict[str, Any]) -> None:
        day_counts = {Timeframe.DAY_1: options["daily_days"], Timeframe.MINUTE_1: options["minute_days"]}
        if not all(1 <= day_count <= MAX_DAY_COUNT for day_count in day_counts.values()):
            raise CommandError(f"--minute-days and --daily-days must be from 1 to {MAX_DAY_COUNT}")
        today = timezone.localdate()
        first_days = {timeframe: today - timedelta(days=day_count) for timeframe, day_count in day_counts.items()}
        entries = select_instruments(source, options["symbols"])
        if options["refetch"]:
            HistoryCoverage.objects.filter(instrument__in=[entry.instrument for entry in entries]).delete()

        calendars = get_calendars()
        refused_count = 0
        for number, entry in enumerate(entries, start=1):
            label = f"[{number}/{len(entries)}] {entry.instrument.symbol}"
            try:
                candle_count = sync_history(source, entry, calendars[entry.instrument.exchange], first_days)
                self.stdout.write(f"{label}: {candle_count} candles")
            except RequestRejectedError as error:
                refused_count += 1
                self.stderr.write(f"{label}: {error}")
        if refused_count:
            raise CommandError(f"The source refused {refused_count} of {len(entries)} instruments")


def select_instruments(source: MarketDataSource, symbols: list[str]) -> list[SourceInstrument]:
    entry_by_symbol = {entry.instrument.symbol: entry for entry in list_source_instruments(source)}
    if not entry_by_symbol:
        raise CommandError("No instrument is listed at the source. Run sync_instruments first.")
    if unknown_symbols := [symbol for symbol in symbols if symbol not in entry_by_symbol]:
        raise CommandError(f"Symbols not listed at the source: {', '.join(unknown_symbols)}")
    return [entry_by_symbol[symbol] for symbol in symbols or entry_by_symbol]
