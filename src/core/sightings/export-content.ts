import { format } from 'date-fns/format';

import type { RecordedTrack } from '../history/track';
import {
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

/** A drone's ID and operator can arrive after the observation, so the track completes them. */
function completeObservation(observation: Observation, { entry }: RecordedTrack): Observation {
  const operator = observation.operator ?? entry.operator;
  return { ...observation, identity: entry.identity, operator };
}

export function createSightingContent(
  sighting: Sighting,
  track: RecordedTrack | null,
): ReportContent {
  const observation = track
    ? completeObservation(sighting.observation, track)
    : sighting.observation;
  return { sightings: [sighting], track, observation, surroundings: sighting.surroundings };
}

export function createTrackContent(
  track: RecordedTrack,
  sightings: readonly Sighting[],
): ReportContent {
  const observation = createTrackObservation(track, getKeyElapsedMs(track));
  return {
    sightings,
    track,
    observation: completeObservation(observation, track),
    surroundings: null,
  };
}

/** Returns a name such as "drone-1596F35A000042917C21-2027-01-09-0852", without an extension. */
export function getExportName({ identity, observedAtEpochMs }: Observation): string {
  const id = identity?.uasId ?? identity?.callsign ?? identity?.icao ?? 'sighting';
  const time = format(observedAtEpochMs, 'yyyy-MM-dd-HHmm');
  // A broadcast ID can contain path separators.
  return `${identity?.kind ?? 'drone'}-${id}-${time}`.replace(/\W+/g, '-');
}
