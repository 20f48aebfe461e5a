import type { Services, Unsubscribe } from '../services/Services';

import { createRuntime, restoreRuntime, startUserSession, watchConnection } from './runtime';

/**
 * Android unmounts the app when the user swipes it away, while the foreground service keeps the process running. This
 * session then receives the alerts. The root component calls `suspend` while it is mounted, as it has its own session.
 */
export function createHeadlessSession(services: Services): { suspend(): Unsubscribe } {
  let suspensionCount = 0;
  let controller: AbortController | undefined;

  async function runSession({ signal }: AbortController) {
    const runtime = createRuntime(services, () => controller?.abort());
    await restoreRuntime(runtime);
    if (signal.aborted) return;
    signal.addEventListener('abort', watchConnection(runtime));
    signal.addEventListener('abort', startUserSession(runtime));
  }

  return {
    suspend() {
      suspensionCount++;
      controller?.abort();
      return () => {
        if (--suspensionCount > 0 || !services.push.isBackgroundEnabled()) return;
        controller = new AbortController();
        void runSession(controller);
      };
    },
  };
}
