import type { MapCamera } from '../geo/coordinate';
import { fitCamera } from '../geo/projection';
import type { Rect, Size } from '../geo/screen-geometry';
import type { TargetState } from './target-state';

/** The alert center is left out of view when it would make the track much smaller. */
const MAX_ALERT_CENTER_ZOOM_LOSS = 1.5;

/** Fits the target and operator positions of `states`. Returns null when there are none. */
export function fitTrackCamera(
  states: readonly TargetState[],
  { alertCenter }: Pick<TargetState, 'alertCenter'>,
  view: { size: Size; area: Rect; maxZoom: number },
): MapCamera | null {
  const [firstPosition, ...otherPositions] = states
    .flatMap(({ position, operator }) => [position, operator?.position ?? null])
    .filter((position) => position !== null);
  if (!firstPosition) return null;

  const fit = { ...view, headingDeg: 0 };
  const trackCamera = fitCamera([firstPosition, ...otherPositions], fit);
  if (alertCenter === null) return trackCamera;
  const wideCamera = fitCamera([firstPosition, ...otherPositions, alertCenter], fit);
  return trackCamera.zoom - wideCamera.zoom <= MAX_ALERT_CENTER_ZOOM_LOSS
    ? wideCamera
    : trackCamera;
}
