category:
  id: first-steps
  name: First steps
  description: One rule each. The easiest way to see how a strategy and its backtest work.

templates:
  - id: ema-crossover
    name: EMA crossover
    summary: Buys when the fast average rises through the slow one.
    how_it_works: >-
      A moving average smooths the price. The 9-candle average reacts faster than the 21-candle one, so when it climbs
      above it, recent prices are stronger than older ones. The trade ends at the target, the stop-loss or the day's
      square-off.
    when_it_fails: >-
      In a sideways market the two averages cross again and again. Each crossing is a small loss plus charges.
    mode: basic
    timeframe: 15m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: ema, params: { period: 9 } }
          comparator: crosses_above
          right: { key: ema, params: { period: 21 } }
    stop_loss_pct: 0.8
    target_pct: 1.6
    quantity: 10

  - id: rsi-recovery
    name: RSI recovery
    summary: Buys as a heavily sold stock starts to recover.
    how_it_works: >-
      RSI runs from 0 to 100 and drops under 30 after steady selling. This waits until it climbs back above 30, a sign
      that the selling has paused, and holds for a bounce over the next days.
    when_it_fails: >-
      A stock that falls on bad news can pause and then keep falling. A low RSI does not mean that it is cheap.
    mode: basic
    timeframe: 1D
    holding_mode: overnight
    entry:
      logic: AND
      conditions:
        - left: { key: rsi, params: { period: 14 } }
          comparator: crosses_above
          right: 30
    stop_loss_pct: 4
    target_pct: 6
    quantity: 10

  - id: above-50-day-average
    name: Back above the 50-day average
    summary: Buys when the price closes above its 50-day average again.
    how_it_works: >-
      Many investors treat the average of the last 50 days as the line between a weak stock and a healthy one. This
      buys on the morning after the price closes back above that line.
    when_it_fails: >-
      When the price hovers around the average, it gives many signals that lead nowhere. A gap down overnight can
      exit you well below the stop-loss.
    mode: basic
    timeframe: 1D
    holding_mode: overnight
    entry:
      logic: AND
      conditions:
        - left: { key: close }
          comparator: crosses_above
          right: { key: sma, params: { period: 50 } }
    stop_loss_pct: 4
    target_pct: 8
    quantity: 10

  - id: supertrend-flip
    name: Supertrend flip
    summary: Buys when the Supertrend line turns from falling to rising.
    how_it_works: >-
      Supertrend draws a line above the price in a fall and below it in a rise, at a distance set by recent volatility.
      A close above the line flips it, and this strategy buys that flip.
    when_it_fails: >-
      The flip comes after the price has already moved. On a day that swings both ways, you buy near the top of each
      swing.
    mode: basic
    timeframe: 15m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: close }
          comparator: crosses_above
          right: { key: supertrend, params: { period: 10, factor: 3 } }
    stop_loss_pct: 1
    target_pct: 2
    quantity: 10

  - id: macd-crossover
    name: MACD crossover
    summary: Buys when MACD rises through its signal line.
    how_it_works: >-
      MACD is the distance between a fast and a slow average, and the signal line is its own average. When MACD rises
      through the signal line, the price is gaining speed upwards.
    when_it_fails: >-
      It also fires on every small bounce within a long fall, and in quiet weeks the two lines cross without any real
      move.
    mode: basic
    timeframe: 1D
    holding_mode: overnight
    entry:
      logic: AND
      conditions:
        - left: { key: macd, output: macd }
          comparator: crosses_above
          right: { key: macd, output: signal }
    stop_loss_pct: 3
    target_pct: 6
    quantity: 10
