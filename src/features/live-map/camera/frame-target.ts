import type { Coordinate, MapCamera } from '../../../core/geo/coordinate';
import { computeDistanceNm } from '../../../core/geo/geodesy';
import { computePointsPerNm, fitCamera, type CameraFit } from '../../../core/geo/projection';
import { expandRect, getShorterSide, type Rect } from '../../../core/geo/screen-geometry';
import type { Target } from '../../../core/traffic/target';

const MIN_FRAME_MARGIN = 64;
const FRAME_MARGIN_RATIO = 0.2;
const MAX_FRAME_ZOOM = { drone: 16.5, aircraft: 14 };
/** In points. At a smaller distance, the symbols of a drone and its operator overlap. */
const MIN_OPERATOR_SPACING = 44;
/** A frame that is at most this many zoom levels wider loses little detail. */
const MAX_ZOOM_LOSS = 1;

interface Frame {
  positions: readonly Coordinate[];
  camera: MapCamera;
}

export function computeFrameArea(freeArea: Rect): Rect {
  const margin = Math.max(MIN_FRAME_MARGIN, getShorterSide(freeArea) * FRAME_MARGIN_RATIO);
  return expandRect(freeArea, -margin);
}

/**
 * Frames a target with its operator and the alert center. The alert center is left out when it is
 * so far away that a drone could not be told from its operator.
 */
export function frameTarget(
  { position, operator, kind }: Target,
  alertCenter: Coordinate | null,
  fit: Omit<CameraFit, 'maxZoom'>,
): Frame | null {
  if (position === null) return null;
  const createFrame = (...companions: (Coordinate | null)[]): Frame => {
    const positions = [position, ...companions.filter((item) => item !== null)] as const;
    return { positions, camera: fitCamera(positions, { ...fit, maxZoom: MAX_FRAME_ZOOM[kind] }) };
  };
  if (operator === null) return createFrame(alertCenter);

  const closeFrame = createFrame(operator.position);
  const wideFrame = createFrame(operator.position, alertCenter);
  const operatorSpacing =
    computeDistanceNm(position, operator.position) *
    computePointsPerNm(position.lat, wideFrame.camera.zoom);
  const zoomLoss = closeFrame.camera.zoom - wideFrame.camera.zoom;
  return operatorSpacing >= MIN_OPERATOR_SPACING || zoomLoss <= MAX_ZOOM_LOSS
    ? wideFrame
    : closeFrame;
}
