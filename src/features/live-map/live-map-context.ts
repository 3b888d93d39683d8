import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { useViewport } from '../../map/map-context';
import type { LiveMapState, LiveMapStore } from './live-map-store';
import { computeVisibleArea, type VisibleArea } from './overlay/visible-area';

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

export function useVisibleArea(): VisibleArea {
  const freeArea = useLiveMapState((state) => state.freeArea);
  const controlsArea = useLiveMapState((state) => state.controlsArea);
  const hiddenTargetCount = useLiveMapState((state) => state.hiddenTargetCount);
  return computeVisibleArea({ freeArea, controlsArea, hiddenTargetCount }, useViewport());
}
