import type { ComposedGesture } from 'react-native-gesture-handler';
import type { ChartState } from './useChartState';

import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, useAnimatedReaction, useSharedValue, withDecay } from 'react-native-reanimated';

import { anchorViewport, panViewport, resolveViewport, zoomViewport } from '../viewport/viewport';
import { snapCrosshair } from './crosshair';
import { DRAG_THRESHOLD_RANGE_PX } from './dragThreshold';

const LONG_PRESS_DURATION_MS = 250;

/** A drag pans, a pinch zooms, a long press moves the crosshair and a tap clears it. */
export function useChartGestures({ crosshair, frame, userViewport }: ChartState): ComposedGesture {
  const flingX = useSharedValue(0);

  const panBy = (distanceX: number): void => {
    'worklet';
    const { model } = frame.get();
    const viewport = resolveViewport(userViewport.get(), model);
    const panned = panViewport(viewport, distanceX / model.plotWidth, model.candles.length);
    userViewport.set(anchorViewport(panned, model.candles));
  };
  const zoomBy = ({ scaleChange, focalX }: { scaleChange: number; focalX: number }): void => {
    'worklet';
    const { model } = frame.get();
    const viewport = resolveViewport(userViewport.get(), model);
    const zoom = { scale: scaleChange, focalRatio: focalX / model.plotWidth };
    userViewport.set(anchorViewport(zoomViewport(viewport, zoom, model.candles.length), model.candles));
  };
  const moveCrosshair = (point: { x: number; y: number }): void => {
    'worklet';
    crosshair.set(snapCrosshair(frame.get().model, frame.get().scales, point));
  };
  const clearCrosshair = (): void => {
    'worklet';
    crosshair.set(null);
  };

  useAnimatedReaction(
    () => flingX.get(),
    (x, previousX) => {
      // A reset during a fling sets `userViewport` to null, which ends the fling's effect.
      if (previousX !== null && x !== previousX && userViewport.get() !== null) panBy(x - previousX);
    },
  );

  const pan = usePanGesture({
    activeOffsetX: DRAG_THRESHOLD_RANGE_PX,
    failOffsetY: DRAG_THRESHOLD_RANGE_PX,
    maxPointers: 1,
    onBegin: () => cancelAnimation(flingX),
    onActivate: clearCrosshair,
    onUpdate: (event) => panBy(event.changeX),
    onDeactivate: (event) => {
      if (!event.canceled) flingX.set(withDecay({ velocity: event.velocityX }));
    },
  });
  const pinch = usePinchGesture({ onActivate: clearCrosshair, onUpdate: zoomBy });
  const longPress = usePanGesture({
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    maxPointers: 1,
    onActivate: moveCrosshair,
    onUpdate: moveCrosshair,
  });
  const tap = useTapGesture({ maxDuration: LONG_PRESS_DURATION_MS, onActivate: clearCrosshair });

  return useCompetingGestures(useSimultaneousGestures(pan, pinch), longPress, tap);
}
