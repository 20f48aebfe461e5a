import type { Legend } from '../scene/legend';
import type { Scales, ScenePaths } from '../scene/scene';
import type { AxisLabel, ChartModel } from '../types';

import { CROSSHAIR_TIME_TAG_WIDTH_PX } from '../layout/dimensions';
import { getPlotHeight } from '../layout/panes';
import { formatCandleTime } from '../layout/timeAxis';
import { formatIndicatorValue } from '../layout/valueAxis';
import { buildLegend } from '../scene/legend';
import { buildHorizontalLine, buildVerticalLine } from '../scene/shapes';
import { clamp } from '../viewport/clamp';
import { convertIndexToX, convertXToIndex } from '../viewport/indexScale';
import { convertYToValue } from '../viewport/valueScale';
import { findCandleIndex } from '../viewport/viewport';

/** The crosshair refers to its candle by timestamp, because indexes change when the data does. */
export interface Crosshair {
  timestamp: number;
  y: number;
}

export interface CrosshairScene {
  /** The values of the candle under the crosshair, or else of the last visible one. */
  legend: Legend;
  paths: ScenePaths;
  timeLabels: AxisLabel[];
  valueLabels: AxisLabel[];
}

export function snapCrosshair(model: ChartModel, scales: Scales, point: { x: number; y: number }): Crosshair {
  'worklet';
  const { timestamp } = model.candles[convertXToIndex(scales.indexScale, point.x)];
  return { timestamp, y: clamp(point.y, 0, getPlotHeight(model)) };
}

function formatValueAtY(model: ChartModel, { priceScale, paneScales }: Scales, y: number): string {
  'worklet';
  const paneScale = y > priceScale.height ? paneScales.find((scale) => y <= scale.top + scale.height) : undefined;
  if (paneScale) return formatIndicatorValue(convertYToValue(paneScale, y));
  return convertYToValue(priceScale, y).toFixed(model.priceDecimals);
}

/** Draws nothing if there is no crosshair or its candle has left the data. */
export function buildCrosshairScene(model: ChartModel, scales: Scales, crosshair: Crosshair | null): CrosshairScene {
  'worklet';
  const index = findCandleIndex(model.candles, crosshair?.timestamp ?? Infinity);
  if (model.candles[index].timestamp !== crosshair?.timestamp) {
    return {
      legend: buildLegend(model, scales.indexScale.lastVisibleIndex),
      paths: {},
      timeLabels: [],
      valueLabels: [],
    };
  }

  const { timestamp, y } = crosshair;
  const x = convertIndexToX(scales.indexScale, index);
  return {
    legend: buildLegend(model, index),
    paths: { crosshair: buildVerticalLine(x, getPlotHeight(model)) + buildHorizontalLine(y, model.plotWidth) },
    timeLabels: [{ position: Math.max(x, CROSSHAIR_TIME_TAG_WIDTH_PX / 2), text: formatCandleTime(timestamp) }],
    valueLabels: [{ position: y, text: formatValueAtY(model, scales, y) }],
  };
}
