import type { Coordinate, MapCamera } from '../../../core/geo/coordinate';
import {
  centerCameraInArea,
  computeCircleFitZoom,
  projectCoordinate,
  type Viewport,
} from '../../../core/geo/projection';
import {
  containsPoint,
  createSquare,
  createViewRect,
  expandRect,
  getRectCenter,
  getShorterSide,
  type Rect,
} from '../../../core/geo/screen-geometry';
import type { TrafficSnapshot } from '../../../core/traffic/traffic-snapshot';
import type { LiveMapState } from '../live-map-store';
import { framePosition, frameTarget, type Frame, type FrameFit } from './frames';

const RING_MARGIN = 24;
/** Between the caution ring and the controls. */
const CONTROLS_GAP = 6;
/** In points. A warning that already has this radius on the screen causes no zoom. */
const LEGIBLE_WARNING_RADIUS = 90;
const MIN_FRAME_MARGIN = 64;
const FRAME_MARGIN_RATIO = 0.2;
/** A framed position that drifts this close to the edge causes a new frame. */
const REFRAME_MARGIN = 24;

interface CameraInputs {
  viewport: Viewport;
  liveMap: LiveMapState;
  snapshot: TrafficSnapshot;
  cautionRangeNm: number;
  /** The radius to show during a warning, and otherwise null. */
  warningRadiusNm: number | null;
  /** Null in north-up. */
  trackUpHeadingDeg: number | null;
  /** True when the selection or the layout has changed since the last frame. */
  isFrameOutdated: boolean;
}

/** Without any location, the first target with a position is the only hint of where the user is. */
export function findMapCenter({
  alertCenter,
  ownship,
  targets,
}: TrafficSnapshot): Coordinate | null {
  return (
    alertCenter ?? ownship?.position ?? targets.find(({ position }) => position)?.position ?? null
  );
}

function getFreeArea({ liveMap, viewport }: CameraInputs): Rect {
  return liveMap.freeArea ?? createViewRect(viewport);
}

function centerPosition(
  center: Coordinate,
  zoom: number,
  area: Rect,
  inputs: CameraInputs,
): MapCamera {
  const camera = { center, zoom, headingDeg: inputs.trackUpHeadingDeg ?? 0 };
  return centerCameraInArea(camera, inputs.viewport, area);
}

/** Keeps the camera still while all of the frame's positions are inside `area`. */
function applyFrame(frame: Frame, area: Rect, viewport: Viewport): MapCamera {
  const isInView = frame.positions.every((position) =>
    containsPoint(area, projectCoordinate(viewport, position)),
  );
  return isInView ? viewport.camera : frame.camera;
}

function createFrameFit(inputs: CameraInputs): FrameFit {
  const freeArea = getFreeArea(inputs);
  const margin = Math.max(MIN_FRAME_MARGIN, getShorterSide(freeArea) * FRAME_MARGIN_RATIO);
  return {
    size: inputs.viewport,
    area: expandRect(freeArea, -margin),
    headingDeg: inputs.trackUpHeadingDeg ?? 0,
  };
}

function frameFocusPosition(position: Coordinate, inputs: CameraInputs): MapCamera {
  const { viewport, liveMap, snapshot } = inputs;
  const fit = { ...createFrameFit(inputs), maxZoom: viewport.camera.zoom };
  const frame = framePosition(
    position,
    liveMap.isFollowingCenter ? snapshot.alertCenter : null,
    fit,
  );
  const isTurning = fit.headingDeg !== viewport.camera.headingDeg;
  return isTurning ? frame.camera : applyFrame(frame, fit.area, viewport);
}

function frameSelection(inputs: CameraInputs): MapCamera | null {
  const { viewport, liveMap, snapshot } = inputs;
  const target = snapshot.targets.find(({ key }) => key === liveMap.selectedKey);
  const frame = target && frameTarget(target, snapshot.alertCenter, createFrameFit(inputs));
  if (!frame) return null;
  if (inputs.isFrameOutdated) return frame.camera;
  return applyFrame(frame, expandRect(getFreeArea(inputs), -REFRAME_MARGIN), viewport);
}

/** Returns the square that the caution ring fills, which is beside the controls when it fits there. */
function computeRingArea(inputs: CameraInputs): Rect {
  const area = expandRect(getFreeArea(inputs), -RING_MARGIN);
  const radius = getShorterSide(area) / 2;
  const { x, y } = getRectCenter(area);
  const maxX = (inputs.liveMap.controlsArea?.left ?? Infinity) - CONTROLS_GAP - radius;
  const fitsBesideControls = maxX - radius >= area.left - RING_MARGIN / 2;
  return createSquare({ x: fitsBesideControls ? Math.min(x, maxX) : x, y }, radius);
}

function selectFitRadiusNm(
  { cautionRangeNm, warningRadiusNm }: CameraInputs,
  ringArea: Rect,
): number {
  if (warningRadiusNm === null) return cautionRangeNm;
  const pointsPerNm = getShorterSide(ringArea) / 2 / cautionRangeNm;
  const isLegible = warningRadiusNm * pointsPerNm >= LEGIBLE_WARNING_RADIUS;
  return isLegible ? cautionRangeNm : Math.min(warningRadiusNm, cautionRangeNm);
}

/** Returns where the Map's camera should be. */
export function computeCamera(inputs: CameraInputs): MapCamera {
  const { viewport, liveMap, snapshot } = inputs;
  if (liveMap.focusPosition) return frameFocusPosition(liveMap.focusPosition, inputs);

  const framedCamera = liveMap.isFramingSelection ? frameSelection(inputs) : null;
  if (framedCamera) return framedCamera;

  const followedTarget = snapshot.targets.find(({ key }) => key === liveMap.followedKey);
  if (followedTarget?.position) {
    return centerPosition(
      followedTarget.position,
      viewport.camera.zoom,
      getFreeArea(inputs),
      inputs,
    );
  }

  const center = findMapCenter(snapshot);
  if (center && liveMap.isFollowingCenter) {
    const ringArea = computeRingArea(inputs);
    const radiusNm = selectFitRadiusNm(inputs, ringArea);
    const zoom = liveMap.userZoom ?? computeCircleFitZoom(center, radiusNm, ringArea);
    return centerPosition(center, zoom, ringArea, inputs);
  }

  // Turning a map that the user has panned would interrupt the next gesture.
  return inputs.trackUpHeadingDeg === null
    ? { ...viewport.camera, headingDeg: 0 }
    : viewport.camera;
}
