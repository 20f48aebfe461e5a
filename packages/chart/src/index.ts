export type { CandleChartProps } from './CandleChart';
export type { ChartCandle, ChartIndicator, ChartPoint, TimeRange } from './types';

export { CandleChart } from './CandleChart';
export { LineChart } from './LineChart';
export { Sparkline } from './Sparkline';
