category:
  id: trend-following
  name: Trend following
  description: Join a move that is under way and stay until it turns. Expect many small losses between the long moves.

templates:
  - id: golden-cross
    name: Golden cross
    summary: Holds while the 50-day average is above the 200-day average.
    how_it_works: >-
      The 50-day average rising through the 200-day average marks a long fall turning into a rise. This buys that
      crossing and sells when it reverses. A trade can last for months.
    when_it_fails: >-
      Both averages are slow, so much of a sharp recovery is over before you buy. Signals are rare: test it over many
      years and stocks before you judge it.
    mode: advanced
    timeframe: 1D
    holding_mode: overnight
    entry:
      logic: AND
      conditions:
        - left: { key: sma, params: { period: 50 } }
          comparator: crosses_above
          right: { key: sma, params: { period: 200 } }
    exit:
      logic: OR
      conditions:
        - left: { key: sma, params: { period: 50 } }
          comparator: crosses_below
          right: { key: sma, params: { period: 200 } }
    stop_loss_pct: 10
    target_pct: 40
    sizing: risk_pct
    sizing_value: 2

  - id: supertrend-with-vwap
    name: Supertrend with VWAP
    summary: Takes a Supertrend buy only when the price is above the day's average.
    how_it_works: >-
      VWAP is the average price paid today, weighted by volume. Above it, most of today's buyers are in profit. This
      buys a Supertrend flip only there, and leaves when Supertrend flips back.
    when_it_fails: >-
      On a flat day the price keeps crossing both lines, so the filter removes few of the false signals.
    mode: advanced
    timeframe: 5m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: close }
          comparator: crosses_above
          right: { key: supertrend, params: { period: 10, factor: 3 } }
        - left: { key: close }
          comparator: '>'
          right: { key: vwap }
    exit:
      logic: OR
      conditions:
        - left: { key: close }
          comparator: crosses_below
          right: { key: supertrend, params: { period: 10, factor: 3 } }
    stop_loss_pct: 0.8
    target_pct: 2
    max_trades_per_day: 2
    quantity: 10

  - id: adx-strong-trend
    name: ADX strong trend
    summary: Buys when a rise becomes strong enough to call a trend.
    how_it_works: >-
      ADX measures how strong a trend is, and its +DI and -DI lines tell the direction. This buys as ADX passes 25
      with buyers ahead, and sells when sellers take over.
    when_it_fails: >-
      ADX rises only after a move has run for a while. A short, sharp rally can end just as it confirms the trend.
    mode: advanced
    timeframe: 1h
    holding_mode: overnight
    entry:
      logic: AND
      conditions:
        - left: { key: adx, output: adx }
          comparator: crosses_above
          right: 25
        - left: { key: adx, output: plus_di }
          comparator: '>'
          right: { key: adx, output: minus_di }
    exit:
      logic: OR
      conditions:
        - left: { key: adx, output: plus_di }
          comparator: crosses_below
          right: { key: adx, output: minus_di }
    stop_loss_pct: 2
    target_pct: 5
    quantity: 10

  - id: three-green-heikin-ashi
    name: Three green Heikin-Ashi candles
    summary: Buys after three rising smoothed candles and sells on the first red one.
    how_it_works: >-
      Heikin-Ashi candles blend each candle with the one before, which hides small wobbles. Three green ones in a row
      show steady buying. The first red one ends the trade.
    when_it_fails: >-
      Many rises last only three or four candles, so you buy at their end. It trades often, and the charges add up.
    mode: advanced
    timeframe: 30m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: heikin_ashi, output: close }
          comparator: '>'
          right: { key: heikin_ashi, output: open }
        - left: { key: heikin_ashi, output: close, offset: 1 }
          comparator: '>'
          right: { key: heikin_ashi, output: open, offset: 1 }
        - left: { key: heikin_ashi, output: close, offset: 2 }
          comparator: '>'
          right: { key: heikin_ashi, output: open, offset: 2 }
    exit:
      logic: OR
      conditions:
        - left: { key: heikin_ashi, output: close }
          comparator: '<'
          right: { key: heikin_ashi, output: open }
    stop_loss_pct: 1
    target_pct: 2.5
    max_trades_per_day: 1
    quantity: 10

  - id: ichimoku-above-the-cloud
    name: Ichimoku above the cloud
    summary: Buys a short-term upturn while the price is above the cloud.
    how_it_works: >-
      The Ichimoku cloud marks the zone where the stock traded some weeks ago. Above it, the trend is up. This buys
      when the conversion line rises through the base line there, and sells on a close under the base line.
    when_it_fails: >-
      When the cloud is thin and flat there is no trend, and the price moves through it in both directions.
    mode: advanced
    timeframe: 1D
    holding_mode: overnight
    entry:
      logic: AND
      conditions:
        - left: { key: ichimoku, output: conversion }
          comparator: crosses_above
          right: { key: ichimoku, output: base }
        - left: { key: close }
          comparator: '>'
          right: { key: ichimoku, output: span_a }
        - left: { key: close }
          comparator: '>'
          right: { key: ichimoku, output: span_b }
    exit:
      logic: OR
      conditions:
        - left: { key: close }
          comparator: crosses_below
          right: { key: ichimoku, output: base }
    stop_loss_pct: 6
    target_pct: 18
    quantity: 10
