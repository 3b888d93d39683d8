import type { MapCamera } from '../../core/geo/coordinate';
import type { Viewport } from '../../core/geo/projection';
import type { Size } from '../../core/geo/screen-geometry';
import { projectToOffset, unprojectOffset } from './camera-transform';

/**
 * react-native-svg draws an `Svg` on the CPU into a bitmap of the view's size, and Android rejects
 * a bitmap above 100 MB. A canvas therefore extends only this far beyond each edge of the view.
 */
export const CANVAS_MARGIN = 96;
/** The canvas is redrawn while this much margin remains, because drawing takes a frame or two. */
const MIN_CANVAS_MARGIN = 16;
/** During a zoom, line widths scale with the canvas until the paths are projected again. */
const MOVING_ZOOM_TOLERANCE = 0.75;
const IDLE_ZOOM_TOLERANCE = 0.05;
/** Native transforms are 32-bit, and Android discards one whose determinant is below 1e-5. */
const MAX_PLANE_OFFSET = 50_000;
const MAX_PLANE_ZOOM_DIFFERENCE = 7;

/**
 * Each stage of drawing keeps the camera for which it was computed, and is transformed to the
 * current camera until it no longer covers the view. Most frames therefore change one transform.
 */
export interface RenderCameras {
  /** North-up. Positions the markers and the canvases, and seldom changes. */
  planeCamera: MapCamera;
  /** North-up. A change projects every vertex. */
  pathCamera: MapCamera;
  /** A change redraws the existing paths natively. */
  canvasCamera: MapCamera;
}

export function addMargin({ width, height }: Size, margin: number): Size {
  return { width: width + 2 * margin, height: height + 2 * margin };
}

/** Returns the side of the square to which paths are clipped. */
export function computeClipSide(viewSize: Size): number {
  const { width, height } = addMargin(viewSize, CANVAS_MARGIN);
  return 3 * Math.max(width, height);
}

function containsViewport(outer: Viewport, inner: Viewport): boolean {
  return [-inner.width / 2, inner.width / 2].every((x) =>
    [-inner.height / 2, inner.height / 2].every((y) => {
      const corner = projectToOffset(outer.camera, unprojectOffset(inner.camera, { x, y }));
      return Math.abs(corner.x) <= outer.width / 2 && Math.abs(corner.y) <= outer.height / 2;
    }),
  );
}

function isPlaneValid(planeCamera: MapCamera, camera: MapCamera): boolean {
  const { x, y } = projectToOffset(camera, planeCamera.center);
  return (
    Math.hypot(x, y) < MAX_PLANE_OFFSET &&
    Math.abs(camera.zoom - planeCamera.zoom) < MAX_PLANE_ZOOM_DIFFERENCE
  );
}

export function createRenderCameras(camera: MapCamera): RenderCameras {
  const northUpCamera = { ...camera, headingDeg: 0 };
  return { planeCamera: northUpCamera, pathCamera: northUpCamera, canvasCamera: camera };
}

/** Keeps each of the cameras that is still valid for `viewport`. */
export function updateRenderCameras(
  { planeCamera, pathCamera, canvasCamera }: RenderCameras,
  viewport: Viewport,
  motion: 'moving' | 'idle',
): RenderCameras {
  const { camera } = viewport;
  const canvasSize = addMargin(viewport, CANVAS_MARGIN);
  const clipSide = computeClipSide(viewport);
  const zoomTolerance = motion === 'idle' ? IDLE_ZOOM_TOLERANCE : MOVING_ZOOM_TOLERANCE;
  const arePathsValid =
    Math.abs(camera.zoom - pathCamera.zoom) < zoomTolerance &&
    containsViewport(
      { camera: pathCamera, width: clipSide, height: clipSide },
      { camera, ...canvasSize },
    );
  // A transformed bitmap is slightly blurred, so an idle camera gets its own.
  const isCanvasValid =
    motion === 'moving' &&
    arePathsValid &&
    containsViewport(
      { camera: canvasCamera, ...canvasSize },
      { camera, ...addMargin(viewport, MIN_CANVAS_MARGIN) },
    );

  const current = createRenderCameras(camera);
  return {
    planeCamera: isPlaneValid(planeCamera, camera) ? planeCamera : current.planeCamera,
    pathCamera: arePathsValid ? pathCamera : current.pathCamera,
    canvasCamera: isCanvasValid ? canvasCamera : current.canvasCamera,
  };
}
