import { clamp } from '../viewport/clamp';
import { AXIS_TAG_HEIGHT_PX } from './dimensions';

/** Returns the y of each tag, in the order given, moved so that no two overlap and all are inside `height`. */
export function separateTags(preferredYs: readonly number[], height: number): number[] {
  'worklet';
  const indexesFromTop = preferredYs
    .map((_, index) => index)
    .sort((first, second) => preferredYs[first] - preferredYs[second]);
  const ys: number[] = [];
  let minY = AXIS_TAG_HEIGHT_PX / 2;
  let maxY = height - (preferredYs.length - 0.5) * AXIS_TAG_HEIGHT_PX;
  for (const index of indexesFromTop) {
    ys[index] = clamp(preferredYs[index], minY, maxY);
    minY = ys[index] + AXIS_TAG_HEIGHT_PX;
    maxY += AXIS_TAG_HEIGHT_PX;
  }
  return ys;
}
