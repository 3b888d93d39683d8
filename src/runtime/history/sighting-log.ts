import { v4 as createUuid } from '@lukeed/uuid';

import type { TrackRecorder } from '../../core/history/track-recorder';
import {
  completeObservation,
  createSighting,
  type Observation,
  type Sighting,
} from '../../core/sightings/sighting';
import { createSightingRepository } from '../../storage/history/sighting-repository';
import { querySurroundings } from './airspace-lookups';
import type { HistoryDependencies } from './history-dependencies';
import type { HistoryWriter } from './history-writer';

export type SightingLog = ReturnType<typeof createSightingLog>;

interface SightingLogOptions {
  recorder: TrackRecorder;
  writer: HistoryWriter;
  onEdit: () => void;
}

export function createSightingLog(
  { services, database, airspace }: HistoryDependencies,
  { recorder, writer, onEdit }: SightingLogOptions,
) {
  const repository = createSightingRepository(database);

  /** The sighting is not stored until `saveSighting`. */
  function createDraft(observation: Observation, entryId: string | null): Sighting {
    const createdAtEpochMs = services.clock.getEpochMs();
    return createSighting({ id: createUuid(), createdAtEpochMs, entryId, observation });
  }

  /** Resolves to an empty text when there is no sighting, or none can be read. */
  async function getLatestObserver(): Promise<string> {
    const query = { searchText: '', limit: 1, cursor: null };
    const page = await repository.getSightingPage(query).catch(() => null);
    return page?.items[0]?.observer ?? '';
  }

  async function saveSighting(sighting: Sighting): Promise<void> {
    const recording = sighting.entryId === null ? null : recorder.findRecording(sighting.entryId);
    const observation = completeObservation(sighting.observation, recording?.entry);
    const surroundings = await querySurroundings(airspace, sighting);
    await writer.saveBatch();
    await repository.saveSighting({ ...sighting, observation, surroundings });
    onEdit();
  }

  async function deleteSighting(id: string): Promise<void> {
    await repository.deleteSighting(id);
    onEdit();
  }

  return { ...repository, createDraft, getLatestObserver, saveSighting, deleteSighting };
}
