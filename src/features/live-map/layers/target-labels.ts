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
  createViewRect,
  type Point,
  type Rect,
} from '../../../core/geo/screen-geometry';
import type { Target } from '../../../core/traffic/target';
import { formatDuration } from '../../../core/units/format-time';
import type { Units } from '../../../core/units/units';
import { estimateLabelSize, type LabelContent } from '../../../map/label-content';
import { getTargetColor, REDUCED_SYMBOL_SCALE } from '../../../map/target-appearance';
import { layOutEdgePointers } from '../overlay/edge-pointer-layout';
import { layOutLabels, type LabelRequest } from './label-layout';
import type { TargetMarker } from './select-markers';

const MAX_LABEL_COUNT = 40;
const GLYPH_RADIUS = 13;
const FRAME_RADIUS = 20;
const OWNSHIP_RADIUS = 11;
const OPERATOR_RADIUS = 10;
const CHART_LABEL_RADIUS = 15;
const EDGE_POINTER_RADIUS = 16;
const LABEL_GAP = 3;

function getLabelValue(target: Target, nowMs: number, units: Units): string | null {
  if (target.isStale) return `${formatDuration(nowMs - target.lastSeenAtMs)} ago`;
  if (target.exemption === 'ownshipDuplicate') return null;
  return target.exemption === 'groundTraffic' ? 'GND' : formatSignedRelativeAltitude(target, units);
}

export function getTargetLabel(target: Target, nowMs: number, units: Units): LabelContent {
  return {
    name: getTargetName(target),
    value: getLabelValue(target, nowMs, units),
    trend: getVerticalTrend(target),
    color: getTargetColor(target),
  };
}

function getSymbolRadius({ target, isReduced }: TargetMarker): number {
  const hasFrame = target.alertLevel !== 'none' || target.emergency !== null;
  return (hasFrame ? FRAME_RADIUS : GLYPH_RADIUS) * (isReduced ? REDUCED_SYMBOL_SCALE : 1);
}

function createSquare(center: Point, radius: number): Rect {
  return createCenteredRect(center, { width: 2 * radius, height: 2 * radius });
}

function createSymbolRect(marker: TargetMarker): Rect {
  return createSquare(marker.point, getSymbolRadius(marker));
}

interface LabelScene {
  viewport: Viewport;
  freeArea: Rect | null;
  controlsArea: Rect | null;
  ownshipPosition: Coordinate | null;
  ringLabels: readonly (LabelContent & { coordinate: Coordinate })[];
  chartLabelPositions: readonly Coordinate[];
  nowMs: number;
  units: Units;
}

function createRequest(marker: TargetMarker, scene: LabelScene): LabelRequest {
  const { target, point, priority, isReduced } = marker;
  const screenTrackDeg = normalizeSignedAngleDeg(
    (target.trackDeg ?? 0) - scene.viewport.camera.headingDeg,
  );
  return {
    key: target.key,
    anchor: point,
    size: estimateLabelSize(getTargetLabel(target, scene.nowMs, scene.units)),
    clearance: getSymbolRadius(marker) + LABEL_GAP,
    // The label goes behind the symbol, clear of the velocity vector.
    prefersAbove: Math.abs(screenTrackDeg) > 90,
    isRequired: priority > 0 && !isReduced,
  };
}

/** Returns the label offsets of `markers`, which are in priority order, by target key. */
export function layOutTargetLabels(
  markers: readonly TargetMarker[],
  scene: LabelScene,
): Map<string, Point> {
  const { viewport, freeArea, controlsArea, ownshipPosition, ringLabels } = scene;
  const project = (coordinate: Coordinate) => projectCoordinate(viewport, coordinate);
  const bounds = freeArea ?? createViewRect(viewport);
  const targets = markers.map(({ target }) => target);
  const pointers = layOutEdgePointers(targets, viewport, bounds, controlsArea);
  const requests = markers.slice(0, MAX_LABEL_COUNT).map((marker) => createRequest(marker, scene));
  const ownshipRect = ownshipPosition && createSquare(project(ownshipPosition), OWNSHIP_RADIUS);
  const warningRects = markers
    .filter(({ target }) => target.alertLevel === 'warning')
    .map(createSymbolRect);
  return layOutLabels(requests, {
    bounds,
    hardObstacles: [ownshipRect, controlsArea, ...warningRects].filter((rect) => rect !== null),
    softObstacles: [
      ...markers.map(createSymbolRect),
      ...pointers.map(({ point }) => createSquare(point, EDGE_POINTER_RADIUS)),
      ...targets.flatMap(({ operator }) =>
        operator ? [createSquare(project(operator.position), OPERATOR_RADIUS)] : [],
      ),
      ...ringLabels.map((label) =>
        createCenteredRect(project(label.coordinate), estimateLabelSize(label)),
      ),
    ],
    backgroundObstacles: scene.chartLabelPositions.map((position) =>
      createSquare(project(position), CHART_LABEL_RADIUS),
    ),
  });
}
