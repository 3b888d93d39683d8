import { createStore, del, entries, set } from 'idb-keyval';

import type { FilePersistence } from '../fakes/memory-files';

/** Keeps the preview's files in IndexedDB, so that downloads survive a reload. */
export function createFilePersistence(): FilePersistence {
  const store = createStore('drone-airspace-files', 'files');
  return {
    loadFiles: () => entries<string, Uint8Array>(store),
    saveFile: (path, content) => set(path, content, store),
    deleteFile: (path) => del(path, store),
  };
}
