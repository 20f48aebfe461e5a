/** Timestamps in this package are Unix seconds. */
export interface ChartCandle {
  timestamp: number;
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number;
}

export interface ChartLine {
  label: string;
  /** One value per candle; null where it is undefined. */
  values: readonly (number | null)[];
  shape?: 'line' | 'histogram' | 'dots';
}

export interface ChartIndicator {
  id: string;
  label: string;
  placement: 'overlay' | 'pane';
  lines: readonly ChartLine[];
}

export interface ChartLevel {
  kind: 'entry' | 'stop' | 'target';
  price: number;
}

export interface ChartMarker {
  kind: 'entry' | 'exit';
  /** The side of this fill: a long position has a buy entry and a sell exit. */
  side: 'buy' | 'sell';
  timestamp: number;
  price: number;
}

export interface ChartPoint {
  timestamp: number;
  value: number;
}

export interface TimeRange {
  startTimestamp: number;
  endTimestamp: number;
}

export interface ChartColors {
  accent: string;
  background: string;
  candleDown: string;
  candleUp: string;
  divider: string;
  gain: string;
  grid: string;
  loss: string;
  onFill: string;
  series1: string;
  series2: string;
  series3: string;
  series4: string;
  stopLoss: string;
  surfaceSelected: string;
  text: string;
  textMuted: string;
  textStrong: string;
}

export interface AxisLabel {
  /** The label's centre along its axis. */
  position: number;
  text: string;
}

/** Everything that a candle chart draws, apart from its viewport and crosshair. */
export interface ChartModel {
  /** Never empty. */
  candles: readonly ChartCandle[];
  indicators: readonly ChartIndicator[];
  levels: readonly ChartLevel[];
  markers: readonly ChartMarker[];
  focusRange?: TimeRange;
  priceDecimals: number;
  plotWidth: number;
  pricePaneHeight: number;
}
