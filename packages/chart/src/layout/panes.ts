import type { ChartIndicator, ChartModel } from '../types';
import type { IndexScale } from '../viewport/indexScale';
import type { ValueScale } from '../viewport/valueScale';

import { sliceVisible } from '../viewport/indexScale';
import { createValueScale } from '../viewport/valueScale';
import { INDICATOR_PANE_HEIGHT_PX, LEGEND_ROW_HEIGHT_PX } from './dimensions';

export function getOverlayIndicators(indicators: readonly ChartIndicator[]): ChartIndicator[] {
  'worklet';
  return indicators.filter((indicator) => indicator.placement === 'overlay');
}

export function getPaneIndicators(indicators: readonly ChartIndicator[]): ChartIndicator[] {
  'worklet';
  return indicators.filter((indicator) => indicator.placement === 'pane');
}

/** Returns the top of the indicator pane at `paneIndex`, which is also the bottom of the pane above it. */
export function getPaneTop(model: ChartModel, paneIndex: number): number {
  'worklet';
  return model.pricePaneHeight + paneIndex * INDICATOR_PANE_HEIGHT_PX;
}

export function getPlotHeight(model: ChartModel): number {
  'worklet';
  return getPaneTop(model, getPaneIndicators(model.indicators).length);
}

function getVisibleValues(indicator: ChartIndicator, indexScale: IndexScale): number[] {
  'worklet';
  return indicator.lines.flatMap((line) => {
    const values = sliceVisible(line.values, indexScale).filter((value) => value !== null);
    return line.shape === 'histogram' ? values.concat(0) : values;
  });
}

/** Fits the visible candles, their overlays and the levels. */
export function createPriceScale(model: ChartModel, indexScale: IndexScale): ValueScale {
  'worklet';
  const overlays = getOverlayIndicators(model.indicators);
  const prices = sliceVisible(model.candles, indexScale)
    .flatMap((candle) => [candle.high, candle.low])
    .concat(overlays.flatMap((overlay) => getVisibleValues(overlay, indexScale)))
    .concat(model.levels.map((level) => level.price));
  return createValueScale(prices, { top: 0, height: model.pricePaneHeight });
}

/** Returns one scale per indicator pane, below that pane's legend. */
export function createPaneScales(model: ChartModel, indexScale: IndexScale): ValueScale[] {
  'worklet';
  return getPaneIndicators(model.indicators).map((indicator, paneIndex) =>
    createValueScale(getVisibleValues(indicator, indexScale), {
      top: getPaneTop(model, paneIndex) + LEGEND_ROW_HEIGHT_PX,
      height: INDICATOR_PANE_HEIGHT_PX - LEGEND_ROW_HEIGHT_PX,
    }),
  );
}
