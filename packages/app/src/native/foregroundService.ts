import type { PushService } from '../services/PushService';

import { AppState, Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';

export const NOTIFICATION_ICON = 'ic_notification';

const CHANNEL = { id: 'connection', name: 'Background connection', importance: AndroidImportance.LOW, badge: false };

/** Android's foreground service. Create it before the root component is registered, as the library requires. */
export function createForegroundService(): Pick<PushService, 'setBackgroundEnabled' | 'isBackgroundEnabled'> {
  let isRunning = false;
  let finishTask: (() => void) | undefined;
  let lastTransition: Promise<void> = Promise.resolve();

  // JavaScript timers, and so the WebSocket's heartbeat, run in the background only while this promise is pending.
  notifee.registerForegroundService(() => new Promise((resolve) => (finishTask = resolve)));

  async function startService() {
    // Android refuses to start a foreground service from the background.
    if (isRunning || Platform.OS !== 'android' || AppState.currentState === 'background') return;
    await notifee.displayNotification({
      id: CHANNEL.id,
      title: 'Watching for alerts',
      body: 'Niyam stays connected while a strategy or scanner is running.',
      android: {
        channelId: await notifee.createChannel(CHANNEL),
        smallIcon: NOTIFICATION_ICON,
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
      },
    });
    isRunning = true;
  }

  async function stopService() {
    if (!isRunning) return;
    await notifee.stopForegroundService();
    finishTask?.();
    isRunning = false;
  }

  return {
    setBackgroundEnabled(isEnabled) {
      // Transitions run in order, so that a stop cannot overtake a start.
      const runTransition = isEnabled ? startService : stopService;
      lastTransition = lastTransition.then(runTransition, runTransition);
      return lastTransition;
    },
    isBackgroundEnabled: () => isRunning,
  };
}
