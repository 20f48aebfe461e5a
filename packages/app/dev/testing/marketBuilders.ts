import type { Schemas } from '../../src/api';

/** 13 June 2024, 10:02 IST. */
const QUOTE_TIMESTAMP = 1718253120;

export function buildInstrument(overrides: Partial<Schemas['Instrument']> = {}): Schemas['Instrument'] {
  return {
    symbol: 'RELIANCE',
    name: `${overrides.symbol ?? 'Reliance'} Ltd.`,
    exchange: 'NSE',
    segment: 'equity',
    sector: 'Energy',
    expiry: null,
    is_dynamic: false,
    lot_size: 1,
    tick_size: 0.05,
    price_decimals: 2,
    contract_multiplier: 1,
    ...overrides,
  };
}

export function buildQuote(overrides: Partial<Schemas['Quote']> = {}): Schemas['Quote'] {
  return {
    symbol: 'RELIANCE',
    last_price: 102,
    previous_close: 100,
    timestamp: QUOTE_TIMESTAMP,
    state: 'live',
    ...overrides,
  };
}

export function buildCandle(overrides: Partial<Schemas['Candle']> = {}): Schemas['Candle'] {
  return { timestamp: QUOTE_TIMESTAMP - 60, open: 100, high: 103, low: 99, close: 101, volume: 500, ...overrides };
}

export function buildCandlePage(overrides: Partial<Schemas['CandlePage']> = {}): Schemas['CandlePage'] {
  return {
    contract: buildInstrument(),
    as_of: QUOTE_TIMESTAMP + 10,
    candles: [buildCandle()],
    forming_candle: null,
    indicators: [],
    next_before: null,
    ...overrides,
  };
}
