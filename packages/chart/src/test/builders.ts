import type { ChartCandle, ChartModel } from '../types';

const SESSION_OPEN_TIMESTAMP = Date.parse('2027-01-08T09:15:00+05:30') / 1000;

/** Builds one-minute candles; candle `startIndex` starts that many minutes after the open. */
export function buildCandles(count: number, startIndex = 0): ChartCandle[] {
  return Array.from({ length: count }, (_, index) => ({
    timestamp: SESSION_OPEN_TIMESTAMP + (startIndex + index) * 60,
    open: 102,
    high: 110,
    low: 100,
    close: 108,
    volume: 500,
  }));
}

export function buildModel(overrides: Partial<ChartModel> = {}): ChartModel {
  return {
    candles: buildCandles(200),
    indicators: [],
    levels: [],
    markers: [],
    plotWidth: 310,
    priceDecimals: 2,
    pricePaneHeight: 240,
    ...overrides,
  };
}
