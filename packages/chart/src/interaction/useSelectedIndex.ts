import type { PanGesture } from 'react-native-gesture-handler';

import { useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';

import { clamp } from '../viewport/clamp';
import { DRAG_THRESHOLD_RANGE_PX } from './dragThreshold';

/** Selects the nearest of `pointCount` evenly spaced points while a finger drags across `plotWidth`. */
export function useSelectedIndex(
  pointCount: number,
  plotWidth: number,
): { gesture: PanGesture; selectedIndex: number | null } {
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const gesture = usePanGesture({
    activeOffsetX: DRAG_THRESHOLD_RANGE_PX,
    failOffsetY: DRAG_THRESHOLD_RANGE_PX,
    maxPointers: 1,
    runOnJS: true,
    onUpdate: ({ x }) => setTouchedIndex(Math.round((x / plotWidth) * (pointCount - 1))),
    onFinalize: () => setTouchedIndex(null),
  });
  return { gesture, selectedIndex: touchedIndex === null ? null : clamp(touchedIndex, 0, pointCount - 1) };
}
