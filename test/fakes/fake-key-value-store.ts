import type { KeyValueStore } from '../../src/services/system';

interface FakeKeyValueStore extends KeyValueStore {
  items: Map<string, string>;
  /** While `error` is set, each write rejects with it. */
  setWriteError: (error: Error | null) => void;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const items = new Map<string, string>();
  let writeError: Error | null = null;
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem(key, value) {
      if (writeError !== null) return Promise.reject(writeError);
      items.set(key, value);
      return Promise.resolve();
    },
    items,
    setWriteError(error) {
      writeError = error;
    },
  };
}
