"""Textbook definitions in pandas and plain Python. They share no code with the engine or with TA-Lib."""

import numpy as np
import pandas as pd


def compute_sma(series, period):
    return series.rolling(period).mean()


def compute_ema(series, *periods):
    for period in periods:
        series = series.ewm(span=period, adjust=False).mean()
    return series


def compute_rma(series, period):
    return series.ewm(alpha=1 / period, adjust=False).mean()


def average_weighted(series, weights):
    return sum(weight * series.shift(age) for age, weight in enumerate(reversed(weights))) / sum(weights)


def compute_wma(series, period):
    return average_weighted(series, range(1, period + 1))


def divide_sums(numerator, denominator, period):
    return numerator.rolling(period).sum() / denominator.rolling(period).sum()


def compute_change(series):
    return series.diff().round(9)


def compute_roc(series, period):
    return 100 * series.pct_change(period)


def compute_stdev(series, period):
    return series.rolling(period).std(ddof=0)


def compute_mean_deviation(series, period):
    return sum((series.shift(age) - compute_sma(series, period)).abs() for age in range(period)) / period


def compute_rank(series, period):
    return 100 * sum(series.shift(age) <= series + 1e-11 for age in range(1, period + 1)) / period


def compute_slope(series, period):
    times = np.arange(period) - (period - 1) / 2
    return sum(time * series.shift(age) for age, time in enumerate(reversed(times))) / (times**2).sum()


def compute_rsi(series, period):
    gain, loss = series.diff().clip(lower=0), -series.diff().clip(upper=0)
    return 100 - 100 / (1 + compute_rma(gain, period) / compute_rma(loss, period))


def compute_highest(series, period):
    return series.rolling(period).max()


def compute_lowest(series, period):
    return series.rolling(period).min()


def compute_span(high, low, period):
    return compute_highest(high, period) - compute_lowest(low, period)


def compute_midpoint(candles, period):
    return (compute_highest(candles.high, period) + compute_lowest(candles.low, period)) / 2


def compute_stochastic(close, high, low):
    return add_signal(
        compute_sma(100 * (close - compute_lowest(low, 14)) / compute_span(high, low, 14), 3), compute_sma, 3
    )


def add_signal(line, smooth, *arguments):
    return line, smooth(line, *arguments)


def add_histogram(line):
    return line, compute_ema(line, 9), line - compute_ema(line, 9)


def build_bands(middle, distance):
    return middle + distance, middle, middle - distance


def run_recursion(step, initial, *columns):
    """Return the successive results of `step(previous_result, *row)`, skipping rows with an undefined value."""
    results, value = {}, initial
    for index, *row in pd.concat(columns, axis=1).dropna().itertuples(name=None):
        results[index] = value = step(value, *row)
    return pd.Series(results)


def compute_efficiency(close):
    return close.diff(10).abs() / close.diff().abs().rolling(10).sum()


def compute_kama(close):
    weights = (compute_efficiency(close) * (2 / 3 - 2 / 31) + 2 / 31) ** 2
    return run_recursion(lambda kama, price, weight: kama + weight * (price - kama), close.iloc[0], close, weights)


def compute_t3(series):
    for _ in range(3):
        series = 1.7 * compute_ema(series, 5) - 0.7 * compute_ema(series, 5, 5)
    return series


def compute_heikin_ashi(candles):
    opens = run_recursion(lambda previous, close: (previous + close) / 2, 0, candles.ohlc4.shift())
    prices = pd.concat([opens, candles.high, candles.low, candles.ohlc4], axis=1).sort_index()
    return opens, prices.max(axis=1), prices.min(axis=1), candles.ohlc4


def compute_fisher(price):
    def smooth_position(previous, position):
        value = 0.66 * (position - 0.5) + 0.67 * previous
        return 0.999 if value > 0.99 else -0.999 if value < -0.99 else value

    values = run_recursion(smooth_position, 0, (price - compute_lowest(price, 9)) / compute_span(price, price, 9))
    line = run_recursion(lambda previous, value: (np.log((1 + value) / (1 - value)) + previous) / 2, 0, values)
    return line, line.shift()


def compute_connors_rsi(close):
    direction = np.sign(close.diff())
    streak = direction.groupby((direction != direction.shift()).cumsum()).cumsum()
    return (compute_rsi(close, 3) + compute_rsi(streak, 2) + compute_rank(compute_roc(close, 1), 100)) / 3


