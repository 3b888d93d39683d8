/** The answers of the faa suite's expected.json, and their comparison with the served packages. */
import assert from 'node:assert/strict';

import {
  getAiracCycle,
  getFacilityCellIndex,
  type AirspaceProperties,
  type AltitudeLimit,
} from '@drone-airspace/contract';
import { distance } from '@turf/distance';

import { getServedCell, listServedAirspace } from '../server/served-airspace';
import type { TestServer } from '../server/test-server';
import { assertClose } from './conformance-suite';

interface ExpectedLimit {
  reference: string;
  feet?: number;
  inclusive?: boolean;
}
interface ExpectedVolume {
  floor: ExpectedLimit;
  ceiling: ExpectedLimit;
}
export interface Answer {
  file: string;
  lat: number;
  lon: number;
}
interface AirspaceAnswer extends Answer {
  containing: (ExpectedVolume & {
    featureIndex: number;
    name: string;
    type: string;
    sector?: string;
  })[];
  applicableFeatureIndexes?: number[];
}
interface FacilityMapAnswer extends Answer {
  ceilingAglFt: number | null;
  airport: string | null;
}
interface SecurityAnswer extends Answer {
  containing: (ExpectedVolume & { faaId: string })[];
}
interface StadiumAnswer extends Answer {
  within3Nm: { name: string; distanceNm: number }[];
}
interface ObstacleAnswer extends Answer {
  id: string;
  verified: boolean;
  lightingCode: string;
}
interface CycleAnswer {
  instant: string;
  airac: string;
  effectiveFrom: string;
  effectiveTo: string;
}

export interface FaaAnswers {
  classAirspace: AirspaceAnswer[];
  specialUse: AirspaceAnswer[];
  facilityMap: FacilityMapAnswer[];
  nationalSecurity: SecurityAnswer[];
  stadiums: StadiumAnswer[];
  obstacles: ObstacleAnswer[];
  cycles: CycleAnswer[];
  recordCounts: Record<string, number>;
}

/** The answers are unfiltered. The server does not publish these types. */
const UNPUBLISHED_TYPES = ['CLASS_A', 'MODE C'];
const SOURCE_TYPES: Partial<Record<AirspaceProperties['type'], string>> = {
  classB: 'CLASS_B',
  classC: 'CLASS_C',
  classD: 'CLASS_D',
  prohibited: 'P',
  restricted: 'R',
  militaryOperations: 'MOA',
  warning: 'W',
  alert: 'A',
  danger: 'D',
  specialFlightRules: 'SFRA',
  flightRestrictedZone: 'SFRA',
};
const LIGHTING_TYPES: Record<string, string> = {
  R: 'red',
  W: 'synchronizedRed',
  M: 'mediumWhiteStrobe',
  S: 'highWhiteStrobe',
  D: 'mediumWhiteStrobeAndRed',
  H: 'highWhiteStrobeAndRed',
  C: 'catenary',
  F: 'flood',
};

function formatLimit(limit: ExpectedLimit | AltitudeLimit): string {
  const fields: ExpectedLimit & { valueFt?: number; isExclusive?: boolean } = limit;
  const isInclusive = fields.inclusive ?? !fields.isExclusive;
  return `${fields.feet ?? fields.valueFt ?? ''} ${fields.reference} ${isInclusive ? '' : 'exclusive'}`;
}

function formatLimits({ floor, ceiling }: ExpectedVolume | AirspaceProperties): string {
  return `${formatLimit(floor)} to ${formatLimit(ceiling)}`;
}

export async function verifyAirspace(server: TestServer, answer: AirspaceAnswer): Promise<void> {
  const expected = answer.containing
    .filter(({ type }) => !UNPUBLISHED_TYPES.includes(type))
    .filter(({ featureIndex }) => answer.applicableFeatureIndexes?.includes(featureIndex) ?? true)
    .map((volume) =>
      [
        volume.name,
        volume.type,
        volume.sector?.replace(/^EXCLUSION\d+ /, ''),
        formatLimits(volume),
      ].join(),
    );
  const actual = (await listServedAirspace(server, answer.lat, answer.lon)).map((volume) => {
    const type = SOURCE_TYPES[volume.type] ?? `CLASS_${volume.classESubtype ?? 'E'}`;
    return [volume.name, type, volume.sector, formatLimits(volume)].join();
  });
  assert.deepEqual(actual.sort(), expected.sort());
}

export async function verifyFacilityMap(
  server: TestServer,
  answer: FacilityMapAnswer,
): Promise<void> {
  const { latIndex, lonIndex } = getFacilityCellIndex(answer.lat, answer.lon);
  const { facilityMap } = await getServedCell(server, answer.lat, answer.lon);
  const properties = facilityMap.find(({ geometry }) =>
    geometry.coordinates
      .map(([lon = NaN, lat = NaN]) => getFacilityCellIndex(lat, lon))
      .some((index) => index.latIndex === latIndex && index.lonIndex === lonIndex),
  )?.properties;
  assert.equal(properties?.ceilingAglFt ?? null, answer.ceilingAglFt);
  // An answer has either the ICAO identifier or the FAA's, which lacks the prefix.
  assert.equal(properties?.airports[0]?.id.slice(-3), answer.airport?.slice(-3));
}

/** Packages omit FAA_ID, which ends with the name of the facility. */
export async function verifySecurityAreas(
  server: TestServer,
  answer: SecurityAnswer,
): Promise<void> {
  const volumes = await listServedAirspace(server, answer.lat, answer.lon);
  assert.deepEqual(volumes.map(formatLimits).sort(), answer.containing.map(formatLimits).sort());
  for (const { faaId } of answer.containing) {
    assert.ok(
      volumes.some(({ name, sector }) => faaId.endsWith(sector ?? name)),
      `${faaId} is missing`,
    );
  }
}

export async function verifyStadiums(
  server: TestServer,
  { lat, lon, within3Nm }: StadiumAnswer,
): Promise<void> {
  const volumes = await listServedAirspace(server, lat, lon);
  assert.equal(volumes.length, within3Nm.length);
  for (const { name, distanceNm } of within3Nm) {
    const center = volumes.find((volume) => volume.name === name)?.center;
    assert.ok(center, `${name} is missing`);
    // The answers are ellipsoidal and rounded, and turf's distance is spherical.
    assertClose(
      'distanceNm',
      distance([lon, lat], [center.lon, center.lat], { units: 'nauticalmiles' }),
      distanceNm,
      0.015,
    );
  }
}

export async function verifyObstacle(server: TestServer, answer: ObstacleAnswer): Promise<void> {
  const { file, id, lat, lon, verified, lightingCode, ...sharedProperties } = answer;
  const { obstructions } = await getServedCell(server, lat, lon);
  const obstruction = obstructions.find((feature) => feature.id === id);
  assert.ok(obstruction, `${id} of ${file} is missing`);
  assertClose('lon', obstruction.geometry.coordinates[0] ?? null, lon, 1.5e-6);
  assertClose('lat', obstruction.geometry.coordinates[1] ?? null, lat, 1.5e-6);
  assert.deepEqual(obstruction.properties, {
    ...sharedProperties,
    isVerified: verified,
    lighting: LIGHTING_TYPES[lightingCode] ?? null,
  });
}

export function verifyCycle({ instant, airac, effectiveFrom, effectiveTo }: CycleAnswer): void {
  assert.deepEqual(getAiracCycle(Date.parse(instant)), {
    id: airac,
    effectiveFrom: new Date(effectiveFrom).toISOString(),
    effectiveTo: new Date(effectiveTo).toISOString(),
  });
}
