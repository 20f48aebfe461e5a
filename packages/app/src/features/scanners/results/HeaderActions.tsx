import type { Scanner } from '../queries';

import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useIsOnline } from '../../../state/connection';
import { IconButton, showErrorToast, useConfirm } from '../../../ui';
import { useDeleteScanner } from '../queries';
import { RunHistorySheet } from './RunHistorySheet';

interface HeaderActionsProps {
  scanner: Scanner;
  onSelectRun: (runId: string) => void;
}

export function HeaderActions({ scanner: { id: scannerId, name }, onSelectRun }: HeaderActionsProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deletion = useDeleteScanner(scannerId);
  const canDelete = useIsOnline() && !deletion.isPending;
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  async function deleteScanner() {
    const message = 'It stops running and its earlier runs are deleted. This cannot be undone.';
    if (await confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete scanner', isDestructive: true })) {
      deletion.mutate(undefined, { onSuccess: () => navigation.goBack(), onError: showErrorToast });
    }
  }

  return (
    <>
      <IconButton icon={faClockRotateLeft} label="Earlier runs" onPress={() => setIsHistoryOpen(true)} />
      <IconButton icon={faPen} label="Edit" onPress={() => navigation.navigate('ScannerBuilder', { scannerId })} />
      <IconButton icon={faTrashCan} label="Delete" isDisabled={!canDelete} onPress={deleteScanner} />
      {isHistoryOpen && (
        <RunHistorySheet scannerId={scannerId} onSelect={onSelectRun} onClose={() => setIsHistoryOpen(false)} />
      )}
    </>
  );
}
