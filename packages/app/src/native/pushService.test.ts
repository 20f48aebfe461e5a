import { Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';

import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { createPushService } from './pushService';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const MESSAGE = { notificationId: 'a', title: 'Buy M&M', body: 'RSI <b>dip', link: 'niyam://alerts/1' };
const mockedNotifee = jest.mocked(notifee);

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  mockedNotifee.isChannelBlocked.mockResolvedValue(false);
});

async function displayMessage() {
  await createPushService(createMemoryStore()).deliverMessage(MESSAGE);
  return mockedNotifee.displayNotification.mock.calls[0][0];
}

test('escapes text that Android would parse as HTML', async () => {
  expect(await displayMessage()).toMatchObject({ title: 'Buy M&amp;M', body: 'RSI &lt;b>dip' });
});

test('a press that launches the app opens its message once', async () => {
  const notification = await displayMessage();
  const push = createPushService(createMemoryStore());
  await mockedNotifee.onBackgroundEvent.mock.lastCall?.[0]({ type: EventType.PRESS, detail: { notification } });
  mockedNotifee.getInitialNotification.mockResolvedValueOnce({ notification, pressAction: { id: 'default' } });
  const listener = jest.fn();

  push.onOpen(listener);
  await mockedNotifee.getInitialNotification.mock.results[0].value;

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('a blocked channel counts as a denied permission', async () => {
  mockedNotifee.isChannelBlocked.mockResolvedValue(true);

  expect(await createPushService(createMemoryStore()).getPermission()).toBe('denied');
});

test('stopping the foreground service waits for its start', async () => {
  const push = createPushService(createMemoryStore());

  await Promise.all([push.setBackgroundEnabled(true), push.setBackgroundEnabled(false)]);

  expect(mockedNotifee.stopForegroundService).toHaveBeenCalledTimes(1);
  expect(push.isBackgroundEnabled()).toBe(false);
});

test('the token survives a restart', async () => {
  const storage = createMemoryStore();

  expect(await createPushService(storage).getToken()).toBe(await createPushService(storage).getToken());
});
