import { listCellIds } from '@drone-airspace/contract';

import { listNearbyAirports, type AirspaceData } from '../airspace/airspace-queries';
import { getFeaturePosition } from '../airspace/cell-index';
import { computeRadiusBounds } from '../airspace/feature-geometry';
import { formatFaaName } from '../airspace/format-names';
import type { Coordinate } from '../geo/coordinate';
import { computeBearingDeg } from '../geo/geodesy';
import {
  getCoverageStatus,
  listEnclosingAirspace,
  type CoverageStatus,
  type RecordableAirspaceData,
} from '../history/airspace-visits';
import type { Heights } from '../history/target-state';

export const AIRPORT_SEARCH_RADIUS_NM = 25;

interface NearestAirport {
  name: string;
  identifier: string | null;
  distanceNm: number;
  /** True bearing from the airport to the target. */
  bearingDeg: number;
}

export interface Surroundings {
  coverage: CoverageStatus;
  airspaceNames: string[];
  nearestAirport: NearestAirport | null;
}

function findNearestAirport(data: AirspaceData, position: Coordinate): NearestAirport | null {
  const nearest = listNearbyAirports(data, position, AIRPORT_SEARCH_RADIUS_NM).find(
    ({ feature }) => feature.properties.type === 'airport',
  );
  if (!nearest) return null;
  const { feature, distanceNm } = nearest;
  // A cell that is not on the device could hold a nearer airport.
  const cellIds = listCellIds(computeRadiusBounds(position, distanceNm));
  if (!cellIds.every((cellId) => data.cells.has(cellId))) return null;
  return {
    name: formatFaaName(feature.properties.name),
    identifier: feature.properties.icaoId ?? feature.properties.faaId,
    distanceNm,
    bearingDeg: computeBearingDeg(getFeaturePosition(feature), position),
  };
}

export function computeSurroundings(
  data: RecordableAirspaceData,
  position: Coordinate,
  heightsFt: Heights,
): Surroundings {
  return {
    coverage: getCoverageStatus(data, position),
    airspaceNames: listEnclosingAirspace(data, position, heightsFt).map(({ name }) => name),
    nearestAirport: findNearestAirport(data, position),
  };
}
