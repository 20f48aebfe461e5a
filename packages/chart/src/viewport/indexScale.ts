import type { Viewport } from './viewport';

import { clamp } from './clamp';

export interface IndexScale {
  /** The fractional index at the plot's left edge. */
  startIndex: number;
  slotWidth: number;
  firstVisibleIndex: number;
  lastVisibleIndex: number;
}

export function createIndexScale(viewport: Viewport, plotWidth: number, candleCount: number): IndexScale {
  'worklet';
  const startIndex = viewport.endIndex - viewport.slotCount;
  return {
    startIndex,
    slotWidth: plotWidth / viewport.slotCount,
    firstVisibleIndex: Math.max(0, Math.floor(startIndex)),
    lastVisibleIndex: Math.min(candleCount, Math.ceil(viewport.endIndex)) - 1,
  };
}

/** Returns the x of the centre of a candle's slot. */
export function convertIndexToX(scale: IndexScale, index: number): number {
  'worklet';
  return (index + 0.5 - scale.startIndex) * scale.slotWidth;
}

/** Returns the visible candle nearest to `x`. */
export function convertXToIndex(scale: IndexScale, x: number): number {
  'worklet';
  return clamp(Math.floor(scale.startIndex + x / scale.slotWidth), scale.firstVisibleIndex, scale.lastVisibleIndex);
}

export function sliceVisible<Item>(items: readonly Item[], scale: IndexScale): Item[] {
  'worklet';
  return items.slice(scale.firstVisibleIndex, scale.lastVisibleIndex + 1);
}
