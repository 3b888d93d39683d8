import type { HistoryEntry } from '../../../src/core/history/history-entry';
import type { RecordedIdentity } from '../../../src/core/history/recorded-identity';
import { selectMaxHeights, UNKNOWN_HEIGHTS } from '../../../src/core/history/target-state';
import type { RecordedTrack, TrackPoint } from '../../../src/core/history/track';
import {
  createSighting,
  createTrackObservation,
  getKeyElapsedMs,
  type Sighting,
} from '../../../src/core/sightings/sighting';
import type { AppDatabase } from '../../../src/storage/app-database';
import { createEntryRepository } from '../../../src/storage/history/entry-repository';
import { DEFAULT_CENTER } from '../../simulator/encoders';
import { DEFAULT_EPOCH_MS } from '../../simulator/simulated-clock';

export function buildIdentity(overrides: Partial<RecordedIdentity> = {}): RecordedIdentity {
  return {
    kind: 'drone',
    category: 'multirotor',
    source: 'remoteId',
    isTisB: false,
    icao: null,
    isAddressTemporary: false,
    callsign: null,
    uasId: '1581F5FHD23AB00DB904',
    secondaryUasId: null,
    operatorId: null,
    selfIdText: null,
    exemption: null,
    ...overrides,
  };
}

export function buildTrackPoint(overrides: Partial<TrackPoint> = {}): TrackPoint {
  return {
    elapsedMs: 0,
    alertLevel: 'warning',
    position: { lat: 37.495, lon: -122.18 },
    alertCenter: DEFAULT_CENTER,
    operator: { position: { lat: 37.497, lon: -122.175 }, positionType: 'live' },
    heightsFt: { ...UNKNOWN_HEIGHTS, takeoff: 200, msl: 213 },
    speedKt: 12,
    trackDeg: 270,
    ...overrides,
  };
}

/** By default, a drone with one point that is 0.3 NM north of the user, an hour ago. */
export function buildTrack(
  overrides: Partial<HistoryEntry> = {},
  points = [buildTrackPoint()],
): RecordedTrack {
  const separation = {
    distanceNm: 0.3,
    bearingDeg: 0,
    relativeAltFt: 200,
    isAltitudeApproximate: false,
  };
  const entry: HistoryEntry = {
    id: 'flight',
    startedAtEpochMs: DEFAULT_EPOCH_MS - 3_600_000,
    durationMs: points.at(-1)?.elapsedMs ?? 0,
    identity: buildIdentity(),
    operator: points.at(-1)?.operator ?? null,
    emergency: null,
    closestApproach: points.length > 0 ? { separation, elapsedMs: 0 } : null,
    maxHeightsFt: points
      .map(({ heightsFt }) => heightsFt)
      .reduce(selectMaxHeights, UNKNOWN_HEIGHTS),
    maxAlertLevel: points[0]?.alertLevel ?? 'none',
    warningRangeNm: 1,
    airspaceVisits: [],
    airspaceCoverage: points.length > 0 ? 'current' : null,
    ...overrides,
  };
  return { entry, points, otherDayCount: 0 };
}

export function buildSighting(overrides: Partial<Sighting> = {}, track = buildTrack()): Sighting {
  const observation = createTrackObservation(track, getKeyElapsedMs(track));
  const fields = { id: 'sighting', createdAtEpochMs: DEFAULT_EPOCH_MS, entryId: track.entry.id };
  return { ...createSighting({ ...fields, observation }), ...overrides };
}

/** Retention counts from the start of each entry. */
export async function storeTracks(database: AppDatabase, tracks: RecordedTrack[]): Promise<void> {
  const { saveChanges } = createEntryRepository(database);
  for (const { entry, points } of tracks) {
    await saveChanges([{ entry, isNew: true, addedPoints: points }], entry.startedAtEpochMs);
  }
}
