import type { ChartCandle, ChartColors, ChartIndicator, ChartLevel, ChartMarker, ChartModel, TimeRange } from './types';

import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useChartGestures } from './interaction/useChartGestures';
import { useChartState } from './interaction/useChartState';
import { LEGEND_ROW_HEIGHT_PX, TIME_AXIS_HEIGHT_PX } from './layout/dimensions';
import { getPlotHeight } from './layout/panes';
import { AxisLayer } from './rendering/AxisLayer';
import { ChartContainer } from './rendering/ChartContainer';
import { PaneLegendLayer, PriceLegend } from './rendering/Legends';
import { PlotLayer } from './rendering/PlotLayer';
import { ResetButton } from './rendering/ResetButton';

const PREFETCH_CANDLE_COUNT = 30;

export interface CandleChartProps {
  /** Oldest first. Give the chart a new `key` when they belong to another instrument or time frame. */
  candles: readonly ChartCandle[];
  colors: ChartColors;
  /** The height without indicators, each of which adds its own. */
  height: number;
  priceDecimals: number;
  indicators?: readonly ChartIndicator[];
  /** At most one of each kind. */
  levels?: readonly ChartLevel[];
  markers?: readonly ChartMarker[];
  /** The range to centre at first, in place of the newest candles. */
  focusRange?: TimeRange;
  /** Called when the user has moved the view close to the oldest candle. */
  onReachStart?: () => void;
}

export function CandleChart({ colors, height, onReachStart, ...data }: CandleChartProps) {
  const { candles, focusRange, indicators = [], levels = [], markers = [], priceDecimals } = data;
  const pricePaneHeight = height - LEGEND_ROW_HEIGHT_PX - TIME_AXIS_HEIGHT_PX;
  return (
    <ChartContainer colors={colors} minHeight={height} emptyMessage={candles.length ? undefined : 'No candles yet'}>
      {(plotWidth) => (
        <InteractiveChart
          colors={colors}
          model={{ candles, focusRange, indicators, levels, markers, plotWidth, priceDecimals, pricePaneHeight }}
          onReachStart={onReachStart}
        />
      )}
    </ChartContainer>
  );
}

interface InteractiveChartProps extends Pick<CandleChartProps, 'colors' | 'onReachStart'> {
  model: ChartModel;
}

function InteractiveChart({ colors, model, onReachStart }: InteractiveChartProps) {
  const state = useChartState(model);
  const gesture = useChartGestures(state);
  const { frame, userViewport } = state;
  const layerProps = { colors, model, state };

  useAnimatedReaction(
    () => userViewport.get() !== null && frame.get().scales.indexScale.firstVisibleIndex < PREFETCH_CANDLE_COUNT,
    (isNearStart, wasNearStart) => {
      if (isNearStart && !wasNearStart && onReachStart) scheduleOnRN(onReachStart);
    },
  );

  return (
    <View>
      <PriceLegend {...layerProps} />
      <View>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            aria-label="Candle chart"
            role="img"
            style={{ height: getPlotHeight(model) + TIME_AXIS_HEIGHT_PX }}
          >
            <PlotLayer {...layerProps} />
            <AxisLayer {...layerProps} />
            <PaneLegendLayer {...layerProps} />
          </View>
        </GestureDetector>
        <ResetButton {...layerProps} />
      </View>
    </View>
  );
}
