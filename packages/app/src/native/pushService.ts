import type { Event, Notification } from 'react-native-notify-kit';
import type { PushMessage, PushPermission, PushService } from '../services/PushService';
import type { KeyValueStore } from '../services/Services';

import { Linking, Platform } from 'react-native';
import notifee, { AndroidImportance, AndroidStyle, AuthorizationStatus, EventType } from 'react-native-notify-kit';

import { createBufferedEmitter, createEmitter } from '../services/emitter';
import { generateUniqueId } from '../services/uniqueId';
import { createForegroundService, NOTIFICATION_ICON } from './foregroundService';

const CHANNEL = { id: 'alerts', name: 'Alerts', importance: AndroidImportance.HIGH, sound: 'default' };
const TOKEN_KEY = 'pushToken';

/** Create it before the root component is registered, so that it receives the press that launches the app. */
export function createPushService(storage: KeyValueStore): PushService {
  const messages = createEmitter<PushMessage>();
  const openedMessages = createBufferedEmitter<PushMessage>();
  let lastOpenedId: string | undefined;

  function openNotification(notification: Notification | undefined) {
    const json = notification?.data?.message;
    // Android reports the press that launches the app both as an event and as the initial notification.
    if (typeof json !== 'string' || notification?.id === lastOpenedId) return;
    lastOpenedId = notification?.id;
    openedMessages.emit(JSON.parse(json));
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) openNotification(detail.notification);
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event));

  return {
    ...createForegroundService(),
    requestPermission: () => notifee.requestPermission().then(getPermission),
    getPermission,
    openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),
    getToken: () => getOrCreateToken(storage),
    async deliverMessage(message) {
      messages.emit(message);
      if ((await getPermission()) === 'denied') return false;
      await displayMessage(message);
      return true;
    },
    dismissMessages: () => notifee.cancelDisplayedNotifications(),
    onMessage: messages.subscribe,
    onOpen(listener) {
      // iOS reports the press that launches the app as an event only.
      if (Platform.OS === 'android') {
        void notifee.getInitialNotification().then((initial) => openNotification(initial?.notification));
      }
      return openedMessages.subscribe(listener);
    },
  };
}

async function getPermission(): Promise<PushPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAuthorized = authorizationStatus === AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL.id)) ? 'granted' : 'denied';
}

async function getOrCreateToken(storage: KeyValueStore): Promise<string> {
  const storedToken = await storage.getItem(TOKEN_KEY);
  if (storedToken) return storedToken;
  const token = generateUniqueId();
  await storage.setItem(TOKEN_KEY, token);
  return token;
}

async function displayMessage(message: PushMessage): Promise<void> {
  const body = escapeText(message.body);
  await notifee.displayNotification({
    id: message.notificationId ?? generateUniqueId(),
    title: escapeText(message.title),
    body,
    data: { message: JSON.stringify(message) },
    android: {
      channelId: await notifee.createChannel(CHANNEL),
      smallIcon: NOTIFICATION_ICON,
      showTimestamp: true,
      onlyAlertOnce: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: 'default' },
  });
}

/** Android parses a notification's text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}
