category:
  id: breakouts
  name: Breakouts
  description: Buy as the price leaves a range where it has been stuck.

templates:
  - id: twenty-day-high
    name: 20-day high breakout
    summary: Buys a close above the last month's highest price.
    how_it_works: >-
      A close above the highest price of the previous 20 days means that everyone who bought this month is in profit.
      The trade stays open until the price closes under the lowest price of the previous 10 days.
    when_it_fails: >-
      Most breakouts fall back into their range. The method depends on a few long moves, and a year can pass without
      one.
    mode: advanced
    timeframe: 1D
    holding_mode: overnight
    entry:
      logic: AND
      conditions:
        - left: { key: close }
          comparator: crosses_above
          right: { key: highest, params: { period: 20 }, offset: 1 }
    exit:
      logic: OR
      conditions:
        - left: { key: close }
          comparator: '<'
          right: { key: lowest, params: { period: 10 }, offset: 1 }
    stop_loss_pct: 5
    target_pct: 20
    sizing: risk_pct
    sizing_value: 1

  - id: fifty-two-week-high
    name: 52-week high with a trailing stop
    summary: Buys a new yearly high and follows it with a rising stop.
    how_it_works: >-
      At a new high for the year, no recent buyer is waiting to sell at break-even. This buys a close above the highest
      price of the previous 52 weeks. The stop then follows 8% below the highest price since you bought.
    when_it_fails: >-
      You always buy at the year's highest price. Near the end of a bull market, many stocks make one last high and
      fall together.
    mode: advanced
    timeframe: 1D
    holding_mode: overnight
    entry:
      logic: AND
      conditions:
        - left: { key: close }
          comparator: crosses_above
          right: { key: week_52, output: high }
    stop_loss_pct: 8
    target_pct: 40
    trailing_stop_pct: 8
    sizing: capital_pct
    sizing_value: 25

  - id: volume-breakout
    name: Breakout on double volume
    summary: Buys a new short-term high only when volume is twice its average.
    how_it_works: >-
      A breakout means more when many shares change hands. This buys a close above the previous 20 candles' high when
      that candle's volume is more than twice the 20-candle average.
    when_it_fails: >-
      A burst of volume can be the last buyers rushing in while large holders sell to them. Volume is also high at
      every open, breakout or not.
    mode: advanced
    timeframe: 15m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: close }
          comparator: '>'
          right: { key: highest, params: { period: 20 }, offset: 1 }
        - left: { key: volume }
          comparator: '>'
          right: { key: sma, params: { period: 20 }, source: { key: volume }, scale_factor: 2 }
    stop_loss_pct: 1
    target_pct: 2
    max_trades_per_day: 1
    quantity: 10

  - id: nr7-breakout
    name: NR7 breakout
    summary: Buys when the price breaks out after its quietest day in seven.
    how_it_works: >-
      Quiet days are often followed by lively ones. When yesterday's range was the narrowest of seven days and today
      closes above yesterday's high, this buys for a move of a few days.
    when_it_fails: >-
      A narrow day hints that a move may come, not which way. The first break often reverses, and a day can be narrow
      only because of a holiday.
    mode: advanced
    timeframe: 1D
    holding_mode: overnight
    entry:
      logic: AND
      conditions:
        - left: { key: candle_range, offset: 1 }
          comparator: '<='
          right: { key: lowest, params: { period: 7 }, source: { key: candle_range }, offset: 1 }
        - left: { key: close }
          comparator: '>'
          right: { key: high, offset: 1 }
    stop_loss_pct: 2.5
    target_pct: 5
    quantity: 10

  - id: bollinger-squeeze
    name: Bollinger squeeze
    summary: Buys the first push upwards after a very quiet stretch.
    how_it_works: >-
      When the Bollinger Bands shrink inside the Keltner Channel, the price has been unusually still. This buys a close
      above the upper band straight after such a squeeze, and sells when the price is back at the middle band.
    when_it_fails: >-
      The price often pokes out on one side and then runs the other way. Around lunchtime, stocks are quiet only because
      few people are trading.
    mode: advanced
    timeframe: 15m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: bollinger, output: upper, offset: 1 }
          comparator: '<'
          right: { key: keltner, output: upper, offset: 1 }
        - left: { key: close }
          comparator: crosses_above
          right: { key: bollinger, output: upper }
    exit:
      logic: OR
      conditions:
        - left: { key: close }
          comparator: crosses_below
          right: { key: bollinger, output: middle }
    stop_loss_pct: 0.8
    target_pct: 2
    quantity: 10
