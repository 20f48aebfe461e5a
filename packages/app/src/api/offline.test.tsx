import type { FakeServices } from '../../dev/testing';

import { useMutation, useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { buildSession, buildUser, createFakeServices, pressButton, renderComponent } from '../../dev/testing';
import { useUser } from '../state/session';
import { Button, QueryView, Screen, Text } from '../ui';
import { SESSION_KEY } from './auth';
import { useApi, useAuth } from './hooks';
import { PERSISTED_QUERY } from './queryPersistence';

const OTHER_SESSION = buildSession({ user: buildUser({ id: 'user-2' }) });

function InstrumentScreen({ isPersisted }: { isPersisted: boolean }) {
  const api = useApi();
  const { signOut } = useAuth();
  const query = useQuery({
    queryKey: ['instruments'],
    queryFn: () => api.get('/instruments'),
    ...(isPersisted && PERSISTED_QUERY),
  });
  const mutation = useMutation({ mutationFn: () => api.post('/auth/email/request', { body: { email: 'a@b.in' } }) });
  return (
    <Screen title="Instruments">
      <QueryView query={query}>{(instruments) => <Text>{instruments[0].symbol}</Text>}</QueryView>
      <Button label="Send" onPress={mutation.mutate} />
      <Button label="Deploy" requiresConnection onPress={jest.fn()} />
      <Button label="Sign out" onPress={signOut} />
    </Screen>
  );
}

function TestApp({ isPersisted = true }) {
  const { signIn } = useAuth();
  const user = useUser();
  if (user) return <InstrumentScreen isPersisted={isPersisted} />;
  return <Button label="Sign in as another user" onPress={() => signIn(OTHER_SESSION)} />;
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function setConnected(services: FakeServices, isConnected: boolean) {
  await act(() => services.network.setConnected(isConnected));
  await advanceTime(2000);
}

/** Renders the app, lets it load and save its data, and cuts the network. */
async function renderAndDisconnect({ isPersisted = true } = {}) {
  const services = createFakeServices();
  services.transport.respond('GET /instruments', [{ symbol: 'INFY' }]);
  await renderComponent(<TestApp isPersisted={isPersisted} />, { services });
  await screen.findByText('INFY');
  await setConnected(services, false);
  return services;
}

async function restartApp(services: FakeServices) {
  await screen.unmount();
  await renderComponent(<TestApp />, { services });
  await advanceTime(2000);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2024-03-04T10:30:00+05:30') }));

test('losing the network shows the banner', async () => {
  await renderAndDisconnect();

  expect(screen.getByText(/You are offline/)).toBeVisible();
});

test('losing the network disables the actions that need it', async () => {
  await renderAndDisconnect();

  expect(screen.getByRole('button', { name: 'Deploy' })).toBeDisabled();
});

test('an offline cold start shows the saved data with its time', async () => {
  const services = await renderAndDisconnect();
  jest.setSystemTime(new Date('2024-03-11T09:00:00+05:30'));

  await restartApp(services);

  expect(screen.getByText('INFY')).toBeVisible();
  expect(screen.getByText('Last updated 4 Mar, 10:30')).toBeVisible();
});

test('saved data outlives a failed refresh and a second cold start', async () => {
  const services = await renderAndDisconnect();

  await restartApp(services);
  await restartApp(services);

  expect(screen.getByText('INFY')).toBeVisible();
});

test('a query that does not opt in is not saved', async () => {
  const services = await renderAndDisconnect({ isPersisted: false });

  expect(services.storage.items.get('queries')).not.toContain('INFY');
});

test('data is refreshed when the network returns', async () => {
  const services = await renderAndDisconnect();
  services.transport.respond('GET /instruments', [{ symbol: 'SBIN' }]);

  await setConnected(services, true);

  expect(screen.getByText('SBIN')).toBeVisible();
});

test('a mutation attempted offline is not sent when the network returns', async () => {
  const services = await renderAndDisconnect();
  await pressButton('Send');
  await advanceTime(0);

  await setConnected(services, true);

  expect(services.transport.getRequests('POST /auth/email/request')).toEqual([]);
});

test("the next user to sign in does not see the previous user's data", async () => {
  await renderAndDisconnect();
  await pressButton('Sign out');
  await advanceTime(0);

  await pressButton('Sign in as another user');

  expect(await screen.findByText('This needs a connection')).toBeVisible();
});

test("a cold start ignores another user's saved data", async () => {
  const services = await renderAndDisconnect();
  await services.secureStore.setItem(SESSION_KEY, JSON.stringify(OTHER_SESSION));

  await restartApp(services);

  expect(screen.getByText('This needs a connection')).toBeVisible();
});

test('a throttled write does not put data back after sign-out', async () => {
  const services = await renderAndDisconnect();
  await pressButton('Retry');

  await pressButton('Sign out');
  await advanceTime(5000);

  expect(services.storage.items.size).toBe(0);
});
