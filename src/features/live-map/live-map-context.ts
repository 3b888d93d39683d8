import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { LiveMapState, LiveMapStore } from './live-map-store';

export const LiveMapContext = createContext<LiveMapStore | null>(null);

export function useLiveMap(): LiveMapStore {
  const store = use(LiveMapContext);
  if (store === null)
    throw new Error('LiveMapContext is missing: mount LiveMapScreen above this hook');
  return store;
}

export function useLiveMapState<Value>(selector: (state: LiveMapState) => Value): Value {
  return useStore(useLiveMap().state, selector);
}
