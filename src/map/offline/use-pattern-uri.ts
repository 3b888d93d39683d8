import { toByteArray } from 'base64-js';
import { useEffect, useState } from 'react';

import PATTERN_IMAGES from '../../../assets/map-patterns.json';
import { useServices } from '../../providers/app-context';
import type { Files } from '../../services/files';

export type PatternName = keyof typeof PATTERN_IMAGES;

/** The native maps need a file URI, which a bundled image lacks in an Android release build. */
async function storePattern(files: Files, name: PatternName): Promise<string> {
  const path = `map-patterns/${name}.png`;
  const image = toByteArray(PATTERN_IMAGES[name]);
  if ((await files.getSizeBytes(path)) !== image.length) await files.writeFile(path, image);
  return files.getUri(path);
}

/** Returns null until the file exists. */
export function usePatternUri(name: PatternName): string | null {
  const { files } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    // On a full disk, the map draws everything but the pattern.
    storePattern(files, name).then(setUri, () => setUri(null));
  }, [files, name]);
  return uri;
}
