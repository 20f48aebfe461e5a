import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.25;

/** Whether the system text is too large for three or more equal columns on a phone. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
