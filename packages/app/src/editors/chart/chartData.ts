import type { ChartCandle, ChartIndicator } from '@niyam/chart';
import type { Schemas } from '../../api';

type CandlePage = Schemas['CandlePage'];

export interface ChartData {
  /** Closed candles, oldest first. */
  candles: ChartCandle[];
  formingCandle: ChartCandle | null;
  /** The indicators that can be drawn on this time frame. */
  indicators: ChartIndicator[];
  /** One for each requested operand. */
  indicatorStatuses: Pick<Schemas['IndicatorSeries'], 'name' | 'error'>[];
  priceDecimals: number;
}

/** Joins pages, newest first, into the data of one chart. Operands that share an indicator draw it once. */
export function joinCandlePages([newestPage, ...olderPages]: readonly CandlePage[]): ChartData {
  if (!newestPage) throw new Error('pages must not be empty.');
  const pages = [newestPage, ...olderPages].reverse();
  const indicators = newestPage.indicators.map<ChartIndicator>((series, seriesIndex) => ({
    id: series.name,
    label: series.name,
    placement: series.is_overlay ? 'overlay' : 'pane',
    lines: series.lines.map(({ name, shape }, lineIndex) => ({
      label: name,
      shape,
      values: pages.flatMap((page) => page.indicators[seriesIndex]?.lines[lineIndex]?.values ?? []),
    })),
  }));
  const distinctIndicators = new Map(indicators.map((indicator) => [indicator.id, indicator])).values();
  return {
    candles: pages.flatMap((page) => page.candles),
    formingCandle: newestPage.forming_candle,
    indicators: [...distinctIndicators].filter(({ lines }) => lines.length > 0),
    indicatorStatuses: newestPage.indicators.map(({ name, error }) => ({ name, error })),
    priceDecimals: newestPage.contract.price_decimals,
  };
}

/** Moves the forming candle to a live price. Returns `candle` itself if `quote` does not change it. */
export function applyQuote(candle: ChartCandle, quote: Schemas['Quote'] | undefined): ChartCandle {
  if (quote?.state !== 'live' || quote.timestamp < candle.timestamp || quote.last_price === candle.close) return candle;
  const close = quote.last_price;
  return { ...candle, close, high: Math.max(candle.high, close), low: Math.min(candle.low, close) };
}
