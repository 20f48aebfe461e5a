"""How many earlier candles a value depends on. For a recursive average, that is to a relative 1e-6."""

MIN_RECURSIVE_WARM_UP = 500
EMA_WARM_UP_PERIODS = 10
WILDER_WARM_UP_PERIODS = 20


def sum_periods(**params: float) -> int:
    """Return the sum of the integer `params`."""
    return sum(value for value in params.values() if isinstance(value, int))


def get_window_warm_up(**params: float) -> int:
    """Cover a chain of one fixed window per period, whose input reads the previous candle."""
    return sum_periods(**params) + 1


def get_ema_warm_up(**params: float) -> int:
    return max(MIN_RECURSIVE_WARM_UP, EMA_WARM_UP_PERIODS * sum_periods(**params))


def get_wilder_warm_up(**params: float) -> int:
    return max(MIN_RECURSIVE_WARM_UP, WILDER_WARM_UP_PERIODS * sum_periods(**params))
