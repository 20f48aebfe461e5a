import type { PriceLine } from '../scene/scene';
import type { ChartColors, ChartLine, ChartModel } from '../types';

import { isRising } from '../scene/seriesPaths';

/** Assigns the series colours in turn over all lines of the chart. */
export function getLineColor(line: ChartLine, model: ChartModel, colors: ChartColors): string {
  const palette = [colors.series1, colors.series2, colors.series3, colors.series4];
  return palette[model.indicators.flatMap((indicator) => indicator.lines).indexOf(line) % palette.length];
}

export function getPriceLineColor({ kind }: PriceLine, { candles }: ChartModel, colors: ChartColors): string {
  const lastPrice = isRising(candles[candles.length - 1]) ? colors.gain : colors.loss;
  return { entry: colors.accent, stop: colors.stopLoss, target: colors.gain, lastPrice }[kind];
}
