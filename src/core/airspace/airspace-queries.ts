import {
  getCellId,
  getFacilityCellIndex,
  listCellIds,
  type AirportFeature,
  type FacilityMapProperties,
} from '@drone-airspace/contract';

import type { Coordinate } from '../geo/coordinate';
import { computeBearingDeg, computeDistanceNm } from '../geo/geodesy';
import { containsCoordinate } from './area-index';
import { findAirspaceAt, getFeaturePosition, searchFeatures, type CellIndex } from './cell-index';
import { computeCoverage, type AirspaceCell, type AirspaceCoverage } from './coverage';
import { computeRadiusBounds, getPointBounds } from './feature-geometry';
import type { SpatialIndex } from './spatial-index';
import { sortByAltitude } from './vertical-extent';
import { filterActiveTfrs, type TfrVolume, type Volume } from './volume';

/** Searched in order, so that a city's thousands of obstructions are not all measured. */
const ELEVATION_SEARCH_RADII_NM = [0.5, 2, 10];

/** The data of a region at one time. */
export interface AirspaceData {
  /** Has no entry for a cell that is not on the device. */
  cells: ReadonlyMap<string, AirspaceCell>;
  tfrIndex: SpatialIndex<TfrVolume>;
  epochMs: number;
}

export interface PointReport {
  coverage: AirspaceCoverage;
  /** The airspace and the active TFRs over the point, lowest first. */
  volumes: Volume[];
  facilityCell: FacilityMapProperties | null;
  /**
   * The elevation of the nearest airport or obstruction base. It orders AGL among MSL limits, and
   * is too coarse to decide whether a flight is below a floor.
   */
  approximateGroundMslFt: number | null;
}

export interface Nearby<Feature> {
  feature: Feature;
  /** To the nearest point of the feature: 0 inside an area. */
  distanceNm: number;
  bearingDeg: number;
}

export interface NearbyReport {
  /** False when a part of the radius lies in a cell that is not on the device. */
  isComplete: boolean;
  /** Sorted by distance. */
  airports: Nearby<AirportFeature>[];
}

export function listIndexes({ cells }: AirspaceData): CellIndex[] {
  return [...cells.values()].map((cell) => cell.index);
}

function findCell({ cells }: AirspaceData, { lat, lon }: Coordinate): AirspaceCell | undefined {
  return cells.get(getCellId(lat, lon));
}

export function getCoverage(data: AirspaceData, position: Coordinate): AirspaceCoverage {
  return computeCoverage(findCell(data, position)?.catalog, position, data.epochMs);
}

/** Returns the airspace and the active TFRs over `position`, in no particular order. */
export function listVolumesAt(data: AirspaceData, position: Coordinate): Volume[] {
  const cell = findCell(data, position);
  const tfrs = filterActiveTfrs(data.tfrIndex.searchItems(getPointBounds(position)), data.epochMs);
  return [
    ...(cell ? findAirspaceAt(cell.index, position) : []),
    ...tfrs.filter(({ geometry }) => containsCoordinate(geometry, position)),
  ];
}

export function selectNearby<Feature>(
  features: Feature[],
  getPosition: (feature: Feature) => Coordinate,
  center: Coordinate,
  radiusNm: number,
): Nearby<Feature>[] {
  return features
    .flatMap((feature) => {
      const position = getPosition(feature);
      const distanceNm = computeDistanceNm(center, position);
      if (distanceNm > radiusNm) return [];
      return { feature, distanceNm, bearingDeg: computeBearingDeg(center, position) };
    })
    .sort((first, second) => first.distanceNm - second.distanceNm);
}

export function listNearbyAirports(data: AirspaceData, center: Coordinate, radiusNm: number) {
  const bounds = computeRadiusBounds(center, radiusNm);
  const airports = searchFeatures(listIndexes(data), 'airports', bounds);
  return selectNearby(airports, getFeaturePosition, center, radiusNm);
}

export function listNearbyObstructions(data: AirspaceData, center: Coordinate, radiusNm: number) {
  const bounds = computeRadiusBounds(center, radiusNm);
  const obstructions = searchFeatures(listIndexes(data), 'obstructions', bounds);
  return selectNearby(obstructions, getFeaturePosition, center, radiusNm);
}

function estimateGroundMslFt(data: AirspaceData, position: Coordinate): number | null {
  for (const radiusNm of ELEVATION_SEARCH_RADII_NM) {
    const obstruction = listNearbyObstructions(data, position, radiusNm)[0]?.feature.properties;
    if (obstruction) return obstruction.heightMslFt - obstruction.heightAglFt;
    const airport = listNearbyAirports(data, position, radiusNm)[0]?.feature.properties;
    if (airport && airport.elevationMslFt !== null) return airport.elevationMslFt;
  }
  return null;
}

export function findFacilityCell(
  data: AirspaceData,
  position: Coordinate,
): FacilityMapProperties | null {
  const facilityIndex = getFacilityCellIndex(position.lat, position.lon);
  return findCell(data, position)?.index.facilityMap.findCell(facilityIndex) ?? null;
}

export function createPointReport(data: AirspaceData, position: Coordinate): PointReport {
  const approximateGroundMslFt = estimateGroundMslFt(data, position);
  return {
    coverage: getCoverage(data, position),
    volumes: sortByAltitude(listVolumesAt(data, position), approximateGroundMslFt),
    facilityCell: findFacilityCell(data, position),
    approximateGroundMslFt,
  };
}

export function createNearbyReport(
  data: AirspaceData,
  center: Coordinate,
  radiusNm: number,
): NearbyReport {
  const bounds = computeRadiusBounds(center, radiusNm);
  return {
    isComplete: listCellIds(bounds).every((cellId) => data.cells.has(cellId)),
    airports: listNearbyAirports(data, center, radiusNm),
  };
}
