import type { LayerProps } from './layerProps';

import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { VALUE_AXIS_WIDTH_PX } from '../layout/dimensions';
import { ChartText } from './ChartText';

const TOUCH_TARGET_PX = 44;

/** Appears once the user has moved the view. */
export function ResetButton({ colors, model, state: { userViewport } }: LayerProps) {
  const [isVisible, setIsVisible] = useState(false);
  useAnimatedReaction(
    () => userViewport.get() !== null,
    (hasMoved, hadMoved) => {
      if (hasMoved !== hadMoved) scheduleOnRN(setIsVisible, hasMoved);
    },
  );
  if (!isVisible) return null;

  return (
    <Pressable
      aria-label="Reset chart"
      role="button"
      onPress={() => userViewport.set(null)}
      style={[styles.touchTarget, { top: model.pricePaneHeight - TOUCH_TARGET_PX }]}
    >
      {({ pressed }) => (
        <View style={[styles.button, { backgroundColor: colors.surfaceSelected }, pressed && styles.pressed]}>
          <ChartText color={colors.textStrong} style={styles.text}>
            Reset
          </ChartText>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: 4, paddingHorizontal: 12, paddingVertical: 4 },
  pressed: { opacity: 0.6 },
  text: { fontWeight: '600' },
  touchTarget: {
    height: TOUCH_TARGET_PX,
    justifyContent: 'center',
    position: 'absolute',
    right: VALUE_AXIS_WIDTH_PX + 8,
  },
});
