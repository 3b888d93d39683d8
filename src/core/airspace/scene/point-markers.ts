import type { AirportFeature, ObstructionFeature } from '@drone-airspace/contract';

import { getFeaturePosition, type PointFeature } from '../cell-index';
import type { MarkerLayout } from './marker-layout';

const MAX_AIRPORT_COUNT = 30;
const MAX_OBSTRUCTION_COUNT = 60;
/** A marker's touch target, which includes its label. */
const MARKER_SIZE = { width: 44, height: 44 };
const PUBLIC_AIRPORT_MIN_ZOOM = 8.5;
const MINOR_AIRPORT_MIN_ZOOM = 12;

/** The least height that is drawn from each zoom. */
const OBSTRUCTION_DETAIL_LEVELS = [
  { minZoom: 15, minHeightAglFt: 0 },
  { minZoom: 14, minHeightAglFt: 50 },
  { minZoom: 12.5, minHeightAglFt: 100 },
  { minZoom: 11, minHeightAglFt: 200 },
  { minZoom: 10, minHeightAglFt: 400 },
  { minZoom: 8.5, minHeightAglFt: 900 },
];

function selectFittingMarkers<Feature extends PointFeature>(
  features: readonly Feature[],
  layout: MarkerLayout,
  maxCount: number,
): Feature[] {
  const selectedFeatures: Feature[] = [];
  for (const feature of features) {
    if (selectedFeatures.length === maxCount) break;
    if (layout.reserveArea(getFeaturePosition(feature), MARKER_SIZE))
      selectedFeatures.push(feature);
  }
  return selectedFeatures;
}

function getAirportMinZoom({ properties }: AirportFeature): number {
  const isMajor = properties.type === 'airport' && (!properties.isPrivate || properties.icaoId);
  return isMajor ? PUBLIC_AIRPORT_MIN_ZOOM : MINOR_AIRPORT_MIN_ZOOM;
}

/** Heliports and private fields appear only close in, and yield to other airports. */
export function selectAirports(airports: AirportFeature[], layout: MarkerLayout): AirportFeature[] {
  const candidates = airports
    .filter((airport) => layout.viewport.camera.zoom >= getAirportMinZoom(airport))
    .sort((first, second) => getAirportMinZoom(first) - getAirportMinZoom(second));
  return selectFittingMarkers(candidates, layout, MAX_AIRPORT_COUNT);
}

/** Of obstructions whose symbols would overlap, the tallest is drawn. */
export function selectObstructions(
  obstructions: ObstructionFeature[],
  layout: MarkerLayout,
): ObstructionFeature[] {
  const { zoom } = layout.viewport.camera;
  const level = OBSTRUCTION_DETAIL_LEVELS.find(({ minZoom }) => zoom >= minZoom);
  if (level === undefined) return [];
  const candidates = obstructions
    .filter(({ properties }) => properties.heightAglFt >= level.minHeightAglFt)
    .sort((first, second) => second.properties.heightAglFt - first.properties.heightAglFt);
  return selectFittingMarkers(candidates, layout, MAX_OBSTRUCTION_COUNT);
}
