import type { StyleProp, TextStyle } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { AXIS_TAG_HEIGHT_PX } from '../layout/dimensions';

/** The axes have fixed sizes, which limits how far their text can follow the system's text size. */
const MAX_FONT_SIZE_MULTIPLIER = 1.1;

interface ChartTextProps {
  /** A derived value updates the text on the UI thread. */
  children: string | DerivedValue<string>;
  color: string;
  style?: StyleProp<TextStyle>;
}

/** Memoised because each render of a derived value blocks on a read from the UI thread. */
export const ChartText = memo(function ChartText({ children, color, style }: ChartTextProps) {
  return (
    <Animated.Text maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER} style={[styles.text, { color }, style]}>
      {children}
    </Animated.Text>
  );
});

const styles = StyleSheet.create({
  text: { fontSize: 11, fontVariant: ['tabular-nums'], lineHeight: AXIS_TAG_HEIGHT_PX },
});
