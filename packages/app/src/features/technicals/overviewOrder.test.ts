import { buildInstrument, buildQuote } from '../../../dev/testing';
import { sortOverviewRows } from './overviewOrder';

function buildRow(symbol: string, score: number | null, lastPrice: number) {
  const quote = buildQuote({ last_price: lastPrice, previous_close: 100 });
  return { instrument: buildInstrument({ symbol }), quote, score, rating: null, closes: [] };
}

test.each([
  ['movers', ['SBIN', 'TCS', 'INFY']],
  ['bullish', ['TCS', 'SBIN', 'INFY']],
  ['bearish', ['SBIN', 'TCS', 'INFY']],
  ['alphabetical', ['INFY', 'SBIN', 'TCS']],
] as const)('sorts the overview by %s', (order, expected) => {
  const rows = [buildRow('TCS', 0.6, 101), buildRow('INFY', null, 100), buildRow('SBIN', -0.3, 95)];

  expect(sortOverviewRows(rows, order).map(({ instrument }) => instrument.symbol)).toEqual(expected);
});
