import { buildErrorResponse } from '../../dev/fakes/fakeTransport';
import { createSignedInRuntime } from '../../dev/testing/runtime';
import { buildSession } from '../../dev/testing/sessionBuilders';
import { sessionAtom } from '../state/session';
import { SESSION_KEY } from './auth';

const ROTATED_SESSION = buildSession({ access_token: 'access-2', refresh_token: 'refresh-2' });
const UNAUTHORIZED_RESPONSE = buildErrorResponse(401, 'not_authenticated', 'Sign in to continue.');

async function createRuntimeWithExpiredToken() {
  const runtime = await createSignedInRuntime();
  runtime.transport.respond('POST /auth/refresh', ROTATED_SESSION);
  runtime.transport.respond('POST /auth/email/request', ({ headers }) =>
    headers.get('Authorization') === 'Bearer access-2' ? undefined : UNAUTHORIZED_RESPONSE,
  );
  const sendRequest = () => runtime.api.post('/auth/email/request', { body: { email: 'asha@example.com' } });
  return { ...runtime, sendRequest };
}

test('a request with an expired token is sent again with its body after a refresh', async () => {
  const { sendRequest, transport } = await createRuntimeWithExpiredToken();

  await sendRequest();

  expect(transport.getRequests('POST /auth/email/request')[1].body).toEqual({ email: 'asha@example.com' });
});

test('concurrent requests share one refresh', async () => {
  const { sendRequest, transport } = await createRuntimeWithExpiredToken();

  await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

  expect(transport.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('the rotated tokens replace the old ones in the keystore', async () => {
  const { sendRequest, services } = await createRuntimeWithExpiredToken();

  await sendRequest();

  expect(services.secureStore.items.get(SESSION_KEY)).toBe(JSON.stringify(ROTATED_SESSION));
});

test('a refused refresh ends the session', async () => {
  const { sendRequest, store, transport } = await createRuntimeWithExpiredToken();
  transport.respond('POST /auth/refresh', UNAUTHORIZED_RESPONSE);

  await expect(sendRequest()).rejects.toMatchObject({ code: 'not_authenticated' });

  expect(store.get(sessionAtom)).toBeNull();
});

test.each([500, 503])('a refresh that fails with status %i keeps the session', async (status) => {
  const { sendRequest, store, transport } = await createRuntimeWithExpiredToken();
  transport.respond('POST /auth/refresh', new Response('', { status }));

  await expect(sendRequest()).rejects.toMatchObject({ status });

  expect(store.get(sessionAtom)).toEqual(buildSession());
});

test('a refresh that finishes after sign-out does not restore the session', async () => {
  const { auth, store, transport } = await createSignedInRuntime();
  transport.respond('POST /auth/refresh', () => auth.signOut().then(() => ROTATED_SESSION));

  await auth.refreshSession();

  expect(store.get(sessionAtom)).toBeNull();
});

test('sign-out revokes the refresh token', async () => {
  const { auth, transport } = await createSignedInRuntime();

  await auth.signOut();

  expect(transport.getRequests('POST /auth/sign-out')).toMatchObject([{ body: { refresh_token: 'refresh-1' } }]);
});

test('sign-out erases tokens and cached data even without a connection', async () => {
  const { auth, services } = await createSignedInRuntime();
  await services.secureStore.setItem('brokerToken', 'secret');
  await services.storage.setItem('queries', 'cached');
  services.network.setConnected(false);

  await auth.signOut();

  expect([...services.secureStore.items, ...services.storage.items]).toEqual([]);
});
