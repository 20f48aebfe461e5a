import type { PropsWithChildren } from 'react';

import { QueryClientProvider } from '@tanstack/react-query';
import { Provider as StoreProvider, useAtomValue } from 'jotai';
import { useEffect, useReducer, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { userIdAtom } from '../state/session';
import { RuntimeContext } from './hooks';
import { createRuntime, restoreRuntime, startUserSession, watchConnection } from './runtime';

/** Provides the API, the query cache and the jotai store. When a session ends, it remounts `children` with new ones. */
export function RuntimeProvider({ children }: PropsWithChildren) {
  const [generation, incrementGeneration] = useReducer((count: number) => count + 1, 0);
  return (
    <RuntimeScope key={generation} onSessionEnd={incrementGeneration}>
      {children}
    </RuntimeScope>
  );
}

interface RuntimeScopeProps extends PropsWithChildren {
  onSessionEnd: () => void;
}

function RuntimeScope({ onSessionEnd, children }: RuntimeScopeProps) {
  const services = useServices();
  const [runtime] = useState(() => createRuntime(services, onSessionEnd));
  const [isRestored, setIsRestored] = useState(false);
  const userId = useAtomValue(userIdAtom, { store: runtime.store });

  useEffect(() => {
    void restoreRuntime(runtime).then(() => setIsRestored(true));
    return watchConnection(runtime);
  }, [runtime]);

  useEffect(() => (isRestored && userId ? startUserSession(runtime) : undefined), [runtime, isRestored, userId]);

  if (!isRestored) return null;
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
