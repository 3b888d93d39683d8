import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createAltitudeBand } from '../../src/core/alerts/alert-level';
import {
  computeRelativeMotion,
  computeTimeToClosestApproachS,
  computeTimeToEntryS,
  createMotion,
  predictDistanceNm,
} from '../../src/core/alerts/prediction';
import { computeBearingDeg, computeDistanceNm } from '../../src/core/geo/geodesy';
import { assertClose, readJsonLines, type ConformanceCase } from './conformance-suite';

// DAIDALUS uses a smaller Earth radius, which accounts for most of the difference.
const ENTRY_TOLERANCE_S = 1;
const CLOSEST_APPROACH_TOLERANCE_S = 0.1;
const DISTANCE_TOLERANCE_NM = 0.015;

interface AircraftState {
  lat: number;
  lon: number;
  altitudeFt: number;
  speedKt: number;
  trackDeg: number;
  verticalRateFpm: number;
}

/** An encounter with the results of NASA DAIDALUS. */
interface EncounterRecord {
  id: string;
  ownship: AircraftState;
  intruder: AircraftState;
  cylinder: { rangeNm: number; altitudeFt: number };
  lookaheadS: number;
  expected: {
    timeToEntryS: number | null;
    timeToClosestApproachS: number;
    closestApproachNm: number;
    currentRangeNm: number;
  };
}

function verifyEncounter({
  ownship,
  intruder,
  cylinder,
  lookaheadS,
  expected,
}: EncounterRecord): void {
  const distanceNm = computeDistanceNm(ownship, intruder);
  const motion = computeRelativeMotion(
    createMotion(ownship, 0, ownship),
    createMotion(intruder, 0, intruder),
    distanceNm,
    computeBearingDeg(ownship, intruder),
    intruder.altitudeFt - ownship.altitudeFt,
  );
  const band = createAltitudeBand(cylinder.altitudeFt, false, 0);
  const entryS = computeTimeToEntryS(motion, cylinder.rangeNm, band, lookaheadS);
  const closestS = Math.min(computeTimeToClosestApproachS(motion), lookaheadS);

  assertClose('currentRangeNm', distanceNm, expected.currentRangeNm, DISTANCE_TOLERANCE_NM);
  assertClose('timeToEntryS', entryS, expected.timeToEntryS, ENTRY_TOLERANCE_S);
  assertClose(
    'timeToClosestApproachS',
    closestS,
    expected.timeToClosestApproachS,
    CLOSEST_APPROACH_TOLERANCE_S,
  );
  assertClose(
    'closestApproachNm',
    predictDistanceNm(motion, closestS),
    expected.closestApproachNm,
    DISTANCE_TOLERANCE_NM,
  );
}

export function* listCases(suiteDirectory: string): Generator<ConformanceCase> {
  for (const fileName of readdirSync(suiteDirectory).filter((name) => name.endsWith('.jsonl'))) {
    for (const record of readJsonLines<EncounterRecord>(path.join(suiteDirectory, fileName))) {
      yield { name: record.id, verify: () => verifyEncounter(record) };
    }
  }
}
