import type { PropsWithChildren, ReactNode } from 'react';

import { DISCARD_CONFIRMATION, Sheet, useConfirm } from '../../ui';

interface DraftSheetProps {
  title: string;
  isEdited: boolean;
  footer: ReactNode;
  onClose: () => void;
}

/** A full-height sheet that asks before it closes with edits. */
export function DraftSheet({ isEdited, onClose, ...sheetProps }: PropsWithChildren<DraftSheetProps>) {
  const confirm = useConfirm();

  async function requestClose() {
    if (!isEdited || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  return <Sheet isVisible isFullHeight layout="fixed" onClose={requestClose} {...sheetProps} />;
}
