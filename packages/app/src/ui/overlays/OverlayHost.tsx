import { atom, useAtom } from 'jotai';
import { useEffect, useId } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { ToastHost } from './ToastHost';

const mountedHostIdsAtom = atom<string[]>([]);

/**
 * Displays toasts and the confirmation dialog. The app has one host and each open sheet another, because iOS presents
 * a modal only from the topmost one.
 */
export function OverlayHost() {
  const hostId = useId();
  const [mountedHostIds, setMountedHostIds] = useAtom(mountedHostIdsAtom);

  useEffect(() => {
    setMountedHostIds((ids) => [...ids, hostId]);
    return () => setMountedHostIds((ids) => ids.filter((id) => id !== hostId));
  }, [hostId, setMountedHostIds]);

  return (
    <>
      <ToastHost />
      {mountedHostIds.at(-1) === hostId && <ConfirmDialog />}
    </>
  );
}
