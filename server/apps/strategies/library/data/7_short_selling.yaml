category:
  id: short-selling
  name: Short selling
  description: Sell first and buy back later the same day, to trade a falling price.

templates:
  - id: opening-range-breakdown
    name: Opening range breakdown
    summary: Sells a break under the low of the first 30 minutes.
    how_it_works: >-
      When the price closes under the low of the first half hour and under VWAP, the morning's buyers are all losing.
      This sells once, before 13:00, and buys back by the square-off.
    when_it_fails: >-
      In a rising market, early dips attract buyers. Short sellers then rush to buy back, which makes the rebound
      faster.
    mode: advanced
    side: sell
    timeframe: 5m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: close }
          comparator: crosses_below
          right: { key: opening_range, params: { minutes: 30 }, output: low }
        - left: { key: close }
          comparator: '<'
          right: { key: vwap }
    stop_loss_pct: 0.7
    target_pct: 1.4
    max_trades_per_day: 1
    entry_end_time: '13:00'
    quantity: 10

  - id: previous-day-low-break
    name: Previous day's low break
    summary: Sells when the price drops under yesterday's lowest price.
    how_it_works: >-
      Buyers stopped the fall at yesterday's low, and many keep their stop-loss just under it. A close below that level
      can set off those orders. This sells the break.
    when_it_fails: >-
      Once those stop-loss orders are filled there may be no sellers left, and the price springs back above the level.
    mode: basic
    side: sell
    timeframe: 15m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: close }
          comparator: crosses_below
          right: { key: previous_day, output: low }
    stop_loss_pct: 0.8
    target_pct: 1.6
    quantity: 10

  - id: weak-stock-crossover
    name: Downward crossover in a weak stock
    summary: Sells 5-minute downturns when the daily RSI is under 45.
    how_it_works: >-
      A daily RSI under 45 picks stocks that have been weak for days. In those, this sells when the 9-candle average
      drops through the 21-candle one, and buys back when it rises through it again.
    when_it_fails: >-
      Weak stocks have the sharpest rallies, because so many short sellers buy back at once.
    mode: advanced
    side: sell
    timeframe: 5m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: ema, params: { period: 9 } }
          comparator: crosses_below
          right: { key: ema, params: { period: 21 } }
        - left: { key: rsi, params: { period: 14 }, timeframe: 1D }
          comparator: '<'
          right: 45
    exit:
      logic: OR
      conditions:
        - left: { key: ema, params: { period: 9 } }
          comparator: crosses_above
          right: { key: ema, params: { period: 21 } }
    stop_loss_pct: 0.6
    target_pct: 1.5
    max_trades_per_day: 2
    quantity: 10

  - id: overbought-fade
    name: Overbought fade
    summary: Sells when a fast rise starts to tire.
    how_it_works: >-
      An RSI above 70 follows a run of buying. This waits until it drops back under 70, and sells for a small fall as
      the early buyers take their profit.
    when_it_fails: >-
      On a day of real good news, the stock rests and then climbs again. You are trading against the trend.
    mode: basic
    side: sell
    timeframe: 10m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: rsi, params: { period: 14 } }
          comparator: crosses_below
          right: 70
    stop_loss_pct: 0.7
    target_pct: 1
    quantity: 10

  - id: parabolic-sar-short
    name: Parabolic SAR under VWAP
    summary: Sells when the SAR dots flip above a price that is under VWAP.
    how_it_works: >-
      Parabolic SAR draws dots that follow the price and jump to the other side when it turns. This sells when they jump
      above the price while it is under VWAP, and buys back when they jump below.
    when_it_fails: >-
      The dots are always on one side, even without a trend. In a quiet market they flip every few candles.
    mode: advanced
    side: sell
    timeframe: 15m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: close }
          comparator: crosses_below
          right: { key: parabolic_sar }
        - left: { key: close }
          comparator: '<'
          right: { key: vwap }
    exit:
      logic: OR
      conditions:
        - left: { key: close }
          comparator: crosses_above
          right: { key: parabolic_sar }
    stop_loss_pct: 0.8
    target_pct: 1.6
    max_trades_per_day: 2
    quantity: 10
