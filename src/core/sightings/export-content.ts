import { format } from 'date-fns/format';

import type { RecordedIdentity } from '../history/recorded-identity';
import type { RecordedTrack } from '../history/track';
import {
  completeObservation,
  createTrackObservation,
  getKeyElapsedMs,
  type Observation,
  type Sighting,
} from './sighting';
import type { Surroundings } from './surroundings';

export interface ExportContent {
  sightings: readonly Sighting[];
  track: RecordedTrack | null;
}

/** Everything that is known about one target. */
export interface ReportContent extends ExportContent {
  observation: Observation;
  surroundings: Surroundings | null;
}

export function createSightingContent(
  sighting: Sighting,
  track: RecordedTrack | null,
): ReportContent {
  const observation = completeObservation(sighting.observation, track?.entry);
  const sightings = [{ ...sighting, observation }];
  return { sightings, track, observation, surroundings: sighting.surroundings };
}

export function createTrackContent(
  track: RecordedTrack,
  sightings: readonly Sighting[],
): ReportContent {
  const observation = createTrackObservation(track, getKeyElapsedMs(track));
  return {
    sightings,
    track,
    observation: completeObservation(observation, track.entry),
    surroundings: null,
  };
}

/** Returns a name such as "drone-1596F35A000042917C21-2027-01-09-0852", without an extension. */
export function getExportName(identity: RecordedIdentity | null, epochMs: number): string {
  const id = identity?.uasId ?? identity?.callsign ?? identity?.icao ?? 'sighting';
  const time = format(epochMs, 'yyyy-MM-dd-HHmm');
  // A broadcast ID can contain path separators.
  return `${identity?.kind ?? 'drone'}-${id}-${time}`.replace(/\W+/g, '-');
}
