import { buildErrorResponse } from '../../dev/fakes/fakeTransport';
import { createSignedInRuntime } from '../../dev/testing/runtime';
import { isOnlineAtom, isSocketConnectedAtom } from '../state/connection';
import { REQUEST_TIMEOUT_MS } from './http';

afterEach(() => jest.useRealTimers());

async function sendUnansweredRequest({ api, transport }: Awaited<ReturnType<typeof createSignedInRuntime>>) {
  jest.useFakeTimers();
  transport.respond('GET /indicators', () => new Promise(jest.fn()));
  const outcome = api.get('/indicators').catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  return outcome;
}

test('a refusal becomes an ApiError with its code, message and field errors', async () => {
  const { api, transport } = await createSignedInRuntime();
  transport.respond('GET /indicators', buildErrorResponse(400, 'validation_error', 'Too long.', { name: 'Too long.' }));

  await expect(api.get('/indicators')).rejects.toMatchObject({
    status: 400,
    code: 'validation_error',
    message: 'Too long.',
    fieldErrors: { name: 'Too long.' },
  });
});

test.each([
  [500, 'server_error'],
  [502, 'unreachable'],
])('an HTML page with status %i has the code %s', async (status, code) => {
  const { api, transport } = await createSignedInRuntime();
  transport.respond('GET /indicators', new Response('<html></html>', { status }));

  await expect(api.get('/indicators')).rejects.toMatchObject({ code });
});

test('a symbol with an ampersand survives in the query string', async () => {
  const { api, transport } = await createSignedInRuntime();
  transport.respond('GET /instruments', []);

  await api.get('/instruments', { params: { query: { search: 'M&M' } } });

  expect(transport.getRequests('GET /instruments')[0].query).toEqual({ search: 'M&M' });
});

test('an unanswered request times out', async () => {
  expect(await sendUnansweredRequest(await createSignedInRuntime())).toMatchObject({ code: 'timeout' });
});

test('a timeout does not take the app offline while the socket is connected', async () => {
  const runtime = await createSignedInRuntime();
  runtime.store.set(isSocketConnectedAtom, true);

  await sendUnansweredRequest(runtime);

  expect(runtime.store.get(isOnlineAtom)).toBe(true);
});

test('the app is offline from a failed connection until the next response', async () => {
  const { api, store, transport } = await createSignedInRuntime();
  transport.respond('GET /indicators', {});
  transport.setReachable(false);
  await expect(api.get('/indicators')).rejects.toMatchObject({ code: 'unreachable' });
  expect(store.get(isOnlineAtom)).toBe(false);

  transport.setReachable(true);
  await api.get('/indicators');

  expect(store.get(isOnlineAtom)).toBe(true);
});

test('a request that its caller cancels does not take the app offline', async () => {
  const { api, store, transport } = await createSignedInRuntime();
  const controller = new AbortController();
  transport.respond('GET /indicators', () => controller.abort());

  await expect(api.get('/indicators', { signal: controller.signal })).rejects.toThrow('Aborted');

  expect(store.get(isOnlineAtom)).toBe(true);
});
