import type { QueryKey } from '@tanstack/react-query';
import type { ServerMessage, ServerMessageOfType } from './types';

import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServerMessage } from './hooks';

const BATCH_WINDOW_MS = 150;

/** Refetches the queries that a WebSocket message makes outdated. A burst of messages causes one refetch per key. */
export function useInvalidateOnMessage<Type extends ServerMessage['type']>(
  type: Type,
  getQueryKey: (message: ServerMessageOfType<Type>) => QueryKey,
): void {
  const queryClient = useQueryClient();
  const [timers] = useState(() => new Map<string, ReturnType<typeof setTimeout>>());

  useServerMessage(type, (message) => {
    const queryKey = getQueryKey(message);
    const keyHash = hashKey(queryKey);
    if (timers.has(keyHash)) return;
    const invalidateQueries = () => {
      timers.delete(keyHash);
      void queryClient.invalidateQueries({ queryKey });
    };
    timers.set(keyHash, setTimeout(invalidateQueries, BATCH_WINDOW_MS));
  });

  useEffect(
    () => () => {
      timers.forEach((timer) => clearTimeout(timer));
      timers.clear();
    },
    [timers],
  );
}
