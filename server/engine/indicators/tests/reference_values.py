"""The expected outputs of every indicator at its default parameters, by key."""

import numpy as np
import pandas as pd

from engine.candles import Candle
from engine.indicators.tests.reference_functions import (
    add_histogram,
    add_signal,
    average_weighted,
    build_bands,
    compute_52_week_range,
    compute_adx,
    compute_average_day_range,
    compute_change,
    compute_connors_rsi,
    compute_efficiency,
    compute_ema,
    compute_fisher,
    compute_heikin_ashi,
    compute_highest,
    compute_kama,
    compute_lowest,
    compute_mean_deviation,
    compute_midpoint,
    compute_parabolic_sar,
    compute_pivot_levels,
    compute_rank,
    compute_rma,
    compute_roc,
    compute_rsi,
    compute_slope,
    compute_sma,
    compute_span,
    compute_stdev,
    compute_stochastic,
    compute_supertrend,
    compute_t3,
    compute_vwap,
    compute_wma,
    divide_sums,
    get_previous_prices,
    run_recursion,
)


def compute_expected_values(source_candles):
    candles = pd.DataFrame(dict(zip(Candle._fields, source_candles.columns, strict=True)))
    high, low, close = candles.high, candles.low, candles.close
    candles["time"] = pd.to_datetime(candles.timestamp, unit="s") + pd.Timedelta("5h30min")
    candles["day"] = candles.time.dt.normalize()
    candles["day_open"] = candles.open.groupby(candles.day).transform("first")
    candles["hl2"] = (high + low) / 2
    candles["hlc3"] = (high + low + close) / 3
    candles["ohlc4"] = (candles.open + high + low + close) / 4
    candles["body"] = close - candles.open
    candles["range"] = high - low
    candles["true_range"] = pd.concat([high - low, high - close.shift(), low - close.shift()], axis=1).abs().max(axis=1)
    sections = (
        compute_prices,
        compute_averages,
        compute_trends,
        compute_oscillators,
        compute_momentum,
        compute_day_levels,
        compute_pivot_levels,
        compute_volatility,
        compute_volumes,
    )
    return {key: values for compute_section in sections for key, values in compute_section(candles).items()}


def compute_prices(candles):
    body_prices = candles[["open", "close"]]
    return {
        **{field: candles[field] for field in ("open", "high", "low", "close", "volume")},
        "highest": compute_highest(candles.high, 20),
        "lowest": compute_lowest(candles.low, 20),
        "heikin_ashi": compute_heikin_ashi(candles),
        "typical_price": candles.hlc3,
        "median_price": candles.hl2,
        "average_price": candles.ohlc4,
        "weighted_close": (candles.hl2 + candles.close) / 2,
        "candle_range": candles.range,
        "candle_body": candles.body.abs(),
        "candle_wick": (candles.high - body_prices.max(axis=1), body_prices.min(axis=1) - candles.low),
        "internal_bar_strength": (candles.close - candles.low) / candles.range,
    }


def compute_averages(candles):
    close = candles.close
    return {
        "sma": compute_sma(close, 20),
        "ema": compute_ema(close, 20),
        "wma": compute_wma(close, 20),
        "rma": compute_rma(close, 14),
        "hma": compute_wma(2 * compute_wma(close, 4) - compute_wma(close, 9), 3),
        "vwma": divide_sums(close * candles.volume, candles.volume, 20),
        "dema": 2 * compute_ema(close, 9) - compute_ema(close, 9, 9),
        "tema": 3 * compute_ema(close, 9) - 3 * compute_ema(close, 9, 9) + compute_ema(close, 9, 9, 9),
        "trima": average_weighted(close, [*range(1, 11), *range(10, 0, -1)]),
        "alma": average_weighted(close, [np.exp(-((index - 6.8) ** 2) / 4.5) for index in range(9)]),
        "kama": compute_kama(close),
        "t3": compute_t3(close),
        "zlema": compute_ema(close + close.diff(9), 20),
        "linear_regression": compute_sma(close, 25) + 12 * compute_slope(close, 25),
        "median": close.rolling(14).median(),
        "mcginley": run_recursion(lambda mean, price: mean + (price - mean) / (14 * (price / mean) ** 4), 200, close),
    }


