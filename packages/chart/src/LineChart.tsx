import type { ChartColors, ChartPoint } from './types';

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import { useSelectedIndex } from './interaction/useSelectedIndex';
import { AXIS_TAG_HEIGHT_PX, TIME_AXIS_HEIGHT_PX } from './layout/dimensions';
import { formatCandleDate } from './layout/timeAxis';
import { getValueLabels } from './layout/valueAxis';
import { ChartContainer } from './rendering/ChartContainer';
import { ChartText } from './rendering/ChartText';
import { buildPolylinePath } from './scene/polyline';
import { buildHorizontalLine, buildVerticalLine } from './scene/shapes';
import { convertValueToY, createValueScale } from './viewport/valueScale';

const AREA_OPACITY = 0.12;
const MIN_VALUE_STEP = 0.01;

interface LineChartProps {
  /** Oldest first. They are spaced evenly, so hours in which the market is closed take no room. */
  points: readonly ChartPoint[];
  colors: ChartColors;
  height: number;
  lineColor: string;
  /** The value from which the area is filled, such as the starting capital. It defaults to the first value. */
  baseline?: number;
  formatValue: (value: number) => string;
  accessibilityLabel: string;
}

/** A line over time. Dragging across it shows the value at the finger. */
export function LineChart(props: LineChartProps) {
  const { colors, height, points } = props;
  return (
    <ChartContainer colors={colors} minHeight={height} emptyMessage={points.length ? undefined : 'Nothing to show yet'}>
      {(plotWidth) => <LinePlot {...props} plotWidth={plotWidth} />}
    </ChartContainer>
  );
}

function LinePlot(props: LineChartProps & { plotWidth: number }) {
  const { accessibilityLabel, colors, formatValue, height, lineColor, plotWidth, points } = props;
  const baseline = props.baseline ?? points[0].value;
  const plotHeight = height - TIME_AXIS_HEIGHT_PX;
  const { scale, linePath } = useMemo(() => {
    const values = points.map((point) => point.value);
    const valueScale = createValueScale([...values, baseline], { top: 0, height: plotHeight });
    return { scale: valueScale, linePath: buildPolylinePath(values, valueScale, plotWidth) };
  }, [baseline, plotHeight, plotWidth, points]);
  const baselineY = convertValueToY(scale, baseline);
  const valueLabels = getValueLabels(scale, MIN_VALUE_STEP, formatValue);

  const { gesture, selectedIndex } = useSelectedIndex(points.length, plotWidth);
  const selectedPoint = selectedIndex === null ? null : points[selectedIndex];
  const selectedX = ((selectedIndex ?? 0) / Math.max(1, points.length - 1)) * plotWidth;
  const captions = selectedPoint
    ? [formatCandleDate(selectedPoint.timestamp), formatValue(selectedPoint.value)]
    : [formatCandleDate(points[0].timestamp), formatCandleDate(points[points.length - 1].timestamp)];

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible aria-label={accessibilityLabel} role="img">
        <Svg height={plotHeight} width={plotWidth}>
          <Path
            d={valueLabels.map((label) => buildHorizontalLine(label.position, plotWidth)).join('')}
            stroke={colors.grid}
          />
          <Path d={`${linePath}V${baselineY}H0z`} fill={lineColor} opacity={AREA_OPACITY} />
          <Path d={buildHorizontalLine(baselineY, plotWidth)} stroke={colors.textMuted} strokeDasharray="1 3" />
          <Path d={linePath} fill="none" stroke={lineColor} strokeLinejoin="round" strokeWidth={1.5} />
          {selectedPoint && (
            <>
              <Path d={buildVerticalLine(selectedX, plotHeight)} stroke={colors.textMuted} strokeDasharray="4 4" />
              <Circle cx={selectedX} cy={convertValueToY(scale, selectedPoint.value)} fill={lineColor} r={3.5} />
            </>
          )}
        </Svg>
        {valueLabels.map(({ position, text }) => (
          <ChartText
            key={position}
            color={colors.text}
            style={[styles.valueLabel, { left: plotWidth, top: position - AXIS_TAG_HEIGHT_PX / 2 }]}
          >
            {text}
          </ChartText>
        ))}
        <View style={[styles.captions, { width: plotWidth }]}>
          {captions.map((caption, index) => (
            <ChartText key={index} color={selectedPoint ? colors.textStrong : colors.text}>
              {caption}
            </ChartText>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  captions: {
    alignItems: 'center',
    flexDirection: 'row',
    height: TIME_AXIS_HEIGHT_PX,
    justifyContent: 'space-between',
    paddingLeft: 16,
  },
  valueLabel: { paddingLeft: 6, position: 'absolute' },
});
