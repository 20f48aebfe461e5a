import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirm } from '../overlays/useConfirm';

export const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the screen closes with unsaved edits, whether by the header, a swipe or Android's back button.
 * Returns a function that runs a navigation without asking, for use after a save.
 */
export function useDiscardGuard(
  hasUnsavedEdits: boolean,
  confirmation = DISCARD_CONFIRMATION,
): (navigate: () => void) => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (isSavedRef.current || (await confirm(confirmation))) navigation.dispatch(data.action);
  });

  return useCallback((navigate) => {
    isSavedRef.current = true;
    navigate();
    isSavedRef.current = false;
  }, []);
}
