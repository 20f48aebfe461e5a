import type { Schemas } from '../../src/api';

const CANDLE_TIMESTAMP = Date.parse('2024-06-03T10:00:00+05:30') / 1000;

const DEFINITION: Pick<Schemas['Scanner'], 'universe_name' | 'conditions' | 'description' | 'timeframe'> = {
  universe_name: 'Nifty 50',
  conditions: {
    logic: 'AND',
    conditions: [{ left: { key: 'rsi', params: { period: 14 } }, comparator: '>', right: 70 }],
  },
  description: { logic: 'AND', sentence: 'RSI(14) is above 70', lines: ['RSI(14) is above 70'] },
  timeframe: '15m',
};

export function buildScanMatch(overrides: Partial<Schemas['ScanMatch']> = {}): Schemas['ScanMatch'] {
  return {
    symbol: 'M&M',
    name: 'A listed company',
    price_decimals: 2,
    last_price: 2950.5,
    day_change_pct: 1.25,
    candle_timestamp: CANDLE_TIMESTAMP,
    closes: [2900, 2950],
    values: [72.4],
    is_new: false,
    ...overrides,
  };
}

export function buildScanRun(overrides: Partial<Schemas['ScanRun']> = {}): Schemas['ScanRun'] {
  const { matches = [buildScanMatch()] } = overrides;
  return {
    ...DEFINITION,
    id: 'run-1',
    scanner_id: 'scanner-1',
    ran_at: '2024-06-03T10:17:00+05:30',
    scheduled_at: null,
    candle_timestamp: CANDLE_TIMESTAMP,
    is_delayed: false,
    scanned_count: 50,
    skipped_count: 0,
    match_count: matches.length,
    new_match_count: matches.filter((match) => match.is_new).length,
    operands: [{ name: 'RSI(14)', is_pattern: false }],
    matches,
    skipped: [],
    ...overrides,
  };
}

export function buildScanner(overrides: Partial<Schemas['Scanner']> = {}): Schemas['Scanner'] {
  return {
    ...DEFINITION,
    id: 'scanner-1',
    name: 'Overbought',
    universe: { kind: 'basket', value: 'Nifty 50' },
    state: 'idle',
    live_interval_min: null,
    notifies_only_new: false,
    next_run_at: null,
    last_run: null,
    ...overrides,
  };
}
