import type { KeyValueStore } from '../../src/services/Services';

export interface MemoryStore extends KeyValueStore {
  items: Map<string, string>;
}

export function createMemoryStore(): MemoryStore {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    clear: async () => items.clear(),
  };
}
