import type { BoundingBox } from '@drone-airspace/contract';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { MapCamera } from '../core/geo/coordinate';
import type { Viewport } from '../core/geo/projection';
import type { ReadonlyStore } from '../runtime/store';
import type { MapComponents } from '../services/map';
import type { FixedLabelStore } from './fixed-label-store';

export interface MapViewport extends Viewport {
  bounds: BoundingBox;
}

export interface MapState {
  /** Changes on every frame of a camera movement. */
  liveViewport: Viewport;
  /** Changes when the camera stops, and at intervals during a long movement. */
  viewport: MapViewport;
}

export interface MapControl {
  state: ReadonlyStore<MapState>;
  moveCamera: (camera: MapCamera, durationMs: number) => void;
}

export const MapContext = createContext<{
  components: MapComponents;
  control: MapControl;
  fixedLabels: FixedLabelStore;
  hasImagery: boolean;
} | null>(null);

function useMapContext() {
  const value = use(MapContext);
  if (value === null) throw new Error('MapContext is missing: mount BaseMap above this hook');
  return value;
}

export function useMapComponents(): MapComponents {
  return useMapContext().components;
}

export function useHasImagery(): boolean {
  return useMapContext().hasImagery;
}

export function useFixedLabelStore(): FixedLabelStore {
  return useMapContext().fixedLabels;
}

export function useMapControl(): MapControl {
  return useMapContext().control;
}

export function useMapState<Value>(selector: (state: MapState) => Value): Value {
  return useStore(useMapControl().state, selector);
}

export function useViewport(): MapViewport {
  return useMapState((state) => state.viewport);
}
