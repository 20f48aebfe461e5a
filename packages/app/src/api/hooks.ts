import type { PlanService } from '../services/PlanService';
import type { Auth } from './auth';
import type { ApiClient } from './client';
import type { QuoteSubscriptions } from './quoteSubscriptions';
import type { Runtime } from './runtime';
import type { ServerMessage, ServerMessageOfType } from './types';

import { createContext, useContext, useEffect, useEffectEvent } from 'react';

export const RuntimeContext = createContext<Runtime | null>(null);

function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('API hooks require a RuntimeProvider.');
  return runtime;
}

export function useApi(): ApiClient {
  return useRuntime().api;
}

export function useAuth(): Pick<Auth, 'signIn' | 'updateUser' | 'signOut'> {
  return useRuntime().auth;
}

export function usePlanService(): PlanService {
  return useRuntime().planService;
}

export function useQuoteSubscriptions(): QuoteSubscriptions {
  return useRuntime().quoteSubscriptions;
}

/** Calls `handler` for each WebSocket message of `type` while the component is mounted. */
export function useServerMessage<Type extends ServerMessage['type']>(
  type: Type,
  handler: (message: ServerMessageOfType<Type>) => void,
): void {
  const { socket } = useRuntime();
  const handleMessage = useEffectEvent(handler);
  useEffect(() => socket.subscribe(type, (message) => handleMessage(message)), [socket, type]);
}
