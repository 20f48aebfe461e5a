import type { Tone } from '../feedback/tones';

import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../format/errors';

const VISIBILITY_MS_BY_TONE: Record<Tone, number> = { info: 4000, success: 2500, warning: 5000, error: 5000 };
// A toast belongs to the topmost sheet. The delay lets a sheet that is closing unmount first.
const SHOW_DELAY_MS = 50;

/** Shows a short message. Pressing it dismisses it and calls `onPress`. */
export function showToast(message: string, tone: Tone = 'info', onPress?: () => void): void {
  function handlePress() {
    Toast.hide();
    onPress?.();
  }

  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(() => {
    Toast.show({ type: tone, text1: message, visibilityTime: VISIBILITY_MS_BY_TONE[tone], onPress: handlePress });
  }, SHOW_DELAY_MS);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
