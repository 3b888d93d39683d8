import {
  getFacilityCellIndex,
  PACKAGE_LAYERS,
  type AirportFeature,
  type AirspaceFeature,
  type BoundingBox,
  type CellFeatures,
  type FacilityCellIndex,
  type FacilityMapFeature,
  type FacilityMapProperties,
  type FeatureByLayer,
  type ObstructionFeature,
  type PackageLayer,
} from '@drone-airspace/contract';

import type { Coordinate } from '../geo/coordinate';
import { containsCoordinate, getAreaBounds } from './area-index';
import { getPointBounds, toCoordinate } from './feature-geometry';
import { createSpatialIndex, type SpatialIndex } from './spatial-index';

export type PointFeature = ObstructionFeature | AirportFeature;

interface FacilityGrid {
  addItems: (features: readonly FacilityMapFeature[]) => void;
  findCell: (index: FacilityCellIndex) => FacilityMapProperties | null;
}

type SpatialLayer = Exclude<PackageLayer, 'facilityMap'>;
type SpatialIndexes = { [Layer in SpatialLayer]: SpatialIndex<FeatureByLayer[Layer]> };

/** The features of one 1° cell. */
export interface CellIndex extends SpatialIndexes {
  facilityMap: FacilityGrid;
}

export function getFeaturePosition(feature: PointFeature): Coordinate {
  return toCoordinate(feature.geometry.coordinates);
}

function getFeatureBounds(feature: PointFeature): BoundingBox {
  return getPointBounds(getFeaturePosition(feature));
}

function createFacilityGrid(): FacilityGrid {
  const cells = new Map<string, FacilityMapProperties>();
  const getKey = ({ latIndex, lonIndex }: FacilityCellIndex) => `${latIndex},${lonIndex}`;
  return {
    addItems(features) {
      for (const { geometry, properties } of features) {
        for (const { lat, lon } of geometry.coordinates.map(toCoordinate)) {
          cells.set(getKey(getFacilityCellIndex(lat, lon)), properties);
        }
      }
    },
    findCell: (index) => cells.get(getKey(index)) ?? null,
  };
}

export function addCellFeatures<Layer extends PackageLayer>(
  index: { [Key in PackageLayer]: { addItems: (features: FeatureByLayer[Key][]) => void } },
  layer: Layer,
  features: FeatureByLayer[Layer][],
): void {
  index[layer].addItems(features);
}

export function createCellIndex(features: Partial<CellFeatures> = {}): CellIndex {
  const index: CellIndex = {
    airspace: createSpatialIndex(({ geometry }: AirspaceFeature) => getAreaBounds(geometry)),
    obstructions: createSpatialIndex<ObstructionFeature>(getFeatureBounds),
    airports: createSpatialIndex<AirportFeature>(getFeatureBounds),
    facilityMap: createFacilityGrid(),
  };
  for (const layer of PACKAGE_LAYERS) addCellFeatures(index, layer, features[layer] ?? []);
  return index;
}

/** Returns the features whose boxes intersect `bounds`, each once although cells can share it. */
export function searchFeatures<Layer extends SpatialLayer>(
  indexes: readonly SpatialIndexes[],
  layer: Layer,
  bounds: Readonly<BoundingBox>,
): FeatureByLayer[Layer][] {
  const featuresById = new Map<string, FeatureByLayer[Layer]>();
  for (const index of indexes) {
    for (const feature of index[layer].searchItems(bounds)) featuresById.set(feature.id, feature);
  }
  return [...featuresById.values()];
}

export function findAirspaceAt(index: CellIndex, position: Coordinate): AirspaceFeature[] {
  return index.airspace
    .searchItems(getPointBounds(position))
    .filter(({ geometry }) => containsCoordinate(geometry, position));
}
