import type { Coordinate } from '../../geo/coordinate';
import {
  computeViewportBounds,
  projectCoordinate,
  unprojectPoint,
  type Viewport,
} from '../../geo/projection';
import { containsRect, createCenteredRect, type Rect } from '../../geo/screen-geometry';
import { containsCoordinate, getAreaBounds } from '../area-index';
import { getBoundsCenter } from '../feature-geometry';
import { getVolumeType, type Volume, type VolumeType } from '../volume';
import type { MarkerLayout } from './marker-layout';

const MAX_LABEL_COUNT = 24;
/** A label with its clearance from the boundary. */
const LABEL_SIZE = { width: 36, height: 38 };
const LATTICE_CELLS_PER_TILE = 8;
/** The map's attribution and controls cover these edges of the free area. */
const ATTRIBUTION_HEIGHT = 24;
const CONTROLS_WIDTH = 56;

const LABEL_MIN_ZOOMS: Partial<Record<VolumeType, number>> = {
  tfr: 0,
  prohibited: 0,
  restricted: 0,
  classB: 9,
  classC: 9,
  classD: 10,
};

export interface VolumeLabel {
  volume: Volume;
  position: Coordinate;
}

interface Candidate {
  position: Coordinate;
  rect: Rect;
}

/** Candidates lie on a lattice that is fixed to the ground, so that a pan does not move labels. */
function listCandidates(viewport: Viewport, freeArea: Rect): Candidate[] {
  const usableRect = {
    ...freeArea,
    right: freeArea.right - CONTROLS_WIDTH,
    bottom: freeArea.bottom - ATTRIBUTION_HEIGHT,
  };
  const stepDeg = 360 / 2 ** Math.round(viewport.camera.zoom) / LATTICE_CELLS_PER_TILE;
  const [west, south, east, north] = computeViewportBounds(viewport);
  const candidates: Candidate[] = [];
  for (let row = Math.ceil(south / stepDeg); row * stepDeg < north; row++) {
    for (let column = Math.ceil(west / stepDeg); column * stepDeg < east; column++) {
      const position = { lat: row * stepDeg, lon: column * stepDeg };
      const rect = createCenteredRect(projectCoordinate(viewport, position), LABEL_SIZE);
      if (containsRect(usableRect, rect)) candidates.push({ position, rect });
    }
  }
  return candidates;
}

function containsCandidate(
  { geometry }: Volume,
  { position, rect }: Candidate,
  viewport: Viewport,
) {
  const containsCorner = (x: number, y: number) =>
    containsCoordinate(geometry, unprojectPoint(viewport, { x, y }));
  return (
    containsCoordinate(geometry, position) &&
    [rect.left, rect.right].every(
      (x) => containsCorner(x, rect.top) && containsCorner(x, rect.bottom),
    )
  );
}

/** Returns the free position inside `volume` that is nearest to the middle of its box. */
function findLabelPosition(volume: Volume, candidates: readonly Candidate[], layout: MarkerLayout) {
  const bounds = getAreaBounds(volume.geometry);
  const [west, south, east, north] = bounds;
  const middle = getBoundsCenter(bounds);
  return candidates
    .filter(({ position: { lat, lon } }) => lat > south && lat < north && lon > west && lon < east)
    .map(({ position, rect }) => {
      const offsetDeg = Math.hypot(position.lat - middle.lat, position.lon - middle.lon);
      return { position, rect, offsetDeg };
    })
    .sort((first, second) => first.offsetDeg - second.offsetDeg)
    .find(
      (candidate) =>
        layout.isRectFree(candidate.rect) && containsCandidate(volume, candidate, layout.viewport),
    )?.position;
}

/** Labels each volume that has room in `freeArea`, in the order of `volumes`. */
export function layOutVolumeLabels(
  volumes: readonly Volume[],
  layout: MarkerLayout,
  freeArea: Rect,
): VolumeLabel[] {
  const candidates = listCandidates(layout.viewport, freeArea);
  const labels: VolumeLabel[] = [];
  for (const volume of volumes) {
    if (labels.length === MAX_LABEL_COUNT) break;
    const minZoom = LABEL_MIN_ZOOMS[getVolumeType(volume)] ?? Infinity;
    if (layout.viewport.camera.zoom < minZoom) continue;
    const position = findLabelPosition(volume, candidates, layout);
    if (position && layout.reserveArea(position, LABEL_SIZE)) labels.push({ volume, position });
  }
  return labels;
}
