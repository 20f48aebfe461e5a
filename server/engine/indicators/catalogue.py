from engine.indicators.categories import bands, momentum, moving_averages, oscillators, price

CANDLE_FIELD_KEYS = frozenset({"open", "high", "low", "close", "volume"})

CATEGORIES = (
    price.CATEGORY,
    moving_averages.CATEGORY,
    oscillators.CATEGORY,
    momentum.CATEGORY,
    bands.CATEGORY,
)

INDICATORS = {indicator.key: indicator for category in CATEGORIES for indicator in category.indicators}
