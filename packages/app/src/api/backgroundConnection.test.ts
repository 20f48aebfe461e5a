import { createSignedInRuntime } from '../../dev/testing/runtime';
import { alertSourcesAtom, pushPermissionAtom } from '../state/push';
import { startUserSession } from './runtime';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startSession() {
  const runtime = await createSignedInRuntime();
  startUserSession(runtime);
  return { ...runtime, push: runtime.services.push };
}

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

test('sign-out stops the background connection', async () => {
  const { auth, push } = await startSession();
  await push.setBackgroundEnabled(true);

  await auth.signOut();

  expect(push.isBackgroundEnabled()).toBe(false);
});

test('sign-out dismisses the displayed alerts', async () => {
  const { auth, push } = await startSession();
  await push.emitSignal('signal-1');

  await auth.signOut();

  expect(push.displayedMessages).toEqual([]);
});
