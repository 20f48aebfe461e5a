import type { DerivedValue } from 'react-native-reanimated';
import type { AxisLabel } from '../types';

import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { AXIS_TAG_HEIGHT_PX, CROSSHAIR_TIME_TAG_WIDTH_PX, VALUE_AXIS_WIDTH_PX } from '../layout/dimensions';
import { ChartText } from './ChartText';

interface AxisTextProps {
  axis: 'time' | 'value';
  labels: DerivedValue<AxisLabel[]>;
  index: number;
  color: string;
  backgroundColor?: string;
}

/** Shows `labels[index]`, and is invisible while there is no such label. */
export function AxisText({ axis, labels, index, color, backgroundColor }: AxisTextProps) {
  const text = useDerivedValue(() => labels.get().at(index)?.text ?? '');
  const positionStyle = useAnimatedStyle(() => {
    const label = labels.get().at(index);
    const position = label?.position ?? 0;
    return {
      opacity: label ? 1 : 0,
      transform: [axis === 'time' ? { translateX: position } : { translateY: position }],
    };
  });
  return (
    <Animated.View style={[styles.box, styles[axis], { backgroundColor }, positionStyle]}>
      <ChartText color={color}>{text}</ChartText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: 2, position: 'absolute' },
  time: {
    alignItems: 'center',
    bottom: 4,
    left: -CROSSHAIR_TIME_TAG_WIDTH_PX / 2,
    width: CROSSHAIR_TIME_TAG_WIDTH_PX,
  },
  value: { paddingLeft: 6, right: 0, top: -AXIS_TAG_HEIGHT_PX / 2, width: VALUE_AXIS_WIDTH_PX },
});
