import type { ChartCandle, ChartModel, TimeRange } from '../types';

import { clamp } from './clamp';

const INITIAL_SLOT_COUNT = 62;
const MIN_SLOT_COUNT = 12;
export const MAX_SLOT_COUNT = 300;
const RIGHT_MARGIN_SLOT_COUNT = 2;
const FOCUS_MARGIN_RATIO = 1.5;

/** The visible part of the x-axis, in fractional candle indexes. Candle `i` fills the slot from `i` to `i + 1`. */
export interface Viewport {
  endIndex: number;
  slotCount: number;
}

/** A viewport relative to one candle, so that it stays in place when candles are added at either end. */
export interface AnchoredViewport {
  /** Infinity follows the newest candle. */
  anchorTimestamp: number;
  endOffset: number;
  slotCount: number;
}

/** Returns the index of the candle that contains `timestamp`, or of the nearest end. */
export function findCandleIndex(candles: readonly ChartCandle[], timestamp: number): number {
  'worklet';
  let index = candles.length - 1;
  while (index > 0 && candles[index].timestamp > timestamp) index -= 1;
  return index;
}

function clampViewport({ endIndex, slotCount }: Viewport, candleCount: number): Viewport {
  'worklet';
  const maxEndIndex = candleCount + RIGHT_MARGIN_SLOT_COUNT;
  return { endIndex: clamp(endIndex, Math.min(slotCount, maxEndIndex), maxEndIndex), slotCount };
}

function getInitialViewport(candles: readonly ChartCandle[], focusRange?: TimeRange): Viewport {
  'worklet';
  if (!focusRange) return clampViewport({ endIndex: Infinity, slotCount: INITIAL_SLOT_COUNT }, candles.length);

  const startIndex = findCandleIndex(candles, focusRange.startTimestamp);
  const endIndex = findCandleIndex(candles, focusRange.endTimestamp) + 1;
  const slotCount = clamp((endIndex - startIndex) * FOCUS_MARGIN_RATIO, INITIAL_SLOT_COUNT, MAX_SLOT_COUNT);
  // A range that is too long to fit is shown from its start.
  const focusedCount = Math.min(endIndex - startIndex, slotCount / FOCUS_MARGIN_RATIO);
  return clampViewport({ endIndex: startIndex + (focusedCount + slotCount) / 2, slotCount }, candles.length);
}

/** Moves the candles right by `widthRatio` of the plot's width. */
export function panViewport(viewport: Viewport, widthRatio: number, candleCount: number): Viewport {
  'worklet';
  const { endIndex, slotCount } = viewport;
  return clampViewport({ endIndex: endIndex - widthRatio * slotCount, slotCount }, candleCount);
}

/** Magnifies by `scale`, keeping the candle at `focalRatio` of the plot's width in place. */
export function zoomViewport(
  viewport: Viewport,
  { scale, focalRatio }: { scale: number; focalRatio: number },
  candleCount: number,
): Viewport {
  'worklet';
  const slotCount = clamp(viewport.slotCount / scale, MIN_SLOT_COUNT, MAX_SLOT_COUNT);
  const endIndex = viewport.endIndex + (slotCount - viewport.slotCount) * (1 - focalRatio);
  return clampViewport({ endIndex, slotCount }, candleCount);
}

export function anchorViewport({ endIndex, slotCount }: Viewport, candles: readonly ChartCandle[]): AnchoredViewport {
  'worklet';
  const lastIndex = candles.length - 1;
  const anchorTimestamp = endIndex > lastIndex ? Infinity : candles[lastIndex].timestamp;
  return { anchorTimestamp, endOffset: endIndex - lastIndex, slotCount };
}

/** Returns the viewport for the current candles: the user's, or the initial one if `anchored` is null. */
export function resolveViewport(
  anchored: AnchoredViewport | null,
  { candles, focusRange }: Pick<ChartModel, 'candles' | 'focusRange'>,
): Viewport {
  'worklet';
  if (anchored === null) return getInitialViewport(candles, focusRange);
  const endIndex = findCandleIndex(candles, anchored.anchorTimestamp) + anchored.endOffset;
  return clampViewport({ endIndex, slotCount: anchored.slotCount }, candles.length);
}
