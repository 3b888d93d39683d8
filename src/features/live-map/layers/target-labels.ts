import {
  formatSignedRelativeAltitude,
  getVerticalTrend,
} from '../../../core/descriptions/target-altitude';
import { getTargetName } from '../../../core/descriptions/target-identity';
import type { Coordinate } from '../../../core/geo/coordinate';
import { normalizeSignedAngleDeg } from '../../../core/geo/geodesy';
import { projectCoordinate, type Viewport } from '../../../core/geo/projection';
import {
  createCenteredRect,
  createInsetRect,
  type Point,
  type Rect,
} from '../../../core/geo/screen-geometry';
import type { Target } from '../../../core/traffic/target';
import { formatDuration } from '../../../core/units/format-time';
import type { Units } from '../../../core/units/units';
import { estimateLabelSize, type LabelContent } from '../../../map/label-content';
import { getTargetColor } from '../../../map/target-appearance';
import { placeLabels, type LabelRequest } from './place-labels';
import type { TargetMarker } from './select-markers';

const OWNSHIP_RADIUS = 11;
const OPERATOR_RADIUS = 10;
const LABEL_GAP = 3;

export function getTargetLabel(target: Target, nowMs: number, units: Units): LabelContent {
  return {
    name: getTargetName(target),
    value: target.isStale
      ? `${formatDuration(nowMs - target.lastSeenAtMs)} ago`
      : formatSignedRelativeAltitude(target, units),
    trend: getVerticalTrend(target),
    color: getTargetColor(target),
  };
}

function getSymbolRadius({ alertLevel, emergency }: Target): number {
  return alertLevel === 'none' && emergency === null ? 13 : 20;
}

function createSquare(center: Point, radius: number): Rect {
  return createCenteredRect(center, { width: 2 * radius, height: 2 * radius });
}

interface LabelScene {
  viewport: Viewport;
  ownshipPosition: Coordinate | null;
  ringLabels: readonly (LabelContent & { coordinate: Coordinate })[];
  nowMs: number;
  units: Units;
}

function createRequest({ target, point, priority }: TargetMarker, scene: LabelScene): LabelRequest {
  const screenTrackDeg = normalizeSignedAngleDeg(
    (target.trackDeg ?? 0) - scene.viewport.camera.headingDeg,
  );
  return {
    key: target.key,
    anchor: point,
    size: estimateLabelSize(getTargetLabel(target, scene.nowMs, scene.units)),
    clearance: getSymbolRadius(target) + LABEL_GAP,
    // The label goes behind the symbol, clear of the velocity vector.
    prefersAbove: Math.abs(screenTrackDeg) > 90,
    isRequired: priority > 0,
  };
}

/** Returns the label offsets of the first `labelCount` of `markers`, by target key. */
export function placeTargetLabels(
  markers: readonly TargetMarker[],
  labelCount: number,
  scene: LabelScene,
): Map<string, Point> {
  const { viewport, ownshipPosition, ringLabels } = scene;
  const project = (coordinate: Coordinate) => projectCoordinate(viewport, coordinate);
  const requests = markers.slice(0, labelCount).map((marker) => createRequest(marker, scene));
  return placeLabels(requests, {
    bounds: createInsetRect(viewport),
    hardObstacles: ownshipPosition ? [createSquare(project(ownshipPosition), OWNSHIP_RADIUS)] : [],
    softObstacles: [
      ...markers.map(({ target, point }) => createSquare(point, getSymbolRadius(target))),
      ...markers.flatMap(({ target: { operator } }) =>
        operator ? [createSquare(project(operator.position), OPERATOR_RADIUS)] : [],
      ),
      ...ringLabels.map((label) =>
        createCenteredRect(project(label.coordinate), estimateLabelSize(label)),
      ),
    ],
  });
}
