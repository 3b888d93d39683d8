import { shallow } from 'zustand/vanilla/shallow';

import type { MapCamera } from '../../../core/geo/coordinate';
import type { Viewport } from '../../../core/geo/projection';
import type { MapControl } from '../../../map/map-context';
import { isCameraNear, type CameraTolerance } from '../../../map/map-store';
import { selectOwnshipHeadingDeg } from '../../../map/ownship-heading';
import type { Runtime } from '../../../runtime/create-runtime';
import type { Clock, Unsubscribe } from '../../../services/system';
import type { LiveMapStore } from '../live-map-store';
import { computeCamera, findMapCenter } from './compute-camera';
import { computeWarningRadiusNm } from './warning-radius';

const MOVE_DURATION_MS = 400;
/** A map can finish an animation late, or end it slightly off the requested camera. */
const MOVE_TIMEOUT_MS = 1500;
const GESTURE_PAUSE_MS = 500;
/** The zoom outlasts a warning, so that a target on the threshold does not make it oscillate. */
const WARNING_ZOOM_HOLD_MS = 10_000;
/** Smaller changes are GPS and compass noise. */
const MOVE_TOLERANCE: CameraTolerance = { distance: 2, zoom: 0.05, headingDeg: 2 };
/** A larger zoom change is not animated. */
const MAX_ANIMATED_ZOOM_CHANGE = 6;

interface CameraControllerOptions {
  map: MapControl;
  liveMap: LiveMapStore;
  runtime: Pick<Runtime, 'traffic' | 'settings'>;
  clock: Pick<Clock, 'getMonotonicMs'>;
  isMotionReduced: boolean;
}

/** Moves the camera as the traffic and the layout change, without causing a React render. */
export function startCameraController({
  map,
  liveMap,
  runtime: { traffic, settings },
  clock,
  isMotionReduced,
}: CameraControllerOptions): Unsubscribe {
  let pendingMove: { camera: MapCamera; deadlineMs: number } | null = null;
  let zoomDeadlineMs = -Infinity;
  let gesturePauseEndMs = -Infinity;
  let baselineZoom = map.state.getState().liveViewport.camera.zoom;
  let framedLayout: unknown[] = [];
  let warningZoom = { radiusNm: 0, deadlineMs: -Infinity };

  /** Returns the viewport at the end of the move in progress. */
  function getExpectedViewport(): Viewport {
    const { liveViewport } = map.state.getState();
    if (pendingMove === null || clock.getMonotonicMs() >= pendingMove.deadlineMs)
      return liveViewport;
    return { ...liveViewport, camera: pendingMove.camera };
  }

  function moveCamera(camera: MapCamera, previousZoom: number): void {
    const deadlineMs = clock.getMonotonicMs() + MOVE_TIMEOUT_MS;
    const zoomChange = Math.abs(camera.zoom - previousZoom);
    pendingMove = { camera, deadlineMs };
    if (zoomChange >= MOVE_TOLERANCE.zoom) zoomDeadlineMs = deadlineMs;
    else baselineZoom = camera.zoom;
    const isAnimated = !isMotionReduced && zoomChange <= MAX_ANIMATED_ZOOM_CHANGE;
    map.moveCamera(camera, isAnimated ? MOVE_DURATION_MS : 0);
  }

  function updateCamera(): void {
    const nowMs = clock.getMonotonicMs();
    if (nowMs < gesturePauseEndMs) return;
    const viewport = getExpectedViewport();
    const snapshot = traffic.snapshot.getState();
    const state = liveMap.state.getState();
    const { alerts, mapOrientation } = settings.state.getState();
    const headingDeg = selectOwnshipHeadingDeg(
      snapshot.ownship,
      traffic.compassHeadingDeg.getState(),
    );
    const radiusNm = computeWarningRadiusNm(snapshot.targets, alerts.warningRangeNm);
    if (radiusNm !== null) warningZoom = { radiusNm, deadlineMs: nowMs + WARNING_ZOOM_HOLD_MS };
    const layout = [
      state.selectedKey,
      state.isFramingSelection,
      state.freeArea,
      viewport.height,
      mapOrientation,
    ];

    const camera = computeCamera({
      viewport,
      snapshot,
      liveMap: state,
      cautionRangeNm: alerts.cautionRangeNm,
      warningRadiusNm: nowMs < warningZoom.deadlineMs ? warningZoom.radiusNm : null,
      trackUpHeadingDeg: mapOrientation === 'trackUp' ? headingDeg : null,
      isFrameOutdated: !shallow(layout, framedLayout),
    });
    framedLayout = layout;
    if (!isCameraNear(viewport, camera, MOVE_TOLERANCE)) moveCamera(camera, viewport.camera.zoom);
  }

  /** The map reports no pinch gesture, so a zoom change that was not requested is the user's. */
  function detectUserZoom(zoom: number): void {
    const nowMs = clock.getMonotonicMs();
    if (pendingMove !== null && nowMs < zoomDeadlineMs) {
      const hasArrived = Math.abs(zoom - pendingMove.camera.zoom) < MOVE_TOLERANCE.zoom / 2;
      if (hasArrived) zoomDeadlineMs = -Infinity;
      baselineZoom = zoom;
    } else if (Math.abs(zoom - baselineZoom) >= MOVE_TOLERANCE.zoom) {
      baselineZoom = zoom;
      pendingMove = null;
      gesturePauseEndMs = nowMs + GESTURE_PAUSE_MS;
      // A zoom on the overview must not replace the fit to the first position.
      if (findMapCenter(traffic.snapshot.getState()) !== null) liveMap.handleUserZoom(zoom);
    }
  }

  function handleViewportChange(viewport: Viewport, previous: Viewport): void {
    if (viewport.camera !== previous.camera) detectUserZoom(viewport.camera.zoom);
    const isZooming = clock.getMonotonicMs() < zoomDeadlineMs;
    if (pendingMove && !isZooming && isCameraNear(viewport, pendingMove.camera, MOVE_TOLERANCE)) {
      pendingMove = null;
    }
    if (viewport.width !== previous.width || viewport.height !== previous.height) updateCamera();
  }

  function unfollowRemovedTarget(): void {
    const { followedKey } = liveMap.state.getState();
    if (followedKey === null) return;
    if (!traffic.snapshot.getState().targets.some(({ key }) => key === followedKey))
      liveMap.unfollowTarget();
  }

  const subscriptions = [
    traffic.snapshot.subscribe(unfollowRemovedTarget),
    traffic.snapshot.subscribe(updateCamera),
    traffic.compassHeadingDeg.subscribe(updateCamera),
    settings.state.subscribe(updateCamera),
    liveMap.state.subscribe(updateCamera),
    map.state.subscribe((state, previous) =>
      handleViewportChange(state.liveViewport, previous.liveViewport),
    ),
  ];
  updateCamera();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
