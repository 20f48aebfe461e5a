import type { PushMessage } from '../services/PushService';
import type { Services, Unsubscribe } from '../services/Services';
import type { Socket } from './socket';
import type { Schemas } from './types';

import { AppState } from 'react-native';

const MAX_SEPARATE_MESSAGE_COUNT = 3;

type Notification = Schemas['Notification'];

/** Passes each notification on the WebSocket to the `PushService` once, and acknowledges those that the user can see. */
export function startPushDelivery({ push, crashReporter }: Services, socket: Socket): Unsubscribe {
  const deliveryById = new Map<string, Promise<boolean>>();

  async function deliverGroup(group: Notification[]): Promise<boolean> {
    const isDisplayed = await push.deliverMessage(buildMessage(group)).catch(crashReporter.reportError);
    return isDisplayed || AppState.currentState !== 'background';
  }

  async function handleNotifications(notifications: Notification[]) {
    for (const group of groupNotifications(notifications.filter(({ id }) => !deliveryById.has(id)))) {
      const delivery = deliverGroup(group);
      group.forEach(({ id }) => deliveryById.set(id, delivery));
    }
    // A repeated notification is acknowledged again, because its first acknowledgement was lost.
    const ids = notifications.map(({ id }) => id);
    const results = await Promise.all(ids.map((id) => deliveryById.get(id)));
    const visibleIds = ids.filter((_, index) => results[index]);
    if (visibleIds.length === 0) return;
    socket.send({
      type: 'acknowledge_notifications',
      device_token: await push.getToken(),
      notification_ids: visibleIds,
    });
  }

  return socket.subscribe('notifications', ({ notifications }) => {
    handleNotifications(notifications).catch(crashReporter.reportError);
  });
}

/** Merges a burst into one group, except for live exits, each of which needs the user to act. */
function groupNotifications(notifications: Notification[]): Notification[][] {
  const isLiveExit = ({ kind, is_paper }: Notification) => kind === 'exit' && !is_paper;
  const others = notifications.filter((notification) => !isLiveExit(notification));
  const otherGroups = others.length > MAX_SEPARATE_MESSAGE_COUNT ? [others] : others.map((other) => [other]);
  return [...otherGroups, ...notifications.filter(isLiveExit).map((exit) => [exit])];
}

function buildMessage(group: Notification[]): PushMessage {
  if (group.length === 1) {
    const [{ id, title, body, link }] = group;
    return { notificationId: id, title, body, link };
  }
  const newestTitles = group.slice(-MAX_SEPARATE_MESSAGE_COUNT).map(({ title }) => title);
  return { title: `${group.length} new alerts`, body: `${newestTitles.join(' · ')} and more`, link: 'niyam://inbox' };
}
