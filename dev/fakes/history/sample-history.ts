import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { computeBearingDeg } from '../../../src/core/geo/geodesy';
import type { HistoryEntry } from '../../../src/core/history/history-entry';
import { UNKNOWN_HEIGHTS } from '../../../src/core/history/target-state';
import type { RecordedTrack, TrackPoint } from '../../../src/core/history/track';
import { createVisualObservation, type Sighting } from '../../../src/core/sightings/sighting';
import type { Runtime } from '../../../src/runtime/create-runtime';
import { offsetFromCenter } from '../../simulator/encoders';
import { DEFAULT_EPOCH_MS } from '../../simulator/simulated-clock';
import {
  buildIdentity,
  buildSighting,
  buildTrack,
  buildTrackPoint,
  storeTracks,
} from './history-builders';

interface SampleFlight extends Partial<HistoryEntry> {
  id: string;
  ageMs: number;
  durationS: number;
  closestNm: number;
  pointFields?: Partial<TrackPoint>;
}

const HELICOPTER = buildIdentity({
  kind: 'aircraft',
  category: 'helicopter',
  source: 'adsb',
  uasId: null,
  icao: 'AC9B7D',
  callsign: 'N911MH',
});

const CLOSE_FLIGHT: SampleFlight = {
  id: 'close',
  ageMs: 54 * millisecondsInMinute,
  durationS: 552,
  closestNm: 0.3,
  identity: buildIdentity({ selfIdText: 'Roof survey' }),
  airspaceVisits: [{ name: 'Sample Field Class D', type: 'classD', durationMs: 252_000 }],
};

const LONG_TEXT_FLIGHT: SampleFlight = {
  id: 'long-text',
  ageMs: 0.8 * millisecondsInDay,
  durationS: 200,
  closestNm: 1.4,
  identity: buildIdentity({
    uasId: '1786FWWWWWWWWWWWMMMM',
    category: 'fixedWingDrone',
    secondaryUasId: 'FA3WWWWWWWWWWWWWWWWW',
    operatorId: 'FIN87astrdge12k8',
    selfIdText: '=1+1 <b>parcel run</b>',
  }),
  emergency: 'general',
  airspaceVisits: [
    { name: 'Sample Naval Weapons Station', type: 'nationalSecurity', durationMs: 61_000 },
  ],
};

const FLIGHTS: SampleFlight[] = [
  CLOSE_FLIGHT,
  {
    id: 'aircraft',
    ageMs: 88 * millisecondsInMinute,
    durationS: 140,
    closestNm: 0.8,
    identity: HELICOPTER,
    pointFields: { operator: null, speedKt: 78, heightsFt: { ...UNKNOWN_HEIGHTS, pressure: 475 } },
  },
  LONG_TEXT_FLIGHT,
  {
    id: 'unknown-values',
    ageMs: 0.9 * millisecondsInDay,
    durationS: 42,
    closestNm: 3.4,
    identity: buildIdentity({ uasId: null, category: 'unknown' }),
    closestApproach: null,
    airspaceCoverage: 'none',
    pointFields: { operator: null, alertCenter: null, speedKt: null, heightsFt: UNKNOWN_HEIGHTS },
  },
  ...[2, 4, 9].map((ageDays) => ({
    id: `earlier-${ageDays}`,
    ageMs: ageDays * 0.99 * millisecondsInDay,
    durationS: 30 * ageDays,
    closestNm: 0.4 * ageDays,
  })),
];

/** An arc around the user, which is closest in its middle. */
function buildFlight({
  ageMs,
  durationS,
  closestNm,
  pointFields,
  ...entryFields
}: SampleFlight): RecordedTrack {
  const getPosition = (progress: number) =>
    offsetFromCenter(
      closestNm + 0.9 * (1 - Math.sin(Math.PI * progress)),
      45 + (32 * Math.sin(5 * (0.5 - progress))) / Math.max(1, closestNm),
    );
  const getHeightFt = (progress: number) =>
    Math.min(1, 10 * progress, 10 * (1 - progress)) *
    (280 + 185 * Math.sin(Math.PI * progress) ** 6);
  const outerAlertLevel = closestNm <= 3 ? 'caution' : 'none';

  const points = Array.from({ length: durationS + 1 }, (_, index) => {
    const progress = index / durationS;
    const heightFt = getHeightFt(progress);
    return buildTrackPoint({
      elapsedMs: index * 1000,
      alertLevel: closestNm <= 1 ? 'warning' : outerAlertLevel,
      position: getPosition(progress),
      trackDeg: computeBearingDeg(getPosition(progress), getPosition(progress + 0.01)),
      operator: { position: getPosition(0), positionType: 'live' },
      heightsFt: { ...UNKNOWN_HEIGHTS, takeoff: heightFt, msl: heightFt + 13 },
      ...pointFields,
    });
  });
  const separation = {
    distanceNm: closestNm,
    bearingDeg: 45,
    relativeAltFt: 465,
    isAltitudeApproximate: false,
  };
  const closestApproach = { separation, elapsedMs: durationS * 500 };
  return buildTrack(
    { startedAtEpochMs: DEFAULT_EPOCH_MS - ageMs, closestApproach, ...entryFields },
    points,
  );
}

function buildSightings(): Sighting[] {
  const observer = 'Airport operations';
  const closeSighting = {
    id: 'close',
    observer,
    activity: 'Crossed the approach path twice',
    agenciesNotified: 'Tower at 8:53 AM, county sheriff at 9:05 AM',
    note: 'Gray quadcopter with a green strobe. One arrival went around. It landed near the marina parking lot.',
  };
  const longSighting = {
    id: 'long-text',
    agenciesNotified: 'W'.repeat(200),
    note: `=1+1 <b>Zürich</b> 100% "quoted"\n${'It hovered over the fuel farm, then left to the east. '.repeat(36)}`,
  };
  const visualSighting = {
    id: 'visual',
    observer,
    entryId: null,
    description: 'Small white quadcopter, red lights',
    activity: 'Hovering',
    observation: {
      ...createVisualObservation(DEFAULT_EPOCH_MS - 2.7 * millisecondsInDay),
      position: offsetFromCenter(2, 120),
      heightsFt: { ...UNKNOWN_HEIGHTS, ground: 150 },
    },
  };
  return [
    buildSighting(closeSighting, buildFlight(CLOSE_FLIGHT)),
    buildSighting(longSighting, buildFlight(LONG_TEXT_FLIGHT)),
    buildSighting(visualSighting),
  ];
}

/** Stores a few days of flights and sightings that end at `DEFAULT_EPOCH_MS`. */
export async function storeSampleHistory({ database, history }: Runtime): Promise<void> {
  const identity = buildIdentity({ uasId: 'SSEVTFG93700070' });
  const startedAtEpochMs = DEFAULT_EPOCH_MS - millisecondsInDay;
  const trackWithoutPosition = buildTrack(
    { id: 'no-position', identity, startedAtEpochMs, durationMs: 15_000 },
    [],
  );
  await storeTracks(database, [...FLIGHTS.map(buildFlight), trackWithoutPosition]);
  for (const sighting of buildSightings()) await history.sightings.saveSighting(sighting);
}
