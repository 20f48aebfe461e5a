import type { LayerProps } from './layerProps';

import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { MIN_TIME_LABEL_SPACING_PX, MIN_VALUE_LABEL_SPACING_PX } from '../layout/dimensions';
import { getPlotHeight } from '../layout/panes';
import { getPriceLines } from '../scene/scene';
import { AxisText } from './AxisText';
import { getPriceLineColor } from './colors';

/** Mounts as many labels as each axis can hold, so that a gesture only moves them. */
export function AxisLayer({ colors, model, state: { crosshairScene, frame } }: LayerProps) {
  const timeLabels = useDerivedValue(() => frame.get().timeLabels);
  const valueLabels = useDerivedValue(() => frame.get().valueLabels);
  const priceTags = useDerivedValue(() => frame.get().priceTags);
  const crosshairTimeLabels = useDerivedValue(() => crosshairScene.get().timeLabels);
  const crosshairValueLabels = useDerivedValue(() => crosshairScene.get().valueLabels);
  const maxTimeLabelCount = Math.ceil(model.plotWidth / MIN_TIME_LABEL_SPACING_PX);
  const maxValueLabelCount = Math.ceil(getPlotHeight(model) / MIN_VALUE_LABEL_SPACING_PX);
  const crosshairColors = { backgroundColor: colors.textStrong, color: colors.background };

  return (
    <View style={StyleSheet.absoluteFill} testID="chart-axes">
      {Array.from({ length: maxTimeLabelCount }, (_, index) => (
        <AxisText key={index} axis="time" labels={timeLabels} index={index} color={colors.text} />
      ))}
      {Array.from({ length: maxValueLabelCount }, (_, index) => (
        <AxisText key={index} axis="value" labels={valueLabels} index={index} color={colors.text} />
      ))}
      {getPriceLines(model).map((line, index) => (
        <AxisText
          key={line.kind}
          axis="value"
          labels={priceTags}
          index={index}
          backgroundColor={getPriceLineColor(line, model, colors)}
          color={colors.onFill}
        />
      ))}
      <AxisText axis="time" labels={crosshairTimeLabels} index={0} {...crosshairColors} />
      <AxisText axis="value" labels={crosshairValueLabels} index={0} {...crosshairColors} />
    </View>
  );
}
