category:
  id: buy-the-dip
  name: Buy the dip
  description: Buy after a quick fall and sell on the bounce. Gains are small, so one large loss can undo many.

templates:
  - id: two-day-rsi-pullback
    name: Two-day RSI pullback
    summary: Buys a sharp two-day drop in a stock that is in a long-term rise.
    how_it_works: >-
      A 2-day RSI under 10 means two days of hard selling. This buys that drop only above the 200-day average, and
      sells as soon as the price closes above its 5-day average.
    when_it_fails: >-
      Every crash begins as a small dip in a rising stock. The stop is wide, so one such trade costs several gains.
    mode: advanced
    timeframe: 1D
    holding_mode: overnight
    entry:
      logic: AND
      conditions:
        - left: { key: rsi, params: { period: 2 } }
          comparator: '<'
          right: 10
        - left: { key: close }
          comparator: '>'
          right: { key: sma, params: { period: 200 } }
    exit:
      logic: OR
      conditions:
        - left: { key: close }
          comparator: '>'
          right: { key: sma, params: { period: 5 } }
    stop_loss_pct: 6
    target_pct: 8
    sizing: capital_pct
    sizing_value: 30

  - id: bollinger-bounce
    name: Bollinger bounce
    summary: Buys when the price comes back inside the lower band.
    how_it_works: >-
      The price spends most of its time between the Bollinger Bands. After it drops under the lower band, this waits for
      a close back inside, and sells at the middle band.
    when_it_fails: >-
      In a strong fall the price slides down along the lower band, and the middle band comes down to meet it at a loss.
    mode: advanced
    timeframe: 15m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: close }
          comparator: crosses_above
          right: { key: bollinger, output: lower }
    exit:
      logic: OR
      conditions:
        - left: { key: close }
          comparator: '>='
          right: { key: bollinger, output: middle }
    stop_loss_pct: 0.8
    target_pct: 1.5
    max_trades_per_day: 2
    quantity: 10

  - id: stochastic-turn
    name: Stochastic turn
    summary: Buys the first upturn near the bottom of the recent range.
    how_it_works: >-
      The Stochastic shows where the price is within its recent range, from 0 at the bottom to 100 at the top. This
      buys when the fast line turns up through the slow line under 20, and sells above 80.
    when_it_fails: >-
      In a falling market the range itself keeps moving down. The Stochastic can stay under 20 for days and turn up
      many times.
    mode: advanced
    timeframe: 1h
    holding_mode: overnight
    entry:
      logic: AND
      conditions:
        - left: { key: stochastic, output: k }
          comparator: crosses_above
          right: { key: stochastic, output: d }
        - left: { key: stochastic, output: d }
          comparator: '<'
          right: 20
    exit:
      logic: OR
      conditions:
        - left: { key: stochastic, output: k }
          comparator: '>'
          right: 80
    stop_loss_pct: 2
    target_pct: 4
    quantity: 10

  - id: pullback-to-20-day-ema
    name: Pullback to the 20-day EMA
    summary: Buys when a rising stock touches its average and holds.
    how_it_works: >-
      Rising stocks often rest at their 20-day average. This buys after a day that dips to that average but closes
      above it, while the 20-day average is above the 50-day one.
    when_it_fails: >-
      The last pullback of a trend looks just like the earlier ones. When the average is flat, the price touches it
      almost every day.
    mode: advanced
    timeframe: 1D
    holding_mode: overnight
    entry:
      logic: AND
      conditions:
        - left: { key: ema, params: { period: 20 } }
          comparator: '>'
          right: { key: ema, params: { period: 50 } }
        - left: { key: low }
          comparator: '<='
          right: { key: ema, params: { period: 20 } }
        - left: { key: close }
          comparator: '>'
          right: { key: ema, params: { period: 20 } }
    stop_loss_pct: 3
    target_pct: 6
    sizing: risk_pct
    sizing_value: 1

  - id: money-flow-recovery
    name: Money flow recovery
    summary: Buys when heavy selling on high volume begins to ease.
    how_it_works: >-
      The Money Flow Index is like RSI, but gives more weight to candles with more volume. Under 20, money has been
      leaving fast. This buys as it climbs back above 20, and sells once it passes 60.
    when_it_fails: >-
      A large holder can sell for days, pausing in between. One block deal can also distort the index for many candles.
    mode: advanced
    timeframe: 15m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: mfi, params: { period: 14 } }
          comparator: crosses_above
          right: 20
    exit:
      logic: OR
      conditions:
        - left: { key: mfi, params: { period: 14 } }
          comparator: '>'
          right: 60
    stop_loss_pct: 1
    target_pct: 1.5
    quantity: 10
