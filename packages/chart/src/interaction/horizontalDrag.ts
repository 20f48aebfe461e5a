import type { PanGestureConfig } from 'react-native-gesture-handler';

const THRESHOLD_PX = 8;

/** Recognises one-finger horizontal drags, and leaves vertical ones to the screen's scroll view. */
export const HORIZONTAL_DRAG_CONFIG = {
  activeOffsetX: [-THRESHOLD_PX, THRESHOLD_PX],
  failOffsetY: [-THRESHOLD_PX, THRESHOLD_PX],
  maxPointers: 1,
} satisfies PanGestureConfig;
