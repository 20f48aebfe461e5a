import type { Transport } from '../services/Transport';
import type { Store } from '../state/Store';

import { isServerReachableAtom, isSocketConnectedAtom } from '../state/connection';
import { createTransportError, hasErrorCode, parseErrorResponse } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves to a 2XX response, or throws `ApiError`. */
export type RequestSender = (request: Request) => Promise<Response>;

/** Returns a sender that also records in `store` whether the server is reachable. */
export function createRequestSender(transport: Transport, store: Store): RequestSender {
  return async (request) => {
    try {
      const response = await sendWithTimeout(transport, request);
      if (!response.ok) throw await parseErrorResponse(response);
      store.set(isServerReachableAtom, true);
      return response;
    } catch (error) {
      if (!request.signal?.aborted) store.set(isServerReachableAtom, isReachableAfterError(error, store));
      throw error;
    }
  };
}

function isReachableAfterError(error: unknown, store: Store): boolean {
  // One slow endpoint does not mean an outage while the WebSocket still answers.
  if (hasErrorCode(error, 'timeout')) return store.get(isSocketConnectedAtom);
  return !hasErrorCode(error, 'unreachable');
}

async function sendWithTimeout(transport: Transport, request: Request): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal?.addEventListener('abort', abortRequest);
  try {
    return await transport.sendRequest(request, controller.signal);
  } catch (error) {
    if (request.signal?.aborted) throw error;
    throw createTransportError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}