def compute_adx(candles):
    up, down = compute_change(candles.high), -compute_change(candles.low)
    plus, minus = (
        100 * compute_rma(move.where((move > other) & (move > 0), 0), 14) / compute_rma(candles.true_range, 14)
        for move, other in ((up, down), (down, up))
    )
    return 100 * compute_rma((plus - minus).abs() / (plus + minus), 14), plus, minus


def compute_supertrend(candles):
    basic_upper, _, basic_lower = build_bands(candles.hl2, 3 * compute_rma(candles.true_range, 10))
    upper, lower, line = np.inf, 0, [np.inf]
    rows = zip(basic_upper, basic_lower, candles.close, candles.close.shift(), strict=True)
    for new_upper, new_lower, close, previous_close in rows:
        was_downtrend = line[-1] == upper
        upper = new_upper if new_upper < upper or previous_close > upper else upper
        lower = new_lower if new_lower > lower or previous_close < lower else lower
        is_downtrend = close <= upper if was_downtrend else close < lower
        line.append(upper if is_downtrend else lower)
    return pd.Series(line)


def compute_parabolic_sar(candles):
    """Negate the prices during a downtrend, so that one set of rules serves both directions."""
    prices_by_sign = {1: (list(candles.high), list(candles.low)), -1: (list(-candles.low), list(-candles.high))}
    sign, stop, extreme, acceleration, stops = 1, candles.low.iloc[0], candles.high.iloc[1], 0.02, []
    for index in range(2, len(candles)):
        high, low = prices_by_sign[sign]
        stop += acceleration * (extreme - stop)
        if round(stop, 9) > low[index]:
            sign, stop, extreme, acceleration = -sign, -max(extreme, high[index]), -low[index], 0.02
        elif high[index] > extreme:
            extreme, acceleration = high[index], min(acceleration + 0.02, 0.2)
        stop = min(stop, *prices_by_sign[sign][1][index - 2 : index])
        stops.append(sign * stop)
    return pd.Series(stops)


def compute_vwap(candles, prices):
    return (prices * candles.volume).groupby(candles.day).cumsum() / candles.volume.groupby(candles.day).cumsum()


def aggregate_prices(candles, periods):
    return candles.groupby(periods).agg({"open": "first", "high": "max", "low": "min", "close": "last"})


def get_previous_prices(candles, frequency="D"):
    """Return the open, high, low and close of the period before each candle's."""
    periods = candles.day.dt.to_period(frequency)
    return tuple(periods.map(column) for _, column in aggregate_prices(candles, periods).shift().items())


def compute_52_week_range(candles):
    daily = aggregate_prices(candles, candles.day).rolling("364D")
    return candles.day.map(daily.high.max().shift()), candles.day.map(daily.low.min().shift())


def compute_average_day_range(candles):
    daily = aggregate_prices(candles, candles.day)
    return candles.day.map(compute_sma(daily.high - daily.low, 14).shift())


def compute_pivot_levels(candles):
    """Return the outputs of each pivot indicator by its key."""
    opens, high, low, close = get_previous_prices(candles)
    pivot, middle, span = (high + low + close) / 3, (high + low) / 2, high - low
    top, bottom = np.maximum(middle, 2 * pivot - middle), np.minimum(middle, 2 * pivot - middle)
    total = (
        (high + low + 2 * close).mask(close > opens, 2 * high + low + close).mask(close < opens, high + 2 * low + close)
    )

    def build_levels(center):
        return (
            center,
            2 * center - low,
            2 * center - high,
            center + span,
            center - span,
            high + 2 * (center - low),
            low - 2 * (high - center),
        )

    return {
        "cpr": (top, pivot, bottom, 100 * (top - bottom) / pivot),
        "pivot_standard": build_levels(pivot),
        "pivot_woodie": build_levels((high + low + 2 * candles.day_open) / 4),
        "pivot_camarilla": (pivot, *(close + 1.1 * span / divisor for divisor in (12, -12, 6, -6, 4, -4, 2, -2))),
        "pivot_fibonacci": (pivot, *(pivot + ratio * span for ratio in (0.382, -0.382, 0.618, -0.618, 1, -1))),
        "pivot_demark": (total / 4, total / 2 - low, total / 2 - high),
    }
