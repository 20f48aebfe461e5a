"""Evaluates a scanner's conditions on the latest closed candle of each instrument in its universe."""

import math
from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any

import numpy as np

from apps.market.calendars import get_calendars
from apps.market.candles.reading import CandlesByTimeframe
from apps.market.futures import resolve_contracts
from apps.market.models import Instrument
from apps.market.quotes import Quote, get_quotes
from apps.scanners.candles import load_scan_candles
from apps.scanners.models import Scanner, SkipReason
from apps.scanners.universes import select_members
from engine.calendar import TradingCalendar
from engine.conditions import ConditionGroup, Evaluator, Operand, get_warm_up_counts, list_operands, parse_group
from engine.timeframes import Timeframe

SPARKLINE_CANDLE_COUNT = 30


@dataclass(slots=True)
class ScanResult:
    """`matches` have the format of `ScanMatchSerializer`, without `is_new`."""

    matches: list[dict[str, Any]] = field(default_factory=list)
    skipped_symbols: defaultdict[SkipReason, list[str]] = field(default_factory=lambda: defaultdict(list))
    scanned_count: int = 0
    candle_timestamp: int = 0
    is_delayed: bool = False


def scan_universe(scanner: Scanner) -> ScanResult:
    result = ScanResult()
    instruments = {instrument.symbol: instrument for instrument in select_members(scanner)}
    contracts = resolve_contracts(instruments.values())
    for symbol in scanner.saved_list.symbols if scanner.saved_list else instruments:
        if symbol not in contracts:
            reason = SkipReason.NO_CONTRACT if symbol in instruments else SkipReason.NOT_LISTED
            result.skipped_symbols[reason].append(symbol)

    group, timeframe = parse_group(scanner.conditions), Timeframe(scanner.timeframe)
    for exchange, calendar in get_calendars(contract.exchange for contract in contracts.values()).items():
        own_contracts = {symbol: contract for symbol, contract in contracts.items() if contract.exchange is exchange}
        scan_exchange(result, own_contracts, group, timeframe, calendar)
    result.matches.sort(key=lambda match: match["symbol"])
    return result


def scan_exchange(
    result: ScanResult,
    contracts: Mapping[str, Instrument],
    group: ConditionGroup,
    timeframe: Timeframe,
    calendar: TradingCalendar,
) -> None:
    """Add one exchange's `contracts`, by their symbol in the universe, to `result`. All are tested on one candle."""
    operands = list_operands(group)
    candle_counts = get_warm_up_counts(operands, timeframe)
    candle_counts[timeframe] = max(candle_counts[timeframe], SPARKLINE_CANDLE_COUNT)
    candles = load_scan_candles(contracts.values(), candle_counts, timeframe, calendar)

    matched_evaluators = {}
    for symbol, contract in contracts.items():
        history = candles.histories[contract.symbol]
        evaluator = Evaluator(history, timeframe, calendar)
        if not history[timeframe]:
            result.skipped_symbols[SkipReason.NO_CANDLES].append(symbol)
        elif contract.symbol not in candles.current_symbols:
            result.skipped_symbols[SkipReason.NO_LATEST_CANDLE].append(symbol)
        elif evaluator.is_group_met(group):
            matched_evaluators[symbol] = evaluator
            result.scanned_count += 1
        elif is_history_short(history, candle_counts) and has_undefined_operand(evaluator, group):
            result.skipped_symbols[SkipReason.INSUFFICIENT_HISTORY].append(symbol)
        else:
            result.scanned_count += 1

    quotes = get_quotes(contracts[symbol] for symbol in matched_evaluators)
    for symbol, evaluator in matched_evaluators.items():
        contract = contracts[symbol]
        result.matches.append(build_match(symbol, contract, quotes[contract.symbol], evaluator, operands))
    result.candle_timestamp = max(result.candle_timestamp, candles.candle_timestamp)
    result.is_delayed |= candles.is_delayed


def is_history_short(history: CandlesByTimeframe, candle_counts: Mapping[Timeframe, int]) -> bool:
    return any(len(history[timeframe]) < candle_count for timeframe, candle_count in candle_counts.items())


def has_undefined_operand(evaluator: Evaluator, group: ConditionGroup) -> bool:
    return any(np.isnan(evaluator.compute_operand(operand)).all() for operand in list_operands(group))


def build_match(
    symbol: str, contract: Instrument, quote: Quote, evaluator: Evaluator, operands: list[Operand]
) -> dict[str, Any]:
    values = (evaluator.get_value(operand) for operand in operands)
    return {
        "symbol": symbol,
        "name": contract.name,
        "price_decimals": contract.price_decimals,
        "last_price": quote.last_price,
        "day_change_pct": 100 * (quote.last_price / quote.previous_close - 1) if quote.previous_close else None,
        "candle_timestamp": evaluator.candles.timestamp.item(-1),
        "closes": evaluator.candles.close[-SPARKLINE_CANDLE_COUNT:].tolist(),
        "values": [value if math.isfinite(value) else None for value in values],
    }
