/**
 * Writes the sample starter set. It uses the airports' positions and the airspace's vertical limits,
 * and simplifies every boundary to circles or a few corner points. It is not for navigation.
 */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  getAiracCycle,
  type AirspaceFeature,
  type BoundingBox,
  type StarterSet,
} from '@drone-airspace/contract';
import { bboxPolygon } from '@turf/bbox-polygon';
import { difference } from '@turf/difference';

import {
  addFeaturesToCells,
  buildAglLimit,
  buildAirport,
  buildAirspace,
  buildCircle,
  buildMslLimit,
  buildObstruction,
  buildPolygon,
  SURFACE,
} from '../dev/fakes/airspace/feature-builders';
import type { AreaGeometry } from '../src/core/airspace/feature-geometry';
import { runCommand } from './command';

const OUTPUT_PATH = path.join(__dirname, '../assets/starter-airspace.json');
const COVERAGE: BoundingBox = [-123, 37, -121.5, 38];
const PUBLISHED_AT = '2027-01-01T00:00:00.000Z';

const AIRPORTS = {
  SFO: { name: 'San Francisco Intl', lat: 37.619, lon: -122.375, elevationMslFt: 13 },
  OAK: { name: 'Oakland Intl', lat: 37.721, lon: -122.221, elevationMslFt: 9 },
  SJC: { name: 'San Jose Intl', lat: 37.363, lon: -121.929, elevationMslFt: 62 },
  PAO: { name: 'Palo Alto', lat: 37.461, lon: -122.115, elevationMslFt: 7 },
  SQL: { name: 'San Carlos', lat: 37.512, lon: -122.25, elevationMslFt: 5 },
  NUQ: { name: 'Moffett Field', lat: 37.416, lon: -122.049, elevationMslFt: 37 },
  HWD: { name: 'Hayward', lat: 37.659, lon: -122.122, elevationMslFt: 52 },
  LVK: { name: 'Livermore', lat: 37.693, lon: -121.82, elevationMslFt: 400 },
  RHV: { name: 'Reid-Hillview', lat: 37.333, lon: -121.82, elevationMslFt: 135 },
  HAF: { name: 'Half Moon Bay', lat: 37.513, lon: -122.501, elevationMslFt: 66 },
};

/** Concentric areas from the center outward. A floor of 0 is the surface. */
const TERMINAL_AREAS = [
  {
    faaId: 'SFO',
    name: 'San Francisco Class B',
    type: 'classB',
    ceilingFt: 10_000,
    rings: [
      { radiusNm: 5, floorFt: 0 },
      { radiusNm: 9, floorFt: 2500 },
      { radiusNm: 15.5, floorFt: 4000 },
      { radiusNm: 22, floorFt: 6000 },
    ],
  },
  {
    faaId: 'OAK',
    name: 'Oakland Class C',
    type: 'classC',
    ceilingFt: 4000,
    rings: [{ radiusNm: 5, floorFt: 0 }],
  },
  {
    faaId: 'SJC',
    name: 'San Jose Class C',
    type: 'classC',
    ceilingFt: 4000,
    rings: [
      { radiusNm: 5, floorFt: 0 },
      { radiusNm: 8, floorFt: 1500 },
    ],
  },
] as const;

const CLASS_D_AREAS = [
  { faaId: 'PAO', radiusNm: 3.6, ceilingFt: 2000 },
  { faaId: 'SQL', radiusNm: 3, ceilingFt: 1500 },
  { faaId: 'NUQ', radiusNm: 4.3, ceilingFt: 2500 },
  { faaId: 'HWD', radiusNm: 3.5, ceilingFt: 1500 },
  { faaId: 'LVK', radiusNm: 4.2, ceilingFt: 2900 },
  { faaId: 'RHV', radiusNm: 4, ceilingFt: 2600 },
] as const;

const CLASS_E_CORNERS = [
  { lat: 37.95, lon: -122.75 },
  { lat: 37.35, lon: -122.6 },
  { lat: 37.1, lon: -121.95 },
  { lat: 37.15, lon: -121.6 },
  { lat: 37.95, lon: -121.6 },
];

function subtractAreas(geometry: AreaGeometry, others: readonly AirspaceFeature[]): AreaGeometry {
  if (others.length === 0) return geometry;
  const features = [buildAirspace(geometry), ...others];
  const remainder = difference({ type: 'FeatureCollection', features });
  if (remainder === null) throw new Error('geometry lies entirely inside the subtracted areas');
  return remainder.geometry;
}

function buildClassAirspace(): AirspaceFeature[] {
  const features: AirspaceFeature[] = [];
  for (const { faaId, name, type, ceilingFt, rings } of TERMINAL_AREAS) {
    rings.forEach(({ radiusNm, floorFt }, index) => {
      const innerAreas = features.filter(({ properties }) => properties.name === name);
      const geometry = subtractAreas(buildCircle(AIRPORTS[faaId], radiusNm), innerAreas);
      const sector = `Area ${'ABCD'.charAt(index)}`;
      const floor = floorFt === 0 ? SURFACE : buildMslLimit(floorFt);
      const ceiling = buildMslLimit(ceilingFt);
      features.push(buildAirspace(geometry, { type, name, sector, floor, ceiling }));
    });
  }
  for (const { faaId, radiusNm, ceilingFt } of CLASS_D_AREAS) {
    const surfaceAreas = features.filter(({ properties }) => properties.floor === SURFACE);
    features.push(
      buildAirspace(subtractAreas(buildCircle(AIRPORTS[faaId], radiusNm), surfaceAreas), {
        name: `${AIRPORTS[faaId].name} Class D`,
        ceiling: buildMslLimit(ceilingFt),
        isContinuous: false,
      }),
    );
  }
  const transitionArea = buildAirspace(buildPolygon(CLASS_E_CORNERS), {
    type: 'classE',
    classESubtype: 'E5',
    name: 'San Francisco Class E',
    floor: buildAglLimit(700),
    ceiling: { reference: 'overlyingAirspace' },
  });
  return [...features, transitionArea];
}

function buildStarterSet(): StarterSet {
  const airspace = buildClassAirspace();
  const airports = Object.entries(AIRPORTS).map(([faaId, { name, elevationMslFt, ...position }]) =>
    buildAirport(faaId, position, { name, elevationMslFt, icaoId: `K${faaId}` }),
  );
  const sutroTower = buildObstruction(
    'sample-sutro-tower',
    { lat: 37.7552, lon: -122.4528 },
    { heightAglFt: 977, heightMslFt: 1811, lit: true, city: 'San Francisco' },
  );
  const recordCounts = {
    'class-airspace': airspace.length,
    airports: airports.length,
    obstacles: 1,
  };
  return {
    isSample: true,
    catalog: {
      version: 0,
      publishedAt: PUBLISHED_AT,
      cycle: getAiracCycle(Date.parse(PUBLISHED_AT)),
      attribution: 'Simplified sample. Not for navigation.',
      territory: {
        type: 'MultiPolygon',
        coordinates: [bboxPolygon(COVERAGE).geometry.coordinates],
      },
      datasets: Object.entries(recordCounts).map(([name, recordCount]) => ({
        name,
        recordCount,
        coverage: COVERAGE,
        checkedAt: PUBLISHED_AT,
        sourceEditedAt: null,
      })),
      packages: [],
    },
    cells: addFeaturesToCells({}, { airspace, airports, obstructions: [sutroTower] }),
  };
}

/** Five decimals of a degree are about one meter. */
function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(5)) : value;
}

runCommand(() => writeFile(OUTPUT_PATH, `${JSON.stringify(buildStarterSet(), roundNumber)}\n`));
