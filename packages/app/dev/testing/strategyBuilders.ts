import type { Schemas } from '../../src/api';

export function buildCondition(overrides: Partial<Schemas['Condition']> = {}): Schemas['Condition'] {
  return { left: { key: 'rsi', params: { period: 14 } }, comparator: 'crosses_above', right: 30, ...overrides };
}

export function buildStrategy(overrides: Partial<Schemas['Strategy']> = {}): Schemas['Strategy'] {
  return {
    id: 'strategy-1',
    name: 'RSI recovery',
    mode: 'basic',
    instruments: ['RELIANCE'],
    side: 'buy',
    timeframe: '5m',
    holding_mode: 'intraday',
    entry: { logic: 'AND', conditions: [buildCondition()] },
    exit: { logic: 'OR', conditions: [] },
    entry_description: { logic: 'AND', sentence: 'RSI(14) crosses above 30', lines: ['RSI(14) crosses above 30'] },
    exit_description: { logic: 'OR', sentence: '', lines: [] },
    stop_loss_pct: 1,
    target_pct: 2,
    trailing_stop_pct: null,
    sizing: 'fixed_qty',
    sizing_value: null,
    quantity: 10,
    capital: 100_000,
    max_trades_per_day: null,
    entry_start_time: null,
    entry_end_time: null,
    square_off_time: null,
    source_template_id: null,
    is_draft: false,
    updated_at: '2026-03-02T10:00:00+05:30',
    ...overrides,
  };
}
