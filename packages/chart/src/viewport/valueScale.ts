const PADDING_RATIO = 0.1;
const FLAT_PADDING_RATIO = 0.01;

export interface VerticalBounds {
  top: number;
  height: number;
}

export interface ValueScale extends VerticalBounds {
  min: number;
  max: number;
}

/** Fits `values` into `bounds` with padding. Constant or missing values still give a range above zero. */
export function createValueScale(values: readonly number[], bounds: VerticalBounds): ValueScale {
  'worklet';
  const min = values.length > 0 ? Math.min(...values) : 0;
  const max = values.length > 0 ? Math.max(...values) : 0;
  const isFlat = max - min <= Math.abs(max) * 1e-9;
  const padding = isFlat ? Math.abs(max) * FLAT_PADDING_RATIO || 1 : (max - min) * PADDING_RATIO;
  return { top: bounds.top, height: bounds.height, min: min - padding, max: max + padding };
}

export function convertValueToY(scale: ValueScale, value: number): number {
  'worklet';
  return scale.top + ((scale.max - value) / (scale.max - scale.min)) * scale.height;
}

export function convertYToValue(scale: ValueScale, y: number): number {
  'worklet';
  return scale.max - ((y - scale.top) / scale.height) * (scale.max - scale.min);
}
