import type { AppStateStatus } from 'react-native';

import { QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createSignedInRuntime } from '../../dev/testing/runtime';
import { buildSession } from '../../dev/testing/sessionBuilders';
import { isOnlineAtom, isServerReachableAtom, isSocketConnectedAtom } from '../state/connection';
import { startUserSession, watchConnection } from './runtime';
import { CLOSE_CODE_NOT_AUTHENTICATED, HEARTBEAT_INTERVAL_MS, MIN_RECONNECT_DELAY_MS } from './socket';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function createConnectedRuntime() {
  const runtime = await createSignedInRuntime();
  watchConnection(runtime);
  const stopUserSession = startUserSession(runtime);
  await jest.advanceTimersByTimeAsync(0);
  return { ...runtime, stopUserSession };
}

test('the first message carries the access token', async () => {
  const { transport } = await createConnectedRuntime();

  expect(transport.sentMessages).toEqual([{ type: 'authenticate', access_token: 'access-1' }]);
});

test('a handler receives only the messages of its type', async () => {
  const { socket, transport } = await createConnectedRuntime();
  const handler = jest.fn();
  socket.subscribe('pong', handler);

  transport.sendMessage({ type: 'authenticated' });
  transport.sendMessage({ type: 'pong' });

  expect(handler.mock.calls).toEqual([[{ type: 'pong' }]]);
});

test('a closed connection is opened again', async () => {
  const { store, transport } = await createConnectedRuntime();

  transport.closeSockets();
  expect(store.get(isSocketConnectedAtom)).toBe(false);
  await jest.advanceTimersByTimeAsync(MIN_RECONNECT_DELAY_MS);

  expect(store.get(isSocketConnectedAtom)).toBe(true);
});

test('attempts slow down during an outage', async () => {
  const { transport } = await createConnectedRuntime();
  const openSocket = jest.spyOn(transport, 'openSocket');
  transport.setReachable(false);

  transport.closeSockets();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(openSocket.mock.calls.length).toBeLessThan(20);
});

test('an unanswered ping closes the connection', async () => {
  const { store, transport } = await createConnectedRuntime();

  transport.setReachable(false);
  await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_INTERVAL_MS);

  expect(store.get(isSocketConnectedAtom)).toBe(false);
});

test('an answered ping brings the app back online', async () => {
  const { store } = await createConnectedRuntime();
  store.set(isServerReachableAtom, false);

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(store.get(isOnlineAtom)).toBe(true);
});

test('a refused token is refreshed before the next attempt', async () => {
  const { transport } = await createConnectedRuntime();
  transport.respond('POST /auth/refresh', buildSession({ access_token: 'access-2' }));

  transport.closeSockets(CLOSE_CODE_NOT_AUTHENTICATED);
  await jest.advanceTimersByTimeAsync(2 * MIN_RECONNECT_DELAY_MS);

  expect(transport.sentMessages.at(-1)).toEqual({ type: 'authenticate', access_token: 'access-2' });
});

test('the return of the network reconnects without waiting for the delay', async () => {
  const { services, store, transport } = await createConnectedRuntime();
  services.network.setConnected(false);
  transport.closeSockets();

  services.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(store.get(isSocketConnectedAtom)).toBe(true);
});

test('a reconnection invalidates the data loaded while the socket was down', async () => {
  const { queryClient, transport } = await createConnectedRuntime();
  transport.closeSockets();
  queryClient.setQueryData(['orders'], []);

  await jest.advanceTimersByTimeAsync(MIN_RECONNECT_DELAY_MS);

  expect(queryClient.getQueryState(['orders'])?.isInvalidated).toBe(true);
});

test('the socket stays closed after the session stops', async () => {
  const { stopUserSession, transport } = await createConnectedRuntime();

  stopUserSession();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(transport.getOpenSocketCount()).toBe(0);
});

describe('in the background', () => {
  function changeAppState(state: AppStateStatus) {
    jest.mocked(AppState.addEventListener<'change'>).mock.calls.forEach(([, listener]) => listener(state));
  }

  beforeEach(() => jest.clearAllMocks());

  test('prices pause until the app returns', async () => {
    const { quoteSubscriptions, transport } = await createConnectedRuntime();
    quoteSubscriptions.subscribe('INFY', jest.fn());

    changeAppState('background');
    changeAppState('active');

    expect(transport.sentMessages.slice(-2)).toMatchObject([{ symbols: [] }, { symbols: ['INFY'] }]);
  });

  test('queries do not poll', async () => {
    const { queryClient } = await createConnectedRuntime();
    const queryFn = jest.fn(async () => null);
    new QueryObserver(queryClient, { queryKey: ['polled'], queryFn, refetchInterval: 1000 }).subscribe(jest.fn());

    changeAppState('background');
    await jest.advanceTimersByTimeAsync(5000);

    expect(queryFn).toHaveBeenCalledTimes(1);
  });
});
