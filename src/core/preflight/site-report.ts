import {
  getCellId,
  type AirportFeature,
  type AirspaceFeature,
  type DatasetName,
  type FacilityMapProperties,
  type ObstructionFeature,
  type TfrDocument,
} from '@drone-airspace/contract';

import {
  findFacilityCell,
  listIndexes,
  listNearbyAirports,
  listNearbyObstructions,
  selectNearby,
  type AirspaceData,
  type Nearby,
} from '../airspace/airspace-queries';
import { containsCoordinate, findNearestCoordinate } from '../airspace/area-index';
import { searchFeatures } from '../airspace/cell-index';
import { computeRadiusBounds } from '../airspace/feature-geometry';
import { computeRegionCoverage, type RegionCoverage } from '../airspace/region-coverage';
import { comparePrecedence, createTfrIndex, type TfrVolume, type Volume } from '../airspace/volume';
import { formatOffset } from '../units/format-offset';
import type { Units } from '../units/units';
import type { Site } from './flight-plan';
import { narrowGroundRange, UNBOUNDED_GROUND_RANGE, type GroundRange } from './ground-range';

/** About as far as a small drone stays in sight. */
export const FLIGHT_RADIUS_NM = 0.5;
export const OBSTRUCTION_RADIUS_NM = 1;
/** For airports and TFRs. */
export const SEARCH_RADIUS_NM = 5;

/** The stored features around a site, for any time and height. Nearby ones are sorted by distance. */
export interface SiteReport extends Site {
  coverage: RegionCoverage;
  /** When the least recently checked dataset was known to equal the FAA's. */
  checkedAtEpochMs: number | null;
  /** Most restrictive first. */
  overheadAirspace: AirspaceFeature[];
  /** Starts at the surface within `FLIGHT_RADIUS_NM`, and is not overhead. */
  adjacentAirspace: Nearby<AirspaceFeature>[];
  facilityCell: FacilityMapProperties | null;
  tfrs: Nearby<TfrVolume>[];
  airports: Nearby<AirportFeature>[];
  obstructions: Nearby<ObstructionFeature>[];
  groundRange: GroundRange;
}

function computeGroundRange(
  { measuredGroundMslFt }: Site,
  { airports, obstructions }: Pick<SiteReport, 'airports' | 'obstructions'>,
): GroundRange {
  return [
    { elevationMslFt: measuredGroundMslFt, distanceNm: 0 },
    ...airports.map(({ feature, distanceNm }) => ({
      elevationMslFt: feature.properties.elevationMslFt,
      distanceNm,
    })),
    ...obstructions.map(({ feature, distanceNm }) => ({
      elevationMslFt: feature.properties.heightMslFt - feature.properties.heightAglFt,
      distanceNm,
    })),
  ].reduce(narrowGroundRange, UNBOUNDED_GROUND_RANGE);
}

/**
 * Does all of the geometry, so that a change of time or height repeats none of it. TFRs come from
 * `tfrDocument`, whose age the result states: the index in `data` can be that of an earlier one.
 */
export function createSiteReport(
  site: Site,
  data: AirspaceData,
  tfrDocument: TfrDocument | null,
): SiteReport {
  const { position } = site;
  const getBounds = (radiusNm: number) => computeRadiusBounds(position, radiusNm);
  const getNearestPoint = ({ geometry }: Volume) => findNearestCoordinate(geometry, position);

  const airspace = searchFeatures(listIndexes(data), 'airspace', getBounds(FLIGHT_RADIUS_NM));
  const overheadAirspace = airspace.filter(({ geometry }) =>
    containsCoordinate(geometry, position),
  );
  const surfaceAirspace = airspace.filter(
    (feature) =>
      feature.properties.floor.reference === 'surface' && !overheadAirspace.includes(feature),
  );
  const tfrs = createTfrIndex(tfrDocument).searchItems(getBounds(SEARCH_RADIUS_NM));
  const airports = listNearbyAirports(data, position, SEARCH_RADIUS_NM);
  const obstructions = listNearbyObstructions(data, position, OBSTRUCTION_RADIUS_NM);
  const datasets = data.cells.get(getCellId(position.lat, position.lon))?.catalog.datasets ?? [];
  const checkTimes = datasets.map(({ checkedAt }) => Date.parse(checkedAt));

  return {
    ...site,
    coverage: computeRegionCoverage(data, getBounds(OBSTRUCTION_RADIUS_NM)),
    checkedAtEpochMs: checkTimes.length > 0 ? Math.min(...checkTimes) : null,
    overheadAirspace: overheadAirspace.sort(comparePrecedence),
    adjacentAirspace: selectNearby(surfaceAirspace, getNearestPoint, position, FLIGHT_RADIUS_NM),
    facilityCell: findFacilityCell(data, position),
    tfrs: selectNearby(tfrs, getNearestPoint, position, SEARCH_RADIUS_NM),
    airports,
    obstructions,
    groundRange: computeGroundRange(site, { airports, obstructions }),
  };
}

/** Returns true when an absence of features in `dataset` means that nothing is there. */
export function hasCurrentDataset({ coverage }: SiteReport, dataset: DatasetName): boolean {
  return coverage.status === 'current' && !coverage.missingDatasets.includes(dataset);
}

export function formatSiteOffset(nearby: Nearby<unknown>, units: Units): string {
  return nearby.distanceNm === 0 ? 'at this spot' : formatOffset(nearby, units);
}
