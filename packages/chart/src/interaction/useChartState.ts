import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import type { Scene } from '../scene/scene';
import type { ChartModel } from '../types';
import type { AnchoredViewport } from '../viewport/viewport';
import type { Crosshair, CrosshairScene } from './crosshair';

import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { buildScene } from '../scene/scene';
import { resolveViewport } from '../viewport/viewport';
import { buildCrosshairScene } from './crosshair';

/** A scene together with the data that it was built from. */
interface Frame extends Scene {
  model: ChartModel;
}

/** The chart's state on the UI thread. Gestures write the shared values, and the rest is derived without a render. */
export interface ChartState {
  /** Null until the user moves the view. */
  userViewport: SharedValue<AnchoredViewport | null>;
  crosshair: SharedValue<Crosshair | null>;
  frame: DerivedValue<Frame>;
  crosshairScene: DerivedValue<CrosshairScene>;
}

export function useChartState(model: ChartModel): ChartState {
  const userViewport = useSharedValue<AnchoredViewport | null>(null);
  const crosshair = useSharedValue<Crosshair | null>(null);
  const frame = useDerivedValue(() => ({ ...buildScene(model, resolveViewport(userViewport.get(), model)), model }));
  const crosshairScene = useDerivedValue(() =>
    buildCrosshairScene(frame.get().model, frame.get().scales, crosshair.get()),
  );
  return { userViewport, crosshair, frame, crosshairScene };
}
