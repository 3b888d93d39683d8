import type { Coordinate, MapCamera } from '../../../core/geo/coordinate';
import {
  centerCameraInArea,
  computeCircleFitZoom,
  fitCamera,
  projectCoordinate,
  type Viewport,
} from '../../../core/geo/projection';
import { containsPoint, createViewRect, expandRect } from '../../../core/geo/screen-geometry';
import type { TrafficSnapshot } from '../../../core/traffic/traffic-snapshot';
import type { LiveMapState } from '../live-map-store';

const RING_MARGIN = 24;
const MIN_FRAME_MARGIN = 64;
const FRAME_MARGIN_RATIO = 0.2;
/** A framed position that drifts this close to the edge causes a new frame. */
const REFRAME_MARGIN = 24;
const MAX_FRAME_ZOOM = { drone: 16.5, aircraft: 14 };

export interface CameraInputs {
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

function getFreeArea({ liveMap, viewport }: CameraInputs) {
  return liveMap.freeArea ?? createViewRect(viewport);
}

/** Frames a drone with its operator, and any other target with the alert center. */
function frameSelection(inputs: CameraInputs): MapCamera | null {
  const { viewport, liveMap, snapshot } = inputs;
  const target = snapshot.targets.find(({ key }) => key === liveMap.selectedKey);
  if (!target?.position) return null;

  const companions = [target.operator?.position ?? snapshot.alertCenter].filter(
    (position) => position !== null,
  );
  const positions = [target.position, ...companions] as const;
  const freeArea = getFreeArea(inputs);
  const isInView = (position: Coordinate) =>
    containsPoint(expandRect(freeArea, -REFRAME_MARGIN), projectCoordinate(viewport, position));
  if (!inputs.isFrameOutdated && positions.every(isInView)) return viewport.camera;

  const shorterSide = Math.min(freeArea.right - freeArea.left, freeArea.bottom - freeArea.top);
  const margin = Math.max(MIN_FRAME_MARGIN, shorterSide * FRAME_MARGIN_RATIO);
  return fitCamera(positions, {
    size: viewport,
    area: expandRect(freeArea, -margin),
    headingDeg: inputs.trackUpHeadingDeg ?? 0,
    maxZoom: MAX_FRAME_ZOOM[target.kind],
  });
}

function followPosition(center: Coordinate, zoom: number, inputs: CameraInputs): MapCamera {
  const camera = { center, zoom, headingDeg: inputs.trackUpHeadingDeg ?? 0 };
  return centerCameraInArea(camera, inputs.viewport, getFreeArea(inputs));
}

/** Returns where the Map's camera should be. */
export function computeCamera(inputs: CameraInputs): MapCamera {
  const { viewport, liveMap, snapshot } = inputs;
  if (liveMap.focusPosition) {
    return followPosition(liveMap.focusPosition, viewport.camera.zoom, inputs);
  }

  const framedCamera = liveMap.isFramingSelection ? frameSelection(inputs) : null;
  if (framedCamera) return framedCamera;

  const followedPosition = snapshot.targets.find(
    ({ key }) => key === liveMap.followedKey,
  )?.position;
  if (followedPosition) return followPosition(followedPosition, viewport.camera.zoom, inputs);

  const center = findMapCenter(snapshot);
  if (center && liveMap.isFollowingCenter) {
    const ringArea = expandRect(getFreeArea(inputs), -RING_MARGIN);
    const zoom = liveMap.userZoom ?? computeCircleFitZoom(center, inputs.cautionRangeNm, ringArea);
    return followPosition(center, zoom, inputs);
  }

  // Turning a map that the user has panned would interrupt the next gesture.
  return inputs.trackUpHeadingDeg === null
    ? { ...viewport.camera, headingDeg: 0 }
    : viewport.camera;
}
