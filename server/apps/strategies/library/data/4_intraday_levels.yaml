category:
  id: intraday-levels
  name: Intraday levels
  description: Trade around the prices that day traders watch. Every position closes the same day.

templates:
  - id: opening-range-breakout
    name: Opening range breakout
    summary: Buys a break above the high of the first 15 minutes.
    how_it_works: >-
      The first 15 minutes absorb the overnight news. A close above their high suggests that buyers have won the
      morning. This takes one such trade a day, before noon.
    when_it_fails: >-
      On a day without news, the price breaks the range and drifts back. After a very wide opening range, little of
      the day's move is left.
    mode: advanced
    timeframe: 5m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: close }
          comparator: crosses_above
          right: { key: opening_range, params: { minutes: 15 }, output: high }
    stop_loss_pct: 0.7
    target_pct: 1.4
    max_trades_per_day: 1
    entry_end_time: '12:00'
    quantity: 10

  - id: previous-day-high-break
    name: Previous day's high break
    summary: Buys when the price passes yesterday's highest price.
    how_it_works: >-
      Sellers stopped the rise at yesterday's high. When the price closes above it and is also above today's VWAP, this
      buys once and follows the move with a trailing stop.
    when_it_fails: >-
      Many traders place orders at this level, so the price often jumps just past it and turns once they are filled.
    mode: advanced
    timeframe: 5m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: close }
          comparator: crosses_above
          right: { key: previous_day, output: high }
        - left: { key: close }
          comparator: '>'
          right: { key: vwap }
    stop_loss_pct: 0.7
    target_pct: 2
    trailing_stop_pct: 0.7
    max_trades_per_day: 1
    quantity: 10

  - id: narrow-cpr
    name: Narrow CPR breakout
    summary: Buys above the central pivot range on days when it is narrow.
    how_it_works: >-
      The central pivot range (CPR) is a band worked out from yesterday's high, low and close. Traders read a narrow
      band as a sign of a one-way day. This buys a close above its top when it is less than 0.25% wide.
    when_it_fails: >-
      A narrow band only says that yesterday closed near its middle. If today is as undecided, the price crosses the
      band many times.
    mode: advanced
    timeframe: 5m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: cpr, output: width_pct }
          comparator: '<'
          right: 0.25
        - left: { key: close }
          comparator: crosses_above
          right: { key: cpr, output: top }
    stop_loss_pct: 0.6
    target_pct: 1.5
    max_trades_per_day: 1
    quantity: 10

  - id: gap-up-and-go
    name: Gap up and go
    summary: Buys a stock that opens higher and keeps climbing.
    how_it_works: >-
      An open at least 0.5% above yesterday's close shows overnight demand. If the price then passes the high of its
      first five minutes, this buys before 10:30 and is out by 13:00.
    when_it_fails: >-
      Those who bought yesterday often sell into the gap, and the price slides back to yesterday's close. Early prices
      jump, so real fills can be worse than tested ones.
    mode: advanced
    timeframe: 5m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: gap_pct }
          comparator: '>='
          right: 0.5
        - left: { key: close }
          comparator: '>'
          right: { key: opening_range, params: { minutes: 5 }, output: high }
    stop_loss_pct: 0.8
    target_pct: 1.6
    max_trades_per_day: 1
    entry_end_time: '10:30'
    square_off_time: '13:00'
    quantity: 10

  - id: vwap-reclaim
    name: VWAP reclaim
    summary: Buys when the price gets back above VWAP and stays there.
    how_it_works: >-
      VWAP is the average price paid today. This waits for a crossing above it, and then for one more candle to close
      above it, which drops crossings that reverse at once. It trades between 10:00 and 14:00.
    when_it_fails: >-
      On a sideways day the price circles VWAP for hours. Waiting one candle also means paying more when the move is
      real.
    mode: advanced
    timeframe: 5m
    holding_mode: intraday
    entry:
      logic: AND
      conditions:
        - left: { key: close, offset: 1 }
          comparator: crosses_above
          right: { key: vwap, offset: 1 }
        - left: { key: close }
          comparator: '>'
          right: { key: vwap }
    stop_loss_pct: 0.5
    target_pct: 1
    max_trades_per_day: 2
    entry_start_time: '10:00'
    entry_end_time: '14:00'
    quantity: 10
