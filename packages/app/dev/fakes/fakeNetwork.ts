import type { NetworkService } from '../../src/services/Services';

import { createEmitter } from '../../src/services/emitter';

export interface FakeNetwork extends NetworkService {
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe(listener) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    setConnected(value) {
      isConnected = value;
      changes.emit(value);
    },
  };
}
