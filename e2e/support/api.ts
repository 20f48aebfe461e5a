import type { ApiClient } from '../../packages/app/src/api/client';
import type { Schemas } from '../../packages/app/src/api/types';

import { createApiClient } from '../../packages/app/src/api/client';
import { createEmailAddress, readEmailCode } from './emails';
import { API_URL } from './stack';

/** Returns the app's typed API client. It throws for a response that is not 2XX. */
export function createApi(accessToken?: string): ApiClient {
  return createApiClient(API_URL, async (request) => {
    if (accessToken) request.headers.set('Authorization', `Bearer ${accessToken}`);
    const response = await fetch(request);
    if (!response.ok) {
      throw new Error(`${request.method} ${request.url} returned ${response.status}: ${await response.text()}`);
    }
    return response;
  });
}

/** Signs in through the API, as a new user by default. */
export async function createSession(email = createEmailAddress()): Promise<Schemas['Session']> {
  const api = createApi();
  await api.post('/auth/email/request', { body: { email } });
  return api.post('/auth/email/verify', { body: { email, code: readEmailCode(email) } });
}