def compute_trends(candles):
    high, low, close, true_range = candles.high, candles.low, candles.close, candles.true_range
    conversion, base, span_b = (compute_midpoint(candles, period) for period in (9, 26, 52))
    aroon_up = 100 * high.rolling(15).apply(np.argmax, raw=True) / 14
    aroon_down = 100 * low.rolling(15).apply(np.argmin, raw=True) / 14
    atr_10, atr_22 = compute_rma(true_range, 10), compute_rma(true_range, 22)
    return {
        "supertrend": compute_supertrend(candles),
        "parabolic_sar": compute_parabolic_sar(candles),
        "adx": compute_adx(candles),
        "ichimoku": (conversion, base, (conversion + base).shift(26) / 2, span_b.shift(26)),
        "alligator": tuple(compute_rma(candles.hl2, period).shift(lag) for period, lag in ((13, 8), (8, 5), (5, 3))),
        "aroon": (aroon_up, aroon_down),
        "aroon_oscillator": aroon_up - aroon_down,
        "vortex": tuple(divide_sums(move.abs(), true_range, 14) for move in (high - low.shift(), low - high.shift())),
        "choppiness": 100 * np.log10(true_range.rolling(14).sum() / compute_span(high, low, 14)) / np.log10(14),
        "linear_regression_slope": compute_slope(close, 14),
        "efficiency_ratio": compute_efficiency(close),
        "vertical_horizontal_filter": compute_span(close, close, 28) / close.diff().abs().rolling(28).sum(),
        "chandelier_exit": (compute_highest(high, 22) - 3 * atr_22, compute_lowest(low, 22) + 3 * atr_22),
        "chande_kroll_stop": (
            compute_lowest(compute_lowest(low, 10) + atr_10, 9),
            compute_highest(compute_highest(high, 10) - atr_10, 9),
        ),
    }


def compute_oscillators(candles):
    high, low, close, hlc3 = candles.high, candles.low, candles.close, candles.hlc3
    rsi = compute_rsi(close, 14)
    flow, flow_change = hlc3 * candles.volume, compute_change(hlc3)
    pressure = close - np.minimum(low, close.shift())
    weights = [1, 2, 2, 1]
    vigor = divide_sums(average_weighted(candles.body, weights), average_weighted(candles.range, weights), 10)
    wave = hlc3 - compute_ema(hlc3, 10)
    smi = compute_ema(close - compute_midpoint(candles, 10), 3, 3) / compute_ema(compute_span(high, low, 10), 3, 3)
    return {
        "rsi": rsi,
        "stochastic": compute_stochastic(close, high, low),
        "stochastic_rsi": compute_stochastic(rsi, rsi, rsi),
        "cci": (hlc3 - compute_sma(hlc3, 20)) / (0.015 * compute_mean_deviation(hlc3, 20)),
        "williams_r": 100 * (close - compute_highest(high, 14)) / compute_span(high, low, 14),
        "mfi": 100 - 100 / (1 + divide_sums(flow * (flow_change > 0), flow * (flow_change < 0), 14)),
        "cmo": 100 * close.diff(9) / close.diff().abs().rolling(9).sum(),
        "ultimate_oscillator": sum(
            400 / period * divide_sums(pressure, candles.true_range, period) for period in (7, 14, 28)
        ),
        "connors_rsi": compute_connors_rsi(close),
        "stochastic_momentum": add_signal(200 * smi, compute_ema, 3),
        "fisher_transform": compute_fisher(candles.hl2),
        "relative_vigor": add_signal(vigor, average_weighted, weights),
        "wave_trend": add_signal(compute_ema(wave / (0.015 * compute_ema(wave.abs(), 10)), 21), compute_sma, 4),
        "intraday_momentum": 50 + 50 * divide_sums(candles.body, candles.body.abs(), 14),
        "percent_rank": compute_rank(close, 100),
        "z_score": (close - compute_sma(close, 20)) / compute_stdev(close, 20),
    }


def compute_momentum(candles):
    close = candles.close
    awesome = compute_sma(candles.hl2, 5) - compute_sma(candles.hl2, 34)
    bull, bear = candles.high - compute_ema(close, 13), candles.low - compute_ema(close, 13)
    short_terms = compute_roc(close, 10) + 2 * compute_roc(close, 15) + 3 * compute_roc(close, 20)
    tsi = 100 * compute_ema(close.diff(), 25, 13) / compute_ema(close.diff().abs(), 25, 13)
    return {
        "macd": add_histogram(compute_ema(close, 12) - compute_ema(close, 26)),
        "ppo": add_histogram(100 * (compute_ema(close, 12) / compute_ema(close, 26) - 1)),
        "momentum": close.diff(10),
        "roc": compute_roc(close, 9),
        "awesome_oscillator": awesome,
        "accelerator_oscillator": awesome - compute_sma(awesome, 5),
        "tsi": add_signal(tsi, compute_ema, 13),
        "trix": 10_000 * compute_ema(np.log(close), 18, 18, 18).diff(),
        "kst": add_signal(compute_sma(short_terms, 10) + 4 * compute_sma(compute_roc(close, 30), 15), compute_sma, 9),
        "coppock": compute_wma(compute_roc(close, 14) + compute_roc(close, 11), 10),
        "dpo": close - compute_sma(close, 21).shift(11),
        "bull_bear_power": (bull + bear, bull, bear),
        "balance_of_power": candles.body / candles.range,
        "qstick": compute_sma(candles.body, 10),
        "psychological_line": 100 * compute_sma(close.diff() > 0, 12),
    }


