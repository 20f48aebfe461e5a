import type { Services } from '../services/Services';
import type { Session } from '../state/session';
import type { Store } from '../state/Store';
import type { RequestSender } from './http';

import { freshSignInAtom, sessionAtom } from '../state/session';
import { hasErrorCode } from './ApiError';
import { createApiClient } from './client';

export const SESSION_KEY = 'session';

export interface Auth {
  /** Loads the session that an earlier launch saved. */
  restoreSession(): Promise<void>;
  signIn(session: Session): Promise<void>;
  /** Saves the user's changed name or email in the session. */
  updateUser(user: Session['user']): Promise<void>;
  /** Erases the user's data from the phone, and revokes the session if the server is reachable. */
  signOut(): Promise<void>;
  /** Rotates the tokens; concurrent calls share one request. Ends the session if the server refuses it. */
  refreshSession(): Promise<void>;
  /** Sends a request with the access token. After a 401 it refreshes the session and retries once. */
  sendAuthorizedRequest: RequestSender;
}

interface AuthOptions {
  services: Services;
  store: Store;
  sendRequest: RequestSender;
  onSessionEnd: () => void;
}

export function createAuth({ services, store, sendRequest, onSessionEnd }: AuthOptions): Auth {
  const { secureStore, storage, crashReporter } = services;
  const publicApi = createApiClient(services.transport.baseUrl, sendRequest);
  let pendingRefresh: Promise<void> | null = null;

  async function restoreSession() {
    const json = await secureStore.getItem(SESSION_KEY);
    if (json) store.set(sessionAtom, JSON.parse(json));
  }

  async function saveSession(session: Session) {
    store.set(sessionAtom, session);
    // Without the keystore, the session still works until the app closes.
    await secureStore.setItem(SESSION_KEY, JSON.stringify(session)).catch(crashReporter.reportError);
  }

  async function endSession() {
    store.set(sessionAtom, null);
    await Promise.all([secureStore.clear(), storage.clear()]).catch(crashReporter.reportError);
    onSessionEnd();
  }

  async function signIn(session: Session) {
    store.set(freshSignInAtom, { isNewUser: session.is_new_user });
    await saveSession(session);
  }

  async function updateUser(user: Session['user']) {
    const session = store.get(sessionAtom);
    if (session) await saveSession({ ...session, user });
  }

  async function signOut() {
    const session = store.get(sessionAtom);
    if (!session) return;
    const revocation = publicApi.post('/auth/sign-out', { body: { refresh_token: session.refresh_token } });
    await Promise.allSettled([revocation, endSession()]);
  }

  async function rotateTokens() {
    const session = store.get(sessionAtom);
    if (!session) return;
    const isStillSignedIn = () => store.get(sessionAtom) !== null;
    try {
      const newSession = await publicApi.post('/auth/refresh', { body: { refresh_token: session.refresh_token } });
      if (isStillSignedIn()) await saveSession(newSession);
    } catch (error) {
      if (hasErrorCode(error, 'not_authenticated') && isStillSignedIn()) await endSession();
      throw error;
    }
  }

  function refreshSession() {
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  function getAccessToken() {
    return store.get(sessionAtom)?.access_token;
  }

  function sendWithAccessToken(request: Request) {
    const accessToken = getAccessToken();
    if (accessToken) request.headers.set('Authorization', `Bearer ${accessToken}`);
    return sendRequest(request);
  }

  async function sendAuthorizedRequest(request: Request) {
    const sentToken = getAccessToken();
    try {
      return await sendWithAccessToken(request.clone());
    } catch (error) {
      if (!sentToken || !hasErrorCode(error, 'not_authenticated')) throw error;
      if (getAccessToken() === sentToken) await refreshSession();
      return sendWithAccessToken(request);
    }
  }

  return { restoreSession, signIn, updateUser, signOut, refreshSession, sendAuthorizedRequest };
}
