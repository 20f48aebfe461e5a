import { atom, useSetAtom } from 'jotai';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Names the action, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export const confirmationAtom = atom<Confirmation | null>(null);

const requestConfirmationAtom = atom(null, (get, set, options: ConfirmOptions) => {
  get(confirmationAtom)?.onAnswer(false);
  return new Promise<boolean>((resolve) => {
    function onAnswer(isConfirmed: boolean) {
      set(confirmationAtom, null);
      resolve(isConfirmed);
    }
    set(confirmationAtom, { ...options, onAnswer });
  });
});

/** Returns a function that asks the user in a dialog, and resolves to true if they confirm. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  return useSetAtom(requestConfirmationAtom);
}
