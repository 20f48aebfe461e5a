import { buildNotification } from '../../dev/testing/alertBuilders';
import { createSignedInRuntime } from '../../dev/testing/runtime';
import { createHeadlessSession } from './headlessSession';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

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
