/** Invented examples of the layers that the starter sample lacks. */
import {
  getFacilityCellBounds,
  getFacilityCellIndex,
  type AirspaceFeature,
  type CellFeatures,
  type FacilityMapFeature,
  type TfrFeature,
} from '@drone-airspace/contract';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';

import { computeDistanceNm } from '../../../src/core/geo/geodesy';
import {
  buildAglLimit,
  buildAirport,
  buildAirspace,
  buildCircle,
  buildMslLimit,
  buildObstruction,
  buildPolygon,
  buildTfr,
} from './feature-builders';

const PALO_ALTO_AIRPORT = { lat: 37.461, lon: -122.115 };
const STADIUM = { lat: 37.403, lon: -121.97 };
const FACILITY_GRID_RADIUS = 10;
const FACILITY_CEILINGS = [
  { maxDistanceNm: 1.3, ceilingAglFt: 0 },
  { maxDistanceNm: 2, ceilingAglFt: 50 },
  { maxDistanceNm: 2.8, ceilingAglFt: 100 },
  { maxDistanceNm: 3.9, ceilingAglFt: 200 },
];

function buildFacilityMap(): FacilityMapFeature[] {
  const origin = getFacilityCellIndex(PALO_ALTO_AIRPORT.lat, PALO_ALTO_AIRPORT.lon);
  const features: FacilityMapFeature[] = FACILITY_CEILINGS.map(({ ceilingAglFt }) => ({
    type: 'Feature',
    id: `sample-${ceilingAglFt}`,
    geometry: { type: 'MultiPoint', coordinates: [] },
    properties: {
      ceilingAglFt,
      isLaancEnabled: true,
      airports: [{ id: 'KPAO', name: 'Palo Alto' }],
      airspaceClasses: ['D'],
    },
  }));
  for (let row = -FACILITY_GRID_RADIUS; row <= FACILITY_GRID_RADIUS; row++) {
    for (let column = -FACILITY_GRID_RADIUS; column <= FACILITY_GRID_RADIUS; column++) {
      const [west, south, east, north] = getFacilityCellBounds({
        latIndex: origin.latIndex + row,
        lonIndex: origin.lonIndex + column,
      });
      const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
      const distanceNm = computeDistanceNm(PALO_ALTO_AIRPORT, center);
      const index = FACILITY_CEILINGS.findIndex(({ maxDistanceNm }) => distanceNm <= maxDistanceNm);
      features[index]?.geometry.coordinates.push([center.lon, center.lat]);
    }
  }
  return features;
}

function buildSpecialAirspace(): AirspaceFeature[] {
  const restrictedCorners = [
    { lat: 37.56, lon: -121.74 },
    { lat: 37.48, lon: -121.72 },
    { lat: 37.48, lon: -121.62 },
    { lat: 37.57, lon: -121.63 },
  ];
  const militaryCorners = [
    { lat: 37.28, lon: -122.9 },
    { lat: 37.04, lon: -122.85 },
    { lat: 37.04, lon: -122.45 },
    { lat: 37.22, lon: -122.55 },
  ];
  return [
    buildAirspace(buildPolygon(restrictedCorners), {
      type: 'restricted',
      name: 'R-0001 Sample Range',
      ceiling: buildMslLimit(4000),
      isContinuous: false,
      timesOfUse: '1000 - 2050, MON - FRI; OTHER TIMES BY NOTAM',
      agency: 'FAA, Oakland ARTCC',
    }),
    buildAirspace(buildCircle({ lat: 37.31, lon: -122.2 }, 1), {
      type: 'prohibited',
      name: 'P-01 Sample Site',
      ceiling: buildAglLimit(1000),
    }),
    buildAirspace(buildPolygon(militaryCorners), {
      type: 'militaryOperations',
      name: 'Sample Coast MOA',
      floor: buildAglLimit(500),
      ceiling: { reference: 'flightLevel', valueFt: 18_000, isExclusive: true },
      isContinuous: false,
      timesOfUse: 'INTERMITTENT BY NOTAM',
    }),
    buildAirspace(buildCircle({ lat: 37.41, lon: -122.035 }, 0.5), {
      type: 'nationalSecurity',
      name: 'Sample Defense Facility',
      ceiling: buildAglLimit(400),
    }),
    buildAirspace(buildCircle(STADIUM, 3), {
      type: 'stadium',
      name: 'Sample Stadium',
      ceiling: buildAglLimit(3000),
      isContinuous: false,
      center: STADIUM,
    }),
  ];
}

export function buildExampleFeatures(): CellFeatures {
  const redLighting = { lit: true, lighting: 'red' } as const;
  const accuracy = { isVerified: true, horizontalAccuracyFt: 20, verticalAccuracyFt: 10 };
  return {
    airspace: buildSpecialAirspace(),
    obstructions: [
      buildObstruction(
        'sample-1',
        { lat: 37.5035, lon: -122.208 },
        { ...redLighting, ...accuracy },
      ),
      buildObstruction(
        'sample-2',
        { lat: 37.4985, lon: -122.133 },
        { type: 'T-L TWR', heightAglFt: 255, heightMslFt: 256 },
      ),
      buildObstruction(
        'sample-3',
        { lat: 37.483, lon: -122.172 },
        { type: 'BLDG', heightAglFt: 135, heightMslFt: 144, lit: false },
      ),
    ],
    airports: [
      buildAirport(
        'XH1',
        { lat: 37.435, lon: -122.175 },
        { type: 'heliport', name: 'Sample Hospital', elevationMslFt: 160, isPrivate: true },
      ),
    ],
    facilityMap: buildFacilityMap(),
  };
}

/** Returns an active, an upcoming and an expired TFR at `epochMs`, and a notice without a shape. */
export function buildExampleTfrs(epochMs: number): TfrFeature[] {
  const buildPeriod = (startHours: number, endHours: number) => ({
    effectiveFrom: addHours(startOfHour(epochMs), startHours).toISOString(),
    effectiveTo: addHours(startOfHour(epochMs), endHours).toISOString(),
  });
  return [
    buildTfr(buildCircle({ lat: 37.39, lon: -122.28 }, 2), {
      notamId: '0/0001',
      category: 'hazard',
      title: 'Sample wildfire, Woodside, CA',
      regulation: '91.137(a)(2)',
      purpose: 'To provide a safe environment for firefighting aircraft.',
      ceiling: buildMslLimit(5000),
      ...buildPeriod(-2, 9),
    }),
    buildTfr(buildCircle({ lat: 37.416, lon: -122.049 }, 3.5), {
      notamId: '0/0002',
      category: 'event',
      title: 'Sample air show, Mountain View, CA',
      regulation: '91.145',
      ceiling: buildMslLimit(12_000),
      ...buildPeriod(3, 7),
    }),
    buildTfr(buildCircle({ lat: 37.55, lon: -122.16 }, 1.5), {
      notamId: '0/0003',
      category: 'vip',
      title: 'Sample VIP visit, Redwood City, CA',
      regulation: '91.141',
      ...buildPeriod(-8, -3),
    }),
    buildTfr(null, {
      notamId: '0/0004',
      category: 'security',
      title: 'Sample nationwide notice',
      regulation: '99.7',
      text: 'Sample text. Unmanned aircraft must stay 3,000 ft from escorted government vessels.',
      floor: { reference: 'unknown' },
      ceiling: { reference: 'unknown' },
    }),
  ];
}
