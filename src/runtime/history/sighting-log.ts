import { v4 as createUuid } from '@lukeed/uuid';

import { createSighting, type Observation, type Sighting } from '../../core/sightings/sighting';
import { createSightingRepository } from '../../storage/history/sighting-repository';
import type { HistoryDependencies } from './history-dependencies';
import { querySurroundings } from './query-surroundings';

export type SightingLog = ReturnType<typeof createSightingLog>;

export function createSightingLog(
  { services, database, airspace }: HistoryDependencies,
  { saveTracks, onEdit }: { saveTracks: () => Promise<void>; onEdit: () => void },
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
    const [surroundings] = await Promise.all([querySurroundings(airspace, sighting), saveTracks()]);
    await repository.saveSighting({ ...sighting, surroundings });
    onEdit();
  }

  async function deleteSighting(id: string): Promise<void> {
    await repository.deleteSighting(id);
    onEdit();
  }

  return { ...repository, createDraft, getLatestObserver, saveSighting, deleteSighting };
}
