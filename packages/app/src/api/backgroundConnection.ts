import type { Services, Unsubscribe } from '../services/Services';
import type { Store } from '../state/Store';

import { AppState } from 'react-native';

import { alertSourcesAtom, isExpectingAlertsAtom, pushPermissionAtom } from '../state/push';
import { sessionAtom } from '../state/session';

/** Runs the background connection while alerts are expected and can be displayed, and cleans up at sign-out. */
export function manageBackgroundConnection({ push, crashReporter }: Services, store: Store): Unsubscribe[] {
  function updateBackgroundConnection() {
    const permission = store.get(pushPermissionAtom);
    if (permission === null || !store.get(sessionAtom)) return;
    const isEnabled = permission === 'granted' && store.get(isExpectingAlertsAtom);
    push.setBackgroundEnabled(isEnabled).catch(crashReporter.reportError);
  }

  function cleanUpAfterSignOut() {
    if (store.get(sessionAtom)) return;
    Promise.all([push.setBackgroundEnabled(false), push.dismissMessages()]).catch(crashReporter.reportError);
  }

  const appStateSubscription = AppState.addEventListener('change', updateBackgroundConnection);
  return [
    () => appStateSubscription.remove(),
    store.sub(alertSourcesAtom, updateBackgroundConnection),
    store.sub(pushPermissionAtom, updateBackgroundConnection),
    store.sub(sessionAtom, cleanUpAfterSignOut),
  ];
}
