import type { Schemas } from '../../src/api';

import { buildStrategy } from './strategyBuilders';

const FIRST_CANDLE_TIME = '2024-01-15T09:15:00+05:30';
const SPLIT_TIME = '2024-04-20T12:00:00+05:30';
const LAST_CANDLE_TIME = '2024-05-31T15:25:00+05:30';

export function buildBacktestSummary(overrides: Partial<Schemas['BacktestSummary']> = {}): Schemas['BacktestSummary'] {
  return {
    pnl: 1000,
    gross_pnl: 1300,
    charges: 250,
    slippage: 50,
    trade_count: 40,
    win_rate_pct: 50,
    max_gain: 200,
    max_loss: -100,
    average_win: 100,
    average_loss: -50,
    profit_factor: 2,
    longest_winning_streak: 4,
    longest_losing_streak: 3,
    has_too_few_trades: false,
    capital: 100_000,
    return_pct: 1,
    max_drawdown_pct: 0.5,
    buy_and_hold_pnl: 700,
    skipped_entry_count: 0,
    max_leverage: 0.25,
    warm_up_day_count: 0,
    first_candle_time: FIRST_CANDLE_TIME,
    last_candle_time: LAST_CANDLE_TIME,
    ...overrides,
  };
}

export function buildBacktestBreakdown(): Schemas['BacktestBreakdown'] {
  return {
    charges: {
      brokerage: 120,
      transaction_tax: 80,
      exchange_fee: 14,
      sebi_fee: 1,
      stamp_duty: 10,
      gst: 25,
      depository_fee: 0,
      total: 250,
    },
    exit_reasons: [{ exit_reason: 'square_off', trade_count: 40, pnl: 1000 }],
    periods: [
      { start_time: FIRST_CANDLE_TIME, end_time: SPLIT_TIME, metrics: buildBacktestSummary({ pnl: 1400 }) },
      { start_time: SPLIT_TIME, end_time: LAST_CANDLE_TIME, metrics: buildBacktestSummary({ pnl: -400 }) },
    ],
  };
}

export function buildBacktestRow(
  symbol: string,
  overrides: Partial<Schemas['BacktestRow']> = {},
): Schemas['BacktestRow'] {
  return {
    id: `row-${symbol}`,
    symbol,
    status: 'done',
    skip_message: '',
    summary: buildBacktestSummary(),
    ...overrides,
  };
}

export function buildBacktest(overrides: Partial<Schemas['BacktestDetail']> = {}): Schemas['BacktestDetail'] {
  const strategy = buildStrategy();
  return {
    id: 'backtest-1',
    strategy_id: strategy.id,
    strategy_name: strategy.name,
    timeframe: strategy.timeframe,
    side: strategy.side,
    snapshot: strategy,
    start_date: '2024-01-01',
    end_date: '2024-05-31',
    slippage_pct: 0.02,
    broker: 'zerodha',
    status: 'done',
    failure_reason: '',
    failure_message: '',
    created_at: '2026-03-02T11:00:00+05:30',
    started_at: '2026-03-02T11:00:01+05:30',
    finished_at: '2026-03-02T11:00:02+05:30',
    summary: buildBacktestSummary(),
    breakdown: buildBacktestBreakdown(),
    pnl_curve: [
      { timestamp: 1_705_257_000, value: 0, drawdown_pct: 0 },
      { timestamp: 1_717_093_800, value: 1000, drawdown_pct: 0 },
    ],
    results: [buildBacktestRow('RELIANCE')],
    ...overrides,
  };
}
