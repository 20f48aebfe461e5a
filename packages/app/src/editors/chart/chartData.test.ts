import type { Schemas } from '../../api';

import { buildCandle, buildCandlePage, buildQuote } from '../../../dev/testing';
import { applyQuote, joinCandlePages } from './chartData';

function buildSeries(value: number | null): Schemas['IndicatorSeries'] {
  return {
    name: 'RSI(14)',
    is_overlay: false,
    error: null,
    lines: [{ name: 'Value', shape: 'line', values: [value] }],
  };
}

test('puts an older page and its indicator values first', () => {
  const { candles, indicators } = joinCandlePages([
    buildCandlePage({ candles: [buildCandle({ timestamp: 120 })], indicators: [buildSeries(55)] }),
    buildCandlePage({ candles: [buildCandle({ timestamp: 60 })], indicators: [buildSeries(null)] }),
  ]);

  expect(candles.map(({ timestamp }) => timestamp)).toEqual([60, 120]);
  expect(indicators).toMatchObject([{ placement: 'pane', lines: [{ values: [null, 55] }] }]);
});

test('draws an indicator once for operands that share it', () => {
  const page = buildCandlePage({ indicators: [buildSeries(55), buildSeries(55)] });

  expect(joinCandlePages([page]).indicators).toHaveLength(1);
});

test('keeps the extremes of the prices that a forming candle has seen', () => {
  const quotes = [110, 90, 100].map((price) => buildQuote({ last_price: price }));

  expect(quotes.reduce(applyQuote, buildCandle())).toMatchObject({ open: 100, high: 110, low: 90, close: 100 });
});

test.each([buildQuote({ state: 'stale' }), buildQuote({ timestamp: 0 })])('ignores an outdated quote', (quote) => {
  expect(applyQuote(buildCandle(), quote)).toEqual(buildCandle());
});
