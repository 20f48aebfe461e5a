import { expect, it } from 'vitest';

import { buildScene } from '../scene/scene';
import { buildCandles, buildModel } from '../test/builders';
import { resolveViewport } from '../viewport/viewport';
import { buildCrosshairScene, snapCrosshair } from './crosshair';

const candles = buildCandles(200).map((candle, index) => ({ ...candle, volume: index }));
const crosshair = { timestamp: candles[190].timestamp, y: 120 };

function getScales(model) {
  return buildScene(model, resolveViewport(null, model)).scales;
}

function buildSceneAt(position, overrides = {}) {
  const model = buildModel({ candles, ...overrides });
  return buildCrosshairScene(model, getScales(model), position);
}

it('snaps a touch beyond the newest candle to that candle', () => {
  const model = buildModel({ candles });

  expect(snapCrosshair(model, getScales(model), { x: 350, y: 50 }).timestamp).toBe(candles[199].timestamp);
});

it('tags both axes', () => {
  expect(buildSceneAt(crosshair)).toMatchObject({
    timeLabels: [{ text: '8 Jan 2027 12:25' }],
    valueLabels: [{ text: '105.00' }],
  });
});

it('reads the scale of the pane under the finger', () => {
  const lines = [{ label: 'RSI', values: candles.map((_, index) => (index % 2 ? 30 : 70)) }];
  const indicators = [{ id: 'rsi', label: 'RSI', placement: 'pane', lines }];

  expect(buildSceneAt({ ...crosshair, y: 297 }, { indicators }).valueLabels[0].text).toBe('50');
});

it('shows its candle in the legend', () => {
  expect(buildSceneAt(crosshair).legend.volume).toBe('190');
});

it('shows the last visible candle in the legend when there is no crosshair', () => {
  expect(buildSceneAt(null).legend.volume).toBe('199');
});

it('is cleared when its candle leaves the data', () => {
  expect(buildSceneAt(crosshair, { candles: candles.slice(0, 1) }).paths).toEqual({});
});
