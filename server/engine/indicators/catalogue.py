from engine.indicators.categories import (
    bands,
    earlier_days,
    momentum,
    moving_averages,
    oscillators,
    patterns,
    pivots,
    price,
    session,
    trend,
    volatility,
    volume,
)

CANDLE_FIELD_KEYS = frozenset({"open", "high", "low", "close", "volume"})

# The indicator picker shows these first.
POPULAR_KEYS = (
    "close",
    "ema",
    "sma",
    "rsi",
    "macd",
    "supertrend",
    "vwap",
    "bollinger",
    "volume",
    "previous_day",
    "opening_range",
    "cpr",
    "adx",
    "stochastic",
    "atr",
)

CATEGORIES = (
    price.CATEGORY,
    moving_averages.CATEGORY,
    trend.CATEGORY,
    oscillators.CATEGORY,
    momentum.CATEGORY,
    session.CATEGORY,
    earlier_days.CATEGORY,
    pivots.CATEGORY,
    bands.CATEGORY,
    volatility.CATEGORY,
    volume.CATEGORY,
    patterns.CATEGORY,
)

INDICATORS = {indicator.key: indicator for category in CATEGORIES for indicator in category.indicators}
