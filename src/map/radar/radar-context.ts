import { createContext, use } from 'react';

import type { Viewport } from '../../core/geo/projection';
import type { MarkerProps } from '../../services/map';
import { createCameraStore } from './camera-store';
import { createShapeStore } from './shape-store';

export type Radar = ReturnType<typeof createRadar>;

export function createRadar(initialViewport: Viewport) {
  return {
    camera: createCameraStore(initialViewport),
    // A change to one path repaints its whole canvas, so traffic does not share the airspace's.
    chartShapes: createShapeStore(),
    trafficShapes: createShapeStore(),
    pressableMarkers: new Set<MarkerProps>(),
  };
}

export const RadarContext = createContext<Radar | null>(null);

export function useRadar(): Radar {
  const radar = use(RadarContext);
  if (radar === null) throw new Error('RadarContext is missing: mount RadarView above this hook');
  return radar;
}

/** Tells a map layer whether the Radar draws it. */
export function useIsOnRadar(): boolean {
  return use(RadarContext) !== null;
}
