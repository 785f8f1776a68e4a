import type { KeyValueStorage } from '../src/services/KeyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  readonly items: Map<string, string>;
  /** Returns every stored value in one string, to search for a substring. */
  joinValues(): string;
}

export function createMemoryStorage(): MemoryStorage {
  const items = new Map<string, string>();
  return {
    items,
    joinValues: () => [...items.values()].join(),
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
  };
}
