import { joinText } from '../descriptions/join-text';
import { getTargetTitle } from '../descriptions/target-identity';
import type { Coordinate } from '../geo/coordinate';
import type { HistoryEntry } from '../history/history-entry';
import { captureIdentity, type RecordedIdentity } from '../history/recorded-identity';
import { captureTargetState, UNKNOWN_HEIGHTS, type TargetState } from '../history/target-state';
import { findPointAt, type RecordedTrack } from '../history/track';
import type { Target } from '../traffic/target';
import type { Surroundings } from './surroundings';

/** The facts about a target at one time. */
export interface Observation extends TargetState {
  observedAtEpochMs: number;
  /** Null for a visual observation, whose position and height are the observer's estimates. */
  identity: RecordedIdentity | null;
}

/** What the user writes. An omitted text is empty. */
export interface SightingTexts {
  description: string;
  activity: string;
  observer: string;
  agenciesNotified: string;
  note: string;
}

export const SIGHTING_TEXT_LABELS: Record<keyof SightingTexts, string> = {
  description: 'Description',
  activity: 'Activity',
  observer: 'Observer',
  agenciesNotified: 'Agencies notified',
  note: 'Notes',
};

export const SIGHTING_TEXT_NAMES = Object.keys(SIGHTING_TEXT_LABELS) as (keyof SightingTexts)[];

export interface Sighting extends SightingTexts {
  id: string;
  createdAtEpochMs: number;
  /** The history entry that holds the target's track. */
  entryId: string | null;
  observation: Observation;
  /** Looked up when the sighting is saved, because a TFR is gone once it has ended. */
  surroundings: Surroundings | null;
}

export function createSighting(
  fields: Pick<Sighting, 'id' | 'createdAtEpochMs' | 'entryId' | 'observation'>,
): Sighting {
  const texts = { description: '', activity: '', observer: '', agenciesNotified: '', note: '' };
  return { ...fields, ...texts, surroundings: null };
}

export function createVisualObservation(observedAtEpochMs: number): Observation {
  return {
    observedAtEpochMs,
    identity: null,
    position: null,
    heightsFt: UNKNOWN_HEIGHTS,
    speedKt: null,
    trackDeg: null,
    operator: null,
    alertCenter: null,
  };
}

export function createTargetObservation(
  target: Target,
  alertCenter: Coordinate | null,
  observedAtEpochMs: number,
): Observation {
  const identity = captureIdentity(target);
  return { ...captureTargetState(target, alertCenter), identity, observedAtEpochMs };
}

/** Returns the time that best represents a track: that of its closest approach. */
export function getKeyElapsedMs({ entry, points }: RecordedTrack): number {
  return entry.closestApproach?.elapsedMs ?? points[0]?.elapsedMs ?? 0;
}

/** Uses the last recorded point at or before `elapsedMs`, never an interpolated one. */
export function createTrackObservation(
  { entry, points }: RecordedTrack,
  elapsedMs: number,
): Observation {
  const { identity, startedAtEpochMs } = entry;
  const point = findPointAt(points, elapsedMs);
  if (point === null) {
    return completeObservation(createVisualObservation(startedAtEpochMs + elapsedMs), entry);
  }
  const { position, heightsFt, speedKt, trackDeg, operator, alertCenter } = point;
  const state = { position, heightsFt, speedKt, trackDeg, operator, alertCenter };
  return { ...state, identity, observedAtEpochMs: startedAtEpochMs + point.elapsedMs };
}

/** A drone's ID and operator can arrive after the observation, so its entry completes them. */
export function completeObservation(
  observation: Observation,
  entry: HistoryEntry | undefined,
): Observation {
  if (!entry) return observation;
  const operator = observation.operator ?? entry.operator;
  return { ...observation, identity: entry.identity, operator };
}

export function getObservationTitle({ identity }: Pick<Observation, 'identity'>): string {
  return identity ? getTargetTitle(identity) : 'Drone without Remote ID';
}

/** Returns the text that best tells a sighting from the others. */
export function summarizeSighting({ description, activity, note }: Sighting): string {
  const texts = [description, activity, note].filter((text) => text !== '');
  return joinText(texts).replace(/\s+/g, ' ') || 'No notes';
}
