import type { PushMessage, PushPermission, PushService } from '../../src/services/PushService';

import { createBufferedEmitter, createEmitter } from '../../src/services/emitter';

/** `displayMessage` stands in for the operating system's notification, and calls `open` when it is pressed. */
export function createFakePushService(displayMessage?: (message: PushMessage, open: () => void) => void) {
  const messages = createEmitter<PushMessage>();
  const openedMessages = createBufferedEmitter<PushMessage>();
  const displayedMessages: PushMessage[] = [];
  const state = { permission: 'granted' as PushPermission, isBackgroundEnabled: false, hasOpenedSettings: false };

  const service: PushService = {
    requestPermission: async () => state.permission,
    getPermission: async () => state.permission,
    openSettings: async () => void (state.hasOpenedSettings = true),
    getToken: async () => 'fake-device',
    async deliverMessage(message) {
      messages.emit(message);
      if (state.permission === 'denied') return false;
      displayedMessages.push(message);
      displayMessage?.(message, () => openedMessages.emit(message));
      return true;
    },
    dismissMessages: async () => void displayedMessages.splice(0),
    onMessage: messages.subscribe,
    onOpen: openedMessages.subscribe,
    setBackgroundEnabled: async (isEnabled) => void (state.isBackgroundEnabled = isEnabled),
    isBackgroundEnabled: () => state.isBackgroundEnabled,
  };

  return {
    ...service,
    displayedMessages,
    hasOpenedSettings: () => state.hasOpenedSettings,
    setPermission: (permission: PushPermission) => void (state.permission = permission),
    /** Presses a notification. Before the app is rendered, this is a cold start. */
    openMessage: openedMessages.emit,
    emitSignal: (signalId: string) =>
      service.deliverMessage({ title: 'Strategy alert', body: 'Conditions met.', link: `niyam://alerts/${signalId}` }),
    emitScan: (scannerId: string, runId: string) =>
      service.deliverMessage({
        title: 'Scanner alert',
        body: 'A scan finished.',
        link: `niyam://scanners/${scannerId}/${runId}`,
      }),
  };
}