def compute_day_levels(candles):
    sessions = candles.groupby("day")
    vwap = compute_vwap(candles, candles.hlc3)
    first_high, first_low = sessions.high.transform("first"), sessions.low.transform("first")
    previous_close = get_previous_prices(candles)[-1]
    return {
        "vwap": vwap,
        "vwap_bands": build_bands(vwap, (compute_vwap(candles, candles.hlc3**2) - vwap**2).abs() ** 0.5),
        "opening_range": (first_high, first_low, first_high - first_low),
        "session": (candles.day_open, sessions.high.cummax(), sessions.low.cummin()),
        "gap_pct": 100 * (candles.day_open / previous_close - 1),
        "day_change_pct": 100 * (candles.close / previous_close - 1),
        "session_volume": sessions.volume.cumsum(),
        "twap": sessions.ohlc4.expanding().mean(),
        "session_minutes": 15 * (sessions.cumcount() + 1),
        "day_of_week": candles.time.dt.day_of_week + 1,
        "previous_day": get_previous_prices(candles),
        "previous_week": get_previous_prices(candles, "W"),
        "previous_month": get_previous_prices(candles, "M"),
        "week_52": compute_52_week_range(candles),
        "average_day_range": compute_average_day_range(candles),
    }


def compute_volatility(candles):
    close, true_range = candles.close, candles.true_range
    mean, stdev = compute_sma(close, 20), compute_stdev(close, 20)
    up, down = (compute_ema(compute_stdev(close, 10) * mask, 14) for mask in (close.diff() > 0, close.diff() <= 0))
    return {
        "bollinger": build_bands(mean, 2 * stdev),
        "bollinger_percent_b": 0.5 + (close - mean) / (4 * stdev),
        "bollinger_width": 400 * stdev / mean,
        "keltner": build_bands(compute_ema(close, 20), 2 * compute_ema(true_range, 20)),
        "donchian": build_bands(compute_midpoint(candles, 20), compute_span(candles.high, candles.low, 20) / 2),
        "envelope": (1.1 * mean, mean, 0.9 * mean),
        "starc": build_bands(compute_sma(close, 6), 2 * compute_rma(true_range, 15)),
        "atr": compute_rma(true_range, 14),
        "atr_pct": 100 * compute_rma(true_range, 14) / close,
        "true_range": true_range,
        "stdev": stdev,
        "mean_deviation": compute_mean_deviation(close, 20),
        "historical_volatility": 100 * compute_stdev(np.log(close / close.shift()), 10) * 365**0.5,
        "chaikin_volatility": compute_roc(compute_ema(candles.range, 10), 10),
        "mass_index": (compute_ema(candles.range, 9) / compute_ema(candles.range, 9, 9)).rolling(10).sum(),
        "relative_volatility": 100 * up / (up + down),
        "ulcer_index": 100 * compute_sma((close / compute_highest(close, 14) - 1) ** 2, 14) ** 0.5,
    }


def compute_volumes(candles):
    close, volume = candles.close, candles.volume
    flow = (volume * (2 * close - candles.high - candles.low) / candles.range).fillna(0)
    net_volume = volume * (close.diff() > 0) - volume * (close.diff() < 0)
    force = volume.where(compute_change(candles.hlc3) >= 0, -volume)
    return {
        "relative_volume": volume / compute_sma(volume, 10).shift(),
        "obv": net_volume.cumsum(),
        "accumulation_distribution": flow.cumsum(),
        "price_volume_trend": (close.pct_change() * volume).cumsum(),
        "nvi": 1000 * (close / close.shift()).where(volume.diff() < 0, 1).cumprod(),
        "pvi": 1000 * (close / close.shift()).where(volume.diff() > 0, 1).cumprod(),
        "cmf": divide_sums(flow, volume, 20),
        "chaikin_oscillator": compute_ema(flow.cumsum(), 3) - compute_ema(flow.cumsum(), 10),
        "force_index": compute_ema(close.diff() * volume, 13),
        "ease_of_movement": compute_sma(10_000 * candles.hl2.diff() * candles.range / volume, 14),
        "klinger": add_signal(compute_ema(force, 34) - compute_ema(force, 55), compute_ema, 13),
        "volume_oscillator": 100 * (compute_ema(volume, 5) / compute_ema(volume, 10) - 1),
        "net_volume": net_volume,
        "turnover": candles.hlc3 * volume,
    }
