"""Evaluates a scanner's conditions on the latest closed candle of each instrument in its universe."""

import math
import time
from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from typing import Any

from apps.market.calendars import get_calendars
from apps.market.candles.reading import load_latest_candles
from apps.market.candles.recent import get_last_close_timestamp
from apps.market.futures import resolve_contracts
from apps.market.models import Instrument
from apps.market.quotes import Quote, QuoteState, get_market_states, get_quotes
from apps.scanners.models import Scanner, SkipReason
from apps.scanners.schedule import list_close_timestamps
from apps.scanners.universes import select_members
from engine.backtest.signals import has_undefined_operand
from engine.calendar import TradingCalendar
from engine.conditions import ConditionGroup, Evaluator, Operand, get_warm_up_counts, list_operands, parse_group
from engine.ist import to_date, to_timestamp
from engine.timeframes import Timeframe

# The time that the feed has to store a candle's last minute. Until then the previous candle is the latest.
CANDLE_STORAGE_DELAY_SECONDS = 2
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
    now = time.time() - CANDLE_STORAGE_DELAY_SECONDS
    is_feed_stale = get_market_states({calendar.exchange: calendar})[calendar.exchange] is QuoteState.STALE
    # A candle during which the feed stopped lacks its last minutes, so it must not count as closed.
    as_of = min(now, get_last_close_timestamp(contracts.values()) or now) if is_feed_stale else now
    operands = list_operands(group)
    evaluators = load_evaluators(contracts.values(), operands, timeframe, calendar, as_of)
    candle_timestamp = max((evaluator.candles.timestamp.item(-1) for evaluator in evaluators.values()), default=0)

    matched_contracts = {}
    for symbol, contract in contracts.items():
        evaluator = evaluators.get(contract.symbol)
        if evaluator is None:
            result.skipped_symbols[SkipReason.NO_CANDLES].append(symbol)
        elif evaluator.candles.timestamp[-1] < candle_timestamp:
            result.skipped_symbols[SkipReason.NO_LATEST_CANDLE].append(symbol)
        elif evaluator.is_group_met(group):
            matched_contracts[symbol] = contract
            result.scanned_count += 1
        elif has_undefined_operand(evaluator, group):
            result.skipped_symbols[SkipReason.INSUFFICIENT_HISTORY].append(symbol)
        else:
            result.scanned_count += 1

    quotes = get_quotes(matched_contracts.values())
    result.matches += [
        build_match(symbol, contract, quotes[contract.symbol], evaluators[contract.symbol], operands)
        for symbol, contract in matched_contracts.items()
    ]
    result.candle_timestamp = max(result.candle_timestamp, candle_timestamp)
    if evaluators and (is_feed_stale or candle_timestamp < get_expected_candle_timestamp(calendar, timeframe, now)):
        result.is_delayed = True


def load_evaluators(
    contracts: Collection[Instrument],
    operands: list[Operand],
    timeframe: Timeframe,
    calendar: TradingCalendar,
    as_of: float,
) -> dict[str, Evaluator]:
    """Return an evaluator for each contract that has candles, by the contract's symbol."""
    candle_counts = get_warm_up_counts(operands, timeframe)
    candle_counts[timeframe] = max(candle_counts[timeframe], SPARKLINE_CANDLE_COUNT)
    loaded_candles = load_latest_candles(contracts, candle_counts, as_of=as_of)
    return {
        symbol: Evaluator(candles_by_timeframe, timeframe, calendar)
        for symbol, candles_by_timeframe in loaded_candles.items()
        if candles_by_timeframe[timeframe]
    }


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


def get_expected_candle_timestamp(calendar: TradingCalendar, timeframe: Timeframe, now: float) -> int:
    """Return the start of the latest candle that should be stored at `now`. Today's 1D candle may arrive late."""
    today = to_date(now)
    previous_day = calendar.add_trading_days(today, -1)
    if not timeframe.is_intraday:
        return to_timestamp(previous_day)
    return max(
        session.open_timestamp + index * timeframe.seconds
        for session in filter(None, map(calendar.get_session, (previous_day, today)))
        for index, close_timestamp in enumerate(list_close_timestamps(session, timeframe.seconds))
        if close_timestamp <= now
    )
