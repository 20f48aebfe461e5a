import type { ValueScale } from '../viewport/valueScale';

import { convertValueToY } from '../viewport/valueScale';
import { formatPoint } from './shapes';

/** Spreads `values` evenly over `width`. A single value is drawn as a flat line. */
export function buildPolylinePath(values: readonly number[], scale: ValueScale, width: number): string {
  const drawnValues = values.length === 1 ? [values[0], values[0]] : values;
  return drawnValues
    .map((value, index) => {
      const x = (index / (drawnValues.length - 1)) * width;
      return `${index === 0 ? 'M' : 'L'}${formatPoint(x, convertValueToY(scale, value))}`;
    })
    .join('');
}
