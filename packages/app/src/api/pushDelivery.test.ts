import type { Schemas } from './types';

import { AppState } from 'react-native';

import { buildNotification } from '../../dev/testing/alertBuilders';
import { createSignedInRuntime } from '../../dev/testing/runtime';
import { alertSourcesAtom, pushPermissionAtom } from '../state/push';
import { createHeadlessSession } from './headlessSession';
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

describe('delivery', () => {
  test('a repeated notification is displayed once and acknowledged each time', async () => {
    const { push, sendNotifications, getAcknowledgedIds } = await startSession();

    await sendNotifications(buildNotification({ id: 'a' }));
    await sendNotifications(buildNotification({ id: 'a' }));

    expect(push.displayedMessages).toHaveLength(1);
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
});

describe('background connection', () => {
  test.each([
    ['granted', true, true],
    ['granted', false, false],
    ['denied', true, false],
  ] as const)('with permission %s and a running source %s, is enabled: %s', async (permission, scanners, expected) => {
    const { store, push } = await startSession();

    store.set(pushPermissionAtom, permission);
    store.set(alertSourcesAtom, { deployments: false, scanners });

    expect(push.isBackgroundEnabled()).toBe(expected);
  });

  test('sign-out stops it and dismisses the displayed alerts', async () => {
    const { auth, push, sendNotifications } = await startSession();
    await push.setBackgroundEnabled(true);
    await sendNotifications(buildNotification());

    await auth.signOut();

    expect(push.isBackgroundEnabled()).toBe(false);
    expect(push.displayedMessages).toEqual([]);
  });
});

describe('headless session', () => {
  async function unmountApp(isBackgroundEnabled: boolean) {
    const { services } = await createSignedInRuntime();
    await services.push.setBackgroundEnabled(isBackgroundEnabled);
    const headlessSession = createHeadlessSession(services);
    const resumeSession = headlessSession.suspend();
    resumeSession();
    await jest.advanceTimersByTimeAsync(0);
    return { ...services, headlessSession };
  }

  test('displays alerts after the app is unmounted', async () => {
    const { transport, push } = await unmountApp(true);

    transport.sendMessage({ type: 'notifications', notifications: [buildNotification()] });

    expect(push.displayedMessages).toHaveLength(1);
  });

  test('disconnects when the app is mounted again', async () => {
    const { transport, headlessSession } = await unmountApp(true);

    headlessSession.suspend();

    expect(transport.getOpenSocketCount()).toBe(0);
  });

  test('does not start without the background connection', async () => {
    const { transport } = await unmountApp(false);

    expect(transport.getOpenSocketCount()).toBe(0);
  });
});
