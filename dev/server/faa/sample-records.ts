/** An illustrative Bay Area with an example of each dataset. The shapes are not the charted ones. */
import { circle } from '@turf/circle';

import type { FeatureDatasetName } from '../../../server/src/imports/sources/open-source';
import {
  buildAirport,
  buildClassAirspace,
  buildFacilityCell,
  buildObstacleCsv,
  buildObstacleLine,
  buildPoint,
  buildRectangle,
  buildSecurityArea,
  buildSpecialUseArea,
  buildStadium,
  type FaaFeature,
} from './faa-records';

const SFO = buildPoint(37.619, -122.375);
const OAK = buildPoint(37.721, -122.221);
const SQL = buildPoint(37.512, -122.25);
const PAO = buildPoint(37.461, -122.115);
const FACILITY_CELL_DEG = 1 / 120;
const FACILITY_GRID_OFFSETS = Array.from({ length: 13 }, (_, index) => index - 6);

function buildCircle(center: typeof SFO, radiusNm: number) {
  return circle(center, radiusNm, { units: 'nauticalmiles' }).geometry;
}

/** Ceilings rise from 0 ft at the airport to 400 ft at the edge. */
function buildFacilityGrid(): FaaFeature[] {
  return FACILITY_GRID_OFFSETS.flatMap((row) =>
    FACILITY_GRID_OFFSETS.map((column) =>
      buildFacilityCell({
        LATITUDE: 37.6208 + row * FACILITY_CELL_DEG,
        LONGITUDE: -122.3792 + column * FACILITY_CELL_DEG,
        CEILING: Math.max(0, Math.abs(row) - 2, Math.abs(column) - 2) * 100,
      }),
    ),
  );
}

export function buildSampleLayers(): Record<FeatureDatasetName, FaaFeature[]> {
  return {
    'class-airspace': [
      buildClassAirspace(
        { NAME: 'SAMPLE SAN FRANCISCO CLASS B', LOCAL_TYPE: 'CLASS_B', UPPER_VAL: 10_000 },
        buildCircle(SFO, 5),
      ),
      buildClassAirspace(
        { NAME: 'SAMPLE OAKLAND CLASS C', LOCAL_TYPE: 'CLASS_C' },
        buildCircle(OAK, 4),
      ),
      buildClassAirspace(
        { NAME: 'SAMPLE SAN CARLOS CLASS D', WKHR_CODE: 'NOTAM' },
        buildCircle(SQL, 3),
      ),
      buildClassAirspace(
        { NAME: 'SAMPLE PALO ALTO CLASS D', WKHR_CODE: 'NOTAM' },
        buildCircle(PAO, 3),
      ),
      buildClassAirspace(
        {
          NAME: 'SAMPLE CLASS E5',
          LOCAL_TYPE: 'CLASS_E5',
          LOWER_VAL: 700,
          UPPER_VAL: -9998,
          UPPER_DESC: 'AA',
        },
        buildRectangle([-122.7, 37.2, -121.7, 38.1]),
      ),
    ],
    'special-use': [
      buildSpecialUseArea(
        { TIMESOFUSE: '0800 - 1800, MON - FRI' },
        buildRectangle([-121.6, 37.62, -121.5, 37.7]),
      ),
    ],
    'boundary-airspace': [
      buildClassAirspace(
        { NAME: 'SAMPLE SPECIAL FLIGHT RULES AREA', TYPE_CODE: 'SATA', LOCAL_TYPE: 'SFRA' },
        buildRectangle([-122.95, 37.6, -122.8, 37.75]),
      ),
    ],
    'national-security': [buildSecurityArea({}, buildRectangle([-122.06, 37.4, -122.03, 37.43]))],
    'part-time-national-security': [
      buildSecurityArea(
        { Base: 'Sample Terminal' },
        buildRectangle([-122.05, 38.04, -122.01, 38.06]),
      ),
    ],
    stadiums: [buildStadium({}, buildPoint(37.779, -122.389))],
    airports: [
      buildAirport({ IDENT: 'SFO', ICAO_ID: 'KSFO', NAME: 'San Francisco Intl' }, SFO),
      buildAirport({ IDENT: 'OAK', ICAO_ID: 'KOAK', NAME: 'Oakland', ELEVATION: 9 }, OAK),
      buildAirport({ IDENT: 'SQL', ICAO_ID: 'KSQL', NAME: 'San Carlos', ELEVATION: 5 }, SQL),
      buildAirport({ IDENT: 'PAO', ICAO_ID: 'KPAO', NAME: 'Palo Alto', ELEVATION: 7 }, PAO),
      buildAirport(
        { NAME: 'Sample Hospital', TYPE_CODE: 'HP', PRIVATEUSE: 1 },
        buildPoint(37.435, -122.175),
      ),
    ],
    'facility-map': buildFacilityGrid(),
  };
}

export const SAMPLE_OBSTACLE_CSV = buildObstacleCsv([
  buildObstacleLine({ LATDEC: '37.545', LONDEC: '-122.235' }),
  buildObstacleLine({ OAS: '06-900002', LATDEC: '37.5', LONDEC: '-122.16', LIGHTING: 'N' }),
  buildObstacleLine({ OAS: '06-900003', LATDEC: '37.79', LONDEC: '-122.4', TYPE: 'BLDG' }),
  buildObstacleLine({ OAS: '06-900004', LATDEC: '37.74', LONDEC: '-121.65', LIGHTING: 'U' }),
]);
