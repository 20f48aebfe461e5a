import type { PushPermission } from '../services/PushService';

import { useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { alertSourcesAtom, pushPermissionAtom } from '../state/push';

/** Declares whether `sourceName` can raise alerts. The app stays connected in the background while any source can. */
export function useBackgroundConnection(sourceName: string, isRunning: boolean): void {
  const setAlertSources = useSetAtom(alertSourcesAtom);
  useEffect(
    () => setAlertSources((sources) => ({ ...sources, [sourceName]: isRunning })),
    [setAlertSources, sourceName, isRunning],
  );
}

/** Returns a function that asks for the notification permission. It never rejects. */
export function useRequestPushPermission(): () => Promise<PushPermission> {
  const { push, crashReporter } = useServices();
  const setPermission = useSetAtom(pushPermissionAtom);
  return async () => {
    const permission = (await push.requestPermission().catch(crashReporter.reportError)) ?? 'denied';
    setPermission(permission);
    return permission;
  };
}
