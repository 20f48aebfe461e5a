import type { ChartState } from '../interaction/useChartState';
import type { ChartColors, ChartModel } from '../types';

export interface LayerProps {
  colors: ChartColors;
  model: ChartModel;
  state: ChartState;
}
