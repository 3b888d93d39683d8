import { createStore } from 'zustand/vanilla';

import type { MapCamera } from '../../core/geo/coordinate';
import type { Viewport } from '../../core/geo/projection';
import type { Point, Size } from '../../core/geo/screen-geometry';
import { interpolateCamera, translateCamera, zoomCamera } from './camera-transform';
import { createRenderCameras, updateRenderCameras, type RenderCameras } from './render-cameras';

const ZOOM_STEP_DURATION_MS = 250;
const FLING_DURATION_MS = 600;
/** In points per second. */
const MIN_FLING_SPEED = 200;
const EASING_EXPONENT = 3;

interface CameraState extends Viewport, RenderCameras {
  motion: 'moving' | 'idle';
}

/** Holds the Radar's camera, and moves it for gestures and animations. Points are in the view. */
export function createCameraStore(initialViewport: Viewport) {
  const state = createStore<CameraState>(() => ({
    ...initialViewport,
    ...createRenderCameras(initialViewport.camera),
    motion: 'idle',
  }));
  let frameId: number | null = null;
  let isFlinging = false;
  let activeGestureCount = 0;
  let hasGestureZoomed = false;

  const getCamera = () => state.getState().camera;

  function updateState(change: Partial<CameraState>): void {
    const next = { ...state.getState(), ...change };
    state.setState({ ...next, ...updateRenderCameras(next, next, next.motion) });
  }

  function convertToOffset({ x, y }: Point): Point {
    const { width, height } = state.getState();
    return { x: x - width / 2, y: y - height / 2 };
  }

  function cancelAnimation(): void {
    if (frameId !== null) cancelAnimationFrame(frameId);
    frameId = null;
    isFlinging = false;
  }

  function animateCamera(durationMs: number, computeCamera: (fraction: number) => MapCamera): void {
    const startMs = performance.now();
    function advanceFrame(): void {
      const elapsedMs = performance.now() - startMs;
      if (elapsedMs >= durationMs) {
        cancelAnimation();
        updateState({ camera: computeCamera(1), motion: 'idle' });
        return;
      }
      // Requested before the update, so that a subscriber can cancel it.
      frameId = requestAnimationFrame(advanceFrame);
      const fraction = 1 - (1 - elapsedMs / durationMs) ** EASING_EXPONENT;
      updateState({ camera: computeCamera(fraction), motion: 'moving' });
    }
    cancelAnimation();
    advanceFrame();
  }

  function startFling(velocity: Point): void {
    const start = getCamera();
    // With this travel, the eased animation starts at `velocity`.
    const travelS = FLING_DURATION_MS / 1000 / EASING_EXPONENT;
    animateCamera(FLING_DURATION_MS, (fraction) =>
      translateCamera(start, {
        x: velocity.x * travelS * fraction,
        y: velocity.y * travelS * fraction,
      }),
    );
    isFlinging = true;
  }

  return {
    state,
    cancelAnimation,
    resizeView: ({ width, height }: Size) => {
      // A hidden screen can report a size of zero.
      if (width > 0 && height > 0) updateState({ width, height });
    },
    /** Has no effect during a gesture. */
    moveCamera: (end: MapCamera, durationMs: number) => {
      if (activeGestureCount > 0) return;
      const start = getCamera();
      animateCamera(durationMs, (fraction) => interpolateCamera(start, end, fraction));
    },
    zoomInAtPoint: (point: Point) => {
      const start = getCamera();
      const offset = convertToOffset(point);
      animateCamera(ZOOM_STEP_DURATION_MS, (fraction) => zoomCamera(start, fraction, offset));
    },
    stopFling: () => {
      if (!isFlinging) return;
      cancelAnimation();
      updateState({ motion: 'idle' });
    },
    startGesture: () => {
      cancelAnimation();
      if (activeGestureCount === 0) hasGestureZoomed = false;
      activeGestureCount += 1;
    },
    applyPan: (translation: Point) =>
      updateState({ camera: translateCamera(getCamera(), translation), motion: 'moving' }),
    applyPinch: (scaleChange: number, focalPoint: Point) => {
      hasGestureZoomed = true;
      const camera = zoomCamera(getCamera(), Math.log2(scaleChange), convertToOffset(focalPoint));
      updateState({ camera, motion: 'moving' });
    },
    endGesture: (velocity: Point = { x: 0, y: 0 }) => {
      activeGestureCount -= 1;
      if (activeGestureCount > 0) return;
      const isFling = !hasGestureZoomed && Math.hypot(velocity.x, velocity.y) >= MIN_FLING_SPEED;
      if (isFling) startFling(velocity);
      else updateState({ motion: 'idle' });
    },
  };
}
