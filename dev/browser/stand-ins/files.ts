import { fromByteArray } from 'base64-js';

import { createMemoryFiles, type MemoryFiles } from '../../fakes/memory-files';
import { createFilePersistence } from '../file-persistence';

/** The URI of a file is a data URL, which an image can load like a phone's file URI. */
export function createBrowserFiles(): MemoryFiles {
  const files = createMemoryFiles(createFilePersistence());
  return {
    ...files,
    getUri(path) {
      const content = files.contents.get(path);
      // A browser detects the image format from the content.
      return content ? `data:image/png;base64,${fromByteArray(content)}` : files.getUri(path);
    },
  };
}
