import type { Schemas } from '../../src/api';
import type { createFakeServices } from '../fakes/fakeServices';

function buildParameter(fields: Partial<Schemas['IndicatorParameter']>): Schemas['IndicatorParameter'] {
  return { name: 'period', label: 'Period', type: 'integer', default: 20, minimum: 1, maximum: 500, ...fields };
}

function buildOutputs(...labels: string[]): Schemas['IndicatorOutput'][] {
  return labels.map((label) => ({ key: label.toLowerCase(), label, plot: 'line' }));
}

function buildIndicator(shortName: string, fields: Partial<Schemas['Indicator']>): Schemas['Indicator'] {
  return {
    key: shortName.toLowerCase(),
    name: shortName,
    short_name: shortName,
    description: 'A one-line explanation.',
    params: [],
    outputs: buildOutputs('Value'),
    default_source: null,
    levels: [],
    is_overlay: false,
    is_pattern: false,
    is_cumulative: false,
    is_candle_field: false,
    ...fields,
  };
}

const AVERAGE_FIELDS = { params: [buildParameter({})], default_source: 'close', is_overlay: true };
const PRICES = [
  buildIndicator('Close', { is_overlay: true, is_candle_field: true }),
  buildIndicator('Volume', { is_candle_field: true }),
];
const STUDIES = [
  buildIndicator('SMA', { name: 'Simple Moving Average', ...AVERAGE_FIELDS }),
  buildIndicator('EMA', { name: 'Exponential Moving Average', ...AVERAGE_FIELDS }),
  buildIndicator('RSI', {
    name: 'Relative Strength Index',
    params: [buildParameter({ default: 14 })],
    levels: [50, 30, 70],
  }),
  buildIndicator('MACD', { description: 'The gap between two EMAs.', outputs: buildOutputs('MACD', 'Signal') }),
];
const PATTERNS = [buildIndicator('Hammer', { is_pattern: true })];

export const CATALOGUE: Schemas['IndicatorCatalogue'] = {
  categories: [
    { name: 'Price', indicators: PRICES },
    { name: 'Studies', indicators: STUDIES },
    { name: 'Candlestick patterns', indicators: PATTERNS },
  ],
  popular_keys: [...PRICES, ...STUDIES].map(({ key }) => key),
  comparators: [
    { value: 'crosses_above', label: 'crosses above', pattern_label: null },
    { value: 'crosses_below', label: 'crosses below', pattern_label: null },
    { value: '>', label: 'is above', pattern_label: 'is formed' },
    { value: '<', label: 'is below', pattern_label: null },
    { value: '>=', label: 'is at or above', pattern_label: null },
    { value: '<=', label: 'is at or below', pattern_label: 'is not formed' },
  ],
  timeframes: [{ timeframe: '5m', operand_timeframes: ['5m', '10m', '15m', '30m', '1h', '1D'] }],
  offset: buildParameter({ name: 'offset', label: 'Candles ago', default: 0, minimum: 0 }),
  scale_factor: buildParameter({
    name: 'scale_factor',
    label: 'Multiply by',
    type: 'decimal',
    default: 1,
    minimum: -500,
  }),
  constant: buildParameter({ name: 'right', label: 'The number', type: 'decimal', minimum: -1e12, maximum: 1e12 }),
  max_condition_count: 20,
};

function describeSide(side: Schemas['Condition']['right']): string {
  if (typeof side === 'number') return String(side);
  const name = [...PRICES, ...STUDIES, ...PATTERNS].find(({ key }) => key === side.key)?.short_name ?? side.key;
  return side.params ? `${name}(${Object.values(side.params).join(', ')})` : name;
}

/** Answers the condition editor's requests, with a small catalogue and labels such as "EMA(9)". */
export function respondToConditionEditor({ transport }: ReturnType<typeof createFakeServices>): void {
  transport.respond('GET /indicators', CATALOGUE);
  transport.respond('POST /conditions/describe', ({ body }) => {
    const { left, comparator, right } = (body as Schemas['DraftConditionRequest']).condition;
    const label = CATALOGUE.comparators.find(({ value }) => value === comparator)?.label ?? comparator;
    return { left: describeSide(left), comparator: label, right: describeSide(right), error: null, warning: null };
  });
}
