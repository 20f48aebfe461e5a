"""Pages of candles for the chart, with indicator values from the engine."""

import math
import time
from collections.abc import Sequence
from dataclasses import dataclass

from apps.market.calendars import get_calendar
from apps.market.candles.reading import load_candle_range, load_closed_candles
from apps.market.candles.series import merge_candles
from apps.market.futures import resolve_contract
from apps.market.models import Instrument
from apps.market.quotes import QuoteState, get_quote
from engine.calendar import TradingCalendar
from engine.candles import Candle, Candles
from engine.conditions import ConditionError, Evaluator, Operand, describe_operand, get_warm_up_counts, validate_operand
from engine.indicators.definition import VALUE_OUTPUT, Plot
from engine.ist import to_date, to_timestamp
from engine.resampling import resample_candles
from engine.timeframes import Timeframe

PAGE_CANDLE_COUNT = 300
MAX_FOCUS_CANDLE_COUNT = 3000
TRAILING_CANDLE_COUNT = 30
NSE_SESSION_SECONDS = 375 * 60


@dataclass(frozen=True, slots=True)
class IndicatorLine:
    name: str
    shape: Plot
    values: list[float | None]


@dataclass(frozen=True, slots=True)
class IndicatorSeries:
    name: str
    is_overlay: bool
    lines: list[IndicatorLine]
    error: str | None = None


@dataclass(slots=True)
class CandlePage:
    contract: Instrument
    as_of: float
    candles: list[Candle]
    indicators: list[IndicatorSeries]
    next_before: int | None
    forming_candle: Candle | None = None


def load_latest_page(instrument: Instrument, timeframe: Timeframe, operands: Sequence[Operand]) -> CandlePage:
    page = load_page(resolve_contract(instrument), timeframe, operands, before=int(time.time()))
    last_candle = build_current_candle(page.contract, timeframe, page.as_of)
    if last_candle and (not page.candles or last_candle.timestamp > page.candles[-1].timestamp):
        page.forming_candle = last_candle
    return page


def load_focus_page(
    instrument: Instrument, timeframe: Timeframe, operands: Sequence[Operand], *, focus_start: int, focus_end: int
) -> CandlePage:
    """Load the candles of a period, such as a trade, with a page before it and some candles after it."""
    return load_page(
        resolve_contract(instrument, to_date(focus_start)),
        timeframe,
        operands,
        before=focus_end,
        candle_count=PAGE_CANDLE_COUNT + min((focus_end - focus_start) // timeframe.seconds, MAX_FOCUS_CANDLE_COUNT),
        trailing_count=TRAILING_CANDLE_COUNT,
    )


def load_page(
    contract: Instrument,
    timeframe: Timeframe,
    operands: Sequence[Operand],
    *,
    before: int,
    candle_count: int = PAGE_CANDLE_COUNT,
    trailing_count: int = 0,
) -> CandlePage:
    """Load up to `candle_count` closed candles that start before `before`, and up to `trailing_count` later ones."""
    now = time.time()
    calendar = get_calendar(contract.exchange)
    warm_up_counts = get_warm_up_counts(operands, timeframe)
    candles_by_timeframe = load_closed_candles(
        [contract],
        {required_timeframe: count + candle_count for required_timeframe, count in warm_up_counts.items()},
        start_timestamp=before,
        as_of=min(int(now), estimate_end_timestamp(before, trailing_count, timeframe, calendar)),
        calendars={contract.exchange: calendar},
    )[contract.id]

    evaluator = Evaluator(candles_by_timeframe, timeframe, calendar)
    before_index = int(evaluator.candles.timestamp.searchsorted(before))
    page = slice(max(before_index - candle_count, 0), before_index + trailing_count)
    return CandlePage(
        contract=contract,
        as_of=now,
        candles=evaluator.candles[page].to_rows(),
        indicators=[compute_series(operand, evaluator, page) for operand in operands],
        next_before=evaluator.candles.timestamp[page.start].item() if page.start > 0 else None,
    )


def estimate_end_timestamp(start: int, candle_count: int, timeframe: Timeframe, calendar: TradingCalendar) -> int:
    """Return a time by which the `candle_count` candles from `start` have closed."""
    if candle_count == 0:
        return start
    session_count = math.ceil(candle_count * min(timeframe.seconds / NSE_SESSION_SECONDS, 1))
    return to_timestamp(calendar.add_trading_days(to_date(start), session_count + 1))


def compute_series(operand: Operand, evaluator: Evaluator, page: slice) -> IndicatorSeries:
    name = describe_operand(operand._replace(output=VALUE_OUTPUT.key))
    # An average of the volume or of an oscillator is not a price.
    is_overlay = operand.indicator.is_overlay and (operand.source or operand).indicator.is_overlay
    try:
        validate_operand(operand, evaluator.timeframe)
    except ConditionError as error:
        return IndicatorSeries(name, is_overlay, lines=[], error=error.message)

    lines = []
    for output in operand.indicator.outputs:
        if output.plot is not Plot.NONE:
            values = evaluator.compute_operand(operand._replace(output=output.key))[page].tolist()
            finite_values = [value if math.isfinite(value) else None for value in values]
            lines.append(IndicatorLine(output.label, output.plot, finite_values))
    return IndicatorSeries(name, is_overlay, lines)


def build_current_candle(contract: Instrument, timeframe: Timeframe, now: float) -> Candle | None:
    """Return today's last candle, closed or not, from the closed minutes and the live price."""
    calendar = get_calendar(contract.exchange)
    today, minute = to_date(now), Timeframe.MINUTE_1
    minutes = load_candle_range(
        contract, start_date=today, end_date=today, warm_up_counts={minute: 0}, as_of=now, calendar=calendar
    )[minute]
    quote = get_quote(contract)
    if quote and quote.state is QuoteState.LIVE:
        # The ticks of the current minute are not stored, so it is drawn from the previous close until it ends.
        prices = (minutes.close[-1] if minutes else quote.last_price, quote.last_price)
        current_minute = (now - now % minute.seconds, prices[0], max(prices), min(prices), prices[1], 0)
        minutes = merge_candles(minutes, Candles.from_rows([current_minute]))
    return next(iter(resample_candles(minutes, timeframe, calendar)[-1:].to_rows()), None)
