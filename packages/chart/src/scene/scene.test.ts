import { expect, it } from 'vitest';

import { buildCandles, buildModel } from '../test/builders';
import { resolveViewport } from '../viewport/viewport';
import { buildScene, getLineName } from './scene';

function buildInitialScene(overrides = {}) {
  const model = buildModel(overrides);
  return buildScene(model, resolveViewport(null, model));
}

function getSmallestGap(labels) {
  const positions = labels.map((label) => label.position).sort((first, second) => first - second);
  return Math.min(...positions.slice(1).map((position, index) => position - positions[index]));
}

it('scales to the visible range plus 10%', () => {
  const candles = buildCandles(200);
  candles[0].high = 5000;

  expect(buildInitialScene({ candles }).scales.priceScale).toMatchObject({ min: 99, max: 111 });
});

it('extends the scale to a level outside the candles', () => {
  expect(buildInitialScene({ levels: [{ kind: 'stop', price: 90 }] }).scales.priceScale.min).toBe(88);
});

it('draws a candle whose high equals its low as a flat line in the middle', () => {
  const candles = [{ ...buildCandles(1)[0], open: 100, high: 100, low: 100, close: 100, volume: 0 }];

  expect(buildInitialScene({ candles }).paths.risingCandles).toContain(' 119.5h3.5v1.0');
});

it('breaks an indicator line at an undefined value', () => {
  const lines = [{ label: 'SMA', values: [101, 102, null, 103, 104] }];
  const indicators = [{ id: 'sma', label: 'SMA', placement: 'overlay', lines }];

  const { paths } = buildInitialScene({ candles: buildCandles(5), indicators });

  expect(paths[getLineName('sma', 0)].match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
});

it('omits a marker that is older than the loaded candles', () => {
  const markers = [{ kind: 'entry', side: 'buy', price: 105, timestamp: 0 }];

  expect(buildInitialScene({ markers }).paths.entryMarkers).toBe('');
});

it('separates the tags of prices that are close together', () => {
  const levels = [
    { kind: 'entry', price: 108 },
    { kind: 'stop', price: 107.9 },
  ];

  expect(getSmallestGap(buildInitialScene({ levels }).priceTags)).toBe(18);
});

it('labels the price axis with round prices, except under the last price', () => {
  const texts = buildInitialScene().valueLabels.map((label) => label.text);

  expect(texts).toEqual(['100.00', '102.00', '104.00', '106.00', '110.00']);
});

it('labels the time axis with round times in IST', () => {
  const texts = buildInitialScene().timeLabels.map((label) => label.text);

  expect(texts.sort()).toEqual(['11:45', '12:00', '12:15', '12:30']);
});

it('labels the first candle of a session with its date', () => {
  const candles = [...buildCandles(30, -24 * 60), ...buildCandles(30)];

  expect(buildInitialScene({ candles }).timeLabels.map((label) => label.text)).toContain('8 Jan');
});
