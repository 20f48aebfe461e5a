import type { PlanService } from '../services/PlanService';
import type { Services, Unsubscribe } from '../services/Services';
import type { Store } from '../state/Store';
import type { Auth } from './auth';
import type { ApiClient } from './client';
import type { QuoteSubscriptions } from './quoteSubscriptions';
import type { Socket } from './socket';

import { focusManager, QueryClient } from '@tanstack/react-query';
import { createStore } from 'jotai';
import { AppState } from 'react-native';

import { hasNetworkAtom, isOnlineAtom } from '../state/connection';
import { createAuth } from './auth';
import { manageBackgroundConnection } from './backgroundConnection';
import { createApiClient } from './client';
import { createRequestSender } from './http';
import { startPushDelivery } from './pushDelivery';
import { restoreQueries, startPersistingQueries } from './queryPersistence';
import { createQuoteSubscriptions } from './quoteSubscriptions';
import { createSocket } from './socket';

/** All in-memory state of one user. It is replaced at sign-out, so nothing carries over to the next user. */
export interface Runtime {
  services: Services;
  store: Store;
  queryClient: QueryClient;
  auth: Auth;
  api: ApiClient;
  planService: PlanService;
  socket: Socket;
  quoteSubscriptions: QuoteSubscriptions;
}

export function createRuntime(services: Services, onSessionEnd: () => void): Runtime {
  const { transport } = services;
  const store = createStore();
  const queryClient = createQueryClient();
  const auth = createAuth({ services, store, sendRequest: createRequestSender(transport, store), onSessionEnd });
  const api = createApiClient(transport.baseUrl, auth.sendAuthorizedRequest);
  const planService = services.createPlanService(auth.sendAuthorizedRequest);
  const socket = createSocket({
    transport,
    store,
    refreshSession: auth.refreshSession,
    // The requests detect an outage, and stand in for live updates if only the WebSocket is blocked.
    onFailure: () => refetchQueries(queryClient),
  });
  const quoteSubscriptions = createQuoteSubscriptions(socket);
  return { services, store, queryClient, auth, api, planService, socket, quoteSubscriptions };
}

/** Loads the saved session and its cached data. Unreadable storage is reported and treated as empty. */
export async function restoreRuntime({ services, store, queryClient, auth }: Runtime): Promise<void> {
  try {
    await auth.restoreSession();
    await restoreQueries({ queryClient, storage: services.storage, store });
  } catch (error) {
    services.crashReporter.reportError(error);
  }
}

/** Tracks the network, and catches up with the server whenever the connection or the app returns. */
export function watchConnection({ services, store, queryClient, socket, quoteSubscriptions }: Runtime): Unsubscribe {
  function resynchronize() {
    socket.reconnectNow();
    refetchQueries(queryClient);
  }

  focusManager.setFocused(AppState.currentState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    // The foreground service keeps timers running, so polling and prices would drain the battery in the background.
    focusManager.setFocused(state !== 'background');
    quoteSubscriptions.setPaused(state === 'background');
    if (state === 'active') resynchronize();
  });
  return combineUnsubscribes([
    () => appStateSubscription.remove(),
    services.network.subscribe((isConnected) => store.set(hasNetworkAtom, isConnected)),
    ...[hasNetworkAtom, isOnlineAtom].map((connectionAtom) =>
      store.sub(connectionAtom, () => {
        if (store.get(connectionAtom)) resynchronize();
      }),
    ),
  ]);
}

/** Runs the WebSocket and the offline cache of the signed-in user. */
export function startUserSession({ services, store, queryClient, socket }: Runtime): Unsubscribe {
  let hasConnected = false;
  socket.start();
  return combineUnsubscribes([
    socket.stop,
    startPushDelivery(services, socket),
    ...manageBackgroundConnection(services, store),
    startPersistingQueries({ queryClient, storage: services.storage, store }),
    // Messages sent while the socket was down are lost.
    socket.subscribe('authenticated', () => {
      if (hasConnected) refetchQueries(queryClient);
      hasConnected = true;
    }),
  ]);
}

function createQueryClient(): QueryClient {
  // With the network mode 'always', an offline request fails at once. The default mode would send it later.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function refetchQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
}

function combineUnsubscribes(unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
