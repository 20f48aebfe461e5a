"""Technical ratings of instruments on their last closed candles."""

import time
from collections.abc import Sequence
from dataclasses import dataclass

from django.core.cache import cache

from apps.market.calendars import get_calendars
from apps.market.candles.reading import load_latest_candles
from apps.market.futures import resolve_contract
from apps.market.models import Instrument
from apps.market.quotes import Quote, get_quote, get_quotes
from engine.conditions import Evaluator, get_warm_up_counts
from engine.ratings import RATING_OPERANDS, Rating, TechnicalRating, compute_rating
from engine.timeframes import Timeframe

RATING_CANDLE_COUNTS = {timeframe: get_warm_up_counts(RATING_OPERANDS, timeframe)[timeframe] for timeframe in Timeframe}
SPARKLINE_CANDLE_COUNT = 30
DAILY_TREND_CACHE_SECONDS = 60


@dataclass(frozen=True, slots=True)
class TimeframeRating:
    timeframe: Timeframe
    summary: TechnicalRating
    candle_timestamp: int | None
    closes: list[float]


@dataclass(frozen=True, slots=True)
class Technicals:
    instrument: Instrument
    contract: Instrument
    quote: Quote | None
    as_of: float
    selected: TimeframeRating
    timeframes: list[TimeframeRating]


@dataclass(frozen=True, slots=True)
class OverviewRow:
    instrument: Instrument
    quote: Quote | None
    rating: Rating | None
    score: float | None
    closes: list[float]


def get_technicals(instrument: Instrument, timeframe: Timeframe) -> Technicals:
    as_of = time.time()
    contract = resolve_contract(instrument)
    ratings = rate_instruments([contract], list(Timeframe))[contract.symbol]
    return Technicals(instrument, contract, get_quote(instrument), as_of, ratings[timeframe], list(ratings.values()))


def get_overview(instruments: Sequence[Instrument]) -> list[OverviewRow]:
    """Return each instrument's price, 1D rating and recent 1D closes. The last two are cached for all users."""
    instruments_by_key = {f"technicals:daily-trend:{instrument.id}": instrument for instrument in instruments}
    trends = cache.get_many(instruments_by_key)
    if uncached := {key: instrument for key, instrument in instruments_by_key.items() if key not in trends}:
        ratings = rate_instruments(list(uncached.values()), [Timeframe.DAY_1])
        for key, instrument in uncached.items():
            daily_rating = ratings[instrument.symbol][Timeframe.DAY_1]
            trends[key] = (daily_rating.summary.rating, daily_rating.summary.score, daily_rating.closes)
        cache.set_many({key: trends[key] for key in uncached}, DAILY_TREND_CACHE_SECONDS)

    quotes = get_quotes(instruments)
    return [
        OverviewRow(instrument, quotes.get(instrument.symbol), *trends[key])
        for key, instrument in instruments_by_key.items()
    ]


def rate_instruments(
    instruments: Sequence[Instrument], timeframes: Sequence[Timeframe]
) -> dict[str, dict[Timeframe, TimeframeRating]]:
    calendars = get_calendars(instrument.exchange for instrument in instruments)
    loaded = load_latest_candles(instruments, {timeframe: RATING_CANDLE_COUNTS[timeframe] for timeframe in timeframes})

    def rate_timeframe(instrument: Instrument, timeframe: Timeframe) -> TimeframeRating:
        evaluator = Evaluator(loaded[instrument.symbol], timeframe, calendars[instrument.exchange])
        candles = evaluator.candles
        return TimeframeRating(
            timeframe=timeframe,
            summary=compute_rating(evaluator),
            candle_timestamp=candles.timestamp[-1].item() if candles else None,
            closes=candles.close[-SPARKLINE_CANDLE_COUNT:].tolist(),
        )

    return {
        instrument.symbol: {timeframe: rate_timeframe(instrument, timeframe) for timeframe in timeframes}
        for instrument in instruments
    }
