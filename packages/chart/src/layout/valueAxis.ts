import type { AxisLabel } from '../types';
import type { ValueScale } from '../viewport/valueScale';

import { convertValueToY } from '../viewport/valueScale';
import { AXIS_TAG_HEIGHT_PX, MIN_VALUE_LABEL_SPACING_PX } from './dimensions';

export const MIN_INDICATOR_STEP = 0.0001;
const STEP_MULTIPLIERS = [1, 2, 5];
const LAKH = 100_000;
const CRORE = 10_000_000;

/** Returns round values within the scale, at least `minStep` apart and with room for their labels. */
function getValueTicks(scale: ValueScale, minStep: number): number[] {
  'worklet';
  const requiredStep = Math.max(minStep, ((scale.max - scale.min) * MIN_VALUE_LABEL_SPACING_PX) / scale.height);
  const magnitude = 10 ** Math.floor(Math.log10(requiredStep));
  const step = magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= requiredStep) ?? 10);
  const ticks: number[] = [];
  for (let multiple = Math.ceil(scale.min / step); multiple * step <= scale.max; multiple += 1) {
    // Adding zero turns -0 into 0.
    ticks.push(multiple * step + 0);
  }
  return ticks;
}

/** Labels the scale's round values, except those that its edges would clip. */
export function getValueLabels(
  scale: ValueScale,
  minStep: number,
  formatValue: (value: number) => string,
): AxisLabel[] {
  'worklet';
  const margin = AXIS_TAG_HEIGHT_PX / 3;
  return getValueTicks(scale, minStep)
    .map((value) => ({ position: convertValueToY(scale, value), text: formatValue(value) }))
    .filter(({ position }) => position >= margin && position <= scale.top + scale.height - margin);
}

/** Formats a value of an indicator pane, where magnitudes run from a currency MACD to a cumulative volume. */
export function formatIndicatorValue(value: number): string {
  'worklet';
  const magnitude = Math.abs(value);
  if (magnitude >= CRORE) return `${Number((value / CRORE).toFixed(2))} Cr`;
  if (magnitude >= LAKH) return `${Number((value / LAKH).toFixed(2))} L`;
  return String(Number(magnitude >= 1 ? value.toFixed(2) : value.toFixed(4)));
}
