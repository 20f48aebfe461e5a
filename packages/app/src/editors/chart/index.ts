export type { ChartData } from './chartData';

export { applyQuote } from './chartData';
export { getRefreshDelay } from './refreshDelay';
export { useChartData } from './useChartData';
