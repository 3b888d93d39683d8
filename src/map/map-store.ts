import { createStore } from 'zustand/vanilla';

import type { MapCamera } from '../core/geo/coordinate';
import { normalizeSignedAngleDeg } from '../core/geo/geodesy';
import { computeViewportBounds, projectCoordinate, type Viewport } from '../core/geo/projection';
import type { Size } from '../core/geo/screen-geometry';
import type { MapState, MapViewport } from './map-context';

export interface CameraTolerance {
  /** In points. */
  distance: number;
  zoom: number;
  headingDeg: number;
}

/** A camera that follows a moving ownship may never stop, so this much movement also counts. */
const VIEWPORT_TOLERANCE: CameraTolerance = { distance: 96, zoom: 0.75, headingDeg: 20 };

export function isCameraNear(
  viewport: Viewport,
  camera: MapCamera,
  tolerance: CameraTolerance,
): boolean {
  const { x, y } = projectCoordinate(viewport, camera.center);
  const turnDeg = normalizeSignedAngleDeg(camera.headingDeg - viewport.camera.headingDeg);
  return (
    Math.hypot(x - viewport.width / 2, y - viewport.height / 2) < tolerance.distance &&
    Math.abs(camera.zoom - viewport.camera.zoom) < tolerance.zoom &&
    Math.abs(turnDeg) < tolerance.headingDeg
  );
}

function createMapViewport(viewport: Viewport): MapViewport {
  return { ...viewport, bounds: computeViewportBounds(viewport) };
}

/** Holds the state of one map view, and updates it from that view's events. */
export function createMapStore(initialViewport: Viewport) {
  const state = createStore<MapState>(() => ({
    liveViewport: initialViewport,
    viewport: createMapViewport(initialViewport),
  }));

  function commitViewport(change: Partial<Viewport>): void {
    const liveViewport = { ...state.getState().liveViewport, ...change };
    state.setState({ liveViewport, viewport: createMapViewport(liveViewport) });
  }

  return {
    state,
    handleCameraIdle: (camera: MapCamera) => commitViewport({ camera }),
    handleCameraMove: (camera: MapCamera) => {
      const { viewport, liveViewport } = state.getState();
      if (isCameraNear(viewport, camera, VIEWPORT_TOLERANCE)) {
        state.setState({ liveViewport: { ...liveViewport, camera } });
      } else {
        commitViewport({ camera });
      }
    },
    handleResize: ({ width, height }: Size) => {
      // A hidden screen can report a size of zero.
      if (width > 0 && height > 0) commitViewport({ width, height });
    },
  };
}
