import { isBannerTarget } from '../../../core/alerts/banner-target';
import type { Coordinate } from '../../../core/geo/coordinate';
import { projectCoordinate, type Viewport } from '../../../core/geo/projection';
import {
  containsPoint,
  createCenteredRect,
  createSquare,
  type Rect,
  type Size,
} from '../../../core/geo/screen-geometry';
import type { Target } from '../../../core/traffic/target';
import type { Units } from '../../../core/units/units';
import type { FixedLabelEntry } from '../../../map/fixed-label-store';
import { estimateLabelSize, type LabelContent } from '../../../map/label-content';
import type { BearinglessMarker, TargetMarker } from '../layers/select-markers';
import { getSymbolRadius, SYMBOL_RADIUS } from '../layers/symbol-radius';
import { layOutEdgePointers } from '../overlay/edge-pointer-layout';
import type { VisibleArea } from '../overlay/visible-area';
import { listRingCandidates, listSymbolCandidates, type LabelCandidate } from './label-candidates';
import { createLabelLayout, type LabelLayout } from './label-layout';
import { getTargetLabelContent } from './target-label-content';

const MAX_TARGET_LABEL_COUNT = 40;

export interface RingLabel {
  center: Coordinate;
  radiusNm: number;
  content: LabelContent;
}

interface LabelScene {
  viewport: Viewport;
  visibleArea: VisibleArea;
  referencePositions: readonly Coordinate[];
  /** All targets, from which the edge pointers follow. */
  targets: readonly Target[];
  /** In priority order. */
  markers: readonly TargetMarker[];
  bearinglessMarkers: readonly BearinglessMarker[];
  hasTargetLabels: boolean;
  ringLabels: readonly RingLabel[];
  fixedLabels: readonly FixedLabelEntry[];
  nowMs: number;
  units: Units;
}

interface TargetRequest {
  target: Target;
  /** Lets the label cover a symbol that is not prominent, when it has no free position. */
  isRequired: boolean;
  listCandidates: (size: Size) => LabelCandidate[];
}

function isProminent({ priority, isReduced }: TargetMarker): boolean {
  return priority > 0 && !isReduced;
}

function createSceneLayout(scene: LabelScene): LabelLayout {
  const { viewport, visibleArea, referencePositions, targets, markers } = scene;
  const createMarkerRect = (marker: TargetMarker) =>
    createSquare(marker.point, getSymbolRadius(marker));
  const createSymbolRect = (position: Coordinate, radius: number) =>
    createSquare(projectCoordinate(viewport, position), radius);

  return createLabelLayout({
    bounds: visibleArea.bounds,
    hardObstacles: [
      ...visibleArea.coveredRects,
      ...referencePositions.map((position) => createSymbolRect(position, SYMBOL_RADIUS.ownship)),
      ...markers.filter(isProminent).map(createMarkerRect),
      ...layOutEdgePointers(targets, scene).map(({ point }) =>
        createSquare(point, SYMBOL_RADIUS.edgePointer),
      ),
    ],
    softObstacles: [
      ...markers.map(createMarkerRect),
      ...markers.flatMap(({ target: { operator }, isReduced }) =>
        operator && !isReduced ? createSymbolRect(operator.position, SYMBOL_RADIUS.operator) : [],
      ),
    ],
  });
}

function listTargetRequests(scene: LabelScene): TargetRequest[] {
  const { markers, bearinglessMarkers, viewport, visibleArea } = scene;
  const visibleMarkers = markers.filter(({ point }) => containsPoint(visibleArea.bounds, point));
  return [
    ...visibleMarkers.slice(0, MAX_TARGET_LABEL_COUNT).map((marker) => ({
      target: marker.target,
      isRequired: isProminent(marker),
      listCandidates: (size: Size) => listSymbolCandidates(marker, size, viewport),
    })),
    ...bearinglessMarkers.map(({ target, ...ring }) => ({
      target,
      isRequired: true,
      listCandidates: (size: Size) =>
        listRingCandidates({ ...ring, preferredAngleDeg: 180 }, size, viewport),
    })),
  ];
}

function reserveTargetLabel(
  { target, isRequired, listCandidates }: TargetRequest,
  { nowMs, units }: LabelScene,
  layout: LabelLayout,
  laterLabelRects: readonly Rect[],
) {
  // The label of a warning or a converging target yields to no other label.
  const avoidedRects = isBannerTarget(target) ? [] : laterLabelRects;
  const listSizedCandidates = (isShort: boolean) =>
    listCandidates(estimateLabelSize(getTargetLabelContent(target, { nowMs, units, isShort })));

  const fullCandidate = layout.reserveFree(listSizedCandidates(false), avoidedRects);
  if (fullCandidate) return { ...fullCandidate, target, isShort: false };

  const shortCandidates = listSizedCandidates(true);
  const shortCandidate =
    layout.reserveFree(shortCandidates, avoidedRects) ??
    (isRequired ? layout.reserveLeastOverlapping(shortCandidates) : undefined);
  return shortCandidate && { ...shortCandidate, target, isShort: true };
}

function createFixedLabelRect(label: FixedLabelEntry, viewport: Viewport): Rect {
  const { x, y } = projectCoordinate(viewport, label.coordinate);
  return createCenteredRect({ x, y: y + label.offsetY }, label);
}

/**
 * The collision pass for all text on the Map: targets by priority, then alert rings, then fixed
 * labels. Where it has a choice, a label leaves the preferred position of a later label free.
 */
export function layOutLabels(scene: LabelScene) {
  const { viewport } = scene;
  const targetRequests = scene.hasTargetLabels ? listTargetRequests(scene) : [];
  const ringRequests = scene.ringLabels.map((label) => {
    const anchor = { ...label, preferredAngleDeg: 0 };
    return {
      label,
      candidates: listRingCandidates(anchor, estimateLabelSize(label.content), viewport),
    };
  });
  const fixedRequests = scene.fixedLabels
    .map((label) => ({ ...label, rect: createFixedLabelRect(label, viewport) }))
    .sort((first, second) => second.zIndex - first.zIndex);
  const fixedRects = fixedRequests.filter(({ isMinor }) => !isMinor).map(({ rect }) => rect);
  const ringRects = ringRequests.flatMap(({ candidates }) => candidates[0]?.rect ?? []);
  const laterLabelRects = [...ringRects, ...fixedRects];

  const layout = createSceneLayout(scene);
  const targetLabels = targetRequests.flatMap(
    (request) => reserveTargetLabel(request, scene, layout, laterLabelRects) ?? [],
  );
  const ringLabels = ringRequests.flatMap(({ label, candidates }) => {
    const candidate = layout.reserveFree(candidates, fixedRects);
    return candidate ? { ...candidate, ...label } : [];
  });
  const hiddenFixedLabels = fixedRequests.filter((request) => !layout.reserveFree([request]));
  return {
    targetLabels,
    ringLabels,
    hiddenFixedLabelIds: new Set(hiddenFixedLabels.map(({ id }) => id)),
  };
}
