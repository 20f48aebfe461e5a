import type { ChartModel } from '../types';

import { formatIndicatorValue } from '../layout/valueAxis';
import { getLineName } from './scene';

const UNDEFINED_VALUE_TEXT = '–';

/** Formatted values by candle field or indicator line name. */
export type Legend = Record<string, string>;

export function buildLegend({ candles, indicators, priceDecimals }: ChartModel, index: number): Legend {
  'worklet';
  const formatPrice = (price: number): string => price.toFixed(priceDecimals);
  const { open, high, low, close, volume } = candles[index];
  const legend: Legend = {
    open: formatPrice(open),
    high: formatPrice(high),
    low: formatPrice(low),
    close: formatPrice(close),
    volume: formatIndicatorValue(volume),
  };
  for (const { id, lines, placement } of indicators) {
    const formatValue = placement === 'overlay' ? formatPrice : formatIndicatorValue;
    lines.forEach(({ values }, lineIndex) => {
      // A candle that is still forming has no indicator value yet, so it shows that of the last closed candle.
      const value = values[Math.min(index, values.length - 1)];
      legend[getLineName(id, lineIndex)] = value == null ? UNDEFINED_VALUE_TEXT : formatValue(value);
    });
  }
  return legend;
}
