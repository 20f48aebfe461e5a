- id: strong-uptrend
  category: Trend
  name: Strong uptrend
  summary: The price is above its 50-day average, which is above its 200-day average.
  timeframe: 1D
  conditions:
    logic: AND
    conditions:
      - left: { key: close }
        comparator: '>'
        right: { key: ema, params: { period: 50 } }
      - left: { key: ema, params: { period: 50 } }
        comparator: '>'
        right: { key: ema, params: { period: 200 } }

- id: golden-cross
  category: Trend
  name: Golden cross
  summary: The 50-day average has just crossed above the 200-day average.
  timeframe: 1D
  conditions:
    logic: AND
    conditions:
      - left: { key: sma, params: { period: 50 } }
        comparator: crosses_above
        right: { key: sma, params: { period: 200 } }

- id: supertrend-turns-up
  category: Trend
  name: Supertrend turns up
  summary: The price has just closed above its Supertrend line.
  timeframe: 15m
  conditions:
    logic: AND
    conditions:
      - left: { key: close }
        comparator: crosses_above
        right: { key: supertrend, params: { period: 10, factor: 3 } }

- id: macd-bullish-cross
  category: Trend
  name: MACD turns up
  summary: MACD has just crossed above its signal line.
  timeframe: 1h
  conditions:
    logic: AND
    conditions:
      - left: { key: macd, output: macd }
        comparator: crosses_above
        right: { key: macd, output: signal }

- id: fifty-two-week-high
  category: Breakouts
  name: 52-week high
  summary: The close is above the highest price of the past year.
  timeframe: 1D
  conditions:
    logic: AND
    conditions:
      - left: { key: close }
        comparator: '>'
        right: { key: week_52, output: high }

- id: twenty-day-high-on-volume
  category: Breakouts
  name: 20-day high on volume
  summary: A close above last month's high, on one and a half times the usual volume.
  timeframe: 1D
  conditions:
    logic: AND
    conditions:
      - left: { key: close }
        comparator: '>'
        right: { key: highest, params: { period: 20 }, offset: 1 }
      - left: { key: volume }
        comparator: '>'
        right: { key: sma, params: { period: 20 }, source: { key: volume }, scale_factor: 1.5 }

- id: nr7
  category: Breakouts
  name: NR7
  summary: The narrowest range of the last seven days, which often comes before a larger move.
  timeframe: 1D
  conditions:
    logic: AND
    conditions:
      - left: { key: narrow_range }
        comparator: '>'
        right: 0

- id: opening-range-breakout
  category: Intraday
  name: Above the opening range
  summary: The price is above the high of the first 15 minutes, and above VWAP.
  timeframe: 5m
  conditions:
    logic: AND
    conditions:
      - left: { key: close }
        comparator: '>'
        right: { key: opening_range, params: { minutes: 15 }, output: high }
      - left: { key: close }
        comparator: '>'
        right: { key: vwap }

- id: above-previous-day-high
  category: Intraday
  name: Above yesterday's high
  summary: The price has moved past the previous session's highest price.
  timeframe: 15m
  conditions:
    logic: AND
    conditions:
      - left: { key: close }
        comparator: '>'
        right: { key: previous_day, output: high }

- id: gap-up-holding
  category: Intraday
  name: Gap up and holding
  summary: Opened at least 1% higher, and still trades above that open.
  timeframe: 5m
  conditions:
    logic: AND
    conditions:
      - left: { key: gap_pct }
        comparator: '>='
        right: 1
      - left: { key: close }
        comparator: '>'
        right: { key: session, output: open }

- id: volume-spike
  category: Intraday
  name: Volume spike
  summary: The last candle traded more than twice its usual volume.
  timeframe: 15m
  conditions:
    logic: AND
    conditions:
      - left: { key: volume }
        comparator: '>'
        right: { key: sma, params: { period: 20 }, source: { key: volume }, scale_factor: 2 }

- id: narrow-cpr
  category: Intraday
  name: Narrow CPR
  summary: Today's central pivot range is thin, which traders read as a sign of a trending day.
  timeframe: 15m
  conditions:
    logic: AND
    conditions:
      - left: { key: cpr, output: width_pct }
        comparator: '<'
        right: 0.25

- id: rsi-oversold
  category: Reversals
  name: Oversold
  summary: RSI is below 30 after a steep fall.
  timeframe: 1D
  conditions:
    logic: AND
    conditions:
      - left: { key: rsi, params: { period: 14 } }
        comparator: '<'
        right: 30

- id: rsi-overbought
  category: Reversals
  name: Overbought
  summary: RSI is above 70 after a steep rise.
  timeframe: 1D
  conditions:
    logic: AND
    conditions:
      - left: { key: rsi, params: { period: 14 } }
        comparator: '>'
        right: 70

- id: dip-in-uptrend
  category: Reversals
  name: Dip in an uptrend
  summary: RSI has fallen below 45 while the price is still above its 200-day average.
  timeframe: 1D
  conditions:
    logic: AND
    conditions:
      - left: { key: rsi, params: { period: 14 } }
        comparator: '<'
        right: 45
      - left: { key: close }
        comparator: '>'
        right: { key: sma, params: { period: 200 } }

- id: bullish-engulfing
  category: Reversals
  name: Bullish engulfing
  summary: A green candle has covered the whole body of the red one before it.
  timeframe: 1D
  conditions:
    logic: AND
    conditions:
      - left: { key: bullish_engulfing }
        comparator: '>'
        right: 0

- id: fifty-two-week-low
  category: Weakness
  name: 52-week low
  summary: The close is below the lowest price of the past year.
  timeframe: 1D
  conditions:
    logic: AND
    conditions:
      - left: { key: close }
        comparator: '<'
        right: { key: week_52, output: low }

- id: below-previous-day-low
  category: Weakness
  name: Below yesterday's low
  summary: The price is under both the previous session's low and VWAP.
  timeframe: 15m
  conditions:
    logic: AND
    conditions:
      - left: { key: close }
        comparator: '<'
        right: { key: previous_day, output: low }
      - left: { key: close }
        comparator: '<'
        right: { key: vwap }
