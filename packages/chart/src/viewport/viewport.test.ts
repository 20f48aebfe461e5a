import { describe, expect, it } from 'vitest';

import { buildCandles } from '../test/builders';
import { anchorViewport, MAX_SLOT_COUNT, panViewport, resolveViewport, zoomViewport } from './viewport';

const candles = buildCandles(200);

describe('resolveViewport', () => {
  it('starts on the newest 60 candles and a margin', () => {
    expect(resolveViewport(null, { candles })).toEqual({ endIndex: 202, slotCount: 62 });
  });

  it('centres a focus range', () => {
    const focusRange = { startTimestamp: candles[90].timestamp, endTimestamp: candles[109].timestamp };

    const { endIndex, slotCount } = resolveViewport(null, { candles, focusRange });

    expect(endIndex - slotCount / 2).toBe(100);
  });

  it('keeps the same candles in view when history is prepended', () => {
    const anchored = anchorViewport({ endIndex: 80, slotCount: 60 }, candles);

    expect(resolveViewport(anchored, { candles: buildCandles(300, -100) }).endIndex).toBe(180);
  });

  it('keeps a view of the past in place when a candle is appended', () => {
    const anchored = anchorViewport({ endIndex: 80, slotCount: 60 }, candles);

    expect(resolveViewport(anchored, { candles: buildCandles(201) }).endIndex).toBe(80);
  });

  it('follows an appended candle while the newest one is in view', () => {
    const anchored = anchorViewport({ endIndex: 202, slotCount: 30 }, candles);

    expect(resolveViewport(anchored, { candles: buildCandles(201) }).endIndex).toBe(203);
  });
});

describe('panViewport', () => {
  it('shows older candles after a drag to the right', () => {
    expect(panViewport({ endIndex: 150, slotCount: 60 }, 0.5, 200).endIndex).toBe(120);
  });

  it('stops at the oldest candle', () => {
    expect(panViewport({ endIndex: 150, slotCount: 60 }, 10, 200).endIndex).toBe(60);
  });
});

describe('zoomViewport', () => {
  it('keeps the candle between the fingers in place', () => {
    const zoomed = zoomViewport({ endIndex: 160, slotCount: 80 }, { scale: 2, focalRatio: 0.25 }, 200);

    expect(zoomed).toEqual({ endIndex: 130, slotCount: 40 });
  });

  it('limits the number of visible candles', () => {
    const zoomed = zoomViewport({ endIndex: 160, slotCount: 80 }, { scale: 0.001, focalRatio: 0.5 }, 2000);

    expect(zoomed.slotCount).toBe(MAX_SLOT_COUNT);
  });
});
