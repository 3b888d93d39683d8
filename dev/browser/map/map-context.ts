import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, use } from 'react';

import type { ShapeBatcher } from './shape-batcher';

export interface LoadedMap {
  map: MapLibreMap;
  shapes: ShapeBatcher;
}

export const LoadedMapContext = createContext<LoadedMap | null>(null);

export function useLoadedMap(): LoadedMap {
  const loadedMap = use(LoadedMapContext);
  if (loadedMap === null) throw new Error('A map element must be a descendant of MapView');
  return loadedMap;
}
