import type { Coordinate, MapCamera } from '../../../core/geo/coordinate';
import { computeDistanceNm } from '../../../core/geo/geodesy';
import { computePointsPerNm, fitCamera, type CameraFit } from '../../../core/geo/projection';
import type { Target } from '../../../core/traffic/target';

const MAX_FRAME_ZOOM = { drone: 16.5, aircraft: 14 };
/** In points. At a smaller distance, the symbols of a drone and its operator overlap. */
const MIN_OPERATOR_SPACING = 44;
/** A frame that is at most this many zoom levels wider loses little detail. */
const MAX_ZOOM_LOSS = 1;

export type FrameFit = Omit<CameraFit, 'maxZoom'>;

export interface Frame {
  positions: readonly Coordinate[];
  camera: MapCamera;
}

function createFrame(
  position: Coordinate,
  companions: (Coordinate | null)[],
  fit: CameraFit,
): Frame {
  const positions = [position, ...companions.filter((companion) => companion !== null)] as const;
  return { positions, camera: fitCamera(positions, fit) };
}

/** Frames a position with the alert center, or alone when that needs a much wider view. */
export function framePosition(
  position: Coordinate,
  alertCenter: Coordinate | null,
  fit: CameraFit,
): Frame {
  const wideFrame = createFrame(position, [alertCenter], fit);
  return fit.maxZoom - wideFrame.camera.zoom <= MAX_ZOOM_LOSS
    ? wideFrame
    : createFrame(position, [], fit);
}

/**
 * Frames a target with its operator and the alert center. The alert center is left out when it is
 * so far away that a drone could not be told from its operator.
 */
export function frameTarget(
  { position, operator, kind }: Target,
  alertCenter: Coordinate | null,
  fit: FrameFit,
): Frame | null {
  if (position === null) return null;
  const targetFit = { ...fit, maxZoom: MAX_FRAME_ZOOM[kind] };
  if (operator === null) return createFrame(position, [alertCenter], targetFit);

  const closeFrame = createFrame(position, [operator.position], targetFit);
  const wideFrame = createFrame(position, [operator.position, alertCenter], targetFit);
  const operatorSpacing =
    computeDistanceNm(position, operator.position) *
    computePointsPerNm(position.lat, wideFrame.camera.zoom);
  const zoomLoss = closeFrame.camera.zoom - wideFrame.camera.zoom;
  return operatorSpacing >= MIN_OPERATOR_SPACING || zoomLoss <= MAX_ZOOM_LOSS
    ? wideFrame
    : closeFrame;
}
