import type { AxisLabel, ChartLevel, ChartModel } from '../types';
import type { IndexScale } from '../viewport/indexScale';
import type { ValueScale } from '../viewport/valueScale';
import type { Viewport } from '../viewport/viewport';

import { separateTags } from '../layout/axisTags';
import { AXIS_TAG_HEIGHT_PX } from '../layout/dimensions';
import { createPaneScales, createPriceScale, getPaneIndicators, getPlotHeight } from '../layout/panes';
import { getTimeLabels } from '../layout/timeAxis';
import { formatIndicatorValue, getValueLabels, MIN_INDICATOR_STEP } from '../layout/valueAxis';
import { convertIndexToX, createIndexScale } from '../viewport/indexScale';
import { convertValueToY } from '../viewport/valueScale';
import { findCandleIndex } from '../viewport/viewport';
import { buildCandlePaths, buildIndicatorPath } from './seriesPaths';
import { buildHorizontalLine, buildTriangle, buildVerticalLine } from './shapes';

/** SVG path data by layer name. */
export type ScenePaths = Record<string, string>;

export interface Scales {
  indexScale: IndexScale;
  priceScale: ValueScale;
  paneScales: ValueScale[];
}

/** The geometry of one frame. Components only assign colours to it. */
export interface Scene {
  scales: Scales;
  paths: ScenePaths;
  timeLabels: AxisLabel[];
  valueLabels: AxisLabel[];
  /** One tag per entry of `getPriceLines`. */
  priceTags: AxisLabel[];
}

export interface PriceLine {
  kind: ChartLevel['kind'] | 'lastPrice';
  price: number;
}

/** Returns the levels and the last price. A chart that is focused on a past range has no last price. */
export function getPriceLines({ candles, focusRange, levels }: ChartModel): readonly PriceLine[] {
  'worklet';
  const lastPrice: PriceLine = { kind: 'lastPrice', price: candles[candles.length - 1].close };
  return focusRange ? levels : [lastPrice].concat(levels);
}

export function getLineName(indicatorId: string, lineIndex: number): string {
  'worklet';
  return `indicator:${indicatorId}:${lineIndex}`;
}

function buildIndicatorPaths(model: ChartModel, { indexScale, priceScale, paneScales }: Scales): ScenePaths {
  'worklet';
  const paths: ScenePaths = {};
  const paneIndicators = getPaneIndicators(model.indicators);
  for (const indicator of model.indicators) {
    const scale = indicator.placement === 'pane' ? paneScales[paneIndicators.indexOf(indicator)] : priceScale;
    indicator.lines.forEach((line, lineIndex) => {
      paths[getLineName(indicator.id, lineIndex)] = buildIndicatorPath(line, indexScale, scale);
    });
  }
  return paths;
}

function buildAnnotationPaths(model: ChartModel, { indexScale, priceScale }: Scales): ScenePaths {
  'worklet';
  const paths: ScenePaths = { entryMarkers: '', exitMarkers: '' };
  for (const { kind, price } of getPriceLines(model)) {
    const isInPane = priceScale.min <= price && price <= priceScale.max;
    paths[kind] = isInPane ? buildHorizontalLine(convertValueToY(priceScale, price), model.plotWidth) : '';
  }
  for (const { kind, price, side, timestamp } of model.markers) {
    if (timestamp < model.candles[0].timestamp) continue;
    const x = convertIndexToX(indexScale, findCandleIndex(model.candles, timestamp));
    paths[`${kind}Markers`] += buildTriangle(x, convertValueToY(priceScale, price), side === 'buy' ? 'up' : 'down');
  }
  return paths;
}

function getPriceTags(model: ChartModel, priceScale: ValueScale): AxisLabel[] {
  'worklet';
  const prices = getPriceLines(model).map((line) => line.price);
  const preferredYs = prices.map((price) => convertValueToY(priceScale, price));
  return separateTags(preferredYs, priceScale.height).map((position, index) => ({
    position,
    text: prices[index].toFixed(model.priceDecimals),
  }));
}

export function buildScene(model: ChartModel, viewport: Viewport): Scene {
  'worklet';
  const { candles, plotWidth, priceDecimals } = model;
  const indexScale = createIndexScale(viewport, plotWidth, candles.length);
  const priceScale = createPriceScale(model, indexScale);
  const scales = { indexScale, priceScale, paneScales: createPaneScales(model, indexScale) };

  const timeLabels = getTimeLabels(candles, indexScale);
  const priceTags = getPriceTags(model, priceScale);
  const valueLabels = getValueLabels(priceScale, 10 ** -priceDecimals, (price) => price.toFixed(priceDecimals)).concat(
    scales.paneScales.flatMap((scale) => getValueLabels(scale, MIN_INDICATOR_STEP, formatIndicatorValue)),
  );
  const grid = valueLabels
    .map((label) => buildHorizontalLine(label.position, plotWidth))
    .concat(timeLabels.map((label) => buildVerticalLine(label.position, getPlotHeight(model))))
    .join('');

  return {
    scales,
    paths: {
      grid,
      ...buildCandlePaths(candles, indexScale, priceScale),
      ...buildIndicatorPaths(model, scales),
      ...buildAnnotationPaths(model, scales),
    },
    timeLabels,
    valueLabels: valueLabels.filter((label) =>
      priceTags.every((tag) => Math.abs(tag.position - label.position) >= AXIS_TAG_HEIGHT_PX),
    ),
    priceTags,
  };
}
