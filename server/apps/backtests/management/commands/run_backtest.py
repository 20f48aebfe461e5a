import json
from collections import defaultdict
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser
from rest_framework.exceptions import ValidationError

from apps.backtests.reports import JsonObject, build_instrument_report
from apps.backtests.results import build_trade_records
from apps.backtests.serializers.backtests import MAX_SLIPPAGE_PCT
from apps.backtests.serializers.reports import BacktestSummarySerializer, BacktestTradeSerializer
from apps.common.exception_handler import flatten_errors
from apps.market.errors import CandleDataError
from apps.market.importing.candle_files import REGULAR_NSE_CALENDAR, parse_file_name, read_candle_file
from apps.strategies.serializers.rules import parse_rules
from engine.backtest.instrument import MarketModel, backtest_instrument
from engine.backtest.signals import ContractHistory
from engine.backtest.trades import DEFAULT_SLIPPAGE_PCT, CostModel
from engine.candles import Candles
from engine.markets import Broker, Exchange
from engine.resampling import resample_candles
from engine.rules import StrategyRules
from engine.timeframes import Timeframe


class Command(BaseCommand):
    help = "Backtest a strategy on candle files, as NSE equities and without a database, and print the result as JSON."
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("strategy_path", type=Path, metavar="STRATEGY.json")
        parser.add_argument("candle_paths", type=Path, nargs="+", metavar="FILE", help="SYMBOL_1m.csv or SYMBOL_1D.csv")
        parser.add_argument("--broker", type=Broker, choices=Broker, default=Broker.ZERODHA)
        parser.add_argument("--slippage-pct", type=float, default=DEFAULT_SLIPPAGE_PCT)

    def handle(
        self, *, strategy_path: Path, candle_paths: list[Path], broker: Broker, slippage_pct: float, **_: Any
    ) -> None:
        if not 0 <= slippage_pct <= MAX_SLIPPAGE_PCT:
            raise CommandError(f"--slippage-pct must be between 0 and {MAX_SLIPPAGE_PCT}, got {slippage_pct}")
        rules = read_rules(strategy_path)
        market = MarketModel(
            calendar=REGULAR_NSE_CALENDAR,
            cutoff_minutes=settings.SQUARE_OFF_CUTOFF_MINUTES[Exchange.NSE],
            costs=CostModel(broker=broker, slippage_pct=slippage_pct),
        )
        results = [
            self.backtest_symbol(symbol, candles_by_timeframe, rules, market)
            for symbol, candles_by_timeframe in self.read_candles(candle_paths).items()
        ]
        self.stdout.write(json.dumps({"results": results}, allow_nan=False))

    def read_candles(self, paths: list[Path]) -> dict[str, dict[Timeframe, Candles]]:
        """Return the candles by symbol. With both files of a symbol, daily operands use the official 1D candles."""
        candles_by_symbol: dict[str, dict[Timeframe, Candles]] = defaultdict(dict)
        for path in paths:
            try:
                symbol, timeframe = parse_file_name(path)
                candle_file = read_candle_file(path)
            except CandleDataError as error:
                raise CommandError(f"{path}: {error}") from error
            if timeframe in candles_by_symbol[symbol]:
                raise CommandError(f"{path}: {symbol} has more than one {timeframe} file")
            candles_by_symbol[symbol][timeframe] = candle_file.candles
            for note in candle_file.notes:
                self.stderr.write(f"{path}: {note}")
        return candles_by_symbol

    def backtest_symbol(
        self, symbol: str, candles_by_timeframe: dict[Timeframe, Candles], rules: StrategyRules, market: MarketModel
    ) -> JsonObject:
        if rules.timeframe not in candles_by_timeframe:
            if Timeframe.MINUTE_1 not in candles_by_timeframe:
                raise CommandError(f"{symbol}: timeframe {rules.timeframe} requires a 1m file, not a 1D file")
            candles = resample_candles(candles_by_timeframe[Timeframe.MINUTE_1], rules.timeframe, market.calendar)
            candles_by_timeframe = {**candles_by_timeframe, rules.timeframe: candles}

        result = backtest_instrument(rules, [ContractHistory(candles_by_timeframe)], market)
        if not result.has_enough_history:
            self.stderr.write(f"{symbol}: an entry operand is undefined on every candle")
        summary, _breakdown = build_instrument_report(result, rules.capital)
        return {
            "symbol": symbol,
            **BacktestSummarySerializer(summary).data,
            "trades": BacktestTradeSerializer(build_trade_records(result.trades), many=True).data,
        }


def read_rules(path: Path) -> StrategyRules:
    try:
        return parse_rules(json.loads(path.read_bytes()))
    except (OSError, ValueError, RecursionError) as error:
        raise CommandError(f"{path}: {error}") from error
    except ValidationError as error:
        problems = "; ".join(f"{field or 'strategy'}: {message}" for field, message in flatten_errors(error.detail))
        raise CommandError(f"{path}: {problems}") from error
