category:
  id: momentum
  name: Momentum
  description: Buy what is speeding up, and leave when it slows down.

templates:
  - id: rsi-crosses-its-average
    name: RSI crosses its own average
    summary: Buys when a firm RSI turns up through its average.
    how_it_works: >-
      An average of RSI shows its recent normal level. When RSI rises through that average while above 50, buying is
      picking up in a stock that is already firm. The trade ends when RSI drops under 45.
    when_it_fails: >-
      RSI is jumpy and crosses its average often. Without a trend, the moves that follow are too small to pay the
      charges.
    mode: advanced
    timeframe: 30m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: rsi, params: { period: 14 } }
          comparator: crosses_above
          right: { key: sma, params: { period: 9 }, source: { key: rsi, params: { period: 14 } } }
        - left: { key: rsi, params: { period: 14 } }
          comparator: '>'
          right: 50
    exit:
      logic: OR
      conditions:
        - left: { key: rsi, params: { period: 14 } }
          comparator: '<'
          right: 45
    stop_loss_pct: 1
    target_pct: 2
    quantity: 10

  - id: daily-rsi-filter
    name: Intraday crossover in a strong stock
    summary: Takes 5-minute crossovers only when the daily RSI is above 55.
    how_it_works: >-
      The daily chart chooses the stock and the 5-minute chart chooses the moment. This buys an EMA crossover only if
      the last completed day's RSI is above 55.
    when_it_fails: >-
      The daily reading is yesterday's. On the day that a strong stock turns down, the filter still allows every buy.
    mode: advanced
    timeframe: 5m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: ema, params: { period: 9 } }
          comparator: crosses_above
          right: { key: ema, params: { period: 21 } }
        - left: { key: rsi, params: { period: 14 }, timeframe: 1D }
          comparator: '>'
          right: 55
    stop_loss_pct: 0.6
    target_pct: 1.2
    max_trades_per_day: 2
    quantity: 10

  - id: two-triggers-one-trend
    name: Two triggers, one trend
    summary: Buys on either a MACD or an RSI signal, but only in a long-term rise.
    how_it_works: >-
      Either trigger is enough: MACD rising through its signal line, or RSI rising through 60. Both count only while
      the price is above its 200-day average. A trailing stop follows the move.
    when_it_fails: >-
      Two triggers give more false starts than one. After a top, the price stays above its 200-day average for weeks
      while it falls.
    mode: advanced
    timeframe: 1D
    holding_mode: overnight
    entry:
      logic: AND
      conditions:
        - logic: OR
          conditions:
            - left: { key: macd, output: macd }
              comparator: crosses_above
              right: { key: macd, output: signal }
            - left: { key: rsi, params: { period: 14 } }
              comparator: crosses_above
              right: 60
        - left: { key: close }
          comparator: '>'
          right: { key: sma, params: { period: 200 } }
    stop_loss_pct: 5
    target_pct: 15
    trailing_stop_pct: 6
    quantity: 10

  - id: cci-surge
    name: CCI surge
    summary: Buys when the price pulls well above its recent average.
    how_it_works: >-
      CCI compares the price with its 20-candle average. A reading above 100 is an unusually strong push. This buys
      the push and holds until CCI falls under zero.
    when_it_fails: >-
      In a range, a reading above 100 marks the top of the range, the worst place to buy.
    mode: advanced
    timeframe: 1h
    holding_mode: overnight
    entry:
      logic: AND
      conditions:
        - left: { key: cci, params: { period: 20 } }
          comparator: crosses_above
          right: 100
    exit:
      logic: OR
      conditions:
        - left: { key: cci, params: { period: 20 } }
          comparator: '<'
          right: 0
    stop_loss_pct: 2
    target_pct: 4
    quantity: 10

  - id: aroon-fresh-highs
    name: Aroon fresh highs
    summary: Buys when new highs become more recent than new lows.
    how_it_works: >-
      Aroon Up is high when the stock made a high recently, and Aroon Down when it made a low recently. This buys when
      Up overtakes Down, and sells when Down is ahead again.
    when_it_fails: >-
      Aroon counts days and ignores size. A high that beats the last one by a few paise gives the same signal as a
      real rally.
    mode: advanced
    timeframe: 1D
    holding_mode: overnight
    entry:
      logic: AND
      conditions:
        - left: { key: aroon, params: { period: 25 }, output: up }
          comparator: crosses_above
          right: { key: aroon, params: { period: 25 }, output: down }
    exit:
      logic: OR
      conditions:
        - left: { key: aroon, params: { period: 25 }, output: up }
          comparator: crosses_below
          right: { key: aroon, params: { period: 25 }, output: down }
    stop_loss_pct: 5
    target_pct: 12
    quantity: 10
