import type { Coordinate, MapCamera } from '../../../core/geo/coordinate';
import {
  centerCameraInArea,
  computeCircleFitZoom,
  projectCoordinate,
  type Viewport,
} from '../../../core/geo/projection';
import {
  clampPointToRect,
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
import { computeFrameArea, frameTarget } from './frame-target';

const RING_MARGIN = 24;
/** Between the caution ring and the controls. */
const CONTROLS_GAP = 6;
/** A framed position that drifts this close to the edge causes a new frame. */
const REFRAME_MARGIN = 24;

interface CameraInputs {
  viewport: Viewport;
  liveMap: LiveMapState;
  snapshot: TrafficSnapshot;
  cautionRangeNm: number;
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

/** Centers a position that is out of view. One that is in view only moves away from the edge. */
function revealPosition(position: Coordinate, inputs: CameraInputs): MapCamera {
  const freeArea = getFreeArea(inputs);
  const point = projectCoordinate(inputs.viewport, position);
  const area = containsPoint(freeArea, point)
    ? createSquare(clampPointToRect(computeFrameArea(freeArea), point), 0)
    : freeArea;
  return centerPosition(position, inputs.viewport.camera.zoom, area, inputs);
}

function frameSelection(inputs: CameraInputs): MapCamera | null {
  const { viewport, liveMap, snapshot } = inputs;
  const target = snapshot.targets.find(({ key }) => key === liveMap.selectedKey);
  if (!target) return null;

  const freeArea = getFreeArea(inputs);
  const frame = frameTarget(target, snapshot.alertCenter, {
    size: viewport,
    area: computeFrameArea(freeArea),
    headingDeg: inputs.trackUpHeadingDeg ?? 0,
  });
  if (frame === null) return null;

  const isInView = (position: Coordinate) =>
    containsPoint(expandRect(freeArea, -REFRAME_MARGIN), projectCoordinate(viewport, position));
  return !inputs.isFrameOutdated && frame.positions.every(isInView)
    ? viewport.camera
    : frame.camera;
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

/** Returns where the Map's camera should be. */
export function computeCamera(inputs: CameraInputs): MapCamera {
  const { viewport, liveMap, snapshot } = inputs;
  if (liveMap.focusPosition) return revealPosition(liveMap.focusPosition, inputs);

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
    const zoom = liveMap.userZoom ?? computeCircleFitZoom(center, inputs.cautionRangeNm, ringArea);
    return centerPosition(center, zoom, ringArea, inputs);
  }

  // Turning a map that the user has panned would interrupt the next gesture.
  return inputs.trackUpHeadingDeg === null
    ? { ...viewport.camera, headingDeg: 0 }
    : viewport.camera;
}
