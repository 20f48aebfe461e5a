import type { ReactNode } from 'react';
import type { ChartColors } from '../types';

import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { VALUE_AXIS_WIDTH_PX } from '../layout/dimensions';

interface ChartContainerProps {
  colors: ChartColors;
  minHeight: number;
  /** If set, it is shown in place of the chart. */
  emptyMessage?: string;
  children: (plotWidth: number) => ReactNode;
}

/** Measures the available width and reserves the chart's height until it is known. */
export function ChartContainer({ colors, minHeight, emptyMessage, children }: ChartContainerProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      // A screen that is hidden behind another reports a width of zero.
      onLayout={({ nativeEvent }) => setWidth((previousWidth) => nativeEvent.layout.width || previousWidth)}
      style={[styles.container, { minHeight }]}
      testID="chart-container"
    >
      {emptyMessage ? (
        <Text style={[styles.message, { color: colors.textMuted }]}>{emptyMessage}</Text>
      ) : (
        width > VALUE_AXIS_WIDTH_PX && children(width - VALUE_AXIS_WIDTH_PX)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', overflow: 'hidden' },
  message: { fontSize: 13, textAlign: 'center' },
});
