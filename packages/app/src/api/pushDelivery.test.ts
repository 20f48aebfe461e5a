import type { Schemas } from './types';

import { AppState } from 'react-native';

import { buildNotification } from '../../dev/testing/alertBuilders';
import { createSignedInRuntime } from '../../dev/testing/runtime';
import { startUserSession } from './runtime';

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});
afterEach(() => jest.clearAllTimers());

async function startSession() {
  const runtime = await createSignedInRuntime();
  const { transport, services } = runtime;
  startUserSession(runtime);
  await jest.advanceTimersByTimeAsync(0);

  async function sendNotifications(...notifications: Schemas['Notification'][]) {
    transport.sendMessage({ type: 'notifications', notifications });
    await jest.advanceTimersByTimeAsync(0);
  }
  const getAcknowledgedIds = () =>
    transport.sentMessages.flatMap((message) => ('notification_ids' in message ? message.notification_ids : []));
  return { ...runtime, push: services.push, sendNotifications, getAcknowledgedIds };
}

test('a repeated notification is displayed once', async () => {
  const { push, sendNotifications } = await startSession();

  await sendNotifications(buildNotification({ id: 'a' }));
  await sendNotifications(buildNotification({ id: 'a' }));

  expect(push.displayedMessages).toHaveLength(1);
});

test('a repeated notification is acknowledged each time', async () => {
  const { sendNotifications, getAcknowledgedIds } = await startSession();

  await sendNotifications(buildNotification({ id: 'a' }));
  await sendNotifications(buildNotification({ id: 'a' }));

  expect(getAcknowledgedIds()).toEqual(['a', 'a']);
});

test.each([
  ['active', ['a']],
  ['background', []],
] as const)('without permission, an app in state %s acknowledges %j', async (appState, expectedIds) => {
  const { push, sendNotifications, getAcknowledgedIds } = await startSession();
  push.setPermission('denied');
  AppState.currentState = appState;

  await sendNotifications(buildNotification({ id: 'a' }));

  expect(getAcknowledgedIds()).toEqual(expectedIds);
});

test('a burst becomes one message, except for its live exits', async () => {
  const { push, sendNotifications } = await startSession();
  const entries = ['a', 'b', 'c', 'd'].map((id) => buildNotification({ id }));

  await sendNotifications(buildNotification({ kind: 'exit', title: 'Exit INFY' }), ...entries);

  expect(push.displayedMessages.map(({ title }) => title)).toEqual(['4 new alerts', 'Exit INFY']);
});
