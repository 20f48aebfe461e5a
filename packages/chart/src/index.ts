export type { CandleChartProps } from './CandleChart';
export type {
  ChartCandle,
  ChartColors,
  ChartIndicator,
  ChartLevel,
  ChartLine,
  ChartMarker,
  ChartPoint,
  TimeRange,
} from './types';

export { CandleChart } from './CandleChart';
export { LineChart } from './LineChart';
export { Sparkline } from './Sparkline';
